import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { SendOfferPanel } from "./SendOfferPanel"

export function SendOfferScreen({ navigation, route }: ScreenProps<"SendOffer">): ReactElement {
  const { shiftId } = route.params
  return (
    <SendOfferPanel
      shiftId={shiftId}
      onSent={() => navigation.isFocused() && navigation.popTo("Tracker", { shiftId })}
    />
  )
}
