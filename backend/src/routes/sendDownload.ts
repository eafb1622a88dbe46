import { once } from "node:events"

import type { Response } from "express"

/** A client that takes nothing for this long has gone. */
const STALL_MS = 60_000

/** Sends `chunks` as a file, asking for the next only when the client has taken the last. */
export async function sendDownload(
  res: Response,
  filename: string,
  chunks: AsyncIterable<string>,
): Promise<void> {
  const left = new AbortController()
  res.on("close", () => left.abort())
  // A reset, since a proxy on HTTP/1.0 would take an orderly close for the end of the file.
  const cutOff = (): void => void res.socket?.resetAndDestroy()
  res.setTimeout(STALL_MS, cutOff).attachment(filename)
  try {
    for await (const chunk of chunks) {
      if (res.destroyed) return
      if (!res.write(chunk)) await once(res, "drain", { signal: left.signal })
    }
    res.end()
  } catch (error) {
    if (left.signal.aborted) return
    if (res.headersSent) cutOff()
    throw error
  }
}
