import fc from "fast-check"

import { clockErrorMs, noteServerTime, setClockError } from "../serverClock"

const SERVER_TIME = Date.parse("2027-03-01T08:00:00Z")
const delay = fc.integer({ min: 0, max: 15_000 })

function errorAfterReply(trueError, out, back) {
  noteServerTime(SERVER_TIME, SERVER_TIME + trueError - out, SERVER_TIME + trueError + back)
  return clockErrorMs()
}

test("one reply finds any error to within a minute, and a right clock stays exactly right", () => {
  const error = fc.integer({ min: -1e10, max: 1e10 })
  fc.assert(
    fc.property(error, error, delay, delay, (before, actual, out, back) => {
      setClockError(before)
      expect(Math.abs(errorAfterReply(actual, out, back) - actual)).toBeLessThan(60_000)
      expect(errorAfterReply(0, out, back)).toBe(0)
    }),
    { seed: 1 },
  )
})

test("a reply without the server's time changes nothing", () => {
  setClockError(5e6)
  noteServerTime(NaN, 0, 1)
  expect(clockErrorMs()).toBe(5e6)
})
