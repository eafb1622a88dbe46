import type { JobRole } from "@core/contract/orgs"

import type { Tx } from "../../database/client"
import { conflict, notFound } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { recordHistory } from "../history/history.service"
import type { Actor } from "../shared/actor"
import { authoriseAgain } from "../shared/roleCheck"
import { lockTeam } from "./memberLocks.queries"
import type { Source } from "./memberWording"

// The steps that every change by a manager to the team shares.

export type Editor = Actor & Source

export async function describeEditor(tx: Tx, { orgId, userId }: Actor): Promise<Editor> {
  const { org, displayName } = await tx.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId } },
    select: { displayName: true, org: { select: { name: true } } },
  })
  return { orgId, userId, orgName: org.name, actorName: displayName }
}

/** Locks the team, and checks that the actor still manages it now that their turn has come. */
export async function lockTeamAs(tx: Tx, actor: Actor): Promise<Editor> {
  await lockTeam(tx, actor.orgId)
  await authoriseAgain(tx, actor, "team.manage")
  return describeEditor(tx, actor)
}

/** Alerts the people whom a change is about, other than the manager who made it. */
export function tell(
  tx: Tx,
  now: Date,
  editor: Editor,
  userIds: string[],
  text: string,
): Promise<void> {
  const { orgId, userId: actorId } = editor
  const to = userIds.filter((userId) => userId !== actorId)
  return raiseAlerts(tx, now, { orgId, to, type: "membership", refId: orgId, actorId, text })
}

export function record(
  tx: Tx,
  now: Date,
  editor: Editor,
  aboutUserId: string,
  text: string,
): Promise<void> {
  return recordHistory(tx, now, [
    { orgId: editor.orgId, actorId: editor.userId, aboutUserId, text },
  ])
}

export function findJobRoles(tx: Tx, orgId: string, ids: string[]): Promise<JobRole[]> {
  return tx.jobRole.findMany({ where: { orgId, id: { in: ids } }, orderBy: { name: "asc" } })
}

/** The job roles, which must be this organisation's and in use. */
export async function jobRolesToGive(tx: Tx, orgId: string, ids: string[]): Promise<JobRole[]> {
  const found = await findJobRoles(tx, orgId, ids)
  if (found.length < new Set(ids).size) throw notFound()
  const archived = found.find((jobRole) => jobRole.archived)
  if (archived)
    throw conflict("role_archived", `${archived.name} is archived, so it cannot be given`)
  return found
}
