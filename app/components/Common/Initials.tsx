import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { initialsOf } from "@/utils/names"

import { AppText } from "./AppText"

interface InitialsProps {
  name: string
  size?: number
}

export function Initials({ name, size = 44 }: InitialsProps): ReactElement {
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$blueGround"
    >
      <AppText
        fontFamily="$headline"
        fontSize={Math.round(size * 0.36)}
        lineHeight={Math.round(size * 0.5)}
        color="$barPressed"
        maxFontSizeMultiplier={1}
      >
        {initialsOf(name)}
      </AppText>
    </YStack>
  )
}
