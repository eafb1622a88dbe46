import fc from "fast-check"

import { addDays, isDate } from "@core/rules/time"

import {
  clockTimes,
  dayName,
  daysOfMonth,
  monthAfter,
  monthBefore,
  monthOf,
  localTimes,
} from "../dates"

test("months cover the calendar with no gap and no overlap", () => {
  fc.assert(
    fc.property(fc.integer({ min: 40, max: 36_000 }), (days) => {
      const date = addDays("2000-01-01", days)
      const month = monthOf(date)
      const { from, to } = daysOfMonth(month)
      expect(isDate(to) && from <= date && date <= to).toBe(true)
      expect(addDays(to, 1)).toBe(`${monthAfter(month)}-01`)
      expect(monthBefore(monthAfter(month))).toBe(month)
    }),
    { seed: 5 },
  )
})

test("a day outside this year names its year", () => {
  expect(dayName("2027-12-31", "2027-03-01")).toBe("Fri 31 Dec")
  expect(dayName("2028-01-01", "2027-03-01")).toBe("Sat 1 Jan 2028")
})

test.each([
  ["2027-03-02T00:00:00Z", "16:00–00:00"],
  ["2027-03-02T02:00:00Z", "16:00–02:00 next day"],
])("a shift that ends at %s reads %s", (endsAt, words) => {
  expect(clockTimes({ startsAt: "2027-03-01T16:00:00Z", endsAt }, "Europe/London")).toBe(words)
  expect(localTimes({ start: "16:00", end: endsAt.slice(11, 16) })).toBe(words)
})
