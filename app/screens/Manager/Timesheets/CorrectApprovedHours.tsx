import { type ReactElement, useState } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { refreshError } from "@/components/Common/queryState"
import { showToast } from "@/components/Common/Toasts"
import { useCorrectTimesheetMutation, useShiftTimesheetsQuery } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { MAX_PAGE_SIZE } from "@core/contract/common"
import type { Timesheet } from "@core/contract/timesheets"
import { formatMoney, formatRate, payFor } from "@core/rules/money"
import { counted, isolate } from "@core/rules/text"

function changeFor({ userName, shift, paidMinutes, payRate, pay, canCorrect }: Timesheet): string {
  const money = (amount: number): string => formatMoney(amount, shift.currency)
  const now = `${isolate(userName)}: ${money(pay)} at ${formatRate(payRate, shift.currency)}`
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
  const differing = (query.currentData?.items ?? []).filter(
    ({ status, payRate, shift }) => status === "approved" && payRate !== shift.payRate,
  )
  const correctable = differing.filter(({ canCorrect }) => canCorrect)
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
      <AppText>{differing.map(changeFor).join("\n")}</AppText>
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
