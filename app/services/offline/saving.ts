import { appVersion } from "@/config/version"
import type { LifecycleGateway } from "@/services/gateways/lifecycle"
import type { Stop } from "@/services/gateways/listeners"
import type { StorageGateway } from "@/services/gateways/storage"
import type { AppStore, RootState } from "@/store/types"
import { stopAll, watch } from "@/store/watch"

const SAVE_AFTER_MS = 500

/** For what the app can do without. An empty value, or a full disk, leaves no old copy behind. */
export function saveOrForget(storage: StorageGateway, key: string, value: unknown): void {
  try {
    if (value) return storage.write(key, value)
  } catch {
    // The disk is full.
  }
  storage.remove(key)
}

/** Copies of the server's replies, whose shape another release may not know. */
export interface Stamped<Replies> {
  version: string | undefined
  replies: Replies
}

export function stamped<Replies>(replies: Replies): Stamped<Replies> {
  return { version: appVersion(), replies }
}

export function ifThisRelease<Replies>(saved: Stamped<Replies> | undefined): Replies | undefined {
  return saved?.version === appVersion() ? saved?.replies : undefined
}

/** Saves once for a burst of changes, and at once when the app leaves the screen or stops. */
export function saveAfterChanges(
  store: AppStore,
  lifecycle: LifecycleGateway,
  select: (state: RootState) => unknown,
  save: () => void,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined

  function flush(): void {
    if (timer === undefined) return
    clearTimeout(timer)
    timer = undefined
    save()
  }

  return stopAll(
    watch(store, select, () => (timer ??= setTimeout(flush, SAVE_AFTER_MS))),
    lifecycle.onChange(flush),
    flush,
  )
}
