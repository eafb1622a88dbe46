import type { z } from "zod"

import type { chatRoutes, Conversation } from "@core/contract/chat"
import { MAX_CONVERSATION_SIZE } from "@core/rules/chat"
import { type Action, type MemberStatus, can } from "@core/rules/permissions"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, forbidden, invalid, notFound } from "../../refusal"
import type { Actor } from "../shared/actor"
import { type Limit, spend } from "../shared/limits"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { currentMemberIds, matchManagers } from "./chat.queries"
import { MANAGERS_TITLE, readConversation } from "./chat.service"
import { lockConversation, shareLockOrganisation } from "./locks.queries"

const NEW_CONVERSATIONS: Limit = {
  name: "conversations",
  points: 200,
  seconds: 3600,
  scaled: true,
  message: "You have started a lot of conversations.",
}

/** Holds off changes to the team, and checks the actor's role as it is by then. */
async function lockAndAuthorise(tx: Tx, actor: Actor, action: Action): Promise<MemberStatus> {
  await shareLockOrganisation(tx, actor.orgId)
  return authoriseAgain(tx, actor, action)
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

/** Newcomers can read what came before, and start with none of it unread. */
async function addMembers(tx: Tx, id: string, userIds: string[]): Promise<string[]> {
  const { lastSeq } = await lockConversation(tx, id)
  await tx.conversationMember.createMany({
    data: userIds.map((userId) => ({ conversationId: id, userId, readSeq: lastSeq })),
    skipDuplicates: true,
  })
  const members = await currentMemberIds(tx, id)
  if (members.length <= MAX_CONVERSATION_SIZE) return members
  throw invalid("too_many", `A conversation can have at most ${MAX_CONVERSATION_SIZE} members`)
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
      const userIds = await addMembers(tx, id, [userId, ...others])
      await announce(tx, { topics: ["conversations"], userIds })
    }
    return readConversation(tx, userId, id)
  })
}

export function openManagersLine(ctx: Context, actor: Actor): Promise<Conversation> {
  const { orgId, userId: staffId } = actor
  return transact(ctx, async (tx, now) => {
    await lockAndAuthorise(tx, actor, "chat.list")
    await tx.conversation.createMany({
      data: { orgId, staffId, title: MANAGERS_TITLE, createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    const { id } = await tx.conversation.findUniqueOrThrow({
      where: { orgId_staffId: { orgId, staffId } },
    })
    await addMembers(tx, id, [staffId])
    await matchManagers(tx, orgId, id)
    await announce(tx, { topics: ["conversations"], userIds: [staffId] })
    return readConversation(tx, staffId, id)
  })
}

export function editConversation(
  ctx: Context,
  actor: Actor,
  id: string,
  { title, add = [], remove = [] }: z.output<typeof chatRoutes.editConversation.body>,
): Promise<Conversation> {
  const { orgId, userId } = actor
  if (remove.includes(userId)) {
    throw invalid("remove_self", "Ask another manager in the conversation to remove you", "remove")
  }
  return transact(ctx, async (tx) => {
    const status = await lockAndAuthorise(tx, actor, "chat.manage")
    await lockConversation(tx, id)
    const before = await readConversation(tx, userId, id)
    if (before.staffId) {
      throw conflict("fixed_members", "This conversation is always one person and the managers")
    }
    await assertMayJoin(tx, orgId, status, [...new Set(add)])
    if ((await findPeople(tx, orgId, remove)).length < new Set(remove).size) throw notFound()

    if (title) await tx.conversation.update({ where: { id }, data: { title } })
    await tx.conversationMember.deleteMany({
      where: { conversationId: id, userId: { in: remove } },
    })
    await tx.notification.deleteMany({
      where: { type: "message", refId: id, userId: { in: remove } },
    })
    const members = await addMembers(
      tx,
      id,
      add.filter((added) => !remove.includes(added)),
    )
    await announce(tx, { topics: ["conversations"], userIds: members })
    await announce(tx, { topics: ["conversations", "alerts"], userIds: remove })
    return readConversation(tx, userId, id)
  })
}
