import { type ReactElement, useState } from "react"

import { HeaderTabs } from "@/components/Common/HeaderTabs"
import { Page } from "@/components/Common/Page"
import { useUpcomingPagesInfiniteQuery } from "@/services/api/bookingsApi"

import { RotaCalendar } from "./RotaCalendar"
import { RotaList } from "./RotaList"

const VIEWS = [
  { value: "calendar", label: "Calendar" },
  { value: "list", label: "List" },
] as const

/** Booked shifts in every organisation that the person works for. */
export function RotaScreen(): ReactElement {
  const { refetch } = useUpcomingPagesInfiniteQuery()
  const [view, setView] = useState<"calendar" | "list">("calendar")

  return (
    <Page
      scroll={view === "calendar"}
      tabs={<HeaderTabs options={VIEWS} value={view} onChange={setView} />}
      onRefresh={refetch}
    >
      {view === "calendar" ? <RotaCalendar /> : <RotaList />}
    </Page>
  )
}
