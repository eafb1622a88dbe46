import { promisify } from "node:util"

import type { Request, Response } from "express"
import multer, { MulterError } from "multer"

import { LIST_TOO_LARGE, MAX_LIST_BYTES } from "@core/rules/invitations"

import { invalid, tooLarge } from "../refusal"

const readForm = promisify(
  multer({
    limits: { fileSize: MAX_LIST_BYTES, fieldSize: MAX_LIST_BYTES, files: 1, fields: 2 },
  }).single("file"),
)

/** The bytes of the multipart field `file`, which may be a file or pasted text. None is stored. */
export async function receiveList(req: Request, res: Response): Promise<Buffer> {
  const failure: unknown = await readForm(req, res).catch((error: unknown) => error)
  if (failure instanceof MulterError && /^LIMIT_(FILE_SIZE|FIELD_VALUE)$/.test(failure.code)) {
    throw tooLarge(LIST_TOO_LARGE)
  }
  const { file: pasted } = (req.body ?? {}) as { file?: unknown }
  if (!failure && req.file) return req.file.buffer
  if (!failure && typeof pasted === "string") return Buffer.from(pasted)
  throw invalid("bad_upload", "Send one list, as the multipart field named file", "file")
}
