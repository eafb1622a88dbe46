import type { Point } from "@core/contract/chat"

import { createListeners } from "./listeners"
import { type LocationGateway, type LocationTrouble, pointOf } from "./locationTypes"

const PERMISSION_DENIED = 1
const FRESH_FOR_MS = 5000
const OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: FRESH_FOR_MS,
  timeout: 15_000,
}

function current(): Promise<Point> {
  return new Promise<GeolocationPosition>((found, failed) =>
    navigator.geolocation.getCurrentPosition(found, failed, OPTIONS),
  ).then(pointOf)
}

/** A browser reports positions only while the page is open. */
export function createLocation(): LocationGateway {
  const moves = createListeners<Point>()
  const troubles = createListeners<LocationTrouble>()
  let watching: number | undefined
  let permission: PermissionStatus | undefined
  /** A browser may wait for a new fix before it answers again, so the one from `ask` is used. */
  let justRead: { point: Point; at: number } | undefined
  return {
    // Reading the position is a browser's only way to ask.
    ask: () =>
      current().then(
        (point) => {
          justRead = { point, at: performance.now() }
          return true
        },
        (error: GeolocationPositionError) => error.code !== PERMISSION_DENIED,
      ),
    current: async () => {
      const read = justRead
      justRead = undefined
      return read && performance.now() - read.at < FRESH_FOR_MS ? read.point : current()
    },
    follow: async () => {
      watching ??= navigator.geolocation.watchPosition(
        (at) => moves.emit(pointOf(at)),
        ({ code }) => troubles.emit(code === PERMISSION_DENIED ? "denied" : "noFix"),
        // With a timeout, a device that is lying still would be reported as having no position.
        { ...OPTIONS, timeout: Infinity },
      )
      // Some browsers go silent when permission is withdrawn, and report no error to the watch.
      permission = await navigator.permissions
        ?.query({ name: "geolocation" })
        .catch(() => undefined)
      if (permission)
        permission.onchange = () => permission?.state === "granted" || troubles.emit("denied")
    },
    stop: async () => {
      if (watching !== undefined) navigator.geolocation.clearWatch(watching)
      watching = undefined
      if (permission) permission.onchange = null
    },
    onMove: (listener) => moves.add((point) => void listener(point)),
    onTrouble: troubles.add,
    openSettings: null,
    Map: null,
  }
}
