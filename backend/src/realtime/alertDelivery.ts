import { randomUUID } from "node:crypto"

import type { WebSocket } from "ws"

import type { Context } from "../context"
import { alertsToDeliver } from "../services/alerts/alerts.queries"
import { markReceived } from "../services/alerts/alerts.service"
import { Batch } from "./batch"
import type { Hub } from "./hub"

const RECEIPT_BATCH_MS = 200

/**
 * A phone that lost its signal leaves a socket that still takes writes. A pong to a ping sent after
 * a frame proves that the frame arrived, and needs nothing of the client but the protocol.
 */
function whenReceived(socket: WebSocket, received: () => void): void {
  const mark = randomUUID()
  const onPong = (data: Buffer): void => {
    if (data.toString() !== mark) return
    socket.off("pong", onPong)
    received()
  }
  socket.setMaxListeners(0).on("pong", onPong).ping(mark)
}

export class AlertDelivery {
  private readonly receipts: Batch<string>

  constructor(
    private readonly ctx: Context,
    private readonly hub: Hub,
  ) {
    this.receipts = new Batch(RECEIPT_BATCH_MS, ctx.log, (ids) => markReceived(ctx.db, ids))
  }

  async deliver(batchId: string): Promise<void> {
    for (const { notificationsOn, emailed, ...alert } of await alertsToDeliver(
      this.ctx.db,
      batchId,
    )) {
      if (!notificationsOn) {
        this.hub.send([alert.userId], { type: "data.changed", topics: ["alerts"] })
        continue
      }
      this.hub.send([alert.userId], { type: "notification.new", notification: alert })
      if (!emailed) continue
      for (const { socket } of this.hub.of(alert.userId)) {
        whenReceived(socket, () => this.receipts.add(alert.id))
      }
    }
  }

  close(): Promise<void> {
    return this.receipts.flush()
  }
}
