import fc from "fast-check"

import { advance, openAt, openAtEnd } from "../Thread/readPosition"

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, at) => from + at)

test("nothing is seen on the way to the first unread message", () => {
  const news = range(1, 40)
  const opened = openAt(11, news, 1)
  expect(advance(opened, { news, onScreen: range(33, 40), atBottom: true })).toBe(opened)
  expect(advance(opened, { news, onScreen: range(11, 18), atBottom: false })).toMatchObject({
    goingTo: null,
    seenUpTo: 18,
    marker: 11,
  })
})

test("messages that arrive below a reader get the marker, and stay unseen", () => {
  const view = { news: range(1, 45), onScreen: range(10, 17), atBottom: false }
  expect(advance(openAtEnd(40, 0), view)).toMatchObject({ seenUpTo: 40, marker: 41, goingTo: null })
})

test("many at once take a reader at the bottom to the first of them, and one does not", () => {
  const arriving = (last: number) =>
    advance(openAtEnd(40, 0), { news: range(1, last), onScreen: range(33, 40), atBottom: true })
  expect(arriving(70)).toMatchObject({ goingTo: 41, marker: 41, jumps: 1 })
  expect(arriving(41)).toMatchObject({ goingTo: null, marker: null, jumps: 0 })
})

test("whatever is shown, the position settles, and never passes what has been on screen", () => {
  const step = fc.record({ arrive: fc.nat(70), top: fc.nat(300), atBottom: fc.boolean() })
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      let [position, last, furthest] = [openAtEnd(5, 0), 5, 5]
      for (const { arrive, top, atBottom } of steps) {
        last += arrive
        const onScreen = range(top, top + 7).filter((seq) => seq >= 1 && seq <= last)
        const view = { news: range(1, last), onScreen, atBottom }
        furthest = Math.max(furthest, ...onScreen)
        position = advance(advance(advance(position, view), view), view)
        expect(advance(position, view)).toBe(position)
        expect(position.seenUpTo).toBeLessThanOrEqual(furthest)
      }
    }),
    { seed: 16, numRuns: 300 },
  )
})
