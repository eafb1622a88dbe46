import type { z } from "zod"

import type { memberRoutes } from "@core/contract/members"
import { type EffectiveRole, effectiveRoleOf } from "@core/rules/permissions"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { syncManagersLines } from "../chat/chatRelease.service"
import { readOrg } from "../orgs/orgs.service"
import type { Actor } from "../shared/actor"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { releaseOffers } from "../shifts/release.service"
import { announceMembership, assertManagerRemains, endAccess } from "./departure.service"
import { lockTeam } from "./memberLocks.queries"
import { addJobRoles, type MemberRow } from "./members.queries"
import { readMember } from "./members.service"

/** Locks the team, checks that the actor still manages it, and returns the organisation's name. */
async function lockTeamAs(tx: Tx, actor: Actor): Promise<string> {
  await lockTeam(tx, actor.orgId)
  await authoriseAgain(tx, actor, "team.manage")
  return (await readOrg(tx, actor.orgId)).name
}

/** The names of the job roles, which must be this organisation's and in use. */
async function namesToGive(tx: Tx, orgId: string, ids: string[]): Promise<string[]> {
  const found = await tx.jobRole.findMany({
    where: { orgId, id: { in: ids } },
    orderBy: { name: "asc" },
  })
  if (found.length < new Set(ids).size) throw notFound()
  const archived = found.find((jobRole) => jobRole.archived)
  if (archived)
    throw conflict("role_archived", `${archived.name} is archived, so it cannot be given`)
  return found.map(({ name }) => name)
}

export function roleChangeText(from: EffectiveRole, to: EffectiveRole, orgName: string): string {
  if (to === "former") return `You have been deactivated at ${orgName}`
  const role = to === "manager" ? "a manager" : "a staff member"
  if (from === "former") return `You are active again at ${orgName}, as ${role}`
  return `You are now ${role} at ${orgName}`
}

function jobRolesGivenText(names: string[], orgName: string): string {
  return `${orgName} can now offer you shifts as ${names.join(", ")}`
}

export function editMember(
  ctx: Context,
  actor: Actor,
  userId: string,
  change: z.output<typeof memberRoutes.editMember.body>,
): Promise<MemberRow> {
  const { orgId, userId: actorId } = actor
  return transact(ctx, async (tx, now) => {
    const orgName = await lockTeamAs(tx, actor)
    const before = await readMember(tx, orgId, userId)
    const jobRoles = [...new Set(change.jobRoles ?? before.jobRoles)]
    const added = jobRoles.filter((id) => !before.jobRoles.includes(id))
    const addedNames = await namesToGive(tx, orgId, added)
    const after = await tx.membership.update({
      where: { orgId_userId: { orgId, userId } },
      data: { ...change, jobRoles },
    })

    const [from, to] = [effectiveRoleOf(before), effectiveRoleOf(after)]
    if (from === "manager") await assertManagerRemains(tx, orgId)
    if ((from === "manager") !== (to === "manager")) await syncManagersLines(tx, orgId)
    if (before.active && !after.active) {
      await endAccess(tx, now, { orgId, userId, why: "deactivated" })
    }
    const taken = before.jobRoles.filter((id) => !jobRoles.includes(id))
    await releaseOffers(tx, { orgId, userId }, taken)

    const tell = (text: string): Promise<void> =>
      raiseAlerts(tx, now, { orgId, to: [userId], type: "membership", refId: orgId, text })
    if (from !== to) await tell(roleChangeText(from, to, orgName))
    if (added.length > 0 && after.active && userId !== actorId) {
      await tell(jobRolesGivenText(addedNames, orgName))
    }
    await announceMembership(tx, orgId, userId)
    return { ...before, ...after }
  })
}

export function giveJobRoles(
  ctx: Context,
  actor: Actor,
  { userIds, jobRoles }: z.output<typeof memberRoutes.giveJobRoles.body>,
): Promise<{ changed: number }> {
  const { orgId, userId: actorId } = actor
  return transact(ctx, async (tx, now) => {
    const orgName = await lockTeamAs(tx, actor)
    const names = await namesToGive(tx, orgId, jobRoles)
    const known = await tx.membership.count({
      where: { orgId, userId: { in: userIds }, leftAt: null },
    })
    if (known < new Set(userIds).size) throw notFound()

    const changed = await addJobRoles(tx, orgId, userIds, jobRoles)
    const told = changed.filter(({ active }) => active).map(({ userId }) => userId)
    await announce(tx, { topics: ["me"], userIds: told })
    await announce(tx, { topics: ["members"], managersOf: orgId })
    await raiseAlerts(tx, now, {
      orgId,
      to: told.filter((userId) => userId !== actorId),
      type: "membership",
      refId: orgId,
      text: jobRolesGivenText(names, orgName),
    })
    return { changed: changed.length }
  })
}
