import { createHmac } from "node:crypto"
import { rm, stat } from "node:fs/promises"

import type { Attachment } from "@core/contract/chat"
import { FILE_EMPTY, safeFileName } from "@core/rules/chat"
import { isStorable } from "@core/rules/text"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { ReceivedFile } from "../../gateways/files.gateway"
import { cleanImage } from "../../gateways/images.gateway"
import { invalid, notFound, tooMany } from "../../refusal"
import { type Limit, spend } from "../shared/limits"
import { transact } from "../shared/transaction"
import { asAttachment, deleteDueUploads, type StoredFile } from "./uploads.queries"

const GB_PER_DAY = 1
const SWEEP_BATCH = 500

const UPLOADS: Limit = {
  name: "uploads",
  points: 300,
  seconds: 3600,
  scaled: true,
  message: "You have sent a lot of files.",
}

/** Refuses, before any of the file is read, someone who has sent too many or too much. */
export async function admitUpload(ctx: Context, userId: string): Promise<void> {
  await spend(ctx, UPLOADS, userId)
  const since = new Date(ctx.clock.now().getTime() - DAY_MS)
  const { _sum, _min } = await ctx.db.upload.aggregate({
    where: { userId, createdAt: { gt: since } },
    _sum: { sizeBytes: true },
    _min: { createdAt: true },
  })
  const allowedGb = GB_PER_DAY * ctx.config.rateLimitScale
  if (!_min.createdAt || (_sum.sizeBytes ?? 0) < allowedGb * 1024 ** 3) return
  const waitSeconds = (_min.createdAt.getTime() - since.getTime()) / 1000
  throw tooMany("upload_quota", `You can send ${allowedGb} GB of files a day`, waitSeconds)
}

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
    // Unguessable, and yet the same for a repeat of the same upload under one Idempotency-Key.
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

/** For its uploader until it is attached, and from then on for the conversation's members. */
export async function findDownload(
  { db, clock }: Context,
  userId: string,
  path: string,
): Promise<StoredFile> {
  if (!isStorable(path)) throw notFound()
  const conversation = {
    members: { some: { userId } },
    org: { memberships: { some: { userId, active: true } } },
  }
  const found = await db.upload.findFirst({
    where: {
      path,
      OR: [
        { userId, discardAt: { gt: clock.now() } },
        { messages: { some: { uploadPath: path, conversation } } },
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
