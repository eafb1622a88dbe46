import { type ReactElement, useEffect } from "react"
import MailOpen from "lucide-react-native/icons/mail-open"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import { StateMessage } from "@/components/Common/StateMessage"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { useSignOut } from "@/screens/Account/SignOut/useSignOut"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useMe } from "@/services/hooks/useMe"
import { invitationOpened } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectUserId } from "@/store/sessionSlice"
import { addressFault, tidyAddress } from "@core/rules/emailAddress"

import { PendingInvitations } from "./PendingInvitations"

interface SignedInProps {
  /** The address in the link, if the screen was opened by one. */
  invited: string | undefined
  onDone: () => void
}

function SignedIn({ invited, onDone }: SignedInProps): ReactElement {
  const dispatch = useAppDispatch()
  const { user, invitations } = useMe()
  const { requestSignOut, signOutSheet } = useSignOut(
    () => invited && dispatch(invitationOpened(invited)),
  )
  if (invited && invited !== user.email) {
    return (
      <NarrowPage>
        <Notice
          title="This invitation is for another address"
          message={`It was sent to ${invited}, and you are signed in as ${user.email}.`}
        />
        <Button label="Sign out and use that address" onPress={requestSignOut} />
        <Button kind="link" label="Stay signed in" onPress={onDone} />
        {signOutSheet}
      </NarrowPage>
    )
  }
  return (
    <NarrowPage>
      <PendingInvitations />
      {invitations.length === 0 && (
        <StateMessage
          icon={MailOpen}
          title="No invitation is waiting"
          hint="It has been used, hidden or withdrawn, or it has expired. If you have not joined, ask your manager to send it again."
          action={{ label: "Continue", onPress: onDone }}
        />
      )}
    </NarrowPage>
  )
}

/** Where an invitation's link leads. The link signs nobody in: it only fills in the address. */
export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<"Invitation">): ReactElement | null {
  const dispatch = useAppDispatch()
  const isSignedIn = useAppSelector(selectUserId) !== null
  const typed = tidyAddress(String(route.params?.email ?? ""))
  const invited = addressFault(typed) ? undefined : typed

  useEffect(() => {
    if (isSignedIn) return
    if (invited) dispatch(invitationOpened(invited))
    navigation.popTo("Email")
  }, [dispatch, invited, isSignedIn, navigation])

  return isSignedIn ? <SignedIn invited={invited} onDone={() => navigation.popToTop()} /> : null
}
