import type { WebSocket } from "ws"
import type { z } from "zod"

import { serverFrame, type Topic } from "@core/contract/socket"

export type OutgoingFrame = z.input<typeof serverFrame>

/** The standard close code that asks a client to connect again. */
export const CLOSE_RECONNECT = 1012

export interface Connection {
  socket: WebSocket
  userId: string
  sessionId: string
  tokenHash: string
  /** Whether it asked for cursors, and has been sent all that it had missed. */
  takesCursors?: boolean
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

/** This many can read at once without anyone noticing. */
const SMALL_AUDIENCE = 25
/** Beyond that, reads are spread so that about forty apps a second make them. */
const SPREAD_MS_EACH = 25
/** News of alerts or messages makes most apps read only their counts, which is one cheap request. */
const COUNTED_TOPICS: Topic[] = ["alerts", "conversations"]
const COUNTS_SPREAD_MS_EACH = 8
const LONGEST_SPREAD_MS = 60_000

/** The `withinMs` of a `data.changed` frame that goes to this many people. */
export function spreadFor(audience: number, topics: Topic[]): number | undefined {
  if (audience <= SMALL_AUDIENCE) return undefined
  const isCountsOnly = topics.every((topic) => COUNTED_TOPICS.includes(topic))
  const each = isCountsOnly ? COUNTS_SPREAD_MS_EACH : SPREAD_MS_EACH
  return Math.min(audience * each, LONGEST_SPREAD_MS)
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

  /** How many people are connected. */
  get size(): number {
    return this.byUser.size
  }

  has(userId: string): boolean {
    return this.byUser.has(userId)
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
      if (this.has(userId)) this.sendText(userId, (text ??= encodeFrame(frame)))
    }
  }

  sendText(userId: string, text: string): void {
    for (const { socket } of this.byUser.get(userId) ?? []) write(socket, text)
  }

  /** Has these people read the topics again, spread in time if they are many. */
  sendChange(userIds: string[], topics: Topic[]): void {
    const reached = userIds.filter((userId) => this.has(userId))
    this.send(reached, {
      type: "data.changed",
      topics,
      withinMs: spreadFor(reached.length, topics),
    })
  }
}
