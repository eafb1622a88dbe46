import type { Membership } from "@core/contract/members"
import { TOPICS } from "@core/contract/socket"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { closeChats } from "../chat/chatRelease.service"
import { recordHistory } from "../history/history.service"
import type { Caller } from "../shared/caller.service"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { type Departure, releaseWork } from "../shifts/release.service"
import { hasManager } from "./managers.queries"
import { lockTeam } from "./memberLocks.queries"
import { eraseNames } from "./memberNames.service"

/** Call it under `lockTeam`, after a change that may have taken a manager away. */
export async function assertManagerRemains(tx: Tx, orgId: string): Promise<void> {
  if (await hasManager(tx, orgId)) return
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
    data: { active: false, leftAt: now, jobRoles: [] },
  })
  await endAccess(tx, now, departure)
  await announceMembership(tx, orgId, userId)
}

export function leave(ctx: Context, { userId }: Caller, orgId: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    await lockTeam(tx, orgId)
    const held = await tx.membership.findUniqueOrThrow({
      where: { orgId_userId: { orgId, userId } },
    })
    if (held.leftAt) return
    // Someone who was deactivated must not become a leaver, who may rejoin by code.
    if (!can(held, "org.leave")) throw wrongRole(held)
    const text = "Left the organisation"
    await recordHistory(tx, now, [{ orgId, actorId: userId, aboutUserId: userId, text }])
    await depart(tx, now, { orgId, userId, why: "left" })
    if (held.role === "manager") await assertManagerRemains(tx, orgId)
    await raiseAlerts(tx, now, {
      orgId,
      to: "managers",
      type: "left",
      refId: orgId,
      actorId: userId,
      text: `${isolate(held.displayName)} left the organisation`,
    })
  })
}

/** Ends every membership of a deleted account. Even a last manager may delete their account. */
export async function leaveEverywhere(tx: Tx, now: Date, userId: string): Promise<void> {
  const held = await tx.membership.findMany({ where: { userId }, orderBy: { orgId: "asc" } })
  for (const { orgId, leftAt } of held) {
    await lockTeam(tx, orgId)
    await eraseNames(tx, { orgId, userId })
    if (!leftAt) await depart(tx, now, { orgId, userId, why: "deleted" })
  }
}

/** Takes an organisation out of a former member's app. It does not let them rejoin by code. */
export function hideOrganisation(ctx: Context, userId: string, held: Membership): Promise<void> {
  const { orgId, orgName } = held
  if (held.active) throw conflict("still_active", `You are an active member of ${orgName}`)
  if (held.unsettled) {
    throw conflict("hours_unsettled", `You still have hours to submit or be approved at ${orgName}`)
  }
  return transact(ctx, async (tx) => {
    const { count } = await tx.membership.updateMany({
      where: { orgId, userId, active: false },
      data: { hidden: true },
    })
    if (count === 0) return
    await tx.notification.deleteMany({ where: { userId, orgId } })
    await announce(tx, { topics: ["me", "alerts"], userIds: [userId] })
  })
}
