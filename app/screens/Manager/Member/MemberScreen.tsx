import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"
import { UnsavedGuard } from "@/screens/UnsavedGuard"

import { MemberPanel } from "./MemberPanel"

export function MemberScreen({ navigation, route }: ScreenProps<"Member">): ReactElement {
  return (
    <MemberPanel
      userId={route.params.userId}
      guard={(unsaved) => <UnsavedGuard when={unsaved} />}
      onOpenShift={(shiftId) => navigation.push("Tracker", { shiftId })}
      onOpenTimesheet={(timesheetId) => navigation.push("TimesheetReview", { timesheetId })}
      onOpenTeam={() => navigation.popTo("Team")}
    />
  )
}
