import type { ComponentType } from "react"

/** A file on this device. */
export interface LocalFile {
  uri: string
  name: string
  mimeType: string
  sizeBytes: number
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
  /** Hands a local copy to another app, or to the browser's downloads. */
  open(uri: string, name: string): Promise<void>
  forgetDownloads(): void
  /** Removes every copy that the app has made, sent or not. */
  wipe(): void
}

export const PHOTO_QUALITY = 0.75
const LONGEST_SIDE = 2048

interface Size {
  width: number
  height: number
}

export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height))
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale))
  return { width: scaled(width), height: scaled(height) }
}

export function withExtension(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, "")}.${extension}`
}
