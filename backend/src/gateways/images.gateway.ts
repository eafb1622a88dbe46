import { readFile, writeFile } from "node:fs/promises"

import type Sharp from "sharp"

import { tooLarge } from "../refusal"

export interface RasterImage {
  imageType: string
  width: number
  height: number
}

const LOADERS = ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}`)
const INPUT = { limitInputPixels: 64_000_000, animated: true, failOn: "error" } as const

/** A larger image has a queue of its own, and is scaled down to this if it has to be rewritten. */
const ORDINARY_PIXELS = 16_000_000
const MAX_DECODER_BYTES = 100_000_000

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

/** A progressive or interlaced file is held whole while it is decoded. Any other is streamed. */
function decoderBytes({
  isProgressive,
  format,
  width,
  height,
  channels,
  depth,
  chromaSubsampling,
}: Sharp.Metadata): number {
  if (!isProgressive) return 0
  const samples = width * height * (chromaSubsampling === "4:2:0" ? 1.5 : channels)
  return samples * (format === "jpeg" || depth === "ushort" ? 2 : 1)
}

async function hasMetadata(file: string): Promise<boolean> {
  const bytes = await readFile(file)
  return [...METADATA_MARKS, ...PNG_TEXT_MARKS].some((mark) => bytes.includes(mark))
}

function fitUpright(image: Sharp.Sharp, { width, height, autoOrient }: Sharp.Metadata): void {
  const scale = Math.sqrt(ORDINARY_PIXELS / (width * height))
  // Turning an image needs all of it in memory, so scaling comes first. JPEG's optimised coding
  // would hold it all again, in pieces too small for the allocator to give back.
  if (scale < 1) {
    image
      .resize({ width: Math.max(1, Math.floor(autoOrient.width * scale)) })
      .jpeg({ optimiseCoding: false, force: false })
  }
  image.autoOrient()
}

async function clean(
  sharp: typeof Sharp,
  file: string,
  header: Sharp.Metadata,
): Promise<RasterImage | null> {
  const rewrites = await hasMetadata(file)
  const image = sharp(file, INPUT)
  if (rewrites) fitUpright(image, header)
  else image.resize(8, 8, { fit: "inside" })
  // Either way every pixel is decoded, which a file that only starts like an image fails.
  const output = await image.toBuffer().catch(() => null)
  if (!output) return null
  if (rewrites) await writeFile(file, output)

  const { format, width, height } = await sharp(file).metadata()
  return { imageType: `image/${format}`, width, height }
}

const queues: Record<"ordinary" | "large", Promise<unknown>> = {
  ordinary: Promise.resolve(),
  large: Promise.resolve(),
}

/**
 * Tells whether the file is a whole JPEG, PNG, WebP or GIF, and rewrites one that has metadata
 * without it. Memory holds one ordinary image and one large one at a time, so that a photo from a
 * phone never waits behind the large ones.
 */
export async function cleanImage(file: string): Promise<RasterImage | null> {
  const sharp = await decoder()
  const header = await sharp(file, INPUT)
    .metadata()
    .catch(() => null)
  if (!header) return null
  if (decoderBytes(header) > MAX_DECODER_BYTES) {
    if (!(await hasMetadata(file))) return null
    throw tooLarge("That image is too large to have its location removed. Send a smaller copy.")
  }
  const size = header.width * header.height > ORDINARY_PIXELS ? "large" : "ordinary"
  const cleaned = queues[size].then(() => clean(sharp, file, header))
  queues[size] = cleaned.catch(() => undefined)
  return cleaned
}
