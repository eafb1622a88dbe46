import fc from "fast-check"

import { attendanceOf, LATE_AFTER_MINUTES } from "../attendance"

const MINUTE = 60_000
const START = Date.parse("2027-03-01T17:00:00Z")
const shift = { startsAt: START, endsAt: START + 360 * MINUTE }
const booked = {
  bookedAt: START - 1440 * MINUTE,
  checkInAt: null,
  cannotAttend: false,
  didNotWork: false,
}
const at = (minutes) => START + minutes * MINUTE

test.each([
  ["before the start", {}, -1, "expected", 0],
  ["just after it", {}, 4, "notCheckedIn", 0],
  ["five minutes after it", {}, 5, "late", 5],
  ["once it has ended", {}, 360, "notCheckedIn", 0],
  ["a walk-in", { bookedAt: at(30) }, 60, "notCheckedIn", 0],
  ["having said that they cannot come", { cannotAttend: true }, 60, "cannotAttend", 0],
  ["having come all the same", { cannotAttend: true, checkInAt: at(20) }, 60, "checkedIn", 20],
  [
    "on time by a fast clock",
    { checkInAt: at(20), checkInClockErrorSec: 1200 },
    60,
    "checkedIn",
    0,
  ],
])("%s", (_, person, minutes, state, minutesLate) => {
  expect(attendanceOf({ ...booked, ...person }, shift, at(minutes))).toEqual({ state, minutesLate })
})

test("checking in freezes the lateness that was being shown", () => {
  fc.assert(
    fc.property(fc.integer({ min: -240, max: 359 }), fc.nat(600), (arrival, later) => {
      const shown = attendanceOf(booked, shift, at(arrival)).minutesLate
      const after = attendanceOf({ ...booked, checkInAt: at(arrival) }, shift, at(arrival + later))
      expect(after).toEqual({ state: "checkedIn", minutesLate: shown })
      expect(shown).toBe(arrival >= LATE_AFTER_MINUTES ? arrival : 0)
    }),
    { seed: 14 },
  )
})
