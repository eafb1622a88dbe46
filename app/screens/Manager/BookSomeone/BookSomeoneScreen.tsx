import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { BookSomeonePanel } from "./BookSomeonePanel"

export function BookSomeoneScreen({ navigation, route }: ScreenProps<"BookSomeone">): ReactElement {
  const { shiftId } = route.params
  return (
    <BookSomeonePanel
      shiftId={shiftId}
      onBooked={() => navigation.isFocused() && navigation.popTo("Tracker", { shiftId })}
    />
  )
}
