import { Platform } from "react-native"
import * as Notifications from "expo-notifications"

import type { Alert } from "@core/contract/alerts"

import type { Stop } from "./listeners"

export interface PushGateway {
  /** Asks leave to show alerts, at most once a run, and gives this device's token. */
  register(): Promise<string>
  onReceive(handler: (alert: Alert) => void): Stop
  onOpen(handler: (alert: Alert) => void): Stop
  /** Displays an alert that arrived over the socket. */
  show(alert: Alert): Promise<void>
  /** Takes every displayed alert away. */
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
        identifier: alert.id,
        content: { title: alert.orgName, body: alert.text, data: { alert } },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
      })
    },
    clear: Notifications.dismissAllNotificationsAsync,
  }
}
