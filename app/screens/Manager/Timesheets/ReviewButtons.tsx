import type { ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Columns } from "@/components/Forms/Columns"
import { whoseHours } from "@/components/Timesheets/timesheetWords"
import type { Timesheet } from "@core/contract/timesheets"

interface ReviewButtonsProps {
  timesheet: Timesheet
  busy: boolean
  disabled: boolean
  onApprove: () => void
  onReturn: () => void
}

export function ReviewButtons({
  timesheet,
  busy,
  disabled,
  onApprove,
  onReturn,
}: ReviewButtonsProps): ReactElement {
  if (!timesheet.canReview)
    return <AppText tone="quiet">Another manager reviews your own hours.</AppText>
  const about = whoseHours(timesheet)
  return (
    <Columns>
      {timesheet.status === "submitted" && (
        <Button
          kind="secondary"
          label="Return"
          accessibilityLabel={`Return: ${about}`}
          disabled={disabled || busy}
          onPress={onReturn}
        />
      )}
      <Button
        kind="accept"
        label="Approve"
        accessibilityLabel={`Approve: ${about}`}
        busy={busy}
        disabled={disabled}
        onPress={onApprove}
      />
    </Columns>
  )
}
