import { TimesheetReviewScreen } from "@/screens/Manager/Timesheets/TimesheetReviewScreen"
import { TimesheetFormScreen } from "@/screens/Staff/Timesheets/TimesheetFormScreen"

import type { ScreenList } from "./screenList"

export type TimesheetParams = {
  TimesheetForm: { bookingId: string }
  TimesheetReview: { timesheetId: string }
}

export const TIMESHEET_SCREENS: ScreenList<TimesheetParams> = {
  TimesheetForm: {
    path: "hours/:bookingId",
    title: "Timesheet",
    audiences: ["staff", "former"],
    component: TimesheetFormScreen,
  },
  TimesheetReview: {
    path: "review/:timesheetId",
    title: "Review hours",
    audiences: ["manager"],
    component: TimesheetReviewScreen,
  },
}
