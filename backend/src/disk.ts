import { statfs } from "node:fs/promises"

import { isDatabaseFull } from "./database/errors"
import { codeOf, OperatorError } from "./operatorError"
import { type Refusal, unavailable } from "./refusal"

/** The embedded database adds to its log 16 MB at a time, and stops if it cannot. */
export const DATABASE_NEEDS_BYTES = 32 * 1024 * 1024

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder)
  return bavail * bsize
}

export async function hasRoom(folder: string): Promise<boolean> {
  return (await freeBytes(folder)) >= DATABASE_NEEDS_BYTES
}

/** Whether a write failed for want of room, in a file of ours or in the database. */
export function isDiskFull(error: unknown): boolean {
  return ["ENOSPC", "EDQUOT"].includes(codeOf(error) ?? "") || isDatabaseFull(error)
}

export function diskFull(): Refusal {
  return unavailable(
    "disk_full",
    "Nothing can be saved for now: disk full on the server. Tell whoever runs it.",
  )
}

export function diskFullError(folder: string): OperatorError {
  return new OperatorError(`Cannot write in ${folder}: disk full. Free some room, and try again.`)
}
