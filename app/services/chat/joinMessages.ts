/**
 * Joins two runs of messages that overlap or meet, preferring the incoming copy of any that both
 * hold. Their `seq` may skip what was sent while the reader was away.
 */
export function joinMessages<Item extends { seq: number }>(held: Item[], incoming: Item[]): Item[] {
  const [first, last] = [incoming[0], incoming.at(-1)]
  if (!first || !last) return held
  return held
    .filter(({ seq }) => seq < first.seq)
    .concat(
      incoming,
      held.filter(({ seq }) => seq > last.seq),
    )
}
