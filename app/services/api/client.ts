import type { ApisauceInstance } from "apisauce"

import type { Gateways } from "@/services/gateways/gateways"
import { noteServerTime } from "@/services/serverClock"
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

import { asWriteFailure, failureOf, isUnreachable } from "./failure"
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

    const sentAt = Date.now()
    const reply = await http.any({
      ...config,
      headers: {
        ...(config.headers as Record<string, string> | undefined),
        ...(token ? { Authorization: `Bearer ${token}` } : {}),
        ...(idempotencyKey ? { "Idempotency-Key": idempotencyKey } : {}),
      },
    })
    noteServerTime(Number(reply.headers?.["server-time"]), sentAt, Date.now())
    const outcome = readReply<Data>(reply)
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

const ASK_AGAIN_AFTER_MS = 300
const ASK_AGAIN_WITHIN_MS = 5000

/** For each running app, the write that it began last. */
const latestWrites = new WeakMap<Gateways, ApiRequest>()

/**
 * A repeat of a write is answered like the first. So when the connection breaks under one, asking
 * once more is the quickest way to learn what became of it. A late repeat could undo what has been
 * done since, as a second Recall would undo a new Submit, so then it is left to the person.
 */
function sendWrite<Data>(request: ApiRequest): AppThunk<Promise<Outcome<Data>>> {
  return async (dispatch, getState, gateways) => {
    const { token } = getState().session
    const hadLink = gateways.network.isOnline()
    const began = performance.now()
    latestWrites.set(gateways, request)
    let outcome = await dispatch(sendRequest<Data>(request))
    // A repeat of a sign-in call could spend a try or a code, so those always wait for the person.
    if (outcome.error?.kind === "offline" && hadLink && request.token === undefined) {
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_AFTER_MS))
      if (getState().session.token !== token) return { error: failureOf("stale") }
      const isLatest = latestWrites.get(gateways) === request
      if (isLatest && performance.now() - began < ASK_AGAIN_WITHIN_MS) {
        outcome = await dispatch(sendRequest<Data>(request))
      }
    }
    return outcome.error && hadLink ? { error: asWriteFailure(outcome.error) } : outcome
  }
}

interface UnsettledWrite {
  body: string
  key: string
}

/** For each running app, the last write to each address whose fate is unknown. */
const unsettledWrites = new WeakMap<Gateways, Map<string, UnsettledWrite>>()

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
    if (route.method === "GET") return dispatch(sendRequest<ReplyOf<R>>(request))
    if (route.method !== "POST") return dispatch(sendWrite<ReplyOf<R>>(request))

    const unsettled = unsettledWrites.get(gateways) ?? new Map<string, UnsettledWrite>()
    unsettledWrites.set(gateways, unsettled)
    const address = `${getState().session.userId} ${url}`
    const body = JSON.stringify(args.body)
    const earlier = unsettled.get(address)
    const isRepeat = earlier !== undefined && earlier.body === body
    const key = args.idempotencyKey ?? (isRepeat ? earlier.key : gateways.randomId())
    unsettled.set(address, { body, key })
    const outcome = await dispatch(sendWrite<ReplyOf<R>>({ ...request, idempotencyKey: key }))
    if (!outcome.error || outcome.error.kind === "refused") unsettled.delete(address)
    return outcome
  }
}
