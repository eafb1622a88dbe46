import { isolate } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { forbidden, type Refusal } from "../../refusal"
import { lockAccount, saveProfile } from "../account/account.service"
import { raiseAlerts } from "../alerts/alerts.service"
import { recordHistory } from "../history/history.service"
import { offerOpenShifts } from "../offers/roleOffers.service"
import type { Actor } from "../shared/actor"
import { announceMembership } from "./departure.service"
import { lockTeam } from "./memberLocks.queries"
import { nameMember } from "./memberNames.service"
import { payrollIdHolder } from "./members.service"
import { admissionLine } from "./memberWording"

export function deactivatedRefusal(orgName: string): Refusal {
  return forbidden("deactivated", `Ask a manager at ${orgName} to reactivate you`)
}

export interface Admission extends Actor {
  /** The organisation's name for them. Left out, it keeps the one it had, or takes their own. */
  name?: string | null
  /** Saved on the account only if it has no number. */
  phone?: string | null
  /** Any that has been archived meanwhile is left out. */
  jobRoles?: string[]
  /** Left out if another active member has been given it meanwhile. */
  payrollId?: string | null
}

/**
 * Makes a person active staff, whether they are new or have left before. Someone who is
 * already active keeps their role and name, and only gains job roles and a missing payroll ID.
 */
export async function admitMember(tx: Tx, now: Date, admission: Admission): Promise<void> {
  const { orgId, userId } = admission
  await lockAccount(tx, userId)
  const account = await tx.user.findUniqueOrThrow({ where: { id: userId } })
  await saveProfile(tx, userId, {
    ...(admission.name && !account.name ? { name: admission.name } : {}),
    ...(admission.phone && !account.phone ? { phone: admission.phone } : {}),
  })
  await lockTeam(tx, orgId)

  const where = { orgId_userId: { orgId, userId } }
  const held = await tx.membership.findUnique({ where })
  if (held && !held.active && !held.leftAt) {
    const org = await tx.organisation.findUniqueOrThrow({ where: { id: orgId } })
    throw deactivatedRefusal(org.name)
  }
  const given = await tx.jobRole.findMany({
    where: { orgId, id: { in: admission.jobRoles ?? [] }, archived: false },
    orderBy: { name: "asc" },
  })
  const jobRoles = [...new Set([...(held?.jobRoles ?? []), ...given.map(({ id }) => id)])]
  const wantedId = held?.active
    ? (held.payrollId ?? admission.payrollId)
    : (admission.payrollId ?? held?.payrollId)
  const payrollId = wantedId && !(await payrollIdHolder(tx, admission, wantedId)) ? wantedId : null

  const gained = given.filter(({ id }) => !held?.jobRoles.includes(id)).map(({ name }) => name)
  const finish = async (verb: string): Promise<void> => {
    const text = admissionLine(verb, gained, payrollId === held?.payrollId ? null : payrollId)
    await recordHistory(tx, now, [{ orgId, actorId: userId, aboutUserId: userId, text }])
    await announceMembership(tx, orgId, userId)
    if (gained.length > 0) await offerOpenShifts(tx, now, { orgId, userIds: [userId] })
  }

  if (held?.active) {
    if (gained.length === 0 && payrollId === held.payrollId) return
    await tx.membership.update({ where, data: { jobRoles, payrollId } })
    return finish("Accepted an invitation")
  }

  const fresh = {
    role: "staff" as const,
    jobRoles,
    payrollId,
    active: true,
    hidden: false,
    leftAt: null,
    joinedAt: now,
  }
  await tx.membership.upsert({ where, create: { orgId, userId, ...fresh }, update: fresh })
  await nameMember(tx, admission, admission.name || held?.name || account.name)
  const { displayName } = await tx.membership.findUniqueOrThrow({ where })
  await finish(held ? "Joined again" : "Joined")
  await raiseAlerts(tx, now, {
    orgId,
    to: "managers",
    type: "joined",
    refId: userId,
    actorId: userId,
    text: `${isolate(displayName)} joined${jobRoles.length === 0 ? " and needs a job role" : ""}`,
  })
}
