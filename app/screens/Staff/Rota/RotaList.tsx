import type { ReactElement } from "react"
import CalendarDays from "lucide-react-native/icons/calendar-days"

import { PagedList } from "@/components/Common/PagedList"
import { useUpcomingPagesInfiniteQuery } from "@/services/api/bookingsApi"
import { useMinute } from "@/services/hooks/useMinute"
import { useOpenTab } from "@/services/hooks/useOpenTab"
import { rowsOf, withRows } from "@/utils/pages"
import { hasEnded } from "@core/rules/shifts"

import { RotaRow } from "./RotaRow"

export function RotaList(): ReactElement {
  const now = useMinute()
  const openTab = useOpenTab()
  const query = useUpcomingPagesInfiniteQuery()
  const ahead = rowsOf(query.currentData).filter(({ shift }) => !hasEnded(shift, now))
  return (
    <PagedList
      query={withRows(query, ahead)}
      keyOf={(booking) => booking.id}
      renderItem={(booking, index, all) => (
        <RotaRow booking={booking} dateAbove={all[index - 1]?.shift.date} now={now} />
      )}
      empty={{
        icon: CalendarDays,
        title: "No shifts booked",
        hint: "Shifts that you accept, or are picked for, appear here.",
        action: { label: "See offers", onPress: () => openTab("Offers") },
      }}
    />
  )
}
