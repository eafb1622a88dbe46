import { timesheetRoutes } from "@core/contract/timesheets"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const HOURS = ["timesheets", "bookings"] as const
/** Who may review a timesheet depends on who else is a manager, and its flags on its booking. */
const SHOWN = ["timesheets", "members", "bookings"] as const
const BOOKED = [...SHOWN, "shifts"] as const

export const timesheetsApi = api.injectEndpoints({
  endpoints: (build) => ({
    timesheetPages: pagedEndpoint(build, timesheetRoutes.listTimesheets, SHOWN),
    readTimesheet: queryEndpoint(build, timesheetRoutes.readTimesheet, SHOWN),
    submitTimesheet: mutationEndpoint(build, timesheetRoutes.submitTimesheet, HOURS),
    recallTimesheet: mutationEndpoint(build, timesheetRoutes.recallTimesheet, HOURS),
    approveTimesheet: mutationEndpoint(build, timesheetRoutes.approveTimesheet, HOURS),
    returnTimesheet: mutationEndpoint(build, timesheetRoutes.returnTimesheet, HOURS),
    approveTimesheets: mutationEndpoint(build, timesheetRoutes.approveTimesheets, HOURS),
    correctTimesheet: mutationEndpoint(build, timesheetRoutes.correctTimesheet, HOURS),
    shiftTimesheets: queryEndpoint(build, timesheetRoutes.listShiftTimesheets, BOOKED),
    missingHoursPages: pagedEndpoint(build, timesheetRoutes.listMissingHours, BOOKED),
    didNotWorkPages: pagedEndpoint(build, timesheetRoutes.listDidNotWork, BOOKED),
    readBookedHours: queryEndpoint(build, timesheetRoutes.readBookedHours, BOOKED),
    remindOfHours: mutationEndpoint(build, timesheetRoutes.remindOfHours, HOURS),
    enterHours: mutationEndpoint(build, timesheetRoutes.enterHours, HOURS),
    markDidNotWork: mutationEndpoint(build, timesheetRoutes.markDidNotWork, HOURS),
    undoDidNotWork: mutationEndpoint(build, timesheetRoutes.undoDidNotWork, HOURS),
    ownPay: queryEndpoint(build, timesheetRoutes.readOwnPay, ["timesheets"]),
  }),
})

export const {
  useTimesheetPagesInfiniteQuery,
  useReadTimesheetQuery,
  useSubmitTimesheetMutation,
  useRecallTimesheetMutation,
  useApproveTimesheetMutation,
  useReturnTimesheetMutation,
  useApproveTimesheetsMutation,
  useCorrectTimesheetMutation,
  useShiftTimesheetsQuery,
  useMissingHoursPagesInfiniteQuery,
  useDidNotWorkPagesInfiniteQuery,
  useReadBookedHoursQuery,
  useRemindOfHoursMutation,
  useEnterHoursMutation,
  useMarkDidNotWorkMutation,
  useUndoDidNotWorkMutation,
  useOwnPayQuery,
} = timesheetsApi
