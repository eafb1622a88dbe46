import type { Context } from "../../context"
import { isDiskFull } from "../../disk"
import { perNode } from "../../perNode"

interface Troubles {
  /** When a write last failed for want of room, by `performance.now()`. */
  diskFullAt?: number
  backupFailed?: boolean
}

/** What has lately gone wrong on this node, for the health check. */
export const troublesOf = perNode((_ctx: Context): Troubles => ({}))

export function noteFailure(ctx: Context, error: unknown): void {
  if (isDiskFull(error)) troublesOf(ctx).diskFullAt = performance.now()
}
