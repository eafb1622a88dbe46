import { LinkifyIt } from "linkify-it"

export interface FoundLink {
  start: number
  end: number
  /** It always starts with `http://`, `https://` or `tel:`. */
  url: string
}

/** Groups of digits as people write them, after a plus, a trunk zero or an area code. */
const PHONE =
  /^(?:\+\d|0|\(\d{2,5}\)|\d{3}(?=[-. ]\d{3}[-. ]\d{4}))(?:[-. \u00a0]?(?:\(\d{1,5}\)|\d+\b(?![:/]\d)))*/
const DATE = /^\d{1,2}[-./]\d{1,2}[-./]\d{2,4}(?![-.]?\d)/
/** Such as 0900-1700 or 09.00-17.00, which are too short for a number, followed by other digits. */
const HOURS = /^\d\d\.?\d\d-\d\d\.?\d\d(?!\d)/
const FEWEST_DIGITS = 9
const MOST_DIGITS = 15

function dialled(written: string): string {
  return written.replace("(0)", "").replace(/[^+\d]/g, "")
}

/** The length of the phone number at the start of `text`, or 0 if there is none. */
function phoneLength(text: string): number {
  const start = text.slice(0, 40)
  const written = PHONE.exec(start)?.[0] ?? ""
  const digits = dialled(written).replace("+", "").length
  const fits = digits >= FEWEST_DIGITS && digits <= MOST_DIGITS
  return fits && !DATE.test(start) && !HOURS.test(start) ? written.length : 0
}

/**
 * Where the number whose first digit or plus is at `first` begins: there, or at its area code's
 * bracket. A bracket cannot be given to the library as a prefix, or "(https://…)" would be missed.
 */
function phoneStart(text: string, first: number): number {
  return /^\(\d{2,5}\)/.test(text.slice(Math.max(0, first - 1), first + 6)) && first > 0
    ? first - 1
    : first
}

function createFinder(): LinkifyIt {
  const finder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true })
  finder.add("tel:", {
    validate: (text, at) => /^\+?[\d-]{3,20}/.exec(text.slice(at))?.[0].length ?? 0,
  })
  for (const first of "+0123456789") {
    finder.add(first, {
      validate: (text, at) => {
        const start = phoneStart(text, at - 1)
        const continuesFigure = /\d[-./:,]$/.test(text.slice(Math.max(0, start - 2), start))
        return continuesFigure ? 0 : Math.max(0, start + phoneLength(text.slice(start)) - at)
      },
      normalize: (match) => void (match.url = `tel:${dialled(match.raw)}`),
    })
  }
  return finder
}

let finder: LinkifyIt | undefined

/** Web addresses and phone numbers. Mail addresses are found only so that they stay plain text. */
export function findLinks(text: string): FoundLink[] {
  finder ??= createFinder()
  return (finder.match(text) ?? [])
    .filter(({ url }) => /^(https?:\/\/|tel:)/i.test(url))
    .map(({ index, lastIndex, url }) => ({
      start: url.startsWith("tel:") ? phoneStart(text, index) : index,
      end: lastIndex,
      url,
    }))
}
