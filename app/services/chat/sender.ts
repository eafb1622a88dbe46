import { REQUEST_TIMEOUT_MS } from "@/config/server"
import { type Outgoing, outgoingChanged } from "@/store/outboxSlice"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"

import { callOffUpload, failed } from "./outbox"

/** Puts the outbox on the socket, again after a reconnect, and fails what goes unanswered. */
export const sender: Service = (store, { socket }) => {
  const timers = new Map<string, ReturnType<typeof setTimeout>>()
  const waiting = (): Outgoing[] =>
    store.getState().outbox.filter(({ status }) => status === "sending")

  function transmit({ clientId, conversationId, text, uploaded, point, minutes }: Outgoing): void {
    socket.send({
      type: "message.send",
      clientId,
      conversationId,
      text,
      attachment: uploaded ? { path: uploaded } : undefined,
      liveLocation: point && { ...point, minutes },
    })
  }

  function onOutboxChange(outbox: Outgoing[], before: Outgoing[]): void {
    for (const { clientId } of before) {
      const now = outbox.find((entry) => entry.clientId === clientId)
      if (!now) callOffUpload(clientId)
      if (now?.status === "sending") continue
      clearTimeout(timers.get(clientId))
      timers.delete(clientId)
    }
    for (const entry of waiting()) {
      if (timers.has(entry.clientId)) continue
      const giveUp = (): unknown =>
        store.dispatch(failed(entry.clientId, "The server did not answer."))
      timers.set(entry.clientId, setTimeout(giveUp, REQUEST_TIMEOUT_MS))
      transmit(entry)
    }
  }

  return stopAll(
    watch(store, (state) => state.outbox, onOutboxChange),
    socket.subscribe((frame) => {
      if (frame.type === "ready") waiting().forEach(transmit)
      if (frame.type !== "error" || !frame.clientId) return
      const { clientId, error } = frame
      // The upload may have been swept since, so a retry sends the file again.
      if (error.code === "not_found")
        store.dispatch(outgoingChanged({ clientId, uploaded: undefined }))
      store.dispatch(failed(clientId, error.message))
    }),
    () => timers.forEach(clearTimeout),
  )
}
