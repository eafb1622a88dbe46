import { useMemo, useSyncExternalStore } from "react"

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

function subscribe(onChange: () => void): () => void {
  window.addEventListener("popstate", onChange)
  return () => window.removeEventListener("popstate", onChange)
}

export function useAddress(): Address {
  const href = useSyncExternalStore(subscribe, () => window.location.href)
  return useMemo(() => addressAt(href), [href])
}

function changed(): void {
  window.dispatchEvent(new PopStateEvent("popstate"))
}

/** Whether the entry before this one in the browser's history is also the web app's. */
export function canGoBack(): boolean {
  return window.history.state === "pushed"
}

export function goBack(): void {
  if (mayLeave()) window.history.back()
}

export function go(address: Address): void {
  const href = hrefOf(address)
  if (href === hrefOf(addressAt(window.location.href)) || !mayLeave()) return
  window.history.pushState("pushed", "", href)
  changed()
}

/** Changes the address without adding to the history. */
export function amend({ page, params }: Partial<Address>): void {
  const now = addressAt(window.location.href)
  const href = hrefOf({ page: page ?? now.page, params: { ...now.params, ...params } })
  window.history.replaceState(window.history.state, "", href)
  changed()
}

/** Leaves nothing in the address for whoever signs in next. */
export function startAfresh(): void {
  window.history.replaceState(null, "", BASE)
  changed()
}
