import { randomUUID } from "node:crypto"

import type { Page } from "@core/contract/common"
import type { Invitee } from "@core/contract/invitations"
import {
  INVITATION_DAYS,
  INVITATIONS_PER_DAY,
  MAILS_PER_ADDRESS_PER_DAY,
} from "@core/rules/invitations"
import { counted, waitInWords } from "@core/rules/text"
import { DAY_MS, HOUR_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, invalid, notFound, tooMany } from "../../refusal"
import { cancelMail, queueMail } from "../alerts/mailQueue.service"
import { lockTeam } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { invitationMail } from "./invitationMail"
import type { StoredInvitation } from "./invitations.queries"
import {
  alreadyJoined,
  announceInvitations,
  closeInvitations,
  type InvitationRow,
  withStates,
} from "./invitations.service"
import { screenInvitees } from "./screening"

type Draft = Invitee & { inPlaceOf?: string | null; resendKey?: string }

function secondsUntilDayAfter(time: Date, now: Date): number {
  return (time.getTime() + DAY_MS - now.getTime()) / 1000
}

async function assertDailyRoom(tx: Tx, now: Date, actor: Actor, wanted: number): Promise<void> {
  const { _sum, _min } = await tx.invitation.aggregate({
    where: {
      sentAt: { gt: new Date(now.getTime() - DAY_MS), lte: new Date(now.getTime() + HOUR_MS) },
      OR: [{ orgId: actor.orgId }, { invitedBy: actor.userId }],
    },
    _sum: { timesSent: true },
    _min: { sentAt: true },
  })
  const left = Math.max(0, INVITATIONS_PER_DAY - (_sum.timesSent ?? 0))
  if (wanted <= left) return
  const seconds = secondsUntilDayAfter(_min.sentAt ?? now, now)
  const message = `At most ${INVITATIONS_PER_DAY.toLocaleString("en")} invitations can go in a day, and there is room for ${left} more, so none was sent. Try again in ${waitInWords(seconds)}.`
  throw tooMany("too_many_invitations", message, seconds)
}

/** The count of an address's mails once another has gone, if another may go. */
function nextCount(earlier: StoredInvitation | undefined, now: Date): number {
  const seconds = earlier ? secondsUntilDayAfter(earlier.sentAt, now) : 0
  // A time far ahead was written while the clock was wrong, and must not make a long wait.
  if (!earlier || seconds <= 0 || seconds * 1000 > DAY_MS + HOUR_MS) return 1
  if (earlier.timesSent < MAILS_PER_ADDRESS_PER_DAY) return earlier.timesSent + 1
  const message = `${earlier.email} has just had ${counted(earlier.timesSent, "invitation")}, so nothing was sent. You can send it another in ${waitInWords(seconds)}.`
  throw tooMany("too_many_invitations", message, seconds)
}

/** Stores the invitations, in place of any earlier ones to those addresses, and queues their mail. */
async function send(tx: Tx, now: Date, actor: Actor, drafts: Draft[]): Promise<StoredInvitation[]> {
  if (drafts.length === 0) return []
  const { orgId, userId } = actor
  await assertDailyRoom(tx, now, actor, drafts.length)
  const emails = drafts.map(({ email }) => email)
  const earlier = await tx.invitation.findMany({ where: { orgId, email: { in: emails } } })
  const earlierByEmail = new Map(earlier.map((stored) => [stored.email, stored]))
  const invitations = drafts.map((draft) => ({
    id: earlierByEmail.get(draft.email)?.id ?? randomUUID(),
    orgId,
    email: draft.email,
    name: draft.name || null,
    phone: draft.phone || null,
    jobRoles: [...new Set(draft.jobRoles)],
    payrollId: draft.payrollId || null,
    inPlaceOf: draft.inPlaceOf ?? null,
    resendKey: draft.resendKey ?? null,
    invitedBy: userId,
    status: "open" as const,
    dismissed: false,
    sentAt: now,
    timesSent: nextCount(earlierByEmail.get(draft.email), now),
    expiresAt: new Date(now.getTime() + INVITATION_DAYS * DAY_MS),
  }))
  const earlierIds = earlier.map(({ id }) => id)
  await cancelMail(tx, earlierIds)
  await tx.invitation.deleteMany({ where: { id: { in: earlierIds } } })
  await tx.invitation.createMany({ data: invitations })

  const { name, org } = await tx.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId } },
    select: { name: true, org: { select: { name: true } } },
  })
  const sender = { orgName: org.name, managerName: name || "A manager" }
  await queueMail(
    tx,
    now,
    invitations.map((stored) => invitationMail(sender, stored)),
  )
  await announceInvitations(tx, orgId, emails)
  return invitations
}

/** Runs `work` with the team locked, so that two managers cannot invite one person twice. */
function asManager<Result>(
  ctx: Context,
  actor: Actor,
  work: (tx: Tx, now: Date) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx, now) => {
    await lockTeam(tx, actor.orgId)
    await authoriseAgain(tx, actor, "team.manage")
    return work(tx, now)
  })
}

async function assertJobRolesUsable(tx: Tx, orgId: string, people: Invitee[]): Promise<void> {
  const wanted = new Set(people.flatMap(({ jobRoles }) => jobRoles ?? []))
  const roles = (await tx.jobRole.findMany({ where: { orgId } })).filter(({ id }) => wanted.has(id))
  if (roles.length < wanted.size) throw notFound()
  const archived = roles.find((role) => role.archived)
  if (archived)
    throw conflict("role_archived", `${archived.name} is archived, so it cannot be given`)
}

export function invitePeople(
  ctx: Context,
  actor: Actor,
  people: Invitee[],
): Promise<Page<InvitationRow> & { mailed: number }> {
  const { orgId } = actor
  return asManager(ctx, actor, async (tx, now) => {
    await assertJobRolesUsable(tx, orgId, people)
    const objectionTo = await screenInvitees(tx, now, orgId)
    const drafts: Draft[] = []
    const alreadyOpen = new Set<string>()
    for (const person of people) {
      const objection = objectionTo(person)
      if (!objection) drafts.push(person)
      else if (objection.kind === "invited") alreadyOpen.add(person.email)
      else if (objection.kind === "payrollId") {
        const { message } = objection
        throw conflict("payroll_id_taken", message, { fields: { payrollId: message } })
      }
    }
    const open = await tx.invitation.findMany({ where: { orgId, email: { in: [...alreadyOpen] } } })
    const sent = await send(tx, now, actor, drafts)
    const items = await withStates(tx, now, [...sent, ...open])
    return { items, nextCursor: null, mailed: sent.length }
  })
}

export function inviteInPlace(
  ctx: Context,
  actor: Actor,
  userId: string,
  email: string,
): Promise<InvitationRow> {
  const { orgId } = actor
  return asManager(ctx, actor, async (tx, now) => {
    const old = await tx.membership.findFirst({
      where: { orgId, userId, leftAt: null },
      include: { user: true },
    })
    if (!old) throw notFound()
    if (!old.active) throw conflict("not_active", "They are deactivated. Reactivate them first.")
    if (userId === actor.userId) {
      throw conflict("own_place", "Ask another manager to invite your new address in your place.")
    }
    if (old.user.email === email) {
      throw invalid("same_email", "That is the address that they already have", "email")
    }
    // Someone who has already joined under the new address can still take over the old place.
    const objection = (await screenInvitees(tx, now, orgId))({ email })
    if (objection?.kind === "deactivated" || objection?.kind === "noMail") {
      throw invalid("cannot_invite", objection.message, "email")
    }

    const earlier = await tx.invitation.findMany({ where: { orgId, inPlaceOf: userId } })
    const repeated = earlier.filter((stored) => stored.email === email && stored.expiresAt > now)
    if (repeated.length > 0) return only(await withStates(tx, now, repeated))
    await closeInvitations(tx, earlier, "withdrawn")
    const draft = { email, name: old.name, jobRoles: old.jobRoles, inPlaceOf: userId }
    return only(await withStates(tx, now, await send(tx, now, actor, [draft])))
  })
}

/** `resendKey` is the same when a request is repeated after a lost reply, which then sends nothing. */
export function resendInvitation(
  ctx: Context,
  actor: Actor,
  id: string,
  resendKey: string,
): Promise<InvitationRow> {
  return asManager(ctx, actor, async (tx, now) => {
    const stored = await tx.invitation.findUnique({ where: { id, orgId: actor.orgId } })
    if (!stored || stored.status === "withdrawn") throw notFound()
    if (stored.status === "accepted") throw alreadyJoined()
    const isRepeat = stored.resendKey === resendKey
    const sent = isRepeat ? [stored] : await send(tx, now, actor, [{ ...stored, resendKey }])
    return only(await withStates(tx, now, sent))
  })
}
