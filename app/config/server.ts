import { Platform } from "react-native"

const DEFAULT_SERVER = "http://127.0.0.1:3000"

/** A browser talks to the server that it was loaded from; a phone is told at build time. */
export const SERVER_URL: string =
  Platform.OS === "web" && !__DEV__
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL || DEFAULT_SERVER).replace(/(\/api)?\/*$/, "")

export const API_URL = `${SERVER_URL}/api`
export const SOCKET_URL = `${API_URL.replace(/^http/, "ws")}/socket`
export const CONSOLE_URL = `${SERVER_URL}/console`
/** The server redirects this to the operator's own policy, if there is one. */
export const PRIVACY_URL = `${SERVER_URL}/privacy`
export const REQUEST_TIMEOUT_MS = 15_000
