import {
  type PayrollFile,
  payrollRoutes,
  payRunFilename,
  rangeFilename,
} from "@core/contract/payroll"

import { listJobRoles } from "../services/orgs/orgs.service"
import { readChargeRate, setChargeRate } from "../services/payroll/chargeRate.service"
import { hoursFile, peopleFile } from "../services/payroll/hoursFile.service"
import { createJobRole, editJobRole } from "../services/payroll/jobRoles.service"
import { listPayroll, listProfit, readRangeTotals } from "../services/payroll/payroll.service"
import { payRunHoursFile, payRunPeopleFile } from "../services/payroll/payRunFiles.service"
import {
  closePayRun,
  listPayRuns,
  previewPayRun,
  readClosedRun,
  reopenPayRun,
} from "../services/payroll/payRuns.service"
import { listSchedule } from "../services/payroll/schedule.service"
import { actorOf } from "../services/shared/actor"
import { type Limit, spend } from "../services/shared/limits"
import { listBookedHours } from "../services/timesheets/bookedHours.service"
import { type Call, type Endpoint, handle } from "./handle"
import { sendDownload } from "./sendDownload"

const EXPORTS: Limit = {
  name: "exports",
  points: 50,
  seconds: 60,
  scaled: true,
  message: "Too many exports.",
}

async function sendRangeFile(
  file: PayrollFile,
  { ctx, caller, membership, query, res }: Call<typeof payrollRoutes.exportHours>,
): Promise<void> {
  await spend(ctx, EXPORTS, caller.userId)
  const { orgId, currency } = membership
  const write = file === "hours" ? hoursFile : peopleFile
  await sendDownload(res, rangeFilename(file, query), write(ctx.db, { ...query, orgId, currency }))
}

async function sendPayRunFile(
  file: PayrollFile,
  { ctx, caller, membership, params, query, res }: Call<typeof payrollRoutes.exportPayRunHours>,
): Promise<void> {
  await spend(ctx, EXPORTS, caller.userId)
  const run = await readClosedRun(ctx.db, params.id)
  const write = file === "hours" ? payRunHoursFile : payRunPeopleFile
  const format = { ...query, currency: membership.currency }
  await sendDownload(res, payRunFilename(file, run), write(ctx.db, run.id, format))
}

export const payrollEndpoints: Endpoint[] = [
  handle(payrollRoutes.listRates, ({ ctx, orgId, query }) => listJobRoles(ctx.db, orgId, query)),
  handle(payrollRoutes.createJobRole, ({ ctx, orgId, newId, body }) =>
    createJobRole(ctx, orgId, newId, body),
  ),
  handle(payrollRoutes.editJobRole, ({ ctx, orgId, params, body }) =>
    editJobRole(ctx, orgId, params.id, body),
  ),
  handle(payrollRoutes.readChargeRate, ({ ctx, params }) => readChargeRate(ctx.db, params.id)),
  handle(payrollRoutes.setChargeRate, (call) =>
    setChargeRate(call.ctx, actorOf(call), call.params.id, call.body.chargeRate),
  ),
  handle(payrollRoutes.listSchedule, ({ ctx, orgId, query }) => listSchedule(ctx, orgId, query)),
  handle(payrollRoutes.listBookedHours, (call) =>
    listBookedHours(call.ctx, actorOf(call), call.query),
  ),
  handle(payrollRoutes.listProfit, ({ ctx, orgId, query }) => listProfit(ctx, orgId, query)),
  handle(payrollRoutes.listPayroll, ({ ctx, orgId, query }) => listPayroll(ctx.db, orgId, query)),
  handle(payrollRoutes.readRangeTotals, ({ ctx, orgId, query }) =>
    readRangeTotals(ctx, orgId, query),
  ),
  handle(payrollRoutes.exportHours, (call) => sendRangeFile("hours", call)),
  handle(payrollRoutes.exportPeople, (call) => sendRangeFile("people", call)),
  handle(payrollRoutes.listPayRuns, ({ ctx, orgId, query }) => listPayRuns(ctx.db, orgId, query)),
  handle(payrollRoutes.previewPayRun, ({ ctx, membership, query }) =>
    previewPayRun(ctx, membership, query),
  ),
  handle(payrollRoutes.closePayRun, (call) =>
    closePayRun(call.ctx, actorOf(call), call.newId, call.body),
  ),
  handle(payrollRoutes.reopenPayRun, ({ ctx, orgId, params }) =>
    reopenPayRun(ctx, orgId, params.id),
  ),
  handle(payrollRoutes.exportPayRunHours, (call) => sendPayRunFile("hours", call)),
  handle(payrollRoutes.exportPayRunPeople, (call) => sendPayRunFile("people", call)),
]
