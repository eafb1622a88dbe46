import type { z } from "zod"

import type { offer, ownOffer } from "@core/contract/offers"

import { Prisma, type Tx } from "../../database/client"
import { only } from "../shared/only"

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
    WHERE id = ANY (${offerIds}::uuid[])`
}
