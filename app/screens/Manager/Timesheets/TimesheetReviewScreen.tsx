import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { TimesheetPanel } from "./TimesheetPanel"

export function TimesheetReviewScreen({
  route,
  navigation,
}: ScreenProps<"TimesheetReview">): ReactElement {
  return (
    <TimesheetPanel
      timesheetId={route.params.timesheetId}
      onCorrect={() => navigation.navigate("CorrectHours", route.params)}
    />
  )
}
