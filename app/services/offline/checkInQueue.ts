import { api } from "@/services/api/api"
import { callRoute } from "@/services/api/client"
import { isRetryable } from "@/services/api/failure"
import { clockErrorMs } from "@/services/serverClock"
import { checkInNoted } from "@/store/checkInsSlice"
import { selectIsOffline } from "@/store/connectionSlice"
import { selectToken, selectUserId } from "@/store/sessionSlice"
import type { AppThunk, Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { bookingRoutes } from "@core/contract/bookings"

import { type CheckIn, readCheckIns, removeCheckIn, storeCheckIn } from "./storedCheckIns"

const RETRY_MS = 15_000
const NOT_STORED = "This device has no room to save your check-in. Free some space and try again."

/** Records the device's time. It shows as done only once it is on the disk. */
export function checkInNow(bookingId: string): AppThunk {
  return (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState())
    if (!userId) return
    const clockErrorSec = Math.round(clockErrorMs() / 1000) || undefined
    const checkIn = { bookingId, at: new Date().toISOString(), clockErrorSec }
    let stored: CheckIn
    try {
      stored = storeCheckIn(storage, userId, checkIn)
    } catch {
      dispatch(checkInNoted({ ...checkIn, state: "refused", message: NOT_STORED }))
      return
    }
    dispatch(checkInNoted({ ...stored, state: "waiting" }))
  }
}

/** Sends stored check-ins whenever their owner is signed in and the server can be reached. */
export const checkInQueue: Service = (store, { storage, lifecycle }) => {
  const sending = new Set<string>()
  let retry: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  async function send(owner: string, checkIn: CheckIn): Promise<void> {
    const { bookingId, ...body } = checkIn
    sending.add(bookingId)
    const { error } = await store.dispatch(
      callRoute(bookingRoutes.checkIn, { params: { id: bookingId }, body }),
    )
    sending.delete(bookingId)
    if (stopped) return
    if (error && (isRetryable(error) || error.status === 401)) {
      retry ??= setTimeout(sendAll, RETRY_MS)
      return
    }
    removeCheckIn(storage, owner, bookingId)
    store.dispatch(
      checkInNoted(
        error
          ? { ...checkIn, state: "refused", message: error.message }
          : { ...checkIn, state: "sent" },
      ),
    )
    store.dispatch(api.util.invalidateTags(["bookings"]))
  }

  function sendAll(): void {
    clearTimeout(retry)
    retry = undefined
    const owner = selectUserId(store.getState())
    if (!owner || selectIsOffline(store.getState())) return
    for (const checkIn of readCheckIns(storage, owner)) {
      if (!sending.has(checkIn.bookingId)) void send(owner, checkIn)
    }
  }

  function showWaiting(): void {
    const owner = selectUserId(store.getState())
    for (const checkIn of owner ? readCheckIns(storage, owner) : []) {
      store.dispatch(checkInNoted({ ...checkIn, state: "waiting" }))
    }
  }

  const stop = stopAll(
    watch(store, (state) => state.checkIns, sendAll),
    watch(store, selectUserId, showWaiting),
    watch(store, selectToken, sendAll),
    watch(store, selectIsOffline, sendAll),
    lifecycle.onChange(sendAll),
    () => {
      stopped = true
      clearTimeout(retry)
    },
  )
  showWaiting()
  return stop
}
