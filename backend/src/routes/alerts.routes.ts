import { alertRoutes } from "@core/contract/alerts"

import { listAlerts, markAlertsRead } from "../services/alerts/alerts.service"
import { type Endpoint, handle } from "./handle"

export const alertEndpoints: Endpoint[] = [
  handle(alertRoutes.listAlerts, ({ ctx, caller, query }) =>
    listAlerts(ctx.db, caller.userId, query),
  ),
  handle(alertRoutes.markAlertsRead, ({ ctx, caller, body }) =>
    markAlertsRead(ctx.db, caller.userId, body.ids),
  ),
]
