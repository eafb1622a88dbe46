import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { invitation } from "@core/contract/invitations"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, notFound } from "../../refusal"
import { cancelMail, mailStatesOf } from "../alerts/mailQueue.service"
import { lockTeam } from "../members/memberLocks.queries"
import { type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import {
  countOpenInvitations,
  type InvitationCounts,
  openInvitationRows,
  type StoredInvitation,
} from "./invitations.queries"

export type InvitationRow = z.input<typeof invitation>

/** An expired invitation stays on the Team page this long, so that it can be sent again. */
const KEEP_EXPIRED_MS = 30 * DAY_MS

/** What a closed invitation keeps is only enough to count its mails and to answer a repeat. */
const NO_DETAILS = { name: null, phone: null, jobRoles: [], payrollId: null, inPlaceOf: null }

export async function withStates(
  db: Tx,
  now: Date,
  invitations: StoredInvitation[],
): Promise<InvitationRow[]> {
  const mailStates = await mailStatesOf(
    db,
    invitations.map(({ id }) => id),
  )
  return invitations.map((stored) => {
    const mail = mailStates.get(stored.id) ?? "sent"
    return { ...stored, state: mail !== "refused" && stored.expiresAt <= now ? "expired" : mail }
  })
}

/** Has managers' lists reload, and the apps of any accounts with these addresses. */
export async function announceInvitations(tx: Tx, orgId: string, emails: string[]): Promise<void> {
  await announce(tx, { topics: ["invitations"], managersOf: orgId })
  const users = await tx.user.findMany({ where: { email: { in: emails } }, select: { id: true } })
  await announce(tx, { topics: ["me"], userIds: users.map(({ id }) => id) })
}

export async function listInvitations(
  { db, clock }: Context,
  orgId: string,
  page: PageRequest,
): Promise<Page<InvitationRow> & InvitationCounts> {
  const rows = await openInvitationRows(db, orgId, page)
  const { items, nextCursor } = toPage(rows, page.limit, ({ rank, email }) => [rank, email])
  const counts = await countOpenInvitations(db, clock.now(), orgId)
  return { items: await withStates(db, clock.now(), items), nextCursor, ...counts }
}

export async function closeInvitations(
  tx: Tx,
  invitations: StoredInvitation[],
  status: "accepted" | "withdrawn",
): Promise<void> {
  for (const { id, orgId, email } of invitations) {
    await tx.invitation.update({ where: { id }, data: { status, ...NO_DETAILS } })
    await cancelMail(tx, [id])
    await announceInvitations(tx, orgId, [email])
  }
}

export function alreadyJoined(): Error {
  return conflict("already_joined", "They have already joined. You can find them in Team.")
}

export function withdrawInvitation(ctx: Context, orgId: string, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockTeam(tx, orgId)
    const stored = await tx.invitation.findUnique({ where: { id, orgId } })
    if (!stored) throw notFound()
    if (stored.status === "accepted") throw alreadyJoined()
    if (stored.status === "open") await closeInvitations(tx, [stored], "withdrawn")
  })
}

/** For a deleted account: removes the invitations to its address, and any that would replace it. */
export async function eraseInvitations(tx: Tx, userId: string, email: string): Promise<void> {
  const open = await tx.invitation.findMany({
    where: { status: "open", OR: [{ email }, { inPlaceOf: userId }] },
  })
  await closeInvitations(tx, open, "withdrawn")
  await tx.invitation.deleteMany({ where: { email } })
}

export async function sweepInvitations({ db, clock }: Context): Promise<void> {
  const ago = (ms: number): Date => new Date(clock.now().getTime() - ms)
  await db.invitation.deleteMany({
    where: {
      OR: [
        { status: "withdrawn", sentAt: { lte: ago(DAY_MS) } },
        { status: "accepted", expiresAt: { lte: ago(DAY_MS) } },
        { expiresAt: { lte: ago(KEEP_EXPIRED_MS) } },
      ],
    },
  })
}
