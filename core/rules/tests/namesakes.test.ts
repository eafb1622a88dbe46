import fc from "fast-check"

import { displayNamesFor, nameKeyOf } from "../namesakes"

const spellings = fc.constantFrom(
  "Sam O'Lee",
  "sam olee",
  "Sám O’Lee",
  "Sam O'Lee (2)",
  "Sam OLee (1)",
)

test("case, accents, apostrophes and a closing number do not make a different name", () => {
  fc.assert(
    fc.property(spellings, (name) => nameKeyOf(name) === "sam olee"),
    { seed: 14 },
  )
  expect(nameKeyOf("Sam O'Lee Jr")).not.toBe("sam olee")
})

test("as namesakes come and go, no two share a number and nobody's number changes", () => {
  const steps = fc.array(fc.oneof(spellings, fc.nat(8)), { maxLength: 30 })
  fc.assert(
    fc.property(steps, (script) => {
      let people = []
      for (const step of script) {
        const before = people
        const next =
          typeof step === "string"
            ? [...people, { name: step, displayName: "" }]
            : people.filter((_, at) => at !== step)
        const shown = displayNamesFor(next)
        people = next.map(({ name }, at) => ({ name, displayName: shown[at] }))
        if (people.length === 1) expect(shown).toEqual([people[0].name])
        if (people.length < 2) continue
        const numbers = shown.map((name) => name.match(/ \((\d+)\)$/)[1])
        expect(new Set(numbers).size).toBe(people.length)
        if (before.length < 2) continue
        next.forEach(({ displayName }, at) => expect(shown[at]).toBe(displayName || shown[at]))
      }
    }),
    { seed: 14 },
  )
})
