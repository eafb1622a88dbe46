import type { ReactElement } from "react"

import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import type { DateRange, RangeTotals } from "@core/contract/payroll"
import { formatDate } from "@core/rules/time"

import { useRangeTotalsQuery } from "../../services/payrollApi"
import { hoursCaveats } from "./caveats"

interface TotalsPanelProps {
  range: DateRange
  /** Each figure, under its label. */
  figures: (totals: RangeTotals) => Record<string, string>
  /** More reasons why these figures are not final. */
  caveats?: (totals: RangeTotals) => string[]
}

export function TotalsPanel({ range, figures, caveats }: TotalsPanelProps): ReactElement {
  const { orgId } = useMembership()
  const { today } = useOrgClock()
  const query = useRangeTotalsQuery({ params: { id: orgId }, query: range })
  return (
    <QueryView query={query}>
      {(totals) => {
        const reasons = [...hoursCaveats(totals, range.to < today), ...(caveats?.(totals) ?? [])]
        return (
          <section aria-label="Totals" className="summary">
            <Heading>
              {formatDate(range.from)} to {formatDate(range.to)}
            </Heading>
            <dl className="totals">
              {Object.entries(figures(totals)).map(([label, figure]) => (
                <div key={label}>
                  <dt>{label}</dt>
                  <dd>{figure}</dd>
                </div>
              ))}
            </dl>
            {reasons.length > 0 && (
              <Notice tone="warning" title="Not final" message={reasons.join(" ")} />
            )}
          </section>
        )
      }}
    </QueryView>
  )
}
