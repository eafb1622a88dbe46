import { type ReactElement, type Ref, useReducer, useState } from "react"
import { Platform, TextInput, type TextStyle } from "react-native"
import { styled, XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { CODE_DIGITS } from "@core/rules/codeAttempts"

const onWeb = Platform.OS === "web"

const Cell = styled(YStack, {
  flex: 1,
  minHeight: 56,
  alignItems: "center",
  justifyContent: "center",
  borderWidth: 1,
  borderRadius: "$sm",
  borderColor: "$fieldBorder",
  variants: {
    state: {
      busy: { backgroundColor: "$sunken" },
      invalid: { borderColor: "$danger", backgroundColor: "$dangerGround" },
      active: { borderWidth: 2, borderColor: "$primary", backgroundColor: "$page" },
    },
  } as const,
})

const INVISIBLE_INPUT = {
  position: "absolute",
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  color: "transparent",
  fontSize: 16,
  // A phone offers no paste menu on a field whose opacity is 0 or whose caret is hidden.
  ...(onWeb ? { caretColor: "transparent", outlineStyle: "none" } : { opacity: 0.02 }),
} as TextStyle

interface CodeCellsProps {
  ref: Ref<TextInput>
  digits: string
  onChangeText: (text: string) => void
  onSubmit: () => void
  invalid: boolean
  busy: boolean
  /** The id of the text that says how the last try went. */
  describedBy: string
}

/**
 * One real input, lying unseen over six drawn cells. It has no `maxLength`, which would cut a
 * spaced paste short, and stays editable while busy, or the keyboard would close.
 */
export function CodeCells({
  ref,
  digits,
  onChangeText,
  onSubmit,
  invalid,
  busy,
  describedBy,
}: CodeCellsProps): ReactElement {
  const [focused, setFocused] = useState(false)
  // A render puts the unseen caret back at the end, where the cells show it.
  const [, returnCaret] = useReducer((renders: number) => renders + 1, 0)
  const active = focused && !busy ? Math.min(digits.length, CODE_DIGITS - 1) : -1
  const restingState = invalid ? "invalid" : busy ? "busy" : undefined
  return (
    <YStack {...(onWeb ? { dir: "ltr" } : { direction: "ltr" })}>
      <XStack aria-hidden testID="code-cells" gap="$sm">
        {Array.from({ length: CODE_DIGITS }, (_, index) => (
          <Cell key={index} state={index === active ? "active" : restingState}>
            <AppText bold fontSize={24} lineHeight={30} maxFontSizeMultiplier={1.5}>
              {digits[index] ?? ""}
            </AppText>
          </Cell>
        ))}
      </XStack>
      <TextInput
        ref={ref}
        aria-label="Six-digit code"
        {...(onWeb ? { "aria-invalid": invalid, "aria-describedby": describedBy } : {})}
        value={digits}
        selection={{ start: digits.length, end: digits.length }}
        onSelectionChange={({ nativeEvent }) => {
          if (nativeEvent.selection.end < digits.length) returnCaret()
        }}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        {...(onWeb ? { blurOnSubmit: false } : { submitBehavior: "submit" })}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCorrect={false}
        inputMode="numeric"
        textContentType="oneTimeCode"
        autoComplete={Platform.OS === "android" ? "email-otp" : "one-time-code"}
        selectionColor="transparent"
        style={INVISIBLE_INPUT}
      />
    </YStack>
  )
}
