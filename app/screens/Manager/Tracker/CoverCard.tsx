import type { ReactElement, ReactNode } from "react"
import Briefcase from "lucide-react-native/icons/briefcase"
import MapPin from "lucide-react-native/icons/map-pin"
import Users from "lucide-react-native/icons/users"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { MODE_NAMES } from "@/components/Shifts/statuses"
import type { Shift } from "@core/contract/shifts"
import { formatRate } from "@core/rules/money"
import { counted } from "@core/rules/text"

import { FoldedNotes } from "./FoldedNotes"

interface CoverCardProps {
  shift: Shift
  /** Further lines. */
  children?: ReactNode
  footer?: ReactNode
}

/** The detail card as a manager reads it, led by how full the shift is. */
export function CoverCard({ shift, children, footer }: CoverCardProps): ReactElement {
  return (
    <Card footer={footer}>
      <AppText bold size="large">
        {shift.filled} of {counted(shift.places, "place")} filled
      </AppText>
      <YStack height={8} marginBottom="$xs" borderRadius="$full" backgroundColor="$chip">
        <YStack
          width={`${(100 * shift.filled) / shift.places}%`}
          height="100%"
          borderRadius="$full"
          backgroundColor="$primary"
        />
      </YStack>
      <IconLine icon={MapPin}>{shift.address}</IconLine>
      <XStack flexWrap="wrap" columnGap="$lg" rowGap="$sm">
        <IconLine icon={Briefcase}>
          {shift.jobRoleName} · {formatRate(shift.payRate, shift.currency)}
        </IconLine>
        <IconLine icon={Users}>{MODE_NAMES[shift.mode]}</IconLine>
      </XStack>
      {shift.notes ? <FoldedNotes notes={shift.notes} /> : null}
      {children}
    </Card>
  )
}
