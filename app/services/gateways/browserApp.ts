import type { Stop } from "./listeners"

export type InstallPlatform = "ios" | "android" | "computer"

/** The browser build as an installed app. */
export interface BrowserAppGateway {
  /** Where it could be installed. Undefined once it has been. */
  installPlatform(): InstallPlatform | undefined
  /** Shows the browser's own offer to install. False if the browser has none to show. */
  offerInstall(): Promise<boolean>
  /** `serverRelease` is given when the server is known to run another release than this page. */
  lookForRelease(serverRelease?: string): Promise<void>
  /** Called once loading the page again would start a new release. */
  onNewRelease(listener: () => void): Stop
  /** Whether loading the page again would lose typed text, or interrupt someone's typing or tapping. */
  isInUse(): boolean
  reload(): void
}

/** A native build is installed and updated by its store. */
export function createBrowserApp(): BrowserAppGateway | undefined {
  return undefined
}
