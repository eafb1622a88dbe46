import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { XStack, YStack } from "tamagui"

import { Copy } from "./Copy"
import { Icon } from "./Icon"
import { Initials } from "./Initials"
import { ROW } from "./rowStyle"
import { Tappable } from "./Tappable"

interface PersonRowProps {
  name: string
  children?: ReactNode
  /** Sits at the right, and drops under the name when there is no room. */
  trailing?: ReactNode
  onPress?: () => void
}

export function PersonRow({ name, children, trailing, onPress }: PersonRowProps): ReactElement {
  const content = (
    <>
      <Initials name={name} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
        <YStack flexShrink={1} gap={2}>
          <Copy bold size="large">
            {name}
          </Copy>
          {children}
        </YStack>
        {trailing ? <YStack maxWidth="100%">{trailing}</YStack> : null}
      </XStack>
    </>
  )
  if (!onPress) return <View style={ROW}>{content}</View>
  return (
    <Tappable onPress={onPress} style={ROW}>
      {content}
      <Icon of={ChevronRight} colour="quiet" />
    </Tappable>
  )
}
