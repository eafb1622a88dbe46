import { historyRoutes } from "@core/contract/history"

import {
  listMemberHistory,
  listShiftHistory,
  listTimesheetHistory,
} from "../services/history/historyLists.service"
import { actorOf } from "../services/shared/actor"
import { type Endpoint, handle } from "./handle"

export const historyEndpoints: Endpoint[] = [
  handle(historyRoutes.listShiftHistory, (call) =>
    listShiftHistory(call.ctx, actorOf(call), call.params.id, call.query),
  ),
  handle(historyRoutes.listTimesheetHistory, (call) =>
    listTimesheetHistory(call.ctx, actorOf(call), call.params.id, call.query),
  ),
  handle(historyRoutes.listMemberHistory, (call) =>
    listMemberHistory(call.ctx, actorOf(call), call.params.userId, call.query),
  ),
]
