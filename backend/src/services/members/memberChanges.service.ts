import type { MemberChange } from "@core/contract/members"
import { effectiveRoleOf } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict } from "../../refusal"
import { syncManagersLines } from "../chat/chatRelease.service"
import { offerOpenShifts } from "../offers/roleOffers.service"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { releaseOffers } from "../shifts/release.service"
import { announceMembership, assertManagerRemains, endAccess } from "./departure.service"
import { lockTeam } from "./memberLocks.queries"
import { nameMember } from "./memberNames.service"
import type { MemberRow } from "./members.queries"
import { payrollIdHolder, readMember } from "./members.service"
import {
  detailChangeLine,
  jobRolesGivenLine,
  jobRolesGivenText,
  jobRolesTakenLine,
  jobRolesTakenText,
  renamedText,
  roleChangeLine,
  roleChangeText,
} from "./memberWording"
import {
  describeEditor,
  type Editor,
  findJobRoles,
  jobRolesToGive,
  lockTeamAs,
  record,
  tell,
} from "./teamEditor"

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
  await record(tx, now, editor, userId, roleChangeLine(from, to))
  if (to === "former")
    await endAccess(tx, now, { orgId, userId, why: "deactivated", actorId: editor.userId })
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
    await record(tx, now, editor, userId, jobRolesTakenLine(names))
    await releaseOffers(tx, { orgId, userId }, taken)
    await tell(tx, now, editor, told, jobRolesTakenText(names, editor))
  }
  if (added.length > 0) {
    const names = (await jobRolesToGive(tx, orgId, added)).map(({ name }) => name)
    await record(tx, now, editor, userId, jobRolesGivenLine(names))
    await tell(tx, now, editor, told, jobRolesGivenText(names, editor))
  }
  if (after.active && (added.length > 0 || !before.active)) {
    await offerOpenShifts(tx, now, { orgId, userIds: [userId] })
  }
}

async function followDetailChange(
  tx: Tx,
  now: Date,
  editor: Editor,
  before: MemberRow,
  after: MemberRow,
): Promise<void> {
  const { userId, name, payrollId } = after
  const newId = payrollId !== before.payrollId
  if (newId || (after.active && !before.active)) await assertPayrollIdFree(tx, after)
  if (newId) {
    await record(
      tx,
      now,
      editor,
      userId,
      detailChangeLine("payroll ID", before.payrollId, payrollId),
    )
  }
  if (name !== before.name) {
    await record(tx, now, editor, userId, detailChangeLine("name", before.name, name))
    if (after.active) await tell(tx, now, editor, [userId], renamedText(name, editor))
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

  await followDetailChange(tx, now, editor, before, after)
  await followRoleChange(tx, now, editor, before, after)
  await followJobRoleChange(tx, now, editor, before, after)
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
