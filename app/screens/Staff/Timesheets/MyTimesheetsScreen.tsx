import { type ReactElement, useState } from "react"

import { HeaderTabs } from "@/components/Common/HeaderTabs"
import { Page } from "@/components/Common/Page"

import { MonthTotals } from "./MonthTotals"
import { MyTimesheetList } from "./MyTimesheetList"

const VIEWS = [
  { value: "shifts", label: "By shift" },
  { value: "months", label: "By month" },
] as const

export function MyTimesheetsScreen(): ReactElement {
  const [view, setView] = useState<"shifts" | "months">("shifts")
  return (
    <Page
      scroll={view === "months"}
      tabs={<HeaderTabs options={VIEWS} value={view} onChange={setView} />}
    >
      {view === "months" ? <MonthTotals /> : <MyTimesheetList />}
    </Page>
  )
}
