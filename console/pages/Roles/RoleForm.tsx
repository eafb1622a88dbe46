import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { useQuestion } from "@/components/Forms/useQuestion"
import { useMembership } from "@/services/hooks/useMembership"
import { changedOnly } from "@/utils/changedOnly"
import { jobRoleFields, type RatedRole } from "@core/contract/payroll"
import { readWith } from "@core/contract/workFields"
import { formatAmount, rateQuestion, readRate } from "@core/rules/money"

import { FormDrawer } from "../../components/FormDrawer"
import { marginQuestion } from "../../services/marginQuestion"
import { useCreateJobRoleMutation, useEditJobRoleMutation } from "../../services/payrollApi"
import { showRefusal } from "../../services/showRefusal"

interface RoleFormProps {
  /** Absent for a new role. */
  role?: RatedRole
  onClose: () => void
}

export function RoleForm({ role, onClose }: RoleFormProps): ReactElement {
  const { orgId, currency } = useMembership()
  const [createJobRole, creating] = useCreateJobRoleMutation()
  const [editJobRole, editing] = useEditJobRoleMutation()
  const { askThen, questionSheet } = useQuestion()
  const typed = (rate?: number | null): string => (rate == null ? "" : formatAmount(rate, currency))
  const form = useForm({
    resolver: zodResolver(
      jobRoleFields.extend({
        defaultPayRate: readWith((text) => readRate(text, currency)),
        chargeRate: readWith<number | null>((text) =>
          text.trim() ? readRate(text, currency) : { value: null },
        ),
      }),
    ),
    defaultValues: {
      name: role?.name ?? "",
      defaultPayRate: typed(role?.defaultPayRate),
      chargeRate: typed(role?.chargeRate),
    },
  })
  const { errors, isDirty, dirtyFields } = form.formState

  async function store(values: z.output<typeof jobRoleFields>): Promise<void> {
    const { error } = await (role
      ? editJobRole({ params: { id: role.id }, body: changedOnly(values, dirtyFields) })
      : createJobRole({ params: { id: orgId }, body: values }))
    if (error) return showRefusal(form, error)
    onClose()
    showToast(`${values.name} saved`)
  }

  const submit = form.handleSubmit((values) => {
    const { defaultPayRate, chargeRate } = values
    const questions = [
      rateQuestion({ rate: defaultPayRate, defaultRate: role?.defaultPayRate, currency }),
      chargeRate !== null &&
        rateQuestion({ rate: chargeRate, defaultRate: role?.chargeRate, currency }),
      (dirtyFields.defaultPayRate || dirtyFields.chargeRate) &&
        marginQuestion(defaultPayRate, chargeRate, currency),
    ]
    askThen(questions, () => store(values))
  })
  const isSubmitting = creating.isLoading || editing.isLoading
  const save = (): void => void (isSubmitting || submit())
  const field = { control: form.control, onSubmitEditing: save }

  return (
    <FormDrawer
      title={role ? "Edit job role" : "New job role"}
      saveLabel="Save role"
      state={{ errors, isDirty, isSubmitting }}
      onSave={save}
      onClose={onClose}
    >
      <TextField {...field} name="name" label="Role name" autoFocus />
      <TextField
        {...field}
        name="defaultPayRate"
        label={`Pay rate (${currency} per hour)`}
        hint="What staff earn. It fills in the rate of each new shift."
        inputMode="decimal"
      />
      <TextField
        {...field}
        name="chargeRate"
        label={`Charge rate (${currency} per hour)`}
        hint="Optional. What the client pays, for working out profit. Staff never see it."
        inputMode="decimal"
      />
      {questionSheet}
    </FormDrawer>
  )
}
