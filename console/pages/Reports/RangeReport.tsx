import type { ReactElement, ReactNode } from "react"
import { XStack } from "tamagui"

import { Chip } from "@/components/Common/Chip"
import { Notice } from "@/components/Common/Notice"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { type DateRange, dateRange } from "@core/contract/payroll"
import { periodAround, periodBefore } from "@core/rules/periods"
import { isDate } from "@core/rules/time"

import { DateInput } from "../../components/DateInput"
import { useAddress } from "../../navigation/address"

interface RangeReportProps {
  children: (range: DateRange) => ReactNode
}

function problemWith(range: DateRange): string | undefined {
  if (!isDate(range.from) || !isDate(range.to)) return "Enter both dates in full"
  return dateRange.safeParse(range).error?.issues[0]?.message
}

/** A date range that lives in the address, above a report on exactly those dates. */
export function RangeReport({ children }: RangeReportProps): ReactElement {
  const { today } = useOrgClock()
  const { page, params, go, amend } = useAddress()
  const thisMonth = periodAround("month", today)
  const range = { from: params.from ?? thisMonth.from, to: params.to ?? thisMonth.to }
  const problem = problemWith(range)
  const presets = {
    "This week": periodAround("week", today),
    "Last week": periodBefore("week", today),
    "This month": thisMonth,
    "Last month": periodBefore("month", today),
  }

  function dateInput(label: string, end: keyof DateRange): ReactElement {
    return (
      <DateInput
        label={label}
        value={range[end]}
        onChange={(date) => amend({ params: { ...range, [end]: date } })}
      />
    )
  }

  return (
    <>
      <XStack flexWrap="wrap" alignItems="flex-end" gap="$md">
        {dateInput("From", "from")}
        {dateInput("To", "to")}
        <XStack
          role="radiogroup"
          aria-label="Quick ranges"
          flexWrap="wrap"
          flexShrink={1}
          gap="$xs"
        >
          {Object.entries(presets).map(([label, preset]) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={preset.from === range.from && preset.to === range.to}
              onPress={() => go({ page, params: { ...params, ...preset } })}
            />
          ))}
        </XStack>
      </XStack>
      {problem ? <Notice tone="warning" message={problem} /> : children(range)}
    </>
  )
}
