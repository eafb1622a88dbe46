import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { perNode } from "../../perNode"
import { conflict, notFound, Refusal } from "../../refusal"
import { holdAnyMembers } from "../members/memberLocks.queries"
import { KeyedBatcher } from "../shared/keyedBatcher"
import { only } from "../shared/only"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { book } from "../shifts/booking.queries"
import { settleShift } from "../shifts/settleShift"
import { alertAbout, announceAnswers } from "../shifts/shiftAlerts"
import { recordOnShift } from "../shifts/shiftHistory"
import { lockShift } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { shiftIdsOf } from "./accept.queries"
import { cameTooLate, type OfferAnswer, refusalOfClash, refusalOfYes } from "./answerRefusals"
import { offersOn, type OwnOfferRow, recordAnswers } from "./offers.queries"

const MAX_ACCEPTS_AT_ONCE = 500

/** A refusal is a result here, as the transaction must still commit for everyone else in it. */
type Outcome = OwnOfferRow | Refusal

async function acceptInOrder(
  tx: Tx,
  now: Date,
  shiftId: string,
  taps: OfferAnswer[],
): Promise<Outcome[]> {
  const userIds = taps.map(({ userId }) => userId)
  const members = await holdAnyMembers(tx, only(taps).orgId, userIds)
  const before = await lockShift(tx, now, shiftId)
  const offers = await offersOn(tx, shiftId, userIds)
  const shift = { ...before }
  const accepted: string[] = []
  const booked: string[] = []
  const tooLate: string[] = []

  async function accept({ userId, shiftVersion }: OfferAnswer): Promise<Outcome> {
    const member = members.find((held) => held.userId === userId)
    const offer = offers.find((theirs) => theirs.userId === userId)
    // Deleting an account can take these away while its tap waits.
    if (!member || !offer) return notFound()
    if (!member.active) return wrongRole(member)
    if (offer.bookingId) return { ...offer, shift }
    const refusal = refusalOfYes(member, offer, shift, now, { mode: "first", shiftVersion })
    if (refusal && cameTooLate(refusal)) tooLate.push(offer.id)
    if (refusal) return refusal

    const [booking] = await book(tx, now, shift, [userId])
    if (!booking) {
      const clash = await refusalOfClash(tx, now, shift, userId)
      return clash ?? conflict("overlap", "This overlaps another of your bookings")
    }
    Object.assign(offer, {
      status: "accepted",
      closedBy: null,
      respondedAt: now,
      bookingId: booking.id,
    })
    accepted.push(offer.id)
    booked.push(userId)
    shift.filled += 1
    await alertAbout(tx, now, shift, {
      to: "managers",
      type: "accept",
      text: `${member.name} accepted ${shiftLabel(shift)}`,
      actorId: userId,
      bookingId: booking.id,
    })
    return { ...offer, shift }
  }

  const outcomes: Outcome[] = []
  for (const tap of taps) outcomes.push(await accept(tap))
  await recordAnswers(tx, now, accepted, "accepted")
  await recordAnswers(tx, now, tooLate, "notSelected")
  const entries = booked.map((id) => ({ actorId: id, aboutUserId: id, text: "Accepted the offer" }))
  if (entries.length > 0) await recordOnShift(tx, now, shift, ...entries)
  const after = accepted.length > 0 ? await settleShift(tx, now, shiftId, { userIds }) : before
  if (accepted.length === 0 && tooLate.length > 0) await announceAnswers(tx, shift, userIds)
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : { ...outcome, shift: after },
  )
}

interface AcceptBatchers {
  /** Finds each offer's shift, by organisation. */
  lookups: KeyedBatcher<string, string | undefined>
  /** By shift. */
  accepts: KeyedBatcher<OfferAnswer, Outcome>
}

/**
 * Accepts for one shift must queue for its lock anyway. Those that arrive while a transaction is
 * under way share the next one, so a rush costs a few commits and one connection.
 */
const batchersOf = perNode((ctx: Context): AcceptBatchers => ({
  lookups: new KeyedBatcher({ size: MAX_ACCEPTS_AT_ONCE }, (_orgId, offerIds) =>
    shiftIdsOf(ctx.db, offerIds),
  ),
  // The embedded database runs one transaction at a time. Waiting here for a turn lets a batch
  // grow until it starts, and keeps other requests from queueing behind every shift's batch.
  accepts: new KeyedBatcher(
    { size: MAX_ACCEPTS_AT_ONCE, atOnce: ctx.config.databaseUrl ? Infinity : 1 },
    (shiftId, taps) => transact(ctx, (tx, now) => acceptInOrder(tx, now, shiftId, taps)),
  ),
}))

export async function acceptOffer(ctx: Context, tap: OfferAnswer): Promise<OwnOfferRow> {
  const { lookups, accepts } = batchersOf(ctx)
  const shiftId = await lookups.take(tap.orgId, tap.offerId)
  const outcome = shiftId ? await accepts.take(shiftId, tap) : notFound()
  if (outcome instanceof Refusal) throw outcome
  return outcome
}
