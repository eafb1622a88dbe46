import { alertRoutes } from "@core/contract/alerts"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint } from "./endpoints"

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    alertPages: pagedEndpoint(build, alertRoutes.listAlerts, ["alerts"]),
    markAlertsRead: mutationEndpoint(build, alertRoutes.markAlertsRead, ["alerts"]),
  }),
})

export const { useAlertPagesInfiniteQuery, useMarkAlertsReadMutation } = alertsApi
