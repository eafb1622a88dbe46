import { shiftRoutes } from "@core/contract/shifts"

import { actorOf } from "../services/shared/actor"
import { cancelShift } from "../services/shifts/cancelShift.service"
import { confirmTeam } from "../services/shifts/confirmTeam.service"
import { editShift } from "../services/shifts/shiftEdit.service"
import { readShift } from "../services/shifts/shifts.queries"
import { createShift, listShifts } from "../services/shifts/shifts.service"
import { takeOffShift } from "../services/shifts/takeOff.service"
import { type Endpoint, handle } from "./handle"

export const shiftEndpoints: Endpoint[] = [
  handle(shiftRoutes.createShift, (call) =>
    createShift(call.ctx, actorOf(call), call.newId, call.body),
  ),
  handle(shiftRoutes.listShifts, ({ ctx, orgId, query }) => listShifts(ctx, orgId, query)),
  handle(shiftRoutes.readShift, ({ ctx, params }) => readShift(ctx.db, ctx.clock.now(), params.id)),
  handle(shiftRoutes.editShift, ({ ctx, params, body }) => editShift(ctx, params.id, body)),
  handle(shiftRoutes.cancelShift, ({ ctx, params, body }) =>
    cancelShift(ctx, params.id, body.reason),
  ),
  handle(shiftRoutes.confirmTeam, ({ ctx, orgId, params, body }) =>
    confirmTeam(ctx, orgId, params.id, body.userIds),
  ),
  handle(shiftRoutes.takeOffShift, ({ ctx, params, body }) => takeOffShift(ctx, params.id, body)),
]
