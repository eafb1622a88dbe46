import type { z } from "zod"

import { MAX_JOB_ROLES } from "@core/contract/members"
import type { jobRoleFields, payrollRoutes, RatedRole } from "@core/contract/payroll"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict } from "../../refusal"
import { lockTeam } from "../members/memberLocks.queries"
import { transact } from "../shared/transaction"

/** Accents still tell names apart: in many languages they make a different word. */
const sameName = new Intl.Collator("en", { sensitivity: "accent" })

/** Call it under `lockTeam`, so that an organisation's job roles change one at a time. */
async function otherRoles(tx: Tx, orgId: string, id: string): Promise<RatedRole[]> {
  return tx.jobRole.findMany({ where: { orgId, id: { not: id } } })
}

function assertNameFree(others: RatedRole[], name: string): void {
  const holder = others.find((other) => sameName.compare(other.name, name) === 0)
  if (!holder) return
  const message = holder.archived
    ? `There is an archived role called ${holder.name}. Restore it, or choose another name.`
    : `There is already a role called ${holder.name}`
  throw conflict("role_name_taken", message, { fields: { name: message } })
}

export function createJobRole(
  ctx: Context,
  orgId: string,
  id: string,
  fields: z.output<typeof jobRoleFields>,
): Promise<RatedRole> {
  return transact(ctx, async (tx) => {
    await lockTeam(tx, orgId)
    const repeated = await tx.jobRole.findUnique({ where: { id } })
    if (repeated) return repeated

    const others = await otherRoles(tx, orgId, id)
    assertNameFree(others, fields.name)
    if (others.length >= MAX_JOB_ROLES) {
      throw conflict(
        "too_many_roles",
        `An organisation can have at most ${MAX_JOB_ROLES} job roles. Rename one that you no longer use.`,
      )
    }
    await announce(tx, { topics: ["jobRoles"], managersOf: orgId })
    return tx.jobRole.create({ data: { ...fields, id, orgId } })
  })
}

export function editJobRole(
  ctx: Context,
  orgId: string,
  id: string,
  change: z.output<typeof payrollRoutes.editJobRole.body>,
): Promise<RatedRole> {
  return transact(ctx, async (tx) => {
    await lockTeam(tx, orgId)
    const before = await tx.jobRole.findUniqueOrThrow({ where: { id } })
    if (change.name !== undefined && change.name !== before.name) {
      assertNameFree(await otherRoles(tx, orgId, id), change.name)
      await announce(tx, { topics: ["me", "shifts", "offers", "bookings"], membersOf: orgId })
    } else if (change.archived !== undefined && change.archived !== before.archived) {
      await announce(tx, { topics: ["me"], membersOf: orgId })
    }
    await announce(tx, { topics: ["jobRoles"], managersOf: orgId })
    return tx.jobRole.update({ where: { id }, data: change })
  })
}
