import type { Outstanding, RangeTotals } from "@core/contract/payroll"
import { formatMoney } from "@core/rules/money"
import { counted } from "@core/rules/text"

const WAITING_FOR: Record<keyof Outstanding, string> = {
  submitted: "to approve",
  returned: "returned",
  missing: "missing",
  upcoming: "not worked yet",
}

/** Such as "2 to approve" and "1 missing". Empty when every timesheet is approved. */
export function outstandingParts(
  outstanding: Outstanding,
): { state: keyof Outstanding; label: string }[] {
  return (Object.keys(WAITING_FOR) as (keyof Outstanding)[])
    .filter((kind) => outstanding[kind] > 0)
    .map((kind) => ({ state: kind, label: `${outstanding[kind]} ${WAITING_FOR[kind]}` }))
}

/** Why a range's approved hours may still grow. */
export function hoursCaveats({ outstanding }: RangeTotals, rangeIsOver: boolean): string[] {
  const count = Object.values(outstanding).reduce((sum, each) => sum + each, 0)
  if (count === 0) return rangeIsOver ? [] : ["This range has not ended."]
  const timesheets = counted(count, "timesheet is", "timesheets are")
  return [`${timesheets} not counted.`]
}

export function chargeCaveats(
  { unratedJobs, unratedPay }: RangeTotals,
  currency: string,
): string[] {
  if (unratedJobs === 0) return []
  const shifts = counted(unratedJobs, "shift has", "shifts have")
  const pay = formatMoney(unratedPay, currency)
  const leftOut = unratedPay > 0 ? `, so charge and margin leave out work that paid ${pay}` : ""
  return [`${shifts} no charge rate${leftOut}.`]
}
