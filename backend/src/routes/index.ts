import { Router } from "express"
import swaggerUi from "swagger-ui-express"

import { ALL_ROUTES } from "@core/contract"
import type { Route } from "@core/contract/route"

import type { Context } from "../context"
import { answerErrors } from "../middleware/errors"
import { Refusal } from "../refusal"
import { accountEndpoints } from "./account.routes"
import { alertEndpoints } from "./alerts.routes"
import { availabilityEndpoints } from "./availability.routes"
import { bookingEndpoints } from "./bookings.routes"
import { chatEndpoints } from "./chat.routes"
import type { Endpoint } from "./handle"
import { healthEndpoints } from "./health.routes"
import { historyEndpoints } from "./history.routes"
import { homeEndpoints } from "./home.routes"
import { invitationEndpoints } from "./invitations.routes"
import { memberEndpoints } from "./members.routes"
import { offerEndpoints } from "./offers.routes"
import { openApiDocument } from "./openApi"
import { orgEndpoints } from "./orgs.routes"
import { payrollEndpoints } from "./payroll.routes"
import { serve } from "./serve"
import { shiftEndpoints } from "./shifts.routes"
import { signInEndpoints } from "./signIn.routes"
import { timesheetEndpoints } from "./timesheets.routes"
import { timeZoneEndpoints } from "./timeZones.routes"

export const ENDPOINTS: Endpoint[] = [
  ...healthEndpoints,
  ...signInEndpoints,
  ...accountEndpoints,
  ...timeZoneEndpoints,
  ...homeEndpoints,
  ...offerEndpoints,
  ...shiftEndpoints,
  ...bookingEndpoints,
  ...timesheetEndpoints,
  ...availabilityEndpoints,
  ...alertEndpoints,
  ...chatEndpoints,
  ...orgEndpoints,
  ...memberEndpoints,
  ...payrollEndpoints,
  ...invitationEndpoints,
  ...historyEndpoints,
]

function assertDeclared(route: Route): void {
  if (ALL_ROUTES.includes(route) && route.access) return
  throw new Error(`${route.method} ${route.path} does not declare who may call it`)
}

export function apiRouter(ctx: Context, endpoints: Endpoint[] = ENDPOINTS): Router {
  const router = Router()
  for (const endpoint of endpoints) {
    const { method, path } = endpoint.route
    assertDeclared(endpoint.route)
    router[method.toLowerCase() as Lowercase<typeof method>](path, serve(ctx, endpoint))
  }

  router.get("/openapi.json", (_req, res) => void res.json(openApiDocument()))
  const page = {
    customSiteTitle: "Shift Timesheet API",
    swaggerOptions: { url: "/api/openapi.json", validatorUrl: null },
  }
  router.use("/docs", swaggerUi.serveFiles(undefined, page), swaggerUi.setup(undefined, page))

  router.use(() => {
    throw new Refusal(404, "no_such_route", "The API has no such route. See /api/docs.")
  })
  router.use(answerErrors(ctx.log))
  return router
}
