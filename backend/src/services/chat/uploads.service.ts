import { createHmac } from "node:crypto"
import { rm, stat } from "node:fs/promises"

import type { Attachment } from "@core/contract/chat"
import { FILE_EMPTY, FILE_TOO_LARGE, MAX_FILE_BYTES, safeFileName } from "@core/rules/chat"
import { isStorable } from "@core/rules/text"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { ReceivedFile } from "../../gateways/files.gateway"
import { cleanImage } from "../../gateways/images.gateway"
import { invalid, notFound, tooLarge } from "../../refusal"
import { transact } from "../shared/transaction"
import { lockUpload } from "./locks.queries"
import { asAttachment, deleteDueUploads, type StoredFile } from "./uploads.queries"

const SWEEP_BATCH = 500

export async function storeUpload(
  { db, files, clock, config }: Context,
  userId: string,
  { file, name }: ReceivedFile,
  newId: string,
): Promise<Attachment> {
  try {
    const imageFields = await cleanImage(file)
    const { size: sizeBytes } = await stat(file)
    if (sizeBytes === 0) throw invalid("empty_file", FILE_EMPTY, "file")
    // An image can grow when it is rewritten without its metadata.
    if (sizeBytes > MAX_FILE_BYTES) throw tooLarge(FILE_TOO_LARGE)
    // The path is unguessable, and yet the same for a repeat of the same upload under one Idempotency-Key.
    const path = createHmac("sha256", config.secret)
      .update(JSON.stringify(["upload", newId, name, sizeBytes]))
      .digest("hex")
      .slice(0, 32)
    const createdAt = clock.now()
    const discardAt = new Date(createdAt.getTime() + DAY_MS)
    const details = { path, userId, name: safeFileName(name), sizeBytes, ...imageFields }
    // The row comes first, so that the sweep knows of every file in the folder.
    await db.upload.createMany({ data: { ...details, createdAt, discardAt }, skipDuplicates: true })
    const stored = await db.upload.findUniqueOrThrow({ where: { path } })
    if (stored.discardAt) await files.keep(file, path)
    return asAttachment(stored)
  } finally {
    await rm(file, { force: true })
  }
}

/** Takes the sender's own upload off the sweep's list. */
export async function claimUpload(
  tx: Tx,
  now: Date,
  userId: string,
  path: string,
): Promise<Attachment> {
  const [claimed] = await tx.upload.updateManyAndReturn({
    where: { path, userId, OR: [{ discardAt: null }, { discardAt: { gt: now } }] },
    data: { discardAt: null },
  })
  if (!claimed) throw notFound()
  return asAttachment(claimed)
}

/** Gives an erased message's file to the sweep, unless another message has it too. */
export async function releaseUpload(tx: Tx, now: Date, path: string): Promise<void> {
  await lockUpload(tx, path)
  if (await tx.message.count({ where: { uploadPath: path } })) return
  await tx.upload.update({ where: { path }, data: { name: "", discardAt: now } })
}

/**
 * A file is for its uploader until it is attached. From then on it is for those who can see its
 * message: the conversation's members and, while the message is reported, the managers.
 */
export async function findDownload(
  { db, clock }: Context,
  userId: string,
  path: string,
): Promise<StoredFile> {
  if (!isStorable(path)) throw notFound()
  const asMember = {
    NOT: { withheldFrom: { has: userId } },
    conversation: {
      members: { some: { userId } },
      org: { memberships: { some: { userId, active: true } } },
    },
  }
  const asManager = {
    reports: { some: { resolvedAt: null } },
    conversation: {
      org: { memberships: { some: { userId, active: true, role: "manager" as const } } },
    },
  }
  const found = await db.upload.findFirst({
    where: {
      path,
      OR: [
        { userId, discardAt: { gt: clock.now() } },
        { messages: { some: { uploadPath: path, OR: [asMember, asManager] } } },
      ],
    },
  })
  if (!found) throw notFound()
  return found
}

/** Files go before their rows' deletion commits, so a crash leaves work to redo and no strays. */
export async function sweepUploads(ctx: Context): Promise<void> {
  const swept = await transact(ctx, async (tx, now) => {
    const due = await deleteDueUploads(tx, now, SWEEP_BATCH)
    await Promise.all(due.map((path) => ctx.files.remove(path)))
    return due.length
  })
  if (swept === SWEEP_BATCH) await sweepUploads(ctx)
}
