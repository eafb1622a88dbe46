import { timesheetRoutes } from "@core/contract/timesheets"

import { actorOf } from "../services/shared/actor"
import {
  listDidNotWork,
  listMissingHours,
  readBookedHours,
} from "../services/timesheets/bookedHours.service"
import { correctTimesheet } from "../services/timesheets/corrections.service"
import {
  enterHours,
  markDidNotWork,
  remindOfHours,
  undoDidNotWork,
} from "../services/timesheets/missingHours.service"
import { approveTimesheets, reviewTimesheet } from "../services/timesheets/review.service"
import {
  listShiftTimesheets,
  listTimesheets,
  readOwnPay,
  readTimesheet,
} from "../services/timesheets/timesheetLists.service"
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
  handle(timesheetRoutes.approveTimesheets, (call) =>
    approveTimesheets(call.ctx, actorOf(call), call.body.sheets),
  ),
  handle(timesheetRoutes.correctTimesheet, (call) =>
    correctTimesheet(
      call.ctx,
      actorOf(call),
      { timesheetId: call.params.id, correctionId: call.newId },
      call.body,
    ),
  ),
  handle(timesheetRoutes.listShiftTimesheets, (call) =>
    listShiftTimesheets(call.ctx, actorOf(call), call.params.id, call.query),
  ),
  handle(timesheetRoutes.listMissingHours, (call) =>
    listMissingHours(call.ctx, actorOf(call), call.query),
  ),
  handle(timesheetRoutes.listDidNotWork, (call) =>
    listDidNotWork(call.ctx, actorOf(call), call.query),
  ),
  handle(timesheetRoutes.readBookedHours, (call) =>
    readBookedHours(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.remindOfHours, (call) =>
    remindOfHours(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.enterHours, (call) =>
    enterHours(
      call.ctx,
      actorOf(call),
      { bookingId: call.params.id, submitKey: call.newId },
      call.body,
    ),
  ),
  handle(timesheetRoutes.markDidNotWork, (call) =>
    markDidNotWork(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.undoDidNotWork, (call) =>
    undoDidNotWork(call.ctx, actorOf(call), call.params.id),
  ),
  handle(timesheetRoutes.readOwnPay, (call) =>
    readOwnPay(call.ctx, actorOf(call), call.query.year),
  ),
]
