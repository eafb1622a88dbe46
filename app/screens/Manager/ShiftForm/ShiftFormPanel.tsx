import { type ReactElement, useState } from "react"
import Briefcase from "lucide-react-native/icons/briefcase"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"
import { QueryGate } from "@/components/Forms/QueryGate"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { useManagedShift } from "@/services/offline/savedWork"
import type { Shift } from "@core/contract/shifts"
import { formatRate } from "@core/rules/money"

import { CorrectApprovedHours } from "../Timesheets/CorrectApprovedHours"
import type { RateCheck } from "./saveQuestions"
import { ShiftForm } from "./ShiftForm"
import { shiftTextsOf } from "./shiftSchema"
import type { SaveOptions } from "./useSaveShift"

interface ShiftFormPanelProps {
  /** Absent for a new shift. */
  shiftId?: string
  initialDate?: string
  checkRate?: RateCheck
  onSaved: (shift: Shift) => void
}

function WithRoles({
  shift,
  ...form
}: Omit<ShiftFormPanelProps, "onSaved"> & Pick<SaveOptions, "shift" | "onSaved">): ReactElement {
  const { openConsole } = useHandOff()
  const page = { title: shift ? "Edit shift" : "New shift" }
  return (
    <QueryGate query={useTeamJobRoles()} {...page}>
      {({ items }) => {
        const roles = items.filter(({ id, archived }) => !archived || id === shift?.jobRoleId)
        if (roles.length === 0) {
          return (
            <Page {...page}>
              <StateMessage
                icon={Briefcase}
                title="Add a job role first"
                hint="Every shift is for one role. Roles and their rates are set in the web app."
                action={{ label: "Open the web app", onPress: openConsole }}
              />
            </Page>
          )
        }
        // Newer values start the form again, under whatever has been typed.
        const key = JSON.stringify(
          shift ? shiftTextsOf(shift) : roles.map((role) => role.defaultPayRate),
        )
        return <ShiftForm key={key} {...page} {...form} shift={shift} roles={roles} />
      }}
    </QueryGate>
  )
}

function WithShift({
  shiftId,
  onSaved,
  ...props
}: ShiftFormPanelProps & { shiftId: string }): ReactElement {
  const query = useManagedShift(shiftId)
  const [repriced, setRepriced] = useState<{ shift: Shift; reason: string }>()
  if (repriced) {
    const { shift, reason } = repriced
    const rate = formatRate(shift.payRate, shift.currency)
    return (
      <Page
        title="Approved hours"
        footer={
          <Button kind="secondary" label="Leave them as they are" onPress={() => onSaved(shift)} />
        }
      >
        <AppText size="large">
          {shift.title} now pays {rate} for all hours that were not yet approved. Approved hours
          change only by a correction.
        </AppText>
        <CorrectApprovedHours shiftId={shiftId} reason={reason} onDone={() => onSaved(shift)} />
      </Page>
    )
  }
  return (
    <QueryGate query={query} title="Edit shift">
      {(shift) => (
        <WithRoles
          {...props}
          shift={shift}
          onSaved={(saved, reason) =>
            reason ? setRepriced({ shift: saved, reason }) : onSaved(saved)
          }
        />
      )}
    </QueryGate>
  )
}

/** Creates or edits a shift. It never navigates, so that the web app can use it too. */
export function ShiftFormPanel({ shiftId, ...props }: ShiftFormPanelProps): ReactElement {
  return shiftId ? <WithShift {...props} shiftId={shiftId} /> : <WithRoles {...props} />
}
