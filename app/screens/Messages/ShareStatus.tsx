import type { ReactElement } from "react"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Icon } from "@/components/Common/Icon"
import { Notice } from "@/components/Common/Notice"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { breakOffDismissed, shareStopped } from "@/store/shareSlice"
import { timeIn } from "@core/rules/time"

/** Says, on every tab and in every thread, what others can see of this device's position. */
export function ShareStatus(): ReactElement | null {
  const dispatch = useAppDispatch()
  const { timezone } = useMembership()
  const offline = useIsOffline()
  const { running, stalled, stopping, brokeOff } = useAppSelector((state) => state.share)
  if (!running && (brokeOff || stopping.length > 0)) {
    const cause = brokeOff
      ? "Your live location stopped, because the app could not go on reading your position."
      : "Your position is no longer being read."
    const unconfirmed = " Others may see your last one until the server has been told."
    return (
      <YStack padding="$sm" backgroundColor="$page">
        <Notice
          tone="warning"
          message={stopping.length > 0 ? cause + unconfirmed : cause}
          onDismiss={stopping.length > 0 ? undefined : () => dispatch(breakOffDismissed())}
        />
      </YStack>
    )
  }
  if (!running) return null
  const until = timeIn(running.endsAt, timezone)
  const frozen = offline || stalled
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      margin="$sm"
      paddingLeft="$md"
      borderRadius="$md"
      backgroundColor={frozen ? "$waitingRow" : "$openRow"}
    >
      <Icon of={MapPin} colour={frozen ? "yellowInk" : "greenInk"} />
      <AppText role="status" flex={1} paddingVertical="$xs">
        {frozen
          ? `Your location is not updating. Others see an earlier one, until ${until}.`
          : `Sharing your location until ${until}`}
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
