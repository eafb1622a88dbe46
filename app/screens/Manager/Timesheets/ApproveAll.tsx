import { type ReactElement, useState } from "react"
import CheckCheck from "lucide-react-native/icons/check-check"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { flagPhrases, whoseHours } from "@/components/Timesheets/timesheetWords"
import { useApproveTimesheetsMutation } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import type { Page } from "@core/contract/common"
import { type BulkApproval, MAX_APPROVALS, type Timesheet } from "@core/contract/timesheets"
import { formatMoney } from "@core/rules/money"
import { counted } from "@core/rules/text"
import { formatMinutes } from "@core/rules/time"

const CAUSES: Record<BulkApproval["causes"][string], string> = {
  flagged: "Now has a flag",
  changed: "Changed since you saw it",
  ownHours: "Another manager reviews your own hours",
  notFound: "No longer there",
}

const MAX_NAMED = 50

function listed(lines: string[]): string {
  const rest = lines.length > MAX_NAMED ? [`and ${lines.length - MAX_NAMED} more`] : []
  return [...lines.slice(0, MAX_NAMED), ...rest].join("\n")
}

function isRoutine({ canReview, flags }: Timesheet): boolean {
  return canReview && flags.length === 0
}

function whyLeft(timesheet: Timesheet): string {
  return `${whoseHours(timesheet)}: ${timesheet.canReview ? flagPhrases(timesheet).join(". ") : CAUSES.ownHours}`
}

interface ApproveAllProps {
  /** Whether to show the button. What it has skipped stays on show either way. */
  offered: boolean
  compact?: boolean
  /** Reads a page of the waiting timesheets, so that those not yet scrolled to are taken too. */
  readPage: (cursor: string | undefined) => Promise<Page<Timesheet>>
  onApproved?: (timesheets: Timesheet[]) => void
}

/** Approves every waiting timesheet with no flag, at the versions that its question added up. */
export function ApproveAll({
  offered,
  compact,
  readPage,
  onApproved,
}: ApproveAllProps): ReactElement {
  const { orgId, currency } = useMembership()
  const offline = useIsOffline()
  const [approveTimesheets] = useApproveTimesheetsMutation()
  const [waiting, setWaiting] = useState<Timesheet[]>()
  const [skipped, setSkipped] = useState<string[]>([])
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<unknown>()
  const routine = waiting?.filter(isRoutine) ?? []
  const left = waiting?.filter((timesheet) => !isRoutine(timesheet)).map(whyLeft) ?? []

  function run(step: () => Promise<void>): void {
    setBusy(true)
    setError(undefined)
    void step()
      .catch(setError)
      .finally(() => setBusy(false))
  }

  async function open(): Promise<void> {
    const all: Timesheet[] = []
    let cursor: string | undefined
    do {
      const page = await readPage(cursor)
      all.push(...page.items)
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    setSkipped([])
    setWaiting(all)
  }

  async function approve(): Promise<void> {
    const causes: BulkApproval["causes"] = {}
    for (let first = 0; first < routine.length; first += MAX_APPROVALS) {
      const sheets = routine
        .slice(first, first + MAX_APPROVALS)
        .map(({ id, version }) => ({ id, version }))
      const reply = await approveTimesheets({ params: { id: orgId }, body: { sheets } }).unwrap()
      Object.assign(causes, reply.causes)
    }
    const approved = routine.filter(({ id }) => !causes[id])
    const refused = routine.flatMap((timesheet) => {
      const cause = causes[timesheet.id]
      return cause ? [`${whoseHours(timesheet)}: ${CAUSES[cause]}`] : []
    })
    setSkipped([...refused, ...left])
    setWaiting(undefined)
    onApproved?.(approved)
    if (approved.length > 0) showToast(`Approved ${counted(approved.length, "timesheet")}`)
  }

  const total = (key: "paidMinutes" | "pay"): number =>
    routine.reduce((sum, timesheet) => sum + timesheet[key], 0)
  return (
    <>
      {offered && (
        <Button
          kind="secondary"
          compact={compact}
          icon={CheckCheck}
          label="Approve all"
          busy={busy && !waiting}
          disabled={offline}
          onPress={() => run(open)}
        />
      )}
      {!waiting && <FailureNotice error={error} onDismiss={() => setError(undefined)} />}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          title={`Skipped ${counted(skipped.length, "timesheet")}`}
          message={listed(skipped)}
          onDismiss={() => setSkipped([])}
        />
      )}
      {waiting && (
        <ConfirmSheet
          open
          title="Approve all with no flag"
          message={
            routine.length > 0
              ? `They come to ${formatMinutes(total("paidMinutes"))} and ${formatMoney(total("pay"), currency)}.`
              : "There is nothing that can be approved without a look."
          }
          confirmLabel={`Approve ${counted(routine.length, "timesheet")}`}
          busy={busy}
          disabled={offline || routine.length === 0}
          error={error}
          onConfirm={() => run(approve)}
          onClose={() => setWaiting(undefined)}
        >
          {left.length > 0 && (
            <>
              <AppText bold>Left for you to look at</AppText>
              <AppText>{listed(left)}</AppText>
            </>
          )}
        </ConfirmSheet>
      )}
    </>
  )
}
