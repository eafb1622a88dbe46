import { z } from "zod"

import { LAST_SEQ, MAX_CONVERSATION_SIZE, MAX_MESSAGE_LENGTH } from "../rules/chat"
import { instant, nothing, pageOf, pageQuery, recordId, role, typedLine, typedText } from "./common"
import { defineRoute } from "./route"

const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
})
export type Point = z.output<typeof point>

export const liveLocation = point.extend({ updatedAt: instant, expiresAt: instant })
export type LiveLocation = z.output<typeof liveLocation>

export const attachment = z.object({
  path: z.string(),
  /** Decided by the server, from the file's content. */
  kind: z.enum(["image", "file"]),
  name: z.string(),
  sizeBytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
})
export type Attachment = z.output<typeof attachment>

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** 1, 2, 3… within the conversation, with no gaps. */
  seq: z.number(),
  clientId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  /** What it was sent as. It stays when the attachment or the location has been erased. */
  kind: z.enum(["text", "attachment", "location"]),
  text: z.string().nullable(),
  attachment: attachment.nullable(),
  liveLocation: liveLocation.nullable(),
  sentAt: instant,
})
export type Message = z.output<typeof message>

const conversationHead = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  /** Set on a person's line to the managers, whose members follow who manages the organisation. */
  staffId: z.string().nullable(),
  lastSeq: z.number(),
  unread: z.number(),
  /** Goes up when earlier messages change, so that a client knows to drop its copies. */
  revision: z.number(),
})

export const conversation = conversationHead.extend({ memberIds: z.array(z.string()) })
export type Conversation = z.output<typeof conversation>

export const conversationSummary = conversationHead.extend({
  lastMessage: z
    .object({ senderId: z.string(), senderName: z.string(), preview: z.string(), sentAt: instant })
    .nullable(),
})
export type ConversationSummary = z.output<typeof conversationSummary>

/** All that a colleague may know of a person. */
const participant = z.object({ userId: z.string(), name: z.string(), role })
export type Participant = z.output<typeof participant>

const seq = z.int().min(0).max(LAST_SEQ)
const seqInQuery = z.coerce.number<number>().int().min(0).max(LAST_SEQ).optional()
const title = typedLine("The title", 100).min(1, "Give the conversation a title")
const people = z
  .array(recordId)
  .max(MAX_CONVERSATION_SIZE, `A conversation can have at most ${MAX_CONVERSATION_SIZE} members`)

export const conversationTitle = z.object({ title })

const uploadPath = z.string().regex(/^[\w-]{1,64}$/, "That is not the path of an upload")

const askedShare = point.extend({
  minutes: z.number().positive().optional(),
  expiresAt: z.iso
    .datetime({ offset: true })
    .transform((iso) => new Date(iso))
    .optional(),
})

export const sendFrame = z.object({
  type: z.literal("message.send"),
  clientId: typedLine("The client id", 100).min(1),
  conversationId: recordId,
  text: typedText("A message", MAX_MESSAGE_LENGTH).nullish(),
  /** Only the path is read: the rest is as the server found it. */
  attachment: z.object({ path: uploadPath }).nullish(),
  liveLocation: askedShare.nullish(),
})

/** Marks messages up to `seq` read. While `open` is repeated, new ones raise no alert. */
export const readFrame = z.object({
  type: z.literal("conversation.read"),
  conversationId: recordId,
  seq,
  open: z.boolean().default(false),
})

export const chatClientFrames = [sendFrame, readFrame] as const

export const chatServerFrames = [
  z.object({ type: z.literal("message.new"), message }),
  /** `liveLocation` is null once the share has ended. */
  z.object({
    type: z.literal("location.update"),
    conversationId: z.string(),
    messageId: z.string(),
    liveLocation: liveLocation.nullable(),
  }),
] as const

const inOrganisation = { action: "chat.list", on: "org" } as const
const asMember = { action: "chat.use", on: "conversation" } as const

export const chatRoutes = {
  listConversations: defineRoute({
    method: "GET",
    path: "/orgs/:id/conversations",
    summary: "The caller's conversations, the most recently active first",
    access: inOrganisation,
    query: pageQuery,
    reply: pageOf(conversationSummary),
  }),
  createConversation: defineRoute({
    method: "POST",
    path: "/orgs/:id/conversations",
    summary: "Start a conversation. Staff may name only managers",
    access: inOrganisation,
    body: z.object({ title, memberIds: people }),
    reply: conversation,
    creates: true,
  }),
  openManagersLine: defineRoute({
    method: "POST",
    path: "/orgs/:id/conversations/managers",
    summary: "The caller's one conversation with all the managers, made on first use",
    access: inOrganisation,
    reply: conversation,
  }),
  readConversation: defineRoute({
    method: "GET",
    path: "/conversations/:id",
    summary: "One conversation",
    access: asMember,
    reply: conversation,
  }),
  editConversation: defineRoute({
    method: "PATCH",
    path: "/conversations/:id",
    summary: "Rename a conversation, and add or remove members",
    access: { action: "chat.manage", on: "conversation" },
    body: z.object({ title, add: people, remove: people }).partial(),
    reply: conversation,
  }),
  listParticipants: defineRoute({
    method: "GET",
    path: "/conversations/:id/members",
    summary: "A conversation's active members, by name",
    access: asMember,
    query: pageQuery,
    reply: pageOf(participant),
  }),
  listMessages: defineRoute({
    method: "GET",
    path: "/conversations/:id/messages",
    summary: "Messages in order of `seq`: forwards from `after`, or backwards from `before`",
    access: asMember,
    query: pageQuery.extend({ after: seqInQuery, before: seqInQuery }),
    reply: pageOf(message),
  }),
  moveShare: defineRoute({
    method: "PUT",
    path: "/conversations/:id/messages/:messageId/location",
    summary: "Replace the point of the caller's running live location",
    access: asMember,
    body: point,
    reply: liveLocation,
  }),
  stopShare: defineRoute({
    method: "DELETE",
    path: "/conversations/:id/messages/:messageId/location",
    summary: "End the caller's live location and erase its point",
    access: asMember,
    reply: nothing,
  }),
  uploadFile: defineRoute({
    method: "POST",
    path: "/uploads",
    summary: "Store a file of at most 20 MB, to attach to a message within a day",
    access: "signedIn",
    multipart: true,
    reply: attachment,
    creates: true,
  }),
  downloadFile: defineRoute({
    method: "GET",
    path: "/uploads/:path",
    summary: "A file, for the members of a conversation that it was sent to",
    access: "signedIn",
    download: "application/octet-stream",
    reply: nothing,
  }),
}
