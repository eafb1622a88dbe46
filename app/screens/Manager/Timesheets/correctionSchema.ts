import { z } from "zod"

import {
  type Claim,
  hoursSchema,
  type HoursTexts,
  hoursTextsOf,
} from "@/components/Timesheets/hoursSchema"
import type { BodyOf } from "@core/contract/route"
import type { Shift } from "@core/contract/shifts"
import { correctionReason, type Timesheet, type timesheetRoutes } from "@core/contract/timesheets"
import { readWith } from "@core/contract/workFields"
import { formatAmount, readRate } from "@core/rules/money"

export type CorrectionTexts = HoursTexts & Record<"payRate" | "reason", string>
export type Corrected = Claim & { payRate: number; reason: string }

export function correctionTextsOf(timesheet: Timesheet): CorrectionTexts {
  const { shift, payRate } = timesheet
  return {
    ...hoursTextsOf({ shift, timesheet }),
    payRate: formatAmount(payRate, shift.currency),
    reason: "",
  }
}

export function correctionSchema(shift: Shift, now: number): z.ZodType<Corrected, CorrectionTexts> {
  return z.intersection(
    hoursSchema(shift, now),
    z.object({
      payRate: readWith((typed) => readRate(typed, shift.currency)),
      reason: correctionReason,
    }),
  )
}

/** Only what was edited, so that a correction never undoes another manager's to a different figure. */
export function correctionBody(
  { start, end, breakMin, drivingMin, payRate, reason }: Corrected,
  edited: string[],
): BodyOf<typeof timesheetRoutes.correctTimesheet> {
  return {
    reason,
    ...(edited.some((name) => /^(start|end)/.test(name)) && { start, end }),
    ...(edited.includes("breakMin") && { breakMin }),
    ...(edited.includes("drivingMin") && { drivingMin }),
    ...(edited.includes("payRate") && { payRate }),
  }
}
