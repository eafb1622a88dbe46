/**
 * Joins two runs of consecutive messages, preferring the incoming copy of any that both hold.
 * Null means that something is missing between them.
 */
export function joinMessages<Item extends { seq: number }>(
  held: Item[],
  incoming: Item[],
): Item[] | null {
  const [heldFirst, incomingFirst] = [held[0], incoming[0]]
  if (!incomingFirst) return held
  if (!heldFirst) return incoming
  const start = incomingFirst.seq - heldFirst.seq
  const end = start + incoming.length
  if (start > held.length || end < 0) return null
  return held.slice(0, Math.max(0, start)).concat(incoming, held.slice(end))
}
