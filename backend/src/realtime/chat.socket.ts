import type { z } from "zod"

import type { chatClientFrames } from "@core/contract/chat"

import type { Context } from "../context"
import { authorise } from "../middleware/authorise"
import { findMessage, type MessageRow } from "../services/chat/messages.queries"
import { asHidden, markRead } from "../services/chat/messages.service"
import { findAudience } from "../services/chat/sending.queries"
import { sendMessage } from "../services/chat/sending.service"
import type { Caller } from "../services/shared/caller.service"
import type { Hub, OutgoingFrame } from "./hub"
import type { Signal } from "./signals"

const AS_MEMBER = { action: "chat.use", on: "conversation" } as const

export async function handleChatFrame(
  ctx: Context,
  caller: Caller,
  frame: z.output<(typeof chatClientFrames)[number]>,
  reply: (frame: OutgoingFrame) => void,
): Promise<void> {
  const { orgId } = await authorise(ctx.db, caller, AS_MEMBER, frame.conversationId)
  if (frame.type === "conversation.read") {
    return markRead(
      ctx,
      { orgId, userId: caller.userId, conversationId: frame.conversationId },
      frame,
    )
  }

  // A first send is acknowledged by its delivery. A repeat is acknowledged to this socket alone.
  const { id, repeated } = await sendMessage(ctx, caller, orgId, frame)
  const message = repeated && (await findMessage(ctx.db, ctx.clock.now(), id))
  if (message) reply({ type: "message.new", message })
}

/** Sends the message, or its location, as it is now to those who may see it now. */
export async function deliverChatSignal(
  { db, clock }: Context,
  hub: Hub,
  { kind, messageId }: Extract<Signal, { messageId: string }>,
): Promise<void> {
  const message = await findMessage(db, clock.now(), messageId)
  if (!message) return
  const { readers, hiders, revision } = await findAudience(db, messageId)
  if (kind === "location") {
    const { conversationId, liveLocation } = message
    hub.send(readers, { type: "location.update", conversationId, messageId, liveLocation })
    return
  }
  const frameOf = (seen: MessageRow): OutgoingFrame =>
    kind === "message"
      ? { type: "message.new", message: seen }
      : { type: "message.erased", message: seen, revision }
  hub.send(readers, frameOf(message))
  hub.send(hiders, frameOf(asHidden(message)))
}
