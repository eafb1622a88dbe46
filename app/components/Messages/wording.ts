import { dayInWords } from "@/utils/dates"
import { counted } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024)
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`
}

/** The time for today, and the day for anything earlier. */
export function whenSent(sentAt: string, today: string, zone: string): string {
  const date = dateIn(sentAt, zone)
  return date === today ? timeIn(sentAt, zone) : dayInWords(date, today)
}

export function ageInWords(ms: number): string {
  const seconds = Math.floor(ms / 10_000) * 10
  if (seconds <= 0) return "just now"
  return seconds < 60
    ? `${seconds} seconds ago`
    : `${counted(Math.floor(seconds / 60), "minute")} ago`
}
