import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"

export type PillTone = "green" | "yellow" | "red" | "blue" | "grey"

interface PillProps {
  label: string
  tone: PillTone
  icon?: IconShape
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  return (
    <XStack
      minHeight={24}
      maxWidth="100%"
      alignSelf="flex-start"
      alignItems="center"
      gap="$xs"
      paddingHorizontal={10}
      paddingVertical={2}
      borderRadius="$xl"
      backgroundColor={`$${tone}Ground`}
    >
      {icon && <Icon of={icon} size={14} colour={`${tone}Ink`} />}
      <AppText bold size="small" color={`$${tone}Ink`}>
        {label}
      </AppText>
    </XStack>
  )
}
