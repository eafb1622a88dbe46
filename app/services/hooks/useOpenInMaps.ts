import { showToast } from "@/components/Common/Toasts"
import { mapsLink } from "@/utils/mapsLink"

import { useGateways } from "./useGateways"

/** Hands an address to the device's maps app, or copies it when there is none. */
export function useOpenInMaps(): (address: string) => void {
  const { links } = useGateways()
  async function open(address: string): Promise<void> {
    if (await links.open(mapsLink(address))) return
    const copied = await links.copy(address)
    showToast(`No maps app was found${copied ? ", so the address is copied" : ""}`, "info")
  }
  return (address) => void open(address)
}
