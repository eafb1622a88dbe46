import { Children, type ReactElement, type ReactNode } from "react"
import { YStack } from "tamagui"

import type { Colour } from "@/tamagui.config"

interface RowGroupProps {
  ground?: Colour
  children: ReactNode
}

/** A bordered panel with a rule between its rows. */
export function RowGroup({ ground = "card", children }: RowGroupProps): ReactElement {
  return (
    <YStack
      paddingHorizontal="$lg"
      borderRadius="$md"
      borderWidth={1}
      borderColor="$divider"
      backgroundColor={`$${ground}`}
    >
      {Children.toArray(children).map((row, index) => (
        <YStack
          key={(row as ReactElement).key}
          borderTopWidth={index === 0 ? 0 : 1}
          borderColor="$divider"
        >
          {row}
        </YStack>
      ))}
    </YStack>
  )
}
