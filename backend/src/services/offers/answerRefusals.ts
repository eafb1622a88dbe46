import { offerObstacle } from "@core/rules/offers"
import type { ShiftMode } from "@core/rules/shifts"

import { Prisma, type Tx } from "../../database/client"
import { conflict, type Refusal } from "../../refusal"
import type { HeldMember } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { clashWith } from "../shifts/booking.queries"
import { blocked } from "../shifts/obstacleRefusal"
import { selectShifts, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import type { OfferRow } from "./offers.queries"

export interface OfferAnswer extends Actor {
  offerId: string
  shiftVersion?: number | undefined
}

/** Why someone who is not booked cannot say yes, in the way that `mode` asks for, or null. */
export function refusalOfYes(
  { jobRoles }: HeldMember,
  offer: OfferRow,
  shift: ShiftRow,
  now: Date,
  { mode, shiftVersion = shift.version }: { mode: ShiftMode; shiftVersion?: number | undefined },
): Refusal | null {
  // A decline stays on record when the job role goes, and must not be a way back in.
  const closedBy = jobRoles.includes(shift.jobRoleId) ? offer.closedBy : "ineligible"
  const obstacle = offerObstacle({ ...offer, closedBy }, shift, now)
  if (obstacle) return blocked(obstacle)
  if (shift.mode !== mode) {
    return conflict(
      "wrong_mode",
      shift.mode === "confirm"
        ? "The manager picks this shift's team. Mark yourself available instead."
        : "This shift goes to the first to accept. Accept it instead.",
    )
  }
  if (shiftVersion === shift.version) return null
  return conflict(
    "shift_changed",
    "This shift has changed. Check its time, place and pay, then answer again.",
  )
}

export function cameTooLate({ detail }: Refusal): boolean {
  return detail.code === "shift_filled"
}

/** Names the person's own booking that clashes with the shift, if they have one. */
export async function refusalOfClash(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  userId: string,
): Promise<Refusal | null> {
  const [other] = await selectShifts(
    tx,
    now,
    Prisma.sql`WHERE s.id = (
      SELECT "shiftId" FROM "Booking" clash
      WHERE ${clashWith(Prisma.sql`${userId}::uuid`, shift)} LIMIT 1)`,
  )
  if (!other) return null
  return conflict("overlap", `This overlaps your booking at ${other.orgName}: ${shiftLabel(other)}`)
}
