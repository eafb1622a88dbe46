/**
 * `live`, with the rows of `shown` that have left it put back where they were. Each goes after the
 * row that it followed. While more pages follow, the rows at the end may only have slipped onto the
 * next page, so they are not kept.
 */
export function keepInPlace<Row extends { id: string }>(
  shown: readonly Row[],
  live: readonly Row[],
  hasNextPage = false,
): Row[] {
  const liveIds = new Set(live.map(({ id }) => id))
  const followers = new Map<string | null, Row[]>()
  let previous: string | null = null
  for (const row of shown) {
    if (liveIds.has(row.id)) previous = row.id
    else followers.set(previous, [...(followers.get(previous) ?? []), row])
  }
  if (hasNextPage) followers.delete(previous)
  return [
    ...(followers.get(null) ?? []),
    ...live.flatMap((row) => [row, ...(followers.get(row.id) ?? [])]),
  ]
}
