// In order, since most browsers also claim to be the ones after them.
const BROWSERS = {
  Edge: /Edg/,
  "Samsung Internet": /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
}
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  ChromeOS: /CrOS/,
  Mac: /Macintosh/,
  Linux: /Linux/,
}

function firstMatch(names: Record<string, RegExp>): string | undefined {
  return Object.entries(names).find(([, mark]) => mark.test(navigator.userAgent))?.[0]
}

export function deviceName(): string {
  return [firstMatch(BROWSERS) ?? "Browser", firstMatch(SYSTEMS)].filter(Boolean).join(" on ")
}
