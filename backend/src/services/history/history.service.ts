import type { Tx } from "../../database/client"
import type { HistoryAudience } from "../../generated/prisma/client"

export interface HistoryDraft {
  orgId: string
  /** Null for a change that the server made by itself. */
  actorId: string | null
  aboutUserId?: string | undefined
  shiftId?: string | undefined
  timesheetId?: string | undefined
  /**
   * What was done, in the past tense. It names nobody: write `{person}` for `aboutUserId`, once and
   * before any text that a user typed.
   */
  text: string
  /** The reason that someone typed. It is kept apart so that account deletion can remove it. */
  reason?: string | null | undefined
  managersOnly?: boolean
  /** For charge rates, which never reach a phone. */
  webOnly?: boolean
}

function audienceOf(managersOnly = false, webOnly = false): HistoryAudience {
  if (webOnly) return "web"
  return managersOnly ? "managers" : "everyone"
}

/** Call it in the transaction that makes the change, so that neither exists without the other. */
export async function recordHistory(tx: Tx, now: Date, entries: HistoryDraft[]): Promise<void> {
  if (entries.length === 0) return
  await tx.historyEntry.createMany({
    data: entries.map(({ managersOnly, webOnly, reason, ...entry }) => ({
      ...entry,
      at: now,
      reason: reason || null,
      audience: audienceOf(managersOnly, webOnly),
    })),
  })
}

/**
 * For an account that has just been marked as deleted. The history of its kept timesheets stays
 * whole. On a shift, what happened stays but the typed reasons go. Everything else about the person
 * goes, since it can hold their earlier names and payroll IDs.
 */
export async function eraseHistory(tx: Tx, _now: Date, userId: string): Promise<void> {
  const kept = await tx.timesheet.findMany({
    where: { userId, status: { in: ["submitted", "approved"] } },
    select: { id: true },
  })
  await tx.historyEntry.deleteMany({
    where: {
      aboutUserId: userId,
      OR: [
        { shiftId: null, timesheetId: null },
        { timesheetId: { not: null, notIn: kept.map(({ id }) => id) } },
      ],
    },
  })
  await tx.historyEntry.updateMany({
    where: { aboutUserId: userId, timesheetId: null, reason: { not: null } },
    data: { reason: null },
  })
}
