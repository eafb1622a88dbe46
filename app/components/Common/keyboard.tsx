import type { ReactElement, ReactNode } from "react"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller"

export const KeyboardRoot = KeyboardProvider

/** Scrolls the focused field to `bottomOffset` above the keyboard. */
export const FormScroll = KeyboardAwareScrollView

/** Rides on top of the keyboard. */
export const OnKeyboard = KeyboardStickyView

interface AboveKeyboardProps {
  enabled?: boolean
  /** Padding at its foot that the keyboard may cover. */
  spare?: number
  children: ReactNode
}

/** Fills the screen, and shrinks to the part that the keyboard leaves free. */
export function AboveKeyboard({ enabled, spare = 0, children }: AboveKeyboardProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={enabled}
      keyboardVerticalOffset={-spare}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
