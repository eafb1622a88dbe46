import { type ReactElement, useState } from "react"

import { AppText } from "@/components/Common/AppText"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { QueryView } from "@/components/Common/QueryView"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { ShiftRow } from "@/components/Shifts/ShiftRow"
import { openPlacesPill } from "@/components/Shifts/statuses"
import { useReadMemberQuery } from "@/services/api/membersApi"
import { useShiftPagesInfiniteQuery } from "@/services/api/shiftsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { shiftDay } from "@/utils/dates"
import { rowsOf } from "@/utils/pages"
import type { Shift, ShiftFilter } from "@core/contract/shifts"
import { managerActions } from "@core/rules/shifts"

import { SHIFT_VIEWS } from "../Shifts/shiftViews"
import { BookSheet } from "./BookSheet"

interface BookOnShiftSheetProps {
  userId: string
  name: string
  onClose: () => void
}

/** Book someone from their own page: the person is known, and the manager picks the shift. */
export function BookOnShiftSheet({ userId, name, onClose }: BookOnShiftSheetProps): ReactElement {
  const { orgId } = useMembership()
  const now = useMinute()
  const [show, setShow] = useState<ShiftFilter>("upcoming")
  const [shift, setShift] = useState<Shift>()
  const query = useShiftPagesInfiniteQuery({ params: { id: orgId }, query: { show } })
  const jobRoles = useReadMemberQuery({ params: { id: orgId, userId } }).currentData?.jobRoles
  const open = rowsOf(query.currentData).filter((row) => managerActions(row, now).book)

  return (
    <BookSheet
      title="Book on a shift"
      choice={
        shift && {
          shift,
          person: { userId, name, inRole: jobRoles?.includes(shift.jobRoleId) ?? true },
        }
      }
      onBack={() => setShift(undefined)}
      onBooked={onClose}
      onClose={onClose}
    >
      <ChoiceChips
        label="Shifts with an open place"
        options={SHIFT_VIEWS}
        value={show}
        onChange={setShow}
      />
      <QueryView query={query}>
        {() => (
          <>
            {open.map((row) => (
              <ShiftRow
                key={row.id}
                shift={row}
                day={shiftDay(row, now)}
                pill={openPlacesPill(row.placesLeft)}
                onPress={() => setShift(row)}
              >
                <AppText tone="quiet">{row.jobRoleName}</AppText>
              </ShiftRow>
            ))}
            {open.length === 0 && (
              <AppText tone="quiet">
                None {query.hasNextPage ? "so far" : "here"} has an open place. To book someone on a
                full shift, first add a place to it or take someone off.
              </AppText>
            )}
            <MoreButton query={query} />
          </>
        )}
      </QueryView>
    </BookSheet>
  )
}
