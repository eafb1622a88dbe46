import type { StorageGateway } from "@/services/gateways/storage"
import { saveOrForget } from "@/services/offline/saving"
import { MAX_DEVICE_KEYS } from "@core/rules/account"

/** Outside the user's prefix, so that it outlives a sign-out. It names no address or account. */
const STORAGE_KEY = "deviceKeys"

function storedKeys(storage: StorageGateway): string[] {
  return storage.read<string[]>(STORAGE_KEY) ?? []
}

/** All of this device's keys. The server picks out the one for the address, if there is one. */
export function readDeviceKeys(storage: StorageGateway): string | undefined {
  return storedKeys(storage).join(",") || undefined
}

export function keepDeviceKey(storage: StorageGateway, key: string): void {
  const others = storedKeys(storage).filter((stored) => stored !== key)
  saveOrForget(storage, STORAGE_KEY, [key, ...others].slice(0, MAX_DEVICE_KEYS))
}
