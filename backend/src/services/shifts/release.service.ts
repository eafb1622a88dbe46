import { shownName } from "@core/rules/text"

import { Prisma, type Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { selectShifts } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

export interface Departure extends Actor {
  why: "deactivated" | "left" | "deleted"
}

async function whatHappened(tx: Tx, { userId, why }: Departure): Promise<string> {
  if (why === "deleted") return "Someone deleted their account"
  const { name } = await tx.user.findUniqueOrThrow({
    where: { id: userId },
    select: { name: true },
  })
  return `${shownName(name)} ${why === "left" ? "has left" : "was deactivated"}`
}

/** Locks the shifts `s` still to be worked that were offered to the person, and gives their ids. */
async function lockOffered(
  tx: Tx,
  { orgId, userId }: Actor,
  which = Prisma.sql`true`,
): Promise<string[]> {
  const locked = await tx.$queryRaw<{ id: string }[]>`
    SELECT s.id FROM "Shift" s JOIN "Offer" f ON f."shiftId" = s.id AND f."userId" = ${userId}::uuid
    WHERE s."orgId" = ${orgId}::uuid AND s.status IN ('offered', 'filled') AND ${which}
    ORDER BY s.id FOR NO KEY UPDATE OF s`
  return locked.map(({ id }) => id)
}

/** Withdraws the person's offers on these shifts that are open, could reopen, or were just freed. */
async function withdrawOffers(
  tx: Tx,
  { orgId, userId }: Actor,
  shiftIds: string[],
  freedIds: string[] = [],
): Promise<void> {
  await tx.$executeRaw`
    UPDATE "Offer" SET status = 'withdrawn', "closedBy" = 'ineligible'
    WHERE "userId" = ${userId}::uuid AND "shiftId" = ANY (${shiftIds}::uuid[])
      AND (status IN ('pending', 'available') OR "closedBy" = 'filled'
        OR "shiftId" = ANY (${freedIds}::uuid[]))`
  await announce(tx, {
    topics: ["shifts", "offers", "bookings"],
    managersOf: orgId,
    userIds: [userId],
  })
}

/** For job roles just taken from a person. Their bookings stay, for a manager to decide on. */
export async function releaseOffers(tx: Tx, holder: Actor, jobRoles: string[]): Promise<void> {
  if (jobRoles.length === 0) return
  const inRoles = Prisma.sql`s."jobRoleId" = ANY (${jobRoles}::uuid[])`
  await withdrawOffers(tx, holder, await lockOffered(tx, holder, inRoles))
}

/**
 * Frees a person's future bookings in one organisation and withdraws their offers there. A shift
 * that has begun stays theirs, so that they can submit its hours. Call it after their membership's
 * row has been updated, which waits for any accept of theirs that is under way.
 */
export async function releaseWork(tx: Tx, now: Date, departure: Departure): Promise<void> {
  const { userId, why } = departure
  const shiftIds = await lockOffered(tx, departure)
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
  for (const shift of await selectShifts(
    tx,
    now,
    Prisma.sql`WHERE s.id = ANY (${freedIds}::uuid[])`,
  )) {
    await alertAbout(tx, now, shift, {
      to: "managers",
      type: "decline",
      text: `${cause}, so a place is open on ${shiftLabel(shift)}`,
      // An alert that names a person goes when their account does, which is found by this id.
      actorId: why === "deleted" ? undefined : userId,
    })
    const text = `You are no longer booked on ${shiftLabel(shift)}`
    if (why === "deactivated")
      await alertAbout(tx, now, shift, { to: [userId], type: "cancelled", text })
    await settleShift(tx, now, shift.id)
  }
}
