import type { PayRunTotals } from "@core/contract/payroll"
import { counted } from "@core/rules/text"
import { formatDate } from "@core/rules/time"

export function periodName({ from, to }: { from: string | null; to: string }): string {
  return from ? `${formatDate(from)} to ${formatDate(to)}` : `Late hours up to ${formatDate(to)}`
}

/** "12 timesheets (2 approved late), 1 correction". */
export function contentsOf({ timesheets, late, corrections }: PayRunTotals): string {
  const whole = `${counted(timesheets, "timesheet")}${late > 0 ? ` (${late} approved late)` : ""}`
  return corrections > 0 ? `${whole}, ${counted(corrections, "correction")}` : whole
}
