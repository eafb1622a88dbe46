import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit"

import type { Failure } from "@/services/api/failure"
import { joinMessages } from "@/services/chat/joinMessages"
import type { Conversation, LiveLocation, Message } from "@core/contract/chat"

import { serverReached } from "./connectionSlice"
import { signedOut } from "./sessionSlice"

export const PAGE_SIZE = 50

export interface Thread {
  /** Consecutive by `seq`, oldest first. Null until the first page has come. */
  messages: Message[] | null
  /** False for a saved copy, which holds no positions. */
  fromServer: boolean
  /** What to fetch next: the newest page afresh, or whatever follows the messages held. */
  needs: "latest" | "missed" | null
  syncing: boolean
  error?: Failure
  /** The state of the page before the first message held. */
  older?: "loading" | Failure
  open: boolean
  /** Set once the conversation itself has been read. */
  orgId?: string
  revision?: number
}

type Threads = Record<string, Thread>
type About<Fields = object> = PayloadAction<{ conversationId: string } & Fields>
type Head = Pick<Conversation, "id" | "orgId" | "revision" | "lastSeq">

export const UNREAD_THREAD: Thread = {
  messages: null,
  fromServer: false,
  needs: "latest",
  syncing: false,
  open: false,
}

export function lastSeqOf({ messages }: Pick<Thread, "messages">): number {
  return messages?.at(-1)?.seq ?? 0
}

/** Without Immer's proxies, which would cost a thread of 10,000 messages dearly. */
function heldIn(thread: Thread): Message[] {
  return original(thread)?.messages ?? []
}

function fallBehind(thread: Thread): void {
  thread.needs ??= "missed"
  thread.error = undefined
}

function forget(threads: Threads, id: string): void {
  const thread = threads[id]
  if (thread?.open) Object.assign(thread, { messages: null, needs: "latest" })
  else delete threads[id]
}

/** A reducer for one thread, which does nothing once that thread has been dropped. */
function onThread<Fields = object>(change: (thread: Thread, fields: Fields) => void) {
  return (threads: Threads, { payload }: About<Fields>): void => {
    const thread = threads[payload.conversationId]
    if (thread) change(thread, payload)
  }
}

export const threadsSlice = createSlice({
  name: "threads",
  initialState: {} as Threads,
  reducers: {
    threadsRestored: (_, { payload }: PayloadAction<Threads>) => payload,
    threadOpened: (threads, { payload: { conversationId } }: About) => {
      const held = original(threads)?.[conversationId] ?? UNREAD_THREAD
      // Added afresh, so that the keys run from the least to the most recently opened.
      delete threads[conversationId]
      threads[conversationId] = { ...held, open: true, needs: "latest", error: undefined }
    },
    threadClosed: onThread((thread) => {
      thread.open = false
      thread.older = undefined
      if (thread.messages) thread.messages = heldIn(thread).slice(-PAGE_SIZE)
    }),
    threadRetried: onThread(fallBehind),
    syncBegan: onThread((thread) => Object.assign(thread, { syncing: true, needs: null })),
    syncEnded: onThread<{ failed?: Pick<Thread, "needs" | "error"> }>((thread, { failed }) => {
      Object.assign(thread, { syncing: false }, failed)
    }),
    latestFetched: onThread<{ messages: Message[] }>((thread, { messages }) => {
      Object.assign(thread, { messages, fromServer: true, older: undefined })
    }),
    pageFetched: onThread<{ messages: Message[] }>((thread, { messages }) => {
      const joined = thread.messages && joinMessages(heldIn(thread), messages)
      if (joined) thread.messages = joined
    }),
    olderChanged: onThread<Pick<Thread, "older">>((thread, { older }) => {
      thread.older = older
    }),
    messageArrived: onThread<Message>((thread, message) => {
      const last = lastSeqOf({ messages: heldIn(thread) })
      const isNext = thread.messages !== null && message.seq === last + 1
      if (isNext) thread.messages = heldIn(thread).concat(message)
      // A fetch under way may have been answered before this, and would then overwrite it.
      if (thread.syncing || (!isNext && message.seq > last)) fallBehind(thread)
    }),
    locationChanged: onThread<{ messageId: string; liveLocation: LiveLocation | null }>(
      (thread, { messageId, liveLocation }) => {
        const held = heldIn(thread)
        if (held.some(({ id }) => id === messageId)) {
          thread.messages = held.map((one) =>
            one.id === messageId ? { ...one, liveLocation } : one,
          )
        }
        if (thread.syncing) fallBehind(thread)
      },
    ),
    reconnected: (threads) => Object.values(threads).forEach(fallBehind),
    /** `allOf` names the organisation when these are all of the user's conversations in it. */
    conversationsSeen: (threads, { payload }: PayloadAction<{ heads: Head[]; allOf?: string }>) => {
      for (const [id, thread] of Object.entries(threads)) {
        const head = payload.heads.find((one) => one.id === id)
        if (!head) {
          if (!thread.open && payload.allOf && thread.orgId === payload.allOf) delete threads[id]
          continue
        }
        const { revision = head.revision } = thread
        Object.assign(thread, { orgId: head.orgId, revision: Math.max(revision, head.revision) })
        if (head.revision > revision) forget(threads, id)
        else if (head.lastSeq > lastSeqOf({ messages: heldIn(thread) })) thread.needs ??= "missed"
      }
    },
    threadRefused: onThread((thread) => {
      thread.messages = null
    }),
    threadsPurged: (threads, { payload: orgId }: PayloadAction<string>) => {
      for (const [id, thread] of Object.entries(threads)) {
        if ((thread.orgId ?? orgId) === orgId) forget(threads, id)
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => ({}))
    builder.addCase(serverReached, (threads) => Object.values(threads).forEach(fallBehind))
  },
})

export const threadActions = threadsSlice.actions
