import type { Middleware } from "@reduxjs/toolkit"
import { QueryStatus } from "@reduxjs/toolkit/query"

import { api, unsavedEndpoints } from "@/services/api/api"
import { asFailure, isRetryable } from "@/services/api/failure"
import type { RootState } from "@/store/types"

type ApiState = RootState["api"]
type Entry = NonNullable<ApiState["queries"][string]>

const MAX_ENTRIES = 300
/** Browsers give an origin about five million characters, which check-ins must share. */
const MAX_CHARACTERS = 1_500_000
const MAX_PAGES = 4

function isWorthKeeping(entry: Entry | undefined): entry is Entry {
  if (entry?.data === undefined || unsavedEndpoints.has(entry.endpointName ?? "")) return false
  const isSearch = Boolean((entry.originalArgs as { query?: { search?: string } })?.query?.search)
  return !isSearch && (!entry.error || isRetryable(asFailure(entry.error)))
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] }
  if (!pages || !pageParams) return data
  return { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) }
}

/** The newest replies that fit, in the shape that RTK Query restores from. */
export function savedQueries({ queries, provided }: ApiState): object {
  const saved = { queries: {}, mutations: {}, provided: { keys: {} } }
  const newestFirst = Object.entries(queries)
    .filter((pair): pair is [string, Entry] => isWorthKeeping(pair[1]))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .slice(0, MAX_ENTRIES - 50)

  let room = MAX_CHARACTERS
  for (const [key, entry] of newestFirst) {
    const data = firstPages(entry.data)
    const size = JSON.stringify(data).length
    if (size > room) continue
    room -= size
    Object.assign(saved.queries, {
      [key]: { ...entry, data, status: QueryStatus.fulfilled, error: undefined },
    })
    Object.assign(saved.provided.keys, { [key]: provided.keys[key as never] ?? [] })
  }
  return saved
}

/**
 * RTK Query drops a reply once no screen shows it and it is old or invalidated. Offline, an old
 * reply is all there is, so it stays until the cache is full. Showing it again refetches it.
 */
export const keepForOffline: Middleware<object, RootState> =
  ({ getState }) =>
  (next) =>
  (action) => {
    if (!api.internalActions.removeQueryResult.match(action)) return next(action)
    const { queries } = getState().api
    const keep =
      isWorthKeeping(queries[action.payload.queryCacheKey]) &&
      Object.keys(queries).length <= MAX_ENTRIES
    return keep ? action : next(action)
  }
