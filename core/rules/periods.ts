import { addDays, DAY_MS, weekdayOf } from "./time"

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

/** The same day of the next month, or that month's last day if it is shorter. */
function monthLater(date: string): string {
  const { from, to } = periodAround("month", addDays(periodAround("month", date).to, 1))
  const sameDay = from.slice(0, 8) + date.slice(8)
  return sameDay < to ? sameDay : to
}

/** The pay period that follows this one: another month, half month, or the same number of days. */
export function nextPayPeriod(last: DateRange): DateRange {
  const from = addDays(last.to, 1)
  const month = periodAround("month", from)
  const [began, begins] = [last.from.slice(8), from.slice(8)]
  const days = (Date.parse(from) - Date.parse(last.from)) / DAY_MS
  // Four weeks that lie in February are a month only when they start on the 1st.
  if (from === monthLater(last.from) && (days !== 28 || began === "01")) {
    return { from, to: addDays(monthLater(from), -1) }
  }
  if (days <= 16 && began === "01" && begins === "16") return { from, to: month.to }
  if (days <= 16 && began === "16" && begins === "01") return { from, to: addDays(from, 14) }
  return { from, to: addDays(from, days - 1) }
}

/** The whole weeks that cover a range, as rows of seven dates. */
export function weeksOver({ from, to }: DateRange): string[][] {
  const weeks: string[][] = []
  for (let monday = periodAround("week", from).from; monday <= to; monday = addDays(monday, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, day) => addDays(monday, day)))
  }
  return weeks
}
