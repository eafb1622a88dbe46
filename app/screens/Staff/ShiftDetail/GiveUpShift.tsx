import { type ReactElement, useState } from "react"

import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { shiftName } from "@/screens/Staff/Offers/useOfferAnswers"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Shift } from "@core/contract/shifts"

interface GiveUpShiftProps {
  shift: Shift
  busy: boolean
  onDecline: () => void
}

/** Declining a shift that is already booked. It asks first, as the place may go at once. */
export function GiveUpShift({ shift, busy, onDecline }: GiveUpShiftProps): ReactElement {
  const offline = useIsOffline()
  const [asking, setAsking] = useState(false)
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
