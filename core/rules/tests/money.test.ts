import fc from "fast-check"

import { formatAmount, formatMoney, formatRate, MAX_RATE, payFor, readRate } from "../money"

const SEEDED = { seed: 1250, numRuns: 500 }
const rate = fc.integer({ min: 0, max: MAX_RATE })

test.each([
  [
    "GBP",
    1250,
    [
      "12.50",
      "12,50",
      "12.5",
      " £12.50 ",
      "12,50 GBP",
      "£12.50/h",
      "١٢٫٥٠",
      "１２．５０",
      "012.50",
    ],
  ],
  ["GBP", 1200, ["12", "12.", "12,00"]],
  ["GBP", 50, [".5", "0,50"]],
  ["EUR", 120000, ["1200", "1,200.00", "1.200,00", "1 200", "1'200.00", "1 200,00 €"]],
  ["INR", 12000000, ["1,20,000"]],
  ["JPY", 1200, ["1200", "1,200", "1.200", "¥1,200", "1200.00"]],
  ["KWD", 2750, ["2.750", "2,750", "2.75"]],
])("in %s, %i minor units however they are typed", (currency, value, typed) => {
  expect(typed.map((text) => readRate(text, currency))).toEqual(typed.map(() => ({ value })))
})

test.each([
  ["GBP", "1,200", /unclear/],
  ["GBP", "12.505", /unclear/],
  ["GBP", "0.125", /has 2 decimals/],
  ["JPY", "12.5", /has no decimals/],
  ["GBP", "9999999", /at most/],
  ...["", ".", "-12", "12 50", "12.5.0", "1e3", "12-15", "12£50", "50p", "twelve"].map((text) => [
    "GBP",
    text,
    /such as 12.50/,
  ]),
])("in %s, %j gets a message that names the cause", (currency, typed, message) => {
  expect(readRate(typed, currency).problem).toMatch(message)
})

test("a rate reads back from each way that it is shown", () => {
  fc.assert(
    fc.property(
      rate,
      fc.constantFrom("GBP", "AUD", "CHF", "JPY", "KWD", "HUF"),
      (value, currency) => {
        const plain = formatAmount(value, currency)
        const shown = [
          plain,
          plain.replace(".", ","),
          formatMoney(value, currency),
          formatRate(value, currency),
        ]
        expect(shown.map((text) => readRate(text, currency))).toEqual(Array(4).fill({ value }))
      },
    ),
    SEEDED,
  )
})

test("pay is rounded half up, once", () => {
  expect([
    payFor(10, 6000),
    payFor(450, 1250),
    payFor(1, 30),
    payFor(1, 29),
    payFor(3, 1250),
  ]).toEqual([1000, 9375, 1, 0, 63])
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1440 }), rate, (minutes, hourly) => {
      const exact = BigInt(minutes) * BigInt(hourly)
      expect(BigInt(payFor(minutes, hourly))).toBe(exact / 60n + (exact % 60n >= 30n ? 1n : 0n))
    }),
    SEEDED,
  )
})
