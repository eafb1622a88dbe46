import type { ReactElement } from "react"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { Pill } from "@/components/Common/Pill"
import { BOOKED_PILL } from "@/components/Shifts/statuses"
import { shiftWhen } from "@/utils/dates"
import type { StaffHome } from "@core/contract/home"

interface NextShiftCardProps {
  shift: NonNullable<StaffHome["nextShift"]>
  now: number
  today: string
  onPress: () => void
}

export function NextShiftCard({ shift, now, today, onPress }: NextShiftCardProps): ReactElement {
  const running = Date.parse(shift.startsAt) <= now
  return (
    <Card onPress={onPress}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <AppText bold size="large">
          {shiftWhen(shift, today)}
        </AppText>
        {running ? <Pill label="On now" tone="green" /> : <Pill {...BOOKED_PILL} />}
      </XStack>
      <IconLine icon={BriefcaseBusiness}>{shift.title}</IconLine>
      <IconLine icon={MapPin}>{shift.address}</IconLine>
    </Card>
  )
}
