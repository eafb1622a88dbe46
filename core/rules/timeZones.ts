// Governments keep changing their clocks, and each browser and phone carries rules of a different
// age. So the server sends the apps a zone's offsets, and they work out every time from those.

/** `offsetMin` is how far the clocks are ahead of UTC, from the epoch minute `fromMin` onwards. */
export type OffsetChange = [fromMin: number, offsetMin: number]

const MINUTE_MS = 60_000

const sentChanges = new Map<string, readonly OffsetChange[]>()

/** Makes every time in `zone` follow these changes, which are in order. */
export function adoptOffsetChanges(zone: string, changes: readonly OffsetChange[]): void {
  sentChanges.set(zone, changes)
}

/** Undefined for a zone that has not been sent. The first offset also covers all earlier times. */
export function sentOffsetMs(zone: string, at: number): number | undefined {
  let offsetMin: number | undefined
  for (const [fromMin, offset] of sentChanges.get(zone) ?? []) {
    if (offsetMin !== undefined && fromMin * MINUTE_MS > at) break
    offsetMin = offset
  }
  return offsetMin === undefined ? undefined : offsetMin * MINUTE_MS
}
