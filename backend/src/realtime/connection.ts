import type { RawData, WebSocket } from "ws"
import { z } from "zod"

import { clientFrame, CLOSE_SIGNED_OUT } from "@core/contract/socket"

import type { Context } from "../context"
import { asRefusal } from "../middleware/errors"
import { validate } from "../middleware/validate"
import { invalid } from "../refusal"
import { identify } from "../services/shared/caller.service"
import { PER_TOKEN, spend } from "../services/shared/limits"
import { hashToken } from "../services/signIn/session.service"
import { handleChatFrame } from "./chat.socket"
import type { Delivery } from "./delivery"
import {
  CLOSE_RECONNECT,
  type Connection,
  encodeFrame,
  type Hub,
  type OutgoingFrame,
  write,
} from "./hub"

const HELLO_WITHIN_MS = 10_000
const MAX_SOCKETS_PER_USER = 20
const CLOSE_POLICY = 1008

const withClientId = z.object({ clientId: z.string().max(200) })

function readJson(data: RawData): unknown {
  try {
    return JSON.parse(data.toString())
  } catch {
    throw invalid("bad_json", "The frame could not be read as JSON")
  }
}

/** Serves one socket until it closes, a frame at a time so that messages keep their order. */
export async function serveSocket(
  ctx: Context,
  hub: Hub,
  delivery: Delivery,
  socket: WebSocket,
): Promise<void> {
  let connection: Connection | undefined
  const reply = (frame: OutgoingFrame): void => write(socket, encodeFrame(frame))

  async function greet(token: string, since: string | null | undefined): Promise<void> {
    const { userId, sessionId, tokenHash } = await identify(ctx, hashToken(token))
    await spend(ctx, PER_TOKEN, sessionId)
    if (socket.readyState !== socket.OPEN) return
    const [oldest] = hub.of(userId).slice(-MAX_SOCKETS_PER_USER, 1 - MAX_SOCKETS_PER_USER)
    oldest?.socket.close(CLOSE_POLICY, "too many sockets")
    connection = { socket, userId, sessionId, tokenHash }
    hub.add(connection)
    reply({ type: "ready", resumed: since ? true : undefined })
    if (since !== undefined) delivery.resume(connection, since || null)
    // A sign-out between the first look and joining the hub would otherwise go unnoticed.
    await identify(ctx, tokenHash)
  }

  async function act(sent: unknown): Promise<void> {
    if (connection) await spend(ctx, PER_TOKEN, connection.sessionId)
    const frame = validate(clientFrame, sent)
    if (!connection) {
      if (frame.type !== "hello") throw invalid("hello_first", "The first frame must be hello")
      return greet(frame.token, frame.since)
    }
    if (frame.type === "hello") throw invalid("hello_twice", "This socket has already said hello")
    if (frame.type === "ping") return reply({ type: "pong" })
    await handleChatFrame(ctx, await identify(ctx, connection.tokenHash), frame, reply)
  }

  async function receive(data: RawData): Promise<void> {
    let sent: unknown
    try {
      sent = readJson(data)
      await act(sent)
    } catch (error) {
      const { status, detail } = asRefusal(error, ctx.log)
      reply({ type: "error", error: detail, clientId: withClientId.safeParse(sent).data?.clientId })
      if (status === 401) socket.close(CLOSE_SIGNED_OUT, "signed out")
      else if (!connection) socket.close(status >= 429 ? CLOSE_RECONNECT : CLOSE_POLICY)
    }
  }

  const helloTimer = setTimeout(() => connection ?? socket.terminate(), HELLO_WITHIN_MS)
  let queue = Promise.resolve()
  let waiting = 0
  socket.on("message", (data) => {
    // Reading pauses while frames wait, so a flood fills the sender's buffers and not ours.
    if (++waiting > 1) socket.pause()
    queue = queue
      .then(() => receive(data))
      .then(() => {
        if (--waiting === 0) socket.resume()
      })
  })
  socket.on("error", (error) => ctx.log.debug({ err: error }, "socket error"))

  await new Promise((closed) => socket.once("close", closed))
  clearTimeout(helloTimer)
  if (connection) hub.remove(connection)
  await queue
}
