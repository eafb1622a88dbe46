import type { ReactElement } from "react"
import Inbox from "lucide-react-native/icons/inbox"
import { XStack, YStack } from "tamagui"

import type { Colour } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Button } from "./Button"
import { Heading } from "./Heading"
import { Icon, type IconShape } from "./Icon"

export interface StateMessageProps {
  icon?: IconShape
  ground?: Colour
  title: string
  hint?: string
  action?: { label: string; onPress: () => void }
}

/** Fills the place of content that is not there, and names the next step. */
export function StateMessage({
  icon = Inbox,
  ground = "payPanel",
  title,
  hint,
  action,
}: StateMessageProps): ReactElement {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$md"
      paddingVertical="$xl"
    >
      <YStack padding={20} borderRadius="$full" backgroundColor={`$${ground}`}>
        <Icon of={icon} size={32} colour="bar" />
      </YStack>
      <Heading textAlign="center" maxWidth="100%" flexShrink={0}>
        {title}
      </Heading>
      {hint ? (
        <XStack maxWidth={300}>
          <AppText tone="quiet" textAlign="center">
            {hint}
          </AppText>
        </XStack>
      ) : null}
      {action && (
        <XStack maxWidth="100%">
          <Button compact kind="secondary" label={action.label} onPress={action.onPress} />
        </XStack>
      )}
    </YStack>
  )
}
