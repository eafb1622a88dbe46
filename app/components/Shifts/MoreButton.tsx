import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"

export interface Paging {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

interface MoreButtonProps {
  query: Paging
}

/** Reads the next page of a section that shares its screen with a scrolling list. */
export function MoreButton({ query }: MoreButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null
  return (
    <Button
      kind="link"
      label="Show more"
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  )
}
