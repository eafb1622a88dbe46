import { type ReactElement, useRef } from "react"

import { OpeningScreen } from "@/screens/Account/Opening/OpeningScreen"
import { useAppSelector } from "@/store/hooks"
import { selectUserId } from "@/store/sessionSlice"
import { selectMe, selectMembership, selectSide } from "@/store/workspaceSlice"

import { AudienceStack } from "./AudienceStack"

/**
 * Another person, organisation or role gets a new stack. So back never crosses a sign-in or a
 * change of role, and no screen is left showing what is no longer theirs.
 */
export function RootNavigator(): ReactElement {
  const userId = useAppSelector(selectUserId)
  const knowsMe = useAppSelector((state) => selectMe(state) !== null)
  const orgId = useAppSelector((state) => selectMembership(state)?.orgId)
  const role = useAppSelector((state) => selectMembership(state)?.role)
  const side = useAppSelector(selectSide)
  const startedRef = useRef(false)

  if (userId !== null && !knowsMe) return <OpeningScreen />
  return (
    <AudienceStack
      key={[userId, orgId, role, side].join()}
      audience={userId === null ? "signedOut" : (side ?? "newcomer")}
      startedRef={startedRef}
    />
  )
}
