import fc from "fast-check"

import { HOUR, MINUTE, TEST_EPOCH } from "../support/fakes"
import { sharedWorld } from "../support/suite"
import { watchInvariants } from "./invariants"
import { alsoJoin } from "./shiftSteps"

const SEED = Number(process.env.RANDOM_SEED ?? 5)
const RUNS = Number(process.env.RANDOM_RUNS ?? 4)

const world = sharedWorld()

const WEIGHTS = {
  offer: 4,
  accept: 8,
  available: 5,
  decline: 2,
  confirm: 4,
  resend: 1,
  edit: 4,
  book: 3,
  takeOff: 1,
  cancel: 1,
  toggleMember: 1,
  checkIn: 1,
  submit: 6,
  recall: 2,
  approve: 2,
  return: 2,
  wait: 3,
}
const action = fc.record({
  kind: fc.noBias(
    fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
    ),
  ),
  a: fc.noBias(fc.nat(999)),
  b: fc.noBias(fc.nat(999)),
})
/** The actions of one round are sent at once. */
const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
  minLength: 80,
  maxLength: 80,
})

/** One of the latest few, so that actions keep landing on the same records. */
const pick = (rows, n) => rows.slice(-4)[n % Math.min(rows.length, 4)]

/** Four people who all work for the same two organisations. */
async function cast() {
  const orgs = [
    await world.org({ staff: 4, timezone: "UTC" }),
    await world.org({ staff: 0, timezone: "UTC" }),
  ]
  const people = orgs[0].staff
  for (const who of people) await alsoJoin(orgs[1], who)
  return { orgs, people }
}

function timesFrom(hoursAhead: number, length: number) {
  const start = new Date(world.clock.now().getTime() + hoursAhead * HOUR).toISOString()
  const end = new Date(Date.parse(start) + length * HOUR).toISOString()
  return { date: start.slice(0, 10), start: start.slice(11, 16), end: end.slice(11, 16) }
}

function perform({ kind, a, b }, { orgs, people }, { shifts, offers, bookings, timesheets }) {
  const byAge = (rows) => [...rows].sort((x, y) => order(x) - order(y))
  const titleOf = (id) => Number(shifts.find((one) => one.id === id).title)
  const order = (row) =>
    row.bookingId
      ? order(bookings.find(({ id }) => id === row.bookingId))
      : titleOf(row.shiftId ?? row.id) * 10 + people.findIndex(({ id }) => id === row.userId)
  const managerOf = (row) => orgs.find(({ id }) => id === row.orgId).manager
  const ownerOf = (row) => people.find(({ id }) => id === row.userId)
  const suits = {
    accept: ({ mode, status }) => mode === "first" && ["offered", "filled"].includes(status),
    available: ({ mode, status }) => mode === "confirm" && status === "offered",
    confirm: ({ id }) => offers.some((one) => one.shiftId === id && one.status === "available"),
  }[kind]
  // Mostly a shift that the action could work on, and sometimes any.
  const shift = pick(byAge(suits && a % 5 ? shifts.filter(suits) : shifts), a)
  const offer = pick(byAge(offers.filter(({ shiftId }) => shiftId === shift?.id)), b)
  const booking = pick(
    byAge(bookings.filter(({ endsAt }) => b % 5 === 0 || endsAt <= world.clock.now())),
    a,
  )
  const timesheet = pick(
    byAge(timesheets.filter(({ status }) => b % 4 === 0 || status === "submitted")),
    a,
  )
  const manage = (path, body) => shift && managerOf(shift).post(`/shifts/${shift.id}/${path}`, body)

  switch (kind) {
    case "accept":
    case "available":
    case "decline":
      return (
        offer && ownerOf(offer).post(`/offers/${offer.id}/${kind}`, { shiftVersion: shift.version })
      )
    case "confirm": {
      const willing = offers.filter(
        (one) => one.shiftId === shift?.id && one.status === "available",
      )
      return manage("confirm", {
        userIds: byAge(willing)
          .slice(0, 1 + (b % 3))
          .map(({ userId }) => userId),
      })
    }
    case "resend":
      return manage("offers", { userIds: [people[b % 4].id] })
    case "book":
      return manage("bookings", { userId: people[b % 4].id })
    case "takeOff":
      return manage("take-off", { userId: people[b % 4].id })
    case "cancel":
      return manage("cancel", { reason: "Rain" })
    case "edit": {
      const changes = [
        timesFrom((b % 40) - 10, 4),
        { places: 1 + (b % 3) },
        { payRate: b, reason: "Agreed" },
        { mode: "first" },
      ][b % 4]
      return shift && managerOf(shift).patch(`/shifts/${shift.id}`, changes)
    }
    case "toggleMember":
      return orgs[a % 2].manager.patch(`/orgs/${orgs[a % 2].id}/members/${people[b % 4].id}`, {
        active: a % 3 > 0,
      })
    case "checkIn":
      return (
        booking &&
        ownerOf(booking).post(`/bookings/${booking.id}/check-in`, { at: world.clock.now() })
      )
    case "submit": {
      const hours = booking && {
        start: new Date(booking.startsAt - (b % 3) * 90 * MINUTE),
        end: booking.endsAt,
        breakMin: b % 45,
      }
      return booking && ownerOf(booking).post(`/bookings/${booking.id}/timesheet`, hours)
    }
    case "recall":
      return timesheet && ownerOf(timesheet).post(`/timesheets/${timesheet.id}/recall`)
    case "approve":
    case "return":
      return (
        timesheet &&
        managerOf(timesheet).post(`/timesheets/${timesheet.id}/${kind}`, {
          version: timesheet.version,
          reason: "Check",
        })
      )
  }
}

/** The title numbers the shift, so that a seed picks the same records whatever their ids. */
async function offerShift({ a, b }, { orgs }, title: number) {
  const org = orgs[a % 2]
  const fields = { title: String(title), places: 1 + (a % 3), mode: b % 3 ? "first" : "confirm" }
  const { id } = await org.shift({ ...fields, ...timesFrom([1, 2, 4, 26][b % 4], 2 + (a % 5)) })
  return org.manager.post(`/shifts/${id}/offers`, {})
}

test(
  "random actions by several people never overbook, overlap or change an approved timesheet",
  async () => {
    const succeeded = new Set()
    await fc.assert(
      fc.asyncProperty(rounds, async (played) => {
        world.clock.set(TEST_EPOCH)
        const stage = await cast()
        const check = watchInvariants(
          world.db,
          stage.orgs.map(({ id }) => id),
        )
        let state = await check(world.clock.now())
        let made = 0
        for (const round of played) {
          const wait = round.find(({ kind }) => kind === "wait")
          if (wait) world.clock.advance((1 + (wait.a % 6)) * HOUR)
          await Promise.all(
            round.map(async (step) => {
              if (step.kind === "wait") return step.b % 2 && world.runJobs()
              const reply = await (step.kind === "offer"
                ? offerShift(step, stage, ++made)
                : perform(step, stage, state))
              expect([step, reply?.status >= 500]).toEqual([step, false])
              if (reply?.status === 200) succeeded.add(step.kind)
            }),
          )
          state = await check(world.clock.now())
        }
      }),
      { seed: SEED, numRuns: RUNS, endOnFailure: true },
    )
    // Guards against a run that passes because everything was refused.
    expect([...succeeded, "wait"].sort()).toEqual(Object.keys(WEIGHTS).sort())
  },
  30 * MINUTE,
)
