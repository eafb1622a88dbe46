import { type ReactElement, type ReactNode, type Ref, useId } from "react"
import { Platform, type TextInput, type TextInputProps, type TextStyle } from "react-native"
import { YStack } from "tamagui"

import { COLOURS, FONTS, RADIUS, SPACE, textLength, TOUCH_TARGET } from "@/tamagui.config"

import { AppText } from "./AppText"
import { FieldError } from "./FieldError"
import { Input } from "./Input"

export const INPUT_STYLE: TextStyle = {
  minHeight: TOUCH_TARGET,
  paddingHorizontal: SPACE.md,
  paddingVertical: SPACE.sm,
  borderWidth: 1,
  borderRadius: RADIUS.sm,
  borderColor: COLOURS.fieldBorder,
  backgroundColor: COLOURS.page,
  color: COLOURS.ink,
  fontFamily: FONTS.body,
  fontSize: textLength(16),
}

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
