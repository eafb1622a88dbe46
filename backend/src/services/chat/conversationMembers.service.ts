import { MAX_CONVERSATION_SIZE } from "@core/rules/chat"
import type { Action, MemberStatus } from "@core/rules/permissions"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { invalid } from "../../refusal"
import type { Actor } from "../shared/actor"
import { authoriseAgain } from "../shared/roleCheck"
import { currentMemberIds } from "./chat.queries"
import { type LockedConversation, shareLockOrganisation } from "./locks.queries"

/** Holds off changes to the team, and checks the actor's role as it is by then. */
export async function lockAndAuthorise(
  tx: Tx,
  actor: Actor,
  action: Action,
): Promise<MemberStatus> {
  await shareLockOrganisation(tx, actor.orgId)
  return authoriseAgain(tx, actor, action)
}

/**
 * Newcomers can read what came before, and start with none of it unread. It returns the current
 * members, for the caller to announce the change to.
 */
export async function addMembers(
  tx: Tx,
  { id, lastSeq }: LockedConversation,
  userIds: string[],
): Promise<string[]> {
  await tx.conversationMember.createMany({
    data: userIds.map((userId) => ({ conversationId: id, userId, readSeq: lastSeq })),
    skipDuplicates: true,
  })
  const members = await currentMemberIds(tx, id)
  if (members.length <= MAX_CONVERSATION_SIZE) return members
  throw invalid("too_many", `A conversation can have at most ${MAX_CONVERSATION_SIZE} members`)
}

/** Their live locations and alerts go with them. It returns those who were members. */
export async function removeMembers(
  tx: Tx,
  { id }: LockedConversation,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return []
  const where = { conversationId: id, userId: { in: userIds } }
  const members = await tx.conversationMember.findMany({ where, select: { userId: true } })
  const removed = members.map(({ userId }) => userId)
  await tx.conversationMember.deleteMany({ where })
  await tx.notification.deleteMany({ where: { type: "message", refId: id, userId: where.userId } })
  await announce(tx, { topics: ["conversations", "alerts"], userIds: removed })
  return removed
}
