import { promisify } from "node:util"

import type { Request, Response } from "express"
import multer, { MulterError } from "multer"

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from "@core/rules/chat"

import type { ReceivedFile } from "../gateways/files.gateway"
import { invalid, type Refusal, tooLarge } from "../refusal"

/** Room for the form's boundaries and headers. */
const ENVELOPE_BYTES = 64 * 1024

function notOneFile(): Refusal {
  return invalid("bad_upload", "Send one file, as the multipart field named file", "file")
}

/** Streams the request's one file into `folder`. Nothing is left there after a refusal. */
export async function receiveFile(
  req: Request,
  res: Response,
  folder: string,
): Promise<ReceivedFile> {
  if (Number(req.get("Content-Length")) > MAX_FILE_BYTES + ENVELOPE_BYTES) {
    throw tooLarge(FILE_TOO_LARGE)
  }
  const read = multer({
    dest: folder,
    defParamCharset: "utf8",
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  }).single("file")
  try {
    await promisify(read)(req, res)
  } catch (error) {
    if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw tooLarge(FILE_TOO_LARGE)
    }
    // A fault that names a path is the disk's. Any other comes from a malformed or cut-off form.
    const { syscall, path } = error as NodeJS.ErrnoException
    throw path || syscall === "write" ? error : notOneFile()
  }
  if (!req.file) throw notOneFile()
  // React Native percent-encodes a part's file name, so the app sends the real one as a field.
  const { name } = req.body as { name?: unknown }
  return { file: req.file.path, name: typeof name === "string" ? name : req.file.originalname }
}
