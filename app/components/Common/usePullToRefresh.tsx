import { type ReactElement, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { COLOURS } from "@/tamagui.config"

/** Spins only for a pull, never for the refreshes that happen by themselves. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false)
  if (!refresh) return undefined

  const onRefresh = (): void => {
    setRefreshing(true)
    void Promise.allSettled([refresh()]).then(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={COLOURS.primary}
      colors={[COLOURS.primary]}
    />
  )
}
