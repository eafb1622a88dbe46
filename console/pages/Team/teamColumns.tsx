import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { CheckMark } from "@/components/Common/CheckMark"
import { Pill } from "@/components/Common/Pill"
import { Tappable } from "@/components/Common/Tappable"
import { jobRolesOf, memberPill } from "@/screens/Manager/Team/memberLines"
import type { Member } from "@core/contract/members"
import type { JobRole } from "@core/contract/orgs"
import { isolate } from "@core/rules/text"

import type { Column } from "../../components/DataTable"

interface TeamColumnOptions {
  roles: JobRole[]
  selected: ReadonlySet<string>
  onToggle: (userId: string) => void
  onOpen: (userId: string) => void
}

export function teamColumns({
  roles,
  selected,
  onToggle,
  onOpen,
}: TeamColumnOptions): Column<Member>[] {
  return [
    {
      title: "Name",
      kind: "name",
      cell: ({ userId, displayName, active }) => (
        <XStack alignItems="center" marginLeft={-10}>
          <Tappable
            role="checkbox"
            label={`Select ${isolate(displayName)}`}
            aria-checked={selected.has(userId)}
            disabled={!active}
            dimmed={!active}
            alignItems="center"
            justifyContent="center"
            onPress={() => onToggle(userId)}
          >
            <CheckMark checked={selected.has(userId)} />
          </Tappable>
          <Tappable flex={1} justifyContent="center" onPress={() => onOpen(userId)}>
            <AppText bold color="$link" textAlign="left">
              {displayName}
            </AppText>
          </Tappable>
        </XStack>
      ),
    },
    {
      title: "Job roles",
      cell: (member) => (
        <AppText maxWidth={220} minWidth={90}>
          {jobRolesOf(member, roles)}
        </AppText>
      ),
    },
    { title: "Payroll ID", cell: ({ payrollId }) => payrollId },
    {
      title: "Contact",
      cell: ({ email, phone }) => (
        <>
          {email}
          <span className="aside">{phone}</span>
        </>
      ),
    },
    {
      title: "Status",
      cell: (member) => (
        <XStack>
          <Pill {...(memberPill(member) ?? { tone: "green", label: "Staff" })} />
        </XStack>
      ),
    },
  ]
}
