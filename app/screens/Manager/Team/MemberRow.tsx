import { memo, type ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { CheckRow } from "@/components/Common/CheckRow"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import type { Member } from "@core/contract/members"

import { hasNamesake, memberPill } from "./memberLines"

interface MemberRowProps {
  member: Member
  jobRoles: string
  /** Undefined outside selection. */
  selected: boolean | undefined
  onPress: (userId: string) => void
}

/** Memoised, so that ticking one person in a long list draws one row. */
export const MemberRow = memo(function MemberRow({
  member,
  jobRoles,
  selected,
  onPress,
}: MemberRowProps): ReactElement {
  const name = member.displayName
  const press = (): void => onPress(member.userId)
  const status = memberPill(member)
  const pill = status && <Pill {...status} />
  // Only managers see this list, so it can tell namesakes apart by their address.
  const lines = hasNamesake(member) ? `${jobRoles}\n${member.email}` : jobRoles
  return selected === undefined ? (
    <PersonRow name={name} trailing={pill} onPress={press}>
      <AppText tone="quiet">{lines}</AppText>
    </PersonRow>
  ) : (
    <CheckRow
      label={name}
      hint={lines}
      trailing={pill}
      checked={selected}
      disabled={!member.active}
      onChange={press}
    />
  )
})
