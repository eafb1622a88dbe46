import { api, CACHE_RESTORED } from "@/services/api/api"
import { USER_KEY_PREFIX } from "@/services/gateways/storage"
import { onSessionEnd } from "@/store/onSessionEnd"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import {
  orgsWithChangedRole,
  selectMe,
  type Workspace,
  workspaceRestored,
} from "@/store/workspaceSlice"

import { savedQueries } from "./savedQueries"
import { ifThisRelease, saveAfterChanges, saveOrForget, type Stamped, stamped } from "./saving"

type SavedWorkspace = Omit<Workspace, "me"> & { me: Stamped<Workspace["me"]> }

/** Restores the user's replies before the first render, and saves them as they change. */
export const offlineCache: Service = (store, { storage, lifecycle }) => {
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
    if (key) saveOrForget(storage, key, value)
  }

  const saveQueries = (): void => write("queries", stamped(savedQueries(store.getState().api)))

  const workspace = read<SavedWorkspace>("workspace")
  const queries = ifThisRelease(read<Stamped<object>>("queries"))
  if (workspace) {
    store.dispatch(workspaceRestored({ ...workspace, me: ifThisRelease(workspace.me) ?? null }))
  }
  if (workspace && queries) store.dispatch({ type: CACHE_RESTORED, payload: queries })

  return stopAll(
    watch(store, selectMe, (me, before) => {
      if (!me || orgsWithChangedRole(before, me).length === 0) return
      store.dispatch(api.util.resetApiState())
      saveQueries()
    }),
    watch(
      store,
      (state) => state.workspace,
      ({ me, orgId, myWork, roleChanges }) => {
        write("workspace", { me: stamped(me), orgId, myWork, roleChanges } satisfies SavedWorkspace)
      },
    ),
    saveAfterChanges(store, lifecycle, (state) => state.api.queries, saveQueries),
    onSessionEnd(store, () => store.dispatch(api.util.resetApiState())),
  )
}
