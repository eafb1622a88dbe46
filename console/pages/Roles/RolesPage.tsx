import { type ReactElement, useState } from "react"
import Plus from "lucide-react-native/icons/plus"
import Tags from "lucide-react-native/icons/tags"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Pill } from "@/components/Common/Pill"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage } from "@/components/Common/StateMessage"
import { showToast } from "@/components/Common/Toasts"
import { useMembership } from "@/services/hooks/useMembership"
import type { RatedRole } from "@core/contract/payroll"
import { formatRate } from "@core/rules/money"

import { type Column, DataTable } from "../../components/DataTable"
import { useEditJobRoleMutation } from "../../services/payrollApi"
import { useRatedRoles } from "../../services/useRatedRoles"
import { RoleForm } from "./RoleForm"

function inUseFirst(a: RatedRole, b: RatedRole): number {
  return Number(a.archived) - Number(b.archived) || a.name.localeCompare(b.name)
}

export function RolesPage(): ReactElement {
  const { currency } = useMembership()
  const roles = useRatedRoles()
  const [editJobRole, archiving] = useEditJobRoleMutation()
  const [form, setForm] = useState<{ role?: RatedRole }>()

  async function toggleArchived({ id, name, archived }: RatedRole): Promise<void> {
    const { error } = await editJobRole({ params: { id }, body: { archived: !archived } })
    if (!error) showToast(`${name} ${archived ? "restored" : "archived"}`)
  }

  function action(label: string, role: RatedRole, onPress: () => void): ReactElement {
    return (
      <Button
        compact
        kind="link"
        label={label}
        accessibilityLabel={`${label} ${role.name}`}
        onPress={onPress}
      />
    )
  }

  const columns: Column<RatedRole>[] = [
    { title: "Role", kind: "name", cell: (role) => role.name },
    {
      title: "Pay rate",
      kind: "figure",
      cell: (role) => formatRate(role.defaultPayRate, currency),
    },
    {
      title: "Charge rate",
      kind: "figure",
      cell: ({ chargeRate }) =>
        chargeRate === null ? "Not set" : formatRate(chargeRate, currency),
    },
    {
      title: "Status",
      cell: ({ archived }) => (
        <XStack>
          <Pill tone={archived ? "grey" : "green"} label={archived ? "Archived" : "In use"} />
        </XStack>
      ),
    },
    {
      title: "Actions",
      kind: "figure",
      cell: (role) => (
        <XStack justifyContent="flex-end">
          {action("Edit", role, () => setForm({ role }))}
          {action(role.archived ? "Restore" : "Archive", role, () => void toggleArchived(role))}
        </XStack>
      ),
    },
  ]

  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$lg">
        <AppText tone="quiet" maxWidth={560}>
          New shifts take these rates, and keep them when you change them here. An archived role
          gets no new shifts; those it has stay as they are.
        </AppText>
        <Button compact icon={Plus} label="Add role" onPress={() => setForm({})} />
      </XStack>
      <FailureNotice error={archiving.error} onDismiss={archiving.reset} />
      <QueryView query={roles}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              icon={Tags}
              title="No job roles yet"
              hint="Add one for each kind of work that you offer, such as Waiter or Driver."
            />
          ) : (
            <DataTable
              caption="Job roles"
              columns={columns}
              rows={[...items].sort(inUseFirst)}
              keyOf={(role) => role.id}
            />
          )
        }
      </QueryView>
      {form && <RoleForm role={form.role} onClose={() => setForm(undefined)} />}
    </>
  )
}
