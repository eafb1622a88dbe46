import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"
import { serverNow } from "@/services/serverClock"
import { hasEnded } from "@core/rules/shifts"

import { ShiftFormPanel } from "./ShiftFormPanel"

export function ShiftFormScreen({ navigation, route }: ScreenProps<"ShiftForm">): ReactElement {
  const shiftId = route.params?.shiftId
  return (
    <ShiftFormPanel
      shiftId={shiftId}
      onSaved={(shift) => {
        // A slow save can land after the manager has moved on.
        if (!navigation.isFocused()) return
        if (shiftId) navigation.popTo("Tracker", { shiftId })
        else
          navigation.replace(hasEnded(shift, serverNow()) ? "Tracker" : "SendOffer", {
            shiftId: shift.id,
          })
      }}
    />
  )
}
