import { callRoute } from "@/services/api/client"
import { onClockError, setClockError } from "@/services/serverClock"
import type { Service } from "@/store/types"
import { stopAll } from "@/store/watch"
import { healthRoutes } from "@core/contract/health"

const KEY = "clockErrorMs"
const LOOK_EVERY_MS = 1000
const JUMP_MS = 90_000

/** Keeps the clock's error for an offline start, and measures it again when the clock is set. */
export const savedClockError: Service = (store, { storage, lifecycle }) => {
  setClockError(storage.read<number>(KEY) ?? 0)
  let lastLook = Date.now()
  const timer = setInterval(() => {
    const hasJumped = Math.abs(Date.now() - lastLook) > JUMP_MS
    lastLook = Date.now()
    if (hasJumped && lifecycle.isActive()) void store.dispatch(callRoute(healthRoutes.health, {}))
  }, LOOK_EVERY_MS)

  return stopAll(
    () => clearInterval(timer),
    onClockError((ms) => {
      try {
        storage.write(KEY, ms)
      } catch {
        // The disk is full. The next reply gives the error again.
      }
    }),
  )
}
