import { shiftObstacle } from "@core/rules/shifts"
import { counted } from "@core/rules/text"

import type { Context } from "../../context"
import { conflict, type Refusal } from "../../refusal"
import { type HeldMember, holdMembers } from "../members/memberLocks.queries"
import { offersOn } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { nameList } from "../shared/names"
import { transact } from "../shared/transaction"
import { book } from "./booking.queries"
import { nameOf } from "./displayNames"
import { blocked } from "./obstacleRefusal"
import { settleShift } from "./settleShift"
import { alertAbout, tellNotSelected } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import { lockShift, type ShiftRow } from "./shifts.queries"
import { offerLabel } from "./shiftWording"

/** The same words whatever the cause, so that a booking with another organisation is not revealed. */
function cannotBook(people: HeldMember[]): Refusal {
  return conflict(
    "cannot_book",
    `Nobody was booked. Unavailable for this shift: ${nameList(people)}.`,
    { userIds: people.map(({ userId }) => userId) },
  )
}

function checkRoom(shift: ShiftRow, now: Date, wanted: number): void {
  const obstacle = shiftObstacle(shift, now)
  if (obstacle) throw blocked(obstacle)
  if (shift.mode !== "confirm") {
    throw conflict(
      "wrong_mode",
      "This shift goes to the first to accept, so it has no team to confirm",
    )
  }
  if (wanted > shift.placesLeft) {
    const left = counted(shift.placesLeft, "place")
    throw conflict("too_many", `Nobody was booked. You chose ${wanted} people for ${left}.`)
  }
}

export function confirmTeam(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  userIds: string[],
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const members = await holdMembers(tx, actor.orgId, userIds)
    const shift = await lockShift(tx, now, shiftId)
    const offers = new Map(
      (await offersOn(tx, shiftId, userIds)).map((offer) => [offer.userId, offer]),
    )
    const chosen = members.filter(({ userId }) => !offers.get(userId)?.bookingId)
    if (chosen.length === 0) return shift
    checkRoom(shift, now, chosen.length)

    const willing = chosen
      .filter(({ userId, active }) => active && offers.get(userId)?.status === "available")
      .map(({ userId }) => userId)
    const bookings = await book(tx, now, shift, willing)
    const left = chosen.filter(({ userId }) => !bookings.some((made) => made.userId === userId))
    if (left.length > 0) throw cannotBook(left)

    await tx.offer.updateMany({
      where: { shiftId, userId: { in: willing } },
      data: { status: "confirmed" },
    })
    const actorId = actor.userId
    const text = `You are booked: ${offerLabel(shift)}. Confirmed by ${await nameOf(tx, actor)}.`
    for (const { id, userId } of bookings) {
      await alertAbout(tx, now, shift, {
        to: [userId],
        type: "confirmed",
        text,
        actorId,
        bookingId: id,
      })
    }
    const entries = willing.map((aboutUserId) => ({
      actorId,
      aboutUserId,
      text: "Confirmed {person}",
    }))
    await recordOnShift(tx, now, shift, ...entries)
    if (bookings.length < shift.placesLeft) {
      const passedOver = await tx.offer.updateManyAndReturn({
        where: { shiftId, status: "available" },
        data: { status: "notSelected", closedBy: "passedOver" },
        select: { userId: true },
      })
      await tellNotSelected(
        tx,
        now,
        shift,
        passedOver.map(({ userId }) => userId),
      )
    }
    return settleShift(tx, now, shiftId)
  })
}
