import { type ReactElement, useState } from "react"
import Download from "lucide-react-native/icons/download"
import { XStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import type { Failure } from "@/services/api/failure"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch } from "@/store/hooks"
import { type CsvDialect, csvDialect, type DateRange, type PersonPay } from "@core/contract/payroll"
import { formatMoney } from "@core/rules/money"
import { formatMinutes } from "@core/rules/time"

import type { Column } from "../../components/DataTable"
import { Dropdown } from "../../components/Dropdown"
import { PagedTable } from "../../components/PagedTable"
import { useAddress } from "../../navigation/address"
import { downloadHours } from "../../services/downloadHours"
import { usePayrollPagesInfiniteQuery } from "../../services/payrollApi"
import { RangeReport } from "./RangeReport"
import { TotalsPanel } from "./TotalsPanel"

const DIALECTS: { value: CsvDialect; label: string }[] = [
  { value: "comma", label: "Commas, with decimal points (12.50)" },
  { value: "semicolon", label: "Semicolons, with decimal commas (12,50)" },
]

const MEMBER_NOTES: Record<PersonPay["standing"], string> = {
  active: "",
  former: "No longer in the team",
  deleted: "Account deleted",
}

interface RangeProps {
  range: DateRange
}

function DownloadBar({ range }: RangeProps): ReactElement {
  const dispatch = useAppDispatch()
  const { orgId } = useMembership()
  const { params, amend } = useAddress()
  const dialect = csvDialect.catch("comma").parse(params.dialect)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<Failure>()

  async function download(): Promise<void> {
    setBusy(true)
    setFailure(undefined)
    setFailure(await dispatch(downloadHours(orgId, { ...range, dialect })))
    setBusy(false)
  }

  return (
    <>
      <XStack flexWrap="wrap" alignItems="flex-end" gap="$md">
        <Dropdown
          label="File format"
          options={DIALECTS}
          value={dialect}
          onChange={(value) => amend({ params: { dialect: value } })}
        />
        <XStack>
          <Button compact icon={Download} label="Download CSV" busy={busy} onPress={download} />
        </XStack>
      </XStack>
      {failure && <Notice tone="error" title="Nothing was saved" message={failure.message} />}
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
    { title: "Timesheets", kind: "figure", cell: (person) => person.sheets },
    { title: "Paid hours", kind: "figure", cell: (person) => formatMinutes(person.paidMinutes) },
    { title: "Driving", kind: "figure", cell: (person) => formatMinutes(person.drivingMin) },
    { title: "Pay", kind: "figure", cell: (person) => formatMoney(person.pay, currency) },
  ]
  return (
    <>
      <TotalsPanel
        range={range}
        figures={(totals) => ({
          "Approved timesheets": String(totals.sheets),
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
          hint: "Approve timesheets in the app, or try other dates.",
        }}
      />
    </>
  )
}

export function ExportPage(): ReactElement {
  return <RangeReport>{(range) => <PayrollReport range={range} />}</RangeReport>
}
