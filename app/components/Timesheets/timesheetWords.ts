import Ban from "lucide-react-native/icons/ban"

import { type StatusPill, TIMESHEET_PILLS } from "@/components/Shifts/statuses"
import { clockTimes } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet, Timesheet } from "@core/contract/timesheets"
import { formatMoney, formatRate, payFor } from "@core/rules/money"
import { counted, isolate } from "@core/rules/text"
import { dateIn, formatDay, formatMinutes, type Instant, minutesBetween } from "@core/rules/time"
import type { HoursState, TimesheetFlag } from "@core/rules/timesheets"

/** The claimed times, with their day when it is not the shift's. */
export function claimedTimes(
  { start, end }: { start: Instant; end: Instant },
  { date, timezone }: Shift,
): string {
  const times = clockTimes({ startsAt: start, endsAt: end }, timezone)
  const day = dateIn(start, timezone)
  return day === date ? times : `${times} (from ${formatDay(day)})`
}

/** "450 paid minutes at £12.50/h: £93.75". */
export function paySum(minutes: number, rate: number, currency: string): string {
  const pay = formatMoney(payFor(minutes, rate), currency)
  return `${counted(minutes, "paid minute")} at ${formatRate(rate, currency)}: ${pay}`
}

export function approvalOf({
  reviewerName,
  selfApproved,
  enteredByManager,
  corrections,
}: BareTimesheet): string {
  const by = reviewerName ? ` by ${isolate(reviewerName)}` : ""
  const approval = selfApproved
    ? `Self-approved${by}, as the only manager.`
    : `${enteredByManager ? "Entered and approved" : "Approved"}${by}.`
  return `${approval} ${corrections.length > 0 ? "The hours below are as corrected." : "These hours are locked."}`
}

export const DID_NOT_WORK_PILL: StatusPill = { label: "Did not work", tone: "grey", icon: Ban }

export function timesheetPill(timesheet: BareTimesheet): StatusPill {
  const pill = TIMESHEET_PILLS[timesheet.status]
  if (timesheet.didNotWorkAt) return DID_NOT_WORK_PILL
  if (timesheet.original) return { ...pill, label: "Corrected" }
  const isRepeat = timesheet.status === "submitted" && timesheet.resubmitted
  return isRepeat ? { ...pill, label: "Resubmitted" } : pill
}

export const HOURS_STATE_PILLS: Record<HoursState, StatusPill> = {
  upcoming: { label: "Not worked yet", tone: "blue" },
  missing: { label: "Missing", tone: "yellow" },
  submitted: TIMESHEET_PILLS.submitted,
  returned: TIMESHEET_PILLS.returned,
  approved: TIMESHEET_PILLS.approved,
  didNotWork: DID_NOT_WORK_PILL,
}

/** A short phrase for each of a timesheet's flags. */
export function flagPhrases({ flags, start, end, scheduledMinutes }: Timesheet): string[] {
  const phrases: Record<TimesheetFlag, () => string> = {
    longer: () =>
      `${formatMinutes(minutesBetween(start, end) - scheduledMinutes)} longer than scheduled`,
    outside: () => "Outside the shift's times",
    note: () => "Has a note",
    takenOff: () => "They were taken off the shift",
    cancelled: () => "The shift was cancelled",
    deleted: () => "Their account has been deleted",
  }
  // Hours that run over are outside the shift too, which need not be said twice.
  return flags
    .filter((flag) => flag !== "outside" || !flags.includes("longer"))
    .map((flag) => phrases[flag]())
}

/** "Ada, Gala dinner, Tue 2 Mar". */
export function whoseHours({ userName, shift }: { userName: string; shift: Shift }): string {
  return `${isolate(userName)}, ${shift.title}, ${formatDay(shift.date)}`
}
