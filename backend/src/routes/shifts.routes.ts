import { shiftRoutes } from "@core/contract/shifts"

import { actorOf } from "../services/shared/actor"
import { cancelShift } from "../services/shifts/cancelShift.service"
import { confirmTeam } from "../services/shifts/confirmTeam.service"
import { copyShifts } from "../services/shifts/copyShifts.service"
import { deleteDrafts, sendDrafts } from "../services/shifts/drafts.service"
import { editShift } from "../services/shifts/shiftEdit.service"
import { readShift } from "../services/shifts/shifts.queries"
import { createShift, listShifts, listSuggestions } from "../services/shifts/shifts.service"
import { takeOffShift } from "../services/shifts/takeOff.service"
import { type Endpoint, handle } from "./handle"

export const shiftEndpoints: Endpoint[] = [
  handle(shiftRoutes.createShift, (call) =>
    createShift(call.ctx, actorOf(call), call.newId, call.body),
  ),
  handle(shiftRoutes.listShifts, ({ ctx, orgId, query }) => listShifts(ctx, orgId, query)),
  handle(shiftRoutes.listSuggestions, ({ ctx, orgId }) => listSuggestions(ctx, orgId)),
  handle(shiftRoutes.copyShifts, (call) =>
    copyShifts(call.ctx, actorOf(call), call.newId, call.body),
  ),
  handle(shiftRoutes.sendDrafts, (call) => sendDrafts(call.ctx, actorOf(call), call.body.shiftIds)),
  handle(shiftRoutes.deleteDrafts, ({ ctx, orgId, body }) =>
    deleteDrafts(ctx, orgId, body.shiftIds),
  ),
  handle(shiftRoutes.readShift, ({ ctx, params }) => readShift(ctx.db, ctx.clock.now(), params.id)),
  handle(shiftRoutes.editShift, (call) =>
    editShift(call.ctx, actorOf(call), call.params.id, call.body),
  ),
  handle(shiftRoutes.cancelShift, (call) =>
    cancelShift(call.ctx, actorOf(call), call.params.id, call.body.reason),
  ),
  handle(shiftRoutes.confirmTeam, (call) =>
    confirmTeam(call.ctx, actorOf(call), call.params.id, call.body.userIds),
  ),
  handle(shiftRoutes.takeOffShift, (call) =>
    takeOffShift(call.ctx, actorOf(call), call.params.id, call.body),
  ),
]
