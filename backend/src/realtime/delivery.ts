import { CLOSE_SIGNED_OUT } from "@core/contract/socket"

import type { Context } from "../context"
import { sessionIsLive } from "../services/signIn/session.queries"
import { AlertDelivery } from "./alertDelivery"
import { Batch } from "./batch"
import { deliverChanges } from "./changes"
import { deliverChatSignal } from "./chat.socket"
import type { Connection, Hub } from "./hub"
import type { Change, Signal } from "./signals"

/** A burst of writes inside this time makes each screen reload once. */
const CHANGE_BATCH_MS = 100

/** The standard close code that asks a client to connect again. */
export const CLOSE_RECONNECT = 1012

/** Closes those of `connections` whose session has ended. */
export async function dropEnded(ctx: Context, hub: Hub, connections: Connection[]): Promise<void> {
  if (connections.length === 0) return
  const live = await ctx.db.$queryRaw<{ tokenHash: string }[]>`
    SELECT "tokenHash" FROM "Session" s
    WHERE "tokenHash" = ANY (${connections.map(({ tokenHash }) => tokenHash)}::text[])
      AND ${sessionIsLive(ctx.clock.now())}`
  const liveHashes = new Set(live.map(({ tokenHash }) => tokenHash))
  for (const connection of connections.filter(({ tokenHash }) => !liveHashes.has(tokenHash))) {
    hub.remove(connection)
    connection.socket.close(CLOSE_SIGNED_OUT, "signed out")
  }
}

/** Turns signals into frames for this node's sockets, in the order in which they were committed. */
export function startDelivery(ctx: Context, hub: Hub): { stop(): Promise<void> } {
  const alerts = new AlertDelivery(ctx, hub)

  // After a gap nobody can know what was missed, and a client that reconnects fetches it all.
  const reconnectAll = (): void => hub.all().forEach(({ socket }) => socket.close(CLOSE_RECONNECT))
  const orReconnect = (delivery: Promise<void>): Promise<void> =>
    delivery.catch((error: unknown) => {
      ctx.log.warn({ err: error }, "a signal was not delivered")
      reconnectAll()
    })

  const changes = new Batch<Change>(CHANGE_BATCH_MS, ctx.log, (batch) =>
    orReconnect(deliverChanges(ctx, hub, batch)),
  )

  async function deliver(signal: Signal): Promise<void> {
    if (hub.isEmpty) return
    if (signal.kind === "changed") changes.add(signal)
    else if (signal.kind === "alerts") await alerts.deliver(signal.batchId)
    else if (signal.kind === "sessionsEnded") await dropEnded(ctx, hub, hub.of(signal.userId))
    else await deliverChatSignal(ctx, hub, signal)
  }

  let queue = Promise.resolve()
  const onSignal = (signal: Signal): void => {
    queue = queue.then(() => orReconnect(deliver(signal)))
  }
  ctx.bus.on("signal", onSignal).on("recovered", reconnectAll)

  return {
    async stop(): Promise<void> {
      ctx.bus.off("signal", onSignal).off("recovered", reconnectAll)
      await queue
      await Promise.all([changes.flush(), alerts.close()])
    },
  }
}
