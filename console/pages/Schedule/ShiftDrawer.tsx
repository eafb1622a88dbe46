import type { ReactElement } from "react"

import { BookSomeonePanel } from "@/screens/Manager/BookSomeone/BookSomeonePanel"
import { SendOfferPanel } from "@/screens/Manager/SendOffer/SendOfferPanel"
import { ShiftFormPanel } from "@/screens/Manager/ShiftForm/ShiftFormPanel"
import { TrackerPanel } from "@/screens/Manager/Tracker/TrackerPanel"
import { serverNow } from "@/services/serverClock"
import type { Shift } from "@core/contract/shifts"
import { hasEnded } from "@core/rules/shifts"

import { Drawer } from "../../components/Drawer"
import { useReturnFocus } from "../../components/useReturnFocus"
import { ChargeRateRow } from "../Reports/ChargeRateRow"
import { useOpenMessages } from "./useOpenMessages"
import { useRateCheck } from "./useRateCheck"

export type ShiftStep =
  | { panel: "form"; shiftId?: string; date?: string }
  | { panel: "send" | "tracker" | "book"; shiftId: string }

interface ShiftDrawerProps {
  step: ShiftStep
  /** With no step, it closes the drawer. */
  onStep: (step?: ShiftStep) => void
  onSaved?: (shift: Shift) => void
}

/** The app's own shift screens, in the order that the app walks them. */
export function ShiftDrawer({ step, onStep, onSaved }: ShiftDrawerProps): ReactElement {
  useReturnFocus()
  const messages = useOpenMessages()
  const checkRate = useRateCheck(step.shiftId)
  const track = (shiftId: string): void => onStep({ panel: "tracker", shiftId })

  if (step.panel === "form") {
    return (
      <Drawer
        key="form"
        title={step.shiftId ? "Edit shift" : "New shift"}
        onClose={() => (step.shiftId ? track(step.shiftId) : onStep())}
      >
        <ShiftFormPanel
          shiftId={step.shiftId}
          initialDate={step.date}
          checkRate={checkRate}
          onSaved={(shift) => {
            const isToSend = !step.shiftId && !hasEnded(shift, serverNow())
            onStep({ panel: isToSend ? "send" : "tracker", shiftId: shift.id })
            onSaved?.(shift)
          }}
        />
      </Drawer>
    )
  }

  const { panel, shiftId } = step
  const back = (): void => track(shiftId)
  switch (panel) {
    case "send":
      return (
        <Drawer key="send" title="Send offer" onClose={back}>
          <SendOfferPanel shiftId={shiftId} onSent={back} />
        </Drawer>
      )
    case "book":
      return (
        <Drawer key="book" title="Book someone" onClose={back}>
          <BookSomeonePanel shiftId={shiftId} onBooked={back} />
        </Drawer>
      )
    case "tracker":
      return (
        <Drawer key="tracker" title="Offer tracker" onClose={() => onStep()}>
          <TrackerPanel
            app="web"
            shiftId={shiftId}
            extraDetails={(shift) => <ChargeRateRow shift={shift} />}
            onEdit={() => onStep({ panel: "form", shiftId })}
            onSendOffer={() => onStep({ panel: "send", shiftId })}
            onBookSomeone={() => onStep({ panel: "book", shiftId })}
            onMessagePerson={messages.withPerson}
            onMessageCrew={() => messages.withCrew(shiftId)}
            onDeleted={() => onStep()}
          />
        </Drawer>
      )
  }
}
