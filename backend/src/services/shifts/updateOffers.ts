import { hasEnded } from "@core/rules/shifts"

import type { Tx } from "../../database/client"
import { raiseAlerts } from "../alerts/alerts.service"
import { alertAbout } from "./shiftAlerts"
import type { ShiftEdit } from "./shiftEditFacts"
import { changesBetween } from "./shiftWording"

/** Closes the offers of people who lack the shift's new role, and tells those whose were open. */
async function withdrawFromOldRole(
  tx: Tx,
  now: Date,
  { after, actorId, headline }: ShiftEdit,
): Promise<void> {
  const { id: shiftId, orgId, jobRoleId, jobRoleName } = after
  const lacksRole = {
    shiftId,
    user: { memberships: { none: { orgId, jobRoles: { has: jobRoleId } } } },
  }
  const data = { status: "withdrawn", closedBy: "ineligible" } as const
  const open = await tx.offer.updateManyAndReturn({
    where: { ...lacksRole, status: { in: ["pending", "available"] } },
    data,
    select: { userId: true },
  })
  await tx.offer.updateMany({
    where: { ...lacksRole, closedBy: { in: ["filled", "ended", "passedOver"] } },
    data,
  })
  await raiseAlerts(tx, now, {
    orgId,
    to: open.map(({ userId }) => userId),
    type: "offerWithdrawn",
    refId: orgId,
    text: `${headline} It is now for the ${jobRoleName} role, so your offer has been withdrawn.`,
    actorId,
  })
}

/** People answered the old terms, so they are asked again before anyone is confirmed on new ones. */
export async function updateOffers(tx: Tx, now: Date, edit: ShiftEdit): Promise<void> {
  const { before, after, actorId, headline } = edit
  const shiftId = after.id
  if (after.jobRoleId !== before.jobRoleId) await withdrawFromOldRole(tx, now, edit)
  await tx.offer.updateMany({ where: { shiftId, status: "declined" }, data: { outdated: true } })
  if (hasEnded(after, now)) return
  const asked = await tx.offer.updateManyAndReturn({
    where: { shiftId, status: "available" },
    data: { status: "pending", respondedAt: null },
    select: { userId: true },
  })
  const changes = changesBetween(before, after)
  if (after.mode !== before.mode) changes.push("Places now go to the first to accept.")
  await alertAbout(tx, now, after, {
    to: asked.map(({ userId }) => userId),
    type: "changed",
    text: [headline, ...changes, "Please answer again."].join(" "),
    actorId,
  })
}
