import type { ApisauceInstance } from "apisauce"

import type { Gateways } from "@/services/gateways/gateways"
import { connectionLost, serverReached } from "@/store/connectionSlice"
import { endSession, restoreSession } from "@/store/sessionThunks"
import type { AppThunk } from "@/store/types"
import {
  type BodyOf,
  fillPath,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
  type Route,
} from "@core/contract/route"

import { failureOf, isUnreachable } from "./failure"
import { type Outcome, readReply } from "./readReply"

export type ApiRequest = Parameters<ApisauceInstance["any"]>[0] & {
  /** Calls as this token, or as nobody if null, whatever the session is. It never signs out. */
  token?: string | null
  idempotencyKey?: string
}

export type RouteArgs<R extends Route> = { idempotencyKey?: string } & ([
  keyof ParamsOf<R>,
] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (BodyOf<R> extends undefined ? { body?: undefined } : { body: BodyOf<R> }) & {
    query?: QueryOf<R>
  }

/** The one way to the server. */
export function sendRequest<Data>(request: ApiRequest): AppThunk<Promise<Outcome<Data>>> {
  return async (dispatch, getState, { http }) => {
    const { token: givenToken, idempotencyKey, ...config } = request
    const asSession = givenToken === undefined
    if (asSession && getState().session.userId && !getState().session.token) {
      dispatch(restoreSession())
    }
    const token = asSession ? getState().session.token : givenToken
    // Sent bare, the call would earn a 401 for a session that is still good.
    if (asSession && !token && getState().session.userId) {
      return { error: { kind: "server", message: "Unlock your phone and try again." } }
    }

    const outcome = readReply<Data>(
      await http.any({
        ...config,
        headers: {
          ...(config.headers as Record<string, string> | undefined),
          ...(token ? { Authorization: `Bearer ${token}` } : {}),
          ...(idempotencyKey ? { "Idempotency-Key": idempotencyKey } : {}),
        },
      }),
    )
    if (asSession && getState().session.token !== token) return { error: failureOf("stale") }

    const { error } = outcome
    const { offline } = getState().connection
    if (error && isUnreachable(error)) {
      if (!offline) dispatch(connectionLost())
    } else if (offline && (!error || error.status)) dispatch(serverReached())

    if (asSession && token && error?.kind === "refused" && error.status === 401) {
      dispatch(endSession(error.message))
    }
    return outcome
  }
}

/** For each running app, the keys of the writes whose fate is unknown. */
const unsettledWrites = new WeakMap<Gateways, Map<string, string>>()

/**
 * Calls a route of the contract. A write that is repeated before the server has answered it keeps
 * its Idempotency-Key, so a retry after a lost reply never creates twice.
 */
export function callRoute<R extends Route>(
  route: R,
  args: RouteArgs<R>,
  options?: Pick<ApiRequest, "token" | "signal">,
): AppThunk<Promise<Outcome<ReplyOf<R>>>> {
  return async (dispatch, getState, gateways) => {
    const url = fillPath(route.path, args.params as Record<string, string> | undefined)
    const request = {
      method: route.method,
      url,
      params: args.query,
      data: args.body,
      token: route.access === "public" ? null : undefined,
      ...options,
    }
    if (route.method !== "POST") return dispatch(sendRequest<ReplyOf<R>>(request))

    const keys = unsettledWrites.get(gateways) ?? new Map<string, string>()
    unsettledWrites.set(gateways, keys)
    const write = JSON.stringify([getState().session.userId, url, args.body])
    const idempotencyKey = args.idempotencyKey ?? keys.get(write) ?? gateways.randomId()
    keys.set(write, idempotencyKey)
    const outcome = await dispatch(sendRequest<ReplyOf<R>>({ ...request, idempotencyKey }))
    if (!outcome.error || outcome.error.kind === "refused") keys.delete(write)
    return outcome
  }
}
