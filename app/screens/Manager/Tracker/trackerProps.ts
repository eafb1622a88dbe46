import type { ReactNode } from "react"

import type { Shift } from "@core/contract/shifts"

/** The ways out of the tracker, which the phone app and the web app each provide. */
export interface TrackerPanelProps {
  shiftId: string
  app?: "phone" | "web"
  /** Lines for the shift's card that only the web app shows. */
  extraDetails?: (shift: Shift) => ReactNode
  onEdit: () => void
  onSendOffer: () => void
  onBookSomeone: () => void
  onMessagePerson: (userId: string) => void
  onMessageCrew: () => void
  onDeleted: () => void
}
