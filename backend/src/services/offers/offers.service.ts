import { shiftObstacle } from "@core/rules/shifts"
import { counted } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, invalid, notFound, Refusal } from "../../refusal"
import type { Actor } from "../shared/actor"
import { nameList } from "../shared/names"
import { transact } from "../shared/transaction"
import { blocked } from "../shifts/obstacleRefusal"
import { settleShift } from "../shifts/settleShift"
import { alertAbout } from "../shifts/shiftAlerts"
import { recordOnShift } from "../shifts/shiftHistory"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"
import { offerLabel } from "../shifts/shiftWording"
import { type OfferRow, offersOn } from "./offers.queries"
import { type Addressee, holdAddressees, insertOffers } from "./sending.queries"

function checkAddressees(people: Addressee[], shift: ShiftRow, shortlist?: string[]): void {
  if (shortlist && people.length < new Set(shortlist).size) throw notFound()
  if (people.length === 0) {
    const message = `Nobody has the ${shift.jobRoleName} role yet. Give it to someone in Team first.`
    throw invalid("nobody_in_role", message)
  }
  const unfit = people.filter(
    ({ active, jobRoles }) => !active || !jobRoles.includes(shift.jobRoleId),
  )
  if (unfit.length === 0) return
  // Everyone in the role was eligible when read, so the shift's role changed just before the lock.
  if (!shortlist) throw conflict("shift_changed", "This shift's role has just changed. Try again.")
  throw new Refusal(
    422,
    "not_eligible",
    `Nothing was sent. Only active members with the ${shift.jobRoleName} role can be offered ` +
      `this shift, which leaves out ${nameList(unfit)}.`,
    { userIds: unfit.map(({ userId }) => userId) },
  )
}

/** Makes the offers, and returns how many it made. The shift is locked, and has an open place. */
async function offerShift(
  tx: Tx,
  now: Date,
  { userId: actorId }: Actor,
  shift: ShiftRow,
  { userIds, isShortlist }: { userIds: string[]; isShortlist: boolean },
): Promise<number> {
  const to = await insertOffers(tx, now, shift, userIds, isShortlist)
  await tx.shift.update({
    where: { id: shift.id },
    data: { status: "offered", ...(!isShortlist && { offeredToRole: true }) },
  })
  if (to.length === 0) return 0
  const audience = isShortlist ? "a shortlist" : `all in ${shift.jobRoleName}`
  const text = `Offered it to ${audience}: ${counted(to.length, "person", "people")}`
  await recordOnShift(tx, now, shift, { actorId, text, managersOnly: true })
  await alertAbout(tx, now, shift, {
    to,
    type: "offer",
    text: `New offer: ${offerLabel(shift)}`,
    actorId,
  })
  await settleShift(tx, now, shift.id)
  return to.length
}

export function sendOffers(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  shortlist?: string[],
): Promise<{ items: OfferRow[]; nextCursor: null; sent: number }> {
  return transact(ctx, async (tx, now) => {
    const people = await holdAddressees(tx, actor.orgId, shiftId, shortlist)
    const shift = await lockShift(tx, now, shiftId)
    const obstacle = shiftObstacle(shift, now)
    if (obstacle && obstacle !== "shift_filled") throw blocked(obstacle)
    checkAddressees(people, shift, shortlist)
    const userIds = people.map(({ userId }) => userId)

    if (obstacle) {
      // A repeat after a lost reply may find that its own offers have filled the shift.
      const items = await offersOn(tx, shiftId, userIds)
      if (items.length === userIds.length) return { items, nextCursor: null, sent: 0 }
      throw conflict(obstacle, "This shift is full. Add a place before offering it to more people.")
    }

    const sent = await offerShift(tx, now, actor, shift, { userIds, isShortlist: !!shortlist })
    return { items: await offersOn(tx, shiftId, userIds), nextCursor: null, sent }
  })
}

/** Sends a draft to all in its role. A shift that has been sent meanwhile keeps its own audience. */
export function sendDraft(ctx: Context, actor: Actor, shiftId: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    const people = await holdAddressees(tx, actor.orgId, shiftId, undefined)
    const shift = await lockShift(tx, now, shiftId)
    if (shift.status !== "draft" && shift.status !== "cancelled") return
    const obstacle = shiftObstacle(shift, now)
    if (obstacle) throw blocked(obstacle)
    checkAddressees(people, shift)
    const userIds = people.map(({ userId }) => userId)
    await offerShift(tx, now, actor, shift, { userIds, isShortlist: false })
  })
}
