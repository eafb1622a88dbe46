import { z } from "zod"

import { SHIFT_STATUSES } from "../rules/shifts"
import { HOURS_STATES } from "../rules/timesheets"
import { instant, nothing, pageOf, pageQuery, recordId, typedLine } from "./common"
import { jobRole } from "./orgs"
import { defineRoute } from "./route"
import { bookedHours } from "./timesheets"
import { hourlyRate } from "./workFields"

export const jobRoleFields = z.object({
  name: typedLine("The name", 60).min(1, "Enter the role's name"),
  defaultPayRate: hourlyRate,
  chargeRate: hourlyRate.nullable().optional(),
})

const ratedRole = jobRole.extend({ chargeRate: z.number().nullable() })
export type RatedRole = z.output<typeof ratedRole>

const day = z.iso.date({
  error: ({ path }) => `${path?.join(".")} must be a real date, such as 2027-03-27`,
})

/** Both ends are included. A shift falls on the date that it starts. */
export const dateRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The range ends before it starts" })
export type DateRange = z.output<typeof dateRange>

const pagedRange = dateRange.safeExtend(pageQuery.shape)

const bookedHoursQuery = pagedRange.safeExtend({
  state: z.enum(HOURS_STATES).optional(),
  shiftId: recordId.optional(),
  userId: recordId.optional(),
  /** Part of a shift's title, and part of a person's name. */
  title: typedLine("The title", 120).optional(),
  name: typedLine("The name", 120).optional(),
})
export type BookedHoursQuery = z.output<typeof bookedHoursQuery>

const reportedShift = z.object({
  id: z.string(),
  title: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  jobRoleId: z.string(),
  roleName: z.string(),
})

const scheduledShift = reportedShift.extend({
  status: z.enum(SHIFT_STATUSES),
  places: z.number(),
  booked: z.array(z.object({ userId: z.string(), name: z.string() })),
})
export type ScheduledShift = z.output<typeof scheduledShift>

/** Bookings whose hours are not approved yet, by what they wait for. */
export const outstanding = z.object({
  /** The shift has not ended. */
  upcoming: z.number(),
  /** It has ended with no timesheet sent. A draft counts here, since managers do not see drafts. */
  missing: z.number(),
  submitted: z.number(),
  returned: z.number(),
})
export type Outstanding = z.output<typeof outstanding>

/** Sums over approved timesheets. */
const approvedHours = z.object({
  sheets: z.number(),
  paidMinutes: z.number(),
  drivingMin: z.number(),
  pay: z.number(),
})

const shiftProfit = reportedShift.extend({
  ...approvedHours.shape,
  /** Null when the shift has none, and then so are `charge` and `margin`. */
  chargeRate: z.number().nullable(),
  charge: z.number().nullable(),
  margin: z.number().nullable(),
  /** Approved timesheets whose rate is not the one that the shift shows. */
  atOtherRate: z.number(),
  outstanding,
})
export type ShiftProfit = z.output<typeof shiftProfit>

const personPay = approvedHours.extend({
  userId: z.string(),
  name: z.string(),
  standing: z.enum(["active", "former", "deleted"]),
})
export type PersonPay = z.output<typeof personPay>

export const rangeTotals = approvedHours.extend({
  /** Of the shifts that have a charge rate. Null when all the approved hours lack one. */
  charge: z.number().nullable(),
  margin: z.number().nullable(),
  /** Shifts with no charge rate, and their share of `pay`. */
  unratedJobs: z.number(),
  unratedPay: z.number(),
  outstanding,
})
export type RangeTotals = z.output<typeof rangeTotals>

export const csvDialect = z.enum(["comma", "semicolon"])
export type CsvDialect = z.output<typeof csvDialect>

const fileQuery = z.object({ dialect: csvDialect.default("comma") })

/** `hours` has a row per timesheet, and `people` a row per person. */
export type PayrollFile = "hours" | "people"

export function rangeFilename(file: PayrollFile, { from, to }: DateRange): string {
  return `${file}-${from}-to-${to}.csv`
}

export function payRunFilename(file: PayrollFile, run: { number: number; to: string }): string {
  return `pay-run-${run.number}-${file}-to-${run.to}.csv`
}

const payRunTotals = z.object({
  /** Whole timesheets, of which `late` are dated before the run's period. */
  timesheets: z.number(),
  late: z.number(),
  corrections: z.number(),
  paidMinutes: z.number(),
  pay: z.number(),
})
export type PayRunTotals = z.output<typeof payRunTotals>

export const payRun = payRunTotals.extend({
  id: z.string(),
  number: z.number(),
  /** Null when it covers no new dates, and so holds only late hours and corrections. */
  from: z.string().nullable(),
  to: z.string(),
  closedAt: instant,
  closedByName: z.string(),
})
export type PayRun = z.output<typeof payRun>

const nextPayRun = z.object({
  isFirst: z.boolean(),
  from: z.string().nullable(),
  to: z.string(),
  /** Null until the first run has its start date. */
  totals: payRunTotals.nullable(),
  /** Hours from before its period that are still not approved, and the dates that they span. */
  earlier: z.object({ from: z.string(), to: z.string(), outstanding }).nullable(),
})
export type NextPayRun = z.output<typeof nextPayRun>

const payRunDates = z.object({ from: day.optional(), to: day })
export type PayRunDates = z.output<typeof payRunDates>

const shiftRates = z.object({
  id: z.string(),
  chargeRate: z.number().nullable(),
  /** The job role's own, which a typed rate is compared with. */
  defaultChargeRate: z.number().nullable(),
  payRate: z.number(),
})
export type ShiftRates = z.output<typeof shiftRates>

const onOrg = { action: "payroll.manage", on: "org" } as const
const onShift = { action: "payroll.manage", on: "shift" } as const
const onPayRun = { action: "payroll.manage", on: "payRun" } as const

export const payrollRoutes = {
  listRates: defineRoute({
    method: "GET",
    path: "/orgs/:id/rates",
    summary: "Job roles by name, with their charge rates",
    access: onOrg,
    query: pageQuery,
    reply: pageOf(ratedRole),
  }),
  createJobRole: defineRoute({
    method: "POST",
    path: "/orgs/:id/job-roles",
    summary: "Create a job role",
    access: onOrg,
    creates: true,
    body: jobRoleFields,
    reply: ratedRole,
  }),
  editJobRole: defineRoute({
    method: "PATCH",
    path: "/job-roles/:id",
    summary: "Rename, re-rate, archive or restore a job role; its shifts keep their rates",
    access: { action: "payroll.manage", on: "jobRole" },
    body: jobRoleFields.extend({ archived: z.boolean() }).partial(),
    reply: ratedRole,
  }),
  readChargeRate: defineRoute({
    method: "GET",
    path: "/shifts/:id/charge-rate",
    summary: "A shift's charge rate",
    access: onShift,
    reply: shiftRates,
  }),
  setChargeRate: defineRoute({
    method: "PUT",
    path: "/shifts/:id/charge-rate",
    summary: "Set or change a shift's charge rate, at any time",
    access: onShift,
    body: z.object({ chargeRate: hourlyRate }),
    reply: shiftRates,
  }),
  listSchedule: defineRoute({
    method: "GET",
    path: "/orgs/:id/schedule",
    summary: "Shifts in a date range, with who is booked",
    access: onOrg,
    query: pagedRange.safeExtend({ jobRoleId: recordId.optional() }),
    reply: pageOf(scheduledShift),
  }),
  listBookedHours: defineRoute({
    method: "GET",
    path: "/orgs/:id/booked-hours",
    summary:
      "Every booking in a date range, with where its hours stand: by date, or by name if missing",
    access: onOrg,
    query: bookedHoursQuery,
    reply: pageOf(bookedHours),
  }),
  listProfit: defineRoute({
    method: "GET",
    path: "/orgs/:id/profit",
    summary: "Charge, pay and margin for each shift with bookings in a date range",
    access: onOrg,
    query: pagedRange,
    reply: pageOf(shiftProfit),
  }),
  listPayroll: defineRoute({
    method: "GET",
    path: "/orgs/:id/payroll",
    summary: "Approved hours and pay for each person in a date range",
    access: onOrg,
    query: pagedRange,
    reply: pageOf(personPay),
  }),
  readRangeTotals: defineRoute({
    method: "GET",
    path: "/orgs/:id/payroll/totals",
    summary: "Totals for a date range, and what is still outstanding in it",
    access: onOrg,
    query: dateRange,
    reply: rangeTotals,
  }),
  exportHours: defineRoute({
    method: "GET",
    path: "/orgs/:id/hours.csv",
    summary:
      "Approved hours as corrected, a row per timesheet; the semicolon dialect has decimal commas",
    access: onOrg,
    query: dateRange.safeExtend(fileQuery.shape),
    reply: nothing,
    download: "text/csv",
  }),
  exportPeople: defineRoute({
    method: "GET",
    path: "/orgs/:id/people.csv",
    summary: "Approved hours as corrected, a row per person",
    access: onOrg,
    query: dateRange.safeExtend(fileQuery.shape),
    reply: nothing,
    download: "text/csv",
  }),
  listPayRuns: defineRoute({
    method: "GET",
    path: "/orgs/:id/pay-runs",
    summary: "Closed pay runs, latest first",
    access: onOrg,
    query: pageQuery,
    reply: pageOf(payRun),
  }),
  previewPayRun: defineRoute({
    method: "GET",
    path: "/orgs/:id/pay-runs/next",
    summary: "What closing a pay run would take now; without `to`, the period after the last",
    access: onOrg,
    query: payRunDates.partial(),
    reply: nextPayRun,
  }),
  closePayRun: defineRoute({
    method: "POST",
    path: "/orgs/:id/pay-runs",
    summary:
      "Take every approved timesheet up to `to` that no earlier run took, and each correction " +
      "to hours already paid. The first run needs `from`: earlier approved hours count as paid",
    access: onOrg,
    creates: true,
    body: payRunDates,
    reply: payRun,
  }),
  reopenPayRun: defineRoute({
    method: "POST",
    path: "/pay-runs/:id/reopen",
    summary: "Undo the latest pay run, so that the next one takes its rows",
    access: onPayRun,
    reply: nothing,
  }),
  exportPayRunHours: defineRoute({
    method: "GET",
    path: "/pay-runs/:id/hours.csv",
    summary: "A pay run's frozen file; a correction's row holds the difference",
    access: onPayRun,
    query: fileQuery,
    reply: nothing,
    download: "text/csv",
  }),
  exportPayRunPeople: defineRoute({
    method: "GET",
    path: "/pay-runs/:id/people.csv",
    summary: "A pay run, a row per person",
    access: onPayRun,
    query: fileQuery,
    reply: nothing,
    download: "text/csv",
  }),
}
