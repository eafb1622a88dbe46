import { type ReactElement, useState } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Field } from "@/components/Common/Field"
import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { Notice } from "@/components/Common/Notice"
import { enterOrganisation } from "@/screens/Account/Join/enterOrganisation"
import {
  useAcceptInvitationMutation,
  useDismissInvitationMutation,
} from "@/services/api/invitationsApi"
import { useMe } from "@/services/hooks/useMe"
import { selectInvitedEmail } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import type { OwnInvitation } from "@core/contract/invitations"
import { personName } from "@core/contract/personFields"
import { isolate } from "@core/rules/text"

interface InvitationCardProps {
  invitation: OwnInvitation
  needsName: boolean
  busy: boolean
  onJoin: (name?: string) => void
  onDismiss: () => void
}

function InvitationCard(props: InvitationCardProps): ReactElement {
  const { invitation, needsName, busy, onJoin, onDismiss } = props
  const { orgName, name, jobRoleNames, takesOver } = invitation
  const [typed, setTyped] = useState("")
  const [fault, setFault] = useState<string>()

  function join(): void {
    if (!needsName) return onJoin()
    const { data, error } = personName.safeParse(typed)
    setFault(error?.issues[0]?.message)
    if (data) onJoin(data)
  }

  const details = [name && isolate(name), jobRoleNames.join(", ")].filter(Boolean).join(" · ")
  return (
    <YStack gap="$md" padding="$lg" borderRadius="$lg" backgroundColor="$payPanel">
      <YStack alignItems="center" gap="$xs">
        <Initials name={orgName} size={56} />
        <AppText>You are invited to join</AppText>
        <Heading size="large" textAlign="center" maxWidth="100%">
          {orgName}
        </Heading>
        {details ? <AppText textAlign="center">{details}</AppText> : null}
        {takesOver && (
          <AppText textAlign="center">
            Your job roles and future shifts move here from your old address.
          </AppText>
        )}
      </YStack>
      {needsName && (
        <Field
          label="Your name"
          hint="Managers see this on offers and timesheets."
          autoCapitalize="words"
          autoComplete="name"
          value={typed}
          error={fault}
          onChangeText={setTyped}
          onSubmitEditing={join}
        />
      )}
      <Button label="Join" accessibilityLabel={`Join ${orgName}`} busy={busy} onPress={join} />
      <Button kind="link" label="No thanks" onPress={onDismiss} />
    </YStack>
  )
}

/** The invitations to the user's address. With none, it draws nothing unless a link promised one. */
export function PendingInvitations(): ReactElement {
  const dispatch = useAppDispatch()
  const { user, memberships, invitations } = useMe()
  const cameByLink = useAppSelector(selectInvitedEmail) === user.email
  const [accept, accepting] = useAcceptInvitationMutation()
  const [dismiss, dismissing] = useDismissInvitationMutation()
  const [toDismiss, setToDismiss] = useState<OwnInvitation>()

  async function join({ id, name }: OwnInvitation, typed?: string): Promise<void> {
    const { data } = await accept({ params: { id }, body: { name: typed } })
    if (data) dispatch(enterOrganisation(data, typed ?? (user.name || name || "")))
  }

  async function hide(id: string): Promise<void> {
    const { error } = await dismiss({ params: { id } })
    if (!error) setToDismiss(undefined)
  }

  return (
    <>
      <FailureNotice error={accepting.error} onDismiss={accepting.reset} />
      {cameByLink && memberships.length + invitations.length === 0 && !accepting.error && (
        <Notice
          title="No invitation is waiting"
          message="It has expired, or was hidden or withdrawn. Ask your manager to send it again."
        />
      )}
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          needsName={!user.name && !invitation.name}
          busy={accepting.isLoading && accepting.originalArgs?.params.id === invitation.id}
          onJoin={(name) => void join(invitation, name)}
          onDismiss={() => setToDismiss(invitation)}
        />
      ))}
      {toDismiss && (
        <ConfirmSheet
          open
          title="Hide this invitation?"
          message={`${isolate(toDismiss.orgName)} will not be told. To join later, ask them to send it again.`}
          confirmLabel="Hide it"
          busy={dismissing.isLoading}
          error={dismissing.error}
          onConfirm={() => void hide(toDismiss.id)}
          onClose={() => setToDismiss(undefined)}
        />
      )}
    </>
  )
}
