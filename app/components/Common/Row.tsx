import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"

import { Icon } from "./Icon"
import { ROW } from "./rowStyle"
import { Tappable } from "./Tappable"

interface RowProps {
  /** Makes it a button, with a chevron. */
  onPress?: () => void
  children: ReactNode
}

export function Row({ onPress, children }: RowProps): ReactElement {
  if (!onPress) return <View style={ROW}>{children}</View>
  return (
    <Tappable onPress={onPress} style={ROW}>
      {children}
      <Icon of={ChevronRight} colour="quiet" />
    </Tappable>
  )
}
