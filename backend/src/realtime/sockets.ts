import type { Server } from "node:http"

import { type WebSocket, WebSocketServer } from "ws"

import { SOCKET_PATH } from "@core/contract/socket"

import type { Context } from "../context"
import { serveSocket } from "./connection"
import { dropEnded, startDelivery } from "./delivery"
import { CLOSE_RECONNECT, Hub } from "./hub"

const MAX_FRAME_BYTES = 64 * 1024
const HEARTBEAT_MS = 30_000
const CLOSE_WITHIN_MS = 1000

export function attachSockets(ctx: Context, server: Server): { close(): Promise<void> } {
  const hub = new Hub()
  const delivery = startDelivery(ctx, hub)
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  })
  const serving = new Set<Promise<void>>()
  const silent = new WeakSet<WebSocket>()

  server.on("upgrade", (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      socket.on("pong", () => silent.delete(socket))
      const served = serveSocket(ctx, hub, delivery, socket).finally(() => serving.delete(served))
      serving.add(served)
    })
  })

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate()
      else socket.ping()
      silent.add(socket)
    }
    dropEnded(ctx, hub, hub.all()).catch((error: unknown) => {
      ctx.log.warn({ err: error }, "the sockets' sessions could not be checked")
    })
  }, HEARTBEAT_MS)

  return {
    async close(): Promise<void> {
      clearInterval(heartbeat)
      sockets.close()
      sockets.clients.forEach((socket) => socket.close(CLOSE_RECONNECT))
      const cutOff = setTimeout(
        () => sockets.clients.forEach((socket) => socket.terminate()),
        CLOSE_WITHIN_MS,
      )
      await Promise.all(serving)
      clearTimeout(cutOff)
      await delivery.stop()
    },
  }
}
