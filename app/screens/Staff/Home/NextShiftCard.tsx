import type { ReactElement } from "react"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Check from "lucide-react-native/icons/check"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { Notice } from "@/components/Common/Notice"
import { Pill } from "@/components/Common/Pill"
import { TapGuard } from "@/components/Common/TapGuard"
import type { StatusPill } from "@/components/Shifts/statuses"
import { useCheckIn } from "@/services/hooks/useCheckIn"
import { useMe } from "@/services/hooks/useMe"
import { useOpenInMaps } from "@/services/hooks/useOpenInMaps"
import { shiftWhen } from "@/utils/dates"
import type { StaffHome } from "@core/contract/home"
import { CHECK_IN_OPENS_MS } from "@core/rules/bookings"
import { dateIn, timeIn } from "@core/rules/time"

type NextShift = NonNullable<StaffHome["nextShift"]>

function pillFor(
  { cannotAttend, startsAt }: NextShift,
  checkedIn: boolean,
  now: number,
): StatusPill {
  if (cannotAttend && !checkedIn) return { label: "Can't make it", tone: "red" }
  if (Date.parse(startsAt) <= now) return { label: "On now", tone: "green" }
  return { label: "Next shift", tone: "blue" }
}

/** A long title or address is cut short here, and is whole on the shift's own page. */
function ShortLine({ icon, children }: { icon: IconShape; children: string }): ReactElement {
  return (
    <XStack gap="$sm" alignItems="center">
      <Icon of={icon} size={16} colour="bar" />
      <AppText flex={1} numberOfLines={2}>
        {children}
      </AppText>
    </XStack>
  )
}

interface NextShiftCardProps {
  shift: NextShift
  now: number
  onPress: () => void
}

export function NextShiftCard({ shift, now, onPress }: NextShiftCardProps): ReactElement {
  const openInMaps = useOpenInMaps()
  const hasSeveralOrgs = useMe().memberships.length > 1
  const { at, waiting, problem, checkIn } = useCheckIn({ ...shift, id: shift.bookingId })
  const mayCheckIn = !at && Date.parse(shift.startsAt) - now <= CHECK_IN_OPENS_MS

  const controls = (
    <TapGuard content={shift.bookingId} gap="$sm">
      {problem && <Notice tone="error" message={problem} />}
      <XStack flexWrap="wrap" alignItems="center" gap="$sm">
        {mayCheckIn && (
          <YStack flexGrow={1}>
            <Button label="Check in" onPress={checkIn} />
          </YStack>
        )}
        {at && (
          <XStack flexGrow={1} flexShrink={1} alignItems="center" gap="$xs" role="status">
            <Icon of={Check} colour="greenInk" />
            <YStack flexShrink={1}>
              <AppText bold color="$greenInk">
                Checked in {timeIn(at, shift.timezone)}
              </AppText>
              {waiting && <AppText size="small">Not sent yet</AppText>}
            </YStack>
          </XStack>
        )}
        <YStack flexGrow={1}>
          <Button kind="secondary" label="Open in Maps" onPress={() => openInMaps(shift.address)} />
        </YStack>
      </XStack>
    </TapGuard>
  )

  return (
    <Card onPress={onPress} footer={controls} testID="next-booking">
      <YStack gap="$xs" marginBottom={-4}>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
          <AppText bold size="large">
            {shiftWhen(shift, dateIn(now, shift.timezone))}
          </AppText>
          <Pill {...pillFor(shift, at !== null, now)} />
        </XStack>
        <ShortLine icon={BriefcaseBusiness}>
          {hasSeveralOrgs ? `${shift.orgName} · ${shift.title}` : shift.title}
        </ShortLine>
        <ShortLine icon={MapPin}>{shift.address}</ShortLine>
      </YStack>
    </Card>
  )
}
