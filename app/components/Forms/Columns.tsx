import { Children, type ReactElement, type ReactNode } from "react"
import { Platform, useWindowDimensions, View } from "react-native"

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
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap }}>
      {Children.toArray(children).map((column) => (
        <View key={(column as ReactElement).key} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
          {column}
        </View>
      ))}
    </View>
  )
}
