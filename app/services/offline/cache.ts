import { api, CACHE_RESTORED } from "@/services/api/api"
import { USER_KEY_PREFIX } from "@/services/gateways/storage"
import { onSessionEnd } from "@/store/onSessionEnd"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { membershipIn, selectMe, type Workspace, workspaceRestored } from "@/store/workspaceSlice"
import type { Me } from "@core/contract/me"
import { standingOf } from "@core/rules/permissions"

import { savedQueries } from "./savedQueries"

const SAVE_AFTER_MS = 500

function anyStandingChanged(before: Me, after: Me): boolean {
  return before.memberships.some((was) => {
    const now = membershipIn(after, was.orgId)
    return !now || standingOf(now) !== standingOf(was)
  })
}

/** Restores the user's replies before the first render, and saves them as they change. */
export const offlineCache: Service = (store, { storage, lifecycle }) => {
  let timer: ReturnType<typeof setTimeout> | undefined

  function keyFor(part: "workspace" | "queries"): string | undefined {
    const { userId } = store.getState().session
    return userId ? `${USER_KEY_PREFIX}${userId}.${part}` : undefined
  }

  function read<Value>(part: "workspace" | "queries"): Value | undefined {
    const key = keyFor(part)
    return key === undefined ? undefined : storage.read<Value>(key)
  }

  function write(part: "workspace" | "queries", value: unknown): void {
    const key = keyFor(part)
    if (!key) return
    try {
      storage.write(key, value)
    } catch {
      // The disk is full. No cache is better than an old one that can no longer be replaced.
      storage.remove(key)
    }
  }

  function saveQueries(): void {
    clearTimeout(timer)
    timer = undefined
    write("queries", savedQueries(store.getState().api))
  }

  function flush(): void {
    if (timer !== undefined) saveQueries()
  }

  const workspace = read<Workspace>("workspace")
  const queries = read<object>("queries")
  if (workspace) store.dispatch(workspaceRestored(workspace))
  if (workspace && queries) store.dispatch({ type: CACHE_RESTORED, payload: queries })

  return stopAll(
    watch(store, selectMe, (me, before) => {
      if (!me || !before || !anyStandingChanged(before, me)) return
      store.dispatch(api.util.resetApiState())
      saveQueries()
    }),
    watch(
      store,
      (state) => state.workspace,
      ({ me, orgId, myWork, roleChanges }) => {
        write("workspace", { me, orgId, myWork, roleChanges } satisfies Workspace)
      },
    ),
    watch(
      store,
      (state) => state.api.queries,
      () => (timer ??= setTimeout(saveQueries, SAVE_AFTER_MS)),
    ),
    lifecycle.onChange(flush),
    onSessionEnd(store, () => store.dispatch(api.util.resetApiState())),
    flush,
  )
}
