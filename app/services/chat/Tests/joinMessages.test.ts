import fc from "fast-check"

import { joinMessages } from "../joinMessages"

const run = (from: string) =>
  fc
    .tuple(fc.integer({ min: 1, max: 30 }), fc.nat(12))
    .map(([first, length]) => Array.from({ length }, (_, index) => ({ seq: first + index, from })))

test("two runs join into every message once and in order, or not at all when there is a gap", () => {
  fc.assert(
    fc.property(run("held"), run("incoming"), (held, incoming) => {
      const bySeq = new Map([...held, ...incoming].map((message) => [message.seq, message]))
      const all = [...bySeq.values()].sort((a, b) => a.seq - b.seq)
      const whole = all.every(({ seq }, index) => seq === all[0]!.seq + index)
      expect(joinMessages(held, incoming)).toEqual(whole ? all : null)
    }),
    { seed: 6, numRuns: 500 },
  )
})
