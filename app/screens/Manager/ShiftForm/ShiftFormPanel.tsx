import type { ReactElement, ReactNode } from "react"
import Briefcase from "lucide-react-native/icons/briefcase"

import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"
import { QueryGate } from "@/components/Forms/QueryGate"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { useManagedShift } from "@/services/offline/savedWork"
import type { Shift } from "@core/contract/shifts"

import { ShiftForm } from "./ShiftForm"
import { shiftTextsOf } from "./shiftSchema"

interface ShiftFormPanelProps {
  /** Absent for a new shift. */
  shiftId?: string
  initialDate?: string
  header?: ReactNode
  onSaved: (shift: Shift) => void
}

function WithRoles({
  shift,
  initialDate,
  header,
  onSaved,
}: ShiftFormPanelProps & { shift?: Shift }): ReactElement {
  const { openConsole } = useHandOff()
  const page = { title: shift ? "Edit shift" : "New shift", header }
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
        return <ShiftForm key={key} {...{ shift, initialDate, roles, page, onSaved }} />
      }}
    </QueryGate>
  )
}

function WithShift(props: ShiftFormPanelProps & { shiftId: string }): ReactElement {
  return (
    <QueryGate query={useManagedShift(props.shiftId)} title="Edit shift" header={props.header}>
      {(shift) => <WithRoles {...props} shift={shift} />}
    </QueryGate>
  )
}

/** Creates or edits a shift. It never navigates, so that the web app can use it too. */
export function ShiftFormPanel({ shiftId, ...props }: ShiftFormPanelProps): ReactElement {
  return shiftId ? <WithShift {...props} shiftId={shiftId} /> : <WithRoles {...props} />
}
