import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import Users from "lucide-react-native/icons/users"

import { DayRow } from "@/components/Calendar/DayRow"
import { HeaderTabs } from "@/components/Common/HeaderTabs"
import { IconButton } from "@/components/Common/IconButton"
import { IconLine } from "@/components/Common/IconLine"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { ShiftRow } from "@/components/Shifts/ShiftRow"
import { shiftPill } from "@/components/Shifts/statuses"
import { useShiftPagesInfiniteQuery } from "@/services/api/shiftsApi"
import { useEveryPage } from "@/services/hooks/useEveryPage"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { rowsOf } from "@/utils/pages"
import type { ShiftFilter } from "@core/contract/shifts"
import { dateIn } from "@core/rules/time"

import { DraftActions } from "../Drafts/DraftActions"
import { SHIFT_VIEWS } from "./shiftViews"

const EMPTY: Record<ShiftFilter, { title: string; hint: string }> = {
  upcoming: { title: "No upcoming shifts", hint: "Create a shift, then offer it to your staff." },
  drafts: { title: "No drafts", hint: "A shift waits here until you send its offer." },
  past: { title: "No past shifts", hint: "Shifts move here when they end or are cancelled." },
}

export function ShiftsScreen(): ReactElement {
  const navigation = useNavigation()
  const { orgId, timezone } = useMembership()
  const now = useMinute()
  const [show, setShow] = useState<ShiftFilter>("upcoming")
  const query = useShiftPagesInfiniteQuery({ params: { id: orgId }, query: { show } })
  // Send all must cover every draft, so their list is read to its end.
  useEveryPage(query, show === "drafts")
  const drafts =
    show === "drafts" && !query.hasNextPage ? rowsOf(query.currentData).map(({ id }) => id) : []
  const create = (): void => navigation.navigate("ShiftForm")

  return (
    <Page
      scroll={false}
      action={<IconButton icon={Plus} label="New shift" colour="onBar" onPress={create} />}
      tabs={<HeaderTabs options={SHIFT_VIEWS} value={show} onChange={setShow} />}
    >
      <PagedList
        key={show}
        query={query}
        header={show === "drafts" && <DraftActions orgId={orgId} shiftIds={drafts} />}
        keyOf={(shift) => shift.id}
        renderItem={(shift, index, all) => (
          <DayRow date={shift.date} dateAbove={all[index - 1]?.date} today={dateIn(now, timezone)}>
            <ShiftRow
              shift={shift}
              pill={shiftPill(shift, now)}
              onPress={() => navigation.navigate("Tracker", { shiftId: shift.id })}
            >
              <IconLine icon={MapPin}>{shift.address}</IconLine>
              <IconLine icon={Users}>
                {shift.jobRoleName} · {shift.filled}/{shift.places} filled
              </IconLine>
            </ShiftRow>
          </DayRow>
        )}
        empty={{
          ...EMPTY[show],
          icon: CalendarDays,
          action: show === "past" ? undefined : { label: "Create a shift", onPress: create },
        }}
      />
    </Page>
  )
}
