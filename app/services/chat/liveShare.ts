import { callRoute } from "@/services/api/client"
import { isRetryable } from "@/services/api/failure"
import { onClockError, serverNow } from "@/services/serverClock"
import { shareErased, type ShareRef, shareStalled, shareStopped } from "@/store/shareSlice"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { chatRoutes, type Point } from "@core/contract/chat"

const SEND_EVERY_MS = 5000

type Timer = ReturnType<typeof setTimeout> | undefined

function paramsOf({ conversationId, messageId }: ShareRef): { id: string; messageId: string } {
  return { id: conversationId, messageId }
}

/**
 * Reads the device's position while a share runs, and at no other time. Points go by HTTP, because
 * the socket is closed while the app is in the background.
 */
export const liveShare: Service = (store, { location, lifecycle, socket }) => {
  let unsent: Point | undefined
  let sentAt = -Infinity
  let sendTimer: Timer
  let endTimer: Timer
  let eraseTimer: Timer
  /** Starts and stops are queued, so that a quick stop cannot be overtaken by its start. */
  let switching = Promise.resolve()

  function stopIfOver(): void {
    const { running } = store.getState().share
    if (running && serverNow() >= running.endsAt) store.dispatch(shareStopped(running))
  }

  function breakOff(): void {
    const { running } = store.getState().share
    if (running) store.dispatch(shareStopped({ ...running, brokeOff: true }))
  }

  function switchReading(): Promise<void> {
    switching = switching.then(async () => {
      const { running } = store.getState().share
      try {
        await (running ? location.follow() : location.stop())
      } catch {
        if (running) breakOff()
      }
    })
    return switching
  }

  function scheduleEnd(): void {
    const { running } = store.getState().share
    clearTimeout(endTimer)
    if (running) {
      const stop = (): unknown => store.dispatch(shareStopped(running))
      endTimer = setTimeout(stop, running.endsAt - serverNow())
    }
  }

  function onShareChange(): void {
    unsent = undefined
    clearTimeout(sendTimer)
    scheduleEnd()
    void switchReading()
  }

  async function sendLatest(): Promise<void> {
    clearTimeout(sendTimer)
    stopIfOver()
    const { running } = store.getState().share
    const point = unsent
    if (!running || !point) return
    const wait = SEND_EVERY_MS - Math.abs(Date.now() - sentAt)
    sendTimer = setTimeout(() => void sendLatest(), wait > 0 ? wait : SEND_EVERY_MS)
    if (wait > 0) return
    sentAt = Date.now()
    const { error } = await store.dispatch(
      callRoute(chatRoutes.moveShare, { params: paramsOf(running), body: point }),
    )
    store.dispatch(shareStalled(Boolean(error)))
    if (!error && unsent === point) unsent = undefined
    if (error && !isRetryable(error)) store.dispatch(shareErased(running.messageId))
  }

  /** A stop that is made offline takes effect here at once, and on the server when it can. */
  async function eraseStopped(): Promise<void> {
    clearTimeout(eraseTimer)
    const [ref] = store.getState().share.stopping
    if (!ref) return
    // The server ends a share at its time without being told.
    if (serverNow() >= ref.endsAt) return void store.dispatch(shareErased(ref.messageId))
    eraseTimer = setTimeout(() => void eraseStopped(), SEND_EVERY_MS)
    const { error } = await store.dispatch(
      callRoute(chatRoutes.stopShare, { params: paramsOf(ref) }),
    )
    if (!error || !isRetryable(error)) store.dispatch(shareErased(ref.messageId))
  }

  /** Someone who has been removed hears no more of the conversation, not even their share's end. */
  async function endIfShutOut(): Promise<void> {
    const { running } = store.getState().share
    if (!running) return
    const params = { id: running.conversationId }
    const { error } = await store.dispatch(callRoute(chatRoutes.readConversation, { params }))
    if (error && !isRetryable(error)) store.dispatch(shareErased(running.messageId))
  }

  const stop = stopAll(
    watch(store, ({ share }) => share.running, onShareChange),
    watch(
      store,
      ({ share }) => share.stopping[0],
      () => void eraseStopped(),
    ),
    location.onMove(async (point) => {
      unsent = point
      await sendLatest()
      if (store.getState().share.running) return
      unsent = undefined
      await switchReading()
    }),
    onClockError(scheduleEnd),
    location.onTrouble((trouble) =>
      trouble === "denied" ? breakOff() : store.dispatch(shareStalled(true)),
    ),
    lifecycle.onChange((active) => {
      stopIfOver()
      // Permission may have been withdrawn in the system's settings, which `follow` finds out.
      if (active && store.getState().share.running) void switchReading()
    }),
    socket.subscribe((frame) => {
      const chatsChanged = frame.type === "data.changed" && frame.topics.includes("conversations")
      if (frame.type === "ready") void eraseStopped()
      if (frame.type === "ready" || chatsChanged) void endIfShutOut()
    }),
    () => [sendTimer, endTimer, eraseTimer].forEach(clearTimeout),
  )
  // After a restart, this resumes a share that has time left and ends the reading of any other.
  stopIfOver()
  onShareChange()
  void eraseStopped()
  return stop
}
