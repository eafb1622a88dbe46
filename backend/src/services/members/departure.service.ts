import { TOPICS } from "@core/contract/socket"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { closeChats } from "../chat/chatRelease.service"
import type { Caller } from "../shared/caller.service"
import { transact } from "../shared/transaction"
import { type Departure, releaseWork } from "../shifts/release.service"
import { lockTeam } from "./memberLocks.queries"

export { lockTeam }

/** Call it under `lockTeam`, after a change that may have taken a manager away. */
export async function assertManagerRemains(tx: Tx, orgId: string): Promise<void> {
  if (await tx.membership.findFirst({ where: { orgId, role: "manager", active: true } })) return
  throw conflict("last_manager", "An organisation needs a manager. Make someone else one first.")
}

/** Makes the person's open apps reload everything, and their managers' apps reload the team. */
export async function announceMembership(tx: Tx, orgId: string, userId: string): Promise<void> {
  await announce(tx, { topics: [...TOPICS], userIds: [userId] })
  await announce(tx, { topics: ["members", "timesheets"], managersOf: orgId })
}

/** Frees the work and closes the conversations of a membership that has stopped being active. */
export async function endAccess(tx: Tx, now: Date, departure: Departure): Promise<void> {
  await releaseWork(tx, now, departure)
  await closeChats(tx, departure)
}

async function depart(tx: Tx, now: Date, departure: Departure): Promise<void> {
  const { orgId, userId } = departure
  await tx.membership.update({
    where: { orgId_userId: { orgId, userId } },
    data: { active: false, leftAt: now, jobRoles: [], nameKey: "" },
  })
  await endAccess(tx, now, departure)
  await announceMembership(tx, orgId, userId)
}

export function leave(ctx: Context, { userId, user }: Caller, orgId: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    await lockTeam(tx, orgId)
    // Someone deactivated a moment ago must not become a leaver, who may rejoin by code.
    const held = await tx.membership.findFirst({ where: { orgId, userId, active: true } })
    if (!held) return
    await depart(tx, now, { orgId, userId, why: "left" })
    if (held.role === "manager") await assertManagerRemains(tx, orgId)
    await raiseAlerts(tx, now, {
      orgId,
      to: "managers",
      type: "left",
      refId: orgId,
      actorId: userId,
      text: `${shownName(user.name)} left the organisation`,
    })
  })
}

/** Ends every membership of a deleted account. Even a last manager may delete their account. */
export async function leaveEverywhere(tx: Tx, now: Date, userId: string): Promise<void> {
  const held = await tx.membership.findMany({
    where: { userId, leftAt: null },
    orderBy: { orgId: "asc" },
  })
  for (const { orgId } of held) {
    await lockTeam(tx, orgId)
    await depart(tx, now, { orgId, userId, why: "deleted" })
  }
}
