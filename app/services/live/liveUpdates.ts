import { callRoute } from "@/services/api/client"
import { asFailure, isRetryable } from "@/services/api/failure"
import { connectionLost, selectIsOffline, serverReached } from "@/store/connectionSlice"
import { selectToken } from "@/store/sessionSlice"
import { restoreSession } from "@/store/sessionThunks"
import type { RootState, Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { accountRoutes } from "@core/contract/account"
import { healthRoutes } from "@core/contract/health"
import { type ServerFrame, type Topic, TOPICS } from "@core/contract/socket"

import { addAlert } from "./alertPatches"
import { offerNewsArrived } from "./offerUpdates"
import { rereadRequested, rereadsStopped, someTimeWithin } from "./rereads"

const PROBE_EVERY_MS = 3000
/** Some proxies let requests through and block sockets, and a busy server can fail a read. */
const POLL_EVERY_MS = 30_000
/** Once the server can be reached again, the socket has this long to say what was missed. */
const AWAIT_SOCKET_MS = 5000
/** And up to this much longer, since a crowd's sockets are slow together and must not all give up at once. */
const AWAIT_SOCKET_SPREAD_MS = 10_000

/** The topics of the reads in use that failed for want of a server, and so show old replies or none. */
function failedTopics({ api: { queries, provided, subscriptions } }: RootState): Topic[] {
  return Object.entries(queries)
    .filter(([, entry]) => entry?.error && isRetryable(asFailure(entry.error)))
    .filter(([key]) => Object.keys(subscriptions[key] ?? {}).length > 0)
    .flatMap(([key]) => provided.keys[key as never] ?? [])
    .map(({ type }) => type as Topic)
}

/** Keeps the socket open while the app is in use, and the cache in step with what it says. */
export const liveUpdates: Service = (store, { socket, network, lifecycle, push }) => {
  let probing: ReturnType<typeof setInterval> | undefined
  let awaitingSocket: ReturnType<typeof setTimeout> | undefined

  function refresh(topics: readonly Topic[]): void {
    store.dispatch(rereadRequested({ topics }))
  }

  function connect(): void {
    socket.connectAs(lifecycle.isActive() ? selectToken(store.getState()) : null)
  }

  /** Any call settles whether the server can be reached; this is the cheapest. */
  function probe(): void {
    if (lifecycle.isActive()) void store.dispatch(callRoute(healthRoutes.health, {}))
  }

  const polling = setInterval(() => {
    const isReachable = lifecycle.isActive() && !selectIsOffline(store.getState())
    if (isReachable) refresh(socket.isReady() ? failedTopics(store.getState()) : TOPICS)
  }, POLL_EVERY_MS)

  function onReady(hasResumed: boolean): void {
    if (selectIsOffline(store.getState())) store.dispatch(serverReached())
    clearTimeout(awaitingSocket)
    refresh(hasResumed ? failedTopics(store.getState()) : TOPICS)
  }

  function onFrame(frame: ServerFrame): void {
    if (frame.type === "ready") onReady(frame.resumed === true)
    if (frame.type === "data.changed") {
      const { topics, shiftIds, withinMs } = frame
      store.dispatch(rereadRequested({ topics, shiftIds, afterMs: someTimeWithin(withinMs) }))
    }
    if (frame.type === "shift.changed" || frame.type === "shift.places") {
      store.dispatch(offerNewsArrived(frame))
    }
    if (frame.type === "notification.new")
      store.dispatch(addAlert(frame.notification, frame.replacesUnread))
  }

  function onBackOnline(): void {
    connect()
    if (socket.isReady()) refresh(failedTopics(store.getState()))
    else {
      const wait = AWAIT_SOCKET_MS + someTimeWithin(AWAIT_SOCKET_SPREAD_MS)
      awaitingSocket = setTimeout(() => refresh(TOPICS), wait)
    }
  }

  const stop = stopAll(
    socket.subscribe(onFrame),
    // While the socket is open, it has brought the same alert.
    push.onReceive(() => socket.isReady() || refresh(["alerts"])),
    socket.onDrop(({ deadToken }) => {
      // The 401 that this earns signs out, with the server's own reason.
      if (deadToken) void store.dispatch(callRoute(accountRoutes.readMe, {}))
      else if (!selectIsOffline(store.getState())) probe()
    }),
    watch(store, selectToken, connect),
    watch(store, selectIsOffline, (offline) => {
      clearInterval(probing)
      clearTimeout(awaitingSocket)
      if (offline) probing = setInterval(probe, PROBE_EVERY_MS)
      else onBackOnline()
    }),
    network.onChange((online) => {
      if (online) return probe()
      socket.connectAs(null)
      store.dispatch(connectionLost())
    }),
    lifecycle.onChange((active) => {
      const { userId, token } = store.getState().session
      if (active && userId && !token) store.dispatch(restoreSession())
      connect()
      if (active) refresh(TOPICS)
    }),
    () => {
      store.dispatch(rereadsStopped())
      clearTimeout(awaitingSocket)
      clearInterval(probing)
      clearInterval(polling)
      socket.connectAs(null)
    },
  )
  if (network.isOnline()) connect()
  else store.dispatch(connectionLost())
  return stop
}
