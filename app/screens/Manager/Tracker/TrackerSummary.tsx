import { type ReactElement, useState } from "react"
import Pencil from "lucide-react-native/icons/pencil"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import { OFFER_PILLS, shiftPill } from "@/components/Shifts/statuses"
import type { Shift } from "@core/contract/shifts"
import { OFFER_STATUSES, type OfferStatus } from "@core/rules/offers"
import { managerActions } from "@core/rules/shifts"

import { CoverCard } from "./CoverCard"
import { CancelShiftSheet } from "./TrackerSheets"

function tally(counts: Record<OfferStatus, number>): string {
  return OFFER_STATUSES.filter((status) => counts[status] > 0)
    .map((status) => `${counts[status]} ${OFFER_PILLS[status].label.toLowerCase()}`)
    .join(" · ")
}

interface TrackerSummaryProps {
  shift: Shift
  now: number
  counts: Record<OfferStatus, number> | undefined
  onEdit: () => void
  onSendOffer: () => void
}

/** The shift and what can be done to it, above the list of replies. */
export function TrackerSummary({
  shift,
  now,
  counts,
  onEdit,
  onSendOffer,
}: TrackerSummaryProps): ReactElement {
  const [cancelling, setCancelling] = useState(false)
  const can = managerActions(shift, now)
  const replies = counts && tally(counts)
  return (
    <>
      <ShiftHeading shift={shift} now={now} pill={shiftPill(shift, now)} />
      {shift.cancelReason ? <Notice message={`Cancelled: ${shift.cancelReason}`} /> : null}
      <CoverCard
        shift={shift}
        footer={
          (can.edit || can.cancel) && (
            <XStack flexWrap="wrap" gap="$sm">
              {can.edit && (
                <Button compact kind="secondary" icon={Pencil} label="Edit" onPress={onEdit} />
              )}
              {can.cancel && (
                <Button
                  compact
                  kind="danger"
                  label="Cancel shift"
                  onPress={() => setCancelling(true)}
                />
              )}
            </XStack>
          )
        }
      />
      {replies ? (
        <XStack
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          gap="$sm"
          paddingTop="$sm"
        >
          <YStack flexShrink={1} gap={2}>
            <Heading>Replies</Heading>
            <AppText tone="quiet">{replies}</AppText>
          </YStack>
          {can.send && (
            <Button compact kind="secondary" label="Offer to more" onPress={onSendOffer} />
          )}
        </XStack>
      ) : null}
      {cancelling && <CancelShiftSheet shiftId={shift.id} onClose={() => setCancelling(false)} />}
    </>
  )
}
