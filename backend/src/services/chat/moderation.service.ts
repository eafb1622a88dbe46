import type { z } from "zod"

import type { messageReport } from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { isNoteKind } from "@core/rules/chat"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { conflict, invalid, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import type { Actor } from "../shared/actor"
import { type Limit, spend } from "../shared/limits"
import { publicName } from "../shared/names"
import { type PageRequest, toPage } from "../shared/paging"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { nameInSentence } from "./chat.service"
import { lockConversation } from "./locks.queries"
import { findMessage, findMessagesById, type MessageRow, type Reader } from "./messages.queries"
import { findOpenReportPage } from "./moderation.queries"
import { releaseUpload } from "./uploads.service"

const REPORTS: Limit = {
  name: "reports",
  points: 60,
  seconds: 3600,
  scaled: true,
  message: "You have reported a lot of messages.",
}

async function findVisibleMessage(
  tx: Tx,
  { conversationId, userId }: Reader,
  id: string,
): Promise<{ senderId: string; kind: string }> {
  const found = await tx.message.findFirst({ where: { id, conversationId } })
  if (!found || found.withheldFrom.includes(userId)) throw notFound()
  return found
}

/** The message keeps its place and its sender. Its text, file, location and alerts go. */
async function erase(
  tx: Tx,
  now: Date,
  conversationId: string,
  id: string,
  kind: "deleted" | "removed",
): Promise<void> {
  const { orgId } = await lockConversation(tx, conversationId)
  const message = await tx.message.findUniqueOrThrow({ where: { id } })
  if (isNoteKind(message.kind)) return
  await tx.message.update({ where: { id }, data: { kind, text: null, uploadPath: null } })
  await tx.conversation.update({
    where: { id: conversationId },
    data: { revision: { increment: 1 } },
  })
  if (message.uploadPath) await releaseUpload(tx, now, message.uploadPath)
  await tx.liveShare.deleteMany({ where: { messageId: id } })

  const quoting = {
    type: "message",
    refId: conversationId,
    actorId: message.senderId,
    createdAt: message.sentAt,
  }
  const alerted = await tx.notification.findMany({ where: quoting, select: { userId: true } })
  await tx.notification.deleteMany({ where: quoting })
  await announce(tx, { topics: ["alerts"], userIds: alerted.map(({ userId }) => userId) })
  if (await tx.messageReport.count({ where: { messageId: id, resolvedAt: null } })) {
    await announce(tx, { topics: ["conversations"], managersOf: orgId })
  }
  await publish(tx, { kind: "messageErased", messageId: id })
}

async function closeReports(tx: Tx, now: Date, orgId: string, messageId: string): Promise<void> {
  const where = { messageId, resolvedAt: null }
  const { count } = await tx.messageReport.updateMany({ where, data: { resolvedAt: now } })
  if (count === 0) return
  if (!(await tx.messageReport.findFirst({ where: { orgId, resolvedAt: null } }))) {
    await tx.notification.updateMany({
      where: { orgId, type: "reported", read: false },
      data: { read: true },
    })
  }
  await announce(tx, { topics: ["conversations", "alerts"], managersOf: orgId })
}

export function eraseMessage(ctx: Context, reader: Reader, id: string): Promise<MessageRow> {
  return transact(ctx, async (tx, now) => {
    const { senderId, kind } = await findVisibleMessage(tx, reader, id)
    const isOwn = senderId === reader.userId
    if (!isOwn) await authoriseAgain(tx, reader, "chat.moderate")
    if (kind === "takeover") throw conflict("not_erasable", "A takeover stays on record")
    await erase(tx, now, reader.conversationId, id, isOwn ? "deleted" : "removed")
    if (!isOwn) await closeReports(tx, now, reader.orgId, id)
    const erased = await findMessage(tx, now, id)
    if (!erased) throw notFound()
    return erased
  })
}

/** The sender is not told, unless they are the only manager there is to tell. */
export async function reportMessage(
  ctx: Context,
  reader: Reader,
  messageId: string,
): Promise<void> {
  const { orgId, userId: reporterId } = reader
  await spend(ctx, REPORTS, reporterId)
  await transact(ctx, async (tx, now) => {
    const { senderId, kind } = await findVisibleMessage(tx, reader, messageId)
    if (senderId === reporterId) throw invalid("own_message", "You can delete your own message")
    if (isNoteKind(kind)) throw conflict("message_gone", "That message has already gone")
    await tx.messageReport.deleteMany({
      where: { messageId, reporterId, resolvedAt: { not: null } },
    })
    const { count } = await tx.messageReport.createMany({
      data: { orgId, messageId, reporterId, createdAt: now },
      skipDuplicates: true,
    })
    if (count === 0) return

    const managers = await tx.membership.findMany({
      where: { orgId, role: "manager", active: true },
      select: { userId: true },
    })
    const to = managers
      .map(({ userId }) => userId)
      .filter((id) => id !== reporterId && (id !== senderId || managers.length === 1))
    await raiseAlerts(tx, now, {
      orgId,
      to,
      type: "reported",
      refId: orgId,
      actorId: reporterId,
      text: `${await nameInSentence(tx, reader)} reported a message`,
    })
    await announce(tx, { topics: ["conversations"], managersOf: orgId })
  })
}

/** Managers see the reported message alone, and never a position that it shares. */
export async function listMessageReports(
  { db, clock }: Context,
  manager: Actor,
  request: PageRequest,
): Promise<Page<z.input<typeof messageReport>>> {
  const rows = await findOpenReportPage(db, manager, request)
  const page = toPage(rows, request.limit, ({ createdAt, id }) => [createdAt, id])
  const messages = await findMessagesById(
    db,
    clock.now(),
    page.items.map(({ messageId }) => messageId),
  )
  const items = page.items.flatMap((report) =>
    messages
      .filter(({ id }) => id === report.messageId)
      .map((message) => ({
        ...report,
        reporterName: publicName(report.reporterName),
        message: { ...message, liveLocation: null },
      })),
  )
  return { ...page, items }
}

export function resolveMessageReport(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  removeMessage: boolean,
): Promise<void> {
  return transact(ctx, async (tx, now) => {
    const report = await tx.messageReport.findFirst({
      where: { id, orgId },
      include: { message: true },
    })
    if (!report) throw notFound()
    const { message } = report
    const otherManager = { orgId, role: "manager", active: true, userId: { not: userId } } as const
    if (message.senderId === userId && (await tx.membership.count({ where: otherManager })))
      throw notFound()
    if (removeMessage) await erase(tx, now, message.conversationId, message.id, "removed")
    await closeReports(tx, now, orgId, message.id)
  })
}

export function hideSender(
  ctx: Context,
  { orgId, userId }: Actor,
  senderId: string,
  hidden: boolean,
): Promise<void> {
  if (senderId === userId) throw invalid("hide_self", "You cannot hide your own messages")
  return transact(ctx, async (tx) => {
    if ((await tx.membership.count({ where: { orgId, userId: senderId } })) === 0) throw notFound()
    const key = { userId, orgId, senderId }
    if (hidden) {
      await tx.hiddenSender.createMany({ data: key, skipDuplicates: true })
      await tx.notification.deleteMany({
        where: { userId, orgId, type: "message", actorId: senderId },
      })
    } else {
      await tx.hiddenSender.deleteMany({ where: key })
    }
    await announce(tx, { topics: ["conversations", "alerts"], userIds: [userId] })
  })
}
