import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { LocalFile } from "@/services/gateways/mediaTypes"

import type { Outgoing } from "./outboxSlice"
import { signedOut } from "./sessionSlice"

/** What has been typed or attached in a conversation, before Send. */
export interface Draft {
  text: string
  files: LocalFile[]
}

export type Drafts = Record<string, Draft>

export const EMPTY_DRAFT: Draft = { text: "", files: [] }

export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {} as Drafts,
  reducers: {
    draftsRestored: (_, { payload }: PayloadAction<Drafts>) => payload,
    draftChanged: (
      drafts,
      {
        payload: { conversationId, ...change },
      }: PayloadAction<Partial<Draft> & { conversationId: string }>,
    ) => {
      const draft = { ...(drafts[conversationId] ?? EMPTY_DRAFT), ...change }
      if (draft.text || draft.files.length > 0) drafts[conversationId] = draft
      else delete drafts[conversationId]
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => ({}))
  },
})

export const { draftsRestored, draftChanged } = draftsSlice.actions

/** Whether signing out would throw away a draft, or a message that has not gone. */
export function selectHasUnsentText({
  drafts,
  outbox,
}: {
  drafts: Drafts
  outbox: Outgoing[]
}): boolean {
  return (
    outbox.length > 0 ||
    Object.values(drafts).some(({ text, files }) => text.trim() || files.length > 0)
  )
}

/** Whether a chosen file has yet to be uploaded. A browser loses it when the page closes. */
export function selectHoldsLocalFile({
  drafts,
  outbox,
}: {
  drafts: Drafts
  outbox: Outgoing[]
}): boolean {
  return (
    outbox.some(({ file, uploaded }) => file && !uploaded) ||
    Object.values(drafts).some(({ files }) => files.length > 0)
  )
}
