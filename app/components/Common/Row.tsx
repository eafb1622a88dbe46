import type { ReactElement, ReactNode } from "react"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "tamagui"

import { Icon } from "./Icon"
import { ROW_LAYOUT, Tappable } from "./Tappable"

interface RowProps {
  /** Makes it a button, with a chevron. */
  onPress?: () => void
  children: ReactNode
}

export function Row({ onPress, children }: RowProps): ReactElement {
  if (!onPress) return <View {...ROW_LAYOUT}>{children}</View>
  return (
    <Tappable onPress={onPress} row>
      {children}
      <Icon of={ChevronRight} colour="quiet" />
    </Tappable>
  )
}
