import { Platform } from "react-native"
import * as Notifications from "expo-notifications"

import type { Alert, PushSubscriptionFields } from "@core/contract/alerts"
import { type AlertLink, alertSubject } from "@core/rules/alertLinks"

import type { Stop } from "./listeners"

/** A tapped notification. One that was pushed holds only the link. */
export type OpenedAlert = AlertLink & Partial<Pick<Alert, "id" | "userId">>

export interface WebPushState {
  permission: "default" | "granted" | "denied" | "unsupported" | "insecure"
  endpoint?: string
}

export interface WebPush {
  state(): Promise<WebPushState>
  /** Asks for permission, and gives undefined if it is not given. */
  subscribe(publicKey: string): Promise<PushSubscriptionFields | undefined>
  unsubscribe(): Promise<void>
}

export interface PushGateway {
  /** Only a browser can be reached while the app is closed. A native build relies on mail. */
  webPush?: WebPush
  /** Asks for permission to show alerts, at most once a run, and gives this device's token. */
  register(): Promise<string>
  onReceive(handler: (alert: Alert) => void): Stop
  onOpen(handler: (alert: OpenedAlert) => void): Stop
  /** Displays an alert that arrived over the socket. */
  show(alert: Alert): Promise<void>
  /** Takes every displayed alert away, and ends this device's pushes. */
  clear(): Promise<void>
}

const CHANNEL = "alerts"

function forward(
  notification: Notifications.Notification | undefined,
  handler: (alert: Alert) => void,
): void {
  const alert = notification?.request.content.data?.alert
  if (alert) handler(alert as Alert)
}

async function askForPermission(): Promise<void> {
  // Android asks for permission only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Shifts, hours and messages",
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync()
}

/** With no push vendor, `localToken` names the device and alerts are displayed locally. */
export function createPush(localToken: () => string): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  let asked: Promise<void> | undefined
  return {
    register: async () => {
      // On Android, even a request that shows nothing sends the app to the background and back.
      // That reconnects the socket, which registers: asking each time would never end.
      await (asked ??= askForPermission())
      return localToken()
    },
    onReceive: (handler) => {
      const listener = Notifications.addNotificationReceivedListener((notification) =>
        forward(notification, handler),
      )
      return () => listener.remove()
    },
    onOpen: (handler) => {
      const opened = (response: Notifications.NotificationResponse | null): void => {
        Notifications.clearLastNotificationResponse()
        forward(response?.notification, handler)
      }
      // The tap that launched the app came before there was any listener.
      opened(Notifications.getLastNotificationResponse())
      const listener = Notifications.addNotificationResponseReceivedListener(opened)
      return () => listener.remove()
    },
    show: async (alert) => {
      await Notifications.scheduleNotificationAsync({
        identifier: alertSubject(alert),
        content: { title: alert.orgName, body: alert.text, data: { alert } },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
      })
    },
    clear: Notifications.dismissAllNotificationsAsync,
  }
}
