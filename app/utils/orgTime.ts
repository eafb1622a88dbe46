import { addDays, MONTH_NAMES, WEEKDAY_NAMES, weekdayOf } from "@core/rules/time"

import { dayName } from "./dates"

/** "Wednesday 3 March". */
export function dateInFull(date: string): string {
  const month = MONTH_NAMES[Number(date.slice(5, 7)) - 1]
  return `${WEEKDAY_NAMES[weekdayOf(date)]} ${Number(date.slice(8))} ${month}`
}

/** "Today", "Tomorrow" or "Wed 3 Mar". */
export function dayInWords(date: string, today: string): string {
  if (date === today) return "Today"
  if (date === addDays(today, 1)) return "Tomorrow"
  return date === addDays(today, -1) ? "Yesterday" : dayName(date, today)
}

export function shiftWhen(
  shift: { date: string; start: string; end: string },
  today: string,
): string {
  return `${dayInWords(shift.date, today)}, ${shift.start}–${shift.end}`
}
