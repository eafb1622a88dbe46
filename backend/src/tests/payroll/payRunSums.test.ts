import fc from "fast-check"

import { addDays } from "@core/rules/time"

import { items } from "../shifts/shiftSteps"
import { TEST_EPOCH } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { closeRun, csvRows } from "./steps"

const world = sharedWorld()
const FIRST_DAY = "2027-03-02"
const DAYS = 4
const PEOPLE = 2
const RATE = 1235

const booking = fc.nat(DAYS * PEOPLE - 1)
const minutes = fc.integer({ min: 61, max: 480 })
const change = fc.record(
  { minutes, breakMin: fc.nat(60), drivingMin: fc.nat(90), payRate: fc.nat(3000) },
  { requiredKeys: [] },
)
const step = (kind, fields = {}, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
})
const managerStep = fc.oneof(
  step("approve", { booking }, 3),
  step("approveAll"),
  step("enter", { booking, minutes }, 2),
  step("correct", { booking, change }, 8),
  step("close", { day: fc.nat(DAYS - 1) }, 4),
  step("reopen", {}, 2),
)
const workerStep = fc.oneof(step("submit", { booking, minutes }, 4), step("recall", { booking }))
/** In each round a worker and both managers act at the same moment. */
const rounds = fc.array(fc.tuple(workerStep, managerStep, managerStep), {
  minLength: 25,
  maxLength: 25,
})

async function setUp() {
  world.clock.set(TEST_EPOCH)
  const org = await world.org({ staff: PEOPLE })
  const managers = [org.manager, await org.hire({ role: "manager", jobRoles: [] })]
  const bookings = []
  for (let day = 0; day < DAYS; day++) {
    for (const who of org.staff) {
      bookings.push({
        who,
        ...(await org.book(who, { date: addDays(FIRST_DAY, day), payRate: RATE })),
      })
    }
  }
  world.clock.set("2027-03-10T08:00:00Z")
  return { org, managers, bookings }
}

const hoursOf = ({ shift }, length) => ({
  start: shift.startsAt,
  end: new Date(Date.parse(shift.startsAt) + length * 60_000),
})

/** Worked out from the times alone, in whole numbers, without the product's own rule. */
function owedFor({ start, end, breakMin, drivingMin, payRate }) {
  const paid = (end - start) / 60_000 - breakMin
  return [Number((BigInt(paid * payRate) * 2n + 60n) / 120n), paid, drivingMin ?? 0]
}

function addTo(sums, key, figures) {
  sums[key] = figures.map((figure, at) => figure + (sums[key]?.[at] ?? 0))
}

test("across all runs, each person's rows sum to exactly what they are owed", async () => {
  const seen = { correction: 0, late: 0, reopen: 0 }
  await fc.assert(
    fc.asyncProperty(rounds, async (plan) => {
      const { org, managers, bookings } = await setUp()
      const timesheetOf = ({ bookingId }) => world.db.timesheet.findUnique({ where: { bookingId } })
      const runs = () => items(org.manager, `/orgs/${org.id}/pay-runs`)
      const files = new Map()

      async function act(
        { kind, booking: at = 0, minutes: length, change: changes, day },
        manager?,
      ) {
        const target = bookings[at]
        const hours = length && { ...hoursOf(target, length), breakMin: 30 }
        const timesheet = await timesheetOf(target)
        const path = `/timesheets/${timesheet?.id}`
        if (kind === "submit")
          return target.who.post(`/bookings/${target.bookingId}/timesheet`, hours)
        if (kind === "enter")
          return manager.post(`/bookings/${target.bookingId}/enter-hours`, hours)
        if (kind === "close")
          return manager.post(`/orgs/${org.id}/pay-runs`, {
            from: FIRST_DAY,
            to: addDays(FIRST_DAY, day),
          })
        if (kind === "approveAll") {
          const sheets = await items(manager, `/orgs/${org.id}/timesheets?status=submitted`)
          return manager.post(`/orgs/${org.id}/timesheets/approve`, { sheets })
        }
        if (kind === "reopen") {
          const [latest] = await runs()
          seen.reopen += Number(Boolean(latest))
          return latest && manager.post(`/pay-runs/${latest.id}/reopen`)
        }
        if (!timesheet) return undefined
        if (kind === "recall") return target.who.post(`${path}/recall`)
        if (kind === "approve")
          return manager.post(`${path}/approve`, { version: timesheet.version })
        const times = changes.minutes && hoursOf(target, changes.minutes)
        return manager.post(`${path}/corrections`, { ...changes, ...times, reason: "Slip" })
      }

      const download = ({ id }, file = "hours") =>
        ok(org.manager.get(`/pay-runs/${id}/${file}.csv`))
      for (const [worker, ...both] of plan) {
        const replies = await Promise.all([
          act(worker),
          ...both.map((one, at) => act(one, managers[at])),
        ])
        for (const reply of replies) expect([200, 409, 422]).toContain(reply?.status ?? 200)
        for (const run of await runs())
          if (!files.has(run.id)) files.set(run.id, await download(run))
      }
      await closeRun(org, { from: FIRST_DAY, to: "2027-03-09" })

      const [owed, paid, paidPerPerson] = [{}, {}, {}]
      for (const timesheet of await world.db.timesheet.findMany({
        where: { orgId: org.id, status: "approved" },
      })) {
        addTo(owed, timesheet.userId, owedFor(timesheet))
      }
      const figuresOf = (row) => [
        Number(row.Pay.replace(".", "")),
        Number(row["Paid minutes"]),
        Number(row["Driving minutes"]),
      ]
      for (const run of await runs()) {
        const text = await download(run)
        expect(text).toBe(files.get(run.id) ?? text)
        for (const row of csvRows(text)) addTo(paid, row["Person ID"], figuresOf(row))
        for (const row of csvRows(await download(run, "people")))
          addTo(paidPerPerson, row["Person ID"], figuresOf(row))
        seen.correction += run.corrections
        seen.late += run.late
      }
      expect([paid, paidPerPerson]).toEqual([owed, owed])
      expect(await world.db.lateHours.count({ where: { orgId: org.id } })).toBe(0)
    }),
    {
      seed: Number(process.env.RANDOM_SEED ?? 12),
      numRuns: Number(process.env.RANDOM_RUNS ?? 5),
      endOnFailure: true,
    },
  )
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0)
}, 600_000)
