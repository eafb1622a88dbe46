import type { ReactElement, ReactNode } from "react"

import { Heading } from "@/components/Common/Heading"
import { QueryView } from "@/components/Common/QueryView"
import { useMembership } from "@/services/hooks/useMembership"
import type { DateRange, RangeTotals } from "@core/contract/payroll"
import { formatDate } from "@core/rules/time"

import { useRangeTotalsQuery } from "../../services/payrollApi"
import { Figures } from "./Figures"
import { Finality } from "./Finality"

interface TotalsPanelProps {
  range: DateRange
  /** Each figure, under its label. */
  figures: (totals: RangeTotals) => Record<string, ReactNode>
  /** More reasons why these figures are not final. */
  caveats?: (totals: RangeTotals) => string[]
}

export function TotalsPanel({ range, figures, caveats }: TotalsPanelProps): ReactElement {
  const { orgId } = useMembership()
  const query = useRangeTotalsQuery({ params: { id: orgId }, query: range })
  return (
    <QueryView query={query}>
      {(totals) => (
        <section aria-label="Totals" className="summary">
          <Heading>
            {formatDate(range.from)} to {formatDate(range.to)}
          </Heading>
          <Figures figures={figures(totals)} />
          <Finality range={range} totals={totals} caveats={caveats?.(totals)} />
        </section>
      )}
    </QueryView>
  )
}
