import { Platform } from "react-native"

/** The link that hands an address to this device's maps app. */
export function mapsLink(address: string): string {
  // Android would read text in brackets as a label, and leave it out of the search.
  const query = encodeURIComponent(address).replaceAll("(", "%28").replaceAll(")", "%29")
  return Platform.select({
    ios: `https://maps.apple.com/?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.google.com/maps/search/?api=1&query=${query}`,
  })
}
