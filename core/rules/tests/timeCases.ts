import fc from "fast-check"

import { paidMinutesOf, workedSpan } from "../hours"
import { formatSpan, occurrenceOf, spanOn, localTimesOf } from "../localTimes"
import { addDays, dateIn, dayBounds, instantsAt, MINUTE_MS, minutesBetween, timeIn } from "../time"

const LONDON = "Europe/London"
const SEEDED = { seed: 20270327, numRuns: 150 }

/** Evenings before a clock change, with half-hour, midnight and southern ones among them. */
const CHANGES = [
  [LONDON, "2027-03-27"],
  [LONDON, "2027-10-30"],
  ["America/New_York", "2027-03-13"],
  ["America/St_Johns", "2027-11-06"],
  ["Australia/Lord_Howe", "2027-04-03"],
  ["Australia/Lord_Howe", "2027-10-02"],
  ["America/Santiago", "2027-04-03"],
  ["America/Santiago", "2027-09-04"],
  ["America/Havana", "2027-11-06"],
  ["Pacific/Auckland", "2027-09-25"],
  ["Asia/Kathmandu", "2027-12-31"],
  ["Pacific/Kiritimati", "2028-02-28"],
  ["UTC", "2027-03-27"],
]

const nearAChange = fc
  .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: 0, max: 48 * 4 }))
  .map(([[zone, date], quarters]) => ({
    zone,
    at: new Date(Date.parse(date) + quarters * 15 * MINUTE_MS),
  }))

function londonShift(date: string, start: string, end: string) {
  return { date, start, timezone: LONDON, ...spanOn(date, { start, end }, LONDON).span }
}

/** The cases that the time rules must meet. */
export function timeCases() {
  test.each([
    ["2027-03-02", "09:00", "17:00", 30, 450],
    ["2027-03-27", "22:00", "06:00", 30, 390],
    ["2027-10-30", "22:00", "06:00", 30, 510],
    ["2027-06-01", "16:00", "00:00", 0, 480],
    ["2027-06-01", "08:00", "08:00", 0, 1440],
  ])("in London, %s %s–%s less %i pays %i minutes", (date, start, end, breakMin, paid) => {
    const { span } = workedSpan(londonShift(date, start, end), { start, end })
    expect(paidMinutesOf({ start: span.startsAt, end: span.endsAt, breakMin })).toBe(paid)
  })

  test("a skipped time is refused with the reason", () => {
    expect(spanOn("2027-03-27", { start: "22:00", end: "01:30" }, LONDON).problem).toEqual({
      code: "skipped_time",
      field: "end",
      message: "There is no 01:30 on Sun 28 Mar: the clocks go forward and skip it",
    })
  })

  test("a repeated time must be chosen, and then says which it is", () => {
    const ending = (endOccurrence?) =>
      spanOn("2027-10-30", { start: "22:00", end: "01:30", endOccurrence }, LONDON)
    expect(ending()).toMatchObject({
      repeated: { start: false, end: true },
      problem: { code: "repeated_time" },
    })
    expect(ending("first").span.endsAt.toISOString()).toBe("2027-10-31T00:30:00.000Z")
    expect(ending("second").span.endsAt.toISOString()).toBe("2027-10-31T01:30:00.000Z")
    expect(formatSpan(ending("second").span, LONDON)).toBe("22:00–01:30 (second)")
  })

  test.each([
    ["00:00", "08:00", "23:45", "2027-01-09T23:45"],
    ["23:30", "07:00", "00:15", "2027-01-11T00:15"],
    ["22:00", "06:00", "20:00", "2027-01-10T20:00"],
    ["22:00", "06:00", "03:00", "2027-01-11T03:00"],
    ["09:00", "10:00", "22:00", "2027-01-10T22:00"],
    ["18:00", "23:00", "07:00", "2027-01-10T07:00"],
    ["03:00", "20:00", "19:00", "2027-01-10T19:00"],
  ])("on a shift of 10 January %s–%s, a start typed as %s is %s", (start, end, typed, expected) => {
    const { span } = workedSpan(londonShift("2027-01-10", start, end), { start: typed, end })
    expect(span.startsAt.toISOString()).toBe(`${expected}:00.000Z`)
  })

  test("a day is as long as the clocks make it, even where they skip midnight", () => {
    const length = (date, zone) => {
      const { startsAt, endsAt } = dayBounds(date, zone)
      return minutesBetween(startsAt, endsAt) / 60
    }
    expect(["2027-03-27", "2027-03-28", "2027-10-31"].map((date) => length(date, LONDON))).toEqual([
      24, 23, 25,
    ])
    expect(["2027-09-04", "2027-09-05"].map((date) => length(date, "America/Santiago"))).toEqual([
      24, 23,
    ])
  })

  test("an unknown zone is an error, never a wrong time", () => {
    expect(() => dateIn(0, "Mars/Olympus")).toThrow(/not known/)
  })

  test("every instant is found again from its date and clock time, and lies in its day", () => {
    fc.assert(
      fc.property(nearAChange, ({ zone, at }) => {
        const date = dateIn(at, zone)
        const found = instantsAt(date, timeIn(at, zone), zone)
        expect(found[occurrenceOf(at, zone) === "second" ? 1 : 0]).toEqual(at)
        const { startsAt, endsAt } = dayBounds(date, zone)
        expect(startsAt <= at && at < endsAt).toBe(true)
        expect(dateIn(startsAt.getTime() - 1, zone)).toBe(addDays(date, -1))
      }),
      SEEDED,
    )
  })

  test("a prefilled form gives back the span that it came from", () => {
    fc.assert(
      fc.property(nearAChange, fc.integer({ min: 61, max: 23 * 60 }), ({ zone, at }, minutes) => {
        const span = { startsAt: at, endsAt: new Date(at.getTime() + minutes * MINUTE_MS) }
        const times = localTimesOf(span, zone)
        const shift = { ...span, date: dateIn(at, zone), start: times.start, timezone: zone }
        expect(workedSpan(shift, times).span).toEqual(span)
      }),
      SEEDED,
    )
  })
}
