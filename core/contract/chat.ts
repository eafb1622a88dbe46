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
  orgId: z.string(),
  /** 1, 2, 3… within the conversation, skipping only what was sent while the reader was away. */
  seq: z.number(),
  clientId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  /**
   * The first three stay when the attachment or the location has been erased. The rest have no
   * content: `hidden` is any message from someone whom the reader has hidden.
   */
  kind: z.enum(["text", "attachment", "location", "takeover", "deleted", "removed", "hidden"]),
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
  /** Set on a person's conversation with whoever manages the organisation. */
  staffId: z.string().nullable(),
  /** Set on a shift's crew conversation, whose members follow its bookings. */
  shiftId: z.string().nullable(),
  muted: z.boolean(),
  lastSeq: z.number(),
  unread: z.number(),
  /** Goes up when earlier messages change, so that a client knows to drop its copies. */
  revision: z.number(),
})

const absence = z.object({
  reason: z.enum(["deactivated", "left", "deleted", "alone"]),
  name: z.string().nullable(),
})
export type Absence = z.output<typeof absence>

export const conversation = conversationHead.extend({
  memberIds: z.array(z.string()),
  /** Set when the person whom the caller would be writing to cannot read it. */
  absence: absence.nullable(),
})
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

export const messagePage = pageOf(message).extend({
  /** The caller's first unread message. It is given with the newest page, and is otherwise null. */
  firstUnreadSeq: z.number().nullable(),
})
export type MessagePage = z.output<typeof messagePage>

export const messageReport = z.object({
  id: z.string(),
  reporterName: z.string(),
  createdAt: instant,
  message,
})
export type MessageReport = z.output<typeof messageReport>

const unmanagedConversation = z.object({ id: z.string(), title: z.string(), members: z.number() })
export type UnmanagedConversation = z.output<typeof unmanagedConversation>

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
  /** The message has been deleted or removed, which brought its conversation to `revision`. */
  z.object({ type: z.literal("message.erased"), message, revision: z.number() }),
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
const asModerator = { action: "chat.moderate", on: "org" } as const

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
  openManagersConversation: defineRoute({
    method: "POST",
    path: "/orgs/:id/conversations/managers",
    summary: "The caller's one conversation with all the managers, made on first use",
    access: inOrganisation,
    reply: conversation,
  }),
  openMemberConversation: defineRoute({
    method: "POST",
    path: "/orgs/:id/members/:userId/conversation",
    summary: "That person's conversation with all the managers, made on first use",
    access: { action: "chat.create", on: "org" },
    reply: conversation,
  }),
  openCrewConversation: defineRoute({
    method: "POST",
    path: "/shifts/:id/conversation",
    summary: "Join the shift's crew conversation, which is made on first use",
    access: { action: "chat.create", on: "shift" },
    reply: conversation,
  }),
  listUnmanagedConversations: defineRoute({
    method: "GET",
    path: "/orgs/:id/conversations/unmanaged",
    summary: "The team conversations that have no manager left in them",
    access: asModerator,
    query: pageQuery,
    reply: pageOf(unmanagedConversation),
  }),
  takeOverConversation: defineRoute({
    method: "POST",
    path: "/conversations/:id/take-over",
    summary: "Join a team conversation that has no manager. Its members are told",
    access: { action: "chat.moderate", on: "conversation" },
    reply: conversation,
  }),
  leaveConversation: defineRoute({
    method: "POST",
    path: "/conversations/:id/leave",
    summary: "Leave a team conversation",
    access: asMember,
    reply: nothing,
  }),
  muteConversation: defineRoute({
    method: "PUT",
    path: "/conversations/:id/mute",
    summary: "Turn the caller's alerts for a conversation off or on",
    access: asMember,
    body: z.object({ muted: z.boolean() }),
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
    reply: messagePage,
  }),
  eraseMessage: defineRoute({
    method: "DELETE",
    path: "/conversations/:id/messages/:messageId",
    summary: "Delete one's own message or, as a manager, remove someone else's",
    access: asMember,
    reply: message,
  }),
  reportMessage: defineRoute({
    method: "POST",
    path: "/conversations/:id/messages/:messageId/report",
    summary: "Show a message to the organisation's managers",
    access: asMember,
    reply: nothing,
  }),
  listMessageReports: defineRoute({
    method: "GET",
    path: "/orgs/:id/message-reports",
    summary: "The reports that no manager has dealt with, oldest first",
    access: asModerator,
    query: pageQuery,
    reply: pageOf(messageReport),
  }),
  resolveMessageReport: defineRoute({
    method: "POST",
    path: "/orgs/:id/message-reports/:reportId/resolve",
    summary: "Close every report of that message, and remove the message or keep it",
    access: asModerator,
    body: z.object({ removeMessage: z.boolean() }),
    reply: nothing,
  }),
  hideSender: defineRoute({
    method: "PUT",
    path: "/orgs/:id/hidden-senders/:userId",
    summary: "Hide a colleague's messages from the caller, or show them again",
    access: inOrganisation,
    body: z.object({ hidden: z.boolean() }),
    reply: nothing,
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
    summary: "Store a file of at most 20 MB, to attach within a day. Needs an active membership",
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
