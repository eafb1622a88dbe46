import type { Middleware } from "@reduxjs/toolkit"

import type { AppDispatch, RootState } from "@/store/types"
import type { Route } from "@core/contract/route"

import { type RouteCall, routeRequested } from "./api"
import { callRoute, type RouteArgs } from "./client"
import { failureOf } from "./failure"
import type { Outcome } from "./readReply"

const TRIES_WHILE_BUSY = 5

/** Makes the calls that the API's endpoints ask for, and answers each with its outcome. */
export const callRoutes: Middleware<object, RootState, AppDispatch> = ({ dispatch, getState }) => {
  /** A busy server turns reads away. Each comes back later than the last, at a time of its own. */
  async function call({ route, args }: RouteCall): Promise<Outcome<unknown>> {
    const { userId } = getState().session
    for (let tries = 1; ; tries++) {
      const outcome = await dispatch(callRoute(route, args as RouteArgs<Route>))
      if (outcome.error?.code !== "busy" || tries === TRIES_WHILE_BUSY) return outcome
      const waitMs = (outcome.error.retryAfterSeconds ?? 1) * 1000 * (1 + tries * Math.random())
      await new Promise((resolve) => setTimeout(resolve, waitMs))
      if (getState().session.userId !== userId) return { error: failureOf("stale") }
    }
  }

  return (next) => (action) => (routeRequested.match(action) ? call(action.payload) : next(action))
}
