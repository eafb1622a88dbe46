import { type StorageGateway, USER_KEY_PREFIX } from "@/services/gateways/storage"
import { onSessionEnd } from "@/store/onSessionEnd"
import { outboxRestored, type Outgoing } from "@/store/outboxSlice"
import { shareRestored, type ShareState } from "@/store/shareSlice"
import { PAGE_SIZE, type Thread, threadActions, UNREAD_THREAD } from "@/store/threadsSlice"
import type { AppThunk, RootState, Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { membershipIn, selectMe } from "@/store/workspaceSlice"
import { standingOf } from "@core/rules/permissions"

const SAVE_AFTER_MS = 500
/** A browser's five million characters are shared with the other caches and the check-ins. */
const MAX_CHARACTERS = 800_000

type Threads = RootState["threads"]

function keyFor({ session }: RootState, part: string): string {
  return `${USER_KEY_PREFIX}${session.userId}.chat.${part}`
}

function write(storage: StorageGateway, state: RootState, part: string, value: unknown): void {
  if (!state.session.userId) return
  try {
    if (value) storage.write(keyFor(state, part), value)
    else storage.remove(keyFor(state, part))
  } catch {
    // The disk is full, and an old copy would mislead.
    storage.remove(keyFor(state, part))
  }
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
  let timer: ReturnType<typeof setTimeout> | undefined
  const save = (part: string, value: unknown): void => write(storage, store.getState(), part, value)
  const read = <Value>(part: string): Value | undefined =>
    storage.read<Value>(keyFor(store.getState(), part))

  function flush(): void {
    if (timer === undefined) return
    clearTimeout(timer)
    timer = undefined
    save("threads", savedThreads(store.getState().threads))
  }

  store.dispatch(threadActions.threadsRestored(read<Threads>("threads") ?? {}))
  store.dispatch(outboxRestored(read<Outgoing[]>("outbox") ?? []))
  const share = read<ShareState>("share")
  if (share) store.dispatch(shareRestored(share))

  return stopAll(
    watch(
      store,
      (state) => state.threads,
      (threads, before) => {
        timer ??= setTimeout(flush, SAVE_AFTER_MS)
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
      for (const was of before?.memberships ?? []) {
        const now = membershipIn(me, was.orgId)
        if (now && standingOf(now) === standingOf(was)) continue
        store.dispatch(threadActions.threadsPurged(was.orgId))
      }
    }),
    lifecycle.onChange(flush),
    onSessionEnd(store, () => media.wipe()),
    flush,
  )
}
