import { addDays, weekdayOf } from "./time"

/** Both ends are included. */
interface DateRange {
  from: string
  to: string
}

export type Period = "week" | "month"

/** The week, from Monday, or the month that holds `date`. */
export function periodAround(period: Period, date: string): DateRange {
  if (period === "week") {
    const from = addDays(date, -((weekdayOf(date) + 6) % 7))
    return { from, to: addDays(from, 6) }
  }
  const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`
  const from = firstOfMonth(date)
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) }
}

export function periodBefore(period: Period, date: string): DateRange {
  return periodAround(period, addDays(periodAround(period, date).from, -1))
}

/** The whole weeks that cover a range, as rows of seven dates. */
export function weeksOver({ from, to }: DateRange): string[][] {
  const weeks: string[][] = []
  for (let monday = periodAround("week", from).from; monday <= to; monday = addDays(monday, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, day) => addDays(monday, day)))
  }
  return weeks
}
