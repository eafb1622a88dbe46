import { showToast } from "@/components/Common/Toasts"
import { appVersion } from "@/config/version"
import { selectIsOffline } from "@/store/connectionSlice"
import { isStuck } from "@/store/outboxSlice"
import type { RootState, Service } from "@/store/types"
import { stopAll } from "@/store/watch"

const TRY_EVERY_MS = 1000
const LOOK_AGAIN_AFTER_MS = 60_000
/** After this many tries the person is told why the page has not changed. */
const TRIES_BEFORE_SAYING = 15

/** Files, a live location and a request on its way are held only by the running page. */
function hasWorkInHand({ api, drafts, outbox, share }: RootState): boolean {
  return (
    Object.values(api.mutations).some((write) => write?.status === "pending") ||
    Object.values(drafts).some(({ files }) => files.length > 0) ||
    outbox.some((message) => message.file || !isStuck(message)) ||
    share.running !== null
  )
}

/** In a browser, moves to a new release at the first moment when that loses nothing. */
export const newReleases: Service = (store, { browserApp, http, socket, lifecycle }) => {
  if (!browserApp) return () => undefined
  let trying: ReturnType<typeof setInterval> | undefined
  let tries = 0
  let lookedAt = -Infinity

  const tryToReload = (): void => {
    // A new release reads its lists afresh, so it must not start with no signal.
    if (selectIsOffline(store.getState())) return
    if (!hasWorkInHand(store.getState()) && !browserApp.isInUse()) {
      clearInterval(trying)
      browserApp.reload()
    } else if (++tries === TRIES_BEFORE_SAYING) {
      showToast("A new version is ready. It will start once you have finished here.", "info")
    }
  }

  http.addMonitor(({ headers }) => {
    const release = headers?.["server-release"]
    if (!release || release === appVersion() || performance.now() - lookedAt < LOOK_AGAIN_AFTER_MS)
      return
    lookedAt = performance.now()
    void browserApp.lookForRelease(release)
  })

  return stopAll(
    // A new release means a restart of the server, after which every socket connects again.
    socket.subscribe((frame) => frame.type === "ready" && void browserApp.lookForRelease()),
    lifecycle.onChange((active) => active && void browserApp.lookForRelease()),
    browserApp.onNewRelease(() => (trying ??= setInterval(tryToReload, TRY_EVERY_MS))),
    () => clearInterval(trying),
  )
}
