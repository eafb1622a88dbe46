import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "./AppText"
import { Initials } from "./Initials"
import { Row } from "./Row"

interface PersonRowProps {
  name: string
  children?: ReactNode
  /** Sits at the right, and drops under the name when there is no room. */
  trailing?: ReactNode
  onPress?: () => void
}

export function PersonRow({ name, children, trailing, onPress }: PersonRowProps): ReactElement {
  return (
    <Row onPress={onPress}>
      <Initials name={name} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
        <YStack flexShrink={1} gap={2}>
          <AppText bold size="large">
            {name}
          </AppText>
          {children}
        </YStack>
        {trailing ? <YStack maxWidth="100%">{trailing}</YStack> : null}
      </XStack>
    </Row>
  )
}
