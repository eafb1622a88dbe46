import { MINUTE_MS } from "@core/rules/time"

import type { Context } from "../context"
import { type Connection, encodeFrame, type Hub, write } from "./hub"
import { publishCursor } from "./signalLog.queries"

const AT_MOST_EVERY_MS = 3000
/** A cursor lasts an hour, so a quiet server still hands out new ones. */
const AT_LEAST_EVERY_MS = 20 * MINUTE_MS

/** Keeps this node's apps supplied with a recent cursor, so that a reconnect has little to replay. */
export class Cursors {
  private soon: NodeJS.Timeout | undefined
  private readonly regularly = setInterval(() => this.requestNew(), AT_LEAST_EVERY_MS)
  private publishing: Promise<void> = Promise.resolve()

  constructor(
    private readonly ctx: Context,
    private readonly hub: Hub,
  ) {}

  enrol(connection: Connection): void {
    connection.takesCursors = true
    this.requestNew()
  }

  requestNew(): void {
    this.soon ??= setTimeout(() => {
      this.soon = undefined
      if (!this.hub.all().some(({ takesCursors }) => takesCursors)) return
      this.publishing = publishCursor(this.ctx.db).catch((error: unknown) =>
        this.ctx.log.warn({ err: error }, "a cursor could not be made"),
      )
    }, AT_MOST_EVERY_MS)
  }

  /** Call it only when every signal that came before the cursor has been delivered. */
  handOut(cursor: string): void {
    const text = encodeFrame({ type: "synced", cursor })
    for (const { socket, takesCursors } of this.hub.all()) if (takesCursors) write(socket, text)
  }

  stop(): Promise<void> {
    clearTimeout(this.soon)
    clearInterval(this.regularly)
    return this.publishing
  }
}
