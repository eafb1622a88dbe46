import type { ReactElement } from "react"
import type { UseFormReturn } from "react-hook-form"

import { ChoiceField } from "@/components/Common/ChoiceField"
import { TextField } from "@/components/Common/TextField"
import { Columns } from "@/components/Forms/Columns"
import type { JobRole } from "@core/contract/orgs"
import type { Shift } from "@core/contract/shifts"
import { formatAmount, readRate } from "@core/rules/money"
import { MAX_PLACES } from "@core/rules/shifts"

import { changesPay, type ShiftTexts, type ShiftValues } from "./shiftSchema"

interface ShiftPayFieldsProps {
  form: UseFormReturn<ShiftTexts, unknown, ShiftValues>
  texts: ShiftTexts
  roles: JobRole[]
  currency: string
  booked: number
  /** The shift being edited, if it has started. */
  started: Shift | undefined
}

/** The role, places and rate, and the reason that a started shift needs for a new role or rate. */
export function ShiftPayFields({
  form,
  texts,
  roles,
  currency,
  booked,
  started,
}: ShiftPayFieldsProps): ReactElement {
  const { control } = form
  const payRate = readRate(texts.payRate, currency).value

  /** The rate follows the role, unless the manager has typed one of their own. */
  function prefillRate(jobRoleId: string): void {
    const rateOf = (id: string): number | undefined =>
      roles.find((role) => role.id === id)?.defaultPayRate
    if (payRate !== undefined && payRate !== rateOf(texts.jobRoleId)) return
    form.setValue("payRate", formatAmount(rateOf(jobRoleId) ?? 0, currency), {
      shouldValidate: true,
    })
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="jobRoleId"
        label="Role"
        options={roles.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={prefillRate}
      />
      <Columns>
        <TextField
          control={control}
          name="places"
          label="Places"
          hint={`${Math.max(1, booked)} to ${MAX_PLACES}`}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          control={control}
          name="payRate"
          label="Pay rate"
          hint={`${currency} an hour`}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Columns>
      {started && changesPay(started, { payRate, jobRoleId: texts.jobRoleId }) && (
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="This shift has started. All of its hours that are not yet approved will be paid at this rate, and the people on it are told why."
          multiline
        />
      )}
    </>
  )
}
