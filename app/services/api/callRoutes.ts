import type { Middleware } from "@reduxjs/toolkit"

import type { AppDispatch, RootState } from "@/store/types"
import type { Route } from "@core/contract/route"

import { routeRequested } from "./api"
import { callRoute, type RouteArgs } from "./client"

/** Makes the calls that the API's endpoints ask for, and answers each with its outcome. */
export const callRoutes: Middleware<object, RootState, AppDispatch> =
  ({ dispatch }) =>
  (next) =>
  (action) =>
    routeRequested.match(action)
      ? dispatch(callRoute(action.payload.route, action.payload.args as RouteArgs<Route>))
      : next(action)
