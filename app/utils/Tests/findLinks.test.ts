import fc from "fast-check"

import { findLinks } from "../findLinks"

const found = (text: string) =>
  findLinks(text).map(({ start, end, url }) => [text.slice(start, end), url])

test.each([
  [
    "The plan (https://example.com/a_(b)?c=1).",
    "https://example.com/a_(b)?c=1",
    "https://example.com/a_(b)?c=1",
  ],
  ["See www.example.com, please", "www.example.com", "http://www.example.com"],
  ["Call 07700 900123.", "07700 900123", "tel:07700900123"],
  ["Call 07700900123 10:30 or later", "07700900123", "tel:07700900123"],
  ["Chef: +44 (0)117 496 0123", "+44 (0)117 496 0123", "tel:+441174960123"],
  ["+447700900123", "+447700900123", "tel:+447700900123"],
  ["Desk (415) 555-0132", "(415) 555-0132", "tel:4155550132"],
  ["Or 415-555-0132", "415-555-0132", "tel:4155550132"],
  ["01.99.00.12.34", "01.99.00.12.34", "tel:0199001234"],
  ["اتصل 0491 570 006 الآن", "0491 570 006", "tel:0491570006"],
  ["tel:999", "tel:999", "tel:999"],
])("%s has one link", (text, written, url) => {
  expect(found(text)).toEqual([[written, url]])
})

test.each([
  "javascript:alert(1)",
  "ftp://example.com/a and mailto:ada@example.com and ada@example.com",
  "On 01-03-2027 0900, or 2027-03-01 09:00",
  "From 0900-1700 12 people",
  "Door code 0451, £1,000.50, order 1234567890123",
])("%s has none", (text) => {
  expect(found(text)).toEqual([])
})

test("links never overlap, and lead only to the web or the phone", () => {
  const piece = fc.constantFrom(
    "http://",
    "tel:",
    "data:",
    "//",
    "a.com",
    "07700",
    "900123",
    " ",
    "+",
    "(",
    ")",
    "@",
    "/",
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      findLinks(pieces.join("")).forEach(({ start, end, url }, index, all) => {
        expect(url).toMatch(/^(https?:\/\/|tel:)/)
        expect([start >= (all[index - 1]?.end ?? 0), end > start]).toEqual([true, true])
      })
    }),
    { seed: 16, numRuns: 300 },
  )
})
