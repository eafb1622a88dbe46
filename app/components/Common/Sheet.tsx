import { type ReactElement, type ReactNode, useContext, useEffect } from "react"
import { Modal, Platform, ScrollView, View } from "react-native"
import X from "lucide-react-native/icons/x"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { styled, XStack, YStack } from "tamagui"

import { useJustOpened } from "@/services/hooks/useJustOpened"
import { SPACE } from "@/tamagui.config"

import { Heading } from "./Heading"
import { IconButton } from "./IconButton"
import { AboveKeyboard } from "./keyboard"
import { KEYBOARD_SCROLLABLE } from "./layout"
import { PageChromeContext } from "./PageChrome"
import { ToastDock } from "./Toasts"

const Panel = styled(YStack, {
  flexShrink: 1,
  width: "100%",
  maxWidth: 560,
  alignSelf: "center",
  backgroundColor: "$page",
  borderTopLeftRadius: "$lg",
  borderTopRightRadius: "$lg",
})

const Handle = styled(YStack, {
  alignSelf: "center",
  width: 36,
  height: 4,
  marginVertical: "$sm",
  borderRadius: "$full",
  backgroundColor: "$chip",
})

const CONTENT = { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg }

/** It is not a Tappable, which would take the sheet's first focus. */
function Outside({ onTap }: { onTap: () => void }): ReactElement {
  const { top } = useSafeAreaInsets()
  const justOpened = useJustOpened()
  return (
    <View
      onStartShouldSetResponder={() => !justOpened}
      onResponderRelease={onTap}
      style={{ flex: 1, minHeight: top + SPACE.xl }}
    />
  )
}

interface SheetProps {
  open: boolean
  title: string
  onClose: () => void
  children: ReactNode
  footer?: ReactNode
}

/**
 * Closes by its button, a tap outside, Escape or Android's back, and when its screen is left. iOS
 * cannot open a sheet while another is closing, so steps that follow each other share one.
 */
export function Sheet({ open, title, onClose, children, footer }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets()
  const { covered } = useContext(PageChromeContext)
  useEffect(() => {
    if (open && covered) onClose()
  }, [open, covered, onClose])
  if (!open || covered) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      // Left out, an iPhone that is held sideways turns upright for the sheet.
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <YStack flex={1} backgroundColor="$scrim">
        <AboveKeyboard spare={insets.bottom}>
          <Outside onTap={onClose} />
          <ToastDock />
          <Panel paddingBottom={insets.bottom}>
            <Handle />
            <XStack alignItems="center" paddingLeft="$lg" paddingRight="$xs">
              <Heading size="large" flex={1} numberOfLines={3}>
                {title}
              </Heading>
              <IconButton icon={X} label="Close" colour="ink" onPress={onClose} />
            </XStack>
            <ScrollView
              {...KEYBOARD_SCROLLABLE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={CONTENT}
            >
              {children}
            </ScrollView>
            {footer ? (
              <YStack gap="$sm" padding="$lg" paddingTop="$xs">
                {footer}
              </YStack>
            ) : null}
          </Panel>
        </AboveKeyboard>
      </YStack>
    </Modal>
  )
}
