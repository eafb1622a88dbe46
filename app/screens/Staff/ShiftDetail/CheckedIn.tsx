import type { ReactElement } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon } from "@/components/Common/Icon"

interface CheckedInProps {
  time: string
  /** Not yet on the server. */
  waiting: boolean
  /** The booking was cancelled, which they may not have known when they checked in. */
  cancelled: boolean
}

export function CheckedIn({ time, waiting, cancelled }: CheckedInProps): ReactElement {
  return (
    <XStack
      role="status"
      aria-live="polite"
      gap="$md"
      padding="$md"
      alignItems="center"
      borderRadius="$md"
      backgroundColor={waiting ? "$waitingRow" : "$openRow"}
    >
      <Icon of={waiting ? CloudUpload : CircleCheck} colour={waiting ? "yellowInk" : "greenInk"} />
      <YStack flex={1}>
        <AppText bold size="large">
          Checked in at {time}
        </AppText>
        <AppText>
          {waiting
            ? "Saved on this device. It will be sent by itself."
            : cancelled
              ? "You are no longer booked, but your managers know that you came."
              : "Your manager can see it."}
        </AppText>
      </YStack>
    </XStack>
  )
}
