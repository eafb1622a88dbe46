import type { LocalFile, MediaGateway } from "@/services/gateways/mediaTypes"
import type { AppThunk } from "@/store/types"
import type { Attachment } from "@core/contract/chat"
import { FILE_EMPTY, FILE_TOO_LARGE, MAX_FILE_BYTES } from "@core/rules/chat"

import { guardAgainstStall } from "./stallGuard"

/** What cameras write. A GIF or a drawing goes as it is. */
const PHOTO_TYPE = /^image\/(jpeg|png|webp|hei[cf]|avif|tiff|x-adobe-dng)$/
const PHOTO_NAME = /\.(jpe?g|png|webp|hei[cf]|avif|tiff?|dng)$/i

export function isPhoto({ mimeType, name }: LocalFile): boolean {
  return PHOTO_TYPE.test(mimeType) || PHOTO_NAME.test(name)
}

/** A photo is compressed however it was picked, so that its place never leaves the device. */
export async function prepareFile(
  media: MediaGateway,
  picked: LocalFile,
): Promise<{ file: LocalFile; problem?: undefined } | { file?: undefined; problem: string }> {
  let file: LocalFile | null = picked
  if (isPhoto(picked)) {
    file = await media.compress(picked).catch(() => null)
    media.discard(picked)
  }
  if (!file) return { problem: "That photo could not be read. Save it as a JPEG and try again." }
  if (file.sizeBytes > 0 && file.sizeBytes <= MAX_FILE_BYTES) return { file }
  media.discard(file)
  return { problem: file.sizeBytes === 0 ? FILE_EMPTY : FILE_TOO_LARGE }
}

const downloading = new Map<string, Promise<string>>()

/** The address of a local copy. The token goes in a header, and two askers share one download. */
export function fetchAttachment({ path, name }: Attachment): AppThunk<Promise<string>> {
  return (_, getState, { media }) => {
    const token = getState().session.token ?? ""
    const download =
      downloading.get(path) ??
      guardAgainstStall((guard) => media.download({ path, name, token, ...guard })).finally(() => {
        downloading.delete(path)
        // The sign-out's wipe ran before this file arrived.
        if (getState().session.token !== token) media.forgetDownloads()
      })
    downloading.set(path, download)
    return download
  }
}

export function openAttachment(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, _, { media }) =>
    media.open(await dispatch(fetchAttachment(attachment)), attachment.name)
}
