import { useCallback, useState } from "react"

import { callRoute, type RouteArgs } from "@/services/api/client"
import type { Failure } from "@/services/api/failure"
import type { Outcome } from "@/services/api/readReply"
import { useAppDispatch } from "@/store/hooks"
import { MAX_PAGE_SIZE } from "@core/contract/common"
import { MAX_PEOPLE_AT_ONCE, memberRoutes } from "@core/contract/members"
import type { ReplyOf } from "@core/contract/route"

type ListRoute = typeof memberRoutes.listMembers

interface TeamSelection {
  ids: ReadonlySet<string>
  toggle: (userId: string) => void
  clear: () => void
  /** Adds every active person whom the list matches, including those not yet scrolled to. */
  addAll: () => Promise<void>
  adding: boolean
  error: Failure | undefined
}

export function useTeamSelection(list: RouteArgs<ListRoute>): TeamSelection {
  const dispatch = useAppDispatch()
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set())
  const [adding, setAdding] = useState(false)
  const [error, setError] = useState<Failure>()

  const toggle = useCallback((userId: string) => {
    setIds((before) => {
      const next = new Set(before)
      if (!next.delete(userId)) next.add(userId)
      return next
    })
  }, [])

  async function addAll(): Promise<void> {
    setAdding(true)
    const found: string[] = []
    let page: Outcome<ReplyOf<ListRoute>> | undefined
    do {
      const query = {
        ...list.query,
        limit: MAX_PAGE_SIZE,
        cursor: page?.data?.nextCursor ?? undefined,
      }
      page = await dispatch(callRoute(memberRoutes.listMembers, { ...list, query }))
      for (const { userId, active } of page.data?.items ?? []) if (active) found.push(userId)
    } while (page.data?.nextCursor && found.length < MAX_PEOPLE_AT_ONCE)
    if (page.data) setIds((before) => new Set([...before, ...found].slice(0, MAX_PEOPLE_AT_ONCE)))
    setError(page.error)
    setAdding(false)
  }

  return { ids, toggle, clear: () => setIds(new Set()), addAll, adding, error }
}
