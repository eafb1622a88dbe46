import { formatSpan } from "./localTimes"
import { formatRate } from "./money"
import { dateIn, formatDay, type Instant } from "./time"

/** What a correction can change. */
export interface PricedHours {
  start: Instant
  end: Instant
  breakMin: number
  drivingMin: number | null
  payRate: number
}

/** A phrase for each difference, such as "break from 30 to 45 min". Empty when there is none. */
export function correctedParts(
  before: PricedHours,
  after: PricedHours,
  { timezone, currency }: { timezone: string; currency: string },
): string[] {
  const changesDay = dateIn(before.start, timezone) !== dateIn(after.start, timezone)
  const readers: Record<string, (hours: PricedHours) => string> = {
    times: ({ start, end }) => {
      const times = formatSpan({ startsAt: start, endsAt: end }, timezone)
      return changesDay ? `${formatDay(dateIn(start, timezone))} ${times}` : times
    },
    break: ({ breakMin }) => `${breakMin} min`,
    driving: ({ drivingMin }) => `${drivingMin ?? 0} min`,
    rate: ({ payRate }) => formatRate(payRate, currency),
  }
  return Object.entries(readers)
    .filter(([, read]) => read(before) !== read(after))
    .map(([name, read]) => `${name} from ${read(before)} to ${read(after)}`)
}
