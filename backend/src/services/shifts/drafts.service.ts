import type { SkippedShift } from "@core/contract/shifts"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { conflict, Refusal } from "../../refusal"
import { sendDraft } from "../offers/offers.service"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { lockShifts } from "./shiftLocks.queries"
import { shiftLabel } from "./shiftWording"

/**
 * Sends each draft to all in its role, soonest first. Each has its own transaction, so that one
 * which cannot be sent holds back no other, and no lock is held for long.
 */
export async function sendDrafts(
  ctx: Context,
  actor: Actor,
  shiftIds: string[],
): Promise<{ sent: string[]; skipped: SkippedShift[] }> {
  const shifts = await ctx.db.shift.findMany({
    where: { orgId: actor.orgId, id: { in: shiftIds } },
    orderBy: [{ startsAt: "asc" }, { id: "asc" }],
  })
  const sent: string[] = []
  const skipped = [...new Set(shiftIds)]
    .filter((shiftId) => !shifts.some(({ id }) => id === shiftId))
    .map((shiftId) => ({ shiftId, message: "A draft was not sent, because it has been deleted." }))
  for (const shift of shifts) {
    try {
      await sendDraft(ctx, actor, shift.id)
      sent.push(shift.id)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      const why = error.message.replace(/\.?$/, ".")
      skipped.push({ shiftId: shift.id, message: `${shiftLabel(shift)} was not sent. ${why}` })
    }
  }
  return { sent, skipped }
}

/** A draft that is already gone counts as deleted, so a repeat succeeds. */
export function deleteDrafts(ctx: Context, orgId: string, shiftIds: string[]): Promise<void> {
  return transact(ctx, async (tx) => {
    const id = { in: await lockShifts(tx, orgId, shiftIds) }
    const sent = await tx.shift.findFirst({ where: { id, status: { not: "draft" } } })
    if (sent) {
      throw conflict("not_draft", `Nothing was deleted. ${shiftLabel(sent)} is no longer a draft.`)
    }
    await tx.shift.deleteMany({ where: { id } })
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
  })
}
