import type { z } from "zod"

import type { offer, ownOffer } from "@core/contract/offers"
import type { OfferClosure } from "@core/rules/offers"

import { Prisma, type Tx } from "../../database/client"
import { only } from "../shared/only"
import { anyOf } from "../shared/stablePlans"

export type OfferRow = z.input<typeof offer>
export type OwnOfferRow = z.input<typeof ownOffer>

/** Offers `f`, each with its live booking `b` if it has one. */
export const OFFERS = Prisma.sql`
  "Offer" f LEFT JOIN "Booking" b
    ON b."shiftId" = f."shiftId" AND b."userId" = f."userId" AND b."cancelledAt" IS NULL`

export const OFFER_COLUMNS = Prisma.sql`
  f.id, f."orgId", f."shiftId", f."userId", f.status, f."closedBy", f."sentAt", f."respondedAt",
  b.id AS "bookingId"`

export function selectOffers(db: Tx, clauses: Prisma.Sql): Promise<OfferRow[]> {
  return db.$queryRaw`SELECT ${OFFER_COLUMNS} FROM ${OFFERS} ${clauses}`
}

export function offersOn(db: Tx, shiftId: string, userIds: string[]): Promise<OfferRow[]> {
  return selectOffers(
    db,
    Prisma.sql`WHERE f."shiftId" = ${shiftId}::uuid AND f."userId" = ANY (${userIds}::uuid[])`,
  )
}

export async function offerOn(db: Tx, shiftId: string, userId: string): Promise<OfferRow> {
  return only(await offersOn(db, shiftId, [userId]))
}

/** Records people's own answers. `notSelected` is a yes that came after the last place went. */
export async function recordAnswers(
  tx: Tx,
  now: Date,
  offerIds: string[],
  status: "accepted" | "available" | "declined" | "notSelected",
): Promise<void> {
  if (offerIds.length === 0) return
  await tx.$executeRaw`
    UPDATE "Offer" SET status = ${status}::"OfferStatus", "respondedAt" = ${now}, outdated = false,
      "closedBy" = ${status === "notSelected" ? "filled" : null}::"OfferClosure"
    WHERE id = ${anyOf(offerIds)}`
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

/** Reopens the offers that closed for these reasons, and returns their owners. */
export async function reopenOffers(
  tx: Tx,
  shift: { id: string; jobRoleId: string },
  reasons: OfferClosure[],
): Promise<string[]> {
  const reopened = await tx.$queryRaw<{ userId: string }[]>`
    UPDATE "Offer" f SET status = 'pending', "closedBy" = NULL, "respondedAt" = NULL
    FROM "Membership" m
    WHERE f."shiftId" = ${shift.id}::uuid AND f."closedBy" = ANY (${reasons}::"OfferClosure"[])
      AND m."orgId" = f."orgId" AND m."userId" = f."userId"
      AND m.active AND ${shift.jobRoleId}::uuid = ANY (m."jobRoles")
    RETURNING f."userId"`
  return reopened.map(({ userId }) => userId)
}
