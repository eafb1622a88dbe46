import type { Response } from "express"

import { chatRoutes } from "@core/contract/chat"

import { receiveFile } from "../middleware/multipart"
import { notFound } from "../refusal"
import {
  listConversations,
  listParticipants,
  listUnmanagedConversations,
  readConversation,
} from "../services/chat/chat.service"
import {
  createConversation,
  editConversation,
  leaveConversation,
  muteConversation,
  openManagersConversation,
  takeOverConversation,
} from "../services/chat/conversationChanges.service"
import { openCrewConversation } from "../services/chat/crew.service"
import type { Reader } from "../services/chat/messages.queries"
import { listMessages } from "../services/chat/messages.service"
import {
  eraseMessage,
  hideSender,
  listMessageReports,
  reportMessage,
  resolveMessageReport,
} from "../services/chat/moderation.service"
import { moveShare, stopShare } from "../services/chat/shares.service"
import { withUploadRoom } from "../services/chat/uploadRoom.service"
import type { StoredFile } from "../services/chat/uploads.queries"
import { findDownload, storeUpload } from "../services/chat/uploads.service"
import type { Actor } from "../services/shared/actor"
import type { Caller } from "../services/shared/caller.service"
import { type Endpoint, handle } from "./handle"

interface GuardedCall {
  caller: Caller
  orgId: string
  params: { id: string }
}

function actorOf({ caller, orgId }: GuardedCall): Actor {
  return { orgId, userId: caller.userId }
}

function readerOf(call: GuardedCall): Reader {
  return { ...actorOf(call), conversationId: call.params.id }
}

/** Only a real raster image gets its own media type. No file can run as a page of this site. */
function sendStored(res: Response, root: string, file: StoredFile): Promise<void> {
  res.attachment(file.name)
  if (file.imageType) {
    const disposition = String(res.get("Content-Disposition"))
    res.setHeader("Content-Disposition", disposition.replace(/^attachment/, "inline"))
  }
  res.setHeader("Content-Type", file.imageType ?? "application/octet-stream")
  res.setHeader("Content-Security-Policy", "default-src 'none'; sandbox")
  res.setHeader("X-Content-Type-Options", "nosniff")
  const whole = { root, acceptRanges: false, etag: false, lastModified: false, cacheControl: false }
  return new Promise((resolve, reject) => {
    // Once the file has begun, the only failure left is a client that went away.
    res.sendFile(file.path, whole, (error?: NodeJS.ErrnoException) => {
      if (error?.code === "ENOENT") reject(notFound())
      else if (error && !res.headersSent && error.code !== "ECONNABORTED") reject(error)
      else resolve()
    })
  })
}

export const chatEndpoints: Endpoint[] = [
  handle(chatRoutes.listConversations, ({ ctx, caller, orgId, query }) =>
    listConversations(ctx.db, orgId, caller.userId, query),
  ),
  handle(chatRoutes.createConversation, (call) =>
    createConversation(call.ctx, actorOf(call), call.newId, call.body),
  ),
  handle(chatRoutes.openManagersConversation, (call) =>
    openManagersConversation(call.ctx, actorOf(call), call.caller.userId),
  ),
  handle(chatRoutes.openMemberConversation, (call) =>
    openManagersConversation(call.ctx, actorOf(call), call.params.userId),
  ),
  handle(chatRoutes.openCrewConversation, (call) =>
    openCrewConversation(call.ctx, actorOf(call), call.params.id),
  ),
  handle(chatRoutes.listUnmanagedConversations, ({ ctx, orgId, query }) =>
    listUnmanagedConversations(ctx.db, orgId, query),
  ),
  handle(chatRoutes.takeOverConversation, (call) =>
    takeOverConversation(call.ctx, actorOf(call), call.params.id),
  ),
  handle(chatRoutes.leaveConversation, (call) =>
    leaveConversation(call.ctx, actorOf(call), call.params.id),
  ),
  handle(chatRoutes.muteConversation, ({ ctx, caller, params, body }) =>
    muteConversation(ctx, caller.userId, params.id, body.muted),
  ),
  handle(chatRoutes.readConversation, ({ ctx, caller, params }) =>
    readConversation(ctx.db, caller.userId, params.id),
  ),
  handle(chatRoutes.editConversation, (call) =>
    editConversation(call.ctx, actorOf(call), call.params.id, call.body),
  ),
  handle(chatRoutes.listParticipants, ({ ctx, params, query }) =>
    listParticipants(ctx.db, params.id, query),
  ),
  handle(chatRoutes.listMessages, (call) => listMessages(call.ctx, readerOf(call), call.query)),
  handle(chatRoutes.eraseMessage, (call) =>
    eraseMessage(call.ctx, readerOf(call), call.params.messageId),
  ),
  handle(chatRoutes.reportMessage, (call) =>
    reportMessage(call.ctx, readerOf(call), call.params.messageId),
  ),
  handle(chatRoutes.listMessageReports, (call) =>
    listMessageReports(call.ctx, actorOf(call), call.query),
  ),
  handle(chatRoutes.resolveMessageReport, (call) =>
    resolveMessageReport(call.ctx, actorOf(call), call.params.reportId, call.body.removeMessage),
  ),
  handle(chatRoutes.hideSender, (call) =>
    hideSender(call.ctx, actorOf(call), call.params.userId, call.body.hidden),
  ),
  handle(chatRoutes.moveShare, ({ ctx, caller, params: { id, messageId }, body }) =>
    moveShare(ctx, caller.userId, { conversationId: id, messageId }, body),
  ),
  handle(chatRoutes.stopShare, ({ ctx, caller, params: { id, messageId } }) =>
    stopShare(ctx, caller.userId, { conversationId: id, messageId }),
  ),
  handle(chatRoutes.uploadFile, ({ ctx, caller, newId, req, res }) =>
    withUploadRoom(ctx, caller, Number(req.get("Content-Length")), async () => {
      const received = await receiveFile(req, res, await ctx.files.incoming())
      return storeUpload(ctx, caller.userId, received, newId)
    }),
  ),
  handle(chatRoutes.downloadFile, async ({ ctx, caller, params, res }) =>
    sendStored(res, ctx.files.folder, await findDownload(ctx, caller.userId, params.path)),
  ),
]
