const DIGIT = /\p{Nd}/u

/** Rewrites any script's digits as 0-9. Unicode keeps each set of ten in order, in one run. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0
    let runStart = codePoint
    while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1
    return String((codePoint - runStart) % 10)
  })
}

/** A typed or pasted code without its spaces, dashes and invisible marks. */
export function bareCode(text: string): string {
  return asciiDigits(text.normalize("NFKC")).replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, "")
}

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ς: "σ",
}

/** The form in which names are sorted and searched: no case, accents, apostrophes or extra spaces. */
export function searchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, "")
    .replace(/['‘’ʼʻ`]|\p{Cf}/gu, "")
    .replace(/[æðđħıłøœßþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim()
}

/** False for text that a database or a UTF-8 file cannot hold: NUL, or half a surrogate pair. */
export function isStorable(text: string): boolean {
  return !text.includes("\0") && !/\p{Cs}/u.test(text)
}

/** What to call someone who has not given a name. Never their address, which staff may not see. */
export function shownName(name: string): string {
  return name || "Unnamed member"
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202a-\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/

/**
 * A name that is safe to join to a sentence. Without the isolate marks, a right-to-left name would
 * pull the numbers and punctuation beside it into its own direction.
 */
export function isolate(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

/** A wait in words, rounded up so that trying again then works. */
export function waitInWords(seconds: number): string {
  if (seconds < 90) return counted(Math.ceil(seconds), "second")
  if (seconds < 90 * 60) return counted(Math.ceil(seconds / 60), "minute")
  return counted(Math.ceil(seconds / 3600), "hour")
}
