import { createMMKV } from "react-native-mmkv"

/** Everything under a key with this prefix is wiped at sign-out. */
export const USER_KEY_PREFIX = "user."

/** Synchronous JSON storage. `write` throws when the device or the browser's quota is full. */
export interface StorageGateway {
  read<Value>(key: string): Value | undefined
  write(key: string, value: unknown): void
  remove(key: string): void
  keys(): string[]
}

export function createStorage(): StorageGateway {
  const mmkv = createMMKV({ id: "shift-timesheet" })
  return {
    read: <Value>(key: string) => {
      const text = mmkv.getString(key)
      return text === undefined ? undefined : (JSON.parse(text) as Value)
    },
    write: (key, value) => mmkv.set(key, JSON.stringify(value)),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  }
}
