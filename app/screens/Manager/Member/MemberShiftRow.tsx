import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Pill } from "@/components/Common/Pill"
import { Row } from "@/components/Common/Row"
import { HOURS_DUE_PILL, type StatusPill, TIMESHEET_PILLS } from "@/components/Shifts/statuses"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { shiftWhen } from "@/utils/dates"
import type { MemberShift, MemberShiftList } from "@core/contract/members"
import { formatMinutes } from "@core/rules/time"

function pillFor(shift: MemberShift, list: MemberShiftList, now: number): StatusPill | null {
  if (list === "missed")
    return { tone: "red", label: shift.didNotWork ? "Did not work" : "Taken off" }
  if (list === "worked")
    return shift.timesheet ? TIMESHEET_PILLS[shift.timesheet.status] : HOURS_DUE_PILL
  if (shift.cannotAttend) return { tone: "red", label: "Can't make it" }
  return Date.parse(shift.startsAt) <= now ? { tone: "green", label: "On now" } : null
}

interface MemberShiftRowProps {
  shift: MemberShift
  list: MemberShiftList
  onPress: () => void
}

export function MemberShiftRow({ shift, list, onPress }: MemberShiftRowProps): ReactElement {
  const { now, today } = useOrgClock()
  const pill = pillFor(shift, list, now)
  const paid = list === "worked" && shift.timesheet
  return (
    <Row onPress={onPress}>
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
        <YStack flexShrink={1} gap={2}>
          <AppText bold>{shiftWhen(shift, today)}</AppText>
          <AppText tone="quiet" numberOfLines={2}>
            {shift.title} · {paid ? formatMinutes(paid.paidMinutes) : shift.jobRoleName}
          </AppText>
        </YStack>
        {pill && (
          <YStack maxWidth="100%">
            <Pill {...pill} />
          </YStack>
        )}
      </XStack>
    </Row>
  )
}
