import { type ReactElement, type ReactNode, type Ref, useId } from "react"
import { Platform, TextInput, type TextInputProps, type TextStyle } from "react-native"
import { YStack } from "tamagui"

import { COLOURS, FONTS, RADIUS, SPACE, textLength, TOUCH_TARGET } from "@/tamagui.config"

import { AppText } from "./AppText"
import { FieldError } from "./FieldError"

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

export function Field({ label, hint, error, trailing, style, ...input }: FieldProps): ReactElement {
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
        <TextInput
          aria-label={label}
          placeholderTextColor={COLOURS.quiet}
          {...describedBy}
          {...input}
          style={[
            INPUT_STYLE,
            input.multiline && { minHeight: 2 * TOUCH_TARGET, textAlignVertical: "top" },
            input.editable === false && { backgroundColor: COLOURS.sunken },
            Boolean(error) && { borderColor: COLOURS.danger, borderWidth: 2 },
            Boolean(trailing) && { paddingRight: TOUCH_TARGET },
            style,
          ]}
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
