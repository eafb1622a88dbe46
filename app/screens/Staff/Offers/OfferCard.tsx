import { type ReactElement, type ReactNode, useRef } from "react"
import Banknote from "lucide-react-native/icons/banknote"
import Briefcase from "lucide-react-native/icons/briefcase"
import Hourglass from "lucide-react-native/icons/hourglass"
import MapPin from "lucide-react-native/icons/map-pin"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { IconLine } from "@/components/Common/IconLine"
import { ShiftRow } from "@/components/Shifts/ShiftRow"
import { OFFER_PILLS } from "@/components/Shifts/statuses"
import type { OwnOffer } from "@core/contract/offers"
import { formatRate } from "@core/rules/money"
import { counted } from "@core/rules/text"

interface OfferCardProps {
  offer: OwnOffer
  day: string
  /** The offer is no longer open, and the card stays only to say so. */
  hasLeft: boolean
  /** For someone who works for more than one. */
  namesOrganisation: boolean
  footer: ReactNode
  onPress: () => void
}

export function OfferCard({
  offer,
  day,
  hasLeft,
  namesOrganisation,
  footer,
  onPress,
}: OfferCardProps): ReactElement {
  const { shift, status } = offer
  const isWaiting = status === "available"
  const pendingGround = status === "pending" ? "openRow" : "card"
  // A closed card has fewer lines, and keeps its room so that the next card stays put. State would
  // draw the whole list a second time before it first shows.
  const openHeight = useRef<number>(undefined)
  return (
    <YStack
      minHeight={hasLeft ? openHeight.current : undefined}
      onLayout={({ nativeEvent }) => hasLeft || (openHeight.current = nativeEvent.layout.height)}
    >
      <ShiftRow
        shift={shift}
        day={day}
        pill={status === "pending" || hasLeft ? undefined : OFFER_PILLS[status]}
        ground={hasLeft ? "card" : isWaiting ? "waitingRow" : pendingGround}
        footer={footer}
        onPress={onPress}
      >
        <IconLine icon={MapPin}>{shift.address}</IconLine>
        <IconLine icon={Briefcase}>
          {namesOrganisation ? `${shift.jobRoleName} at ${shift.orgName}` : shift.jobRoleName}
          {hasLeft ? "" : ` · ${counted(shift.placesLeft, "place")} left`}
        </IconLine>
        <IconLine icon={Banknote}>
          <AppText bold>{formatRate(shift.payRate, shift.currency)}</AppText>
        </IconLine>
        {isWaiting && !hasLeft && (
          <IconLine icon={Hourglass}>Your manager will pick the team</IconLine>
        )}
      </ShiftRow>
    </YStack>
  )
}
