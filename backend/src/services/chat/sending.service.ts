import type { z } from "zod"

import type { sendFrame } from "@core/contract/chat"
import { previewOf } from "@core/rules/chat"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { publish } from "../../realtime/signals"
import { invalid, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import type { Caller } from "../shared/caller.service"
import { type Limit, spend } from "../shared/limits"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import {
  lockConversation,
  type LockedConversation,
  shareLockActiveMembership,
} from "./locks.queries"
import { clearAlertsOfAbsentMembers } from "./messages.queries"
import { startShare } from "./shares.service"
import { claimUpload } from "./uploads.service"

const MESSAGES: Limit = {
  name: "messages",
  points: 600,
  seconds: 60,
  scaled: true,
  message: "You are sending messages too quickly.",
}

type Sent = z.output<typeof sendFrame>

/** Each person keeps one alert for a conversation: that of its latest message. */
async function alertMembers(
  tx: Tx,
  now: Date,
  { id, orgId, title, staffId }: LockedConversation,
  { userId, user }: Caller,
  preview: string,
): Promise<void> {
  await raiseAlerts(tx, now, {
    orgId,
    to: await clearAlertsOfAbsentMembers(tx, now, id, userId),
    type: "message",
    refId: id,
    actorId: userId,
    text: `${shownName(user.name)}${staffId ? "" : ` in ${title}`}: ${preview}`,
  })
}

function kindOf({ text, attachment, liveLocation }: Sent): "text" | "attachment" | "location" {
  if (attachment && liveLocation) {
    throw invalid("invalid", "A message can have an attachment or a live location, but not both")
  }
  if (attachment) return "attachment"
  if (liveLocation) return "location"
  if (text) return "text"
  throw invalid("empty_message", "A message needs text, an attachment or a live location", "text")
}

/** `repeated` means that this `clientId` was posted before, and nothing was done this time. */
export async function sendMessage(
  ctx: Context,
  caller: Caller,
  orgId: string,
  sent: Sent,
): Promise<{ id: string; repeated: boolean }> {
  const { userId } = caller
  const { conversationId, clientId } = sent
  const kind = kindOf(sent)
  const text = sent.text || null
  await spend(ctx, MESSAGES, userId)

  return transact(ctx, async (tx, now) => {
    if (!(await shareLockActiveMembership(tx, { orgId, userId })))
      throw wrongRole({ active: false })
    const conversation = await lockConversation(tx, conversationId)
    const key = { senderId: userId, conversationId, clientId }
    const earlier = await tx.message.findUnique({
      where: { senderId_conversationId_clientId: key },
      select: { id: true },
    })
    if (earlier) return { id: earlier.id, repeated: true }

    const seq = conversation.lastSeq + 1
    await tx.conversation.updateMany({
      where: { id: conversationId },
      data: { lastSeq: seq, activeAt: now },
    })
    const sender = await tx.conversationMember.updateMany({
      where: { conversationId, userId },
      data: { readSeq: { increment: 1 } },
    })
    if (sender.count === 0) throw notFound()

    const attachment = sent.attachment
      ? await claimUpload(tx, now, userId, sent.attachment.path)
      : null
    const { id } = await tx.message.create({
      data: { ...key, seq, kind, text, uploadPath: attachment?.path, sentAt: now },
      select: { id: true },
    })
    if (sent.liveLocation) {
      await startShare(tx, now, caller, { conversationId, messageId: id }, sent.liveLocation)
    }
    await publish(tx, { kind: "message", messageId: id })
    await alertMembers(tx, now, conversation, caller, previewOf({ kind, text, attachment }))
    return { id, repeated: false }
  })
}
