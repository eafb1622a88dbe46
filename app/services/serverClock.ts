import { createListeners, type Stop } from "@/services/gateways/listeners"

/** Differences smaller than this are the network's delay as much as the clock's. */
const TOLERANCE_MS = 30_000

// A device has one clock, so its error is kept here and not in a store.
let errorMs = 0
const listeners = createListeners<number>()

/** The server's time, as last known. Every decision about shifts and hours goes by it. */
export function serverNow(): number {
  return Date.now() - errorMs
}

/** How far ahead of the server this device's clock is. Negative means slow. */
export function clockErrorMs(): number {
  return errorMs
}

export function setClockError(ms: number): void {
  if (ms === errorMs) return
  errorMs = ms
  listeners.emit(ms)
}

export function onClockError(listener: (ms: number) => void): Stop {
  return listeners.add(listener)
}

/**
 * Learns from one reply. The server read its clock somewhere between the sending and the arrival,
 * so a slow reply gives a wide range, and changes nothing that already lies inside that range.
 */
export function noteServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  if (!serverTime || receivedAt < sentAt) return
  const [least, most] = [sentAt - serverTime, receivedAt - serverTime]
  const isPossible = (ms: number): boolean =>
    ms >= least - TOLERANCE_MS && ms <= most + TOLERANCE_MS
  setClockError([0, errorMs].find(isPossible) ?? Math.round((least + most) / 2))
}
