import fc from "fast-check"

import { keepInPlace } from "../keepInPlace"

const rows = (ids) => [...ids].map((id) => ({ id }))
const ids = (list) => list.map(({ id }) => id).join("")

test("however many rows leave, none changes its place", () => {
  fc.assert(
    fc.property(fc.subarray([..."abcdefgh"]), (left) => {
      expect(ids(keepInPlace(rows("abcdefgh"), rows(left)))).toBe("abcdefgh")
    }),
    { seed: 1 },
  )
})

test("new rows take their own places, and a row pushed onto the next page has not left", () => {
  expect(ids(keepInPlace(rows("abd"), rows("acde")))).toBe("abcde")
  expect(ids(keepInPlace(rows("bcd"), rows("abc"), true))).toBe("abc")
})
