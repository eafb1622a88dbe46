import { createHttp } from "@/services/gateways/http"

import { exchange } from "./standIn/exchange"
import { standInOrigin } from "./world"

export interface SentRequest {
  /** Such as "POST /join". */
  line: string
  query: any
  body: any
  headers: Record<string, string>
}

/** `lostReply` reaches the server and then times out. An object is answered as it stands. */
export type Fault =
  "offline" | "timeout" | "lostReply" | "server" | "portal" | { status: number; body: unknown }

const PAGES = {
  server: { status: 502, body: "<html>Bad gateway</html>" },
  portal: { status: 200, body: "<html>Sign in to the Wi-Fi</html>" },
}

function axiosError(config: object, message: string, extra: object) {
  return Object.assign(new Error(message), { isAxiosError: true, config, ...extra })
}

/** The app's real HTTP client, on a wire to the stand-in API that a test can break. */
export function fakeWire(isOnline: () => boolean) {
  const requests: SentRequest[] = []
  const faults = new Set<{ fault: Fault; only: RegExp }>()
  const holds = new Set<{ only: RegExp; released: Promise<void> }>()

  async function adapter(config: any) {
    const method = config.method.toUpperCase()
    const line = `${method} ${config.url}`
    const headers = config.headers.toJSON()
    const data = typeof config.data === "string" ? config.data : undefined
    requests.push({ line, headers, query: config.params, body: data && JSON.parse(data) })

    const fault = isOnline() ? [...faults].find(({ only }) => only.test(line))?.fault : "offline"
    const timeout = axiosError(config, "timeout of 15000ms exceeded", { code: "ECONNABORTED" })
    if (fault === "offline") throw axiosError(config, "Network Error", { code: "ERR_NETWORK" })
    if (fault === "timeout") throw timeout

    let reply
    if (fault && fault !== "lostReply") {
      const { status, body } = typeof fault === "string" ? PAGES[fault] : fault
      reply = { status, headers: {}, text: typeof body === "string" ? body : JSON.stringify(body) }
    } else {
      const url = http.axiosInstance.getUri({ ...config, baseURL: `${standInOrigin()}/api` })
      reply = await exchange(url, method, headers, data)
    }
    await Promise.all([...holds].filter(({ only }) => only.test(line)).map((hold) => hold.released))
    if (fault === "lostReply") throw timeout

    const response = { config, status: reply.status, headers: reply.headers, data: reply.text }
    if (reply.status < 300) return response
    throw axiosError(config, `Status ${reply.status}`, { response })
  }

  const http = createHttp({ adapter: adapter as never })
  return {
    http,
    requests,
    /** Breaks the matching requests until the returned function is called. */
    fail(fault: Fault, only = /./) {
      const rule = { fault, only }
      faults.add(rule)
      return () => void faults.delete(rule)
    },
    /** Holds the matching replies back until the returned function is called. */
    hold(only = /./) {
      let release = () => {}
      const rule = { only, released: new Promise<void>((resolve) => (release = resolve)) }
      holds.add(rule)
      return () => {
        holds.delete(rule)
        release()
      }
    },
  }
}
