import { type ReactElement, type ReactNode, useState } from "react"
import { Modal } from "react-native"
import { XStack, YStack } from "tamagui"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { PageChromeContext } from "@/components/Common/PageChrome"
import { Tappable } from "@/components/Common/Tappable"

import { useUnsaved } from "../navigation/unsaved"

interface DrawerProps {
  title: string
  /** It holds typed text, so closing it asks first. */
  dirty?: boolean
  onClose: () => void
  /** A `Page`, whose back button closes the drawer. */
  children: ReactNode
}

/** One of the app's phone-shaped pages, beside the desktop page that opened it. */
export function Drawer({ title, dirty = false, onClose, children }: DrawerProps): ReactElement {
  const [asking, setAsking] = useState(false)
  const close = (): void => (dirty ? setAsking(true) : onClose())
  useUnsaved(dirty)

  return (
    <Modal transparent aria-label={title} onRequestClose={close}>
      <XStack flex={1} flexDirection="row-reverse" backgroundColor="$scrim">
        <YStack width={480} maxWidth="100%">
          <PageChromeContext value={{ title, onBack: close }}>{children}</PageChromeContext>
        </YStack>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={{ flex: 1, minWidth: 0, outlineWidth: 0 }}
        />
      </XStack>
      <ConfirmSheet
        danger
        open={asking}
        title="Discard changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </Modal>
  )
}
