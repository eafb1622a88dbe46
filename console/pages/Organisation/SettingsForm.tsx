import { type ReactElement, useEffect } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { FormProvider, useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { showToast } from "@/components/Common/Toasts"
import { changedOnly } from "@/utils/changedOnly"
import { orgFields, type OrgSettings } from "@core/contract/orgs"

import { FormRefusal } from "../../components/FormRefusal"
import { useUnsaved } from "../../navigation/unsaved"
import { useEditOrgMutation } from "../../services/payrollApi"
import { showRefusal } from "../../services/showRefusal"
import { OrgFields } from "./OrgFields"

interface SettingsFormProps {
  org: OrgSettings
}

export function SettingsForm({ org }: SettingsFormProps): ReactElement {
  const [editOrg] = useEditOrgMutation()
  const { name, timezone, currency, currencyFixed } = org
  const form = useForm({
    resolver: zodResolver(orgFields),
    values: { name, timezone, currency },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { errors, isSubmitting, isDirty, dirtyFields } = form.formState
  useUnsaved(isDirty)

  // Once the list is locked, an unsaved choice in it could not be taken back by hand.
  const { resetField } = form
  useEffect(() => {
    if (currencyFixed) resetField("currency", { keepError: true })
  }, [currencyFixed, resetField])

  const submit = form.handleSubmit(async (values) => {
    const body = changedOnly(values, dirtyFields)
    const { data, error } = await editOrg({ params: { id: org.id }, body })
    if (!data) return showRefusal(form, error)
    form.reset(orgFields.parse(data), { keepDirtyValues: false, keepErrors: false })
    showToast("Saved")
  })

  return (
    <YStack gap="$lg">
      <FormProvider {...form}>
        <OrgFields currencyFixed={currencyFixed} onSubmit={submit} />
      </FormProvider>
      <FormRefusal errors={errors} />
      <Button compact label="Save changes" busy={isSubmitting} onPress={submit} />
    </YStack>
  )
}
