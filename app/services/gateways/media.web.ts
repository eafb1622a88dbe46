import { lazy } from "react"

import { createHttp } from "./http"
import {
  type Download,
  type LocalFile,
  type MediaGateway,
  PHOTO_QUALITY,
  photoSize,
  withExtension,
} from "./mediaTypes"
import { pickFile, pickPhoto } from "./pickers"

/** Downloads are held in memory, so the oldest make way. */
const MAX_DOWNLOADS = 100

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** expo-image-manipulator resamples in script in a browser, which stalls the page for seconds. */
async function compress(photo: LocalFile): Promise<LocalFile> {
  const pixels = await createImageBitmap(await blobAt(photo.uri))
  const canvas = Object.assign(document.createElement("canvas"), photoSize(pixels))
  const pen = canvas.getContext("2d")
  if (!pen) throw new Error("The browser gave no canvas")
  pen.fillStyle = "white"
  pen.fillRect(0, 0, canvas.width, canvas.height)
  pen.imageSmoothingQuality = "high"
  pen.drawImage(pixels, 0, 0, canvas.width, canvas.height)
  pixels.close()
  const jpeg = await new Promise<Blob | null>((done) =>
    canvas.toBlob(done, "image/jpeg", PHOTO_QUALITY),
  )
  if (!jpeg) throw new Error("The browser could not encode the photo")
  const name = withExtension(photo.name, "jpg")
  return { uri: URL.createObjectURL(jpeg), name, mimeType: jpeg.type, sizeBytes: jpeg.size }
}

async function saveAs(href: string, name: string): Promise<void> {
  Object.assign(document.createElement("a"), { href, download: name }).click()
}

export function createMedia(): MediaGateway {
  const http = createHttp({ timeout: 0, responseType: "blob" })
  const downloads = new Map<string, string>()

  function forget(path: string): void {
    URL.revokeObjectURL(downloads.get(path) ?? "")
    downloads.delete(path)
  }

  function forgetDownloads(): void {
    Array.from(downloads.keys()).forEach(forget)
  }

  async function download({ path, token, signal, onProgress }: Download): Promise<string> {
    const held = downloads.get(path)
    if (held) return held
    const { ok, data, headers } = await http.get<Blob>(`/uploads/${path}`, undefined, {
      headers: { Authorization: `Bearer ${token}` },
      signal,
      onDownloadProgress: onProgress,
    })
    // A Wi-Fi sign-in page also answers 200, but not with a file.
    if (!ok || !data || headers?.["content-type"]?.startsWith("text/html")) {
      throw new Error("The file did not come")
    }
    const uri = URL.createObjectURL(data)
    downloads.set(path, uri)
    Array.from(downloads.keys()).slice(0, -MAX_DOWNLOADS).forEach(forget)
    return uri
  }

  return {
    pickPhoto,
    pickFile,
    // The camera's code is fetched when it is first used.
    askForCamera: async () => (await import("./Viewfinder")).askForCamera(),
    Viewfinder: lazy(async () => ({ default: (await import("./Viewfinder")).Viewfinder })),
    compress,
    asForm: async ({ uri, name }) => {
      const form = new FormData()
      form.append("file", await blobAt(uri), name)
      return form
    },
    discard: ({ uri }) => URL.revokeObjectURL(uri),
    download,
    open: saveAs,
    share: saveAs,
    forgetDownloads,
    wipe: forgetDownloads,
  }
}
