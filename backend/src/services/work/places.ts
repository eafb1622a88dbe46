import type { Span } from "@core/rules/time"
import { type Obstacle, OBSTACLE_MESSAGES, type OfferClosure } from "@core/rules/work"

import { Prisma, type Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, type Refusal } from "../../refusal"
import { type AlertDraft, raiseAlerts } from "../alerts.service"
import { readShift, type ShiftRow } from "./shiftRows"
import { offerLabel, shiftLabel } from "./wording"

// The steps that fill and free a shift's places. Each runs under that shift's lock.

export function blocked(obstacle: Obstacle): Refusal {
  return conflict(obstacle, OBSTACLE_MESSAGES[obstacle])
}

export function alertAbout(
  tx: Tx,
  now: Date,
  { id, orgId }: ShiftRow,
  alert: Omit<AlertDraft, "orgId" | "refId" | "shiftId">,
): Promise<void> {
  return raiseAlerts(tx, now, { ...alert, orgId, refId: id, shiftId: id })
}

/** Whether the person has a live booking `clash` on another shift during `span`. */
export function clashWith(userId: Prisma.Sql, shift: Span<Date> & { id: string }): Prisma.Sql {
  // No shift is longer than a day, which bounds the search of a long history.
  return Prisma.sql`
    clash."userId" = ${userId} AND clash."cancelledAt" IS NULL
    AND clash."shiftId" <> ${shift.id}::uuid
    AND clash."startsAt" > ${shift.startsAt}::timestamptz - interval '24 hours'
    AND clash."startsAt" < ${shift.endsAt} AND clash."endsAt" > ${shift.startsAt}`
}

/** Books each person who is free at that time, in any organisation, and returns those booked. */
export function book(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  userIds: string[],
): Promise<{ id: string; userId: string }[]> {
  // DO NOTHING also covers the exclusion constraint, so a clash does not abort the transaction.
  return tx.$queryRaw`
    INSERT INTO "Booking" (id, "orgId", "shiftId", "userId", "startsAt", "endsAt", "payRate", "createdAt")
    SELECT gen_random_uuid(), "orgId", id, unnest(${userIds}::uuid[]), "startsAt", "endsAt",
      "payRate", ${now}::timestamptz
    FROM "Shift" WHERE id = ${shift.id}::uuid
    ON CONFLICT DO NOTHING RETURNING id, "userId"`
}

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

export function tellNotSelected(tx: Tx, now: Date, shift: ShiftRow, to: string[]): Promise<void> {
  const text = `You were not selected for ${shiftLabel(shift)}`
  return alertAbout(tx, now, shift, { to, type: "notSelected", text })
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

/** For an answer that changes nothing for the shift's other recipients. */
export function announceAnswers(tx: Tx, { orgId }: ShiftRow, userIds: string[]): Promise<void> {
  return announce(tx, { topics: ["shifts", "offers"], managersOf: orgId, userIds })
}
