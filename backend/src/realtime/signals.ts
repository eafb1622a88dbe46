import type { Topic } from "@core/contract/socket"

import type { Tx } from "../database/client"

export const SIGNAL_CHANNEL = "signals"

/** Who should read `topics` again. Each part adds to the audience. */
export interface Change {
  topics: Topic[]
  userIds?: string[]
  /** The active managers of this organisation. */
  managersOf?: string
  /** Every member of this organisation. */
  membersOf?: string
  /** Everyone who was offered this shift. */
  offeredShift?: string
}

/** How little of a shift changed. Left out, it means that anything may have. */
export interface ShiftScope {
  /** The only people whose bookings changed. */
  userIds?: string[] | undefined
  /** For everyone else, only the number of places left changed. */
  placesOnly?: boolean
}

export interface ShiftChange extends ShiftScope {
  shiftId: string
}

/** Signals carry ids, never data: each node reads what its own sockets may see, as they are now. */
export type Signal =
  | ({ kind: "changed" } & Change)
  | ({ kind: "shift" } & ShiftChange)
  | { kind: "alerts"; batchId: string }
  | { kind: "sessionsEnded"; userId: string }
  | { kind: "message" | "messageErased" | "location"; messageId: string }
  | { kind: "cursor"; cursor: string }

/** A new connection checks its own session, and an open thread fetches its own locations. */
const NOT_REPLAYED: Signal["kind"][] = ["sessionsEnded", "location"]

/** Tells every node, this one included, when the transaction commits. */
export async function publish(tx: Tx, signal: Signal): Promise<void> {
  const text = JSON.stringify(signal)
  if (NOT_REPLAYED.includes(signal.kind)) {
    await tx.$executeRaw`SELECT pg_notify(${SIGNAL_CHANNEL}, ${text})`
    return
  }
  await tx.$executeRaw`
    WITH logged AS (
      INSERT INTO "SignalLog" ("transactionId", signal, "loggedAt")
      VALUES (pg_current_xact_id()::text::bigint, ${text}, now()) RETURNING signal)
    SELECT pg_notify(${SIGNAL_CHANNEL}, signal) FROM logged`
}

/** Keeps a signal under the 8,000 bytes that NOTIFY carries. */
const IDS_PER_SIGNAL = 150

export async function announce(tx: Tx, { userIds = [], ...change }: Change): Promise<void> {
  await publish(tx, { kind: "changed", ...change, userIds: userIds.slice(0, IDS_PER_SIGNAL) })
  if (userIds.length > IDS_PER_SIGNAL) {
    await announce(tx, { topics: change.topics, userIds: userIds.slice(IDS_PER_SIGNAL) })
  }
}

/** Sends the shift itself to everyone who was offered it, and has its managers read it again. */
export function announceShift(tx: Tx, shiftId: string, scope: ShiftScope = {}): Promise<void> {
  const fits = (scope.userIds?.length ?? 0) <= IDS_PER_SIGNAL
  return publish(tx, { kind: "shift", shiftId, ...(fits && scope) })
}
