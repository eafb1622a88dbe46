import { useMemo, useSyncExternalStore } from "react"

import { createListeners } from "@/services/gateways/listeners"

import { mayLeave } from "./unsaved"

const BASE = "/console"

export const NEW_ORGANISATION = "new"

export type Params = Partial<Record<string, string>>

/** What the address bar holds, which is all that a bookmark needs. */
export interface Address {
  page: string
  params: Params
}

export function hrefOf({ page, params }: Address): string {
  const given = Object.entries(params).filter((pair): pair is [string, string] => pair[1] != null)
  return `${BASE}/${page}${given.length > 0 ? "?" : ""}${new URLSearchParams(given)}`
}

function addressAt(href: string): Address {
  const { pathname, searchParams } = new URL(href)
  const page = pathname.slice(BASE.length).replace(/^\/|\/$/g, "")
  return { page, params: Object.fromEntries(searchParams) }
}

/** What each entry of the browser's history is stamped with. */
interface Stamp {
  /** Its place in the history, since a browser does not say how far Back or Forward has moved. */
  step: number
  /** Whether the entry before it is also this person's, in the web app. */
  hasBack: boolean
}

function currentEntry(): Stamp & { href: string } {
  const stamp = window.history.state as Stamp | null
  return { step: 0, hasBack: false, ...stamp, href: window.location.href }
}

const changes = createListeners<void>()
let shown = currentEntry()

function changed(): void {
  shown = currentEntry()
  changes.emit()
}

// Back and Forward cannot be stopped, only walked back before the page shows them.
window.addEventListener("popstate", () => {
  const moved = currentEntry().step - shown.step
  if (moved === 0 || mayLeave()) changed()
  else window.history.go(-moved)
})

export function useAddress(): Address {
  const href = useSyncExternalStore(changes.add, () => shown.href)
  return useMemo(() => addressAt(href), [href])
}

export function canGoBack(): boolean {
  return shown.hasBack
}

export function goBack(): void {
  window.history.back()
}

export function go(address: Address): void {
  const href = hrefOf(address)
  if (href === hrefOf(addressAt(shown.href)) || !mayLeave()) return
  window.history.pushState({ step: shown.step + 1, hasBack: true } satisfies Stamp, "", href)
  changed()
}

/** Changes the address without adding to the history. */
export function amend({ page, params }: Partial<Address>): void {
  const now = addressAt(shown.href)
  const href = hrefOf({ page: page ?? now.page, params: { ...now.params, ...params } })
  window.history.replaceState(window.history.state, "", href)
  changed()
}

/** Leaves nothing in the address for whoever signs in next. */
export function startAfresh(): void {
  window.history.replaceState({ step: shown.step, hasBack: false } satisfies Stamp, "", BASE)
  changed()
}
