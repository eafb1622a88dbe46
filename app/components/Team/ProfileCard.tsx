import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import { RowGroup } from "@/components/Common/RowGroup"
import { textLength } from "@/tamagui.config"
import { effectiveRoleLabel } from "@/utils/effectiveRoleLabel"
import type { MemberStatus } from "@core/rules/permissions"

interface ProfileCardProps {
  name: string
  /** A quiet line under the name. */
  note?: string
  membership: MemberStatus
  /** The rows under the name. */
  children: ReactNode
}

export function ProfileCard({ name, note, membership, children }: ProfileCardProps): ReactElement {
  return (
    <RowGroup ground="sunken">
      <XStack flexWrap="wrap" alignItems="center" gap="$lg" paddingVertical="$lg">
        <Initials name={name} size={72} />
        <YStack flexGrow={1} flexShrink={1} flexBasis={textLength(140)} gap={6}>
          <Heading size="large">{name}</Heading>
          {note ? <AppText tone="quiet">{note}</AppText> : null}
          <Pill label={effectiveRoleLabel(membership)} tone={membership.active ? "blue" : "grey"} />
        </YStack>
      </XStack>
      {children}
    </RowGroup>
  )
}
