import type { Point } from "@core/contract/chat"

import { createListeners } from "./listeners"
import { type LocationGateway, pointOf } from "./locationTypes"

const PERMISSION_DENIED = 1
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 5000, timeout: 15_000 }

function current(): Promise<Point> {
  return new Promise<GeolocationPosition>((found, failed) =>
    navigator.geolocation.getCurrentPosition(found, failed, OPTIONS),
  ).then(pointOf)
}

/** A browser reports positions only while the page is open. */
export function createLocation(): LocationGateway {
  const moves = createListeners<Point>()
  let watching: number | undefined
  return {
    // Reading the position is a browser's only way to ask.
    ask: () =>
      current().then(
        () => true,
        (error: GeolocationPositionError) => error.code !== PERMISSION_DENIED,
      ),
    current,
    follow: async () => {
      watching ??= navigator.geolocation.watchPosition(
        (at) => moves.emit(pointOf(at)),
        null,
        OPTIONS,
      )
    },
    stop: async () => {
      if (watching !== undefined) navigator.geolocation.clearWatch(watching)
      watching = undefined
    },
    onMove: (listener) => moves.add((point) => void listener(point)),
    openSettings: null,
    Map: null,
  }
}
