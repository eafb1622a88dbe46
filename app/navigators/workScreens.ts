import { ReviewScreen } from "@/screens/Manager/ReviewScreen"
import { SendOfferScreen } from "@/screens/Manager/SendOfferScreen"
import { ShiftFormScreen } from "@/screens/Manager/ShiftFormScreen"
import { ShiftsScreen } from "@/screens/Manager/ShiftsScreen"
import { TimesheetReviewScreen } from "@/screens/Manager/TimesheetReviewScreen"
import { TrackerScreen } from "@/screens/Manager/TrackerScreen"
import { AvailabilityScreen } from "@/screens/Staff/AvailabilityScreen"
import { MyTimesheetsScreen } from "@/screens/Staff/MyTimesheetsScreen"
import { OffersScreen } from "@/screens/Staff/OffersScreen"
import { RotaScreen } from "@/screens/Staff/RotaScreen"
import { ShiftDetailScreen } from "@/screens/Staff/ShiftDetailScreen"
import { TimesheetFormScreen } from "@/screens/Staff/TimesheetFormScreen"

import type { ScreenList } from "./screenList"

export type WorkParams = {
  ShiftDetail: { shiftId: string }
  TimesheetForm: { bookingId: string }
  Availability: undefined
  ShiftForm: { shiftId?: string } | undefined
  SendOffer: { shiftId: string }
  Tracker: { shiftId: string }
  TimesheetReview: { timesheetId: string }
}

export const WORK_SCREENS: ScreenList<WorkParams> = {
  ShiftDetail: {
    path: "shift/:shiftId",
    title: "Shift",
    audiences: ["staff", "former"],
    component: ShiftDetailScreen,
  },
  TimesheetForm: {
    path: "hours/:bookingId",
    title: "Timesheet",
    audiences: ["staff", "former"],
    component: TimesheetFormScreen,
  },
  Availability: {
    path: "profile/availability",
    title: "Availability",
    audiences: ["staff", "manager"],
    component: AvailabilityScreen,
  },
  ShiftForm: {
    path: "shifts/edit/:shiftId?",
    title: "Shift",
    audiences: ["manager"],
    component: ShiftFormScreen,
  },
  SendOffer: {
    path: "shifts/send/:shiftId",
    title: "Send offer",
    audiences: ["manager"],
    component: SendOfferScreen,
  },
  Tracker: {
    path: "shifts/:shiftId",
    title: "Offer tracker",
    audiences: ["manager"],
    component: TrackerScreen,
  },
  TimesheetReview: {
    path: "review/:timesheetId",
    title: "Review hours",
    audiences: ["manager"],
    component: TimesheetReviewScreen,
  },
}

export const WORK_TABS = {
  Offers: OffersScreen,
  Rota: RotaScreen,
  MyTimesheets: MyTimesheetsScreen,
  Shifts: ShiftsScreen,
  Review: ReviewScreen,
}
