import type { Page } from "@core/contract/common"
import { hasEnded } from "@core/rules/shifts"
import { dateIn, dayBounds } from "@core/rules/time"

import type { Context } from "../../context"
import { publicName } from "../shared/names"
import { type PageRequest, toPage } from "../shared/paging"
import { selectBooked, selectShiftsDuring, type TodayShift } from "./today.queries"

export async function listToday(
  { db, clock }: Context,
  { orgId, timezone }: { orgId: string; timezone: string },
  page: PageRequest,
): Promise<Page<TodayShift>> {
  const now = clock.now()
  const rows = await selectShiftsDuring(db, orgId, dayBounds(dateIn(now, timezone), timezone), page)
  const { items, nextCursor } = toPage(rows, page.limit, (shift) => [shift.startsAt, shift.shiftId])
  const people = await selectBooked(
    db,
    items.map(({ shiftId }) => shiftId),
  )

  const shifts = items.map((shift) => {
    const booked = people
      .filter(({ shiftId }) => shiftId === shift.shiftId)
      .map((person) => ({ ...person, name: publicName(person.name) }))
    const openPlaces = hasEnded(shift, now) ? 0 : shift.places - booked.length
    const unoffered = shift.unoffered && openPlaces > 0
    return { ...shift, booked, filled: booked.length, openPlaces, unoffered }
  })
  return { items: shifts, nextCursor }
}
