import { useEffect } from "react"

interface PagedRead {
  hasNextPage: boolean
  isFetching: boolean
  isError: boolean
  fetchNextPage: () => unknown
}

/** Keeps reading a list's pages until it has them all. */
export function useEveryPage(
  { hasNextPage, isFetching, isError, fetchNextPage }: PagedRead,
  when = true,
): void {
  useEffect(() => {
    if (when && hasNextPage && !isFetching && !isError) void fetchNextPage()
  }, [fetchNextPage, hasNextPage, isError, isFetching, when])
}
