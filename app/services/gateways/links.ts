import { Linking, Platform, Share } from "react-native"
import { setStringAsync } from "expo-clipboard"

/** Hands things to other apps. Each resolves to false where the device has nothing to take it. */
export interface LinksGateway {
  open(url: string): Promise<boolean>
  copy(text: string): Promise<boolean>
  share(text: string): Promise<boolean>
}

function worked(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    (result) => result !== false,
    // A browser reports a share sheet that the user closed as an error.
    (error: Error) => Platform.OS === "web" && error.name === "AbortError",
  )
}

export function createLinks(): LinksGateway {
  return {
    open: (url) => worked(Linking.openURL(url)),
    copy: (text) => worked(setStringAsync(text)),
    share: (message) => worked(Share.share({ message })),
  }
}
