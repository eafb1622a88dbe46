import { type ReactElement, useState } from "react"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import Pencil from "lucide-react-native/icons/pencil"
import UserPlus from "lucide-react-native/icons/user-plus"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import { OUTCOME_PILLS, shiftPill } from "@/components/Shifts/statuses"
import type { Shift } from "@core/contract/shifts"
import { REPLY_OUTCOMES, type ReplyOutcome } from "@core/rules/offers"
import { managerActions, shiftStatusAt } from "@core/rules/shifts"

import { DeleteDraftsSheet } from "../Drafts/DeleteDraftsSheet"
import { UnofferedNotice } from "../SendOffer/UnofferedNotice"
import { CopyShiftSheet } from "./CopyShiftSheet"
import { CoverCard } from "./CoverCard"
import type { TrackerPanelProps } from "./trackerProps"
import { CancelShiftSheet } from "./TrackerSheets"

function tally(outcomes: Record<ReplyOutcome, number>): string {
  return REPLY_OUTCOMES.filter((outcome) => outcomes[outcome] > 0)
    .map((outcome) => `${outcomes[outcome]} ${OUTCOME_PILLS[outcome].label.toLowerCase()}`)
    .join(" · ")
}

interface TrackerSummaryProps extends TrackerPanelProps {
  shift: Shift
  now: number
  outcomes: Record<ReplyOutcome, number> | undefined
}

/** The shift and what can be done to it, above the list of replies. */
export function TrackerSummary({
  shift,
  now,
  outcomes,
  extraDetails,
  ...go
}: TrackerSummaryProps): ReactElement {
  const [sheet, setSheet] = useState<"cancel" | "copy" | "delete">()
  const close = (): void => setSheet(undefined)
  const can = managerActions(shift, now)
  const replies = outcomes && tally(outcomes)
  const isUnoffered =
    shiftStatusAt(shift, now) === "offered" && outcomes?.pending === 0 && outcomes.available === 0
  return (
    <>
      <ShiftHeading shift={shift} now={now} pill={shiftPill(shift, now)} />
      {shift.cancelReason ? <Notice message={`Cancelled: ${shift.cancelReason}`} /> : null}
      <CoverCard
        shift={shift}
        footer={
          <XStack flexWrap="wrap" gap="$sm">
            {can.edit && (
              <Button compact kind="secondary" icon={Pencil} label="Edit" onPress={go.onEdit} />
            )}
            <Button compact kind="secondary" label="Copy" onPress={() => setSheet("copy")} />
            {can.cancel && (
              <Button
                compact
                kind="danger"
                label="Cancel shift"
                onPress={() => setSheet("cancel")}
              />
            )}
            {can.delete && (
              <Button
                compact
                kind="danger"
                label="Delete draft"
                onPress={() => setSheet("delete")}
              />
            )}
          </XStack>
        }
      >
        {extraDetails?.(shift)}
      </CoverCard>
      {can.edit && (
        <XStack flexWrap="wrap" gap="$sm">
          <Button
            compact
            kind="secondary"
            icon={UserPlus}
            label="Book someone"
            onPress={go.onBookSomeone}
          />
          {shift.filled > 0 && (
            <Button
              compact
              kind="secondary"
              icon={MessagesSquare}
              label="Message this crew"
              onPress={go.onMessageCrew}
            />
          )}
        </XStack>
      )}
      {isUnoffered && <UnofferedNotice shift={shift} />}
      {replies ? (
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
          <YStack flexGrow={1} flexShrink={1} flexBasis={140} gap={2}>
            <Heading>Replies</Heading>
            <AppText tone="quiet">{replies}</AppText>
          </YStack>
          {can.send && (
            <Button compact kind="secondary" label="Offer to more" onPress={go.onSendOffer} />
          )}
        </XStack>
      ) : null}
      {sheet === "cancel" && <CancelShiftSheet shiftId={shift.id} onClose={close} />}
      {sheet === "copy" && <CopyShiftSheet shift={shift} onClose={close} />}
      {sheet === "delete" && (
        <DeleteDraftsSheet
          orgId={shift.orgId}
          shiftIds={[shift.id]}
          onDeleted={go.onDeleted}
          onClose={close}
        />
      )}
    </>
  )
}
