import type { ScreenList } from "./screenList"
import { Unbuilt } from "./Unbuilt"

export type WorkParams = {
  ShiftDetail: { shiftId: string }
  TimesheetForm: { bookingId: string }
  Availability: undefined
  ShiftForm: { shiftId?: string } | undefined
  Tracker: { shiftId: string }
  TimesheetReview: { timesheetId: string }
}

export const WORK_SCREENS: ScreenList<WorkParams> = {
  ShiftDetail: {
    path: "shift/:shiftId",
    title: "Shift",
    audiences: ["staff", "former"],
    component: Unbuilt,
  },
  TimesheetForm: {
    path: "hours/:bookingId",
    title: "Timesheet",
    audiences: ["staff", "former"],
    component: Unbuilt,
  },
  Availability: {
    path: "profile/availability",
    title: "Availability",
    audiences: ["staff", "manager"],
    component: Unbuilt,
  },
  ShiftForm: {
    path: "shifts/edit/:shiftId?",
    title: "Shift",
    audiences: ["manager"],
    component: Unbuilt,
  },
  Tracker: {
    path: "shifts/:shiftId",
    title: "Tracker",
    audiences: ["manager"],
    component: Unbuilt,
  },
  TimesheetReview: {
    path: "review/:timesheetId",
    title: "Review hours",
    audiences: ["manager"],
    component: Unbuilt,
  },
}

export const WORK_TABS = {
  Offers: Unbuilt,
  Rota: Unbuilt,
  MyTimesheets: Unbuilt,
  Shifts: Unbuilt,
  Review: Unbuilt,
}
