import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { LocalFile } from "@/services/gateways/mediaTypes"
import type { Point } from "@core/contract/chat"

import { signedOut } from "./sessionSlice"

/** A message that the server has not yet acknowledged. */
export interface Outgoing {
  /** The same for every try, which is why a retry never posts twice. */
  clientId: string
  conversationId: string
  text?: string
  file?: LocalFile
  /** The file's `path` on the server, once it is there. */
  uploaded?: string
  /** For a live location: how long it runs, and where it starts. */
  minutes?: number
  point?: Point
  /**
   * `waiting` is ready, behind an upload. `unconfirmed` went out and got no answer, so it may have
   * arrived. `failed` is known not to have.
   */
  status: "preparing" | "waiting" | "sending" | "unconfirmed" | "failed"
  /** It has been put on the socket, and the server has not refused it. */
  mayHaveArrived?: boolean
  /** Of the upload, from 0 to 1. */
  progress?: number
  problem?: string
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: [] as Outgoing[],
  reducers: {
    outboxRestored: (_, { payload }: PayloadAction<Outgoing[]>) => payload,
    queued: (outbox, { payload }: PayloadAction<Outgoing>) => [...outbox, payload],
    outgoingChanged: (
      outbox,
      { payload }: PayloadAction<Partial<Outgoing> & { clientId: string }>,
    ) => {
      const entry = outbox.find(({ clientId }) => clientId === payload.clientId)
      if (entry) Object.assign(entry, payload)
    },
    unqueued: (outbox, { payload }: PayloadAction<string>) =>
      outbox.filter(({ clientId }) => clientId !== payload),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => [])
  },
})

export const { outboxRestored, queued, outgoingChanged, unqueued } = outboxSlice.actions

export function isStuck({ status }: Outgoing): boolean {
  return status === "failed" || status === "unconfirmed"
}

/** Whether any message has failed or gone unanswered, for the mark on the Messages tab. */
export function selectHasStuckMessage({ outbox }: { outbox: Outgoing[] }): boolean {
  return outbox.some(isStuck)
}
