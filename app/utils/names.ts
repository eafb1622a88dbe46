const TITLE =
  /^(mr|mrs|ms|miss|mx|dr|prof|professor|doctor|rev|revd|fr|sr|sir|dame|lord|lady|capt|sgt|herr|frau|mme|mlle|sra)\.?$/i
const INITIAL = /^(\p{L}\.)+$|^[A-Z]$/u
const SUFFIX = /^(jr|sr|ii|iii|iv|phd|md|esq|[a-z]{0,2}[bm]sc|[mo]be|rn)\.?$/i

/** A name's words, with "Okafor, Ada" turned round and "Dr.Ada" taken apart. */
function words(name: string): string[] {
  const [first = "", rest = ""] = name.split(/,(.*)/)
  const given = rest.trim() !== "" && !SUFFIX.test(rest.trim())
  return (given ? `${rest} ${first}` : first)
    .replace(/^(\s*\p{L}{2,4}\.)(?=\p{L})/u, "$1 ")
    .split(/\s+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word))
}

function withoutTitles(all: string[]): string[] {
  const start = all.findIndex((word) => !TITLE.test(word))
  return all.slice(Math.max(start, 0))
}

/** The first letters of the first and last words, in any script. */
export function initialsOf(name: string): string {
  const letters = withoutTitles(words(name.normalize("NFC"))).flatMap(
    (word) => word.match(/[\p{L}\p{N}]/u) ?? [],
  )
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters
  return ends.join("").toUpperCase() || "?"
}

/** What to greet someone by: their first name, or all of "Dr. Okafor" or "J. Smith". */
export function greetingNameOf(name: string): string {
  const all = words(name)
  const names = withoutTitles(all)
  const [first = ""] = names
  const hasNoFirstName = INITIAL.test(first) || (names.length === 1 && all.length > 1)
  return hasNoFirstName ? all.join(" ") : first
}
