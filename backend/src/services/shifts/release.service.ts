import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { nameOf } from "./displayNames"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import { lockOfferedShifts } from "./shiftLocks.queries"
import { readShifts } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

export interface Departure extends Actor {
  why: "deactivated" | "left" | "deleted"
  /** The manager who deactivated them. */
  actorId?: string | undefined
}

async function whatHappened(tx: Tx, departure: Departure): Promise<string> {
  if (departure.why === "deleted") return "Someone deleted their account"
  return `${await nameOf(tx, departure)} ${departure.why === "left" ? "has left" : "was deactivated"}`
}

/** Withdraws the person's offers on these shifts that are open, could reopen, or were just freed. */
async function withdrawOffers(
  tx: Tx,
  { orgId, userId }: Actor,
  shiftIds: string[],
  freedIds: string[] = [],
): Promise<void> {
  await tx.offer.updateMany({
    where: {
      userId,
      shiftId: { in: shiftIds },
      OR: [
        { status: { in: ["pending", "available"] } },
        { closedBy: "filled" },
        { shiftId: { in: freedIds } },
      ],
    },
    data: { status: "withdrawn", closedBy: "ineligible" },
  })
  await announce(tx, {
    topics: ["shifts", "offers", "bookings"],
    managersOf: orgId,
    userIds: [userId],
  })
}

/** For job roles just taken from a person. Their bookings stay, for a manager to decide on. */
export async function releaseOffers(tx: Tx, holder: Actor, jobRoles: string[]): Promise<void> {
  if (jobRoles.length === 0) return
  await withdrawOffers(tx, holder, await lockOfferedShifts(tx, holder, jobRoles))
}

/**
 * Frees a person's future bookings in one organisation and withdraws their offers there. A shift
 * that has begun stays theirs, so that they can submit its hours. Call it after their membership's
 * row has been updated, which waits for any accept of theirs that is under way.
 */
export async function releaseWork(tx: Tx, now: Date, departure: Departure): Promise<void> {
  const { userId, why, actorId = why === "deactivated" ? null : userId } = departure
  const shiftIds = await lockOfferedShifts(tx, departure)
  if (shiftIds.length === 0) return

  const freed = await tx.booking.updateManyAndReturn({
    where: {
      userId,
      shiftId: { in: shiftIds },
      cancelledAt: null,
      hoursIn: false,
      startsAt: { gt: now },
    },
    data: { cancelledAt: now },
    select: { shiftId: true },
  })
  const freedIds = freed.map(({ shiftId }) => shiftId)
  await withdrawOffers(tx, departure, shiftIds, freedIds)

  const cause = await whatHappened(tx, departure)
  for (const shift of await readShifts(tx, now, freedIds)) {
    await alertAbout(tx, now, shift, {
      to: "managers",
      type: "dropped",
      text: `${cause}, so a place is open on ${shiftLabel(shift)}`,
      // Account deletion uses this id to find and remove the alerts that name the person.
      actorId: why === "deleted" ? undefined : userId,
    })
    const text = `You are no longer booked on ${shiftLabel(shift)}`
    if (why === "deactivated")
      await alertAbout(tx, now, shift, { to: [userId], type: "cancelled", text })
    const freedText = "Freed {person}'s place, as they are no longer a member"
    await recordOnShift(tx, now, shift, { actorId, aboutUserId: userId, text: freedText })
    await settleShift(tx, now, shift.id, { userIds: [userId], placeFreed: true })
  }
}
