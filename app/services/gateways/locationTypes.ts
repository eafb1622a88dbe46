import type { ComponentType } from "react"

import type { Point } from "@core/contract/chat"

import type { Stop } from "./listeners"

/** `denied` is for good. With `noFix`, a position may yet be found. */
export type LocationTrouble = "denied" | "noFix"

export interface LocationGateway {
  /** False when the user refuses, or the device's location services are off. */
  ask(): Promise<boolean>
  current(): Promise<Point>
  /** Reports to `onMove` until `stop`, with the screen off too where it can. Rejects if denied. */
  follow(): Promise<void>
  stop(): Promise<void>
  /** In the background the system keeps the app awake until the listener has finished. */
  onMove(listener: (point: Point) => Promise<void>): Stop
  onTrouble(listener: (trouble: LocationTrouble) => void): Stop
  /** Opens the app's page in the system's settings. A browser has no way to. */
  openSettings: (() => void) | null
  /** Null without a Google Maps key, and in a browser. */
  Map: ComponentType<Point> | null
}

export function pointOf({ coords }: { coords: { latitude: number; longitude: number } }): Point {
  return { lat: coords.latitude, lng: coords.longitude }
}
