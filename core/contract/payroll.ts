import { z } from "zod"

import { SHIFT_STATUSES } from "../rules/shifts"
import { nothing, pageOf, pageQuery, recordId, typedLine } from "./common"
import { jobRole } from "./orgs"
import { defineRoute } from "./route"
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

export function hoursFilename({ from, to }: DateRange): string {
  return `hours-${from}-to-${to}.csv`
}

const onOrg = { action: "payroll.manage", on: "org" } as const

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
  fillChargeRate: defineRoute({
    method: "PUT",
    path: "/shifts/:id/charge-rate",
    summary: "Fill in a shift's missing charge rate",
    access: { action: "payroll.manage", on: "shift" },
    body: z.object({ chargeRate: hourlyRate }),
    reply: z.object({ id: z.string(), chargeRate: z.number() }),
  }),
  listSchedule: defineRoute({
    method: "GET",
    path: "/orgs/:id/schedule",
    summary: "Shifts in a date range, with who is booked",
    access: onOrg,
    query: pagedRange.safeExtend({ jobRoleId: recordId.optional() }),
    reply: pageOf(scheduledShift),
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
    summary: "Approved hours, a row per timesheet; the semicolon dialect has decimal commas",
    access: onOrg,
    query: dateRange.safeExtend({ dialect: csvDialect.default("comma") }),
    reply: nothing,
    download: "text/csv",
  }),
}
