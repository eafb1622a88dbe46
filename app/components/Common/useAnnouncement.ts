import { useEffect } from "react"
import { AccessibilityInfo, Platform } from "react-native"

/** VoiceOver has no live regions, so on iOS a new message is read out by hand. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
