import { REQUEST_TIMEOUT_MS } from "@/config/server"
import { type Outgoing, outgoingChanged } from "@/store/outboxSlice"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import type { ErrorDetail } from "@core/contract/errors"

import { callOffUpload, failed } from "./outbox"

/** The server gives these only after it has looked for an earlier copy, or to someone shut out. */
const FINAL_REFUSALS = ["empty_message", "not_found", "not_active", "share_over"]

/** Nothing passes a file that has not arrived, or a message that is itself held behind one. */
function isHeldBack(entry: Outgoing, outbox: Outgoing[]): boolean {
  return outbox
    .slice(0, outbox.indexOf(entry))
    .some(
      ({ conversationId, file, status }) =>
        conversationId === entry.conversationId && (file || status === "waiting"),
    )
}

/**
 * Puts the outbox on the socket in order. A message that got no answer is sent again on every new
 * connection until it has one, which is safe because the server knows it by its `clientId`.
 */
export const sender: Service = (store, { socket }) => {
  const timers = new Map<string, ReturnType<typeof setTimeout>>()
  /** Those whose earlier try is unanswered, so that a refusal of this one says nothing about it. */
  const repeated = new Set<string>()
  const entryOf = (id: string): Outgoing | undefined =>
    store.getState().outbox.find(({ clientId }) => clientId === id)

  function transmit({
    clientId,
    conversationId,
    text,
    uploaded,
    point,
    minutes,
    mayHaveArrived,
  }: Outgoing): void {
    const sent = socket.send({
      type: "message.send",
      clientId,
      conversationId,
      text,
      attachment: uploaded ? { path: uploaded } : undefined,
      liveLocation: point && { ...point, minutes },
    })
    if (mayHaveArrived) repeated.add(clientId)
    else if (sent) store.dispatch(outgoingChanged({ clientId, mayHaveArrived: true }))
  }

  /** A share loses its position, so that it cannot begin long after it was asked for. */
  function markUnconfirmed(clientId: string): void {
    store.dispatch(outgoingChanged({ clientId, status: "unconfirmed", point: undefined }))
  }

  function giveUp(clientId: string): void {
    if (entryOf(clientId)?.mayHaveArrived) markUnconfirmed(clientId)
    else store.dispatch(failed(clientId, "The server could not be reached."))
  }

  function onRefusal(clientId: string, { code, message }: ErrorDetail): void {
    if (repeated.has(clientId) && !FINAL_REFUSALS.includes(code)) return markUnconfirmed(clientId)
    repeated.delete(clientId)
    // The upload may have been swept since, so a retry sends the file again.
    if (code === "not_found") store.dispatch(outgoingChanged({ clientId, uploaded: undefined }))
    store.dispatch(failed(clientId, code === "empty_message" ? "" : message))
  }

  function onOutboxChange(_: Outgoing[], before: Outgoing[]): void {
    for (const { clientId } of before) {
      const entry = entryOf(clientId)
      if (entry?.status === "sending") continue
      clearTimeout(timers.get(clientId))
      timers.delete(clientId)
      if (entry) continue
      callOffUpload(clientId)
      repeated.delete(clientId)
    }
    for (const entry of store.getState().outbox) {
      if (entry.status !== "sending" || timers.has(entry.clientId)) continue
      timers.set(
        entry.clientId,
        setTimeout(() => giveUp(entry.clientId), REQUEST_TIMEOUT_MS),
      )
      transmit(entry)
    }
    const { outbox } = store.getState()
    const next = outbox.find((entry) => entry.status === "waiting" && !isHeldBack(entry, outbox))
    if (next) store.dispatch(outgoingChanged({ clientId: next.clientId, status: "sending" }))
  }

  function onReconnect(): void {
    for (const entry of store.getState().outbox) {
      if (entry.status === "sending") transmit(entry)
      if (entry.status === "unconfirmed")
        store.dispatch(outgoingChanged({ clientId: entry.clientId, status: "sending" }))
    }
  }

  return stopAll(
    watch(store, (state) => state.outbox, onOutboxChange),
    socket.subscribe((frame) => {
      if (frame.type === "ready") onReconnect()
      if (frame.type === "error" && frame.clientId) onRefusal(frame.clientId, frame.error)
    }),
    () => timers.forEach(clearTimeout),
  )
}
