/**
 * Replaces Node's time zone rules with those of a package that is kept current. Node's are frozen at
 * its release, and governments keep changing them. The apps get these same rules from the server.
 */
export async function loadZoneRules(): Promise<void> {
  await import("@formatjs/intl-datetimeformat/polyfill-force.js")
  await import("@formatjs/intl-datetimeformat/locale-data/en.js")
  await import("@formatjs/intl-datetimeformat/add-all-tz.js")
}
