import { canGiveUpBooking, offerObstacle } from "@core/rules/offers"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, type Refusal } from "../../refusal"
import { type HeldMember, holdMembers } from "../members/memberLocks.queries"
import { only } from "../shared/only"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { settleShift } from "../shifts/settleShift"
import { alertAbout, announceAnswers } from "../shifts/shiftAlerts"
import { recordOnShift } from "../shifts/shiftHistory"
import { lockShift, readShift, shiftIdOf, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { cameTooLate, type OfferAnswer, refusalOfClash, refusalOfYes } from "./answerRefusals"
import { offerOn, type OfferRow, type OwnOfferRow, recordAnswers } from "./offers.queries"

interface Answering {
  tx: Tx
  now: Date
  member: HeldMember
  shift: ShiftRow
  offer: OfferRow
}

/** `respond` returns its refusal, and does not throw it, when what it wrote must still be committed. */
async function answer(
  ctx: Context,
  { orgId, userId, offerId }: OfferAnswer,
  respond: (answering: Answering) => Promise<Refusal | void>,
): Promise<OwnOfferRow> {
  const shiftId = await shiftIdOf(ctx.db, "Offer", offerId)
  const { refusal, reply } = await transact(ctx, async (tx, now) => {
    const member = only(await holdMembers(tx, orgId, [userId]))
    if (!member.active) throw wrongRole(member)
    const shift = await lockShift(tx, now, shiftId)
    const offer = await offerOn(tx, shiftId, userId)
    return {
      refusal: await respond({ tx, now, member, shift, offer }),
      reply: { ...(await offerOn(tx, shiftId, userId)), shift: await readShift(tx, now, shiftId) },
    }
  })
  if (refusal) throw refusal
  return reply
}

function recordAnswer(
  { tx, now, shift, offer: { userId } }: Answering,
  text: string,
): Promise<void> {
  return recordOnShift(tx, now, shift, { actorId: userId, aboutUserId: userId, text })
}

export function markAvailable(ctx: Context, tap: OfferAnswer): Promise<OwnOfferRow> {
  const { userId, shiftVersion } = tap
  return answer(ctx, tap, async (answering) => {
    const { tx, now, member, shift, offer } = answering
    if (offer.bookingId) return undefined
    const refusal =
      refusalOfYes(member, offer, shift, now, { mode: "confirm", shiftVersion }) ??
      (await refusalOfClash(tx, now, shift, userId))
    if (refusal && !cameTooLate(refusal)) throw refusal
    if (offer.status === "available") return undefined
    await recordAnswers(tx, now, [offer.id], refusal ? "notSelected" : "available")
    await announceAnswers(tx, shift, [userId])
    if (refusal) return refusal
    await recordAnswer(answering, "Said that they are available")
    const text = `${isolate(member.name)} is available for ${shiftLabel(shift)}`
    return alertAbout(tx, now, shift, { to: "managers", type: "available", text, actorId: userId })
  })
}

export function declineOffer(ctx: Context, tap: OfferAnswer): Promise<OwnOfferRow> {
  return answer(ctx, tap, async (answering) => {
    const { tx, now, member, shift, offer } = answering
    const { bookingId, userId } = offer
    const tellManagers = (type: "decline" | "dropped", text: string): Promise<void> =>
      alertAbout(tx, now, shift, { to: "managers", type, text, actorId: userId })

    if (bookingId) {
      if (!canGiveUpBooking(shift, now)) {
        throw conflict(
          "too_late",
          "A booked shift can be declined only more than 24 hours before it starts. Talk to your manager.",
        )
      }
      await tx.booking.update({ where: { id: bookingId }, data: { cancelledAt: now } })
      await recordAnswers(tx, now, [offer.id], "declined")
      await recordAnswer(answering, "Gave up their booking")
      await tellManagers(
        "dropped",
        `${isolate(member.name)} gave up ${shiftLabel(shift)}, and their place is open again`,
      )
      await settleShift(tx, now, shift.id, { userIds: [userId], placeFreed: true })
      return
    }

    // An offer that is closed for good needs no answer. The decline is still recorded on a full
    // shift, because its offers reopen when a place is freed.
    const obstacle = offerObstacle(offer, shift, now)
    if (offer.status === "declined" || (obstacle && obstacle !== "shift_filled")) return
    await recordAnswers(tx, now, [offer.id], "declined")
    await recordAnswer(answering, "Declined the offer")
    await tellManagers("decline", `${isolate(member.name)} declined ${shiftLabel(shift)}`)
    await announceAnswers(tx, shift, [userId])
  })
}
