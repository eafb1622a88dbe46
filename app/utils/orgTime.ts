import { TZDate } from "@date-fns/tz"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

function inZone(instant: string | number, zone: string): TZDate {
  return new TZDate(new Date(instant), zone)
}

/** The organisation's date, as `2027-03-01`. */
export function orgDate(instant: string | number, zone: string): string {
  return format(inZone(instant, zone), "yyyy-MM-dd")
}

export function orgClock(instant: string | number, zone: string): string {
  return format(inZone(instant, zone), "HH:mm")
}

export function dateInFull(date: string): string {
  return format(parseISO(date), "EEEE d MMMM")
}

const NEARBY_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" }

/** "Today", "Tomorrow" or "Wed 3 Mar". */
export function dayInWords(date: string, today: string): string {
  const days = differenceInCalendarDays(parseISO(date), parseISO(today))
  return NEARBY_DAYS[days] ?? format(parseISO(date), "EEE d MMM")
}

export function shiftWhen(
  shift: { date: string; start: string; end: string },
  today: string,
): string {
  return `${dayInWords(shift.date, today)}, ${shift.start}–${shift.end}`
}
