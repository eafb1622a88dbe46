import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"

import { EnterHoursPanel } from "./EnterHoursPanel"

export function EnterHoursScreen({ route, navigation }: ScreenProps<"EnterHours">): ReactElement {
  return (
    <EnterHoursPanel
      bookingId={route.params.bookingId}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  )
}
