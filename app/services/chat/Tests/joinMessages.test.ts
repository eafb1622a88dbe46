import fc from "fast-check"

import { joinMessages } from "../joinMessages"

const seqs = fc.uniqueArray(fc.integer({ min: 1, max: 40 })).map((all) => all.sort((a, b) => a - b))
const span = fc.tuple(fc.nat(12), fc.nat(12))

test("two runs of what a reader can see join into every message once and in order", () => {
  fc.assert(
    fc.property(seqs, span, span, (visible, first, second) => {
      const run = (from: string, [start, length]: number[]) =>
        visible.slice(start, start! + length!).map((seq) => ({ seq, from }))
      const [held, incoming] = [run("held", first), run("incoming", second)]
      const bySeq = new Map([...held, ...incoming].map((message) => [message.seq, message]))
      expect(joinMessages(held, incoming)).toEqual(
        [...bySeq.values()].sort((a, b) => a.seq - b.seq),
      )
    }),
    { seed: 6, numRuns: 500 },
  )
})
