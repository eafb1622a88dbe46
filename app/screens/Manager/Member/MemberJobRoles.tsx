import { type ReactElement, type ReactNode, useState } from "react"

import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { QueryView } from "@/components/Common/QueryView"
import { Section } from "@/components/Common/Section"
import { showToast } from "@/components/Common/Toasts"
import { JobRoleChips } from "@/components/Team/JobRoleChips"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import type { Member, MemberSummary } from "@core/contract/members"
import { counted, isolate } from "@core/rules/text"

import { useEditMember } from "./useEditMember"

/** What taking these job roles away would do to the person's work, or null if it affects none. */
function removalWarning(removed: string[], summary: MemberSummary | undefined): string | null {
  if (removed.length === 0) return null
  if (!summary)
    return "Any open offers in that role are withdrawn, and they are told. Booked shifts stay."
  const affected = summary.byJobRole.filter(({ jobRoleId }) => removed.includes(jobRoleId))
  const offers = affected.reduce((sum, role) => sum + role.offers, 0)
  const bookings = affected.reduce((sum, role) => sum + role.bookings, 0)
  if (offers + bookings === 0) return null
  return [
    offers > 0 && `This withdraws ${counted(offers, "open offer")}.`,
    bookings > 0 && `They stay booked on ${counted(bookings, "shift")}, unless you take them off.`,
    "They will be told.",
  ]
    .filter(Boolean)
    .join(" ")
}

interface MemberJobRolesProps {
  member: Member
  summary: MemberSummary | undefined
  guard: (unsaved: boolean) => ReactNode
}

export function MemberJobRoles({ member, summary, guard }: MemberJobRolesProps): ReactElement {
  const { openConsole } = useHandOff()
  const roles = useTeamJobRoles()
  const { save, busy, error, reset } = useEditMember(member)
  // Only the chips that were tapped are kept, so another manager's change shows and survives.
  const [tapped, setTapped] = useState({ on: [] as string[], off: [] as string[] })
  const [asking, setAsking] = useState(false)
  const held = member.jobRoles
  const added = tapped.on.filter((id) => !held.includes(id))
  const removed = tapped.off.filter((id) => held.includes(id))
  const changed = member.active && added.length + removed.length > 0
  const warning = removalWarning(removed, summary)

  function choose(chosen: string[]): void {
    setTapped({
      on: chosen.filter((id) => !held.includes(id)),
      off: held.filter((id) => !chosen.includes(id)),
    })
  }

  async function confirm(): Promise<void> {
    if (!(await save({ addJobRoles: added, removeJobRoles: removed }))) return
    setAsking(false)
    setTapped({ on: [], off: [] })
    showToast("Job roles saved")
  }

  function keep(): void {
    setAsking(false)
    reset()
  }

  const removedNames = (roles.currentData?.items ?? [])
    .filter(({ id }) => removed.includes(id))
    .map(({ name }) => name)
  const isAsking = asking && warning !== null
  return (
    <Section title="Job roles">
      <QueryView query={roles}>
        {({ items }) => (
          <JobRoleChips
            roles={items}
            chosen={changed ? [...held.filter((id) => !removed.includes(id)), ...added] : held}
            held={[...held, ...added]}
            disabled={!member.active || busy}
            onChange={choose}
            onOpenConsole={openConsole}
          />
        )}
      </QueryView>
      {!isAsking && <FailureNotice error={error} />}
      {changed && (
        <Button
          label="Save job roles"
          busy={busy}
          onPress={() => (warning ? setAsking(true) : void confirm())}
        />
      )}
      <ConfirmSheet
        danger
        open={isAsking}
        title={`Remove ${removedNames.join(", ")} from ${isolate(member.displayName)}?`}
        message={warning ?? ""}
        confirmLabel="Remove"
        busy={busy}
        error={error}
        onConfirm={() => void confirm()}
        onClose={keep}
      />
      {guard(changed)}
    </Section>
  )
}
