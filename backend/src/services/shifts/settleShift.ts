import type { OfferClosure } from "@core/rules/offers"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { alertAbout, tellNotSelected } from "./shiftAlerts"
import { readShift, type ShiftRow } from "./shifts.queries"
import { offerLabel } from "./shiftWording"

/** Closes a shift's open offers, and returns the people who had said that they were available. */
export async function closeOffers(
  tx: Tx,
  shiftId: string,
  closedBy: OfferClosure,
): Promise<string[]> {
  const closed = await tx.$queryRaw<{ userId: string }[]>`
    WITH closed AS (
      UPDATE "Offer" SET "closedBy" = ${closedBy}::"OfferClosure", status = CASE
        WHEN status = 'available' AND ${closedBy !== "cancelled"} THEN 'notSelected'
        ELSE 'withdrawn' END::"OfferStatus"
      WHERE "shiftId" = ${shiftId}::uuid AND status IN ('pending', 'available')
      RETURNING "userId", "respondedAt")
    SELECT "userId" FROM closed WHERE "respondedAt" IS NOT NULL`
  return closed.map(({ userId }) => userId)
}

async function reviveOffers(tx: Tx, now: Date, shift: ShiftRow): Promise<void> {
  const revived = await tx.$queryRaw<{ userId: string }[]>`
    UPDATE "Offer" f SET status = 'pending', "closedBy" = NULL, "respondedAt" = NULL
    FROM "Membership" m
    WHERE f."shiftId" = ${shift.id}::uuid AND f."closedBy" IN ('filled', 'ended')
      AND m."orgId" = f."orgId" AND m."userId" = f."userId"
      AND m.active AND ${shift.jobRoleId}::uuid = ANY (m."jobRoles")
    RETURNING f."userId"`
  await alertAbout(tx, now, shift, {
    to: revived.map(({ userId }) => userId),
    type: "offer",
    text: `A place has opened: ${offerLabel(shift)}`,
  })
}

/**
 * Ends every change to a shift: brings its stored status and its offers into line with its times
 * and bookings, and tells open apps.
 */
export async function settleShift(tx: Tx, now: Date, id: string): Promise<ShiftRow> {
  const shift = await readShift(tx, now, id)
  const { status } = shift
  const moved = await tx.$executeRaw`
    UPDATE "Shift" SET status = ${status}::"ShiftStatus"
    WHERE id = ${id}::uuid AND status <> ${status}::"ShiftStatus"`
  if (moved && status === "offered") await reviveOffers(tx, now, shift)
  if (moved && status === "completed") await closeOffers(tx, id, "ended")
  if (moved && status === "filled") {
    await tellNotSelected(tx, now, shift, await closeOffers(tx, id, "filled"))
  }
  await announce(tx, {
    topics: ["shifts", "offers", "bookings"],
    managersOf: shift.orgId,
    offeredShift: id,
  })
  return shift
}
