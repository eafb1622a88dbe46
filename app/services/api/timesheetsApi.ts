import { timesheetRoutes } from "@core/contract/timesheets"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const HOURS = ["timesheets", "bookings"] as const
/** Who may review a sheet depends on who else is a manager. */
const SHOWN = ["timesheets", "members"] as const

export const timesheetsApi = api.injectEndpoints({
  endpoints: (build) => ({
    timesheetPages: pagedEndpoint(build, timesheetRoutes.listTimesheets, SHOWN),
    readTimesheet: queryEndpoint(build, timesheetRoutes.readTimesheet, SHOWN),
    submitTimesheet: mutationEndpoint(build, timesheetRoutes.submitTimesheet, HOURS),
    recallTimesheet: mutationEndpoint(build, timesheetRoutes.recallTimesheet, HOURS),
    approveTimesheet: mutationEndpoint(build, timesheetRoutes.approveTimesheet, HOURS),
    returnTimesheet: mutationEndpoint(build, timesheetRoutes.returnTimesheet, HOURS),
  }),
})

export const {
  useTimesheetPagesInfiniteQuery,
  useReadTimesheetQuery,
  useSubmitTimesheetMutation,
  useRecallTimesheetMutation,
  useApproveTimesheetMutation,
  useReturnTimesheetMutation,
} = timesheetsApi
