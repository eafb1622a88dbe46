import { type ReactElement, type ReactNode, useContext, useEffect, useRef, useState } from "react"
import {
  type GestureResponderEvent,
  Image,
  Modal,
  Platform,
  ScrollView,
  type ViewStyle,
} from "react-native"
import X from "lucide-react-native/icons/x"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import ZoomOut from "lucide-react-native/icons/zoom-out"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { IconButton } from "@/components/Common/IconButton"
import { KEYBOARD_SCROLLABLE } from "@/components/Common/layout"
import { PageChromeContext } from "@/components/Common/PageChrome"

const MOST_ZOOM = 8
const ZOOM_STEP = 2
/** An image narrower than this for its height is a long page, so it opens at the screen's width. */
const LONG_PAGE_RATIO = 0.4
/** Stops a browser from zooming the whole page as well. */
const OWN_PINCH = Platform.OS === "web" ? ({ touchAction: "pan-x pan-y" } as ViewStyle) : undefined
const CENTRED = { flexGrow: 1, alignItems: "center", justifyContent: "center" } as const

function spreadOf({ nativeEvent }: GestureResponderEvent): number | null {
  const [first, second] = Array.from(nativeEvent.touches)
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : null
}

interface PhotoViewerProps {
  uri: string
  name: string
  aspectRatio: number
  onClose: () => void
  /** Shown in the bar under the photo. */
  children: ReactNode
}

/** Fills the screen. It zooms with two fingers or its buttons, about the middle of the view. */
export function PhotoViewer({
  uri,
  name,
  aspectRatio,
  onClose,
  children,
}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets()
  const { covered } = useContext(PageChromeContext)
  useEffect(() => {
    if (covered) onClose()
  }, [covered, onClose])

  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [zoom, setZoom] = useState(1)
  const down = useRef<ScrollView>(null)
  const across = useRef<ScrollView>(null)
  const offset = useRef({ x: 0, y: 0 })
  /** The part of the image to keep in the middle once it has its new size, from 0 to 1. */
  const focus = useRef<{ x: number; y: number } | null>(null)
  const pinch = useRef<{ spread: number; zoom: number } | null>(null)

  const wholeWidth = Math.min(frame.width, frame.height * aspectRatio)
  const width = zoom * (aspectRatio < LONG_PAGE_RATIO ? frame.width : wholeWidth)
  const height = width / aspectRatio

  function zoomTo(wanted: number): void {
    focus.current = {
      x: (offset.current.x + frame.width / 2) / Math.max(width, frame.width),
      y: (offset.current.y + frame.height / 2) / Math.max(height, frame.height),
    }
    setZoom(Math.min(MOST_ZOOM, Math.max(1, wanted)))
  }

  function keepFocus(): void {
    if (!focus.current) return
    across.current?.scrollTo({
      x: Math.max(0, focus.current.x * width - frame.width / 2),
      animated: false,
    })
    down.current?.scrollTo({
      y: Math.max(0, focus.current.y * height - frame.height / 2),
      animated: false,
    })
  }

  function onTouchMove(event: GestureResponderEvent): void {
    const spread = spreadOf(event)
    if (!spread) return
    pinch.current ??= { spread, zoom }
    zoomTo((pinch.current.zoom * spread) / pinch.current.spread)
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <YStack flex={1} backgroundColor="$ink" paddingTop={insets.top}>
        <XStack alignItems="center" paddingLeft={insets.left} paddingRight={insets.right}>
          <IconButton icon={X} label="Close" colour="onBar" onPress={onClose} />
          <AppText bold flex={1} tone="inverse" numberOfLines={1}>
            {name}
          </AppText>
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            colour="onBar"
            disabled={zoom === 1}
            onPress={() => zoomTo(zoom / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            colour="onBar"
            disabled={zoom === MOST_ZOOM}
            onPress={() => zoomTo(zoom * ZOOM_STEP)}
          />
        </XStack>
        <ScrollView
          {...KEYBOARD_SCROLLABLE}
          ref={down}
          style={OWN_PINCH}
          contentContainerStyle={{ flexGrow: 1 }}
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onScroll={({ nativeEvent }) => void (offset.current.y = nativeEvent.contentOffset.y)}
          onTouchMove={onTouchMove}
          onTouchEnd={() => void (pinch.current = null)}
        >
          <ScrollView
            {...KEYBOARD_SCROLLABLE}
            ref={across}
            horizontal
            style={OWN_PINCH}
            contentContainerStyle={CENTRED}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => void (offset.current.x = nativeEvent.contentOffset.x)}
          >
            <Image
              source={{ uri }}
              accessibilityLabel={name}
              resizeMethod="none"
              style={{ width, height }}
              onLayout={keepFocus}
            />
          </ScrollView>
        </ScrollView>
        <YStack
          alignItems="center"
          padding="$sm"
          paddingBottom={insets.bottom + 8}
          backgroundColor="$page"
        >
          <YStack gap="$xs">{children}</YStack>
        </YStack>
      </YStack>
    </Modal>
  )
}
