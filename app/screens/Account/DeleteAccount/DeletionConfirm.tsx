import { type ReactElement, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { TextField } from "@/components/Common/TextField"
import type { Failure } from "@/services/api/failure"
import type { Attempt } from "@/services/session/awaitCode"
import { deletionForm } from "@core/contract/account"

interface DeletionConfirmProps {
  onDelete: (confirm: string) => Attempt
}

export function DeletionConfirm({ onDelete }: DeletionConfirmProps): ReactElement {
  const [failure, setFailure] = useState<Failure>()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deletionForm),
    defaultValues: { confirm: "" },
  })
  const submit = handleSubmit(async ({ confirm }) => {
    setFailure(undefined)
    setFailure(await onDelete(confirm))
  })
  return (
    <YStack gap="$lg">
      <TextField
        control={control}
        name="confirm"
        label="Type DELETE to confirm"
        hint="This cannot be undone. Signing in again starts a new, empty account."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FailureNotice error={failure} />
      <Button
        kind="danger"
        label="Delete my account"
        disabled={!formState.isValid}
        busy={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </YStack>
  )
}
