import { asciiDigits } from "./text"

/** What typed text means, or why that cannot be told, in words fit to show. */
export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: string }

/** Typed text in lower case, with plain digits, single spaces and no invisible marks. */
export function plainText(typed: string): string {
  return asciiDigits(typed.normalize("NFKC"))
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()
}

export function readWholeNumber(typed: string): Reading<number> {
  const text = plainText(typed)
  return /^\d{1,9}$/.test(text) ? { value: Number(text) } : { problem: "Enter a whole number" }
}

const NOT_MINUTES = { problem: "Enter whole minutes, such as 30" }

/** With no unit, a decimal up to this is hours, as in "1.5". A larger one is minutes. */
const MAX_BARE_HOURS = 10

function readDecimalMinutes(whole: string, fraction: string, unit = ""): Reading<number> {
  const amount = Number(`${whole}.${fraction}`)
  const isHours = unit ? unit.startsWith("h") : amount <= MAX_BARE_HOURS
  // "1.30" is as often one hour thirty as it is 1.3 hours. Quarters and halves are decimals.
  if (isHours && /^[0-5]\d$/.test(fraction) && !["00", "25", "50"].includes(fraction)) {
    const clockMinutes = Number(whole) * 60 + Number(fraction)
    return { problem: `${whole}.${fraction} is unclear. Enter minutes, such as ${clockMinutes}` }
  }
  const minutes = Number((isHours ? amount * 60 : amount).toFixed(6))
  return Number.isInteger(minutes) ? { value: minutes } : NOT_MINUTES
}

/** Minutes from "30", "30 min", ":30", "1 h 15", "1:15", "0,5" or "1.5h". */
export function readMinutes(typed: string): Reading<number> {
  const full = plainText(typed)
  const [, whole = "", fraction, unit] =
    /^(\d{0,3})[.,\u066b](\d{1,2}) ?(h|hrs?|hours?|m|mins?|minutes?)?$/.exec(full) ?? []
  if (fraction) return readDecimalMinutes(whole, fraction, unit)

  const text = full.replace(/ ?(m|mins?|minutes?)$/, "")
  if (/^\d{1,6}$/.test(text)) return { value: Number(text) }
  const [, hours, minutes = "0"] =
    /^(\d{1,2}) ?(?:h|hrs?|hours?) ?([0-5]?\d)?$/.exec(text) ??
    /^(\d{0,2}):([0-5]\d)$/.exec(text) ??
    []
  return hours === undefined ? NOT_MINUTES : { value: Number(hours) * 60 + Number(minutes) }
}
