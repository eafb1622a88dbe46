import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller"

export const KeyboardRoot = KeyboardProvider

interface AboveKeyboardProps {
  children: ReactNode
}

/** Fills the screen, and shrinks to the part that the keyboard leaves free. */
export function AboveKeyboard({ children }: AboveKeyboardProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}
