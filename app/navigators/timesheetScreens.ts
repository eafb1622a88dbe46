import { CorrectHoursScreen } from "@/screens/Manager/Timesheets/CorrectHoursScreen"
import { EnterHoursScreen } from "@/screens/Manager/Timesheets/EnterHoursScreen"
import { TimesheetReviewScreen } from "@/screens/Manager/Timesheets/TimesheetReviewScreen"
import { TimesheetFormScreen } from "@/screens/Staff/Timesheets/TimesheetFormScreen"

import type { ScreenList } from "./screenList"

export type TimesheetParams = {
  TimesheetForm: { bookingId: string }
  TimesheetReview: { timesheetId: string }
  CorrectHours: { timesheetId: string }
  EnterHours: { bookingId: string }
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
  CorrectHours: {
    path: "review/:timesheetId/correct",
    title: "Correct hours",
    audiences: ["manager"],
    component: CorrectHoursScreen,
  },
  EnterHours: {
    path: "enter-hours/:bookingId",
    title: "Enter hours",
    audiences: ["manager"],
    component: EnterHoursScreen,
  },
}
