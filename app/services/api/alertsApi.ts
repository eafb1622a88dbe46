import { alertRoutes } from "@core/contract/alerts"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

/** An alert counts as read once its subject has been dealt with, so the list follows those too. */
const LIST_TOPICS = ["alerts", "offers", "timesheets", "members", "me"] as const

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    alertPages: pagedEndpoint(build, alertRoutes.listAlerts, LIST_TOPICS),
    markAlertsRead: mutationEndpoint(build, alertRoutes.markAlertsRead, ["alerts"]),
    alertSettings: queryEndpoint(build, alertRoutes.readAlertSettings, ["alertSettings"]),
    editAlertSettings: mutationEndpoint(build, alertRoutes.editAlertSettings, ["alertSettings"]),
    pushKey: queryEndpoint(build, alertRoutes.readPushKey, []),
    sendTestPush: mutationEndpoint(build, alertRoutes.sendTestPush, ["alertSettings"]),
  }),
})

export const {
  useAlertPagesInfiniteQuery,
  useMarkAlertsReadMutation,
  useAlertSettingsQuery,
  useEditAlertSettingsMutation,
  usePushKeyQuery,
  useSendTestPushMutation,
} = alertsApi
