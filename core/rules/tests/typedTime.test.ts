import fc from "fast-check"

import { readMinutes, readWholeNumber } from "../reading"
import { addDays, formatDate, isDate } from "../time"
import { calendarStart, readDate, readStartTime, readTime } from "../typedTime"

const SEEDED = { seed: 900, numRuns: 300 }

test.each([
  [
    "09:00",
    [
      "9:00",
      "0900",
      "900",
      "9am",
      " 9 AM ",
      "9 a.m.",
      "9.00",
      "09",
      "9h",
      "09:00:00",
      "٠٩:٠٠",
      "９：００",
    ],
  ],
  ["17:30", ["17:30", "1730", "5:30pm", "530p", "17h30", "17.30", "17 30", "17:30pm", "1730 hrs"]],
  ["00:00", ["00:00", "24:00", "12am", "midnight", "0"]],
  ["12:00", ["12", "12pm", "noon", "1200"]],
  ["00:30", ["12:30am", "0030"]],
])("%s however it is typed", (value, typed) => {
  expect(typed.map(readTime)).toEqual(typed.map(() => ({ value })))
})

test.each([
  "",
  "25:00",
  "24:30",
  "9:60",
  "9:5",
  "9.5",
  "13am",
  "0pm",
  "-9",
  "9-5",
  "soon",
  "99",
  "09:00:30",
])("%j is not a time", (typed) => {
  expect(readTime(typed).problem).toMatch(/Enter a time/)
})

test("a bare hour that could be morning or evening is asked about", () => {
  expect(readTime("5").problem).toBe("5 could be morning or evening. Enter 5am or 5pm")
})

test("every minute of the day reads the same on either clock", () => {
  for (let minute = 0; minute < 1440; minute++) {
    const value = new Date(minute * 60_000).toISOString().slice(11, 16)
    const hour = Math.floor(minute / 60)
    const forms = [
      value,
      value.replace(":", ""),
      `${hour}.${value.slice(3)}`,
      `${hour % 12 || 12}${value.slice(2)} ${hour < 12 ? "am" : "PM"}`,
    ]
    expect(forms.map((form) => readTime(form).value)).toEqual(Array(4).fill(value))
  }
})

test.each([
  "2027-03-27",
  "2027/3/27",
  "27/3/2027",
  "27.03.2027",
  "3/27/2027",
  "27 mar 27",
  "27-Mar-2027",
  "Saturday, March 27th 2027",
  "2027年3月27日",
  "٢٧/٠٣/٢٠٢٧",
])("%s is 27 March 2027", (typed) => {
  expect(readDate(typed)).toEqual({ value: "2027-03-27" })
})

test.each([
  ["3/4/2027", /3 April or 4 March/],
  ["27/03/28", /with its year/],
  ["27 Mar", /with its year/],
  ["29 Feb 2027", /not in the calendar/],
  ["2027-13-01", /not in the calendar/],
  ["0001-01-01", /2000 to 2099/],
  ["Fri 27 Mar 2027", /is a Saturday/],
])("%s gets a message that names the cause", (typed, message) => {
  expect(readDate(typed).problem).toMatch(message)
})

test("every date reads back from how it is shown", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 36_524 }), (days) => {
      const value = addDays("2000-01-01", days)
      expect([readDate(value), readDate(formatDate(value))]).toEqual([{ value }, { value }])
    }),
    SEEDED,
  )
})

test("any text gives a real date or time, or a problem", () => {
  const near = fc.string({
    unit: fc.constantFrom(..."0123456789012:./- apm", "mar", "2027"),
    maxLength: 9,
  })
  fc.assert(
    fc.property(fc.oneof(near, fc.string({ unit: "binary" })), (typed) => {
      const [date, time] = [readDate(typed), readTime(typed)]
      expect(date.problem !== undefined || isDate(date.value)).toBe(true)
      expect(time.problem !== undefined || /^([01]\d|2[0-3]):[0-5]\d$/.test(time.value)).toBe(true)
    }),
    { ...SEEDED, numRuns: 2000 },
  )
})

test.each([
  [
    30,
    ["30", " 30 Min", "٣٠", "0:30", ":30", "0.5", "0,5", ".5", "0.50", "0.5 hours", "30.0", "٠٫٥"],
  ],
  [90, ["90", "1.5h", "1,5", "1:30", "1h30", "1.5 hrs"]],
  [75, ["1 h 15 min", "1.25"]],
  [60, ["1h", "1.0"]],
  [6, ["0.1"]],
])("%i minutes however they are typed", (value, typed) => {
  expect(typed.map(readMinutes)).toEqual(typed.map(() => ({ value })))
})

test.each([
  ["1.30", "1.30 is unclear. Enter minutes, such as 90"],
  ["0,45", "0.45 is unclear. Enter minutes, such as 45"],
  ...["-5", "1e2", "", ":", "7.5 min", "30.5", "0.66"].map((typed) => [
    typed,
    "Enter whole minutes, such as 30",
  ]),
])("%j is not taken as minutes", (typed, problem) => {
  expect(readMinutes(typed)).toEqual({ problem })
})

test("a start of 24:00 on Friday is the night of Friday into Saturday", () => {
  const starts = ["24:00", "2400", "Midnight", "00:00", "12am"].map((typed) =>
    calendarStart("2027-03-05", readStartTime(typed).value),
  )
  expect(starts.map(({ date, start }) => `${date} ${start}`)).toEqual([
    ...Array(3).fill("2027-03-06 00:00"),
    ...Array(2).fill("2027-03-05 00:00"),
  ])
})

test("counts are whole numbers, in any script", () => {
  expect(["１２", "1.5", ""].map((typed) => readWholeNumber(typed).value ?? null)).toEqual([
    12,
    null,
    null,
  ])
})
