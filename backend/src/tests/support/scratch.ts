import { createHash } from "node:crypto"
import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { filesIn } from "../../backup/archive"

const undos: (() => unknown)[] = []

afterEach(async () => {
  for (const undo of undos.splice(0).reverse()) await undo()
})

/** Runs `undo` when the present test ends, latest first. */
export function afterTest(undo: () => unknown) {
  undos.push(undo)
}

/** A folder that lasts for the present test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "scratch-"))
  afterTest(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** Each file's digest, to show that a folder was left as it was. */
export function contentsOf(folder: string) {
  const digest = (name: string) =>
    createHash("sha1")
      .update(readFileSync(join(folder, name)))
      .digest("hex")
  return Object.fromEntries(filesIn(folder).map((name) => [name, digest(name)]))
}
