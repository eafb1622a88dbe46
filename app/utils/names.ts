function words(name: string): string[] {
  return name.trim().split(/\s+/).filter(Boolean)
}

/** The first letters of the first and last words, in any script. */
export function initialsOf(name: string): string {
  const letters = words(name.normalize("NFC")).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters
  return ends.join("").toUpperCase() || "?"
}

export function firstNameOf(name: string): string {
  return words(name)[0] ?? ""
}
