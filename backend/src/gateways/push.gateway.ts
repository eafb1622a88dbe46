import { Agent, type AgentOptions, request } from "node:https"
import { createSecureContext } from "node:tls"

import type { Config } from "../config"
import { endpointProblem, isListedRelay } from "./pushEndpoint"

const REPLY_WITHIN_MS = 5000
const MAX_REPLY_BYTES = 4096
/** A signature is valid for 12 hours, and making one costs more than encrypting a message. */
const SIGNATURE_REUSE_MS = 60 * 60_000

export interface PushKeys {
  publicKey: string
  privateKey: string
}

export interface PushMessage {
  endpoint: string
  p256dh: string
  auth: string
  payload: string
  ttlSeconds: number
  urgent: boolean
  /** At most 32 URL-safe characters. The relay replaces a waiting message that has the same one. */
  topic: string
}

export interface PushResult {
  /** `gone`: the subscription has ended. `busy`: worth another try. `refused`: not worth one. */
  outcome: "accepted" | "gone" | "busy" | "refused"
  /** For the log. It never holds the endpoint's path, which is a secret. */
  detail: string
}

export interface PushSender {
  createKeys(): Promise<PushKeys>
  /** Never rejects. */
  send(keys: PushKeys, message: PushMessage): Promise<PushResult>
  close(): void
}

function outcomeOf(status: number): PushResult["outcome"] {
  if (status >= 200 && status < 300) return "accepted"
  if (status === 404 || status === 410) return "gone"
  return status === 429 || status >= 500 ? "busy" : "refused"
}

/** Gives the reply's status. It follows no redirect, and drops a reply that is long or slow. */
function post(
  url: URL,
  agent: Agent,
  headers: Record<string, string>,
  body: Buffer,
): Promise<number> {
  return new Promise((resolve, reject) => {
    let deadline: NodeJS.Timeout | undefined
    let answered = false
    const call = request(url, { method: "POST", agent, headers }, (reply) => {
      answered = true
      let bytes = 0
      reply.on(
        "data",
        ({ length }: Buffer) => (bytes += length) > MAX_REPLY_BYTES && call.destroy(),
      )
      reply.on("error", reject)
      resolve(reply.statusCode ?? 0)
    })
    // The time spent waiting for a free connection does not count against the relay.
    call.on("socket", () => {
      deadline = setTimeout(() => call.destroy(new Error("no reply in time")), REPLY_WITHIN_MS)
    })
    call.on("close", () => clearTimeout(deadline))
    call.on("error", (error: NodeJS.ErrnoException) => {
      // The relay may have closed an idle connection just as it was taken up again.
      if (call.reusedSocket && error.code === "ECONNRESET" && !answered) {
        resolve(post(url, agent, headers, body))
      } else reject(error)
    })
    call.end(body)
  })
}

/** Web Push (RFC 8030, 8291 and 8292). Its libraries are loaded only if it is used. */
export function createPushSender(
  { pushContact = "", pushAllowHosts }: Pick<Config, "pushContact" | "pushAllowHosts">,
  { ca, lookup }: Pick<AgentOptions, "ca" | "lookup"> = {},
): PushSender {
  // One TLS context for all connections, since making one costs more than a handshake.
  const secureContext = pushContact ? createSecureContext({ ca }) : undefined
  const options = {
    keepAlive: true,
    maxSockets: 50,
    timeout: 30_000,
    secureContext,
    ...(lookup && { lookup }),
  }
  const listedAgent = new Agent(options)
  let publicAgent: Agent | undefined
  let webPush: typeof import("web-push") | undefined
  const signatures = new Map<string, string>()
  let signaturesSince = performance.now()

  async function agentFor(url: URL): Promise<Agent> {
    if (isListedRelay(url, pushAllowHosts)) return listedAgent
    if (publicAgent) return publicAgent
    const { RequestFilteringHttpsAgent } = await import("request-filtering-agent")
    return (publicAgent ??= new RequestFilteringHttpsAgent(options))
  }

  async function deliver(
    { publicKey, privateKey }: PushKeys,
    message: PushMessage,
  ): Promise<number> {
    const { encrypt, getVapidHeaders } = (webPush ??= await import("web-push"))
    const url = new URL(message.endpoint)
    if (performance.now() - signaturesSince > SIGNATURE_REUSE_MS) {
      signatures.clear()
      signaturesSince = performance.now()
    }
    const signature =
      signatures.get(url.origin) ??
      getVapidHeaders(url.origin, pushContact, publicKey, privateKey, "aes128gcm").Authorization
    signatures.set(url.origin, signature)
    const { cipherText } = encrypt(message.p256dh, message.auth, message.payload, "aes128gcm")
    const headers = {
      Authorization: signature,
      "Content-Encoding": "aes128gcm",
      "Content-Type": "application/octet-stream",
      TTL: String(message.ttlSeconds),
      Urgency: message.urgent ? "high" : "normal",
      Topic: message.topic,
    }
    return post(url, await agentFor(url), headers, cipherText)
  }

  return {
    createKeys: async () => (await import("web-push")).generateVAPIDKeys(),
    async send(keys, message) {
      // The operator's list may have changed since the endpoint was saved.
      const problem = endpointProblem(message.endpoint, pushAllowHosts)
      if (problem) return { outcome: "refused", detail: problem }
      const { host } = new URL(message.endpoint)
      try {
        const status = await deliver(keys, message)
        return { outcome: outcomeOf(status), detail: `${host} answered ${status}` }
      } catch (error) {
        return { outcome: "busy", detail: `${host}: ${(error as Error).message}` }
      }
    },
    close() {
      listedAgent.destroy()
      publicAgent?.destroy()
    },
  }
}
