/** A problem that whoever runs the server can mend. It is shown as one line, with no stack. */
export class OperatorError extends Error {
  override readonly name = "OperatorError"
}

/** The `code` of a system or database error, such as `EADDRINUSE`. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code
  return typeof code === "string" ? code : undefined
}

/** What went wrong, in one line. A refused connection to several addresses has only a code. */
export function reasonOf(error: unknown): string {
  if (["ENOSPC", "EDQUOT", "53100"].includes(codeOf(error) ?? "")) return "disk full"
  const message = (error as { message?: string } | null | undefined)?.message
  return (message || codeOf(error) || String(error)).trim().replace(/\s+/g, " ")
}
