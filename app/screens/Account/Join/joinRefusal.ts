import type { Failure } from "@/services/api/failure"

/** The server has judged the code itself, so trying the same one again would not help. */
export function isAboutTheCode({ kind, status = 0 }: Failure): boolean {
  return kind === "refused" && status < 429
}
