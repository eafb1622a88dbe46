import { AlertsScreen } from "@/screens/Account/Alerts/AlertsScreen"

import { MEMBERS, type ScreenList } from "./screenList"

export type AlertParams = {
  /** With the parts of an `AlertLink`, it goes on to open that alert's subject. */
  Alerts: Partial<Record<"orgId" | "type" | "refId" | "bookingId" | "switched", string>> | undefined
}

export const ALERT_SCREENS: ScreenList<AlertParams> = {
  Alerts: { path: "alerts", title: "Alerts", audiences: MEMBERS, component: AlertsScreen },
}
