import type { ReactElement } from "react"

import { useOpenConversation } from "@/screens/Messages/useOpenConversation"
import type { ScreenProps } from "@/screens/ScreenProps"
import { UnsavedGuard } from "@/screens/UnsavedGuard"

import { MemberPanel } from "./MemberPanel"

export function MemberScreen({ navigation, route }: ScreenProps<"Member">): ReactElement {
  const { userId } = route.params
  const { withPerson } = useOpenConversation()
  return (
    <MemberPanel
      userId={userId}
      onMessage={() => withPerson(userId)}
      guard={(unsaved) => <UnsavedGuard when={unsaved} />}
      onOpenShift={(shiftId) => navigation.push("Tracker", { shiftId })}
      onOpenTimesheet={(timesheetId) => navigation.push("TimesheetReview", { timesheetId })}
      onOpenTeam={() => navigation.popTo("Team")}
    />
  )
}
