import { plainText, type Reading } from "./reading"

/** The highest hourly rate, in minor units. */
export const MAX_RATE = 100_000_000

// ISO 4217's exceptions to two decimals. Intl's own figures differ from one release to the next,
// and a phone that disagreed with the server would be out by a factor of 100.
const NO_DECIMALS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ")
const THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND".split(" ")

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0
  return THREE_DECIMALS.includes(currency) ? 3 : 2
}

/** What `minutes` earn at an hourly rate, rounded half up to a whole minor unit. */
export function payFor(minutes: number, rate: number): number {
  return Math.floor((minutes * rate + 30) / 60)
}

/** "12.50": no symbol and no grouping, as a form is prefilled or a file is written. */
export function formatAmount(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency)
  return (minor / 10 ** decimals).toFixed(decimals)
}

const formats = new Map<string, Intl.NumberFormat>()

/** "£1,250.00". */
export function formatMoney(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency)
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat("en", {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    })
  formats.set(currency, format)
  return format.format(minor / 10 ** decimals)
}

/** "£12.50/h". */
export function formatRate(minor: number, currency: string): string {
  return `${formatMoney(minor, currency)}/h`
}

/** A slipped decimal point is out by ten, and a real premium is seldom more than double. */
const SURPRISING_RATIO = 3

interface TypedRate {
  rate: number
  /** The job role's rate of the same kind. */
  defaultRate: number | null | undefined
  currency: string
}

/** The question to ask before saving a rate that looks like a slip, or null. */
export function rateQuestion({ rate, defaultRate, currency }: TypedRate): string | null {
  if (!defaultRate) return null
  const isHigh = rate >= defaultRate * SURPRISING_RATIO
  if (!isHigh && rate * SURPRISING_RATIO > defaultRate) return null
  const [typed, usual] = [formatRate(rate, currency), formatRate(defaultRate, currency)]
  return `${typed} is far ${isHigh ? "above" : "below"} this role's usual ${usual}. Is it right?`
}

/** Thousands, or lakhs, split by one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/

function bareAmount(typed: string, currency: string): string {
  return plainText(typed)
    .replace(/ ?(\/ ?|per )(h|hr|hour)$/, "")
    .replace(currency.toLowerCase(), "¤")
    .replace(/^[a-z]{0,2}\p{Sc}|\p{Sc}$/u, "")
    .replace(/\u066b/g, ".")
    .replace(/[\u066c'’]/g, " ")
    .trim()
}

/** An hourly rate in minor units, from "12.50", "12,50", "£12.5" or "1 200,00". */
export function readRate(typed: string, currency: string): Reading<number> {
  const decimals = currencyDecimals(currency)
  const text = bareAmount(typed, currency)
  const notARate = { problem: `Enter an amount such as ${formatAmount(1250, currency)}` }
  if (!/\d/.test(text)) return notARate

  // One mark before three digits could be either kind, unless the currency has no decimals.
  const hasOneMark = /^\d+[.,]\d+$/.test(text)
  const isWhole = GROUPED.test(text) && (decimals === 0 || !hasOneMark)
  const [, whole = text, mark, fraction = ""] = isWhole
    ? []
    : (/^(.*)([.,])(\d*)$/.exec(text) ?? [])
  if (!/^\d*$/.test(whole) && (!GROUPED.test(whole) || (mark && whole.includes(mark)))) {
    return notARate
  }
  if (decimals === 2 && hasOneMark && GROUPED.test(text)) {
    return { problem: `${text} is unclear. Use at most 2 decimals, and no mark for thousands` }
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `${currency} has ${decimals || "no"} decimals` }
  }
  const value = Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0").slice(0, decimals))
  if (value > MAX_RATE)
    return { problem: `A rate can be at most ${formatMoney(MAX_RATE, currency)}` }
  return { value }
}
