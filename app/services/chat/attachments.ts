import type { LocalFile, MediaGateway } from "@/services/gateways/mediaTypes"
import { draftChanged, EMPTY_DRAFT } from "@/store/draftsSlice"
import type { AppThunk } from "@/store/types"
import type { Attachment } from "@core/contract/chat"
import { FILE_EMPTY, FILE_TOO_LARGE, MAX_FILE_BYTES } from "@core/rules/chat"

import { guardAgainstStall } from "./stallGuard"

/** What cameras write. A GIF or a drawing goes as it is. */
const PHOTO_TYPE = /^image\/(jpeg|png|webp|hei[cf]|avif|tiff|x-adobe-dng)$/
const PHOTO_NAME = /\.(jpe?g|png|webp|hei[cf]|avif|tiff?|dng)$/i

export function isPhoto({ mimeType, name, undecoded }: LocalFile): boolean {
  return !undecoded && (PHOTO_TYPE.test(mimeType) || PHOTO_NAME.test(name))
}

const MAX_DRAFT_FILES = 10

/** Null when the device cannot decode it. A photo is compressed, so that its place is left behind. */
export async function prepareFile(
  media: MediaGateway,
  picked: LocalFile,
): Promise<LocalFile | null> {
  if (!isPhoto(picked)) return picked
  const compressed = await media.compress(picked).catch(() => null)
  if (compressed) media.discard(picked)
  return compressed
}

function problemWith({ sizeBytes }: LocalFile, attached: number): string | undefined {
  if (sizeBytes === 0) return FILE_EMPTY
  if (sizeBytes > MAX_FILE_BYTES) return FILE_TOO_LARGE
  return attached < MAX_DRAFT_FILES
    ? undefined
    : `Send these first. You can attach ${MAX_DRAFT_FILES} files at a time.`
}

/** Adds the file to the conversation's draft, or returns why it cannot be sent. */
export function attachFile(conversationId: string, file: LocalFile): AppThunk<string | undefined> {
  return (dispatch, getState, { media }) => {
    const { files } = getState().drafts[conversationId] ?? EMPTY_DRAFT
    const problem = problemWith(file, files.length)
    if (problem) media.discard(file)
    else dispatch(draftChanged({ conversationId, files: [...files, file] }))
    return problem
  }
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

export function openAttachment(
  attachment: Attachment,
  how: "open" | "share",
): AppThunk<Promise<void>> {
  return async (dispatch, _, { media }) =>
    media[how](await dispatch(fetchAttachment(attachment)), attachment.name)
}
