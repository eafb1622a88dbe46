import { AppState } from "react-native"

import { createListeners, type Stop } from "./listeners"

export interface LifecycleGateway {
  /** False in the background. Android counts a permission dialog or a picker as that; iOS does not. */
  isActive(): boolean
  onChange(listener: (active: boolean) => void): Stop
}

export function createLifecycle(): LifecycleGateway {
  const listeners = createListeners<boolean>()
  let active = AppState.currentState !== "background"
  AppState.addEventListener("change", (state) => {
    if (active === (state !== "background")) return
    active = !active
    listeners.emit(active)
  })
  return { isActive: () => active, onChange: listeners.add }
}
