import { setImmediate as letOthersRun } from "node:timers/promises"

import { timeZoneName } from "@core/rules/region"
import { DAY_MS, FIRST_DATE, LAST_DATE, lookUpOffset, MINUTE_MS } from "@core/rules/time"
import type { OffsetChange } from "@core/rules/timeZones"

import { invalid } from "../../refusal"

const DAY_MIN = DAY_MS / MINUTE_MS
/** No zone has changed its clocks twice within this time since 2000, or plans to. */
const STEP_MIN = 6 * DAY_MIN
const STEPS_BETWEEN_PAUSES = 60

/** Intl gives only the offset at an instant, so the changes are found by stepping and halving. */
export async function findOffsetChanges(
  zone: string,
  fromMs: number,
  toMs: number,
): Promise<OffsetChange[]> {
  const offsetAt = (minute: number): number => lookUpOffset(zone, minute * MINUTE_MS) / MINUTE_MS
  let minute = fromMs / MINUTE_MS
  let offset = offsetAt(minute)
  const changes: OffsetChange[] = [[minute, offset]]
  for (let step = 1; minute * MINUTE_MS < toMs; step++) {
    let next = minute + STEP_MIN
    if (offsetAt(next) !== offset) {
      while (next - minute > 1) {
        const middle = Math.floor((minute + next) / 2)
        if (offsetAt(middle) === offset) minute = middle
        else next = middle
      }
      offset = offsetAt(next)
      changes.push([next, offset])
    }
    minute = next
    if (step % STEPS_BETWEEN_PAUSES === 0) await letOthersRun()
  }
  return changes
}

const changesByZone = new Map<string, Promise<OffsetChange[]>>()
/** A search takes a fraction of a second, so they run one at a time, and once for each zone. */
let lastSearch: Promise<unknown> = Promise.resolve()

/** Every change within the dates that the product handles. */
export function offsetChangesOf(name: string): Promise<OffsetChange[]> {
  const zone = timeZoneName(name)
  if (!zone) throw invalid("invalid", "Name a time zone such as Europe/London")
  const found = changesByZone.get(zone.toLowerCase())
  if (found) return found
  const search = lastSearch.then(() =>
    findOffsetChanges(
      zone,
      Date.parse(FIRST_DATE) - 2 * DAY_MS,
      Date.parse(LAST_DATE) + 3 * DAY_MS,
    ),
  )
  lastSearch = Promise.allSettled([search])
  changesByZone.set(zone.toLowerCase(), search)
  return search
}
