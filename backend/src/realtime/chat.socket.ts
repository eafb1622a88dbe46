import type { z } from "zod"

import type { chatClientFrames } from "@core/contract/chat"

import type { Context } from "../context"
import { notFound } from "../refusal"
import type { Caller } from "../services/caller.service"
import type { Hub, OutgoingFrame } from "./hub"
import type { Signal } from "./signals"

export async function handleChatFrame(
  _ctx: Context,
  _caller: Caller,
  _frame: z.output<(typeof chatClientFrames)[number]>,
  _reply: (frame: OutgoingFrame) => void,
): Promise<void> {
  throw notFound()
}

export async function deliverChatSignal(
  _ctx: Context,
  _hub: Hub,
  _signal: Extract<Signal, { messageId: string }>,
): Promise<void> {}
