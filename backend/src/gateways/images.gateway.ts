import { readFile, writeFile } from "node:fs/promises"

import type Sharp from "sharp"

export interface RasterImage {
  imageType: string
  width: number
  height: number
}

const LOADERS = ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}`)
const INPUT = { limitInputPixels: 64_000_000, animated: true, failOn: "error" } as const

/**
 * How each kind of metadata that can name a place starts. The whole file is searched, since a
 * decoder does not report what follows the pixels, such as a motion photo's video. A chance match
 * costs only a needless rewrite.
 */
const METADATA_MARKS = ["Exif\0", "eXIf", "EXIF", "XMP ", "ns.adobe.com", "8BIM", "ftyp"]
const PNG_TEXT_MARKS = ["tEXt", "zTXt", "iTXt"]

let loading: Promise<typeof Sharp> | undefined

/** Loaded on first use, to keep it out of an idle server's memory. It reads four formats only. */
function decoder(): Promise<typeof Sharp> {
  return (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false)
    sharp.block({ operation: ["VipsForeignLoad"] })
    sharp.unblock({ operation: LOADERS })
    return sharp
  }))
}

async function clean(file: string): Promise<RasterImage | null> {
  const sharp = await decoder()
  const header = await sharp(file, INPUT)
    .metadata()
    .catch(() => null)
  if (!header) return null

  const bytes = await readFile(file)
  const hasMetadata = [...METADATA_MARKS, ...PNG_TEXT_MARKS].some((mark) => bytes.includes(mark))
  const image = sharp(bytes, INPUT)
  // Either way every pixel is decoded, which a file that only starts like an image fails.
  const decoding = hasMetadata ? image.autoOrient() : image.resize(8, 8, { fit: "inside" })
  const rewritten = await decoding.toBuffer().catch(() => null)
  if (!rewritten) return null
  if (hasMetadata) await writeFile(file, rewritten)

  const { format, width, height } = await sharp(file).metadata()
  return { imageType: `image/${format}`, width, height }
}

let queue: Promise<unknown> = Promise.resolve()

/**
 * Tells whether the file is a whole JPEG, PNG, WebP or GIF, and rewrites one that has metadata
 * without it. Files are queued, so that memory holds one at a time.
 */
export function cleanImage(file: string): Promise<RasterImage | null> {
  const cleaned = queue.then(() => clean(file))
  queue = cleaned.catch(() => undefined)
  return cleaned
}
