import type { Response } from "express"

import { chatRoutes } from "@core/contract/chat"

import { receiveFile } from "../middleware/multipart"
import { notFound } from "../refusal"
import {
  listConversations,
  listParticipants,
  readConversation,
} from "../services/chat/chat.service"
import {
  createConversation,
  editConversation,
  openManagersLine,
} from "../services/chat/conversationChanges.service"
import { listMessages } from "../services/chat/messages.service"
import { moveShare, stopShare } from "../services/chat/shares.service"
import type { StoredFile } from "../services/chat/uploads.queries"
import { admitUpload, findDownload, storeUpload } from "../services/chat/uploads.service"
import { type Endpoint, handle } from "./handle"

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
  handle(chatRoutes.createConversation, ({ ctx, caller, orgId, newId, body }) =>
    createConversation(ctx, { orgId, userId: caller.userId }, newId, body),
  ),
  handle(chatRoutes.openManagersLine, ({ ctx, caller, orgId }) =>
    openManagersLine(ctx, { orgId, userId: caller.userId }),
  ),
  handle(chatRoutes.readConversation, ({ ctx, caller, params }) =>
    readConversation(ctx.db, caller.userId, params.id),
  ),
  handle(chatRoutes.editConversation, ({ ctx, caller, orgId, params, body }) =>
    editConversation(ctx, { orgId, userId: caller.userId }, params.id, body),
  ),
  handle(chatRoutes.listParticipants, ({ ctx, params, query }) =>
    listParticipants(ctx.db, params.id, query),
  ),
  handle(chatRoutes.listMessages, ({ ctx, params, query }) => listMessages(ctx, params.id, query)),
  handle(chatRoutes.moveShare, ({ ctx, caller, params: { id, messageId }, body }) =>
    moveShare(ctx, caller.userId, { conversationId: id, messageId }, body),
  ),
  handle(chatRoutes.stopShare, ({ ctx, caller, params: { id, messageId } }) =>
    stopShare(ctx, caller.userId, { conversationId: id, messageId }),
  ),
  handle(chatRoutes.uploadFile, async ({ ctx, caller, newId, req, res }) => {
    await admitUpload(ctx, caller.userId)
    const received = await receiveFile(req, res, await ctx.files.incoming())
    return storeUpload(ctx, caller.userId, received, newId)
  }),
  handle(chatRoutes.downloadFile, async ({ ctx, caller, params, res }) =>
    sendStored(res, ctx.files.folder, await findDownload(ctx, caller.userId, params.path)),
  ),
]
