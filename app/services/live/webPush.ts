import { api } from "@/services/api/api"
import { callRoute } from "@/services/api/client"
import { USER_KEY_PREFIX } from "@/services/gateways/storage"
import { saveOrForget } from "@/services/offline/saving"
import type { AppThunk } from "@/store/types"
import { alertRoutes } from "@core/contract/alerts"

/** The endpoint that this person opted in with, on this device. */
export const PUSH_ENDPOINT_KEY = `${USER_KEY_PREFIX}pushEndpoint`

/** Resolves to why it did not work, in words to show. Call it straight from a tap. */
export function turnPushOn(publicKey: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { push, storage }) => {
    const body = await push.webPush?.subscribe(publicKey).catch(() => null)
    if (body === null)
      return "Your browser could not reach its push service. Check your connection and try again."
    if (!body) return "Your browser was not given permission to show notifications."
    const { error } = await dispatch(callRoute(alertRoutes.subscribeToPush, { body }))
    if (!error) saveOrForget(storage, PUSH_ENDPOINT_KEY, body.endpoint)
    dispatch(api.util.invalidateTags(["alertSettings"]))
    return error?.message
  }
}

export function turnPushOff(): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { push, storage }) => {
    const { error } = await dispatch(callRoute(alertRoutes.unsubscribeFromPush, {}))
    if (error) return error.message
    storage.remove(PUSH_ENDPOINT_KEY)
    dispatch(api.util.invalidateTags(["alertSettings"]))
    // The server has forgotten the subscription, so nothing is pushed even if this fails.
    await push.webPush?.unsubscribe().catch(() => undefined)
    return undefined
  }
}

/** A browser may replace or drop a subscription by itself. Someone who opted in gets a new one. */
export function renewPush(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push, storage }) => {
    const optedInWith = storage.read<string>(PUSH_ENDPOINT_KEY)
    const device = optedInWith ? await push.webPush?.state() : undefined
    if (device?.permission !== "granted" || device.endpoint === optedInWith) return
    const { data } = await dispatch(callRoute(alertRoutes.readPushKey, {}))
    if (data?.publicKey) await dispatch(turnPushOn(data.publicKey))
  }
}
