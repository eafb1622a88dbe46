import { execFileSync } from "node:child_process"
import { join } from "node:path"

import { buildSync } from "esbuild"

import { formatDate, formatMinutes, overlaps, weekdayOf } from "../time"
import { timeCases } from "./timeCases"

timeCases()

test("durations, dates and weekdays read as people say them", () => {
  expect([450, 480, 45, 0].map(formatMinutes)).toEqual(["7 h 30 min", "8 h", "45 min", "0 min"])
  expect(formatDate("2027-03-27")).toBe("Sat 27 Mar 2027")
  expect(weekdayOf("2027-03-28")).toBe(0)
})

test("spans that only touch do not overlap", () => {
  const morning = { startsAt: 8, endsAt: 12 }
  expect(overlaps(morning, { startsAt: 12, endsAt: 16 })).toBe(false)
  expect(overlaps(morning, { startsAt: 11, endsAt: 16 })).toBe(true)
})

// Jest cannot change its own process's zone, so these run in another.
test.each(["Pacific/Kiritimati", "America/Los_Angeles", "Europe/London"])(
  "a process in %s gets the same answers",
  (TZ) => {
    const contents = `
    import { dayBounds, formatDate } from "./time"
    import { formatSpan, spanOn } from "./localTimes"
    const span = (date, start) => spanOn(date, { start, end: "06:00" }, "Europe/London").span
    const spans = [span("2027-03-27", "22:00"), span("2027-10-30", "22:00"), span("2027-03-14", "02:30")]
    console.log(JSON.stringify([
      new Date("2027-07-01").getTimezoneOffset() !== 0,
      spans.map((one) => [(one.endsAt - one.startsAt) / 60000, formatSpan(one, "Europe/London")]),
      formatDate("2027-03-28"),
      dayBounds("2027-03-28", "Asia/Tokyo").startsAt,
    ]))`
    const stdin = { contents, resolveDir: join(__dirname, "..") }
    const [{ text }] = buildSync({
      stdin,
      bundle: true,
      write: false,
      platform: "node",
    }).outputFiles
    const printed = execFileSync(process.execPath, { input: text, env: { ...process.env, TZ } })
    expect(JSON.parse(printed.toString())).toEqual([
      true,
      [
        [420, "22:00–06:00"],
        [540, "22:00–06:00"],
        [210, "02:30–06:00"],
      ],
      "Sun 28 Mar 2027",
      "2027-03-27T15:00:00.000Z",
    ])
  },
)
