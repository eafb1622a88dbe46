import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { Chip } from "@/components/Common/Chip"
import { Notice } from "@/components/Common/Notice"
import { toggled } from "@/utils/toggled"
import type { JobRole } from "@core/contract/orgs"

interface JobRoleChipsProps {
  roles: JobRole[]
  chosen: readonly string[]
  /** Roles already held, which are listed even when archived. */
  held?: readonly string[]
  disabled?: boolean
  onChange: (chosen: string[]) => void
  onOpenConsole: () => void
}

export function JobRoleChips({
  roles,
  chosen,
  held = [],
  disabled,
  onChange,
  onOpenConsole,
}: JobRoleChipsProps): ReactElement {
  const offered = roles.filter(({ id, archived }) => !archived || held.includes(id))
  if (offered.length === 0) {
    return (
      <Notice
        message="There are no job roles yet. Add them, with their pay rates, in the web app."
        action={{ label: "Open the web app", onPress: onOpenConsole }}
      />
    )
  }
  return (
    <XStack role="group" aria-label="Job roles" flexWrap="wrap" gap="$sm">
      {offered.map(({ id, name, archived }) => (
        <Chip
          key={id}
          label={archived ? `${name} (archived)` : name}
          selected={chosen.includes(id)}
          disabled={disabled}
          onPress={() => onChange(toggled(chosen, id))}
        />
      ))}
    </XStack>
  )
}
