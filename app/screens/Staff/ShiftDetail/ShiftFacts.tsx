import type { ReactElement } from "react"
import Briefcase from "lucide-react-native/icons/briefcase"
import MapPin from "lucide-react-native/icons/map-pin"
import Navigation from "lucide-react-native/icons/navigation"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { RowGroup } from "@/components/Common/RowGroup"
import { Fact } from "@/components/Shifts/Fact"
import { PayPanel } from "@/components/Shifts/PayPanel"
import type { Shift } from "@core/contract/shifts"
import { formatMoney, formatRate, payFor } from "@core/rules/money"
import { minutesBetween } from "@core/rules/time"

interface ShiftFactsProps {
  shift: Shift
  payRate: number
  onOpenMaps: () => void
}

/** The detail card, as the person who would work the shift reads it. */
export function ShiftFacts({ shift, payRate, onOpenMaps }: ShiftFactsProps): ReactElement {
  const pay = payFor(minutesBetween(shift.startsAt, shift.endsAt), payRate)
  return (
    <RowGroup ground="page">
      <Fact icon={MapPin} label="Venue" value={shift.address}>
        <Button
          compact
          kind="secondary"
          icon={Navigation}
          label="Open in Maps"
          onPress={onOpenMaps}
        />
      </Fact>
      <Fact icon={Briefcase} label="Role" value={`${shift.jobRoleName} at ${shift.orgName}`} />
      {shift.notes ? <Fact icon={StickyNote} linked label="Notes" value={shift.notes} /> : null}
      <YStack paddingVertical="$lg">
        <PayPanel
          label="Your pay rate"
          figure={formatRate(payRate, shift.currency)}
          note={`${formatMoney(pay, shift.currency)} for the whole shift, before any unpaid break`}
        />
      </YStack>
    </RowGroup>
  )
}
