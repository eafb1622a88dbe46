export interface Reply {
  status: number
  /** Parsed when the reply is JSON, and otherwise its text. */
  body: any
  headers: Headers
}

type HeaderMap = Record<string, string>

/** Calls the API at `url()`, by paths under /api. FormData and Buffers are sent as they are. */
export function httpClient(url: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: HeaderMap = {}) {
    const isForm = body instanceof FormData
    const response = await fetch(`${url()}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { "content-type": "application/json" }),
        ...Object.fromEntries(Object.entries(headers).map(([k, v]) => [k.toLowerCase(), v])),
      },
      body: isForm || Buffer.isBuffer(body) ? (body as never) : JSON.stringify(body),
    })
    // Not response.text(), which would drop a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString()
    const isJson = text !== "" && response.headers.get("content-type")?.includes("application/json")
    const reply: Reply = {
      status: response.status,
      body: isJson ? JSON.parse(text) : text,
      headers: response.headers,
    }
    return reply
  }
  const withBody = (method: string) => (path: string, body?: unknown, headers?: HeaderMap) =>
    send(method, path, body, headers)
  return {
    send,
    get: (path: string, headers?: HeaderMap) => send("GET", path, undefined, headers),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
    delete: withBody("DELETE"),
  }
}

export type HttpClient = ReturnType<typeof httpClient>

/** The body of a call that must succeed. */
export async function ok(pending: Reply | Promise<Reply>) {
  const { status, body } = await pending
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`)
  return body
}
