import { type ReactElement, useState } from "react"
import TrendingUp from "lucide-react-native/icons/trending-up"
import { XStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Pill } from "@/components/Common/Pill"
import { useMembership } from "@/services/hooks/useMembership"
import { localTimes } from "@/utils/dates"
import type { DateRange, ShiftProfit } from "@core/contract/payroll"
import { formatMoney, formatRate } from "@core/rules/money"
import { formatDate, formatMinutes } from "@core/rules/time"

import type { Column } from "../../components/DataTable"
import { PagedTable } from "../../components/PagedTable"
import { useProfitPagesInfiniteQuery } from "../../services/payrollApi"
import { chargeCaveats, outstandingParts } from "./caveats"
import { ChargeRateForm } from "./ChargeRateForm"
import { RangeReport } from "./RangeReport"
import { TotalsPanel } from "./TotalsPanel"

const NONE_YET = "–"

function statusPills(job: ShiftProfit): ReactElement {
  const open = outstandingParts(job.outstanding)
  if (job.chargeRate === null) open.push("No charge rate")
  return (
    <XStack flexWrap="wrap" gap="$xs">
      {open.map((label) => (
        <Pill key={label} tone="yellow" label={label} />
      ))}
      {open.length === 0 && <Pill tone="green" label="Final" />}
    </XStack>
  )
}

interface ProfitReportProps {
  range: DateRange
}

function ProfitReport({ range }: ProfitReportProps): ReactElement {
  const { orgId, currency } = useMembership()
  const jobs = useProfitPagesInfiniteQuery({ params: { id: orgId }, query: range })
  const [unrated, setUnrated] = useState<ShiftProfit>()

  /** With no approved sheet there is no figure yet, which is not the same as nothing. */
  function money({ sheets }: { sheets: number }, amount: number | null): string {
    if (amount === null) return "Unknown"
    return sheets === 0 ? NONE_YET : formatMoney(amount, currency)
  }
  function hours({ sheets, paidMinutes }: { sheets: number; paidMinutes: number }): string {
    return sheets === 0 ? NONE_YET : formatMinutes(paidMinutes)
  }
  function withAside(text: string, aside: string): ReactElement {
    return (
      <>
        {text} <span className="aside">{aside}</span>
      </>
    )
  }

  const columns: Column<ShiftProfit>[] = [
    { title: "Date", cell: (job) => withAside(formatDate(job.date), localTimes(job)) },
    { title: "Job", kind: "name", cell: (job) => withAside(job.title, job.roleName) },
    { title: "Approved hours", kind: "figure", cell: hours },
    {
      title: "Charge",
      kind: "figure",
      cell: (job) =>
        job.chargeRate === null ? (
          <XStack justifyContent="flex-end" marginRight={-14}>
            <Button
              compact
              kind="link"
              label="Set rate"
              accessibilityLabel={`Set rate for ${job.title}`}
              onPress={() => setUnrated(job)}
            />
          </XStack>
        ) : (
          withAside(money(job, job.charge), formatRate(job.chargeRate, currency))
        ),
    },
    { title: "Pay", kind: "figure", cell: (job) => money(job, job.pay) },
    { title: "Margin", kind: "figure", cell: (job) => money(job, job.margin) },
    { title: "Status", cell: statusPills },
  ]

  return (
    <>
      <TotalsPanel
        range={range}
        caveats={(totals) => chargeCaveats(totals, currency)}
        figures={(totals) => {
          const scope = totals.unratedPay > 0 && totals.charge !== null ? ", rated jobs only" : ""
          return {
            "Approved hours": hours(totals),
            [`Charge${scope}`]: money(totals, totals.charge),
            Pay: money(totals, totals.pay),
            [`Margin${scope}`]: money(totals, totals.margin),
          }
        }}
      />
      <PagedTable
        caption="Profit per job"
        query={jobs}
        columns={columns}
        keyOf={(job) => job.id}
        empty={{
          icon: TrendingUp,
          title: "No jobs in this range",
          hint: "A shift appears here once someone is booked on it. Try other dates.",
        }}
      />
      {unrated && <ChargeRateForm job={unrated} onClose={() => setUnrated(undefined)} />}
    </>
  )
}

export function ProfitPage(): ReactElement {
  return <RangeReport>{(range) => <ProfitReport range={range} />}</RangeReport>
}
