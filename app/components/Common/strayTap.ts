import { type GestureResponderEvent, Platform } from "react-native"

const DOUBLE_TAP = { ms: 300, reach: 24 }

let last: { control: string; tap: GestureResponderEvent["nativeEvent"] } | undefined

function repeatsLast(tap: GestureResponderEvent["nativeEvent"]): boolean {
  // A browser counts the clicks itself, at the speed that its user has set.
  if (Platform.OS === "web") return (tap as unknown as UIEvent).detail > 1
  return (
    last !== undefined &&
    tap.timestamp - last.tap.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(tap.pageX - last.tap.pageX, tap.pageY - last.tap.pageY) < DOUBLE_TAP.reach
  )
}

/**
 * True for the second half of a double tap that lands on another control than the first did, such as
 * the Accept button of the screen that the first one opened.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const tap = event?.nativeEvent
  if (!tap) return false
  if (repeatsLast(tap) && last?.control !== control) return true
  last = { control, tap }
  return false
}
