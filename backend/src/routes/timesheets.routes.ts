import { timesheetRoutes } from "@core/contract/timesheets"

import { actorOf } from "../services/shared/actor"
import { reviewTimesheet } from "../services/timesheets/review.service"
import { listTimesheets, readTimesheet } from "../services/timesheets/timesheetLists.service"
import { recallTimesheet, submitTimesheet } from "../services/timesheets/timesheets.service"
import { type Endpoint, handle } from "./handle"

export const timesheetEndpoints: Endpoint[] = [
  handle(timesheetRoutes.submitTimesheet, (call) =>
    submitTimesheet(
      call.ctx,
      actorOf(call),
      { bookingId: call.params.id, submitKey: call.newId },
      call.body,
    ),
  ),
  handle(timesheetRoutes.listTimesheets, (call) =>
    listTimesheets(call.ctx, actorOf(call), call.query),
  ),
  handle(timesheetRoutes.readTimesheet, (call) =>
    readTimesheet(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.recallTimesheet, (call) =>
    recallTimesheet(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.approveTimesheet, (call) =>
    reviewTimesheet(call.ctx, actorOf(call), call.params.id, {
      status: "approved",
      version: call.body.version,
      returnReason: null,
    }),
  ),
  handle(timesheetRoutes.returnTimesheet, (call) =>
    reviewTimesheet(call.ctx, actorOf(call), call.params.id, {
      status: "returned",
      version: call.body.version,
      returnReason: call.body.reason,
    }),
  ),
]
