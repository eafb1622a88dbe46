import fc from "fast-check"

import { rateQuestion } from "../money"
import { MINUTE_MS } from "../time"
import { clearTimeText, lengthQuestion, possibleTimes } from "../timeQuestions"
import { readTime } from "../typedTime"

const pair = (text) => {
  const [start, end] = text.split("-")
  return { start, end }
}
const choices = (typed, scheduled?) =>
  possibleTimes(pair(typed), scheduled && pair(scheduled)).map(
    ({ start, end }) => `${start}-${end}`,
  )

test.each([
  ["9:00-5:00", ["09:00-17:00", "21:00-05:00"]],
  ["9-5", ["09:00-17:00", "21:00-05:00"]],
  ["2:30-6:30", ["02:30-06:30", "14:30-18:30", "02:30-18:30", "14:30-06:30"]],
  ["8pm-12", ["20:00-00:00", "20:00-12:00"]],
  ["8pm-11:30", ["20:00-23:30", "20:00-11:30"]],
  ["09:00-5:00", ["09:00-17:00", "09:00-05:00"]],
  ["5:30-11pm", ["17:30-23:00", "05:30-23:00"]],
  ...[
    "9:00-17:00",
    "22:00-6:00",
    "10:00-12:00",
    "10:00-23:00",
    "9am-5pm",
    "0900-1200",
    "9:00-",
    "soon-5",
  ].map((typed) => [typed, []]),
])("a shift of %s has the choices %j", (typed, expected) => {
  expect(choices(typed)).toEqual(expected)
})

test.each([
  ["09:00-5:30", "09:00-17:00", ["09:00-17:30", "09:00-05:30"]],
  ["20:00-11:30", "20:00-23:00", ["20:00-23:30", "20:00-11:30"]],
  ["10:00-11:30", "22:00-23:00", ["10:00-11:30", "22:00-23:30", "10:00-23:30", "22:00-11:30"]],
  ["22:00-5:30", "22:00-06:00", []],
  ["9:10-12:15", "09:00-12:00", []],
])("hours of %s on a shift of %s have the choices %j", (typed, scheduled, expected) => {
  expect(choices(typed, scheduled)).toEqual(expected)
})

test("a shift's own times, and any answer once chosen, are never asked about", () => {
  const time = fc
    .nat(1439)
    .map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16))
  const times = fc.record({ start: time, end: time })
  fc.assert(
    fc.property(times, times, (chosen, scheduled) => {
      const written = { start: clearTimeText(chosen.start), end: clearTimeText(chosen.end) }
      expect([readTime(written.start).value, readTime(written.end).value]).toEqual([
        chosen.start,
        chosen.end,
      ])
      expect([
        possibleTimes(written),
        possibleTimes(written, scheduled),
        possibleTimes(scheduled),
        possibleTimes(scheduled, scheduled),
      ]).toEqual([[], [], [], []])
    }),
    { seed: 1730, numRuns: 500 },
  )
})

test("anything over 16 hours is asked about", () => {
  const ask = (minutes) => lengthQuestion({ startsAt: 0, endsAt: minutes * MINUTE_MS })
  expect([960, 961, 1440].map(ask)).toEqual([
    null,
    "That is 16 h 1 min from start to end. Are both times right?",
    "That is 24 h from start to end. Are both times right?",
  ])
})

test.each([
  [{ rate: 12500 }, "£125.00/h is far above this role's usual £12.00/h. Is it right?"],
  [{ rate: 3600 }, "£36.00/h is far above this role's usual £12.00/h. Is it right?"],
  [{ rate: 400 }, "£4.00/h is far below this role's usual £12.00/h. Is it right?"],
  [{ rate: 3599 }, null],
  [{ rate: 401 }, null],
  [{ rate: 1250, defaultRate: 0 }, null],
])("the rate %j raises the question %j", (rates, question) => {
  expect(rateQuestion({ defaultRate: 1200, currency: "GBP", ...rates })).toBe(question)
})
