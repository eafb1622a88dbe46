import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { TrackerPanel } from "./TrackerPanel"

export function TrackerScreen({ navigation, route }: ScreenProps<"Tracker">): ReactElement {
  const { shiftId } = route.params
  return (
    <TrackerPanel
      key={shiftId}
      shiftId={shiftId}
      onEdit={() => navigation.navigate("ShiftForm", { shiftId })}
      onSendOffer={() => navigation.navigate("SendOffer", { shiftId })}
    />
  )
}
