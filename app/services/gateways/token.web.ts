import type { TokenGateway } from "./token"

const KEY = "shift-timesheet.token"

export function createTokenStore(): TokenGateway {
  return {
    read: () => localStorage.getItem(KEY),
    write: (token) => localStorage.setItem(KEY, token),
    clear: async () => localStorage.removeItem(KEY),
  }
}
