import type { UnknownAction } from "@reduxjs/toolkit"
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react"

import type { Route } from "@core/contract/route"
import { TOPICS } from "@core/contract/socket"

import { callRoute, type RouteArgs } from "./client"
import type { Failure } from "./failure"

export const CACHE_RESTORED = "cache/restored"

export interface RouteCall {
  route: Route
  args: object
}

export type RouteQuery = BaseQueryFn<RouteCall, unknown, Failure, { saved?: boolean }>

/** The names of the endpoints that have been called with `saved: false`. */
export const unsavedEndpoints = new Set<string>()

const routeQuery: RouteQuery = ({ route, args }, { dispatch, endpoint }, options) => {
  if (options?.saved === false) unsavedEndpoints.add(endpoint)
  return dispatch(callRoute(route, args as RouteArgs<Route>))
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
