import { z } from "zod"

import { instant, recordId, typedLine, typedText } from "./common"

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.number(),
  clientId: z.string(),
  senderId: z.string(),
  text: z.string().nullable(),
  sentAt: instant,
})
export type Message = z.output<typeof message>

export const chatClientFrames = [
  z.object({
    type: z.literal("message.send"),
    clientId: typedLine("The client id", 100).min(1),
    conversationId: recordId,
    text: typedText("A message", 4000).optional(),
  }),
] as const

export const chatServerFrames = [z.object({ type: z.literal("message.new"), message })] as const

export const chatRoutes = {}
