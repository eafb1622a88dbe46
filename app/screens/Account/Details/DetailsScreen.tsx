import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import type { ScreenProps } from "@/screens/ScreenProps"
import { UnsavedGuard } from "@/screens/UnsavedGuard"
import { useEditMeMutation } from "@/services/api/accountApi"
import { useMe } from "@/services/hooks/useMe"
import { personName, phoneNumber } from "@core/contract/personFields"

const detailsForm = z.object({ name: personName, phone: phoneNumber })

export function DetailsScreen({ navigation }: ScreenProps<"Details">): ReactElement {
  const { user } = useMe()
  const [save, saving] = useEditMeMutation()
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsForm),
    defaultValues: { name: user.name, phone: user.phone ?? "" },
  })
  const submit = handleSubmit(async (body) => {
    if ((await save({ body })).error) return
    showToast("Details saved")
    navigation.goBack()
  })
  return (
    <Page>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional. Only managers see it, to reach you about a shift."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={saving.error} />
      <Button label="Save" busy={saving.isLoading} onPress={() => void submit()} />
      <UnsavedGuard when={formState.isDirty && !formState.isSubmitting} />
    </Page>
  )
}
