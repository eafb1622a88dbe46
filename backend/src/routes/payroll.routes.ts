import { hoursFilename, payrollRoutes } from "@core/contract/payroll"

import { listJobRoles } from "../services/orgs/orgs.service"
import { fillChargeRate } from "../services/payroll/chargeRate.service"
import { hoursFile } from "../services/payroll/hoursFile.service"
import { createJobRole, editJobRole } from "../services/payroll/jobRoles.service"
import { listPayroll, listProfit, readRangeTotals } from "../services/payroll/payroll.service"
import { listSchedule } from "../services/payroll/schedule.service"
import { type Limit, spend } from "../services/shared/limits"
import { type Endpoint, handle } from "./handle"
import { sendDownload } from "./sendDownload"

const EXPORTS: Limit = {
  name: "exports",
  points: 50,
  seconds: 60,
  scaled: true,
  message: "Too many exports.",
}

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
  handle(payrollRoutes.listSchedule, ({ ctx, orgId, query }) => listSchedule(ctx, orgId, query)),
  handle(payrollRoutes.listProfit, ({ ctx, orgId, query }) => listProfit(ctx, orgId, query)),
  handle(payrollRoutes.listPayroll, ({ ctx, orgId, query }) => listPayroll(ctx.db, orgId, query)),
  handle(payrollRoutes.readRangeTotals, ({ ctx, orgId, query }) =>
    readRangeTotals(ctx, orgId, query),
  ),
  handle(payrollRoutes.exportHours, async ({ ctx, caller, membership, query, res }) => {
    await spend(ctx, EXPORTS, caller.userId)
    const { orgId, currency } = membership
    await sendDownload(res, hoursFilename(query), hoursFile(ctx.db, { ...query, orgId, currency }))
  }),
]
