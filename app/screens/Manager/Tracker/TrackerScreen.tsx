import type { ReactElement } from "react"

import { useOpenConversation } from "@/screens/Messages/useOpenConversation"
import type { ScreenProps } from "@/screens/ScreenProps"

import { TrackerPanel } from "./TrackerPanel"

export function TrackerScreen({ navigation, route }: ScreenProps<"Tracker">): ReactElement {
  const { shiftId } = route.params
  const { withCrew, withPerson } = useOpenConversation()
  return (
    <TrackerPanel
      key={shiftId}
      shiftId={shiftId}
      onEdit={() => navigation.navigate("ShiftForm", { shiftId })}
      onSendOffer={() => navigation.navigate("SendOffer", { shiftId })}
      onBookSomeone={() => navigation.navigate("BookSomeone", { shiftId })}
      onMessagePerson={withPerson}
      onMessageCrew={() => withCrew(shiftId)}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
    />
  )
}
