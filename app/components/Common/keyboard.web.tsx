import { Fragment, type ReactElement, type ReactNode } from "react"
import { ScrollView, View } from "react-native"

// A browser makes room for its own keyboard, so the web build leaves the library out.

export const KeyboardRoot = Fragment
export const FormScroll = ScrollView
export const OnKeyboard = View

interface AboveKeyboardProps {
  children: ReactNode
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>
}
