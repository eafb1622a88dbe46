import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Pill, type PillTone } from "@/components/Common/Pill"
import { Tappable } from "@/components/Common/Tappable"
import { SPACE } from "@/tamagui.config"
import type { Alert } from "@core/contract/alerts"
import type { AlertType } from "@core/rules/alertKinds"

const PILLS: Record<AlertType, { label: string; tone: PillTone }> = {
  offer: { label: "Offer", tone: "yellow" },
  confirmed: { label: "Confirmed", tone: "green" },
  notSelected: { label: "Not selected", tone: "grey" },
  changed: { label: "Changed", tone: "yellow" },
  cancelled: { label: "Cancelled", tone: "red" },
  approve: { label: "Approved", tone: "green" },
  return: { label: "Returned", tone: "red" },
  reminder: { label: "Reminder", tone: "yellow" },
  accept: { label: "Accepted", tone: "green" },
  available: { label: "Available", tone: "yellow" },
  decline: { label: "Declined", tone: "red" },
  submit: { label: "Submitted", tone: "yellow" },
  joined: { label: "Joined", tone: "blue" },
  left: { label: "Left", tone: "grey" },
  message: { label: "Message", tone: "blue" },
  membership: { label: "Your role", tone: "blue" },
  offerChanged: { label: "Offer changed", tone: "yellow" },
  offerCancelled: { label: "Offer cancelled", tone: "grey" },
  offerWithdrawn: { label: "Withdrawn", tone: "grey" },
  booked: { label: "Booked", tone: "blue" },
  checkInDropped: { label: "Check-in", tone: "yellow" },
  repriced: { label: "Pay rate", tone: "yellow" },
  didNotWork: { label: "Did not work", tone: "red" },
  corrected: { label: "Corrected", tone: "yellow" },
  hoursEntered: { label: "Hours entered", tone: "green" },
  dropped: { label: "Place open", tone: "red" },
  cannotAttend: { label: "Can't make it", tone: "red" },
  canAttend: { label: "Can make it", tone: "green" },
  cameAnyway: { label: "Checked in", tone: "yellow" },
  reported: { label: "Reported", tone: "red" },
  removedFromConversation: { label: "Conversation", tone: "grey" },
  newDevice: { label: "Sign-in", tone: "grey" },
}

const REPLIES = { label: "Replies", tone: "blue" } as const

interface AlertRowProps {
  alert: Alert
  /** When it came, and from which organisation if they have several. */
  caption: string
  onPress: () => void
}

export function AlertRow({ alert, caption, onPress }: AlertRowProps): ReactElement {
  return (
    <Tappable
      label={`${alert.read ? "" : "Unread. "}${alert.text} ${caption}`}
      onPress={onPress}
      flexDirection="row"
      gap="$md"
      marginHorizontal={-SPACE.lg}
      paddingHorizontal="$lg"
      paddingVertical="$md"
      borderBottomWidth={1}
      borderBottomColor="$divider"
    >
      <YStack flex={1} gap="$sm">
        <AppText bold={!alert.read}>{alert.text}</AppText>
        <XStack flexWrap="wrap" alignItems="center" gap="$sm">
          <Pill {...(alert.standsForSeveral ? REPLIES : PILLS[alert.type])} />
          <AppText size="small" tone="quiet">
            {caption}
          </AppText>
        </XStack>
      </YStack>
      <YStack
        width={10}
        height={10}
        marginTop={5}
        borderRadius="$full"
        backgroundColor={alert.read ? "transparent" : "$primary"}
      />
    </Tappable>
  )
}
