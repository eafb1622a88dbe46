import { Linking } from "react-native"
import Constants from "expo-constants"
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location"
import { defineTask } from "expo-task-manager"

import type { Point } from "@core/contract/chat"

import { createListeners } from "./listeners"
import { type LocationGateway, type LocationTrouble, pointOf } from "./locationTypes"
import { PinMap } from "./PinMap"

const TASK = "live-location"

/**
 * The task has no time limit of its own, and timers may not run in the background. So fixes keep
 * coming while the phone lies still, and each one is a chance to see that the share is over.
 */
const UPDATES: LocationTaskOptions = {
  accuracy: Accuracy.High,
  timeInterval: 10_000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Sharing your live location",
    notificationBody: "Open Messages to stop.",
    killServiceOnDestroy: true,
  },
}

async function isAllowed(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted && (await hasServicesEnabledAsync())
}

/** Call it as the bundle loads: the system may start the app only to run the task. */
export function createLocation(): LocationGateway {
  const listeners = new Set<(point: Point) => Promise<void>>()
  const troubles = createListeners<LocationTrouble>()

  defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data, error }) => {
    if (error) troubles.emit((await isAllowed()) ? "noFix" : "denied")
    const latest = data?.locations?.at(-1)
    if (latest) await Promise.all([...listeners].map((listener) => listener(pointOf(latest))))
  })

  return {
    ask: async () =>
      (await requestForegroundPermissionsAsync()).granted && (await hasServicesEnabledAsync()),
    current: async () => pointOf(await getCurrentPositionAsync({ accuracy: Accuracy.Balanced })),
    follow: async () => {
      if (!(await isAllowed())) throw new Error("Location access is off")
      // Android refuses to start the service from the background, where it may be running already.
      if (!(await hasStartedLocationUpdatesAsync(TASK)))
        await startLocationUpdatesAsync(TASK, UPDATES)
    },
    stop: async () => {
      if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK)
    },
    onMove: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    onTrouble: troubles.add,
    openSettings: () => void Linking.openSettings(),
    Map: Constants.expoConfig?.extra?.hasMapsKey ? PinMap : null,
  }
}
