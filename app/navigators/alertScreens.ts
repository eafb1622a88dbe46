import { AlertsScreen } from "@/screens/Account/Alerts/AlertsScreen"

import { MEMBERS, type ScreenList } from "./screenList"

export type AlertParams = {
  Alerts: undefined
}

export const ALERT_SCREENS: ScreenList<AlertParams> = {
  Alerts: { path: "alerts", title: "Alerts", audiences: MEMBERS, component: AlertsScreen },
}
