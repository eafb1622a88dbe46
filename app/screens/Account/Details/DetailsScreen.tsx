import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { showToast } from "@/components/Common/Toasts"
import type { ScreenProps } from "@/screens/ScreenProps"
import { UnsavedGuard } from "@/screens/UnsavedGuard"
import { useEditMeMutation } from "@/services/api/accountApi"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { changedOnly } from "@/utils/changedOnly"
import type { Membership } from "@core/contract/members"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import { OwnDetailsFields } from "./OwnDetailsFields"
import { useOwnDetailsForm } from "./useOwnDetailsForm"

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
  const form = useOwnDetailsForm()
  const { isDirty, isSubmitting, dirtyFields } = form.formState
  const submit = form.handleSubmit(async (values) => {
    if ((await save({ body: changedOnly(values, dirtyFields) })).error) return
    showToast("Details saved")
    navigation.goBack()
  })
  return (
    <Page>
      <OwnDetailsFields
        form={form}
        nameLabel="Name"
        nameHint={user.name ? nameHint(membership) : undefined}
        onSubmit={() => void submit()}
      />
      <FailureNotice error={saving.error} />
      <Button label="Save" busy={saving.isLoading} onPress={() => void submit()} />
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Page>
  )
}
