import { once } from "node:events"

import { WebSocket } from "ws"

import { until } from "./until"

/** The alerts of setting a team up can still be on their way when a test opens its socket. */
export function isNewsSinceSetUp({ type, notification }) {
  return type === "notification.new" && !/^You can now be offered| joined/.test(notification.text)
}

/** Opens the socket. With a token it also says hello and waits for `ready`. */
export async function socketClient(url: string, token?: string) {
  const ws = new WebSocket(`${url.replace(/^http/, "ws")}/api/socket`)
  /** Every frame received, in order. */
  const frames: any[] = []
  const taken = new Set()
  ws.on("message", (data) => frames.push(JSON.parse(String(data))))
  ws.on("error", () => {})
  const closed = new Promise<number>((resolve) => ws.on("close", resolve))
  await once(ws, "open")

  const client = {
    ws,
    frames,
    /** Resolves with the close code. */
    closed,
    send: (frame: unknown) => ws.send(typeof frame === "string" ? frame : JSON.stringify(frame)),
    /** The first such frame that no earlier call returned, whether or not it has arrived yet. */
    next: (type: string, matches: (frame: any) => unknown = () => true) =>
      until(
        () => {
          const found = frames.find((f) => f.type === type && !taken.has(f) && matches(f))
          taken.add(found)
          return found
        },
        () => `a ${type} frame. Received: ${JSON.stringify(frames)}`,
      ),
    close() {
      ws.close()
      return closed
    },
  }
  if (token) {
    client.send({ type: "hello", token })
    await client.next("ready")
  }
  return client
}

export type SocketClient = Awaited<ReturnType<typeof socketClient>>
