import { ALERT_KINDS, type AlertType } from "@core/rules/alertKinds"
import { isolate } from "@core/rules/text"
import { remindersDue } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, forbidden, type Refusal } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { recordHistory } from "../history/history.service"
import { isSoleManager } from "../members/managers.queries"
import type { Actor } from "../shared/actor"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"
import { actorName } from "./personNames.queries"
import { type BareTimesheetRow, readBareTimesheet } from "./timesheets.queries"

export function timesheetLocked(): Refusal {
  return conflict(
    "locked",
    "These hours have been approved, so only a manager's correction can change them",
  )
}

export async function refuseOwnHours(tx: Tx, actor: Actor, workerId: string): Promise<void> {
  if (workerId === actor.userId && !(await isSoleManager(tx, actor))) {
    throw forbidden("own_hours", "Another manager must review your own hours")
  }
}

export async function lockTimesheet(
  tx: Tx,
  now: Date,
  id: string,
): Promise<{ shift: ShiftRow; timesheet: BareTimesheetRow }> {
  const { shiftId } = await readBareTimesheet(tx, id)
  return { shift: await lockShift(tx, now, shiftId), timesheet: await readBareTimesheet(tx, id) }
}

/** Makes a booking's hours due again. A reminder whose time passed while they were in is not sent. */
export async function reopenHours(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  bookingId: string,
): Promise<void> {
  await tx.booking.update({
    where: { id: bookingId },
    data: { hoursIn: false, didNotWorkAt: null, remindersSent: remindersDue(shift, now) },
  })
}

function announceHours(tx: Tx, orgId: string, userIds: string[]): Promise<void> {
  return announce(tx, { topics: ["timesheets", "bookings", "offers"], managersOf: orgId, userIds })
}

export interface HoursEvent {
  /** Whose hours they are. */
  userId: string
  shift: ShiftRow
  bookingId: string
  timesheetId?: string | undefined
  /** For the history, as `recordHistory` takes them. */
  text: string
  reason?: string | undefined
  /** What the worker is told, after the name of the manager who acted. */
  alert?: { type: AlertType; text: string }
}

/** Writes changes to the history, alerts each worker who did not make them, and tells open apps. */
export async function reportHours(
  tx: Tx,
  now: Date,
  actor: Actor,
  events: HoursEvent[],
): Promise<void> {
  if (events.length === 0) return
  const { orgId, userId: actorId } = actor
  await recordHistory(
    tx,
    now,
    events.map(({ userId, shift, timesheetId, text, reason }) => ({
      orgId,
      actorId,
      aboutUserId: userId,
      shiftId: shift.id,
      timesheetId,
      text,
      reason,
    })),
  )
  let name: string | undefined
  for (const { userId, shift, bookingId, timesheetId = bookingId, alert } of events) {
    if (!alert || userId === actorId) continue
    name ??= isolate(await actorName(tx, actor))
    await raiseAlerts(tx, now, {
      orgId,
      to: [userId],
      type: alert.type,
      refId: ALERT_KINDS[alert.type].ref === "timesheet" ? timesheetId : bookingId,
      text: `${name} ${alert.text}`,
      actorId,
      shiftId: shift.id,
      bookingId,
    })
  }
  await announceHours(tx, orgId, [...new Set(events.map(({ userId }) => userId))])
}
