/** The IANA zone that `text` names, in any case and with spaces for underscores, or null. */
export function timeZoneName(text: string): string | null {
  const typed = text.replace(/ /g, "_")
  // A short name such as EST, or an offset, says nothing of clock changes, which pay depends on.
  if (!typed.includes("/")) return typed.toUpperCase() === "UTC" ? "UTC" : null
  try {
    const known = new Intl.DateTimeFormat("en", { timeZone: typed }).resolvedOptions().timeZone
    // A browser answers some current names with an older alias, such as Kolkata with Calcutta.
    return known.toLowerCase() === typed.toLowerCase() ? known : typed
  } catch {
    return null
  }
}

/** The ISO 4217 code that `text` names, or null. */
export function currencyCode(text: string): string | null {
  const code = text.toUpperCase()
  return Intl.supportedValuesOf("currency").includes(code) ? code : null
}
