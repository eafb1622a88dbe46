import type { Stop } from "@/services/gateways/listeners"

import { selectUserId } from "./sessionSlice"
import type { AppStore } from "./types"
import { watch } from "./watch"

/** Runs `wipe` when a session ends for any reason, with the id of the user who had it. */
export function onSessionEnd(store: AppStore, wipe: (userId: string) => void): Stop {
  return watch(store, selectUserId, (_, before) => {
    if (before) wipe(before)
  })
}
