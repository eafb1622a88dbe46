import fc from "fast-check"

import { bookingActions } from "../bookings"
import { hoursProblem, paidMinutesOf } from "../hours"
import { offerActions } from "../offers"
import { managerActions } from "../shifts"
import { HOUR_MS, MINUTE_MS } from "../time"
import { remindersDue } from "../timesheets"

const START = Date.parse("2027-03-02T09:00:00Z")
const hour = (hours: number) => START + hours * HOUR_MS
const span = { startsAt: hour(0), endsAt: hour(8) }
const shift = { ...span, status: "offered", mode: "first", places: 2, filled: 1 }
const allowed = (actions) =>
  Object.keys(actions)
    .filter((name) => actions[name])
    .join(" ")

test.each([
  ["pending", null, {}, -48, "accept decline"],
  ["pending", null, { mode: "confirm" }, -48, "available decline"],
  ["available", null, { mode: "confirm" }, -48, "decline"],
  ["declined", null, {}, -48, "accept"],
  ["declined", null, { filled: 2 }, -48, ""],
  ["withdrawn", "takenOff", {}, -48, ""],
  ["pending", null, {}, 8, ""],
  ["accepted", null, {}, -24.01, "decline"],
  ["confirmed", null, {}, -24, ""],
])("an offer %s (%s) on %j at %d h allows %j", (status, closedBy, changes, hours, expected) => {
  expect(allowed(offerActions({ status, closedBy }, { ...shift, ...changes }, hour(hours)))).toBe(
    expected,
  )
})

test.each([
  [{}, -4.01, ""],
  [{}, -4, "checkIn"],
  [{ checkInAt: hour(0) }, 1, ""],
  [{}, 8, "submit"],
  [{ timesheet: { status: "submitted" } }, 9, "recall"],
  [{ timesheet: { status: "returned" } }, 9, "submit"],
  [{ timesheet: { status: "approved" } }, 9, ""],
  [{ cancelledAt: hour(-1) }, 9, ""],
  [{ cancelledAt: hour(2) }, 9, "submit"],
  [{ cancelledAt: hour(9) }, 10, ""],
  [{ cancelledAt: hour(9), checkInAt: hour(0) }, 10, "submit"],
])("a booking %j at %d h allows %j", (state, hours, expected) => {
  const booking = { ...span, checkInAt: null, cancelledAt: null, timesheet: null, ...state }
  expect(allowed(bookingActions(booking, shift, hour(hours)))).toBe(expected)
})

test.each([
  [{ status: "draft" }, -1, "edit delete book send"],
  [{ status: "draft" }, 8, "edit delete book"],
  [{ mode: "confirm" }, -1, "edit cancel book send confirm"],
  [{ mode: "confirm", filled: 2 }, -1, "edit cancel"],
  [{ status: "cancelled" }, -1, ""],
])("a shift %j at %d h allows its manager %j", (changes, hours, expected) => {
  expect(allowed(managerActions({ ...shift, ...changes }, hour(hours)))).toBe(expected)
})

test("reminders fall due 2 and 24 hours after the end", () => {
  expect([9.99, 10, 31.99, 32].map((hours) => remindersDue(span, hour(hours)))).toEqual([
    0, 1, 1, 2,
  ])
})

test("hours pass exactly when they are within the limits, and then pay for at least a minute", () => {
  const around = (...limits) =>
    fc.tuple(fc.constantFrom(...limits), fc.integer({ min: -2, max: 2 })).map(([a, b]) => a + b)
  fc.assert(
    fc.property(
      around(0, 480, 1440),
      around(0, 480, 1440),
      around(0, 600),
      (length, breakMin, drivingMin) => {
        const hours = { start: START, end: START + length * MINUTE_MS, breakMin, drivingMin }
        const isValid =
          length <= 1440 &&
          breakMin >= 0 &&
          breakMin < length &&
          drivingMin >= 0 &&
          drivingMin <= 600
        expect(hoursProblem(hours, span, hour(48)) === null).toBe(isValid)
        if (isValid) expect(paidMinutesOf(hours)).toBe(length - breakMin)
      },
    ),
    { seed: 450, numRuns: 1000 },
  )
})
