import { type ReactElement, type ReactNode, useMemo } from "react"
import { FlatList } from "react-native"

import { SPACE } from "@/tamagui.config"

import { FailureNotice } from "./FailureNotice"
import { FailureState } from "./FailureState"
import { COLUMN, KEYBOARD_SCROLLABLE } from "./layout"
import { Loading } from "./Loading"
import { type QueryState, refreshError, showableData } from "./queryState"
import { StateMessage, type StateMessageProps } from "./StateMessage"
import { TapGuard } from "./TapGuard"
import { useMovedRows } from "./useMovedRows"
import { usePullToRefresh } from "./usePullToRefresh"

interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement
  keyOf: (item: Item) => string
  empty: StateMessageProps
  /** The very first thing in the list, which scrolls away with it. */
  banner?: ReactNode
  header?: ReactNode
  footer?: ReactNode
  gap?: number
  /** How many rows the first frame draws. A list of tall cards appears sooner with fewer. */
  firstRows?: number
}

export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  banner,
  header,
  footer,
  gap = SPACE.md,
  firstRows = 12,
}: PagedListProps<Item>): ReactElement {
  const data = showableData(query)
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data])
  const { movedFrom, onRowLayout } = useMovedRows(items.map(keyOf))
  const refreshControl = usePullToRefresh(() => query.refetch())
  const retry = (): void => void query.refetch()

  let absent = <Loading />
  if (data) absent = <StateMessage {...empty} />
  else if (query.error && !query.isFetching) {
    absent = <FailureState error={query.error} onRetry={retry} />
  }
  const staleBecause = data && refreshError(query)

  return (
    <FlatList
      {...KEYBOARD_SCROLLABLE}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <TapGuard
          paddingBottom={gap}
          justMoved={index >= movedFrom}
          onLayout={(event) => onRowLayout(keyOf(item), index + 1, event)}
        >
          {renderItem(item, index, items)}
        </TapGuard>
      )}
      ListHeaderComponent={
        <TapGuard
          gap="$lg"
          paddingBottom={banner || header || staleBecause ? "$md" : 0}
          justMoved={movedFrom < 0}
          onLayout={(event) => onRowLayout("header", -1, event)}
        >
          {banner}
          <FailureNotice error={staleBecause} onRetry={retry} />
          {header}
        </TapGuard>
      }
      ListEmptyComponent={absent}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Loading />}
          {footer}
        </>
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.error) query.fetchNextPage()
      }}
      onEndReachedThreshold={2}
      initialNumToRender={firstRows}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[COLUMN, { flexGrow: 1 }]}
    />
  )
}
