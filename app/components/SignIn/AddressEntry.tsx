import { type ReactElement, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import type { Failure } from "@/services/api/failure"
import type { Attempt } from "@/services/session/awaitCode"
import { addressForm } from "@core/contract/signInFields"

import { EmailField } from "./EmailField"
import { failureTitle } from "./failureTitle"

interface AddressEntryProps {
  label?: string
  initialEmail?: string
  /** A failure from a later step that is about the address. */
  initialFailure?: Failure
  onSend: (email: string) => Attempt
}

/** The address step of every flow that mails a code. */
export function AddressEntry({
  label = "Email",
  initialEmail = "",
  initialFailure,
  onSend,
}: AddressEntryProps): ReactElement {
  const [failure, setFailure] = useState(initialFailure)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { email: initialEmail },
  })
  const send = handleSubmit(async ({ email }) => {
    setFailure(undefined)
    setFailure(await onSend(email))
  })
  const submit = (): void => {
    if (!formState.isSubmitting) void send()
  }
  const fieldFault = failure?.details?.fields?.email

  return (
    <YStack gap="$xl">
      <EmailField
        control={control}
        label={label}
        error={fieldFault}
        autoComplete="email"
        textContentType="emailAddress"
        enterKeyHint="send"
        onChangeText={() => setFailure(undefined)}
        onSubmitEditing={submit}
      />
      {failure && !fieldFault && (
        <Notice tone="error" title={failureTitle(failure)} message={failure.message} />
      )}
      <Button label="Send code" busy={formState.isSubmitting} onPress={submit} />
    </YStack>
  )
}
