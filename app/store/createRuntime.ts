import { configureStore, isAnyOf, isRejectedWithValue, type Middleware } from "@reduxjs/toolkit"

import { accountApi } from "@/services/api/accountApi"
import { api } from "@/services/api/api"
import { callRoutes } from "@/services/api/callRoutes"
import { asFailure } from "@/services/api/failure"
import type { Gateways } from "@/services/gateways/gateways"
import { offerUpdates } from "@/services/live/offerUpdates"
import { rereads } from "@/services/live/rereads"
import { keepForOffline } from "@/services/offline/savedQueries"

import { reducer } from "./reducer"
import { SERVICES } from "./services"
import { restoreSession } from "./sessionThunks"
import type { AppStore, Runtime } from "./types"
import { stopAll } from "./watch"
import { meReceived } from "./workspaceSlice"

const carriesMe = isAnyOf(
  accountApi.endpoints.readMe.matchFulfilled,
  accountApi.endpoints.editMe.matchFulfilled,
)

/** Copies the profile into the workspace, where it outlives a purge of the cache. */
const rememberMe: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action)
    if (carriesMe(action)) dispatch(meReceived(action.payload))
    // The screens offer only what the role allows, so a 403 means that the role has changed.
    if (isRejectedWithValue(action) && asFailure(action.payload).status === 403) {
      dispatch(api.util.invalidateTags(["me"]))
    }
    return result
  }

/** Builds the store and starts its services. Saved state is in place when it returns. */
export function createRuntime(gateways: Gateways): Runtime {
  const store: AppStore = configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: gateways },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(callRoutes, rereads, offerUpdates, rememberMe, keepForOffline, api.middleware),
    // The default waits for an animation frame, which a hidden page never gets.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  })
  store.dispatch(restoreSession())
  const stop = stopAll(...SERVICES.map((start) => start(store, gateways)), () =>
    store.dispatch(api.util.resetApiState()),
  )
  return { store, gateways, stop }
}
