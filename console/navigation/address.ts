import { useCallback, useMemo } from "react"
import { createSearchParams, useLocation, useNavigate } from "react-router"

export const NEW_ORGANISATION = "new"

export type Params = Partial<Record<string, string>>

/** What the address bar holds, which is all that a bookmark needs. */
export interface Address {
  page: string
  params: Params
}

/** Marks a history entry whose predecessor is also this person's, so that Back may be offered. */
export const FOLLOWS_OWN_PAGE = { hasBack: true }

export function pathOf({ page, params }: Address): string {
  const given = Object.entries(params).filter((pair): pair is [string, string] => pair[1] != null)
  return `/${page}${given.length > 0 ? "?" : ""}${createSearchParams(given)}`
}

interface CurrentAddress extends Address {
  /** Opens an address as a new entry in the history. */
  go: (address: Address) => void
  /** Changes parts of the address without adding to the history. */
  amend: (change: Partial<Address>) => void
  /** Absent when the entry before this one is not this person's. */
  goBack?: () => void
}

export function useAddress(): CurrentAddress {
  const navigate = useNavigate()
  const { pathname, search, state } = useLocation()
  const page = pathname.replace(/^\/|\/$/g, "")
  const params = useMemo(() => Object.fromEntries(createSearchParams(search)), [search])

  const go = (address: Address): void => {
    const path = pathOf(address)
    if (path !== pathOf({ page, params })) void navigate(path, { state: FOLLOWS_OWN_PAGE })
  }
  const amend = useCallback(
    (change: Partial<Address>): void => {
      const path = pathOf({ page: change.page ?? page, params: { ...params, ...change.params } })
      void navigate(path, { replace: true, state })
    },
    [navigate, page, params, state],
  )
  const goBack = state?.hasBack ? (): void => void navigate(-1) : undefined
  return { page, params, go, amend, goBack }
}
