import { MAX_FILE_BYTES } from "@core/rules/chat"
import { DAY_MS, HOUR_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { forbidden, tooMany, unavailable } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { type Limit, spend } from "../shared/limits"
import { transact } from "../shared/transaction"
import { lockUploadRoom } from "./locks.queries"

const GB_PER_DAY = 1
/** Room that is still set aside after this long belongs to a node that was killed. */
const PENDING_FOR_MS = HOUR_MS
const WAIT_FOR_PENDING_SECONDS = 60

const UPLOADS: Limit = {
  name: "uploads",
  points: 300,
  seconds: 3600,
  scaled: true,
  message: "You have sent a lot of files.",
}

async function pendingBytes(tx: Tx, userId?: string): Promise<number> {
  const { _sum } = await tx.pendingUpload.aggregate({
    where: { userId },
    _sum: { sizeBytes: true },
  })
  return _sum.sizeBytes ?? 0
}

async function assertWithinQuota(
  tx: Tx,
  now: Date,
  allowedGb: number,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  // An upload is stored before it stops being pending, so reading in this order misses none.
  const pending = await pendingBytes(tx, userId)
  const since = new Date(now.getTime() - DAY_MS)
  const { _sum, _min } = await tx.upload.aggregate({
    where: { userId, createdAt: { gt: since } },
    _sum: { sizeBytes: true },
    _min: { createdAt: true },
  })
  if ((_sum.sizeBytes ?? 0) + pending + sizeBytes <= allowedGb * 1024 ** 3) return
  const waitSeconds =
    _min.createdAt && pending === 0
      ? (_min.createdAt.getTime() - since.getTime()) / 1000
      : WAIT_FOR_PENDING_SECONDS
  throw tooMany(
    "upload_quota",
    `You can send ${allowedGb} GB of files a day`,
    Math.min(waitSeconds, DAY_MS / 1000),
  )
}

/**
 * Runs `upload` with room set aside for it, in the person's daily allowance and on the disk, or
 * refuses before any of the file is read. A request of undeclared length takes the most it could be.
 */
export async function withUploadRoom<Result>(
  ctx: Context,
  { userId, memberships }: Caller,
  declaredBytes: number,
  upload: () => Promise<Result>,
): Promise<Result> {
  if (!memberships.some(({ active }) => active)) {
    throw forbidden("not_active", "Only an active member of an organisation can send files")
  }
  await spend(ctx, UPLOADS, userId)
  const sizeBytes = Math.min(declaredBytes || MAX_FILE_BYTES, MAX_FILE_BYTES)

  const { id } = await transact(ctx, async (tx, now) => {
    await lockUploadRoom(tx)
    await tx.pendingUpload.deleteMany({
      where: { startedAt: { lt: new Date(now.getTime() - PENDING_FOR_MS) } },
    })
    await assertWithinQuota(tx, now, GB_PER_DAY * ctx.config.rateLimitScale, userId, sizeBytes)
    if ((await pendingBytes(tx)) + sizeBytes > (await ctx.files.roomForUploads())) {
      ctx.log.warn("disk full: an upload was refused, to leave room for the database")
      throw unavailable(
        "disk_full",
        "Disk full: the server has no room for more files. Text messages still work.",
      )
    }
    return tx.pendingUpload.create({ data: { userId, sizeBytes, startedAt: now } })
  })
  try {
    return await upload()
  } finally {
    await ctx.db.pendingUpload.deleteMany({ where: { id } })
  }
}
