import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
  TagDescription,
} from "@reduxjs/toolkit/query"

import type { Page } from "@core/contract/common"
import type { ReplyOf, Route } from "@core/contract/route"
import type { Topic } from "@core/contract/socket"

import type { RouteQuery } from "./api"
import type { RouteArgs } from "./client"
import type { Failure } from "./failure"

type Builder = EndpointBuilder<RouteQuery, Topic, "api">
type Cursor = string | null

interface EndpointOptions {
  /** False keeps the replies off the device's disk. */
  saved?: boolean
}

/** The tag id of every read that is not about one shift. */
export const ANY_SHIFT = "any"

/**
 * A read of one shift is tagged with its id, so that a change to another leaves it alone. The path
 * is a tag too, by which one route can be read again without the rest of its topic.
 */
function tagsOf(route: Route, shows: readonly Topic[], args: object): TagDescription<Topic>[] {
  const isOneShift = typeof route.access === "object" && route.access.on === "shift"
  const id = isOneShift ? (args as { params: { id: string } }).params.id : ANY_SHIFT
  return shows.flatMap((type) => [
    { type, id },
    { type, id: route.path },
  ])
}

// RTK's option types cannot be resolved while the route is still generic, so each helper builds on
// plain types and states the route's own in its signature.

/** A read that is fetched again whenever one of the topics that it `shows` changes. */
export function queryEndpoint<R extends Route>(
  build: Builder,
  route: R,
  shows: readonly Topic[],
  { saved = true }: EndpointOptions = {},
): QueryDefinition<RouteArgs<R>, RouteQuery, Topic, ReplyOf<R>, "api"> {
  return build.query<unknown, object>({
    query: (args) => ({ route, args }),
    providesTags: (_data, _error, args) => tagsOf(route, shows, args),
    extraOptions: { saved },
  }) as never
}

/** A list that is read page by page, following `nextCursor`. */
export function pagedEndpoint<R extends Route>(
  build: Builder,
  route: R,
  shows: readonly Topic[],
  { saved = true }: EndpointOptions = {},
): InfiniteQueryDefinition<RouteArgs<R>, Cursor, RouteQuery, Topic, ReplyOf<R>, "api"> {
  return build.infiniteQuery<Page<unknown>, { query?: object }, Cursor>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query: ({ queryArg, pageParam }) => ({
      route,
      args: { ...queryArg, query: { ...queryArg.query, cursor: pageParam ?? undefined } },
    }),
    providesTags: (_data, _error, args) => tagsOf(route, shows, args),
    extraOptions: { saved },
  }) as never
}

/** Bad input and waits change nothing. Any other failure may mean that what is shown is old. */
export function mayHaveChanged(error: Failure | undefined): boolean {
  if (error?.unconfirmed) return true
  return !error || !(error.status === 422 || error.status === 429 || error.kind === "offline")
}

/** A write, after which the topics that it `changes` are read again. */
export function mutationEndpoint<R extends Route>(
  build: Builder,
  route: R,
  changes: readonly Topic[],
): MutationDefinition<RouteArgs<R>, RouteQuery, Topic, ReplyOf<R>, "api"> {
  return build.mutation<unknown, object>({
    query: (args) => ({ route, args }),
    invalidatesTags: (_, error) => (mayHaveChanged(error) ? changes : []),
  }) as never
}
