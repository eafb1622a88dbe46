import { type ReactElement, useState } from "react"

import { HeaderTabs } from "@/components/Common/HeaderTabs"

import { MissingList } from "./MissingList"
import { ReviewedList } from "./ReviewedList"
import { ReviewQueue } from "./ReviewQueue"

const VIEWS = [
  { value: "submitted", label: "Review" },
  { value: "missing", label: "Missing" },
  { value: "returned", label: "Returned" },
  { value: "approved", label: "Approved" },
] as const

export function ReviewScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]["value"]>("submitted")
  const tabs = <HeaderTabs options={VIEWS} value={view} onChange={setView} />
  if (view === "submitted") return <ReviewQueue tabs={tabs} />
  if (view === "missing") return <MissingList tabs={tabs} />
  return <ReviewedList status={view} tabs={tabs} />
}
