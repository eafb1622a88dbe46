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

/** Signals carry ids, never data: each node reads what its own sockets may see, as they are now. */
export type Signal =
  | ({ kind: "changed" } & Change)
  | { kind: "alerts"; batchId: string }
  | { kind: "sessionsEnded"; userId: string }
  | { kind: "message" | "location"; messageId: string }

/** Tells every node, this one included, when the transaction commits. */
export async function publish(tx: Tx, signal: Signal): Promise<void> {
  await tx.$executeRaw`SELECT pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)})`
}

/** Keeps a signal under the 8,000 bytes that NOTIFY carries. */
const IDS_PER_SIGNAL = 150

export async function announce(tx: Tx, { userIds = [], ...change }: Change): Promise<void> {
  await publish(tx, { kind: "changed", ...change, userIds: userIds.slice(0, IDS_PER_SIGNAL) })
  if (userIds.length > IDS_PER_SIGNAL) {
    await announce(tx, { topics: change.topics, userIds: userIds.slice(IDS_PER_SIGNAL) })
  }
}
