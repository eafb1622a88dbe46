import type { Stop } from "@/services/gateways/listeners"

import type { AppStore, RootState } from "./types"

/** Calls back whenever the selected value changes. The callback may dispatch. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): Stop {
  let current = select(store.getState())
  return store.subscribe(() => {
    const before = current
    current = select(store.getState())
    if (current !== before) onChange(current, before)
  })
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop())
}
