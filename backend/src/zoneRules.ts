/**
 * Replaces Node's time zone rules with the ones that the phone app carries. Node's are frozen at
 * its release, and governments keep changing them: a server on older rules than the phones would
 * put a shift an hour from where they show it.
 */
export async function loadZoneRules(): Promise<void> {
  await import("@formatjs/intl-datetimeformat/polyfill-force.js")
  await import("@formatjs/intl-datetimeformat/locale-data/en.js")
  await import("@formatjs/intl-datetimeformat/add-all-tz.js")
}
