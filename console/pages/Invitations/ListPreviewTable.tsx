import { type ReactElement, useState } from "react"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Pill } from "@/components/Common/Pill"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import type { ListRow } from "@core/contract/invitations"

import { type Column, DataTable } from "../../components/DataTable"

const ROWS_AT_A_TIME = 200
const ORDER: ListRow["status"][] = ["problem", "ready", "known"]

function Outcome({ status, problem }: ListRow): ReactElement {
  if (status === "ready")
    return (
      <XStack>
        <Pill tone="green" label="Ready" />
      </XStack>
    )
  return (
    <AppText display="flex" minWidth={200} tone={status === "problem" ? "danger" : "quiet"}>
      {problem}
    </AppText>
  )
}

interface ListPreviewTableProps {
  rows: ListRow[]
}

/** How each row was read, with those that need mending first. */
export function ListPreviewTable({ rows }: ListPreviewTableProps): ReactElement {
  const roles = useTeamJobRoles().currentData?.items ?? []
  const [shown, setShown] = useState(ROWS_AT_A_TIME)
  const roleNames = (ids: string[]): string =>
    roles.flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(", ")
  const columns: Column<ListRow>[] = [
    { title: "Line", kind: "figure", cell: (row) => row.line },
    { title: "Name", kind: "name", cell: (row) => row.name ?? "No name" },
    { title: "Result", cell: (row) => <Outcome {...row} /> },
    { title: "Email", cell: (row) => row.email },
    { title: "Job roles", cell: (row) => roleNames(row.jobRoles) },
    { title: "Phone", cell: (row) => row.phone },
    { title: "Payroll ID", cell: (row) => row.payrollId },
  ]
  const ordered = ORDER.flatMap((status) => rows.filter((row) => row.status === status))
  return (
    <>
      <DataTable
        caption="How the list was read"
        columns={columns}
        rows={ordered.slice(0, shown)}
        keyOf={({ line }) => String(line)}
      />
      {rows.length > shown && (
        <Button
          compact
          kind="link"
          label={`Show more (${rows.length - shown} left)`}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  )
}
