import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, gzip } from "node:zlib"

const COMPRESSIBLE = /\.(js|css|html)$/

// Browsers accept Brotli only over HTTPS or from their own machine, so gzip is written too.
const ENCODERS = {
  br: promisify(brotliCompress),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
}

/** Writes a compressed copy beside each file, for the server to send in its place. */
export async function compress(folder) {
  const names = await readdir(folder, { recursive: true })
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name))
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(ENCODERS).map(async ([extension, encode]) =>
        writeFile(`${file}.${extension}`, await encode(await readFile(file))),
      ),
    ),
  )
}
