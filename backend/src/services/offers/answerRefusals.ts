import { offerObstacle } from "@core/rules/offers"
import type { ShiftMode } from "@core/rules/shifts"

import type { Tx } from "../../database/client"
import { conflict, type Refusal } from "../../refusal"
import type { HeldMember } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { findClashes } from "../shifts/booking.queries"
import { blocked } from "../shifts/obstacleRefusal"
import { readShift, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import type { OfferRow } from "./offers.queries"

export interface OfferAnswer extends Actor {
  offerId: string
  shiftVersion?: number | undefined
}

/** Why someone who is not booked cannot accept or mark themselves available, or null if they can. */
export function refusalOfYes(
  { jobRoles }: HeldMember,
  offer: OfferRow,
  shift: ShiftRow,
  now: Date,
  { mode, shiftVersion = shift.version }: { mode: ShiftMode; shiftVersion?: number | undefined },
): Refusal | null {
  // A declined offer is not withdrawn when its owner loses the job role, so the role is checked here.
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
  const [clash] = await findClashes(tx, shift, [userId])
  if (!clash) return null
  const other = await readShift(tx, now, clash.shiftId)
  return conflict("overlap", `This overlaps your booking at ${other.orgName}: ${shiftLabel(other)}`)
}
