import fc from "fast-check"

import { nextPayPeriod, periodAround, periodBefore, weeksOver } from "../periods"
import { addDays, weekdayOf } from "../time"

const anyDate = fc.nat(36_000).map((days) => addDays("2000-02-01", days))

test.each([
  ["week", "2027-03-28", "2027-03-22", "2027-03-28"],
  ["week", "2027-01-01", "2026-12-28", "2027-01-03"],
  ["month", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["month", "2027-12-31", "2027-12-01", "2027-12-31"],
])("the %s around %s runs from %s to %s", (period, date, from, to) => {
  expect(periodAround(period, date)).toEqual({ from, to })
})

test("periods follow one another with no gap and no overlap", () => {
  const property = fc.property(fc.constantFrom("week", "month"), anyDate, (period, date) => {
    const { from, to } = periodAround(period, date)
    expect(from <= date && date <= to).toBe(true)
    expect(addDays(periodBefore(period, date).to, 1)).toBe(from)
  })
  fc.assert(property, { seed: 7 })
})

test("a month's weeks start on Mondays, and the first and last hold its ends", () => {
  const property = fc.property(anyDate, (date) => {
    const month = periodAround("month", date)
    const weeks = weeksOver(month)
    expect(new Set(weeks.map(([first]) => weekdayOf(first)))).toEqual(new Set([1]))
    expect(weeks[0]).toContain(month.from)
    expect(weeks.at(-1)).toContain(month.to)
  })
  fc.assert(property, { seed: 7 })
})

test.each([
  ["2027-03-01 2027-03-07", "2027-03-08 2027-03-14"],
  ["2027-03-01 2027-03-14", "2027-03-15 2027-03-28"],
  ["2027-01-01 2027-01-31", "2027-02-01 2027-02-28"],
  ["2027-02-01 2027-02-28", "2027-03-01 2027-03-31"],
  ["2027-02-08 2027-03-07", "2027-03-08 2027-04-04"],
  ["2027-01-26 2027-02-25", "2027-02-26 2027-03-25"],
  ["2027-03-01 2027-03-15", "2027-03-16 2027-03-31"],
  ["2027-02-16 2027-02-28", "2027-03-01 2027-03-15"],
])("the pay period after %s is %s", (last, next) => {
  const [from, to] = last.split(" ")
  expect(Object.values(nextPayPeriod({ from, to })).join(" ")).toBe(next)
})
