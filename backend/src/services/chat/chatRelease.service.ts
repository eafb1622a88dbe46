import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { matchManagers } from "./chat.queries"

/** Tells everyone who shares a conversation with the person, in the organisation or in any. */
async function announceToFellowMembers(tx: Tx, userId: string, orgId?: string): Promise<void> {
  const members = await tx.conversationMember.groupBy({
    by: ["userId"],
    where: { conversation: { orgId, members: { some: { userId } } } },
  })
  await announce(tx, { topics: ["conversations"], userIds: members.map((one) => one.userId) })
}

/** Call it after any change to who manages the organisation. */
export async function syncManagersLines(tx: Tx, orgId: string): Promise<void> {
  await matchManagers(tx, orgId)
}

/**
 * For a membership that has just stopped being active. Someone deactivated finds their
 * conversations again if they are reactivated; someone who left comes back as a newcomer.
 */
export async function closeChats(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  await announceToFellowMembers(tx, userId, orgId)
  await tx.liveShare.deleteMany({ where: { userId, member: { conversation: { orgId } } } })
  await tx.notification.deleteMany({ where: { userId, orgId, type: "message" } })
  const hasLeft = await tx.membership.count({ where: { orgId, userId, leftAt: { not: null } } })
  if (hasLeft)
    await tx.conversationMember.deleteMany({ where: { userId, conversation: { orgId } } })
}

/**
 * For a deleted account. The text of its messages stays, under "Deleted user". Its files are out
 * of reach at once, and the next sweep takes them off the disk.
 */
export async function eraseChats(tx: Tx, now: Date, userId: string): Promise<void> {
  const changed = await tx.conversation.updateManyAndReturn({
    where: { messages: { some: { senderId: userId } } },
    data: { revision: { increment: 1 } },
    select: { id: true },
  })
  const ids = changed.map(({ id }) => id)
  await tx.notification.deleteMany({
    where: { type: "message", refId: { in: ids }, actorId: userId },
  })
  const readers = await tx.conversationMember.groupBy({
    by: ["userId"],
    where: { conversationId: { in: ids } },
  })
  await announce(tx, {
    topics: ["conversations", "alerts"],
    userIds: readers.map((reader) => reader.userId),
  })
  await announceToFellowMembers(tx, userId)
  await tx.message.updateMany({
    where: { senderId: userId, uploadPath: { not: null } },
    data: { uploadPath: null },
  })
  await tx.upload.updateMany({ where: { userId }, data: { name: "", discardAt: now } })
  await tx.conversationMember.deleteMany({ where: { userId } })
}
