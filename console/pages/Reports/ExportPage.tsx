import type { ReactElement } from "react"
import Download from "lucide-react-native/icons/download"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { useMembership } from "@/services/hooks/useMembership"
import {
  type DateRange,
  payrollRoutes,
  type PersonPay,
  rangeFilename,
} from "@core/contract/payroll"
import { fillPath } from "@core/contract/route"
import { formatMoney } from "@core/rules/money"
import { formatMinutes } from "@core/rules/time"

import type { Column } from "../../components/DataTable"
import { PagedTable } from "../../components/PagedTable"
import { usePayrollPagesInfiniteQuery } from "../../services/payrollApi"
import { RangeReport } from "./RangeReport"
import { TimesheetsLink } from "./TimesheetsLink"
import { TotalsPanel } from "./TotalsPanel"
import { useDownloads } from "./useDownloads"

const MEMBER_NOTES: Record<PersonPay["standing"], string> = {
  active: "",
  former: "No longer in the team",
  deleted: "Account deleted",
}

interface RangeProps {
  range: DateRange
}

function DownloadBar({ range }: RangeProps): ReactElement {
  const params = { id: useMembership().orgId }
  const { formatPicker, buttonFor, failureNotice } = useDownloads()
  return (
    <>
      <XStack flexWrap="wrap" alignItems="flex-end" gap="$md">
        {formatPicker}
        <XStack flexWrap="wrap" flexShrink={1} gap="$md">
          {buttonFor({
            kind: "primary",
            label: "Download CSV",
            path: fillPath(payrollRoutes.exportHours.path, params),
            range,
            filename: rangeFilename("hours", range),
          })}
          {buttonFor({
            kind: "secondary",
            label: "One row per person",
            path: fillPath(payrollRoutes.exportPeople.path, params),
            range,
            filename: rangeFilename("people", range),
          })}
        </XStack>
      </XStack>
      <AppText tone="quiet">
        These files show the dates as they stand now. Pay from Pay runs, which also picks up late
        approvals and corrections.
      </AppText>
      {failureNotice}
    </>
  )
}

function PayrollReport({ range }: RangeProps): ReactElement {
  const { orgId, currency } = useMembership()
  const people = usePayrollPagesInfiniteQuery({ params: { id: orgId }, query: range })
  const columns: Column<PersonPay>[] = [
    {
      title: "Name",
      kind: "name",
      cell: ({ name, standing }) => (
        <>
          {name} <span className="aside">{MEMBER_NOTES[standing]}</span>
        </>
      ),
    },
    {
      title: "Timesheets",
      kind: "figure",
      cell: ({ userId, sheets }) => (
        <TimesheetsLink filter={{ ...range, userId, state: "approved" }}>{sheets}</TimesheetsLink>
      ),
    },
    { title: "Paid hours", kind: "figure", cell: (person) => formatMinutes(person.paidMinutes) },
    { title: "Driving", kind: "figure", cell: (person) => formatMinutes(person.drivingMin) },
    { title: "Pay", kind: "figure", cell: (person) => formatMoney(person.pay, currency) },
  ]
  return (
    <>
      <TotalsPanel
        range={range}
        figures={(totals) => ({
          "Approved timesheets": (
            <TimesheetsLink filter={{ ...range, state: "approved" }}>
              {totals.sheets}
            </TimesheetsLink>
          ),
          "Paid hours": formatMinutes(totals.paidMinutes),
          Driving: formatMinutes(totals.drivingMin),
          Pay: formatMoney(totals.pay, currency),
        })}
      />
      <DownloadBar range={range} />
      <PagedTable
        caption="Totals per person"
        query={people}
        columns={columns}
        keyOf={(person) => person.userId}
        empty={{
          icon: Download,
          title: "No approved hours in this range",
          hint: "Approve some under Timesheets, or try other dates.",
        }}
      />
    </>
  )
}

export function ExportPage(): ReactElement {
  return <RangeReport>{(range) => <PayrollReport range={range} />}</RangeReport>
}
