import { shownName } from "@core/rules/text"

import { Prisma, type Tx } from "../database/client"
import { announce } from "../realtime/signals"
import { alertAbout, settleShift } from "./work/places"
import { selectShifts } from "./work/shiftRows"
import { shiftLabel } from "./work/wording"

export interface Departure {
  orgId: string
  userId: string
  actorId?: string | undefined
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

/**
 * Frees a person's future bookings in one organisation and withdraws their offers there. A shift
 * that has begun stays theirs, so that they can submit its hours. Call it after their membership's
 * row has been updated, which waits for any accept of theirs that is under way.
 */
export async function releaseWork(tx: Tx, now: Date, departure: Departure): Promise<void> {
  const { orgId, userId, why } = departure
  const locked = await tx.$queryRaw<{ id: string }[]>`
    SELECT s.id FROM "Shift" s JOIN "Offer" f ON f."shiftId" = s.id AND f."userId" = ${userId}::uuid
    WHERE s."orgId" = ${orgId}::uuid AND s.status IN ('offered', 'filled')
    ORDER BY s.id FOR NO KEY UPDATE OF s`
  if (locked.length === 0) return
  const shiftIds = locked.map(({ id }) => id)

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
  await tx.$executeRaw`
    UPDATE "Offer" SET status = 'withdrawn', "closedBy" = 'ineligible'
    WHERE "userId" = ${userId}::uuid AND "shiftId" = ANY (${shiftIds}::uuid[])
      AND (status IN ('pending', 'available') OR "closedBy" = 'filled'
        OR "shiftId" = ANY (${freedIds}::uuid[]))`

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
  await announce(tx, {
    topics: ["shifts", "offers", "bookings"],
    managersOf: orgId,
    userIds: [userId],
  })
}
