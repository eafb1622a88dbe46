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

/** Minutes from "30", "30 min", "1 h 15" or "1:15". */
export function readMinutes(typed: string): Reading<number> {
  const text = plainText(typed).replace(/ ?(m|mins?|minutes?)$/, "")
  if (/^\d{1,6}$/.test(text)) return { value: Number(text) }
  const [, hours, minutes, clockMinutes] =
    /^(\d{1,2})(?: ?(?:h|hrs?|hours?) ?([0-5]?\d)?|:([0-5]\d))$/.exec(text) ?? []
  if (!hours) return { problem: "Enter whole minutes, such as 30" }
  return { value: Number(hours) * 60 + Number(minutes ?? clockMinutes ?? 0) }
}
