import { createECDH, randomBytes } from "node:crypto"
import { once } from "node:events"
import type { IncomingHttpHeaders, ServerResponse } from "node:http"
import { createServer } from "node:https"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"

import { generate } from "selfsigned"

import type { PushPayload } from "@core/contract/alerts"

import { until } from "../support/until"

const { decrypt } = require("http_ece")

export interface Handed {
  path: string
  headers: IncomingHttpHeaders
  body: Buffer
}

/** A stand-in for a browser's push service: HTTPS on loopback, with a certificate of its own. */
export async function startRelay() {
  const altNames = [
    { type: 7 as const, ip: "127.0.0.1" },
    { type: 2 as const, value: "relay.example.com" },
  ]
  const { cert, private: key } = await generate([{ name: "commonName", value: "Test relay" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames }],
  })
  const handed: Handed[] = []
  const answers = new Map<string, (response: ServerResponse) => void>()
  const server = createServer({ cert, key }, async (request, response) => {
    const { url: path = "", headers } = request
    handed.push({ path, headers, body: await buffer(request) })
    const answer = answers.get(path) ?? (() => response.writeHead(201).end())
    answer(response)
  })
  let connections = 0
  server.on("connection", () => connections++)
  await once(server.listen({ port: 0, host: "127.0.0.1", backlog: 1024 }), "listening")
  const { port } = server.address() as AddressInfo

  /** A browser's subscription at this relay, with the private key that reads what it is sent. */
  function browser() {
    const [privateKey, authSecret] = [createECDH("prime256v1"), randomBytes(16)]
    const p256dh = privateKey.generateKeys("base64url")
    const path = `/push/${randomBytes(12).toString("hex")}`
    const received = () =>
      handed
        .filter((one) => one.path === path)
        .map((one) => {
          const text = decrypt(one.body, { version: "aes128gcm", privateKey, authSecret })
          return { ...one, payload: JSON.parse(text.toString()) as PushPayload }
        })
    let taken = 0
    return {
      subscription: {
        endpoint: `https://127.0.0.1:${port}${path}`,
        keys: { p256dh, auth: authSecret.toString("base64url") },
      },
      received,
      /** The first push that no earlier call returned, whether or not it has arrived yet. */
      next: (turn = taken++) =>
        until(
          () => received()[turn],
          () => "a push",
        ),
      answerWith: (answer: (response: ServerResponse) => void) => void answers.set(path, answer),
    }
  }

  return {
    cert,
    port,
    /** The settings that turn Web Push on and admit this relay. */
    settings: {
      PUSH_CONTACT: "mailto:operator@example.com",
      PUSH_ALLOW_HOSTS: `127.0.0.1:${port}`,
    },
    handed,
    browser,
    connections: () => connections,
    stop: () => new Promise((stopped) => server.close(stopped).closeAllConnections()),
  }
}

export type Relay = Awaited<ReturnType<typeof startRelay>>
