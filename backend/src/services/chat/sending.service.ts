import type { z } from "zod"

import type { Attachment, sendFrame } from "@core/contract/chat"
import { type Previewable, previewOf } from "@core/rules/chat"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { publish } from "../../realtime/signals"
import { invalid, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import type { Caller } from "../shared/caller.service"
import { type Limit, spend } from "../shared/limits"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { nameInSentence } from "./chat.service"
import {
  lockConversation,
  type LockedConversation,
  shareLockActiveMembership,
} from "./locks.queries"
import { countNewMessage, findMembersToAlert } from "./sending.queries"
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

interface NewMessage extends Pick<Previewable, "text"> {
  senderId: string
  clientId: string
  kind: "text" | "attachment" | "location" | "takeover"
  attachment: Attachment | null
}

async function alertMembers(
  tx: Tx,
  now: Date,
  { id, orgId, title, staffId }: LockedConversation,
  message: NewMessage,
  except: string[],
): Promise<void> {
  const to = await findMembersToAlert(tx, now, id, except)
  if (to.length === 0) return
  const sender = await nameInSentence(tx, { orgId, userId: message.senderId })
  await raiseAlerts(tx, now, {
    orgId,
    to,
    type: "message",
    refId: id,
    actorId: message.senderId,
    text: `${sender}${staffId ? "" : ` in ${isolate(title)}`}: ${previewOf(message)}`,
  })
}

/** Stores the conversation's next message, has it delivered, and returns its id. */
export async function appendMessage(
  tx: Tx,
  now: Date,
  conversation: LockedConversation,
  message: NewMessage,
): Promise<string> {
  const { attachment, ...fields } = message
  const skipped = await countNewMessage(tx, now, conversation, message.senderId)
  const skippedIds = skipped.map(({ userId }) => userId)
  // The sender may have been removed while this waited for the conversation's lock.
  if (!skippedIds.includes(message.senderId)) throw notFound()
  const { id } = await tx.message.create({
    data: {
      ...fields,
      conversationId: conversation.id,
      seq: conversation.lastSeq + 1,
      uploadPath: attachment?.path,
      withheldFrom: skipped.filter(({ left }) => left).map(({ userId }) => userId),
      sentAt: now,
    },
    select: { id: true },
  })
  await publish(tx, { kind: "message", messageId: id })
  await alertMembers(tx, now, conversation, message, skippedIds)
  return id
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

/**
 * `repeated` means that this `clientId` was posted before, and nothing was done this time. That is
 * checked before the content, so a frame with no content asks whether a message arrived.
 */
export async function sendMessage(
  ctx: Context,
  caller: Caller,
  orgId: string,
  sent: Sent,
): Promise<{ id: string; repeated: boolean }> {
  const { userId } = caller
  const { conversationId, clientId } = sent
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

    const kind = kindOf(sent)
    const attachment = sent.attachment
      ? await claimUpload(tx, now, userId, sent.attachment.path)
      : null
    const id = await appendMessage(tx, now, conversation, {
      senderId: userId,
      clientId,
      kind,
      text: sent.text || null,
      attachment,
    })
    if (sent.liveLocation) {
      await startShare(tx, now, caller, { conversationId, messageId: id }, sent.liveLocation)
    }
    return { id, repeated: false }
  })
}
