import { Children, type ReactElement, type ReactNode } from "react"
import { Platform, useWindowDimensions } from "react-native"
import { XStack, YStack } from "tamagui"

import { SPACE, textLength } from "@/tamagui.config"

interface ColumnsProps {
  /** The least width of a column, at the usual text size. */
  narrowest?: number
  gap?: number
  children: ReactNode
}

/** Equal columns, which stack once the reader's text is too large for them. */
export function Columns({ narrowest = 116, gap = SPACE.md, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  const flexBasis = Platform.OS === "web" ? textLength(narrowest) : narrowest * fontScale
  return (
    <XStack flexWrap="wrap" gap={gap}>
      {Children.toArray(children).map((column) => (
        <YStack
          key={(column as ReactElement).key}
          flexBasis={flexBasis}
          flexGrow={1}
          flexShrink={1}
        >
          {column}
        </YStack>
      ))}
    </XStack>
  )
}
