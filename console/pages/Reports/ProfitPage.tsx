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

function statusPills(shift: ShiftProfit): ReactElement {
  const open = outstandingParts(shift.outstanding)
  if (shift.chargeRate === null) open.push("No charge rate")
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
  const shifts = useProfitPagesInfiniteQuery({ params: { id: orgId }, query: range })
  const [unrated, setUnrated] = useState<ShiftProfit>()

  /** With no approved timesheet there is no figure yet, which is not the same as nothing. */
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
    { title: "Date", cell: (shift) => withAside(formatDate(shift.date), localTimes(shift)) },
    { title: "Shift", kind: "name", cell: (shift) => withAside(shift.title, shift.roleName) },
    { title: "Approved hours", kind: "figure", cell: hours },
    {
      title: "Charge",
      kind: "figure",
      cell: (shift) =>
        shift.chargeRate === null ? (
          <XStack justifyContent="flex-end" marginRight={-14}>
            <Button
              compact
              kind="link"
              label="Set rate"
              accessibilityLabel={`Set rate for ${shift.title}`}
              onPress={() => setUnrated(shift)}
            />
          </XStack>
        ) : (
          withAside(money(shift, shift.charge), formatRate(shift.chargeRate, currency))
        ),
    },
    { title: "Pay", kind: "figure", cell: (shift) => money(shift, shift.pay) },
    { title: "Margin", kind: "figure", cell: (shift) => money(shift, shift.margin) },
    { title: "Status", cell: statusPills },
  ]

  return (
    <>
      <TotalsPanel
        range={range}
        caveats={(totals) => chargeCaveats(totals, currency)}
        figures={(totals) => {
          const scope = totals.unratedPay > 0 && totals.charge !== null ? ", rated shifts only" : ""
          return {
            "Approved hours": hours(totals),
            [`Charge${scope}`]: money(totals, totals.charge),
            Pay: money(totals, totals.pay),
            [`Margin${scope}`]: money(totals, totals.margin),
          }
        }}
      />
      <PagedTable
        caption="Profit per shift"
        query={shifts}
        columns={columns}
        keyOf={(shift) => shift.id}
        empty={{
          icon: TrendingUp,
          title: "No shifts in this range",
          hint: "A shift appears here once someone is booked on it. Try other dates.",
        }}
      />
      {unrated && <ChargeRateForm shift={unrated} onClose={() => setUnrated(undefined)} />}
    </>
  )
}

export function ProfitPage(): ReactElement {
  return <RangeReport>{(range) => <ProfitReport range={range} />}</RangeReport>
}
