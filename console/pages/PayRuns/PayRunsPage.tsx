import { type ReactElement, useState } from "react"
import Banknote from "lucide-react-native/icons/banknote"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Heading } from "@/components/Common/Heading"
import { showToast } from "@/components/Common/Toasts"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { rowsOf } from "@/utils/pages"
import {
  type PayrollFile,
  payrollRoutes,
  type PayRun,
  payRunFilename,
} from "@core/contract/payroll"
import { fillPath } from "@core/contract/route"
import { formatMoney } from "@core/rules/money"
import { isolate } from "@core/rules/text"
import { dateIn, formatDate } from "@core/rules/time"

import type { Column } from "../../components/DataTable"
import { PagedTable } from "../../components/PagedTable"
import { usePayRunPagesInfiniteQuery, useReopenPayRunMutation } from "../../services/payrollApi"
import { useDownloads } from "../Reports/useDownloads"
import { NextRunPanel } from "./NextRunPanel"
import { contentsOf, periodName } from "./payRunWords"

const FILES = [
  { file: "hours", label: "Hours" },
  { file: "people", label: "Per person" },
] as const

function fileOf(run: PayRun, file: PayrollFile): { path: string; filename: string } {
  const { path } =
    file === "hours" ? payrollRoutes.exportPayRunHours : payrollRoutes.exportPayRunPeople
  return { path: fillPath(path, { id: run.id }), filename: payRunFilename(file, run) }
}

function ReopenSheet({ run, onClose }: { run: PayRun; onClose: () => void }): ReactElement {
  const offline = useIsOffline()
  const [reopenPayRun, reopening] = useReopenPayRunMutation()

  async function reopen(): Promise<void> {
    if ((await reopenPayRun({ params: { id: run.id } })).error) return
    onClose()
    showToast(`Reopened pay run ${run.number}`)
  }

  return (
    <ConfirmSheet
      open
      danger
      title={`Reopen pay run ${run.number}?`}
      message="Its file is withdrawn, and all of its hours go into the next run that you close. If you have already paid it, leave it closed: corrections and late hours reach the next run by themselves."
      confirmLabel="Reopen it"
      busy={reopening.isLoading}
      disabled={offline}
      error={reopening.error}
      onConfirm={() => void reopen()}
      onClose={onClose}
    />
  )
}

export function PayRunsPage(): ReactElement {
  const { orgId, currency, timezone } = useMembership()
  const query = usePayRunPagesInfiniteQuery({ params: { id: orgId } })
  const { formatPicker, buttonFor, failureNotice } = useDownloads()
  const [reopening, setReopening] = useState<PayRun>()
  const [latest] = rowsOf(query.currentData)

  function actionsFor(run: PayRun): ReactElement {
    return (
      <XStack flexWrap="wrap">
        {FILES.map(({ file, label }) => (
          <XStack key={file}>
            {buttonFor({
              kind: "link",
              label,
              accessibilityLabel: `${label}: download for pay run ${run.number}`,
              ...fileOf(run, file),
            })}
          </XStack>
        ))}
        {run === latest && (
          <Button
            compact
            kind="link"
            label="Reopen"
            accessibilityLabel={`Reopen pay run ${run.number}`}
            onPress={() => setReopening(run)}
          />
        )}
      </XStack>
    )
  }

  const columns: Column<PayRun>[] = [
    {
      title: "Pay run",
      kind: "name",
      cell: (run) => (
        <>
          {run.number}. {periodName(run)}{" "}
          <span className="aside">
            Closed by {isolate(run.closedByName)} on {formatDate(dateIn(run.closedAt, timezone))}
          </span>
        </>
      ),
    },
    { title: "Holds", cell: (run) => <AppText maxWidth={220}>{contentsOf(run)}</AppText> },
    { title: "Pay", kind: "figure", cell: (run) => formatMoney(run.pay, currency) },
    { title: "Files", cell: actionsFor },
  ]

  return (
    <>
      {latest && (
        <section aria-label="Latest pay run" className="summary">
          <Heading>
            Latest: pay run {latest.number}, {formatMoney(latest.pay, currency)}
          </Heading>
          <XStack flexWrap="wrap" alignItems="flex-end" gap="$md">
            {formatPicker}
            <XStack flexWrap="wrap" flexShrink={1} gap="$md">
              {buttonFor({ ...fileOf(latest, "hours"), kind: "primary", label: "Download CSV" })}
              {buttonFor({
                ...fileOf(latest, "people"),
                kind: "secondary",
                label: "One row per person",
              })}
            </XStack>
          </XStack>
        </section>
      )}
      {failureNotice}
      {query.currentData && <NextRunPanel key={latest?.id} isFirst={!latest} />}
      <Heading>Closed pay runs</Heading>
      <PagedTable
        caption="Closed pay runs"
        query={query}
        columns={columns}
        keyOf={(run) => run.id}
        empty={{
          icon: Banknote,
          title: "No pay runs yet",
          hint: "Close one to get a file that pays every approved hour exactly once.",
        }}
      />
      {reopening && <ReopenSheet run={reopening} onClose={() => setReopening(undefined)} />}
    </>
  )
}
