import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Pill, type PillTone } from "@/components/Common/Pill"
import { TapGuard } from "@/components/Common/TapGuard"
import type { Invitation } from "@core/contract/invitations"

const STATES: Record<Invitation["state"], { label: string; tone: PillTone }> = {
  waiting: { label: "Sending", tone: "grey" },
  sent: { label: "Invited", tone: "yellow" },
  refused: { label: "Email refused", tone: "red" },
  expired: { label: "Expired", tone: "grey" },
}

interface InvitationRowProps {
  invitation: Invitation
  /** Its place in the list. A row that has just moved takes no tap. */
  position: number
  jobRoleNames: string[]
  resending: boolean
  onResend: () => void
  onWithdraw: () => void
}

export function InvitationRow(props: InvitationRowProps): ReactElement {
  const { invitation, position, jobRoleNames, resending, onResend, onWithdraw } = props
  const { name, email, state, inPlaceOf } = invitation
  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
      columnGap="$md"
      paddingVertical="$sm"
      borderTopWidth={1}
      borderColor="$divider"
    >
      <YStack flexGrow={1} flexShrink={1} flexBasis={220} gap={2}>
        <XStack flexWrap="wrap" alignItems="center" columnGap="$sm">
          <AppText bold size="large">
            {name ?? email}
          </AppText>
          <Pill {...STATES[state]} />
        </XStack>
        {name ? <AppText tone="quiet">{email}</AppText> : null}
        <AppText tone="quiet">{jobRoleNames.join(", ") || "No job role"}</AppText>
        {inPlaceOf ? <AppText tone="quiet">In place of their old address</AppText> : null}
        {state === "refused" && (
          <AppText tone="danger">
            That address does not accept email. Withdraw this, and invite the right one.
          </AppText>
        )}
      </YStack>
      <TapGuard content={position}>
        <XStack flexWrap="wrap">
          <Button
            compact
            kind="link"
            label="Resend"
            accessibilityLabel={`Resend to ${email}`}
            busy={resending}
            onPress={onResend}
          />
          <Button
            compact
            kind="link"
            label="Withdraw"
            accessibilityLabel={`Withdraw from ${email}`}
            onPress={onWithdraw}
          />
        </XStack>
      </TapGuard>
    </XStack>
  )
}
