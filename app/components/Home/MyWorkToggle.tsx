import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Tappable } from "@/components/Common/Tappable"
import { barText } from "@/tamagui.config"

interface MyWorkToggleProps {
  on: boolean
  onChange: (on: boolean) => void
}

export function MyWorkToggle({ on, onChange }: MyWorkToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label="My work"
      aria-checked={on}
      onPress={() => onChange(!on)}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      borderRadius="$full"
      backgroundColor="$barPressed"
    >
      <AppText bold tone="inverse" {...barText(12, 16)}>
        My work
      </AppText>
      <XStack
        width={32}
        padding={2}
        borderRadius="$full"
        justifyContent={on ? "flex-end" : "flex-start"}
        backgroundColor={on ? "$onBarActive" : "$fieldBorder"}
      >
        <YStack
          width={16}
          height={16}
          borderRadius="$full"
          backgroundColor={on ? "$bar" : "$onBar"}
        />
      </XStack>
    </Tappable>
  )
}
