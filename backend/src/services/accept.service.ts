import type { Context } from "../context"
import type { Tx } from "../database/client"
import { wrongRole } from "../middleware/authorise"
import { perNode } from "../perNode"
import { conflict, notFound, Refusal } from "../refusal"
import { transact } from "./transaction"
import { type Answer, cameTooLate, refusalOfClash, refusalOfYes } from "./work/answers"
import { offersOn, type OwnOfferRow, recordAnswers } from "./work/offerRows"
import { holdAnyMembers } from "./work/people"
import { alertAbout, announceAnswers, book, settleShift } from "./work/places"
import { lockShift, only } from "./work/shiftRows"
import { Turns } from "./work/turns"
import { shiftLabel } from "./work/wording"

const MAX_ACCEPTS_AT_ONCE = 500

/** A refusal is a result here, as the transaction must still commit for everyone else in it. */
type Outcome = OwnOfferRow | Refusal

async function acceptInOrder(
  tx: Tx,
  now: Date,
  shiftId: string,
  taps: Answer[],
): Promise<Outcome[]> {
  const userIds = taps.map(({ userId }) => userId)
  const members = await holdAnyMembers(tx, only(taps).orgId, userIds)
  const before = await lockShift(tx, now, shiftId)
  const offers = await offersOn(tx, shiftId, userIds)
  const shift = { ...before }
  const accepted: string[] = []
  const tooLate: string[] = []

  async function accept({ userId, shiftVersion }: Answer): Promise<Outcome> {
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
  const after = accepted.length > 0 ? await settleShift(tx, now, shiftId) : before
  if (accepted.length === 0 && tooLate.length > 0) await announceAnswers(tx, shift, userIds)
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : { ...outcome, shift: after },
  )
}

async function shiftIdsOf({ db }: Context, offerIds: string[]): Promise<(string | undefined)[]> {
  const offers = await db.$queryRaw<{ id: string; shiftId: string }[]>`
    SELECT id, "shiftId" FROM "Offer" WHERE id = ANY (${offerIds}::uuid[])`
  return offerIds.map((offerId) => offers.find(({ id }) => id === offerId)?.shiftId)
}

interface Desk {
  /** Finds each offer's shift, by organisation. */
  lookups: Turns<string, string | undefined>
  /** By shift. */
  accepts: Turns<Answer, Outcome>
}

/**
 * Accepts for one shift must take turns at its lock anyway. Those that arrive while a turn is
 * under way share the next transaction, so a rush costs a few commits and one connection.
 */
const deskOf = perNode((ctx: Context): Desk => ({
  lookups: new Turns(MAX_ACCEPTS_AT_ONCE, (_orgId, offerIds) => shiftIdsOf(ctx, offerIds)),
  accepts: new Turns(MAX_ACCEPTS_AT_ONCE, (shiftId, taps) =>
    transact(ctx, (tx, now) => acceptInOrder(tx, now, shiftId, taps)),
  ),
}))

export async function acceptOffer(ctx: Context, tap: Answer): Promise<OwnOfferRow> {
  const { lookups, accepts } = deskOf(ctx)
  const shiftId = await lookups.take(tap.orgId, tap.offerId)
  const outcome = shiftId ? await accepts.take(shiftId, tap) : notFound()
  if (outcome instanceof Refusal) throw outcome
  return outcome
}
