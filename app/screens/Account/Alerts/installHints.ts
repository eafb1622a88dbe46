import type { InstallPlatform } from "@/services/gateways/browserApp"

export const INSTALL_HINTS: Record<InstallPlatform, string> = {
  ios: "Tap Share, then Add to Home Screen, and sign in there.",
  android: "Open the browser's menu, then tap Install app or Add to Home screen.",
  computer: "Use the install icon in the address bar, or File, then Add to Dock in Safari.",
}
