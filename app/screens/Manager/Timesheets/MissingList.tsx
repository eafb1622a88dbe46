import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import { XStack } from "tamagui"

import { Chip } from "@/components/Common/Chip"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { RowOutcome } from "@/components/Common/RowOutcome"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import {
  useDidNotWorkPagesInfiniteQuery,
  useMissingHoursPagesInfiniteQuery,
  useReadBookedHoursQuery,
} from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { useRowsInPlace } from "@/services/hooks/useRowsInPlace"
import { rowsOf, withRows } from "@/utils/pages"
import type { BookedHours } from "@core/contract/timesheets"
import type { HoursState } from "@core/rules/timesheets"

import { MissingCard } from "./MissingCard"
import { useMissingActions } from "./useMissingActions"

const LISTS = {
  open: {
    label: "Still due",
    title: "No hours are missing",
    hint: "Anyone who has not submitted hours for a finished shift appears here.",
  },
  closed: {
    label: "Not worked",
    title: "Nothing is marked as not worked",
    hint: "Claims that you close with Did not work are kept here, and can be undone.",
  },
}

const OUTCOMES: Partial<Record<HoursState, string>> = {
  submitted: "Their hours have been submitted",
  approved: "Their hours have been approved",
  didNotWork: "Marked as not worked",
}

/** Says what became of a claim that has left the list. */
function WhyItLeft({ row }: { row: BookedHours }): ReactElement {
  const { state } = useReadBookedHoursQuery({ params: { id: row.bookingId } }).currentData ?? row
  const wasClosed = row.state === "didNotWork"
  const outcome = state === row.state ? undefined : OUTCOMES[state]
  return (
    <RowOutcome text={outcome ?? (wasClosed ? "Their hours are due again" : "No longer missing")} />
  )
}

interface ClaimListProps {
  list: keyof typeof LISTS
  tabs: ReactNode
  switcher: ReactNode
}

function ClaimList({ list, tabs, switcher }: ClaimListProps): ReactElement {
  const navigation = useNavigation()
  const offline = useIsOffline()
  const now = useMinute()
  const args = { params: { id: useMembership().orgId } }
  const open = useMissingHoursPagesInfiniteQuery(args, { skip: list !== "open" })
  const closed = useDidNotWorkPagesInfiniteQuery(args, { skip: list !== "closed" })
  const query = list === "open" ? open : closed
  const live = useMemo(
    () => rowsOf(query.currentData).map((row) => ({ ...row, id: row.bookingId })),
    [query.currentData],
  )
  const { rows, hasLeft, release } = useRowsInPlace(live, query.hasNextPage)
  const { buttonsFor, refusal, confirmSheet } = useMissingActions({
    onEnter: ({ bookingId }) => navigation.navigate("EnterHours", { bookingId }),
    onMoved: ({ bookingId }) => release(bookingId),
  })
  const { title, hint } = LISTS[list]

  return (
    <Page
      scroll={false}
      tabs={tabs}
      footer={refusal ?? (offline && <OfflineNote to="settle missing hours" />)}
    >
      <PagedList
        firstRows={4}
        query={withRows(query, rows)}
        keyOf={(row) => row.id}
        header={switcher}
        renderItem={(row) => (
          <MissingCard
            row={row}
            now={now}
            footer={hasLeft(row.id) ? <WhyItLeft row={row} /> : buttonsFor(row)}
          />
        )}
        empty={{ icon: ClipboardCheck, title, hint }}
      />
      {confirmSheet}
    </Page>
  )
}

export function MissingList({ tabs }: { tabs: ReactNode }): ReactElement {
  const [list, setList] = useState<keyof typeof LISTS>("open")
  const switcher = (
    <XStack role="radiogroup" aria-label="Show" flexWrap="wrap" gap="$sm">
      {(["open", "closed"] as const).map((value) => (
        <Chip
          key={value}
          role="radio"
          label={LISTS[value].label}
          selected={value === list}
          onPress={() => setList(value)}
        />
      ))}
    </XStack>
  )
  return <ClaimList key={list} list={list} tabs={tabs} switcher={switcher} />
}
