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
import { useMembership } from "@/services/hooks/useMembership"
import { changedOnly } from "@/utils/changedOnly"
import type { Membership } from "@core/contract/members"
import { personName, phoneNumber } from "@core/contract/personFields"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

const detailsForm = z.object({ name: personName, phone: phoneNumber })

function nameHint(membership: Membership): string {
  const how = can(membership, "team.manage")
    ? "You can change that in Team."
    : "A manager can change that."
  return `${membership.orgName} lists and pays you as ${isolate(membership.knownAs)}. ${how}`
}

export function DetailsScreen({ navigation }: ScreenProps<"Details">): ReactElement {
  const { user } = useMe()
  const membership = useMembership()
  const [save, saving] = useEditMeMutation()
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsForm),
    values: { name: user.name, phone: user.phone ?? "" },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { isDirty, isSubmitting, dirtyFields } = formState
  const submit = handleSubmit(async (values) => {
    if ((await save({ body: changedOnly(values, dirtyFields) })).error) return
    showToast("Details saved")
    navigation.goBack()
  })
  return (
    <Page>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint={user.name ? nameHint(membership) : undefined}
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
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Page>
  )
}
