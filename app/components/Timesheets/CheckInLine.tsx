import type { ReactElement } from "react"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import UserCheck from "lucide-react-native/icons/user-check"

import { IconLine } from "@/components/Common/IconLine"
import type { BookedHours } from "@core/contract/timesheets"
import { timeIn } from "@core/rules/time"

type CheckInLineProps = Pick<BookedHours, "checkInAt" | "checkInCaveat" | "shift">

export function CheckInLine({
  checkInAt,
  checkInCaveat,
  shift,
}: CheckInLineProps): ReactElement | null {
  if (!checkInAt) return null
  const checkedIn = `Checked in at ${timeIn(checkInAt, shift.timezone)}`
  return checkInCaveat ? (
    <IconLine icon={TriangleAlert}>{`${checkedIn}. ${checkInCaveat}`}</IconLine>
  ) : (
    <IconLine icon={UserCheck}>{checkedIn}</IconLine>
  )
}
