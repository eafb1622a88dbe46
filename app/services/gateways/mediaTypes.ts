import type { ComponentType } from "react"

/** A file on this device. */
export interface LocalFile {
  uri: string
  name: string
  mimeType: string
  sizeBytes: number
  /** An image that this device cannot decode, which goes as an ordinary file. */
  undecoded?: boolean
}

export interface Download {
  /** The upload's `path`. */
  path: string
  name: string
  token: string
  signal: AbortSignal
  onProgress: () => void
}

export interface ViewfinderProps {
  facing: "back" | "front"
  /** Called with the shutter once the camera is running. */
  onReady: (takePhoto: () => Promise<LocalFile>) => void
  onError: () => void
}

export interface MediaGateway {
  /** Null when the user backs out. */
  pickPhoto(): Promise<LocalFile | null>
  pickFile(): Promise<LocalFile | null>
  askForCamera(): Promise<boolean>
  Viewfinder: ComponentType<ViewfinderProps>
  /** A smaller copy, made from the pixels alone and so without any metadata. */
  compress(photo: LocalFile): Promise<LocalFile>
  /** Rejects when the file has gone from the device. */
  asForm(file: LocalFile): Promise<FormData>
  discard(file: LocalFile): void
  /** The address of a local copy, which is fetched if there is none. */
  download(request: Download): Promise<string>
  /** Shows a local copy in another app, or puts it in the browser's downloads. */
  open(uri: string, name: string): Promise<void>
  /** Offers to save a local copy or pass it on. */
  share(uri: string, name: string): Promise<void>
  forgetDownloads(): void
  /** Removes every copy that the app has made, sent or not. */
  wipe(): void
}

export const PHOTO_QUALITY = 0.75
/** An ordinary photo comes out at 2048 by 1536. */
const PHOTO_PIXELS = 2048 * 1536
/** A long screenshot keeps a phone's width, so that its text can still be read. */
const READABLE_SIDE = 1080
/** What every browser's canvas can hold, Safari's being the smallest. */
const MOST_PIXELS = 16_000_000
const LONGEST_SIDE = 16_384

interface Size {
  width: number
  height: number
}

export function photoSize({ width, height }: Size): Size {
  const scaleTo = (pixels: number): number => Math.sqrt(pixels / (width * height))
  const wanted = Math.max(scaleTo(PHOTO_PIXELS), READABLE_SIDE / Math.min(width, height))
  const scale = Math.min(1, wanted, scaleTo(MOST_PIXELS), LONGEST_SIDE / Math.max(width, height))
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale))
  return { width: scaled(width), height: scaled(height) }
}

export function withExtension(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, "")}.${extension}`
}
