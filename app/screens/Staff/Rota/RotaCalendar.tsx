import { type ReactElement, useState } from "react"
import { YStack } from "tamagui"

import { DayBand } from "@/components/Calendar/DayBand"
import { MonthCalendar } from "@/components/Calendar/MonthCalendar"
import { AppText } from "@/components/Common/AppText"
import { QueryView } from "@/components/Common/QueryView"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { daysOfMonth, monthOf } from "@/utils/dates"
import { hasEnded } from "@core/rules/shifts"
import { dateIn } from "@core/rules/time"

import { RotaRow } from "./RotaRow"
import { useMonthBookings } from "./useMonthBookings"

/** The month with its dots, over the chosen day's shifts and those after it. */
export function RotaCalendar(): ReactElement {
  const now = useMinute()
  const today = dateIn(now, useMembership().timezone)
  const [picked, setPicked] = useState<string>()
  const day = picked ?? today
  const { query, bookings, knowsAhead } = useMonthBookings(monthOf(day))

  // Last night's shift stays under today for as long as it runs.
  const shown = bookings.filter(
    ({ shift }) => shift.date >= day || (day === today && !hasEnded(shift, now)),
  )
  const isKnown = query.currentData !== undefined || (knowsAhead && day >= today)
  const dayIsFree = !shown.some(({ shift }) => shift.date <= day)

  return (
    <>
      <MonthCalendar
        month={monthOf(day)}
        today={today}
        chosen={[day]}
        shiftDates={bookings.map(({ shift }) => shift.date)}
        onChoose={setPicked}
        onMonthChange={(month) =>
          setPicked(month === monthOf(today) ? undefined : daysOfMonth(month).from)
        }
      />
      <QueryView query={{ ...query, currentData: isKnown ? shown : undefined }}>
        {(rows) => (
          <YStack gap="$md">
            {dayIsFree && (
              <>
                <DayBand date={day} today={today} />
                <AppText tone="quiet" paddingHorizontal="$md" paddingBottom="$xs">
                  No shifts on this day
                </AppText>
              </>
            )}
            {rows.map((booking, index) => (
              <RotaRow
                key={booking.id}
                booking={booking}
                dateAbove={rows[index - 1]?.shift.date}
                now={now}
              />
            ))}
            <MoreButton query={query} />
          </YStack>
        )}
      </QueryView>
    </>
  )
}
