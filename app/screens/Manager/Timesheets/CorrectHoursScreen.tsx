import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { CorrectionPanel } from "./CorrectionPanel"

export function CorrectHoursScreen({
  route,
  navigation,
}: ScreenProps<"CorrectHours">): ReactElement {
  return (
    <CorrectionPanel
      timesheetId={route.params.timesheetId}
      onDone={() => navigation.isFocused() && navigation.popTo("TimesheetReview", route.params)}
    />
  )
}
