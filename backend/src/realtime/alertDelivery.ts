import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"

import type { WebSocket } from "ws"

import type { Context } from "../context"
import { alertsToDeliver } from "../services/alerts/alerts.queries"
import { markReceived } from "../services/alerts/alerts.service"
import { PUSH_AFTER_MS } from "../services/alerts/alertTimings"
import { pushAlerts } from "../services/alerts/pushAlerts.service"
import { Batch } from "./batch"
import type { Hub } from "./hub"
import type { Signal } from "./signals"

const RECEIPT_BATCH_MS = 100
const PUSH_BATCH_MS = 50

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

/** Sends new alerts to this node's sockets, and pushes those that no socket on any node received. */
export class AlertDelivery {
  private readonly receipts: Batch<string>
  private readonly toPush: Batch<string>
  private readonly pushing = new Set<Promise<void>>()

  constructor(
    private readonly ctx: Context,
    private readonly hub: Hub,
  ) {
    this.receipts = new Batch(RECEIPT_BATCH_MS, ctx.log, (ids) => markReceived(ctx.db, ids))
    this.toPush = new Batch(PUSH_BATCH_MS, ctx.log, async (batchIds) => this.pushBatches(batchIds))
    if (ctx.config.pushContact) ctx.bus.on("signal", this.onSignal)
  }

  private readonly onSignal = (signal: Signal): void => {
    if (signal.kind === "alerts") this.toPush.add(signal.batchId)
  }

  private pushBatches(batchIds: string[]): void {
    const { ctx } = this
    // With the embedded database there is no other node, so someone with no socket here has none.
    if (!ctx.config.databaseUrl) {
      const connected = this.hub.all().map(({ userId }) => userId)
      this.track(pushAlerts(ctx, batchIds, connected))
    }
    const receiptsStored = sleep(PUSH_AFTER_MS).then(() => this.receipts.flush())
    this.track(receiptsStored.then(() => pushAlerts(ctx, batchIds)))
  }

  private track(work: Promise<void>): void {
    const tracked = work
      .catch((err: unknown) => this.ctx.log.warn({ err }, "Alerts were not pushed"))
      .finally(() => this.pushing.delete(tracked))
    this.pushing.add(tracked)
  }

  async deliver(batchId: string): Promise<void> {
    const { db, clock } = this.ctx
    const alerts = await alertsToDeliver(db, clock.now(), batchId)
    const notToDisplay = alerts.filter(({ wanted }) => !wanted).map(({ userId }) => userId)
    this.hub.sendChange(notToDisplay, ["alerts"])
    for (const { wanted, awaited, replacesUnread, ...alert } of alerts) {
      if (!wanted) continue
      this.hub.send([alert.userId], {
        type: "notification.new",
        notification: alert,
        ...(replacesUnread && { replacesUnread }),
      })
      if (!awaited) continue
      for (const { socket } of this.hub.of(alert.userId)) {
        whenReceived(socket, () => this.receipts.add(alert.id))
      }
    }
  }

  async close(): Promise<void> {
    this.ctx.bus.off("signal", this.onSignal)
    await Promise.all([this.receipts.flush(), this.toPush.flush()])
    await Promise.all(this.pushing)
  }
}
