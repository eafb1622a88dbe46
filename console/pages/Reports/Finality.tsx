import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { Notice } from "@/components/Common/Notice"
import { Pill } from "@/components/Common/Pill"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import type { DateRange, RangeTotals } from "@core/contract/payroll"

import { hoursCaveats } from "./caveats"
import { OutstandingLinks } from "./OutstandingLinks"

interface FinalityProps {
  range: DateRange
  totals: RangeTotals
  /** More reasons why the figures are not final. */
  caveats?: string[] | undefined
}

/** Whether a range's figures can still change, with a link to whatever is left to settle. */
export function Finality({ range, totals, caveats = [] }: FinalityProps): ReactElement {
  const { today } = useOrgClock()
  const reasons = [...hoursCaveats(totals, range.to < today), ...caveats]
  if (reasons.length === 0)
    return (
      <XStack>
        <Pill tone="green" label="Final" />
      </XStack>
    )
  return (
    <>
      <Notice tone="warning" title="Not final" message={reasons.join(" ")} />
      <XStack flexWrap="wrap" columnGap="$xl">
        <OutstandingLinks outstanding={totals.outstanding} filter={range} />
      </XStack>
    </>
  )
}
