import { type ReactElement, useState } from "react"
import Send from "lucide-react-native/icons/send"

import { MonthCalendar } from "@/components/Calendar/MonthCalendar"
import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Sheet } from "@/components/Common/Sheet"
import { TapGuard } from "@/components/Common/TapGuard"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useCopyShiftsMutation } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayName, localTimes, monthOf } from "@/utils/dates"
import { toggled } from "@/utils/toggled"
import type { Shift } from "@core/contract/shifts"
import { counted } from "@core/rules/text"

import { SkippedNotice } from "../Drafts/SkippedNotice"
import { useSendAll } from "../Drafts/useSendAll"

interface CopyShiftSheetProps {
  shift: Shift
  onClose: () => void
}

/** Copies a shift to chosen dates as drafts, and then offers to send them. */
export function CopyShiftSheet({ shift, onClose }: CopyShiftSheetProps): ReactElement {
  const offline = useIsOffline()
  const { today } = useOrgClock()
  const [month, setMonth] = useState(monthOf(shift.date > today ? shift.date : today))
  const [dates, setDates] = useState<string[]>([])
  const [copyShifts, copying] = useCopyShiftsMutation()
  const sending = useSendAll(shift.orgId)
  const drafts = copying.data?.items

  const copy = (): void =>
    void copyShifts({ params: { id: shift.orgId }, body: { shiftIds: [shift.id], dates } })
  const send = (ids: string[]): void =>
    void sending.sendAll(ids).then((isDone) => isDone && onClose())

  const footer = drafts ? (
    <>
      <FailureNotice error={sending.error} />
      <Button
        icon={Send}
        label="Send all"
        busy={sending.busy}
        disabled={offline}
        onPress={() => send(drafts.map(({ id }) => id))}
      />
      <Button kind="link" label="Keep as drafts" onPress={onClose} />
    </>
  ) : (
    <>
      <FailureNotice error={copying.error} />
      <Button
        label={dates.length > 0 ? `Copy to ${counted(dates.length, "date")}` : "Choose dates"}
        busy={copying.isLoading}
        disabled={offline || dates.length === 0}
        onPress={copy}
      />
    </>
  )

  return (
    <Sheet
      open
      title={drafts ? `${counted(drafts.length, "draft")} made` : "Copy to other dates"}
      onClose={onClose}
      footer={
        <TapGuard gap="$sm" content={drafts ? "send" : "copy"}>
          {footer}
          <OfflineNote to="do this" />
        </TapGuard>
      }
    >
      <AppText size="large">
        {shift.title}, {localTimes(shift)}
        {drafts ? `, on ${drafts.map(({ date }) => dayName(date, today)).join(", ")}` : null}
      </AppText>
      {drafts ? (
        <>
          <SkippedNotice skipped={[...(copying.data?.skipped ?? []), ...sending.skipped]} />
          <AppText tone="quiet">
            Send all offers each of them to everyone in {shift.jobRoleName}.
          </AppText>
        </>
      ) : (
        <MonthCalendar
          inSheet
          month={month}
          today={today}
          earliest={today}
          chosen={dates}
          shiftDates={[shift.date]}
          onMonthChange={setMonth}
          onChoose={(date) => setDates(toggled(dates, date))}
        />
      )}
    </Sheet>
  )
}
