import { type StorageGateway, USER_KEY_PREFIX } from "@/services/gateways/storage"
import { onSessionEnd } from "@/store/onSessionEnd"
import { outboxRestored, type Outgoing } from "@/store/outboxSlice"
import { shareRestored, type ShareState } from "@/store/shareSlice"
import { PAGE_SIZE, type Thread, threadActions, UNREAD_THREAD } from "@/store/threadsSlice"
import type { AppThunk, RootState, Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { orgsWithChangedRole, selectMe } from "@/store/workspaceSlice"

import { ifThisRelease, saveAfterChanges, saveOrForget, type Stamped, stamped } from "./saving"

/** A browser's five million characters are shared with the other caches and the check-ins. */
const MAX_CHARACTERS = 800_000

type Threads = RootState["threads"]

function keyFor({ session }: RootState, part: string): string {
  return `${USER_KEY_PREFIX}${session.userId}.chat.${part}`
}

function write(storage: StorageGateway, state: RootState, part: string, value: unknown): void {
  if (state.session.userId) saveOrForget(storage, keyFor(state, part), value)
}

/** The newest page of the most recently opened threads that fit. Positions are never saved. */
function savedThreads(threads: Threads): Threads {
  const kept: [string, Thread][] = []
  let room = MAX_CHARACTERS
  for (const [id, { messages: held, orgId, revision }] of Object.entries(threads).reverse()) {
    if (!held) continue
    const messages = held.slice(-PAGE_SIZE).map((message) => ({ ...message, liveLocation: null }))
    room -= JSON.stringify(messages).length
    if (room < 0) break
    kept.unshift([id, { ...UNREAD_THREAD, messages, orgId, revision }])
  }
  return Object.fromEntries(kept)
}

/** After a restart nothing is sent unasked: each entry waits for its retry. */
function savedOutbox(outbox: Outgoing[]): Outgoing[] {
  return outbox.map((entry) => ({ ...entry, status: "failed", point: undefined }))
}

function lostAnyCopy(threads: Threads, before: Threads): boolean {
  return Object.entries(before).some(([id, { messages }]) => messages && !threads[id]?.messages)
}

export function readDraft(conversationId: string): AppThunk<string> {
  return (_, getState, { storage }) =>
    storage.read<string>(keyFor(getState(), `draft.${conversationId}`)) ?? ""
}

export function saveDraft(conversationId: string, text: string): AppThunk {
  return (_, getState, { storage }) => write(storage, getState(), `draft.${conversationId}`, text)
}

/** Keeps threads, unsent messages and a running share across restarts, and clears what has gone. */
export const savedChats: Service = (store, { storage, lifecycle, media }) => {
  const save = (part: string, value: unknown): void => write(storage, store.getState(), part, value)
  const read = <Value>(part: string): Value | undefined =>
    storage.read<Value>(keyFor(store.getState(), part))

  const saved = ifThisRelease(read<Stamped<Threads>>("threads"))
  store.dispatch(threadActions.threadsRestored(saved ?? {}))
  store.dispatch(outboxRestored(read<Outgoing[]>("outbox") ?? []))
  const share = read<ShareState>("share")
  if (share) store.dispatch(shareRestored(share))

  return stopAll(
    saveAfterChanges(
      store,
      lifecycle,
      (state) => state.threads,
      () => save("threads", stamped(savedThreads(store.getState().threads))),
    ),
    watch(
      store,
      (state) => state.threads,
      (threads, before) => {
        if (lostAnyCopy(threads, before)) media.forgetDownloads()
      },
    ),
    watch(
      store,
      (state) => state.outbox,
      (outbox) => save("outbox", savedOutbox(outbox)),
    ),
    watch(
      store,
      (state) => state.share,
      (changed) => save("share", changed),
    ),
    watch(store, selectMe, (me, before) => {
      for (const orgId of orgsWithChangedRole(before, me)) {
        store.dispatch(threadActions.threadsPurged(orgId))
      }
    }),
    onSessionEnd(store, () => media.wipe()),
  )
}
