/** The IANA zone that `text` names, in any case and with spaces for underscores, or null. */
export function timeZoneName(text: string): string | null {
  const typed = text.replace(/ /g, "_")
  // A bare offset such as +01:00 knows nothing of clock changes, which pay depends on.
  if (!/^[a-z]/i.test(typed)) return null
  try {
    const known = new Intl.DateTimeFormat("en", { timeZone: typed }).resolvedOptions().timeZone
    if (known.toLowerCase() === typed.toLowerCase()) return known
    // Intl answers some current names with an older alias (Kolkata with Calcutta); keep theirs.
    // A short name such as BST or EST stands for different places to different people.
    if (!typed.includes("/")) return known === "UTC" ? known : null
    return /^([A-Z][^/]*\/?)+$/.test(typed) && /[a-z]/.test(typed) ? typed : known
  } catch {
    return null
  }
}

/** The ISO 4217 code that `text` names, or null. */
export function currencyCode(text: string): string | null {
  const code = text.toUpperCase()
  return Intl.supportedValuesOf("currency").includes(code) ? code : null
}
