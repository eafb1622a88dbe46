import { type ReactElement, useState } from "react"
import Check from "lucide-react-native/icons/check"
import Minus from "lucide-react-native/icons/minus"
import X from "lucide-react-native/icons/x"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Icon } from "@/components/Common/Icon"
import { Pill } from "@/components/Common/Pill"
import { Section } from "@/components/Common/Section"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayName, WEEK_FROM_MONDAY } from "@/utils/dates"
import type { Availability } from "@core/contract/availability"
import { WEEKDAY_NAMES } from "@core/rules/time"

const DATES_AT_FIRST = 6

const LOOKS = {
  available: { words: "available", tone: "green", icon: Check },
  unavailable: { words: "unavailable", tone: "red", icon: X },
  notSet: { words: "not set", tone: "grey", icon: Minus },
} as const

function lookOf(available: boolean | undefined): (typeof LOOKS)[keyof typeof LOOKS] {
  if (available === undefined) return LOOKS.notSet
  return available ? LOOKS.available : LOOKS.unavailable
}

interface MemberAvailabilityProps {
  availability: Availability
}

export function MemberAvailability({
  availability: { weekly, exceptions },
}: MemberAvailabilityProps): ReactElement {
  const { today } = useOrgClock()
  const [showsAll, setShowsAll] = useState(false)
  const dates = showsAll ? exceptions : exceptions.slice(0, DATES_AT_FIRST)
  return (
    <Section title="Availability">
      {weekly.length === 0 ? (
        <AppText tone="quiet">They have not said which days they can usually work.</AppText>
      ) : (
        <XStack gap="$xs">
          {WEEK_FROM_MONDAY.map((day) => {
            const { words, tone, icon } = lookOf(
              weekly.find(({ weekday }) => weekday === day)?.available,
            )
            return (
              <YStack
                key={day}
                accessible
                role="img"
                aria-label={`${WEEKDAY_NAMES[day]}: ${words}`}
                flex={1}
                alignItems="center"
                gap="$xs"
                paddingVertical="$sm"
                borderRadius="$md"
                backgroundColor={`$${tone}Ground`}
              >
                <AppText
                  bold
                  fontSize={12}
                  lineHeight={16}
                  maxFontSizeMultiplier={1}
                  color={`$${tone}Ink`}
                >
                  {WEEKDAY_NAMES[day].slice(0, 3)}
                </AppText>
                <Icon of={icon} size={16} colour={`${tone}Ink`} />
              </YStack>
            )
          })}
        </XStack>
      )}
      {dates.length > 0 && (
        <XStack flexWrap="wrap" gap="$sm">
          {dates.map(({ date, available }) => {
            const { words, tone, icon } = lookOf(available)
            return (
              <Pill
                key={date}
                tone={tone}
                icon={icon}
                label={`${dayName(date, today)}, ${words}`}
              />
            )
          })}
        </XStack>
      )}
      {dates.length < exceptions.length && (
        <Button
          kind="link"
          label={`Show all ${exceptions.length} dates`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  )
}
