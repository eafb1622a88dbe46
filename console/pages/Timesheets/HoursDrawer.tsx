import { type ReactElement, useState } from "react"

import { CorrectionPanel } from "@/screens/Manager/Timesheets/CorrectionPanel"
import { EnterHoursPanel } from "@/screens/Manager/Timesheets/EnterHoursPanel"
import { TimesheetPanel } from "@/screens/Manager/Timesheets/TimesheetPanel"
import type { BookedHours } from "@core/contract/timesheets"

import { Drawer } from "../../components/Drawer"
import { useReturnFocus } from "../../components/useReturnFocus"
import { marginQuestion } from "../../services/marginQuestion"
import { useChargeRateQuery } from "../../services/payrollApi"

export interface OpenHours {
  row: BookedHours
  /** Absent when its hours are to be entered. */
  timesheetId?: string
}

interface HoursDrawerProps extends OpenHours {
  onClose: () => void
}

/** The phone's own pages for one person's hours. They keep typed text by themselves. */
export function HoursDrawer({
  row: { bookingId, shift },
  timesheetId,
  onClose,
}: HoursDrawerProps): ReactElement {
  useReturnFocus()
  const [correcting, setCorrecting] = useState(false)
  const { currentData: rates } = useChargeRateQuery(
    { params: { id: shift.id } },
    { skip: !timesheetId },
  )
  if (!timesheetId) {
    return (
      <Drawer title="Enter hours" onClose={onClose}>
        <EnterHoursPanel bookingId={bookingId} onDone={onClose} />
      </Drawer>
    )
  }
  const back = (): void => setCorrecting(false)
  return (
    <Drawer
      title={correcting ? "Correct hours" : "Review hours"}
      onClose={correcting ? back : onClose}
    >
      {correcting ? (
        <CorrectionPanel
          timesheetId={timesheetId}
          askAboutRate={(payRate) => marginQuestion(payRate, rates?.chargeRate, shift.currency)}
          onDone={back}
        />
      ) : (
        <TimesheetPanel timesheetId={timesheetId} onCorrect={() => setCorrecting(true)} />
      )}
    </Drawer>
  )
}
