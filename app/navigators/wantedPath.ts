import type { StorageGateway } from "@/services/gateways/storage"
import { saveOrForget } from "@/services/offline/saving"
import { HOUR_MS } from "@core/rules/time"

// An address that needed signing in first, such as a join link. It is kept in storage, because a
// browser often reloads the tab while its user is in their mail app, fetching the code.

const KEY = "wantedPath"

interface Wanted {
  path: string
  at: number
}

export function rememberWantedPath(storage: StorageGateway, path: string): void {
  const isHomeOrSignIn = /^\/*(sign-in\b|\?|$)/.test(path)
  if (!isHomeOrSignIn) saveOrForget(storage, KEY, { path, at: Date.now() } satisfies Wanted)
}

export function readWantedPath(storage: StorageGateway): string | undefined {
  const wanted = storage.read<Wanted>(KEY)
  return wanted && Date.now() - wanted.at < HOUR_MS ? wanted.path : undefined
}

export function forgetWantedPath(storage: StorageGateway): void {
  storage.remove(KEY)
}
