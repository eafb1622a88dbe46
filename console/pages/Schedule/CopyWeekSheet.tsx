import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { showToast } from "@/components/Common/Toasts"
import { useCopyShiftsMutation } from "@/services/api/shiftsApi"
import { useMembership } from "@/services/hooks/useMembership"
import type { SkippedShift } from "@core/contract/shifts"
import { counted } from "@core/rules/text"
import { addDays, formatDay } from "@core/rules/time"

export const DAYS_IN_WEEK = 7

interface CopyWeekSheetProps {
  /** The Monday of the week that is copied. */
  from: string
  shiftIds: string[]
  onCopied: (skipped: SkippedShift[]) => void
  onClose: () => void
}

export function CopyWeekSheet({
  from,
  shiftIds,
  onCopied,
  onClose,
}: CopyWeekSheetProps): ReactElement {
  const { orgId } = useMembership()
  const [copyShifts, copying] = useCopyShiftsMutation()
  const shifts = counted(shiftIds.length, "shift")

  async function copy(): Promise<void> {
    const body = { shiftIds, days: DAYS_IN_WEEK, skipExisting: true }
    const { data } = await copyShifts({ params: { id: orgId }, body })
    if (!data) return
    const existing = shiftIds.length - data.items.length - data.skipped.length
    const made = `${counted(data.items.length, "draft")} made`
    showToast(existing > 0 ? `${made}. That week already had the other ${existing}.` : made)
    onCopied(data.skipped)
  }

  return (
    <ConfirmSheet
      open
      title={`Copy ${shifts} to next week?`}
      message={`They become drafts in the week of ${formatDay(addDays(from, DAYS_IN_WEEK))}, at the same times and with nobody booked. Any that the week already has are left out. Staff see nothing until you send them.`}
      confirmLabel={`Copy ${shifts}`}
      busy={copying.isLoading}
      error={copying.error}
      onConfirm={() => void copy()}
      onClose={onClose}
    />
  )
}
