import { setImmediate as tick } from "node:timers/promises"

import fc from "fast-check"

import { KeyedBatcher } from "../../services/shared/keyedBatcher"

test("a key that waits for its turn takes along everything that arrived meanwhile", async () => {
  const batches: string[] = []
  const batcher = new KeyedBatcher<string, string>({ size: 2, atOnce: 1 }, async (_, items) => {
    batches.push(items.join(" "))
    return items
  })
  await Promise.all(["a1", "b1", "a2", "b2", "b3"].map((item) => batcher.take(item[0], item)))
  expect(batches).toEqual(["a1", "b1 b2", "a2", "b3"])
})

test("every item gets its own outcome, in its key's order and within the limits", async () => {
  const limit = fc.integer({ min: 1, max: 4 })
  const arrivals = fc.array(fc.tuple(fc.constantFrom("a", "b", "fails"), fc.boolean()))
  await fc.assert(
    fc.asyncProperty(limit, limit, arrivals, async (size, atOnce, taken) => {
      const running: string[] = []
      const order: Record<string, number[]> = { a: [], b: [], fails: [] }
      const breaches: string[] = []
      const batcher = new KeyedBatcher<number, number>({ size, atOnce }, async (key, items) => {
        if (running.includes(key) || running.length >= atOnce || items.length > size)
          breaches.push(key)
        running.push(key)
        order[key].push(...items)
        await tick()
        running.splice(running.indexOf(key), 1)
        if (key === "fails") throw new Error("refused")
        return items
      })
      const outcomes = []
      for (const [n, [key, pauses]] of taken.entries()) {
        outcomes.push(batcher.take(key, n).catch(() => "refused"))
        if (pauses) await tick()
      }
      expect(await Promise.all(outcomes)).toEqual(
        taken.map(([key], n) => (key === "fails" ? "refused" : n)),
      )
      expect(breaches).toEqual([])
      for (const items of Object.values(order))
        expect(items).toEqual(items.toSorted((a, b) => a - b))
    }),
    { seed: 17 },
  )
})
