import { mkdir, open, readdir, rename, rm, stat, statfs } from "node:fs/promises"
import { join } from "node:path"

import type { Config } from "../config"

export interface FileStore {
  folder: string
  /** Where uploads are written as they arrive. It is made if need be. */
  incoming(): Promise<string>
  /** Moves a file from `incoming` to its place, and returns once both are on the disk. */
  keep(incomingFile: string, path: string): Promise<void>
  remove(path: string): Promise<void>
  /** The free bytes on the disk, less what is kept back for the database and its backups. */
  roomForUploads(): Promise<number>
  /** Clears what a crash left in `incoming`. */
  sweepIncoming(): Promise<void>
}

/** Compared with file times, which follow the machine's clock and not the business one. */
const ABANDONED_AFTER_MS = 86_400_000

/** A gigabyte is kept back, or a quarter of a disk that is smaller than four. */
function reserveOn(diskBytes: number): number {
  return Math.min(1024 ** 3, diskBytes / 4)
}

async function flush(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

export function createFileStore({ uploadsDir: folder }: Config): FileStore {
  async function incoming(): Promise<string> {
    const path = join(folder, "incoming")
    await mkdir(path, { recursive: true, mode: 0o700 })
    return path
  }

  return {
    folder,
    incoming,
    async keep(incomingFile, path) {
      await flush(incomingFile)
      await rename(incomingFile, join(folder, path))
      await flush(folder)
    },
    remove: (path) => rm(join(folder, path), { force: true }),
    async roomForUploads() {
      const { bavail, blocks, bsize } = await statfs(await incoming())
      return bavail * bsize - reserveOn(blocks * bsize)
    },
    async sweepIncoming() {
      const parent = await incoming()
      for (const name of await readdir(parent)) {
        const path = join(parent, name)
        const found = await stat(path).catch(() => undefined)
        if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS)
          await rm(path, { force: true })
      }
    },
  }
}

export interface ReceivedFile {
  /** Where it is on this machine's disk. */
  file: string
  name: string
}
