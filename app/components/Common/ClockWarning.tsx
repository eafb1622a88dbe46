import { type ReactElement, useSyncExternalStore } from "react"

import { clockErrorMs, onClockError } from "@/services/serverClock"
import { clockErrorInWords } from "@core/rules/checkIn"

import { Notice } from "./Notice"

/** Nothing while the device's clock is right. */
export function ClockWarning(): ReactElement | null {
  const error = clockErrorInWords(useSyncExternalStore(onClockError, clockErrorMs))
  if (!error) return null
  return (
    <Notice
      tone="warning"
      title={`This device's clock is ${error}`}
      message="The app goes by the correct time, but a check-in records your clock. Set the time to automatic in your device's settings."
    />
  )
}
