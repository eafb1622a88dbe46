import type { Option } from "../../components/Dropdown"

/** Names that browsers still list under their old spelling. */
const RENAMED_ZONES: Record<string, string> = {
  "Africa/Asmera": "Africa/Asmara",
  "America/Godthab": "America/Nuuk",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Europe/Kiev": "Europe/Kyiv",
}

function currentName(zone: string): string {
  return RENAMED_ZONES[zone] ?? zone
}

export function zoneOfThisComputer(): string {
  return currentName(Intl.DateTimeFormat().resolvedOptions().timeZone)
}

/** Labelled city first, so that typing "Lon" in the list finds London. */
export function zoneOptions(chosen: string): Option[] {
  const zones = new Set([...Intl.supportedValuesOf("timeZone").map(currentName), "UTC", chosen])
  return [...zones]
    .map((value) => ({ value, label: value.replace(/_/g, " ").split("/").reverse().join(", ") }))
    .sort((a, b) => a.label.localeCompare(b.label))
}

export function currencyOptions(chosen: string): Option[] {
  const names = new Intl.DisplayNames("en", { type: "currency" })
  const codes = new Set([chosen, ...Intl.supportedValuesOf("currency")])
  return [...codes].sort().map((value) => ({
    value,
    label: value ? `${value} · ${names.of(value)}` : "Choose a currency",
  }))
}
