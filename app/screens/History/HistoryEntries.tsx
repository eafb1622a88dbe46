import type { ReactElement } from "react"
import { skipToken } from "@reduxjs/toolkit/query"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { QueryView } from "@/components/Common/QueryView"
import { RowGroup } from "@/components/Common/RowGroup"
import { MoreButton } from "@/components/Shifts/MoreButton"
import {
  useMemberHistoryPagesInfiniteQuery,
  useShiftHistoryPagesInfiniteQuery,
  useTimesheetHistoryPagesInfiniteQuery,
} from "@/services/api/historyApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { dayInWords } from "@/utils/dates"
import { isolate } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

const PAGE_SIZE = 20

export interface HistorySubject {
  subject: "shift" | "timesheet" | "member"
  /** For a member, their user id. */
  id: string
  /** The web app also shows the entries that are kept off phones. */
  app?: "phone" | "web"
}

/** Who changed what and when, newest first. */
export function HistoryEntries({ subject, id, app = "phone" }: HistorySubject): ReactElement {
  const { orgId } = useMembership()
  const now = useMinute()
  const query = { limit: PAGE_SIZE, app }
  const byId = { params: { id }, query }
  const history = {
    shift: useShiftHistoryPagesInfiniteQuery(subject === "shift" ? byId : skipToken),
    timesheet: useTimesheetHistoryPagesInfiniteQuery(subject === "timesheet" ? byId : skipToken),
    member: useMemberHistoryPagesInfiniteQuery(
      subject === "member" ? { params: { id: orgId, userId: id }, query } : skipToken,
    ),
  }[subject]

  return (
    <QueryView query={history}>
      {({ pages }) => {
        const rows = pages.flatMap(({ items, timezone }) =>
          items.map(({ id: key, at, actorName, text, shiftLabel }) => (
            <YStack key={key} testID="history-entry" gap={2} paddingVertical="$md">
              <AppText userSelect="text">{text}</AppText>
              {subject === "member" && shiftLabel ? (
                <AppText tone="quiet">{shiftLabel}</AppText>
              ) : null}
              <AppText size="small" tone="quiet">
                {isolate(actorName)} · {dayInWords(dateIn(at, timezone), dateIn(now, timezone))},{" "}
                {timeIn(at, timezone)}
              </AppText>
            </YStack>
          )),
        )
        if (rows.length === 0) return <AppText tone="quiet">No changes have been recorded.</AppText>
        return (
          <>
            <RowGroup>{rows}</RowGroup>
            <MoreButton query={history} />
          </>
        )
      }}
    </QueryView>
  )
}
