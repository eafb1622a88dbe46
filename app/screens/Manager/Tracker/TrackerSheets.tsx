import type { ReactElement } from "react"

import { ReasonSheet } from "@/screens/ReasonSheet"
import { useCancelShiftMutation, useTakeOffShiftMutation } from "@/services/api/shiftsApi"
import type { TrackedOffer } from "@core/contract/offers"
import { cancelReason, optionalReason } from "@core/contract/shifts"
import { isolate } from "@core/rules/text"

interface CancelShiftSheetProps {
  shiftId: string
  onClose: () => void
}

export function CancelShiftSheet({ shiftId, onClose }: CancelShiftSheetProps): ReactElement {
  const [cancel] = useCancelShiftMutation()
  return (
    <ReasonSheet
      danger
      name={`cancel.${shiftId}`}
      rule={cancelReason}
      title="Cancel this shift?"
      message="Its offers and bookings end, and this cannot be undone. Hours already submitted are kept."
      hint="The people booked are told this."
      confirmLabel="Yes, cancel shift"
      cancelLabel="Keep shift"
      doneMessage="Shift cancelled"
      send={(reason) => cancel({ params: { id: shiftId }, body: { reason } }).unwrap()}
      onClose={onClose}
    />
  )
}

interface TakeOffSheetProps {
  offer: TrackedOffer
  onClose: () => void
}

export function TakeOffSheet({ offer, onClose }: TakeOffSheetProps): ReactElement {
  const [takeOff] = useTakeOffShiftMutation()
  const { id, shiftId, userId } = offer
  const name = isolate(offer.name)
  return (
    <ReasonSheet
      danger
      name={`takeOff.${id}`}
      rule={optionalReason}
      title="Take off this shift?"
      message={`${name} will be told, and their place reopens.`}
      hint="Optional. They are told this."
      confirmLabel="Take off shift"
      cancelLabel="Keep them on"
      doneMessage={`${name} is off this shift`}
      send={(reason) => takeOff({ params: { id: shiftId }, body: { userId, reason } }).unwrap()}
      onClose={onClose}
    />
  )
}
