import type { z } from "zod"

import type { MemberChange, memberRoutes } from "@core/contract/members"
import { effectiveRoleOf } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { syncManagersLines } from "../chat/chatRelease.service"
import type { Actor } from "../shared/actor"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { releaseOffers } from "../shifts/release.service"
import { announceMembership, assertManagerRemains, endAccess } from "./departure.service"
import { lockTeam } from "./memberLocks.queries"
import { nameMember } from "./memberNames.service"
import { addJobRolesToMany, type MemberRow } from "./members.queries"
import { payrollIdHolder, readMember } from "./members.service"
import {
  jobRolesGivenText,
  jobRolesTakenText,
  renamedText,
  roleChangeText,
  type Source,
} from "./memberWording"

type Editor = Actor & Source

async function describeEditor(tx: Tx, { orgId, userId }: Actor): Promise<Editor> {
  const { org, displayName } = await tx.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId } },
    select: { displayName: true, org: { select: { name: true } } },
  })
  return { orgId, userId, orgName: org.name, actorName: displayName }
}

/** Locks the team, and checks that the actor still manages it now that their turn has come. */
async function lockTeamAs(tx: Tx, actor: Actor): Promise<Editor> {
  await lockTeam(tx, actor.orgId)
  await authoriseAgain(tx, actor, "team.manage")
  return describeEditor(tx, actor)
}

/** Alerts the people whom a change is about, other than the manager who made it. */
function tell(tx: Tx, now: Date, editor: Editor, userIds: string[], text: string): Promise<void> {
  const { orgId, userId: actorId } = editor
  const to = userIds.filter((userId) => userId !== actorId)
  return raiseAlerts(tx, now, { orgId, to, type: "membership", refId: orgId, actorId, text })
}

function findJobRoles(
  tx: Tx,
  orgId: string,
  ids: string[],
): Promise<{ id: string; name: string; archived: boolean }[]> {
  return tx.jobRole.findMany({ where: { orgId, id: { in: ids } }, orderBy: { name: "asc" } })
}

/** The names of the job roles, which must be this organisation's and in use. */
async function namesToGive(tx: Tx, orgId: string, ids: string[]): Promise<string[]> {
  const found = await findJobRoles(tx, orgId, ids)
  if (found.length < new Set(ids).size) throw notFound()
  const archived = found.find((jobRole) => jobRole.archived)
  if (archived)
    throw conflict("role_archived", `${archived.name} is archived, so it cannot be given`)
  return found.map(({ name }) => name)
}

async function assertPayrollIdFree(tx: Tx, member: MemberRow): Promise<void> {
  const holder = member.payrollId && (await payrollIdHolder(tx, member, member.payrollId))
  if (!holder) return
  const message = `${isolate(holder)} already has the payroll ID ${member.payrollId}. Change one of the two first.`
  throw conflict("payroll_id_taken", message, { fields: { payrollId: message } })
}

async function followRoleChange(
  tx: Tx,
  now: Date,
  editor: Editor,
  before: MemberRow,
  after: MemberRow,
): Promise<void> {
  const { orgId, userId } = before
  const [from, to] = [effectiveRoleOf(before), effectiveRoleOf(after)]
  if (from === to) return
  if (from === "manager") await assertManagerRemains(tx, orgId)
  if (from === "manager" || to === "manager") await syncManagersLines(tx, orgId)
  if (to === "former") await endAccess(tx, now, { orgId, userId, why: "deactivated" })
  await tell(tx, now, editor, [userId], roleChangeText(from, to, editor))
}

async function followJobRoleChange(
  tx: Tx,
  now: Date,
  editor: Editor,
  before: MemberRow,
  after: MemberRow,
): Promise<void> {
  const { orgId, userId } = before
  const added = after.jobRoles.filter((id) => !before.jobRoles.includes(id))
  const taken = before.jobRoles.filter((id) => !after.jobRoles.includes(id))
  const told = after.active ? [userId] : []
  if (taken.length > 0) {
    const names = (await findJobRoles(tx, orgId, taken)).map(({ name }) => name)
    await releaseOffers(tx, { orgId, userId }, taken)
    await tell(tx, now, editor, told, jobRolesTakenText(names, editor))
  }
  if (added.length > 0) {
    await tell(
      tx,
      now,
      editor,
      told,
      jobRolesGivenText(await namesToGive(tx, orgId, added), editor),
    )
  }
}

async function changeMember(
  tx: Tx,
  now: Date,
  editor: Editor,
  userId: string,
  change: MemberChange,
): Promise<MemberRow> {
  const { orgId } = editor
  const { role, active, name, payrollId, addJobRoles = [], removeJobRoles = [] } = change
  const before = await readMember(tx, orgId, userId)
  const jobRoles = [...new Set([...(change.jobRoles ?? before.jobRoles), ...addJobRoles])].filter(
    (id) => !removeJobRoles.includes(id),
  )
  await tx.membership.update({
    where: { orgId_userId: { orgId, userId } },
    data: {
      role,
      active,
      jobRoles,
      payrollId: payrollId === "" ? null : payrollId,
      hidden: active ? false : undefined,
    },
  })
  if (name) await nameMember(tx, before, name)
  const after = await readMember(tx, orgId, userId)

  if (after.payrollId !== before.payrollId || (after.active && !before.active)) {
    await assertPayrollIdFree(tx, after)
  }
  await followRoleChange(tx, now, editor, before, after)
  await followJobRoleChange(tx, now, editor, before, after)
  if (after.name !== before.name && after.active) {
    await tell(tx, now, editor, [userId], renamedText(after.name, editor))
  }
  await announceMembership(tx, orgId, userId)
  return after
}

export function editMember(
  ctx: Context,
  actor: Actor,
  userId: string,
  change: MemberChange,
): Promise<MemberRow> {
  return transact(ctx, async (tx, now) =>
    changeMember(tx, now, await lockTeamAs(tx, actor), userId, change),
  )
}

/** Deactivates a member on behalf of `actor`, whose right to do so the caller has checked. */
export async function deactivateMember(
  tx: Tx,
  now: Date,
  actor: Actor,
  userId: string,
): Promise<void> {
  await lockTeam(tx, actor.orgId)
  await changeMember(tx, now, await describeEditor(tx, actor), userId, { active: false })
}

export function giveJobRoles(
  ctx: Context,
  actor: Actor,
  { userIds, jobRoles }: z.output<typeof memberRoutes.giveJobRoles.body>,
): Promise<{ changed: number }> {
  const { orgId } = actor
  return transact(ctx, async (tx, now) => {
    const editor = await lockTeamAs(tx, actor)
    const names = await namesToGive(tx, orgId, jobRoles)
    const known = await tx.membership.count({
      where: { orgId, userId: { in: userIds }, leftAt: null },
    })
    if (known < new Set(userIds).size) throw notFound()

    const changed = await addJobRolesToMany(tx, orgId, userIds, jobRoles)
    const told = changed.filter(({ active }) => active).map(({ userId }) => userId)
    await announce(tx, { topics: ["me"], userIds: told })
    await announce(tx, { topics: ["members"], managersOf: orgId })
    await tell(tx, now, editor, told, jobRolesGivenText(names, editor))
    return { changed: changed.length }
  })
}
