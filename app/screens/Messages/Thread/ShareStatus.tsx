import type { ReactElement } from "react"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Icon } from "@/components/Common/Icon"
import { Notice } from "@/components/Common/Notice"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { breakOffDismissed, shareStopped } from "@/store/shareSlice"
import { timeIn } from "@core/rules/time"

/** Says that this device is sharing its position, wherever the share's message has scrolled to. */
export function ShareStatus(): ReactElement | null {
  const dispatch = useAppDispatch()
  const { timezone } = useMembership()
  const { running, brokeOff } = useAppSelector((state) => state.share)
  if (brokeOff) {
    return (
      <YStack padding="$sm">
        <Notice
          tone="warning"
          message="Your live location stopped, because the app could not go on reading your position."
          onDismiss={() => dispatch(breakOffDismissed())}
        />
      </YStack>
    )
  }
  if (!running) return null
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      margin="$sm"
      marginBottom={0}
      paddingLeft="$md"
      borderRadius="$md"
      backgroundColor="$openRow"
    >
      <Icon of={MapPin} colour="greenInk" />
      <AppText role="status" flex={1} paddingVertical="$xs">
        Sharing your location until {timeIn(running.endsAt, timezone)}
      </AppText>
      <Button
        compact
        kind="link"
        label="Stop"
        accessibilityLabel="Stop sharing"
        onPress={() => dispatch(shareStopped(running))}
      />
    </XStack>
  )
}
