import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Heading } from "@/components/Common/Heading"
import { barText, CONTENT_WIDTH, SPACE, textLength } from "@/tamagui.config"

/** Narrower or shorter than this, the greeting is drawn smaller. */
const ROOMY = { width: 360, height: 640 }

interface GreetingPanelProps {
  greeting: string
  date: string
  /** Sits beside the greeting. */
  aside?: ReactNode
}

/**
 * The lower half of a home's header. It is the first thing in the page's scrolling column, so the
 * header shrinks as the page scrolls, and nothing ever moves under a finger.
 */
export function GreetingPanel({ greeting, date, aside }: GreetingPanelProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const roomy = width >= ROOMY.width && height >= ROOMY.height
  const toEdge = SPACE.lg + Math.max(0, (width - left - right - CONTENT_WIDTH) / 2)
  return (
    <XStack
      marginTop={-SPACE.lg}
      marginHorizontal={-toEdge}
      paddingHorizontal={toEdge}
      paddingTop="$xs"
      paddingBottom={roomy ? "$lg" : "$sm"}
      flexWrap="wrap"
      alignItems="center"
      gap="$sm"
      backgroundColor="$bar"
      borderBottomLeftRadius="$xl"
      borderBottomRightRadius="$xl"
    >
      <YStack flexGrow={1} flexShrink={1} flexBasis={textLength(140)}>
        <Heading level={1} size={roomy ? "display" : "large"} tone="inverse" numberOfLines={2}>
          {greeting}
        </Heading>
        <AppText tone="inverse" {...barText(14, 20)}>
          {date}
        </AppText>
      </YStack>
      {aside}
    </XStack>
  )
}
