import fc from "fast-check"

import { MAX_RATE, payFor } from "@core/rules/money"

import { Prisma } from "../../database/client"
import { priceSql } from "../../services/payroll/payroll.queries"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { MARCH, reports, work } from "./steps"

const world = sharedWorld()
const NONE = { upcoming: 0, missing: 0, submitted: 0, returned: 0 }

describe("profit", () => {
  test("rounds once per timesheet, and not once per total", async () => {
    const org = await world.org()
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { chargeRate: 2001 }))
    for (const date of ["2027-03-02", "2027-03-03"]) {
      await work(world, org, org.staff[0], { shift: { date, payRate: 1001 }, minutes: 30 })
    }
    const job = { sheets: 1, pay: 501, charge: 1001, margin: 500, outstanding: NONE }
    expect(await reports(org).jobs()).toMatchObject([job, job])
    expect(await reports(org).totals()).toMatchObject({ pay: 1002, charge: 2002, margin: 1000 })
  })

  test("counts what is still outstanding, a draft as missing", async () => {
    const org = await world.org({ staff: 5 })
    const stages = ["booked", "recalled", "submitted", "returned", "approved"] as const
    for (const [n, until] of stages.entries()) await work(world, org, org.staff[n], { until })
    await org.book(org.staff[0], { date: "2027-03-20" })
    world.clock.set("2027-03-04T08:00:00Z")

    const outstanding = { upcoming: 1, missing: 2, submitted: 1, returned: 1 }
    expect(await reports(org).totals()).toMatchObject({ sheets: 1, pay: 10000, outstanding })
    const jobs = await reports(org).jobs()
    expect(
      jobs.map(
        (job) => job.sheets + Object.values<number>(job.outstanding).reduce((a, b) => a + b),
      ),
    ).toEqual([1, 1, 1, 1, 1, 1])
    expect(jobs.at(-1)).toMatchObject({ sheets: 0, outstanding: { ...NONE, upcoming: 1 } })
  })

  test("leaves out drafts, unanswered offers and bookings that were called off", async () => {
    const org = await world.org()
    await org.shift()
    await org.offer()
    const { shift } = await org.book(org.staff[0])
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rained off" }))
    world.clock.set("2027-03-04T08:00:00Z")
    expect(await reports(org).jobs()).toEqual([])
    expect(await reports(org).totals()).toMatchObject({ sheets: 0, outstanding: NONE })
  })

  test("stops counting a no-show's timesheet as missing once they are taken off", async () => {
    const org = await world.org()
    const { shift } = await org.book(org.staff[0])
    world.clock.set("2027-03-04T08:00:00Z")
    expect((await reports(org).totals()).outstanding.missing).toBe(1)
    await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: org.staff[0].id }))
    expect((await reports(org).totals()).outstanding).toEqual(NONE)
  })

  test("never passes a missing charge rate as zero", async () => {
    const org = await world.org({ staff: 2 })
    const setRate = (chargeRate: number | null) =>
      ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { chargeRate }))
    await setRate(null)
    await work(world, org, org.staff[0])
    const unknown = { pay: 10000, charge: null, margin: null }
    expect(await reports(org).jobs()).toMatchObject([unknown])
    expect(await reports(org).totals()).toMatchObject({ ...unknown, unratedJobs: 1 })

    await setRate(2000)
    await work(world, org, org.staff[1])
    expect(await reports(org).totals()).toMatchObject({
      pay: 20000,
      charge: 16000,
      margin: 6000,
      unratedJobs: 1,
      unratedPay: 10000,
    })
  })

  test("takes a charge rate of zero as a rate", async () => {
    const org = await world.org()
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { chargeRate: 0 }))
    await work(world, org, org.staff[0])
    expect(await reports(org).totals()).toMatchObject({
      charge: 0,
      margin: -10000,
      unratedJobs: 0,
    })
  })
})

describe("for any hours and rates", () => {
  const minutes = fc.integer({ min: 1, max: 1440 })
  const rate = fc.oneof(fc.nat(5000), fc.nat(MAX_RATE))

  test("the database prices a timesheet as the rule does", async () => {
    const cases = fc.sample(fc.tuple(minutes, rate), { seed: 7, numRuns: 5000 })
    cases.push([1440, MAX_RATE], [30, 1], [29, 1])
    const rows = await world.db.$queryRaw<{ price: bigint }[]>`
      SELECT ${priceSql(Prisma.sql`t.rate`)} AS price
      FROM unnest(${cases.map(([m]) => m)}::int[], ${cases.map(([, r]) => r)}::int[])
        WITH ORDINALITY t ("paidMinutes", rate, n) ORDER BY n`
    expect(rows.map(({ price }) => Number(price))).toEqual(cases.map(([m, r]) => payFor(m, r)))
  })

  test("the totals, the jobs and the people each add up to the file's rows", async () => {
    const sheet = fc.record({
      who: fc.nat(2),
      minutes: fc.integer({ min: 1, max: 480 }),
      payRate: rate,
      drivingMin: fc.option(fc.nat(600), { nil: undefined }),
      until: fc.constantFrom("approved", "approved", "approved", "submitted", "returned"),
    })
    const sum = (items: any[], value: (item: any) => number) =>
      items.reduce((all, item) => all + value(item), 0)
    const ofRows = (rows: any[]) => ({
      sheets: rows.length,
      paidMinutes: sum(rows, (row) => Number(row["Paid minutes"])),
      drivingMin: sum(rows, (row) => Number(row["Driving minutes"])),
      pay: sum(rows, (row) => Number(row.Pay.replace(".", ""))),
    })

    const property = fc.asyncProperty(
      fc.constantFrom("GBP", "JPY", "KWD"),
      fc.array(sheet, { minLength: 3, maxLength: 7 }),
      async (currency, sheets) => {
        const org = await world.org({ currency, staff: ["Sam", "Sam", "Émile"] })
        for (const [n, { who, payRate, ...hours }] of sheets.entries()) {
          await work(world, org, org.staff[who], {
            ...hours,
            shift: { date: `2027-03-0${n + 2}`, payRate },
          })
        }
        const read = reports(org)
        const [rows, totals, jobs, people] = await Promise.all([
          read.rows(),
          read.totals(),
          read.jobs(2),
          read.people(1),
        ])
        expect(rows).toHaveLength(sheets.filter(({ until }) => until === "approved").length)
        expect(totals).toMatchObject(ofRows(rows))
        expect([totals.charge, totals.margin]).toEqual([
          sum(jobs, (job) => job.charge),
          sum(jobs, (job) => job.margin),
        ])
        expect([sum(jobs, (job) => job.pay), sum(people, (one) => one.pay)]).toEqual([
          totals.pay,
          totals.pay,
        ])
        for (const job of jobs)
          expect(job).toMatchObject(ofRows(rows.filter((row) => row.Date === job.date)))
        for (const one of people)
          expect(one).toMatchObject(ofRows(rows.filter((row) => row["Person ID"] === one.userId)))
      },
    )
    await fc.assert(property, { seed: 7, numRuns: 6, endOnFailure: true })
  })
})

describe("the schedule", () => {
  test("lists a range in order, with cover and names, a page at a time", async () => {
    const org = await world.org({ staff: ["Ada", "Bo"] })
    await org.shift({ title: "Late", date: "2027-03-31", start: "18:00", end: "02:00" })
    await org.shift({ title: "Early", date: "2027-03-31", start: "06:00" })
    await org.shift({ title: "April", date: "2027-04-01" })
    await org.book(org.staff[0], { places: 3 })
    const { shift } = await org.book(org.staff[1], { title: "Lunch", start: "12:00" })
    await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: org.staff[1].id }))
    expect(await reports(org).schedule(1)).toMatchObject([
      {
        title: "Gala dinner",
        roleName: "Waiter",
        status: "offered",
        places: 3,
        booked: [{ name: "Ada" }],
      },
      { title: "Lunch", status: "offered", booked: [] },
      { title: "Early", status: "draft" },
      { title: "Late", start: "18:00", end: "02:00" },
    ])
  })

  test("filters by a role of this organisation, and by no other's", async () => {
    const [org, other] = [await world.org({ staff: 0 }), await world.org({ staff: 0 })]
    const chef = await ok(
      org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1 }),
    )
    await org.shift()
    await org.shift({ jobRoleId: chef.id })
    expect(await reports(org, `${MARCH}&jobRoleId=${chef.id}`).schedule()).toMatchObject([
      { roleName: "Chef" },
    ])
    await expect(reports(org, `${MARCH}&jobRoleId=${other.jobRoleId}`).schedule()).rejects.toThrow(
      "404",
    )
  })
})
