import { useMemo } from "react"

import { showToast } from "@/components/Common/Toasts"
import { CONSOLE_URL } from "@/config/server"

import { useGateways } from "./useGateways"

interface HandOff {
  call: (phone: string) => void
  email: (address: string) => void
  openConsole: () => void
}

/** Opens the dialler, mail or browser. A device that has none is shown the address to use. */
export function useHandOff(): HandOff {
  const { links } = useGateways()
  return useMemo(() => {
    function open(url: string, otherwise: string): void {
      void links.open(url).then((opened) => opened || showToast(otherwise, "info"))
    }
    return {
      // The "(0)" of +44 (0)20… is dialled only without the country code.
      call: (phone) =>
        open(`tel:${phone.replace(/(\+.*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`, `Call ${phone}`),
      email: (address) =>
        open(
          `mailto:${address.split("@").map(encodeURIComponent).join("@")}`,
          `Write to ${address}`,
        ),
      openConsole: () => open(CONSOLE_URL, `Open ${CONSOLE_URL} in a browser`),
    }
  }, [links])
}
