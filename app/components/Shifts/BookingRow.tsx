import type { ReactElement } from "react"
import Briefcase from "lucide-react-native/icons/briefcase"
import MapPin from "lucide-react-native/icons/map-pin"

import { IconLine } from "@/components/Common/IconLine"
import { timesheetPill } from "@/components/Timesheets/timesheetWords"
import type { Booking } from "@core/contract/bookings"
import { bookingActions } from "@core/rules/bookings"

import { ShiftRow } from "./ShiftRow"
import { BOOKED_PILL, HOURS_DUE_PILL, type StatusPill } from "./statuses"

export function bookingPill(booking: Booking, now: number): StatusPill {
  if (booking.didNotWorkAt) return { label: "Did not work", tone: "grey" }
  if (booking.timesheet) return timesheetPill(booking.timesheet)
  return bookingActions(booking, booking.shift, now).submit ? HOURS_DUE_PILL : BOOKED_PILL
}

interface BookingRowProps {
  booking: Booking
  now: number
  /** For someone who works for more than one. */
  namesOrganisation: boolean
  onPress: () => void
}

export function BookingRow({
  booking,
  now,
  namesOrganisation,
  onPress,
}: BookingRowProps): ReactElement {
  const { shift } = booking
  return (
    <ShiftRow shift={shift} pill={bookingPill(booking, now)} onPress={onPress}>
      <IconLine icon={MapPin}>{shift.address}</IconLine>
      <IconLine icon={Briefcase}>
        {namesOrganisation ? `${shift.jobRoleName} at ${shift.orgName}` : shift.jobRoleName}
      </IconLine>
    </ShiftRow>
  )
}
