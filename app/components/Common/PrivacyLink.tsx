import type { ReactElement } from "react"

import { PRIVACY_URL } from "@/config/server"
import { useGateways } from "@/services/hooks/useGateways"

import { AppText } from "./AppText"
import { Tappable } from "./Tappable"
import { showToast } from "./Toasts"

/** Opens the privacy page in the browser. */
export function PrivacyLink(): ReactElement {
  const { links } = useGateways()
  const open = async (): Promise<void> => {
    if (!(await links.open(PRIVACY_URL))) showToast(`Open ${PRIVACY_URL} in a browser`, "info")
  }
  return (
    <Tappable
      role="link"
      onPress={() => void open()}
      alignSelf="center"
      justifyContent="center"
      paddingHorizontal="$md"
    >
      <AppText tone="link" textDecorationLine="underline">
        Privacy
      </AppText>
    </Tappable>
  )
}
