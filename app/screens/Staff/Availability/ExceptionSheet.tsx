import { type ReactElement, useState } from "react"

import { MonthCalendar } from "@/components/Calendar/MonthCalendar"
import { Button } from "@/components/Common/Button"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Sheet } from "@/components/Common/Sheet"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useEditAvailabilityMutation } from "@/services/api/availabilityApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { monthOf } from "@/utils/dates"
import { toggled } from "@/utils/toggled"
import { counted } from "@core/rules/text"

const CHOICES = [
  { value: false, label: "Unavailable" },
  { value: true, label: "Available" },
]

interface ExceptionSheetProps {
  open: boolean
  today: string
  onClose: () => void
}

export function ExceptionSheet({ open, today, onClose }: ExceptionSheetProps): ReactElement {
  const { orgId } = useMembership()
  const offline = useIsOffline()
  const [month, setMonth] = useState(monthOf(today))
  const [dates, setDates] = useState<string[]>([])
  const [available, setAvailable] = useState(false)
  const [edit, editing] = useEditAvailabilityMutation()

  async function save(): Promise<void> {
    const exceptions = dates.map((date) => ({ date, available }))
    const { data } = await edit({ params: { id: orgId }, body: { exceptions } })
    if (!data) return
    setDates([])
    onClose()
  }

  return (
    <Sheet
      open={open}
      title="Add dates"
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={editing.error} />
          <Button
            label={
              dates.length > 0 ? `Save ${counted(dates.length, "date")}` : "Pick dates to save"
            }
            busy={editing.isLoading}
            disabled={offline || dates.length === 0}
            onPress={() => void save()}
          />
          <OfflineNote to="save" />
        </>
      }
    >
      <ChoiceChips
        label="On these dates I am"
        options={CHOICES}
        value={available}
        onChange={setAvailable}
      />
      <MonthCalendar
        inSheet
        month={month}
        today={today}
        earliest={today}
        chosen={dates}
        onMonthChange={setMonth}
        onChoose={(date) => setDates(toggled(dates, date))}
      />
    </Sheet>
  )
}
