import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet } from "@core/contract/timesheets"
import { correctedParts } from "@core/rules/corrections"
import { isolate } from "@core/rules/text"
import { dateIn, formatDate, timeIn } from "@core/rules/time"

import { claimedTimes, paySum } from "./timesheetWords"

interface CorrectionListProps {
  timesheet: BareTimesheet
  shift: Shift
}

/** The hours as they were approved, then each correction. Nothing if there has been none. */
export function CorrectionList({ timesheet, shift }: CorrectionListProps): ReactElement | null {
  const { original, corrections } = timesheet
  if (!original) return null
  const { currency, timezone } = shift
  const driving = original.drivingMin ? `, ${original.drivingMin} min driving` : ""
  return (
    <Section title="Corrections">
      <RowGroup ground="page">
        <YStack paddingVertical="$md" gap={2}>
          <AppText bold>Original</AppText>
          <AppText>
            {claimedTimes(original, shift)}, {original.breakMin} min break{driving}
          </AppText>
          <AppText tone="quiet">{paySum(original.paidMinutes, original.payRate, currency)}</AppText>
        </YStack>
        {corrections.map((correction, index) => (
          <YStack key={correction.id} paddingVertical="$md" gap={2}>
            <AppText bold>
              {isolate(correction.actorName)}, {formatDate(dateIn(correction.at, timezone))} at{" "}
              {timeIn(correction.at, timezone)}
            </AppText>
            <AppText>
              Changed the{" "}
              {correctedParts(corrections[index - 1] ?? original, correction, shift).join(", ")}
            </AppText>
            <AppText>Reason: {correction.reason}</AppText>
            <AppText tone="quiet">
              {paySum(correction.paidMinutes, correction.payRate, currency)}
            </AppText>
          </YStack>
        ))}
      </RowGroup>
    </Section>
  )
}
