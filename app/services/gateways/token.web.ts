import type { TokenGateway } from "./token"

const KEY = "shift-timesheet.token"

export function createTokenStore(): TokenGateway {
  return {
    read: () => localStorage.getItem(KEY),
    write: (token) => localStorage.setItem(KEY, token),
    clear: async () => localStorage.removeItem(KEY),
    onChange: (listener) => {
      // A null key means that all storage was cleared.
      const onStorage = ({ key }: StorageEvent): void => {
        if (key === KEY || key === null) listener()
      }
      window.addEventListener("storage", onStorage)
      return () => window.removeEventListener("storage", onStorage)
    },
  }
}
