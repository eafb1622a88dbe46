import { type ReactElement, useState } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Shift } from "@core/contract/shifts"
import { counted } from "@core/rules/text"

interface ConfirmTeamProps {
  shift: Shift
  ticked: number
  available: number
  busy: boolean
  onConfirm: () => void
}

/** Asks first only where confirming would turn people away from places that stay open. */
export function ConfirmTeam({
  shift,
  ticked,
  available,
  busy,
  onConfirm,
}: ConfirmTeamProps): ReactElement {
  const offline = useIsOffline()
  const [asking, setAsking] = useState(false)
  const stillOpen = shift.placesLeft - ticked
  const passedOver = available - ticked
  return (
    <>
      <AppText textAlign="center">
        {ticked === 0
          ? `Tick up to ${counted(shift.placesLeft, "person", "people")} for the team`
          : `${ticked} ticked for ${counted(shift.placesLeft, "place")}`}
      </AppText>
      <Button
        label="Confirm"
        busy={busy}
        disabled={offline || ticked === 0}
        onPress={() => (stillOpen > 0 && passedOver > 0 ? setAsking(true) : onConfirm())}
      />
      <OfflineNote to="confirm" />
      <ConfirmSheet
        open={asking}
        title="Leave places open?"
        message={`${counted(stillOpen, "place")} will stay open, and ${counted(passedOver, "available person", "available people")} will be told that they were not selected.`}
        confirmLabel={`Book only ${ticked}`}
        cancelLabel="Keep choosing"
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          onConfirm()
        }}
      />
    </>
  )
}
