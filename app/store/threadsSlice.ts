import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit"

import type { Failure } from "@/services/api/failure"
import { joinMessages } from "@/services/chat/joinMessages"
import type { Conversation, LiveLocation, Message } from "@core/contract/chat"

import { serverReached } from "./connectionSlice"
import { signedOut } from "./sessionSlice"

export const PAGE_SIZE = 50

export interface Thread {
  /** Oldest first, with none missing between them. Null until the first page has come. */
  messages: Message[] | null
  /** False for a saved copy, which holds no positions. */
  fromServer: boolean
  /** What to fetch next: the newest page afresh, or whatever follows the messages held. */
  needs: "latest" | "missed" | null
  syncing: boolean
  error?: Failure
  /** False once the conversation's beginning is held. */
  hasOlder: boolean
  /** What was unread as the thread was opened. It is undefined until the server has said. */
  firstUnreadSeq?: number | null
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

export const UNLOADED_THREAD: Thread = {
  messages: null,
  fromServer: false,
  hasOlder: true,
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
  if (thread?.open)
    Object.assign(thread, { messages: null, needs: "latest", firstUnreadSeq: undefined })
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
      const held = original(threads)?.[conversationId] ?? UNLOADED_THREAD
      // Added afresh, so that the keys run from the least to the most recently opened.
      delete threads[conversationId]
      threads[conversationId] = {
        ...held,
        open: true,
        needs: "latest",
        error: undefined,
        firstUnreadSeq: undefined,
      }
    },
    threadClosed: onThread((thread) => {
      thread.open = false
      thread.older = undefined
      thread.firstUnreadSeq = undefined
      if (heldIn(thread).length <= PAGE_SIZE) return
      thread.messages = heldIn(thread).slice(-PAGE_SIZE)
      thread.hasOlder = true
    }),
    threadRetried: onThread(fallBehind),
    syncBegan: onThread((thread) => Object.assign(thread, { syncing: true, needs: null })),
    syncEnded: onThread<{ failed?: Pick<Thread, "needs" | "error"> }>((thread, { failed }) => {
      Object.assign(thread, { syncing: false }, failed)
    }),
    latestFetched: onThread<Required<Pick<Thread, "messages" | "hasOlder" | "firstUnreadSeq">>>(
      (thread, { messages, hasOlder, firstUnreadSeq }) => {
        Object.assign(thread, { messages, hasOlder, fromServer: true, older: undefined })
        if (thread.firstUnreadSeq === undefined) thread.firstUnreadSeq = firstUnreadSeq
      },
    ),
    newerFetched: onThread<{ messages: Message[]; after: number }>(
      (thread, { messages, after }) => {
        const held = heldIn(thread)
        if (thread.messages && after <= lastSeqOf({ messages: held }))
          thread.messages = joinMessages(held, messages)
      },
    ),
    olderFetched: onThread<{ messages: Message[]; before: number; hasOlder: boolean }>(
      (thread, { messages, before, hasOlder }) => {
        const held = heldIn(thread)
        thread.older = undefined
        // The thread may have started again from its newest page while this one was on its way.
        if (held[0]?.seq === before)
          Object.assign(thread, { messages: joinMessages(held, messages), hasOlder })
      },
    ),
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
    messageErased: onThread<{ message: Message; revision?: number }>(
      (thread, { message, revision }) => {
        const held = heldIn(thread)
        if (held.some(({ id }) => id === message.id))
          thread.messages = joinMessages(held, [message])
        // A revision that skips one leaves the copy marked as old, so that it is dropped later.
        if (revision !== undefined && thread.revision === revision - 1) thread.revision = revision
        if (thread.syncing) thread.needs = "latest"
      },
    ),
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
