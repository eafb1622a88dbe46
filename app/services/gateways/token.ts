import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItem,
} from "expo-secure-store"

import type { Stop } from "./listeners"

export interface TokenGateway {
  /** Throws while the keychain is locked. */
  read(): string | null
  write(token: string): void
  clear(): Promise<void>
  /** Where several running apps share the token, as browser tabs do: another has changed it. */
  onChange?(listener: () => void): Stop
}

const KEY = "session-token"
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createTokenStore(): TokenGateway {
  return {
    read: () => getItem(KEY, OPTIONS),
    write: (token) => setItem(KEY, token, OPTIONS),
    clear: () => deleteItemAsync(KEY, OPTIONS),
  }
}
