import { type ReactElement, useState } from "react"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Pill } from "@/components/Common/Pill"
import { TapGuard } from "@/components/Common/TapGuard"
import {
  claimedTimes,
  flagPhrases,
  HOURS_STATE_PILLS,
  timesheetPill,
  whoseHours,
} from "@/components/Timesheets/timesheetWords"
import { ApproveAll } from "@/screens/Manager/Timesheets/ApproveAll"
import { CorrectApprovedHours } from "@/screens/Manager/Timesheets/CorrectApprovedHours"
import { useMissingActions } from "@/screens/Manager/Timesheets/useMissingActions"
import { callRoute } from "@/services/api/client"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch } from "@/store/hooks"
import { SPACE } from "@/tamagui.config"
import { localTimes } from "@/utils/dates"
import { rowsOf } from "@/utils/pages"
import { MAX_PAGE_SIZE, type Page } from "@core/contract/common"
import { type DateRange, payrollRoutes } from "@core/contract/payroll"
import type { BookedHours, Timesheet } from "@core/contract/timesheets"
import { formatMoney, formatRate } from "@core/rules/money"
import { formatDay, formatMinutes } from "@core/rules/time"

import type { Column } from "../../components/DataTable"
import { PagedTable } from "../../components/PagedTable"
import { useAddress } from "../../navigation/address"
import { useBookedHoursPagesInfiniteQuery } from "../../services/payrollApi"
import { RangeReport } from "../Reports/RangeReport"
import { HoursDrawer, type OpenHours } from "./HoursDrawer"
import { filtersOf, TimesheetFilters } from "./TimesheetFilters"

/** A closed claim's timesheet is not paid, so its figures are not shown. */
function liveTimesheet({ state, timesheet }: BookedHours): Timesheet | null {
  return state === "didNotWork" ? null : timesheet
}

function statusOf(row: BookedHours): ReactElement {
  const timesheet = liveTimesheet(row)
  const notes = timesheet?.status === "submitted" ? flagPhrases(timesheet) : []
  if (timesheet?.enteredByManager) notes.push("Entered by a manager")
  if (row.checkInCaveat && row.state !== "approved") notes.push(row.checkInCaveat)
  return (
    <YStack gap={2} maxWidth={200}>
      <Pill {...(timesheet ? timesheetPill(timesheet) : HOURS_STATE_PILLS[row.state])} />
      {notes.map((note) => (
        <AppText key={note} size="small" tone="quiet">
          {note}
        </AppText>
      ))}
    </YStack>
  )
}

function figure(
  read: (timesheet: Timesheet) => [text: string, aside: string],
): Column<BookedHours>["cell"] {
  return function Figure(row) {
    const timesheet = liveTimesheet(row)
    const [text, aside] = timesheet ? read(timesheet) : ["–", ""]
    return (
      <>
        {text} <span className="aside">{aside}</span>
      </>
    )
  }
}

const COLUMNS: Column<BookedHours>[] = [
  { title: "Person", kind: "name", cell: (row) => row.userName },
  {
    title: "Shift",
    cell: ({ shift }) => (
      <YStack maxWidth={220} minWidth={110}>
        <AppText>{shift.title}</AppText>
        <span className="aside">
          {formatDay(shift.date)}, {localTimes(shift)}
        </span>
      </YStack>
    ),
  },
  {
    title: "Paid hours",
    kind: "figure",
    cell: figure((one) => [formatMinutes(one.paidMinutes), claimedTimes(one, one.shift)]),
  },
  {
    title: "Pay",
    kind: "figure",
    cell: figure(({ pay, payRate, shift }) => [
      formatMoney(pay, shift.currency),
      formatRate(payRate, shift.currency),
    ]),
  },
  { title: "Status", cell: statusOf },
]

function TimesheetTable({ range }: { range: DateRange }): ReactElement {
  const dispatch = useAppDispatch()
  const params = { id: useMembership().orgId }
  const filters = { ...range, ...filtersOf(useAddress().params) }
  const query = useBookedHoursPagesInfiniteQuery({ params, query: filters })
  const [open, setOpen] = useState<OpenHours>()
  const { buttonsFor, refusal, confirmSheet } = useMissingActions({
    onEnter: (row) => setOpen({ row }),
  })
  const rows = rowsOf(query.currentData)

  async function readWaiting(cursor: string | undefined): Promise<Page<Timesheet>> {
    const page = { ...filters, state: "submitted", limit: MAX_PAGE_SIZE, cursor } as const
    const { data, error } = await dispatch(
      callRoute(payrollRoutes.listBookedHours, { params, query: page }),
    )
    if (error) throw error
    return { ...data, items: data.items.flatMap(({ timesheet }) => timesheet ?? []) }
  }

  function actionsFor(row: BookedHours, place: number): ReactElement {
    const timesheetId = liveTimesheet(row)?.id
    const label = row.timesheet?.canReview ? "Review" : "Open"
    return (
      <TapGuard content={place}>
        {timesheetId && (
          <XStack marginHorizontal={-SPACE.md}>
            {" "}
            <Button
              compact
              kind="link"
              label={label}
              accessibilityLabel={`${label}: ${whoseHours(row)}`}
              onPress={() => setOpen({ row, timesheetId })}
            />
          </XStack>
        )}
        {["missing", "returned", "didNotWork"].includes(row.state) && buttonsFor(row)}
      </TapGuard>
    )
  }

  return (
    <>
      <TimesheetFilters sample={rows[0]} />
      <ApproveAll
        compact
        offered={!filters.state || filters.state === "submitted"}
        readPage={readWaiting}
      />
      {filters.shiftId && <CorrectApprovedHours shiftId={filters.shiftId} />}
      {refusal}
      <PagedTable
        caption="Timesheets"
        query={query}
        columns={[
          ...COLUMNS,
          { title: "Actions", cell: (row) => actionsFor(row, rows.indexOf(row)) },
        ]}
        keyOf={(row) => row.bookingId}
        empty={{
          icon: ClipboardCheck,
          title: "No timesheets match",
          hint: "Try other dates, or fewer filters.",
        }}
      />
      {confirmSheet}
      {open && <HoursDrawer {...open} onClose={() => setOpen(undefined)} />}
    </>
  )
}

export function TimesheetsPage(): ReactElement {
  return <RangeReport>{(range) => <TimesheetTable range={range} />}</RangeReport>
}
