import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import type { Actor } from "../shared/actor"

// Take these in the order in which they are written here.

/** Makes changes to who is in the organisation wait until this transaction ends. */
export async function shareLockOrganisation(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM "Organisation" WHERE id = ${orgId}::uuid FOR SHARE`
}

/** False when the person is not active. Otherwise a deactivation waits for this transaction. */
export async function shareLockActiveMembership(
  tx: Tx,
  { orgId, userId }: Actor,
): Promise<boolean> {
  const found = await tx.$executeRaw`
    SELECT FROM "Membership"
    WHERE "orgId" = ${orgId}::uuid AND "userId" = ${userId}::uuid AND active FOR SHARE`
  return found > 0
}

/** Makes changes to the shift's bookings wait until this transaction ends. */
export async function shareLockShift(tx: Tx, id: string): Promise<void> {
  if ((await tx.$executeRaw`SELECT FROM "Shift" WHERE id = ${id}::uuid FOR SHARE`) === 0)
    throw notFound()
}

export interface LockedConversation {
  id: string
  orgId: string
  title: string
  staffId: string | null
  shiftId: string | null
  lastSeq: number
}

/** Every writer holds this lock, so `seq` has no gaps and follows the order of commits. */
export async function lockConversation(tx: Tx, id: string): Promise<LockedConversation> {
  const [locked] = await tx.$queryRaw<LockedConversation[]>`
    SELECT id, "orgId", title, "staffId", "shiftId", "lastSeq" FROM "Conversation"
    WHERE id = ${id}::uuid FOR NO KEY UPDATE`
  if (!locked) throw notFound()
  return locked
}

/** Makes a message that is attaching the upload come wholly before or after this transaction. */
export async function lockUpload(tx: Tx, path: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM "Upload" WHERE path = ${path} FOR UPDATE`
}

/** False when the session has ended. Otherwise a sign-out waits for this transaction. */
export async function shareLockSession(tx: Tx, id: string): Promise<boolean> {
  return (await tx.$executeRaw`SELECT FROM "Session" WHERE id = ${id}::uuid FOR KEY SHARE`) > 0
}

/** Uploads set their room aside one at a time, on every node. No other lock is held with this. */
export async function lockUploadRoom(tx: Tx): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('upload room'))`
}
