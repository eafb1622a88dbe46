import { type ReactElement, useState } from "react"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { CheckRow } from "@/components/Common/CheckRow"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { refreshError } from "@/components/Common/queryState"
import { showToast } from "@/components/Common/Toasts"
import { useCorrectTimesheetMutation, useShiftTimesheetsQuery } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { toggled } from "@/utils/toggled"
import { MAX_PAGE_SIZE } from "@core/contract/common"
import type { Timesheet } from "@core/contract/timesheets"
import { formatMoney, formatRate, payFor } from "@core/rules/money"
import { counted } from "@core/rules/text"

function changeFor({ shift, paidMinutes, payRate, pay, canCorrect }: Timesheet): string {
  const money = (amount: number): string => formatMoney(amount, shift.currency)
  const now = `${money(pay)} at ${formatRate(payRate, shift.currency)}`
  return canCorrect
    ? `${now} becomes ${money(payFor(paidMinutes, shift.payRate))}`
    : `${now}. Another manager must correct your own hours`
}

interface CorrectApprovedHoursProps {
  shiftId: string
  /** Why the shift's rate was changed. Each correction carries it. */
  reason?: string | undefined
  onDone?: () => void
}

/** Offers to bring a shift's approved hours to its rate. Draws nothing when none differ. */
export function CorrectApprovedHours({
  shiftId,
  reason = "To match the shift's rate",
  onDone,
}: CorrectApprovedHoursProps): ReactElement | null {
  const offline = useIsOffline()
  const query = useShiftTimesheetsQuery({
    params: { id: shiftId },
    query: { limit: MAX_PAGE_SIZE },
  })
  const [correct] = useCorrectTimesheetMutation()
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<unknown>()
  // Someone may have been given a rate of their own on purpose.
  const [unticked, setUnticked] = useState<string[]>([])
  const differing = (query.currentData?.items ?? []).filter(
    ({ status, payRate, shift }) => status === "approved" && payRate !== shift.payRate,
  )
  const correctable = differing.filter(({ id, canCorrect }) => canCorrect && !unticked.includes(id))
  const shift = differing[0]?.shift
  if (!shift) return <FailureNotice error={refreshError(query)} onRetry={query.refetch} />

  async function correctAll(payRate: number): Promise<void> {
    setBusy(true)
    setError(undefined)
    try {
      for (const { id } of correctable)
        await correct({ params: { id }, body: { payRate, reason } }).unwrap()
      onDone?.()
      showToast(`Corrected ${counted(correctable.length, "timesheet")}`)
    } catch (failure) {
      setError(failure)
    }
    setBusy(false)
  }

  const rate = formatRate(shift.payRate, shift.currency)
  return (
    <YStack gap="$md">
      <Notice
        tone="warning"
        title={`${counted(differing.length, "approved timesheet is", "approved timesheets are")} not at ${rate}`}
        message="Approved hours keep their rate until they are corrected."
      />
      <YStack>
        {differing.map((timesheet) => (
          <CheckRow
            key={timesheet.id}
            label={timesheet.userName}
            hint={changeFor(timesheet)}
            checked={correctable.includes(timesheet)}
            disabled={busy || !timesheet.canCorrect}
            onChange={() => setUnticked(toggled(unticked, timesheet.id))}
          />
        ))}
      </YStack>
      <FailureNotice error={error} />
      {correctable.length > 0 && (
        <Button
          label={`Correct to ${rate}`}
          busy={busy}
          disabled={offline}
          onPress={() => void correctAll(shift.payRate)}
        />
      )}
    </YStack>
  )
}
