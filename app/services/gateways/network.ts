import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import { createListeners, type Stop } from "./listeners"

/** The device's own view of its link. Whether our server answers is in the `connection` slice. */
export interface NetworkGateway {
  isOnline(): boolean
  onChange(listener: (online: boolean) => void): Stop
}

export function createNetwork(): NetworkGateway {
  const listeners = createListeners<boolean>()
  let online = true
  const update = ({ isConnected = true }: NetworkState): void => {
    if (isConnected === online) return
    online = isConnected
    listeners.emit(online)
  }
  addNetworkStateListener(update)
  void getNetworkStateAsync().then(update)
  return { isOnline: () => online, onChange: listeners.add }
}
