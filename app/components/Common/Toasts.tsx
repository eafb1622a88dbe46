import {
  type ReactElement,
  useContext,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
} from "react"
import Bell from "lucide-react-native/icons/bell"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { XStack, YStack } from "tamagui"

import { createListeners } from "@/services/gateways/listeners"
import { CARD_SHADOW } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { PageChromeContext } from "./PageChrome"
import { useAnnouncement } from "./useAnnouncement"

const KINDS = {
  success: { icon: CircleCheck, colour: "greenInk" },
  error: { icon: CircleX, colour: "danger" },
  info: { icon: Bell, colour: "bar" },
} as const

type ToastKind = keyof typeof KINDS

interface ToastMessage {
  text: string
  kind: ToastKind
  until: number
}

const SHOW_FOR_MS = 4000

// The message is kept outside any screen, since a save often leaves the screen that it was made on.
let current: ToastMessage | undefined
/** The docks that are on show. The last is the topmost. */
let docks: string[] = []
const changes = createListeners<void>()

function setToast(toast: ToastMessage | undefined): void {
  current = toast
  changes.emit()
}

function setDocks(ids: string[]): void {
  docks = ids
  if (ids.length === 0) current = undefined
  changes.emit()
}

/** For news that may pass unread. Anything that needs dealing with is a Notice. */
export function showToast(text: string, kind: ToastKind = "success"): void {
  setToast({ text, kind, until: performance.now() + SHOW_FOR_MS })
}

function ShownToast({ text, kind, until }: ToastMessage): ReactElement {
  const [height, setHeight] = useState(0)
  useAnnouncement(text)
  useEffect(() => Toast.show({ visibilityTime: Math.max(1, until - performance.now()) }), [until])

  const config: ToastConfig = {
    success: () => (
      <YStack
        maxWidth="100%"
        padding="$sm"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <XStack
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
          <AppText bold numberOfLines={3}>
            {text}
          </AppText>
        </XStack>
      </YStack>
    ),
  }
  return (
    <YStack height={height} overflow="hidden">
      <Toast
        config={config}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        swipeable={false}
        onHide={() => setToast(undefined)}
      />
    </YStack>
  )
}

interface ToastDockProps {
  /** For the dock that is used only where no page or sheet has one. */
  fallback?: boolean
}

/**
 * Where a toast appears: in room of its own at the foot of what scrolls. So it covers no title or
 * control, and moves none.
 */
export function ToastDock({ fallback }: ToastDockProps): ReactElement {
  const id = useId()
  const { covered } = useContext(PageChromeContext)
  useEffect(() => {
    if (covered) return undefined
    setDocks(fallback ? [id, ...docks] : [...docks, id])
    return () => setDocks(docks.filter((other) => other !== id))
  }, [id, covered, fallback])
  const toast = useSyncExternalStore(changes.add, () => (docks.at(-1) === id ? current : undefined))
  return (
    <YStack role={toast && "status"} aria-live="polite">
      {toast && <ShownToast {...toast} />}
    </YStack>
  )
}
