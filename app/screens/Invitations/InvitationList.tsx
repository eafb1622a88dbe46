import { type ReactElement, useState } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Section } from "@/components/Common/Section"
import { showToast } from "@/components/Common/Toasts"
import {
  useInvitationPagesInfiniteQuery,
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
} from "@/services/api/invitationsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useRowActions } from "@/services/hooks/useRowActions"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import type { Invitation } from "@core/contract/invitations"

import { InvitationRow } from "./InvitationRow"

const PAGE_SIZE = 25
/** A list longer than this starts folded, so that it does not push the team out of sight. */
const OPEN_UP_TO = 3
/** The mail queue announces nothing, so the list is read again while any mail is in it. */
const WHILE_SENDING_MS = 5000

interface WithdrawSheetProps {
  invitation: Invitation
  onClose: () => void
}

function WithdrawSheet({ invitation, onClose }: WithdrawSheetProps): ReactElement {
  const { orgId } = useMembership()
  const [withdraw, withdrawing] = useWithdrawInvitationMutation()

  async function confirm(): Promise<void> {
    const { error } = await withdraw({ params: { id: orgId, invitationId: invitation.id } })
    if (error) return
    showToast(`Invitation to ${invitation.email} withdrawn`)
    onClose()
  }

  return (
    <ConfirmSheet
      open
      danger
      title="Withdraw this invitation?"
      message={`${invitation.email} will no longer be able to join with it. You can invite them again.`}
      confirmLabel="Withdraw"
      busy={withdrawing.isLoading}
      error={withdrawing.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  )
}

/** The people who were invited and have not joined. It draws nothing when there are none. */
export function InvitationList(): ReactElement | null {
  const { orgId } = useMembership()
  const [isSending, setSending] = useState(false)
  const list = useInvitationPagesInfiniteQuery(
    { params: { id: orgId }, query: { limit: PAGE_SIZE } },
    { pollingInterval: isSending ? WHILE_SENDING_MS : 0 },
  )
  const roles = useTeamJobRoles().currentData?.items ?? []
  const [resend] = useResendInvitationMutation()
  const actions = useRowActions<"resend">()
  const [unfolded, setUnfolded] = useState<boolean>()
  const [toWithdraw, setToWithdraw] = useState<Invitation>()

  const items = list.currentData?.pages.flatMap((page) => page.items) ?? []
  const { total = 0, refused = 0, waiting = 0 } = list.currentData?.pages[0] ?? {}
  if (isSending !== waiting > 0) setSending(waiting > 0)
  if (!list.currentData) {
    return (
      <FailureNotice about="Invitations" error={list.error} onRetry={() => void list.refetch()} />
    )
  }
  if (total === 0 && !toWithdraw && !actions.refusal) return null

  const resendTo = ({ id, email }: Invitation): void =>
    actions.run({
      id,
      kind: "resend",
      about: email,
      send: () => resend({ params: { id: orgId, invitationId: id } }).unwrap(),
      onDone: () => showToast(`Sending to ${email} again`),
    })

  const isOpen = unfolded ?? total <= OPEN_UP_TO
  const summary = [refused > 0 && `${refused} refused`, waiting > 0 && `${waiting} still to send`]
  return (
    <Section
      title={`Not joined yet (${total})`}
      action={
        <Button
          compact
          kind="link"
          label={isOpen ? "Hide" : "Show"}
          accessibilityLabel={`${isOpen ? "Hide" : "Show"} invitations`}
          onPress={() => setUnfolded(!isOpen)}
        />
      }
    >
      {summary.some(Boolean) && !isOpen && (
        <AppText tone={refused > 0 ? "danger" : "quiet"}>
          Emails: {summary.filter(Boolean).join(", ")}
        </AppText>
      )}
      {actions.refusal && <FailureNotice {...actions.refusal} onDismiss={actions.dismiss} />}
      {isOpen && (
        <YStack>
          {items.map((invitation, position) => (
            <InvitationRow
              key={invitation.id}
              invitation={invitation}
              position={position}
              jobRoleNames={roles.flatMap(({ id, name }) =>
                invitation.jobRoles.includes(id) ? [name] : [],
              )}
              resending={actions.busy[invitation.id] !== undefined}
              onResend={() => resendTo(invitation)}
              onWithdraw={() => setToWithdraw(invitation)}
            />
          ))}
          {list.hasNextPage && (
            <Button
              kind="link"
              label="Show more invitations"
              busy={list.isFetchingNextPage}
              onPress={() => void list.fetchNextPage()}
            />
          )}
        </YStack>
      )}
      {toWithdraw && (
        <WithdrawSheet invitation={toWithdraw} onClose={() => setToWithdraw(undefined)} />
      )}
    </Section>
  )
}
