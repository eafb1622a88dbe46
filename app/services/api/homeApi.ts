import { homeRoutes } from "@core/contract/home"

import { api } from "./api"
import { pagedEndpoint, queryEndpoint } from "./endpoints"

const WORK = ["shifts", "offers", "bookings", "timesheets"] as const
const UNREAD = ["conversations", "alerts"] as const

export const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    staffHome: queryEndpoint(build, homeRoutes.readStaffHome, [...WORK, ...UNREAD]),
    managerHome: queryEndpoint(build, homeRoutes.readManagerHome, [
      ...WORK,
      ...UNREAD,
      "members",
      "jobRoles",
    ]),
    todayPages: pagedEndpoint(build, homeRoutes.listToday, [
      "shifts",
      "offers",
      "bookings",
      "members",
      "org",
    ]),
  }),
})

export const { useStaffHomeQuery, useManagerHomeQuery, useTodayPagesInfiniteQuery } = homeApi
