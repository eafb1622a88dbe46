import type { ReactElement } from "react"

import { SendOfferPanel } from "@/screens/Manager/SendOffer/SendOfferPanel"
import { ShiftFormPanel } from "@/screens/Manager/ShiftForm/ShiftFormPanel"
import { TrackerPanel } from "@/screens/Manager/Tracker/TrackerPanel"

import { Drawer } from "../../components/Drawer"
import { useReturnFocus } from "../../components/useReturnFocus"

export type ShiftStep =
  | { panel: "form"; shiftId?: string; date?: string }
  | { panel: "send" | "tracker"; shiftId: string }

interface ShiftDrawerProps {
  step: ShiftStep
  /** With no step, it closes the drawer. */
  onStep: (step?: ShiftStep) => void
}

/** The app's own shift form, offer list and tracker, in the order that the app walks them. */
export function ShiftDrawer({ step, onStep }: ShiftDrawerProps): ReactElement {
  useReturnFocus()
  const track = (shiftId: string): void => onStep({ panel: "tracker", shiftId })

  switch (step.panel) {
    case "form":
      return (
        <Drawer
          key="form"
          title={step.shiftId ? "Edit shift" : "New shift"}
          onClose={() => (step.shiftId ? track(step.shiftId) : onStep())}
        >
          <ShiftFormPanel
            shiftId={step.shiftId}
            initialDate={step.date}
            onSaved={({ id, status }) =>
              onStep({ panel: status === "draft" ? "send" : "tracker", shiftId: id })
            }
          />
        </Drawer>
      )
    case "send":
      return (
        <Drawer key="send" title="Send offer" onClose={() => track(step.shiftId)}>
          <SendOfferPanel shiftId={step.shiftId} onSent={() => track(step.shiftId)} />
        </Drawer>
      )
    case "tracker":
      return (
        <Drawer key="tracker" title="Offer tracker" onClose={() => onStep()}>
          <TrackerPanel
            shiftId={step.shiftId}
            onEdit={() => onStep({ panel: "form", shiftId: step.shiftId })}
            onSendOffer={() => onStep({ panel: "send", shiftId: step.shiftId })}
          />
        </Drawer>
      )
  }
}
