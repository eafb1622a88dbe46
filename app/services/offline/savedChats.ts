import type { LocalFile } from "@/services/gateways/mediaTypes"
import { type StorageGateway, USER_KEY_PREFIX } from "@/services/gateways/storage"
import { type Drafts, draftsRestored, EMPTY_DRAFT } from "@/store/draftsSlice"
import { onSessionEnd } from "@/store/onSessionEnd"
import { outboxRestored, type Outgoing } from "@/store/outboxSlice"
import { shareRestored, type ShareState } from "@/store/shareSlice"
import { PAGE_SIZE, type Thread, threadActions, UNLOADED_THREAD } from "@/store/threadsSlice"
import type { RootState, Service } from "@/store/types"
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
  for (const [id, { messages: held, orgId, revision, hasOlder }] of Object.entries(
    threads,
  ).reverse()) {
    if (!held) continue
    const messages = held.slice(-PAGE_SIZE).map((message) => ({ ...message, liveLocation: null }))
    room -= JSON.stringify(messages).length
    if (room < 0) break
    kept.unshift([
      id,
      {
        ...UNLOADED_THREAD,
        messages,
        orgId,
        revision,
        hasOlder: hasOlder || held.length > PAGE_SIZE,
      },
    ])
  }
  return Object.fromEntries(kept)
}

/** After a restart, a message that never left waits for its retry. One that did is settled. */
function savedOutbox(outbox: Outgoing[]): Outgoing[] {
  return outbox.map((entry) => ({
    ...entry,
    status: entry.mayHaveArrived ? "unconfirmed" : "failed",
    point: undefined,
  }))
}

function lostAnyCopy(threads: Threads, before: Threads): boolean {
  return Object.entries(before).some(([id, { messages }]) => messages && !threads[id]?.messages)
}

function lostAnyFile(threads: Threads, before: Threads): boolean {
  const filesIn = (thread?: Thread): number =>
    thread?.messages?.filter(({ attachment }) => attachment).length ?? 0
  return Object.entries(threads).some(
    ([id, thread]) =>
      thread.revision !== before[id]?.revision && filesIn(thread) < filesIn(before[id]),
  )
}

/** A draft's text is saved apart from its files, since it changes with every key. */
function readDrafts(storage: StorageGateway, state: RootState): Drafts {
  const drafts: Drafts = {}
  const prefix = keyFor(state, "draft")
  for (const key of storage.keys().filter((one) => one.startsWith(prefix))) {
    const id = key.slice(key.lastIndexOf(".") + 1)
    const text = storage.read<string>(keyFor(state, `draft.${id}`)) ?? ""
    // A browser forgets the address of a chosen file when its page closes.
    const files =
      storage
        .read<LocalFile[]>(keyFor(state, `draftFiles.${id}`))
        ?.filter(({ uri }) => !uri.startsWith("blob:")) ?? []
    if (text || files.length > 0) drafts[id] = { text, files }
  }
  return drafts
}

/** Keeps threads, drafts, unsent messages and a running share across restarts. */
export const savedChats: Service = (store, { storage, lifecycle, media }) => {
  const save = (part: string, value: unknown): void => write(storage, store.getState(), part, value)
  const read = <Value>(part: string): Value | undefined =>
    storage.read<Value>(keyFor(store.getState(), part))

  const saved = ifThisRelease(read<Stamped<Threads>>("threads"))
  store.dispatch(threadActions.threadsRestored(saved ?? {}))
  store.dispatch(outboxRestored(read<Outgoing[]>("outbox") ?? []))
  store.dispatch(draftsRestored(readDrafts(storage, store.getState())))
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
        if (lostAnyCopy(threads, before) || lostAnyFile(threads, before)) media.forgetDownloads()
      },
    ),
    watch(
      store,
      (state) => state.outbox,
      (outbox) => save("outbox", savedOutbox(outbox)),
    ),
    watch(
      store,
      (state) => state.drafts,
      (drafts, before) => {
        for (const id of Object.keys({ ...before, ...drafts })) {
          const [draft, was] = [drafts[id] ?? EMPTY_DRAFT, before[id] ?? EMPTY_DRAFT]
          if (draft !== was) save(`draft.${id}`, draft.text)
          if (draft.files !== was.files)
            save(`draftFiles.${id}`, draft.files.length > 0 && draft.files)
        }
      },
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
