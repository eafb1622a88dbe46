import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { Sheet } from "@/components/Common/Sheet"
import type { MemberFilter } from "@core/contract/members"
import type { JobRole } from "@core/contract/orgs"

export interface TeamFilter {
  show: MemberFilter
  jobRoleId?: string
}

export const FILTER_LABELS: Record<MemberFilter, string> = {
  all: "Everyone",
  active: "Active",
  newcomers: "No job role",
  managers: "Managers",
  deactivated: "Deactivated",
}

interface TeamFilterSheetProps {
  open: boolean
  filter: TeamFilter
  roles: JobRole[]
  onChange: (filter: TeamFilter) => void
  onClose: () => void
}

export function TeamFilterSheet({
  open,
  filter,
  roles,
  onChange,
  onClose,
}: TeamFilterSheetProps): ReactElement {
  return (
    <Sheet
      open={open}
      title="Filter the team"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ChoiceChips
        label="Show"
        options={Object.entries(FILTER_LABELS).map(([value, label]) => ({
          value: value as MemberFilter,
          label,
        }))}
        value={filter.show}
        onChange={(show) => onChange(show === "newcomers" ? { show } : { ...filter, show })}
      />
      {roles.length > 0 && filter.show !== "newcomers" && (
        <ChoiceChips<string | undefined>
          label="Job role"
          options={[
            { value: undefined, label: "Any" },
            ...roles.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.jobRoleId}
          onChange={(jobRoleId) => onChange({ ...filter, jobRoleId })}
        />
      )}
    </Sheet>
  )
}
