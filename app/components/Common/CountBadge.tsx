import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { AppText } from "./AppText"

interface CountBadgeProps {
  count: number
  top: number
  left: number
}

/** Sits on an icon's corner. The control that holds it says the count in its own label. */
export function CountBadge({ count, top, left }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null
  return (
    <XStack
      aria-hidden
      position="absolute"
      top={top}
      left={left}
      minWidth={18}
      height={18}
      paddingHorizontal="$xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$yellowGround"
    >
      <AppText bold fontSize={11} lineHeight={14} flexShrink={0} maxFontSizeMultiplier={1}>
        {count}
      </AppText>
    </XStack>
  )
}
