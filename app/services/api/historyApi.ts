import { historyRoutes } from "@core/contract/history"

import { api } from "./api"
import { pagedEndpoint } from "./endpoints"

// History is read only when someone opens it, so it is not worth keeping on the device.
const UNSAVED = { saved: false }

// Every entry is written with a change to one of these, which is already announced.
const SUBJECTS = ["shifts", "bookings", "timesheets", "members"] as const

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    shiftHistoryPages: pagedEndpoint(build, historyRoutes.listShiftHistory, SUBJECTS, UNSAVED),
    timesheetHistoryPages: pagedEndpoint(
      build,
      historyRoutes.listTimesheetHistory,
      SUBJECTS,
      UNSAVED,
    ),
    memberHistoryPages: pagedEndpoint(build, historyRoutes.listMemberHistory, SUBJECTS, UNSAVED),
  }),
})

export const {
  useShiftHistoryPagesInfiniteQuery,
  useTimesheetHistoryPagesInfiniteQuery,
  useMemberHistoryPagesInfiniteQuery,
} = historyApi
