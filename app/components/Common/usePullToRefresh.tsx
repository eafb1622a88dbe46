import { type ReactElement, useContext, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { COLOURS } from "@/tamagui.config"

import { RefreshAllContext } from "./PageChrome"

/** Spins only for a pull, never for the refreshes that happen by themselves. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false)
  const refreshAll = useContext(RefreshAllContext)
  if (!refresh) return undefined

  const onRefresh = (): void => {
    setRefreshing(true)
    refreshAll()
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
