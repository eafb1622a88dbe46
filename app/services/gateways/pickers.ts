import { getDocumentAsync } from "expo-document-picker"
import { launchImageLibraryAsync } from "expo-image-picker"

import type { LocalFile } from "./mediaTypes"

const ANY_FILE = "application/octet-stream"

/** The system's own picker, which needs no permission. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0]
  if (!photo) return null
  return {
    uri: photo.uri,
    name: photo.fileName ?? "Photo.jpg",
    mimeType: photo.mimeType ?? "image/jpeg",
    sizeBytes: photo.fileSize ?? 0,
  }
}

export async function pickFile(): Promise<LocalFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]
  if (!file) return null
  const { uri, name, mimeType, size } = file
  return { uri, name, mimeType: mimeType || ANY_FILE, sizeBytes: size ?? 0 }
}
