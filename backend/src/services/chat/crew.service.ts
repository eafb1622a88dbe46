import type { Conversation } from "@core/contract/chat"
import { isolate } from "@core/rules/text"
import { formatDay } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { readConversation } from "./chat.service"
import { addMembers, lockAndAuthorise, removeMembers } from "./conversationMembers.service"
import { lockConversation, shareLockShift } from "./locks.queries"

/** The members become those who are booked, and the managers who are in it or are joining. */
async function matchCrew(tx: Tx, id: string, shiftId: string, joining: string[]): Promise<void> {
  const conversation = await lockConversation(tx, id)
  const { orgId } = conversation
  const shift = await tx.shift.findUniqueOrThrow({
    where: { id: shiftId },
    select: { title: true, date: true },
  })
  const select = { userId: true } as const
  const bookings = await tx.booking.findMany({ where: { shiftId, cancelledAt: null }, select })
  const rows = await tx.conversationMember.findMany({ where: { conversationId: id }, select })
  const booked = bookings.map(({ userId }) => userId)
  const members = rows.map(({ userId }) => userId)
  const crew = await tx.membership.findMany({
    where: {
      orgId,
      leftAt: null,
      OR: [
        { userId: { in: booked } },
        { userId: { in: [...members, ...joining] }, role: "manager", active: true },
      ],
    },
    select,
  })
  const wanted = crew.map(({ userId }) => userId)
  const added = wanted.filter((userId) => !members.includes(userId))
  const gone = members.filter((userId) => !wanted.includes(userId))
  const title = `${isolate(shift.title)}, ${formatDay(shift.date)}`
  if (added.length + gone.length === 0 && title === conversation.title) return

  await tx.conversation.updateMany({ where: { id }, data: { title } })
  await removeMembers(tx, conversation, gone)
  await announce(tx, {
    topics: ["conversations"],
    userIds: await addMembers(tx, conversation, added),
  })
}

/** Call it under the shift's lock, after any change to the shift or its bookings. */
export async function syncCrewConversation(tx: Tx, shiftId: string): Promise<void> {
  const found = await tx.conversation.findUnique({ where: { shiftId }, select: { id: true } })
  if (found) await matchCrew(tx, found.id, shiftId, [])
}

export function openCrewConversation(
  ctx: Context,
  actor: Actor,
  shiftId: string,
): Promise<Conversation> {
  const { orgId, userId } = actor
  return transact(ctx, async (tx, now) => {
    await lockAndAuthorise(tx, actor, "chat.create")
    await shareLockShift(tx, shiftId)
    await tx.conversation.createMany({
      data: { orgId, shiftId, title: "", createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    const { id } = await tx.conversation.findUniqueOrThrow({ where: { shiftId } })
    await matchCrew(tx, id, shiftId, [userId])
    return readConversation(tx, userId, id)
  })
}
