import { Platform } from "react-native"
import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"

import { API_URL } from "@/config/server"
import { safeFileName } from "@core/rules/chat"

import {
  type Download,
  type LocalFile,
  type MediaGateway,
  PHOTO_QUALITY,
  photoSize,
  withExtension,
} from "./mediaTypes"
import { pickFile, pickPhoto } from "./pickers"
import { askForCamera, Viewfinder } from "./Viewfinder"

const DOWNLOADS = "Attachments"
/** Where, in the app's cache, the libraries put the copies that they hand over. */
const WORKING_FOLDERS = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker"]
/** A name on disk holds 255 bytes, and a character takes up to four. */
const NAME_LENGTH_ON_DISK = 60
/** expo-file-system leaves these unescaped in a file's address, which Android then refuses. */
const UNFIT_IN_ADDRESS = /[[\]|]/g
const GRANT_READ_URI_PERMISSION = 1

function remove(entry: File | Directory): void {
  try {
    entry.delete()
  } catch {
    // It has gone already: the system clears the cache when it likes.
  }
}

async function compress(photo: LocalFile): Promise<LocalFile> {
  // A PNG stays one, since JPEG would turn its transparent parts black.
  const isPng = photo.mimeType === "image/png"
  const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG
  const context = ImageManipulator.manipulate(photo.uri)
  const whole = await context.renderAsync()
  const fitted = await context.resize(photoSize(whole)).renderAsync()
  const { uri } = await fitted.saveAsync({ format, compress: PHOTO_QUALITY })
  for (const held of [whole, fitted, context]) held.release()
  return {
    uri,
    name: withExtension(photo.name, isPng ? "png" : "jpg"),
    mimeType: `image/${format}`,
    sizeBytes: new File(uri).size,
  }
}

async function asForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  if (!new File(uri).exists) throw new Error("The file has gone")
  const form = new FormData()
  form.append("name", name)
  // React Native streams a part that has a `uri` from the disk.
  form.append("file", { uri, name: "file", type: mimeType } as unknown as Blob)
  return form
}

async function download({ path, name, token, signal, onProgress }: Download): Promise<string> {
  const folder = new Directory(Paths.cache, DOWNLOADS, path)
  const nameOnDisk = safeFileName(name, NAME_LENGTH_ON_DISK).replace(UNFIT_IN_ADDRESS, "_")
  const copy = new File(folder, nameOnDisk)
  if (copy.exists) return copy.uri
  folder.create({ intermediates: true, idempotent: true })
  // Android leaves half a file behind after a failure, so only a whole one gets the real name.
  const partial = new File(Paths.cache, DOWNLOADS, `${path}.part`)
  await File.downloadFileAsync(`${API_URL}/uploads/${path}`, partial, {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
    signal,
    onProgress,
  })
  await partial.move(copy)
  return copy.uri
}

function share(uri: string, name: string): Promise<void> {
  return shareAsync(uri, { dialogTitle: name })
}

/** iOS offers its viewers in the share sheet. Android's sheet only sends, so it needs an intent. */
async function open(uri: string, name: string): Promise<void> {
  if (Platform.OS !== "android") return share(uri, name)
  const { contentUri: data, type } = new File(uri)
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data,
      type: type || undefined,
      flags: GRANT_READ_URI_PERMISSION,
    })
  } catch {
    // No app on the phone shows this kind of file, but it can still be saved or passed on.
    await share(uri, name)
  }
}

export function createMedia(): MediaGateway {
  const clear = (name: string): void => remove(new Directory(Paths.cache, name))
  return {
    pickPhoto,
    pickFile: async () => {
      const file = await pickFile()
      return file && { ...file, sizeBytes: new File(file.uri).size }
    },
    askForCamera,
    Viewfinder,
    compress,
    asForm,
    discard: ({ uri }) => {
      if (uri.startsWith(Paths.cache.uri)) remove(new File(uri))
    },
    download,
    open,
    share,
    forgetDownloads: () => clear(DOWNLOADS),
    wipe: () => [DOWNLOADS, ...WORKING_FOLDERS].forEach(clear),
  }
}
