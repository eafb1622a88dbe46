import { clockTimes } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet } from "@core/contract/timesheets"
import { formatMoney, formatRate, payFor } from "@core/rules/money"
import { counted } from "@core/rules/text"
import { dateIn, formatDay, type Instant } from "@core/rules/time"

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

export function approvalOf({ reviewerName, selfApproved }: BareTimesheet): string {
  const by = reviewerName ? ` by ${reviewerName}` : ""
  return selfApproved
    ? `Self-approved${by}, as the only manager. These hours are locked.`
    : `Approved${by}. These hours are locked.`
}
