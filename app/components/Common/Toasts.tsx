import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Bell from "lucide-react-native/icons/bell"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { XStack } from "tamagui"

import { CARD_SHADOW, HEADER_HEIGHT, SPACE } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { useAnnouncement } from "./useAnnouncement"

const KINDS = {
  success: { icon: CircleCheck, colour: "greenInk" },
  error: { icon: CircleX, colour: "danger" },
  info: { icon: Bell, colour: "bar" },
} as const

type ToastKind = keyof typeof KINDS

/** For news that may pass unread. Anything that needs dealing with is a Notice. */
export function showToast(message: string, kind: ToastKind = "success"): void {
  Toast.show({ type: "card", text1: message, props: { kind } })
}

export function hideToast(): void {
  Toast.hide()
}

interface ToastCardProps {
  message: string | undefined
  kind: ToastKind
}

function ToastCard({ message, kind }: ToastCardProps): ReactElement {
  useAnnouncement(message)
  return (
    <View role="status" aria-live="polite" style={styles.holder}>
      {message ? (
        <XStack
          flexShrink={1}
          alignItems="center"
          gap="$sm"
          paddingVertical="$md"
          paddingHorizontal="$lg"
          borderRadius="$xl"
          borderWidth={1}
          borderColor="$divider"
          backgroundColor="$page"
          boxShadow={CARD_SHADOW}
        >
          <Icon of={KINDS[kind].icon} colour={KINDS[kind].colour} />
          <AppText bold>{message}</AppText>
        </XStack>
      ) : null}
    </View>
  )
}

// Taps must pass through a toast. In a browser, only a React Native style sheet outranks the toast
// container's own rule, so this is not a Tamagui prop.
const styles = StyleSheet.create({ holder: { maxWidth: "90%", pointerEvents: "none" } })

const CONFIG: ToastConfig = {
  card: ({ isVisible, text1, props }) => (
    <ToastCard
      message={isVisible ? text1 : undefined}
      kind={(props as { kind?: ToastKind } | undefined)?.kind ?? "success"}
    />
  ),
}

export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <Toast
      type="card"
      config={CONFIG}
      topOffset={top + HEADER_HEIGHT + SPACE.sm}
      swipeable={false}
    />
  )
}
