import { api } from "@/services/api/api"
import { callRoute } from "@/services/api/client"
import { connectionLost, selectIsOffline, serverReached } from "@/store/connectionSlice"
import { selectToken } from "@/store/sessionSlice"
import { restoreSession } from "@/store/sessionThunks"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { accountRoutes } from "@core/contract/account"
import { healthRoutes } from "@core/contract/health"
import { type ServerFrame, type Topic, TOPICS } from "@core/contract/socket"

const PROBE_EVERY_MS = 3000
/** Some proxies let requests through and block sockets. */
const WITHOUT_SOCKET_EVERY_MS = 30_000
/** Two hundred people answering one offer cost a manager's app a few reads, not two hundred. */
const GATHER_MS = 400

/** Keeps the socket open while the app is in use, and reads again whatever it says has changed. */
export const liveUpdates: Service = (store, { socket, network, lifecycle, push }) => {
  const changed = new Set<Topic>()
  let gathering: ReturnType<typeof setTimeout> | undefined
  let probing: ReturnType<typeof setInterval> | undefined

  /** The first change is read at once, and any that follow it closely are read together. */
  function refresh(topics: readonly Topic[]): void {
    topics.forEach((topic) => changed.add(topic))
    if (gathering !== undefined || changed.size === 0) return
    gathering = setTimeout(() => {
      gathering = undefined
      refresh([])
    }, GATHER_MS)
    const due = [...changed]
    changed.clear()
    store.dispatch(api.util.invalidateTags(due))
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
    if (isReachable && !socket.isReady()) refresh(TOPICS)
  }, WITHOUT_SOCKET_EVERY_MS)

  function onFrame(frame: ServerFrame): void {
    if (frame.type === "data.changed") refresh(frame.topics)
    if (frame.type === "notification.new") refresh(["alerts"])
    if (frame.type === "message.new") refresh(["conversations"])
    if (frame.type === "ready") {
      if (selectIsOffline(store.getState())) store.dispatch(serverReached())
      else refresh(TOPICS)
    }
  }

  const stop = stopAll(
    socket.subscribe(onFrame),
    push.onReceive(() => refresh(["alerts"])),
    socket.onDrop(({ deadToken }) => {
      // The 401 that this earns signs out, with the server's own reason.
      if (deadToken) void store.dispatch(callRoute(accountRoutes.readMe, {}))
      else if (!selectIsOffline(store.getState())) probe()
    }),
    watch(store, selectToken, connect),
    watch(store, selectIsOffline, (offline) => {
      clearInterval(probing)
      if (offline) {
        probing = setInterval(probe, PROBE_EVERY_MS)
        return
      }
      connect()
      refresh(TOPICS)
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
      clearTimeout(gathering)
      clearInterval(probing)
      clearInterval(polling)
      socket.connectAs(null)
    },
  )
  if (network.isOnline()) connect()
  else store.dispatch(connectionLost())
  return stop
}
