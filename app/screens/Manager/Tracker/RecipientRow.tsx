import type { ReactElement } from "react"
import UserMinus from "lucide-react-native/icons/user-minus"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { CheckRow } from "@/components/Common/CheckRow"
import { IconButton } from "@/components/Common/IconButton"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import { OFFER_PILLS, TIMESHEET_PILLS } from "@/components/Shifts/statuses"
import type { TrackedOffer } from "@core/contract/offers"
import { timeIn } from "@core/rules/time"

function remarksOn(offer: TrackedOffer, zone: string): string {
  const { status, availability, closedBy, checkInAt, timesheet } = offer
  const isUndecided = status === "available" || status === "pending"
  return [
    isUndecided && availability === "booked" && "On another shift then",
    isUndecided && availability === "unavailable" && "Calendar says unavailable",
    closedBy === "takenOff" && "Taken off",
    checkInAt && `Checked in ${timeIn(checkInAt, zone)}`,
    timesheet && `Hours ${TIMESHEET_PILLS[timesheet.status].label.toLowerCase()}`,
  ]
    .filter(Boolean)
    .join(" · ")
}

interface RecipientRowProps {
  offer: TrackedOffer
  zone: string
  /** Given for someone who can be picked for the team. */
  tick?: { checked: boolean; disabled: boolean; onChange: (checked: boolean) => void }
  onTakeOff?: () => void
}

export function RecipientRow({ offer, zone, tick, onTakeOff }: RecipientRowProps): ReactElement {
  const pill = <Pill {...OFFER_PILLS[offer.status]} />
  const remarks = remarksOn(offer, zone)
  return (
    <XStack
      testID={`recipient-${offer.userId}`}
      alignItems="center"
      borderBottomWidth={1}
      borderColor="$divider"
    >
      <YStack flex={1}>
        {tick ? (
          <CheckRow label={offer.name} hint={remarks} trailing={pill} {...tick} />
        ) : (
          <PersonRow name={offer.name} trailing={pill}>
            {remarks ? <AppText tone="quiet">{remarks}</AppText> : null}
          </PersonRow>
        )}
      </YStack>
      {onTakeOff && (
        <IconButton
          icon={UserMinus}
          label={`Take ${offer.name} off this shift`}
          colour="danger"
          onPress={onTakeOff}
        />
      )}
    </XStack>
  )
}
