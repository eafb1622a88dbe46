import { randomUUID } from "node:crypto"

import type { z } from "zod"

import type { chatRoutes, Conversation } from "@core/contract/chat"
import { can, type MemberStatus } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, forbidden, invalid, notFound, type Refusal } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import type { Actor } from "../shared/actor"
import { type Limit, spend } from "../shared/limits"
import { transact } from "../shared/transaction"
import { currentMemberIds, findConversation, matchManagers } from "./chat.queries"
import { MANAGERS_TITLE, nameInSentence, readConversation } from "./chat.service"
import { addMembers, lockAndAuthorise, removeMembers } from "./conversationMembers.service"
import { lockConversation, type LockedConversation } from "./locks.queries"
import { appendMessage } from "./sending.service"

const NEW_CONVERSATIONS: Limit = {
  name: "conversations",
  points: 200,
  seconds: 3600,
  scaled: true,
  message: "You have started a lot of conversations.",
}

function findPeople(tx: Tx, orgId: string, ids: string[]): Promise<(MemberStatus & Actor)[]> {
  return tx.membership.findMany({
    where: { orgId, userId: { in: ids }, leftAt: null },
    select: { orgId: true, userId: true, role: true, active: true },
  })
}

async function assertMayJoin(
  tx: Tx,
  orgId: string,
  actor: MemberStatus,
  ids: string[],
): Promise<void> {
  const people = await findPeople(tx, orgId, ids)
  const managers = people.filter(({ role, active }) => active && role === "manager")
  // Staff get one answer for a colleague and for a stranger, so they learn nothing of the team.
  if (!can(actor, "chat.create") && (ids.length === 0 || managers.length < ids.length)) {
    throw forbidden("managers_only", "Staff can start a conversation only with their managers")
  }
  if (people.length < ids.length) throw notFound()
  const userIds = people.filter(({ active }) => !active).map(({ userId }) => userId)
  if (userIds.length > 0) {
    throw conflict("not_active", "Someone you chose has been deactivated", { userIds })
  }
}

export async function createConversation(
  ctx: Context,
  actor: Actor,
  id: string,
  { title, memberIds }: z.output<typeof chatRoutes.createConversation.body>,
): Promise<Conversation> {
  const { orgId, userId } = actor
  const others = [...new Set(memberIds)].filter((other) => other !== userId)
  await spend(ctx, NEW_CONVERSATIONS, userId)
  return transact(ctx, async (tx, now) => {
    const status = await lockAndAuthorise(tx, actor, "chat.list")
    const { count } = await tx.conversation.createMany({
      data: { id, orgId, title, createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    if (count === 1) {
      await assertMayJoin(tx, orgId, status, others)
      const userIds = await addMembers(tx, await lockConversation(tx, id), [userId, ...others])
      await announce(tx, { topics: ["conversations"], userIds })
    }
    return readConversation(tx, userId, id)
  })
}

/** The conversation of `staffId` with whoever manages the organisation, as the actor sees it. */
export function openManagersConversation(
  ctx: Context,
  actor: Actor,
  staffId: string,
): Promise<Conversation> {
  const { orgId, userId } = actor
  return transact(ctx, async (tx, now) => {
    await lockAndAuthorise(tx, actor, staffId === userId ? "chat.list" : "chat.create")
    const person = { orgId, userId: staffId, user: { deletedAt: null } }
    if ((await tx.membership.count({ where: person })) === 0) throw notFound()
    await tx.conversation.createMany({
      data: { orgId, staffId, title: MANAGERS_TITLE, createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    const { id } = await tx.conversation.findUniqueOrThrow({
      where: { orgId_staffId: { orgId, staffId } },
    })
    await addMembers(tx, await lockConversation(tx, id), [staffId])
    await matchManagers(tx, orgId, id)
    await announce(tx, { topics: ["conversations"], userIds: [staffId] })
    return readConversation(tx, userId, id)
  })
}

function fixedMembers({ staffId }: LockedConversation): Refusal {
  return conflict(
    "fixed_members",
    staffId
      ? "This conversation is always one person and the managers"
      : "This conversation always holds the people who are booked on its shift",
  )
}

export function editConversation(
  ctx: Context,
  actor: Actor,
  id: string,
  { title, add = [], remove = [] }: z.output<typeof chatRoutes.editConversation.body>,
): Promise<Conversation> {
  const { orgId, userId } = actor
  if (remove.includes(userId)) {
    throw invalid("remove_self", "To take yourself out, leave the conversation", "remove")
  }
  return transact(ctx, async (tx, now) => {
    const status = await lockAndAuthorise(tx, actor, "chat.manage")
    const conversation = await lockConversation(tx, id)
    if (!(await findConversation(tx, userId, id))) throw notFound()
    if (conversation.staffId || conversation.shiftId) throw fixedMembers(conversation)
    await assertMayJoin(tx, orgId, status, [...new Set(add)])
    if ((await findPeople(tx, orgId, remove)).length < new Set(remove).size) throw notFound()

    if (title) await tx.conversation.update({ where: { id }, data: { title } })
    // A leaver's place is kept only while the conversation is between them and managers alone.
    if (add.length > 0) {
      const hasLeft = { memberships: { some: { orgId, leftAt: { not: null } } } }
      await tx.conversationMember.deleteMany({ where: { conversationId: id, user: hasLeft } })
    }
    const removed = await removeMembers(tx, conversation, remove)
    const members = await addMembers(
      tx,
      conversation,
      add.filter((added) => !remove.includes(added)),
    )
    await announce(tx, { topics: ["conversations"], userIds: members })
    if (removed.length > 0) {
      await raiseAlerts(tx, now, {
        orgId,
        to: removed,
        type: "removedFromConversation",
        refId: orgId,
        actorId: userId,
        text: `${await nameInSentence(tx, actor)} removed you from the conversation ${isolate(conversation.title)}`,
      })
    }
    return readConversation(tx, userId, id)
  })
}

export function leaveConversation(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const conversation = await lockConversation(tx, id)
    const { staffId, shiftId } = conversation
    const isBooked =
      shiftId && (await tx.booking.count({ where: { shiftId, userId, cancelledAt: null } }))
    if (staffId || isBooked) throw fixedMembers(conversation)
    await removeMembers(tx, conversation, [userId])
    // The managers are told too, since the conversation may now have none of them.
    const userIds = await currentMemberIds(tx, id)
    await announce(tx, { topics: ["conversations"], userIds, managersOf: orgId })
  })
}

/** A conversation that still has a manager stays as private from the other managers as it was. */
export function takeOverConversation(
  ctx: Context,
  actor: Actor,
  id: string,
): Promise<Conversation> {
  const { orgId, userId } = actor
  return transact(ctx, async (tx, now) => {
    await lockAndAuthorise(tx, actor, "chat.moderate")
    const conversation = await lockConversation(tx, id)
    const members = await currentMemberIds(tx, id)
    if (members.includes(userId)) return readConversation(tx, userId, id)
    if (conversation.staffId || conversation.shiftId || members.length === 0) throw notFound()
    if (await tx.membership.count({ where: { orgId, role: "manager", userId: { in: members } } })) {
      throw conflict("has_manager", "This conversation already has a manager")
    }
    const userIds = await addMembers(tx, conversation, [userId])
    await appendMessage(tx, now, conversation, {
      senderId: userId,
      clientId: randomUUID(),
      kind: "takeover",
      text: null,
      attachment: null,
    })
    await announce(tx, { topics: ["conversations"], userIds, managersOf: orgId })
    return readConversation(tx, userId, id)
  })
}

export function muteConversation(
  ctx: Context,
  userId: string,
  id: string,
  muted: boolean,
): Promise<Conversation> {
  return transact(ctx, async (tx) => {
    await tx.conversationMember.updateMany({
      where: { conversationId: id, userId },
      data: { muted },
    })
    if (muted) await tx.notification.deleteMany({ where: { type: "message", refId: id, userId } })
    await announce(tx, { topics: ["conversations", "alerts"], userIds: [userId] })
    return readConversation(tx, userId, id)
  })
}
