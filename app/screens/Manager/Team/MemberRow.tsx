import { memo, type ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { CheckRow } from "@/components/Common/CheckRow"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import type { Member } from "@core/contract/members"
import { shownName } from "@core/rules/text"

function MemberPill({ member }: { member: Member }): ReactElement | null {
  if (!member.active) return <Pill tone="grey" label="Deactivated" />
  if (member.role === "manager") return <Pill tone="blue" label="Manager" />
  return member.jobRoles.length === 0 ? <Pill tone="yellow" label="New" /> : null
}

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
  const name = shownName(member.name)
  const press = (): void => onPress(member.userId)
  const pill = <MemberPill member={member} />
  return selected === undefined ? (
    <PersonRow name={name} trailing={pill} onPress={press}>
      <AppText tone="quiet">{jobRoles}</AppText>
    </PersonRow>
  ) : (
    <CheckRow
      label={name}
      hint={jobRoles}
      trailing={pill}
      checked={selected}
      disabled={!member.active}
      onChange={press}
    />
  )
})
