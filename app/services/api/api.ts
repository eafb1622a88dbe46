import { createAction, type UnknownAction } from "@reduxjs/toolkit"
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react"

import type { Route } from "@core/contract/route"
import { TOPICS } from "@core/contract/socket"

import type { Failure } from "./failure"
import type { Outcome } from "./readReply"

export const CACHE_RESTORED = "cache/restored"

export interface RouteCall {
  route: Route
  args: object
}

/**
 * Asks the `callRoutes` middleware to make a call. The store's type includes this API's, so this
 * file cannot import the client, which reads the store.
 */
export const routeRequested = createAction<RouteCall>("api/routeRequested")

export type RouteQuery = BaseQueryFn<RouteCall, unknown, Failure, { saved?: boolean }>

/** The names of the endpoints that have been called with `saved: false`. */
export const unsavedEndpoints = new Set<string>()

const routeQuery: RouteQuery = ({ route, args }, { dispatch, endpoint }, options) => {
  if (options?.saved === false) unsavedEndpoints.add(endpoint)
  return dispatch(routeRequested({ route, args })) as unknown as Promise<Outcome<unknown>>
}

/** Each area adds its endpoints from its own file. A cache tag is a topic of the socket. */
export const api = createApi({
  baseQuery: routeQuery,
  tagTypes: TOPICS,
  // By default one slow call would hold back every live update, a change of role included.
  invalidationBehavior: "immediately",
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action: UnknownAction) =>
    action.type === CACHE_RESTORED ? (action.payload as never) : undefined,
  endpoints: () => ({}),
})
