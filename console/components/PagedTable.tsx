import type { ComponentProps, ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import type { QueryState } from "@/components/Common/queryState"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage, type StateMessageProps } from "@/components/Common/StateMessage"
import type { Page } from "@core/contract/common"

import { DataTable } from "./DataTable"

interface PagedTableProps<Row> extends Omit<ComponentProps<typeof DataTable<Row>>, "rows"> {
  query: QueryState<{ pages: Page<Row>[] }> & {
    hasNextPage: boolean
    isFetchingNextPage: boolean
    fetchNextPage: () => unknown
  }
  empty: StateMessageProps
}

export function PagedTable<Row>({ query, empty, ...table }: PagedTableProps<Row>): ReactElement {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const rows = pages.flatMap((page) => page.items)
        if (rows.length === 0) return <StateMessage {...empty} />
        return (
          <>
            <DataTable {...table} rows={rows} />
            {query.hasNextPage && (
              <Button
                compact
                kind="secondary"
                label="Show more"
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        )
      }}
    </QueryView>
  )
}
