import type { Role } from "@core/rules/permissions"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { matchManagers, removeFormerManagersFromCrews } from "./chat.queries"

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
  await removeFormerManagersFromCrews(tx, orgId)
}

/**
 * Anyone who has left can rejoin with the join code, so they keep only the conversations that are
 * addressed to them: their own with the managers and, for staff, any that has no other staff in it.
 */
async function dropGroupConversations(tx: Tx, { orgId, userId }: Actor, role: Role): Promise<void> {
  const otherStaff = {
    userId: { not: userId },
    user: { memberships: { some: { orgId, role: "staff" as const } } },
  }
  const team = { staffId: null, ...(role === "staff" && { members: { some: otherStaff } }) }
  const groups = [team, { shiftId: { not: null } }, { staffId: { not: userId } }]
  await tx.conversationMember.deleteMany({ where: { userId, conversation: { orgId, OR: groups } } })
}

/**
 * For a membership that has just stopped being active. Someone deactivated finds all their
 * conversations again if they are reactivated.
 */
export async function closeChats(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  await announceToFellowMembers(tx, userId, orgId)
  await tx.liveShare.deleteMany({ where: { userId, member: { conversation: { orgId } } } })
  await tx.notification.deleteMany({ where: { userId, orgId, type: "message" } })
  const leaver = await tx.membership.findFirst({ where: { orgId, userId, leftAt: { not: null } } })
  if (leaver) await dropGroupConversations(tx, { orgId, userId }, leaver.role)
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
  await tx.pendingUpload.deleteMany({ where: { userId } })
  await tx.messageReport.deleteMany({ where: { reporterId: userId } })
  await tx.hiddenSender.deleteMany({ where: { userId } })
}
