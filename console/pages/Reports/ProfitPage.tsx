import { type ReactElement, type ReactNode, useState } from "react"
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
import { OutstandingLinks } from "./OutstandingLinks"
import { RangeReport } from "./RangeReport"
import { TimesheetsLink } from "./TimesheetsLink"
import { TotalsPanel } from "./TotalsPanel"

const NONE_YET = "–"

function withAside(text: string, aside: string): ReactElement {
  return (
    <>
      {text} <span className="aside">{aside}</span>
    </>
  )
}

interface ProfitReportProps {
  range: DateRange
}

function ProfitReport({ range }: ProfitReportProps): ReactElement {
  const { orgId, currency } = useMembership()
  const shifts = useProfitPagesInfiniteQuery({ params: { id: orgId }, query: range })
  const [rerating, setRerating] = useState<ShiftProfit>()

  /** With no approved timesheet there is no figure yet, which is not the same as nothing. */
  function money({ sheets }: { sheets: number }, amount: number | null): string {
    if (amount === null) return "Unknown"
    return sheets === 0 ? NONE_YET : formatMoney(amount, currency)
  }

  function hours(
    { sheets, paidMinutes }: { sheets: number; paidMinutes: number },
    shiftId?: string,
  ): ReactNode {
    if (sheets === 0) return NONE_YET
    return (
      <TimesheetsLink filter={{ ...range, shiftId, state: "approved" }}>
        {formatMinutes(paidMinutes)}
      </TimesheetsLink>
    )
  }

  function chargeRate(shift: ShiftProfit): ReactElement {
    const rate = shift.chargeRate === null ? null : formatRate(shift.chargeRate, currency)
    return (
      <XStack justifyContent="flex-end" marginRight={-14}>
        <Button
          compact
          kind="link"
          label={rate ?? "Set rate"}
          accessibilityLabel={
            rate
              ? `${rate}: change the charge rate for ${shift.title}`
              : `Set rate for ${shift.title}`
          }
          onPress={() => setRerating(shift)}
        />
      </XStack>
    )
  }

  function status({ id, outstanding, atOtherRate, ...shift }: ShiftProfit): ReactElement {
    const filter = { ...range, shiftId: id }
    const isSettled = outstandingParts(outstanding).length === 0
    return (
      <XStack flexWrap="wrap" alignItems="center" columnGap="$md">
        {shift.chargeRate === null && (
          <XStack>
            <Pill tone="yellow" label="No charge rate" />
          </XStack>
        )}
        {shift.chargeRate !== null && isSettled && (
          <XStack>
            <Pill tone="green" label="Final" />
          </XStack>
        )}
        <OutstandingLinks outstanding={outstanding} filter={filter} />
        {atOtherRate > 0 && (
          <TimesheetsLink filter={{ ...filter, state: "approved" }}>
            {atOtherRate} at another pay rate
          </TimesheetsLink>
        )}
      </XStack>
    )
  }

  const columns: Column<ShiftProfit>[] = [
    { title: "Date", cell: (shift) => withAside(formatDate(shift.date), localTimes(shift)) },
    { title: "Shift", kind: "name", cell: (shift) => withAside(shift.title, shift.roleName) },
    { title: "Approved hours", kind: "figure", cell: (shift) => hours(shift, shift.id) },
    { title: "Charge rate", kind: "figure", cell: chargeRate },
    { title: "Charge", kind: "figure", cell: (shift) => money(shift, shift.charge) },
    { title: "Pay", kind: "figure", cell: (shift) => money(shift, shift.pay) },
    { title: "Margin", kind: "figure", cell: (shift) => money(shift, shift.margin) },
    { title: "Status", cell: status },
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
      {rerating && <ChargeRateForm shift={rerating} onClose={() => setRerating(undefined)} />}
    </>
  )
}

export function ProfitPage(): ReactElement {
  return <RangeReport>{(range) => <ProfitReport range={range} />}</RangeReport>
}
