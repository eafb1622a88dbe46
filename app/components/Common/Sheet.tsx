import { type ReactElement, type ReactNode, useContext, useEffect } from "react"
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native"
import X from "lucide-react-native/icons/x"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { XStack, YStack } from "tamagui"

import { useJustOpened } from "@/services/hooks/useJustOpened"
import { COLOURS, RADIUS, SPACE } from "@/tamagui.config"

import { Heading } from "./Heading"
import { IconButton } from "./IconButton"
import { AboveKeyboard } from "./keyboard"
import { KEYBOARD_SCROLLABLE } from "./layout"
import { PageChromeContext } from "./PageChrome"

/** Not a Pressable, which would take the sheet's first focus. */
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
      <View style={styles.scrim}>
        <AboveKeyboard spare={insets.bottom}>
          <Outside onTap={onClose} />
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            <View style={styles.handle} />
            <XStack alignItems="center" paddingLeft="$lg" paddingRight="$xs">
              <Heading size="large" flex={1}>
                {title}
              </Heading>
              <IconButton icon={X} label="Close" colour="ink" onPress={onClose} />
            </XStack>
            <ScrollView
              {...KEYBOARD_SCROLLABLE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <YStack gap="$sm" padding="$lg" paddingTop="$xs">
                {footer}
              </YStack>
            ) : null}
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLOURS.scrim },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    backgroundColor: COLOURS.page,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: COLOURS.chip,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
})
