import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { AppText } from "@/components/Common/AppText"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { useQuestion } from "@/components/Forms/useQuestion"
import { useMembership } from "@/services/hooks/useMembership"
import { readWith } from "@core/contract/workFields"
import { formatAmount, rateQuestion, readRate } from "@core/rules/money"
import { formatDate } from "@core/rules/time"

import { FormDrawer } from "../../components/FormDrawer"
import { marginQuestion } from "../../services/marginQuestion"
import { useChargeRateQuery, useSetChargeRateMutation } from "../../services/payrollApi"
import { showRefusal } from "../../services/showRefusal"

interface ChargeRateFormProps {
  shift: { id: string; title: string; date: string; chargeRate: number | null }
  onClose: () => void
}

export function ChargeRateForm({ shift, onClose }: ChargeRateFormProps): ReactElement {
  const { currency } = useMembership()
  const params = { id: shift.id }
  const ratesQuery = useChargeRateQuery({ params })
  const [setChargeRate, saving] = useSetChargeRateMutation()
  const { askThen, questionSheet } = useQuestion()
  const form = useForm({
    resolver: zodResolver(z.object({ chargeRate: readWith((text) => readRate(text, currency)) })),
    defaultValues: {
      chargeRate: shift.chargeRate === null ? "" : formatAmount(shift.chargeRate, currency),
    },
  })
  const { errors, isDirty, isSubmitting } = form.formState

  async function save(chargeRate: number): Promise<void> {
    const { error } = await setChargeRate({ params, body: { chargeRate } })
    if (error) return showRefusal(form, error)
    onClose()
    showToast(`Charge rate saved for ${shift.title}`)
  }

  const check = form.handleSubmit(async ({ chargeRate }) => {
    const { data: rates, error } = ratesQuery.currentData ? ratesQuery : await ratesQuery.refetch()
    if (!rates) return showRefusal(form, error)
    const questions = [
      rateQuestion({ rate: chargeRate, defaultRate: rates.defaultChargeRate, currency }),
      marginQuestion(rates.payRate, chargeRate, currency),
    ]
    await askThen(questions, () => save(chargeRate))
  })

  return (
    <FormDrawer
      title={shift.chargeRate === null ? "Set charge rate" : "Change charge rate"}
      saveLabel="Save charge rate"
      state={{ errors, isDirty, isSubmitting: isSubmitting || saving.isLoading }}
      onSave={check}
      onClose={onClose}
    >
      <AppText size="large">
        {shift.title}, {formatDate(shift.date)}
      </AppText>
      <TextField
        control={form.control}
        name="chargeRate"
        label={`Charge rate (${currency} per hour)`}
        hint="For this shift only. Staff never see it."
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void check()}
      />
      {questionSheet}
    </FormDrawer>
  )
}
