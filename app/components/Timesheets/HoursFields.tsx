import type { ReactElement, ReactNode } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { TextField } from "@/components/Common/TextField"
import { Columns } from "@/components/Forms/Columns"
import { TimeFields } from "@/components/Forms/TimeFields"
import { readTimeTexts } from "@/components/Forms/timeTexts"
import { PayPanel } from "@/components/Shifts/PayPanel"
import type { Shift } from "@core/contract/shifts"
import { paidMinutesOf, workedSpan } from "@core/rules/hours"
import { formatMinutes } from "@core/rules/time"

import { hoursSchema, type HoursTexts } from "./hoursSchema"
import { claimedTimes, paySum } from "./timesheetWords"

interface HoursFieldsProps<Values extends HoursTexts, Output> {
  form: UseFormReturn<Values, unknown, Output>
  shift: Shift
  /** Absent while a typed rate cannot be read. */
  payRate: number | undefined
  now: number
  /** More fields that the pay depends on. */
  children?: ReactNode
}

/** The times, break and driving, and under them how they have been understood. */
export function HoursFields<Values extends HoursTexts, Output>({
  form,
  shift,
  payRate,
  now,
  children,
}: HoursFieldsProps<Values, Output>): ReactElement {
  // react-hook-form cannot name the fields of a form that is still generic.
  const { control } = form as unknown as UseFormReturn<HoursTexts>
  const texts = useWatch({ control }) as HoursTexts
  const times = readTimeTexts(texts, shift)
  const { data: claim, error: fault } = hoursSchema(shift, now).safeParse(texts)
  return (
    <>
      <TimeFields
        form={form}
        scheduled={shift}
        repeated={times && workedSpan(shift, times).repeated}
      />
      <Columns>
        <TextField
          control={control}
          name="breakMin"
          label="Unpaid break"
          hint="Minutes"
          placeholder="0"
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="drivingMin"
          label="Driving"
          hint="Minutes, if any"
          placeholder="0"
          inputMode="decimal"
        />
      </Columns>
      {children}
      {claim ? (
        <PayPanel
          label={`Paid time for ${claimedTimes(claim, shift)}`}
          figure={formatMinutes(paidMinutesOf(claim))}
          note={payRate === undefined ? "" : paySum(paidMinutesOf(claim), payRate, shift.currency)}
        />
      ) : (
        <PayPanel
          label="Paid time"
          figure="–"
          note={
            form.formState.isSubmitted ? "Check the marked field" : (fault.issues[0]?.message ?? "")
          }
        />
      )}
    </>
  )
}
