import { type ReactElement, useState } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { shiftName } from "@/screens/Staff/Offers/useOfferAnswers"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Shift } from "@core/contract/shifts"
import { canGiveUpBooking } from "@core/rules/offers"
import { hasStarted } from "@core/rules/shifts"

interface GiveUpShiftProps {
  shift: Shift
  now: number
  busy: boolean
  onDecline: () => void
}

/** Declining a shift that is already booked. It asks first, as the place may go at once. */
export function GiveUpShift({
  shift,
  now,
  busy,
  onDecline,
}: GiveUpShiftProps): ReactElement | null {
  const offline = useIsOffline()
  const [asking, setAsking] = useState(false)
  if (hasStarted(shift, now)) return null
  if (!canGiveUpBooking(shift, now)) {
    return (
      <AppText tone="quiet" textAlign="center">
        This shift starts within 24 hours. If you cannot make it, tell your manager.
      </AppText>
    )
  }
  return (
    <>
      <Button
        kind="danger"
        label="Decline shift"
        busy={busy}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <OfflineNote to="decline" />
      <ConfirmSheet
        danger
        open={asking}
        title="Give up this shift?"
        message={`Your place on ${shiftName(shift)} will be offered to others, and your manager will be told.`}
        confirmLabel="Give up my place"
        cancelLabel="Keep it"
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          onDecline()
        }}
      />
    </>
  )
}
