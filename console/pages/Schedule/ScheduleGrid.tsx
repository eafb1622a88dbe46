import type { ReactElement } from "react"
import Plus from "lucide-react-native/icons/plus"
import { XStack } from "tamagui"

import { Icon } from "@/components/Common/Icon"
import type { DateRange, ScheduledShift } from "@core/contract/payroll"
import { type Period, weeksOver } from "@core/rules/periods"
import { formatDate, WEEKDAY_NAMES } from "@core/rules/time"

import { ShiftTile } from "./ShiftTile"

const FROM_MONDAY = [...WEEKDAY_NAMES.slice(1), WEEKDAY_NAMES[0]]

interface ScheduleGridProps {
  caption: string
  period: Period
  range: DateRange
  today: string
  shifts: ScheduledShift[]
  onOpen: (shift: ScheduledShift) => void
  onAdd: (date: string) => void
}

export function ScheduleGrid({
  caption,
  period,
  range,
  today,
  shifts,
  onOpen,
  onAdd,
}: ScheduleGridProps): ReactElement {
  function day(date: string): ReactElement {
    return (
      <>
        <XStack alignItems="center" justifyContent="space-between">
          <time
            className="day-number"
            dateTime={date}
            aria-current={date === today ? "date" : undefined}
          >
            {Number(date.slice(8))}
          </time>
          <button
            type="button"
            className="day-add"
            aria-label={`Add a shift on ${formatDate(date)}`}
            onClick={() => onAdd(date)}
          >
            <Icon of={Plus} size={16} />
          </button>
        </XStack>
        {shifts
          .filter((shift) => shift.date === date)
          .map((shift) => (
            <ShiftTile
              key={shift.id}
              shift={shift}
              brief={period === "month"}
              onPress={() => onOpen(shift)}
            />
          ))}
      </>
    )
  }

  return (
    <div className="table-frame">
      <table className={`calendar ${period}`}>
        <caption className="unseen">{caption}</caption>
        <thead>
          <tr>
            {FROM_MONDAY.map((name) => (
              <th key={name} scope="col">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeksOver(range).map((week) => (
            <tr key={week[0]}>
              {week.map((date, index) =>
                date >= range.from && date <= range.to ? (
                  <td key={date} data-weekday={FROM_MONDAY[index]}>
                    {day(date)}
                  </td>
                ) : (
                  <td key={date} />
                ),
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
