import { Fragment, type ReactElement, type ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { YStack } from "tamagui"

// A browser makes room for its own keyboard, so the web build leaves the library out.

export const KeyboardRoot = Fragment
export const FormScroll = ScrollView
export const OnKeyboard = View

interface AboveKeyboardProps {
  children: ReactNode
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactElement {
  return <YStack flex={1}>{children}</YStack>
}
