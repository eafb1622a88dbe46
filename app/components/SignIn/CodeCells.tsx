import { type ReactElement, type Ref, useReducer, useState } from "react"
import { Platform, StyleSheet, TextInput, type TextStyle, View } from "react-native"

import { AppText } from "@/components/Common/AppText"
import { COLOURS, RADIUS, SPACE } from "@/tamagui.config"
import { CODE_DIGITS } from "@core/rules/codeAttempts"

const onWeb = Platform.OS === "web"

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
  return (
    <View {...(onWeb ? { dir: "ltr" } : { style: styles.leftToRight })}>
      <View aria-hidden testID="code-cells" style={styles.row}>
        {Array.from({ length: CODE_DIGITS }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              busy && styles.busy,
              invalid && styles.invalid,
              index === active && styles.active,
            ]}
          >
            <AppText bold fontSize={24} lineHeight={30} maxFontSizeMultiplier={1.5}>
              {digits[index] ?? ""}
            </AppText>
          </View>
        ))}
      </View>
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
        style={[StyleSheet.absoluteFill, styles.input, UNSEEN]}
      />
    </View>
  )
}

// A phone offers no paste menu on a field whose opacity is 0 or whose caret is hidden.
const UNSEEN = (
  onWeb ? { caretColor: "transparent", outlineStyle: "none" } : { opacity: 0.02 }
) as TextStyle

const styles = StyleSheet.create({
  leftToRight: onWeb ? {} : { direction: "ltr" },
  row: { flexDirection: "row", gap: SPACE.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: COLOURS.fieldBorder,
  },
  busy: { backgroundColor: COLOURS.sunken },
  invalid: { borderColor: COLOURS.danger, backgroundColor: COLOURS.dangerGround },
  active: { borderWidth: 2, borderColor: COLOURS.primary, backgroundColor: COLOURS.page },
  input: { color: "transparent", fontSize: 16 },
})
