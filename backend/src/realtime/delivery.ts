import { setTimeout as sleep } from "node:timers/promises"

import { CLOSE_SIGNED_OUT } from "@core/contract/socket"

import type { Context } from "../context"
import { trustedNow } from "../services/shared/clockWatch"
import { AlertDelivery } from "./alertDelivery"
import { selectLiveTokens } from "./audiences.queries"
import { Batch } from "./batch"
import { deliverRereads, type Reread } from "./changes"
import { deliverChatSignal } from "./chat.socket"
import { Cursors } from "./cursors"
import { CLOSE_RECONNECT, type Connection, type Hub } from "./hub"
import { Redelivery } from "./redelivery"
import { replay } from "./replay"
import { deliverShift, mergeShiftChanges } from "./shiftFrames"
import type { Signal } from "./signals"

/** A burst of writes inside this time reaches each app as one frame. */
const CHANGE_BATCH_MS = 100
/**
 * Telling a crowd of every place that is taken would leave no time for the accepts themselves. So a
 * batch that may have sent many such frames is followed by a rest, in which the next one gathers.
 */
const REST_MS_PER_FRAME = 0.5
const LONGEST_REST_MS = 700

/** Closes those of `connections` whose session has ended. */
export async function dropEnded(ctx: Context, hub: Hub, connections: Connection[]): Promise<void> {
  if (connections.length === 0) return
  const hashes = connections.map(({ tokenHash }) => tokenHash)
  const live = await selectLiveTokens(ctx.db, trustedNow(ctx), hashes)
  for (const connection of connections.filter(({ tokenHash }) => !live.has(tokenHash))) {
    hub.remove(connection)
    connection.socket.close(CLOSE_SIGNED_OUT, "signed out")
  }
}

interface Resumption {
  kind: "resume"
  connection: Connection
  cursor: string
}

export interface Delivery {
  /** Sends a new connection what it missed since its cursor, if it has one, and later cursors. */
  resume(connection: Connection, cursor: string | null): void
  stop(): Promise<void>
}

/** Turns signals into frames for this node's sockets, in the order in which they were committed. */
export function startDelivery(ctx: Context, hub: Hub): Delivery {
  const alerts = new AlertDelivery(ctx, hub)
  const cursors = new Cursors(ctx, hub)
  const redelivery = new Redelivery(ctx, hub)

  async function resumeAll(waiting: Resumption[]): Promise<void> {
    for (const cursor of new Set(waiting.map((one) => one.cursor))) {
      const connections = waiting
        .filter((one) => one.cursor === cursor)
        .map((one) => one.connection)
      try {
        await replay(ctx, hub, cursor, connections)
        connections.forEach((connection) => cursors.enrol(connection))
      } catch (error) {
        ctx.log.warn({ err: error }, "missed changes could not be replayed")
        connections.forEach(({ socket }) => socket.close(CLOSE_RECONNECT))
      }
    }
  }

  // Replays share this queue, so an older state of a shift never follows a newer one.
  const changes = new Batch<Signal | Resumption>(CHANGE_BATCH_MS, ctx.log, async (batch) => {
    const rereads: Reread[] = batch.filter((item) => item.kind === "changed")
    const shifts = mergeShiftChanges(batch.filter((item) => item.kind === "shift"))
    for (const change of shifts) {
      await deliverShift(ctx, hub, change).then(
        (more) => rereads.push(...more),
        (error: unknown) => redelivery.add(error, { kind: "shift", ...change }),
      )
    }
    await deliverRereads(ctx.db, hub, rereads).catch((error: unknown) =>
      redelivery.addRereads(error, rereads),
    )
    const latest = batch.filter((item) => item.kind === "cursor").at(-1)
    if (latest && redelivery.isEmpty) cursors.handOut(latest.cursor)
    await resumeAll(batch.filter((item) => item.kind === "resume"))
    const placesFrames = shifts.filter(({ placesOnly }) => placesOnly).length * hub.size
    await sleep(Math.min(placesFrames * REST_MS_PER_FRAME, LONGEST_REST_MS))
  })

  async function deliver(signal: Signal): Promise<void> {
    if (hub.isEmpty) return
    if (signal.kind !== "cursor" && signal.kind !== "location") cursors.requestNew()
    if (signal.kind === "alerts") await alerts.deliver(signal.batchId)
    else if (signal.kind === "sessionsEnded") await dropEnded(ctx, hub, hub.of(signal.userId))
    else if ("messageId" in signal) await deliverChatSignal(ctx, hub, signal)
    else changes.add(signal)
  }

  let queue = Promise.resolve()
  const onSignal = (signal: Signal): void => {
    queue = queue.then(() =>
      deliver(signal).catch((error: unknown) => redelivery.add(error, signal)),
    )
  }
  // Signals were lost while the database was away. Each app resumes from its cursor.
  const reconnectAll = (): void => hub.all().forEach(({ socket }) => socket.close(CLOSE_RECONNECT))
  ctx.bus.on("signal", onSignal).on("recovered", reconnectAll)

  return {
    resume(connection, cursor) {
      if (cursor === null) cursors.enrol(connection)
      else changes.add({ kind: "resume", connection, cursor })
    },
    async stop() {
      ctx.bus.off("signal", onSignal).off("recovered", reconnectAll)
      await queue
      await Promise.all([changes.flush(), alerts.close()])
      await Promise.all([cursors.stop(), redelivery.stop()])
    },
  }
}
