import type { ReactElement, ReactNode } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { type QueryState, refreshError, showableData } from "@/components/Common/queryState"
import { QueryView } from "@/components/Common/QueryView"

interface QueryGateProps<Data> {
  query: QueryState<Data>
  title?: string
  header?: ReactNode
  /** `staleNotice` reports a refresh that failed behind the data. */
  children: (data: Data, staleNotice: ReactElement) => ReactElement
}

/** For a page whose footer needs the data too: a loading or failed page stands in until it is here. */
export function QueryGate<Data>({ query, children, ...page }: QueryGateProps<Data>): ReactElement {
  const data = showableData(query)
  if (data !== undefined) {
    return children(data, <FailureNotice error={refreshError(query)} onRetry={query.refetch} />)
  }
  return (
    <Page {...page}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  )
}
