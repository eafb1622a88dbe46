import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"

import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { RowOutcome } from "@/components/Common/RowOutcome"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { callRoute } from "@/services/api/client"
import { asFailure } from "@/services/api/failure"
import { useReadTimesheetQuery, useTimesheetPagesInfiniteQuery } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { useRowsInPlace } from "@/services/hooks/useRowsInPlace"
import { useAppDispatch } from "@/store/hooks"
import { rowsOf, withRows } from "@/utils/pages"
import { MAX_PAGE_SIZE, type Page as PageOf } from "@core/contract/common"
import { type Timesheet, timesheetRoutes } from "@core/contract/timesheets"
import { isolate } from "@core/rules/text"

import { ApproveAll } from "./ApproveAll"
import { ReviewCard } from "./ReviewCard"
import { useTimesheetReview, type Verdict } from "./useTimesheetReview"

/** Says what became of a timesheet that left the queue by someone else's hand. */
function WhyItLeft({ id }: { id: string }): ReactElement {
  const { currentData, error } = useReadTimesheetQuery({ params: { id } })
  const by = isolate(currentData?.reviewerName ?? "a manager")
  let text = "No longer waiting"
  if (asFailure(error).status === 404) text = "Recalled, so it is no longer waiting"
  else if (currentData?.status === "approved") text = `Approved by ${by}`
  else if (currentData?.status === "returned") text = `Returned by ${by}`
  return <RowOutcome text={text} />
}

function versionKey({ id, version }: Timesheet): string {
  return `${id} ${version}`
}

export function ReviewQueue({ tabs }: { tabs: ReactNode }): ReactElement {
  const dispatch = useAppDispatch()
  const offline = useIsOffline()
  const now = useMinute()
  const params = { id: useMembership().orgId }
  const query = useTimesheetPagesInfiniteQuery({ params, query: { status: "submitted" } })
  const live = useMemo(() => rowsOf(query.currentData), [query.currentData])
  const { rows, hasLeft, release } = useRowsInPlace(live, query.hasNextPage)
  const [verdicts, setVerdicts] = useState<Record<string, Verdict>>({})
  // The button keeps its place once it has shown, or the cards under it would move up.
  const [hadSeveral, setHadSeveral] = useState(false)
  if (rows.length > 1 && !hadSeveral) setHadSeveral(true)

  function decided(timesheets: Timesheet[], verdict: Verdict): void {
    const added = Object.fromEntries(timesheets.map((one) => [versionKey(one), verdict]))
    setVerdicts((all) => ({ ...all, ...added }))
    for (const { id } of timesheets) release(id)
  }
  const { buttonsFor, refusal, returnSheet } = useTimesheetReview(decided)

  async function readPage(cursor: string | undefined): Promise<PageOf<Timesheet>> {
    const page = { status: "submitted", limit: MAX_PAGE_SIZE, cursor } as const
    const { data, error } = await dispatch(
      callRoute(timesheetRoutes.listTimesheets, { params, query: page }),
    )
    if (error) throw error
    return data
  }

  function footerOf(timesheet: Timesheet): ReactElement {
    const verdict = verdicts[versionKey(timesheet)]
    if (verdict) return <RowOutcome done text={verdict} />
    return hasLeft(timesheet.id) ? <WhyItLeft id={timesheet.id} /> : buttonsFor(timesheet)
  }

  return (
    <Page
      scroll={false}
      tabs={tabs}
      footer={refusal ?? (offline && <OfflineNote to="approve or return hours" />)}
    >
      <PagedList
        firstRows={3}
        query={withRows(query, rows)}
        keyOf={(timesheet) => timesheet.id}
        header={
          hadSeveral && (
            <ApproveAll
              offered={rows.length > 0}
              readPage={readPage}
              onApproved={(approved) => decided(approved, "Approved")}
            />
          )
        }
        renderItem={(timesheet) => (
          <ReviewCard timesheet={timesheet} now={now} footer={footerOf(timesheet)} />
        )}
        empty={{
          icon: ClipboardCheck,
          title: "Nothing to review",
          hint: "Hours appear here as staff submit them.",
        }}
      />
      {returnSheet}
    </Page>
  )
}
