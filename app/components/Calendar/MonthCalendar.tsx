import { createContext, type ReactElement, useContext } from "react"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { DateData } from "react-native-calendars"
// The package's index would add its agenda, timeline and moment to the download.
import Calendar from "react-native-calendars/src/calendar"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Heading } from "@/components/Common/Heading"
import { IconButton } from "@/components/Common/IconButton"
import { COLOURS, TOUCH_TARGET } from "@/tamagui.config"
import { formatMonth, monthAfter, monthBefore, monthOf, WEEK_FROM_MONDAY } from "@/utils/dates"
import { FIRST_DATE, LAST_DATE, WEEKDAY_NAMES } from "@core/rules/time"

import { DayCell } from "./DayCell"

const THEME = { calendarBackground: COLOURS.page, weekVerticalMargin: 1 }
const NO_PADDING = { paddingLeft: 0, paddingRight: 0 }
const SIX_WEEKS = { ...NO_PADDING, minHeight: 6 * (TOUCH_TARGET + 2 * THEME.weekVerticalMargin) }

interface Days {
  /** The organisation's, which may not be the device's. */
  today: string
  chosen: readonly string[]
  /** The date of each shift, for the dots. */
  shiftDates?: readonly string[]
  earliest?: string
  onChoose: (date: string) => void
}

const DaysContext = createContext<Days | null>(null)

function Day({ date }: { date?: DateData }): ReactElement | null {
  const days = useContext(DaysContext)
  if (!days || !date) return null
  const day = date.dateString
  return (
    <DayCell
      date={day}
      isToday={day === days.today}
      chosen={days.chosen.includes(day)}
      disabled={day < (days.earliest ?? FIRST_DATE)}
      shifts={days.shiftDates?.filter((other) => other === day).length ?? 0}
      onPress={() => days.onChoose(day)}
    />
  )
}

/** The library's own header has arrows with no names, and text that does not scale. */
function NoHeader(): null {
  return null
}

interface MonthCalendarProps extends Days {
  month: string
  /** A sheet grows upwards, so months of different heights would move the arrows. */
  inSheet?: boolean
  onMonthChange: (month: string) => void
}

export function MonthCalendar({
  month,
  inSheet,
  onMonthChange,
  ...days
}: MonthCalendarProps): ReactElement {
  return (
    <YStack gap="$xs">
      <XStack alignItems="center">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={month <= monthOf(days.earliest ?? FIRST_DATE)}
          onPress={() => onMonthChange(monthBefore(month))}
        />
        <Heading flex={1} textAlign="center" tone="brand">
          {formatMonth(month)}
        </Heading>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month >= monthOf(LAST_DATE)}
          onPress={() => onMonthChange(monthAfter(month))}
        />
      </XStack>
      <XStack aria-hidden>
        {WEEK_FROM_MONDAY.map((weekday) => (
          <AppText key={weekday} flex={1} size="small" tone="quiet" textAlign="center">
            {WEEKDAY_NAMES[weekday].slice(0, 2)}
          </AppText>
        ))}
      </XStack>
      <DaysContext value={days}>
        <Calendar
          initialDate={`${month}-15`}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={inSheet ? SIX_WEEKS : NO_PADDING}
        />
      </DaysContext>
    </YStack>
  )
}
