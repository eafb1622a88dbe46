import type { ReactElement, ReactNode } from "react"

import { FailureNotice } from "./FailureNotice"
import { FailureState } from "./FailureState"
import { Loading } from "./Loading"
import { type QueryState, refreshError, showableData } from "./queryState"

interface QueryViewProps<Data> {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const data = showableData(query)
  const retry = (): void => void query.refetch()
  if (data !== undefined) {
    return (
      <>
        <FailureNotice error={refreshError(query)} onRetry={retry} />
        {children(data)}
      </>
    )
  }
  if (query.error && !query.isFetching) return <FailureState error={query.error} onRetry={retry} />
  return <Loading />
}
