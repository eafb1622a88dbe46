import { payrollRoutes } from "@core/contract/payroll"

import { createJobRole, editJobRole, fillChargeRate } from "../services/jobRoles.service"
import { listJobRoles } from "../services/orgs.service"
import { type Endpoint, handle } from "./handle"

export const payrollEndpoints: Endpoint[] = [
  handle(payrollRoutes.listRates, ({ ctx, orgId, query }) => listJobRoles(ctx.db, orgId, query)),
  handle(payrollRoutes.createJobRole, ({ ctx, orgId, newId, body }) =>
    createJobRole(ctx, orgId, newId, body),
  ),
  handle(payrollRoutes.editJobRole, ({ ctx, orgId, params, body }) =>
    editJobRole(ctx, orgId, params.id, body),
  ),
  handle(payrollRoutes.fillChargeRate, ({ ctx, orgId, params, body }) =>
    fillChargeRate(ctx, orgId, params.id, body.chargeRate),
  ),
]
