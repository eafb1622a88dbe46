import type { z } from "zod"

import type { ownShift } from "@core/contract/bookings"
import type { Page } from "@core/contract/common"

import type { Context } from "../../context"
import { offerOn } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { type PageRequest, toPage } from "../shared/paging"
import { readShift } from "../shifts/shifts.queries"
import {
  type BookingRow,
  type Bound,
  selectBooking,
  selectBookingOn,
  selectHoursDue,
  selectLiveBookings,
} from "./bookings.queries"

export async function listBookings(
  { db, clock }: Context,
  userId: string,
  query: PageRequest & { from?: Bound; to?: Bound },
): Promise<Page<BookingRow>> {
  const rows = await selectLiveBookings(db, clock.now(), userId, query)
  return toPage(rows, query.limit, ({ startsAt, id }) => [startsAt, id])
}

export async function listHoursDue(
  { db, clock }: Context,
  actor: Actor,
  page: PageRequest,
): Promise<Page<BookingRow>> {
  const rows = await selectHoursDue(db, clock.now(), actor, page)
  return toPage(rows, page.limit, ({ endsAt, id }) => [endsAt, id])
}

export function readBooking(
  { db, clock }: Context,
  userId: string,
  id: string,
): Promise<BookingRow> {
  return selectBooking(db, clock.now(), userId, id)
}

export async function readOwnShift(
  { db, clock }: Context,
  userId: string,
  shiftId: string,
): Promise<z.input<typeof ownShift>> {
  const now = clock.now()
  const booking = await selectBookingOn(db, now, userId, shiftId)
  return {
    shift: booking?.shift ?? (await readShift(db, now, shiftId)),
    offer: booking?.offer ?? (await offerOn(db, shiftId, userId)),
    booking: booking ?? null,
  }
}
