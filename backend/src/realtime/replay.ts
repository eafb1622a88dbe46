import { TOPICS } from "@core/contract/socket"

import type { Context } from "../context"
import { deliverRereads, type Reread } from "./changes"
import { type Connection, Hub, spreadFor } from "./hub"
import { deliverShift, mergeShiftChanges } from "./shiftFrames"
import { selectSignalsSince } from "./signalLog.queries"
import type { Signal } from "./signals"

/** Past these, it is cheaper for an app to read everything again. */
const MAX_SIGNALS = 2000
const MAX_SHIFTS = 30

/** An alert or a message that was missed is not news any more, so only its lists are read again. */
function asRereads(signal: Signal): Reread[] {
  if (signal.kind === "changed") return [signal]
  if (signal.kind === "alerts") return [{ topics: ["alerts"], alerted: signal.batchId }]
  if ("messageId" in signal) return [{ topics: ["conversations"], readersOf: signal.messageId }]
  return []
}

/** Sends connections that hold the same cursor what has changed since. `crowd` is the whole node. */
export async function replay(
  ctx: Context,
  crowd: Hub,
  cursor: string,
  connections: Connection[],
): Promise<void> {
  const hub = new Hub()
  connections.forEach((connection) => hub.add(connection))
  const signals = await selectSignalsSince(ctx.db, cursor, MAX_SIGNALS)
  const shifts = mergeShiftChanges(signals?.filter((signal) => signal.kind === "shift") ?? [])
  if (!signals || shifts.length > MAX_SHIFTS) {
    const userIds = new Set(connections.map(({ userId }) => userId))
    hub.send(userIds, {
      type: "data.changed",
      topics: [...TOPICS],
      withinMs: spreadFor(crowd.size, [...TOPICS]),
    })
    return
  }
  const rereads = signals.flatMap(asRereads)
  for (const change of shifts) rereads.push(...(await deliverShift(ctx, hub, change)))
  await deliverRereads(ctx.db, hub, rereads)
}
