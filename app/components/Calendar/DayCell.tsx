import type { ReactElement } from "react"
import { Platform } from "react-native"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Tappable } from "@/components/Common/Tappable"
import { COLOURS, RADIUS } from "@/tamagui.config"
import { formatMonth, monthOf } from "@/utils/dates"
import { counted } from "@core/rules/text"
import { WEEKDAY_NAMES, weekdayOf } from "@core/rules/time"

const MOST_DOTS = 3

interface DayCellProps {
  date: string
  isToday: boolean
  chosen: boolean
  disabled: boolean
  shifts: number
  onPress: () => void
}

export function DayCell({
  date,
  isToday,
  chosen,
  disabled,
  shifts,
  onPress,
}: DayCellProps): ReactElement {
  const day = Number(date.slice(8))
  const label = [
    `${WEEKDAY_NAMES[weekdayOf(date)]} ${day} ${formatMonth(monthOf(date))}`,
    isToday && "today",
    shifts > 0 && counted(shifts, "shift"),
  ]
  const ground = shifts > 0 ? COLOURS.attention : undefined
  return (
    <Tappable
      label={label.filter(Boolean).join(", ")}
      {...(Platform.OS === "web" ? { "aria-pressed": chosen } : { "aria-selected": chosen })}
      disabled={disabled}
      onPress={onPress}
      style={{
        alignSelf: "stretch",
        minWidth: 0,
        marginHorizontal: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.md,
        borderWidth: 1.5,
        borderColor: isToday ? COLOURS.primary : "transparent",
        backgroundColor: chosen ? COLOURS.primary : ground,
        opacity: disabled ? 0.35 : 1,
      }}
    >
      <AppText
        bold={chosen || isToday || shifts > 0}
        tone={chosen ? "inverse" : "ink"}
        whiteSpace="nowrap"
        maxFontSizeMultiplier={1.8}
      >
        {day}
      </AppText>
      <XStack position="absolute" bottom={3} gap={2}>
        {Array.from({ length: Math.min(shifts, MOST_DOTS) }, (_, dot) => (
          <YStack
            key={dot}
            width={5}
            height={5}
            borderRadius="$full"
            backgroundColor={chosen ? "$onBar" : "$bar"}
          />
        ))}
      </XStack>
    </Tappable>
  )
}
