import { counted } from "@core/rules/text"
import { mayHaveWorked, type OfferClosure, shiftObstacle } from "@core/rules/work"

import type { Context } from "../context"
import type { Tx } from "../database/client"
import { conflict, type Refusal } from "../refusal"
import { transact } from "./transaction"
import { offerOn, offersOn } from "./work/offerRows"
import { type HeldMember, holdMembers, nameList } from "./work/people"
import { alertAbout, blocked, book, closeOffers, settleShift, tellNotSelected } from "./work/places"
import { lockShift, type ShiftRow } from "./work/shiftRows"
import { offerLabel, shiftLabel } from "./work/wording"

/** The same words whatever the cause, so that a booking with another firm is not revealed. */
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
  orgId: string,
  shiftId: string,
  userIds: string[],
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const members = await holdMembers(tx, orgId, userIds)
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
    const text = `You are booked: ${offerLabel(shift)}`
    for (const { id, userId } of bookings) {
      await alertAbout(tx, now, shift, { to: [userId], type: "confirmed", text, bookingId: id })
    }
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

/** Cancels live bookings whose hours are not in, of one person or of all, and tells each owner. */
async function cancelBookings(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  { userId, closedBy, text }: { userId?: string; closedBy: OfferClosure; text: string },
): Promise<void> {
  const bookings = await tx.booking.findMany({
    where: { shiftId: shift.id, userId, cancelledAt: null },
    include: { timesheet: { select: { status: true } } },
  })
  const freed = bookings.filter(({ hoursIn }) => !hoursIn)
  await tx.booking.updateMany({
    where: { id: { in: freed.map(({ id }) => id) } },
    data: { cancelledAt: now },
  })
  await tx.offer.updateMany({
    where: { shiftId: shift.id, userId: { in: freed.map((booking) => booking.userId) } },
    data: { status: "withdrawn", closedBy },
  })
  for (const booking of bookings) {
    const aboutHours = booking.hoursIn
      ? " The hours that you submitted are kept."
      : mayHaveWorked({ ...booking, cancelledAt: now })
        ? " If you worked any of it, open the shift after its end time to submit those hours."
        : ""
    await alertAbout(tx, now, shift, {
      to: [booking.userId],
      type: "cancelled",
      text: text + aboutHours,
      bookingId: booking.id,
    })
  }
}

function because(reason: string | undefined): string {
  return reason ? ` Reason: “${reason}”.` : ""
}

export function takeOffShift(
  ctx: Context,
  shiftId: string,
  { userId, reason }: { userId: string; reason?: string | undefined },
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const shift = await lockShift(tx, now, shiftId)
    const { id, bookingId, status } = await offerOn(tx, shiftId, userId)
    if (bookingId && (await tx.booking.count({ where: { id: bookingId, hoursIn: true } }))) {
      throw conflict(
        "hours_submitted",
        "They have submitted hours for this shift, so they cannot be taken off it",
      )
    }
    if (bookingId) {
      const text = `You have been taken off ${shiftLabel(shift)}.${because(reason)}`
      await cancelBookings(tx, now, shift, { userId, closedBy: "takenOff", text })
    } else if (status === "pending" || status === "available") {
      await tx.offer.update({ where: { id }, data: { status: "withdrawn", closedBy: "takenOff" } })
      if (status === "available") await tellNotSelected(tx, now, shift, [userId])
    }
    return settleShift(tx, now, shiftId)
  })
}

export function cancelShift(ctx: Context, id: string, reason: string): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const shift = await lockShift(tx, now, id)
    if (shift.status === "cancelled") return shift
    await tx.shift.update({ where: { id }, data: { status: "cancelled", cancelReason: reason } })
    const text = `${shiftLabel(shift)} has been cancelled.${because(reason)}`
    await cancelBookings(tx, now, shift, { closedBy: "cancelled", text })
    const waiting = await closeOffers(tx, id, "cancelled")
    await alertAbout(tx, now, shift, { to: waiting, type: "cancelled", text })
    return settleShift(tx, now, id)
  })
}
