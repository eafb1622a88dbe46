import { bookingRoutes } from "@core/contract/bookings"

import {
  markBookingSeen,
  reportCannotAttend,
  withdrawCannotAttend,
} from "../services/bookings/attendance.service"
import {
  listBookings,
  listHoursDue,
  readBooking,
  readOwnShift,
} from "../services/bookings/bookings.service"
import { bookSomeone } from "../services/bookings/bookSomeone.service"
import { checkIn } from "../services/bookings/checkIn.service"
import { actorOf } from "../services/shared/actor"
import { type Endpoint, handle } from "./handle"

export const bookingEndpoints: Endpoint[] = [
  handle(bookingRoutes.listBookings, ({ ctx, caller, query }) =>
    listBookings(ctx, caller.userId, query),
  ),
  handle(bookingRoutes.listHoursDue, (call) => listHoursDue(call.ctx, actorOf(call), call.query)),
  handle(bookingRoutes.readBooking, ({ ctx, caller, params }) =>
    readBooking(ctx, caller.userId, params.id),
  ),
  handle(bookingRoutes.readOwnShift, ({ ctx, caller, params }) =>
    readOwnShift(ctx, caller.userId, params.id),
  ),
  handle(bookingRoutes.bookSomeone, (call) =>
    bookSomeone(call.ctx, actorOf(call), call.params.id, call.body.userId),
  ),
  handle(bookingRoutes.checkIn, (call) =>
    checkIn(call.ctx, actorOf(call), call.params.id, call.body),
  ),
  handle(bookingRoutes.markBookingSeen, (call) =>
    markBookingSeen(call.ctx, actorOf(call), call.params.id, call.body.unseenSince),
  ),
  handle(bookingRoutes.reportCannotAttend, (call) =>
    reportCannotAttend(call.ctx, actorOf(call), call.params.id, call.body.reason),
  ),
  handle(bookingRoutes.withdrawCannotAttend, (call) =>
    withdrawCannotAttend(call.ctx, actorOf(call), call.params.id),
  ),
]
