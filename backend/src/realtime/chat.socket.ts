import type { z } from "zod"

import type { chatClientFrames } from "@core/contract/chat"

import type { Context } from "../context"
import { authorise } from "../middleware/authorise"
import { currentMemberIds } from "../services/chat/chat.queries"
import { findMessage } from "../services/chat/messages.queries"
import { markRead } from "../services/chat/messages.service"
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
  if (frame.type === "conversation.read") return markRead(ctx, caller.userId, frame)

  // A first send is acknowledged by its delivery. A repeat is acknowledged to this socket alone.
  const { id, repeated } = await sendMessage(ctx, caller, orgId, frame)
  const message = repeated && (await findMessage(ctx.db, ctx.clock.now(), id))
  if (message) reply({ type: "message.new", message })
}

/** Sends the message, or its location, as it is now to those who are members now. */
export async function deliverChatSignal(
  ctx: Context,
  hub: Hub,
  { kind, messageId }: Extract<Signal, { messageId: string }>,
): Promise<void> {
  const message = await findMessage(ctx.db, ctx.clock.now(), messageId)
  if (!message) return
  const { conversationId, liveLocation } = message
  hub.send(
    await currentMemberIds(ctx.db, conversationId),
    kind === "message"
      ? { type: "message.new", message }
      : { type: "location.update", conversationId, messageId, liveLocation },
  )
}
