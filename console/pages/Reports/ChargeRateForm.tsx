import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { AppText } from "@/components/Common/AppText"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { useMembership } from "@/services/hooks/useMembership"
import type { ShiftProfit } from "@core/contract/payroll"
import { readWith } from "@core/contract/workFields"
import { readRate } from "@core/rules/money"
import { formatDate } from "@core/rules/time"

import { FormDrawer } from "../../components/FormDrawer"
import { useSetChargeRateMutation } from "../../services/payrollApi"
import { showRefusal } from "../../services/showRefusal"

interface ChargeRateFormProps {
  shift: ShiftProfit
  onClose: () => void
}

export function ChargeRateForm({ shift, onClose }: ChargeRateFormProps): ReactElement {
  const { currency } = useMembership()
  const [setChargeRate] = useSetChargeRateMutation()
  const form = useForm({
    resolver: zodResolver(z.object({ chargeRate: readWith((text) => readRate(text, currency)) })),
    defaultValues: { chargeRate: "" },
  })
  const { errors, isDirty, isSubmitting } = form.formState

  const save = form.handleSubmit(async (body) => {
    const { error } = await setChargeRate({ params: { id: shift.id }, body })
    if (error) return showRefusal(form, error)
    onClose()
    showToast("Charge rate saved")
  })

  return (
    <FormDrawer
      title="Set charge rate"
      saveLabel="Save charge rate"
      state={{ errors, isDirty, isSubmitting }}
      onSave={save}
      onClose={onClose}
    >
      <AppText size="large">
        {shift.title}, {shift.roleName}, {formatDate(shift.date)}
      </AppText>
      <TextField
        control={form.control}
        name="chargeRate"
        label={`Charge rate (${currency} per hour)`}
        hint="For this shift only. Once saved, it cannot be changed."
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </FormDrawer>
  )
}
