import { type ReactElement, type ReactNode, type Ref, useId } from "react"
import { Platform, type TextInput, type TextInputProps } from "react-native"
import { YStack } from "tamagui"

import { AppText } from "./AppText"
import { FieldError } from "./FieldError"
import { Input } from "./Input"

export interface FieldProps extends TextInputProps {
  label: string
  hint?: string
  error?: string
  /** An icon button inside the box, at its right. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function Field({ label, hint, error, trailing, ...input }: FieldProps): ReactElement {
  const noteId = useId()
  const note = error ?? hint
  const describedBy =
    Platform.OS === "web"
      ? { "aria-invalid": Boolean(error), "aria-describedby": note ? noteId : undefined }
      : { accessibilityHint: note }
  return (
    <YStack gap={6}>
      <AppText bold size="large">
        {label}
      </AppText>
      <YStack>
        <Input
          aria-label={label}
          tall={input.multiline}
          locked={input.editable === false}
          invalid={Boolean(error)}
          iconAfter={Boolean(trailing)}
          {...describedBy}
          {...input}
        />
        {trailing && (
          <YStack position="absolute" right={0} bottom={0}>
            {trailing}
          </YStack>
        )}
      </YStack>
      <FieldError id={noteId} message={error} hint={hint} />
    </YStack>
  )
}
