import type { WebSocket } from "ws"
import type { z } from "zod"

import { serverFrame } from "@core/contract/socket"

export type OutgoingFrame = z.input<typeof serverFrame>

export interface Connection {
  socket: WebSocket
  userId: string
  sessionId: string
  tokenHash: string
}

/** Only the fields in the frame's schema leave the server. */
export function encodeFrame(frame: OutgoingFrame): string {
  return JSON.stringify(serverFrame.parse(frame))
}

/** A client this far behind is cut off; it reconnects and fetches what it missed. */
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024

export function write(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate()
  else socket.send(text)
}

/** This node's signed-in sockets, by user. */
export class Hub {
  private readonly byUser = new Map<string, Set<Connection>>()

  add(connection: Connection): void {
    const own = this.byUser.get(connection.userId) ?? new Set()
    this.byUser.set(connection.userId, own.add(connection))
  }

  remove(connection: Connection): void {
    const own = this.byUser.get(connection.userId)
    own?.delete(connection)
    if (own?.size === 0) this.byUser.delete(connection.userId)
  }

  get isEmpty(): boolean {
    return this.byUser.size === 0
  }

  of(userId: string): Connection[] {
    return [...(this.byUser.get(userId) ?? [])]
  }

  all(): Connection[] {
    return [...this.byUser.values()].flatMap((own) => [...own])
  }

  send(userIds: Iterable<string>, frame: OutgoingFrame): void {
    let text: string | undefined
    for (const userId of userIds) {
      for (const { socket } of this.of(userId)) write(socket, (text ??= encodeFrame(frame)))
    }
  }
}
