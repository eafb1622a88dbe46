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
import { currentMemberIds, MANAGERS_TITLE, readConversation } from "./chat.service"
import { syncManagersLines } from "./chatRelease.service"

const NEW_CONVERSATIONS: Limit = {
  name: "conversations",
  points: 200,
  seconds: 3600,
  scaled: true,
  message: "You have started a lot of conversations.",
}

/** Holds off changes to the team, and checks the actor's role as it is by then. */
async function holdTeam(tx: Tx, actor: Actor, action: Action): Promise<MemberStatus> {
  await tx.$executeRaw`SELECT FROM "Organisation" WHERE id = ${actor.orgId}::uuid FOR SHARE`
  return authoriseAgain(tx, actor, action)
}

function findPeople(tx: Tx, orgId: string, ids: string[]): Promise<(MemberStatus & Actor)[]> {
  return tx.$queryRaw`
    SELECT "orgId", "userId", role::text, active FROM "Membership"
    WHERE "orgId" = ${orgId}::uuid AND "userId" = ANY (${ids}::uuid[]) AND "leftAt" IS NULL`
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
  await tx.$executeRaw`
    INSERT INTO "ConversationMember" ("conversationId", "userId", "readSeq")
    SELECT id, unnest(${userIds}::uuid[]), "lastSeq" FROM "Conversation" WHERE id = ${id}::uuid
    ON CONFLICT DO NOTHING`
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
    const standing = await holdTeam(tx, actor, "chat.list")
    const { count } = await tx.conversation.createMany({
      data: { id, orgId, title, createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    if (count === 1) {
      await assertMayJoin(tx, orgId, standing, others)
      const userIds = await addMembers(tx, id, [userId, ...others])
      await announce(tx, { topics: ["conversations"], userIds })
    }
    return readConversation(tx, userId, id)
  })
}

export function openManagersLine(ctx: Context, actor: Actor): Promise<Conversation> {
  const { orgId, userId: staffId } = actor
  return transact(ctx, async (tx, now) => {
    await holdTeam(tx, actor, "chat.list")
    await tx.conversation.createMany({
      data: { orgId, staffId, title: MANAGERS_TITLE, createdAt: now, activeAt: now },
      skipDuplicates: true,
    })
    const { id } = await tx.conversation.findUniqueOrThrow({
      where: { orgId_staffId: { orgId, staffId } },
    })
    await addMembers(tx, id, [staffId])
    await syncManagersLines(tx, orgId, id)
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
    const standing = await holdTeam(tx, actor, "chat.manage")
    await tx.$executeRaw`SELECT FROM "Conversation" WHERE id = ${id}::uuid FOR NO KEY UPDATE`
    const before = await readConversation(tx, userId, id)
    if (before.staffId) {
      throw conflict("fixed_members", "This conversation is always one person and the managers")
    }
    await assertMayJoin(tx, orgId, standing, [...new Set(add)])
    if ((await findPeople(tx, orgId, remove)).length < new Set(remove).size) throw notFound()

    if (title) await tx.conversation.update({ where: { id }, data: { title } })
    await tx.$executeRaw`
      DELETE FROM "ConversationMember"
      WHERE "conversationId" = ${id}::uuid AND "userId" = ANY (${remove}::uuid[])`
    await tx.$executeRaw`
      DELETE FROM "Notification"
      WHERE type = 'message' AND "refId" = ${id}::uuid AND "userId" = ANY (${remove}::uuid[])`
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
