import type { Attachment } from "@core/contract/chat"

import type { Tx } from "../../database/client"

export interface StoredFile {
  path: string
  name: string
  sizeBytes: number
  imageType: string | null
  width: number | null
  height: number | null
}

export function asAttachment({ imageType, ...file }: StoredFile): Attachment {
  return { ...file, kind: imageType ? "image" : "file" }
}

/** Skips rows that another node is sweeping, and returns the paths of those that it deleted. */
export async function deleteDueUploads(tx: Tx, now: Date, most: number): Promise<string[]> {
  const due = await tx.$queryRaw<{ path: string }[]>`
    DELETE FROM "Upload" WHERE path IN (
      SELECT path FROM "Upload" WHERE "discardAt" <= ${now} LIMIT ${most} FOR UPDATE SKIP LOCKED)
    RETURNING path`
  return due.map(({ path }) => path)
}
