import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"

import { DayRow } from "@/components/Calendar/DayRow"
import { BookingRow } from "@/components/Shifts/BookingRow"
import { useMe } from "@/services/hooks/useMe"
import type { Booking } from "@core/contract/bookings"
import { dateIn } from "@core/rules/time"

interface RotaRowProps {
  booking: Booking
  dateAbove: string | undefined
  now: number
}

export function RotaRow({ booking, dateAbove, now }: RotaRowProps): ReactElement {
  const navigation = useNavigation()
  const { shift } = booking
  return (
    <DayRow date={shift.date} dateAbove={dateAbove} today={dateIn(now, shift.timezone)}>
      <BookingRow
        booking={booking}
        now={now}
        namesOrganisation={useMe().memberships.length > 1}
        onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      />
    </DayRow>
  )
}
