import { bookingRoutes } from "@core/contract/bookings"

import {
  listBookings,
  listHoursDue,
  readBooking,
  readOwnShift,
} from "../services/bookings/bookings.service"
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
  handle(bookingRoutes.checkIn, (call) =>
    checkIn(call.ctx, actorOf(call), call.params.id, call.body.at),
  ),
]
