import fc from "fast-check"

import { checkInCaveat, checkInFits } from "../checkIn"
import { DAY_MS, HOUR_MS } from "../time"

const at = (time) => `2027-03-02T${time}:00Z`
const shift = { startsAt: at("11:00"), endsAt: at("17:00") }

test.each([
  ["07:00", true],
  ["17:00", true],
  ["06:30", false],
  ["17:30", false],
])("a check-in at %s fits a shift from 11:00 to 17:00: %s", (time, fits) => {
  expect(checkInFits({ checkInAt: at(time) }, shift)).toBe(fits)
})

test("a known error in the device's clock never changes whether a check-in fits", () => {
  const nearby = fc.integer({ min: -DAY_MS, max: DAY_MS })
  const errorSec = fc.integer({ min: -400 * 86_400, max: 400 * 86_400 })
  fc.assert(
    fc.property(nearby, errorSec, (offset, checkInClockErrorSec) => {
      const trueAt = Date.parse(shift.startsAt) + offset
      const skewed = { checkInAt: trueAt + checkInClockErrorSec * 1000, checkInClockErrorSec }
      expect(checkInFits(skewed, shift)).toBe(checkInFits({ checkInAt: trueAt }, shift))
    }),
    { seed: 1 },
  )
})

test.each([
  [{}, null],
  [{ checkInReceivedAt: at("11:20") }, null],
  [{ checkInReceivedAt: at("19:00") }, "The check-in reached the server 8 hours later."],
  [{ checkInClockErrorSec: 1200 }, "Their device's clock was 20 minutes fast."],
  [
    { checkInClockErrorSec: -48 * 3600, checkInReceivedAt: Date.parse(at("11:00")) + 48 * HOUR_MS },
    "Their device's clock was 2 days slow.",
  ],
])("a check-in at 11:00 with %j has the caveat %s", (record, caveat) => {
  expect(checkInCaveat({ checkInAt: at("11:00"), ...record })).toBe(caveat)
})
