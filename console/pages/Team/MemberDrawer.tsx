import { type ReactElement, useEffect, useState } from "react"

import { MemberPanel } from "@/screens/Manager/Member/MemberPanel"

import { Drawer } from "../../components/Drawer"
import { useReturnFocus } from "../../components/useReturnFocus"
import { ShiftDrawer, type ShiftStep } from "../Schedule/ShiftDrawer"

interface ReportUnsavedProps {
  unsaved: boolean
  onChange: (unsaved: boolean) => void
}

function ReportUnsaved({ unsaved, onChange }: ReportUnsavedProps): null {
  useEffect(() => onChange(unsaved), [unsaved, onChange])
  return null
}

interface MemberDrawerProps {
  userId: string
  onClose: () => void
}

/** The app's own page for a person. One of their shifts opens over it. */
export function MemberDrawer({ userId, onClose }: MemberDrawerProps): ReactElement {
  useReturnFocus()
  const [dirty, setDirty] = useState(false)
  const [step, setStep] = useState<ShiftStep>()
  return (
    <>
      <Drawer title="Team member" dirty={dirty} onClose={onClose}>
        <MemberPanel
          userId={userId}
          guard={(unsaved) => <ReportUnsaved unsaved={unsaved} onChange={setDirty} />}
          onOpenShift={(shiftId) => setStep({ panel: "tracker", shiftId })}
          onOpenTeam={onClose}
        />
      </Drawer>
      {step && <ShiftDrawer step={step} onStep={setStep} />}
    </>
  )
}
