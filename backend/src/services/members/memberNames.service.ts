import { DELETED_USER } from "@core/rules/chat"
import { displayNamesFor, nameKeyOf } from "@core/rules/namesakes"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { lockTeam } from "./memberLocks.queries"

/** What a membership holds once nothing in it may identify a deleted account. */
export const ERASED_NAMES = {
  name: DELETED_USER,
  displayName: DELETED_USER,
  nameKey: "",
  payrollId: null,
}

/** Makes open apps reload everything that names a member. */
async function announceNames(tx: Tx, orgId: string, userIds: string[]): Promise<void> {
  await announce(tx, {
    topics: ["members", "shifts", "bookings", "timesheets", "conversations"],
    managersOf: orgId,
  })
  await announce(tx, { topics: ["me"], userIds })
}

/** Leavers count too, because their names stay on timesheets and in History. */
async function numberNamesakes(tx: Tx, orgId: string, nameKey: string): Promise<string[]> {
  const namesakes = await tx.membership.findMany({
    where: { orgId, nameKey, user: { deletedAt: null } },
    orderBy: [{ joinedAt: "asc" }, { userId: "asc" }],
    select: { userId: true, name: true, displayName: true },
  })
  const displayNames = displayNamesFor(namesakes)
  const changed: string[] = []
  for (const [at, { userId, displayName }] of namesakes.entries()) {
    if (displayNames[at] === displayName) continue
    await tx.membership.update({
      where: { orgId_userId: { orgId, userId } },
      data: { displayName: displayNames[at] },
    })
    changed.push(userId)
  }
  return changed
}

/** Sets the organisation's name for a member. Call it under `lockTeam`. */
export async function nameMember(tx: Tx, { orgId, userId }: Actor, name: string): Promise<void> {
  const where = { orgId_userId: { orgId, userId } }
  const before = await tx.membership.findUniqueOrThrow({ where })
  const isNew = before.displayName === ""
  if (before.name === name && !isNew) return

  const nameKey = nameKeyOf(name)
  const sameKey = nameKey === before.nameKey
  // Mending a capital or an accent keeps the person's number.
  await tx.membership.update({
    where,
    data: { name, nameKey, displayName: sameKey ? before.displayName : "" },
  })
  const changed = await numberNamesakes(tx, orgId, nameKey)
  if (!isNew && !sameKey) changed.push(...(await numberNamesakes(tx, orgId, before.nameKey)))
  if (!isNew || changed.length > 1) await announceNames(tx, orgId, changed)
}

/**
 * Call it when an account's name is set. An organisation keeps the name that it has for the
 * person, so only those that have none take this one.
 */
export async function fillMissingNames(tx: Tx, userId: string, name: string): Promise<void> {
  const unnamed = await tx.membership.findMany({
    where: { userId, name: "" },
    orderBy: { orgId: "asc" },
  })
  for (const { orgId } of unnamed) {
    await lockTeam(tx, orgId)
    await nameMember(tx, { orgId, userId }, name)
  }
}

/**
 * For a deleted account, under `lockTeam`. The name and payroll ID stay only where the organisation
 * keeps hours that they are paid by.
 */
export async function eraseNames(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  const where = { orgId_userId: { orgId, userId } }
  const { name, nameKey } = await tx.membership.findUniqueOrThrow({ where })
  const keptHours = await tx.timesheet.findFirst({
    where: { userId, orgId, status: { in: ["submitted", "approved"] } },
    select: { id: true },
  })
  const data = keptHours ? { displayName: name || DELETED_USER, nameKey: "" } : ERASED_NAMES
  await tx.membership.update({ where, data })
  await announceNames(tx, orgId, await numberNamesakes(tx, orgId, nameKey))
}
