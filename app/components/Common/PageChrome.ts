import { createContext } from "react"

/** What the navigator tells the page that it shows, so that pages need not navigate. */
export interface PageChrome {
  title: string
  /** Absent when there is nowhere to go back to. */
  onBack?: () => void
  /** True above a tab bar, which keeps clear of the home bar itself. */
  aboveTabBar?: boolean
  /** True while another screen or tab shows in its place. */
  covered?: boolean
}

export const PageChromeContext = createContext<PageChrome>({ title: "" })

export const OfflineContext = createContext(false)

/** Reads everything on show again, so that a pull also renews the badges and the header. */
export const RefreshAllContext = createContext<() => void>(() => undefined)
