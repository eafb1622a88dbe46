import fc from "fast-check"

import { JOIN_CODE_ALPHABET, readJoinCode } from "../joinCode"
import { asciiDigits, isolate, isStorable, searchKey, waitInWords } from "../text"

const seeded = { seed: 20270106 }

it("reads the digits of every numbering system that has ten", () => {
  const systems = Intl.supportedValuesOf("numberingSystem").filter((name) => name !== "hanidec")
  for (const numberingSystem of systems) {
    const written = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false })
    expect([numberingSystem, asciiDigits(written.format(9876543210))]).toEqual([
      numberingSystem,
      "9876543210",
    ])
  }
})

it("reads a join code through any case, spacing and dashes", () => {
  const character = fc.record({
    value: fc.constantFrom(...JOIN_CODE_ALPHABET),
    lower: fc.boolean(),
    after: fc.constantFrom("", " ", "-", "–", "\u00a0", "\n", "\u200b"),
  })
  fc.assert(
    fc.property(fc.array(character, { minLength: 8, maxLength: 8 }), (typed) => {
      const text = typed.map((c) => (c.lower ? c.value.toLowerCase() : c.value) + c.after).join("")
      expect(readJoinCode(text)).toBe(typed.map(({ value }) => value).join(""))
    }),
    seeded,
  )
})

it("gives a name one search key, whatever its case or composition", () => {
  const letter = fc.constantFrom(..."aeiozsßéëçñłøıåđσςйё 'グ한")
  fc.assert(
    fc.property(fc.string({ unit: letter }), (name) => {
      const key = searchKey(name)
      expect([name.toUpperCase(), name.normalize("NFD"), key].map(searchKey)).toEqual([
        key,
        key,
        key,
      ])
    }),
    seeded,
  )
})

it("calls text storable exactly when it survives UTF-8 and has no NUL", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom("a", "\0", "\ud83d", "\ude00") }), (text) => {
      const survives = Buffer.from(text).toString() === text && !text.includes("\0")
      expect(isStorable(text)).toBe(survives)
    }),
    seeded,
  )
})

it.each([
  [0.2, "1 second"],
  [60, "60 seconds"],
  [121, "3 minutes"],
  [23.1 * 3600, "24 hours"],
])("rounds a wait of %d s up to %s", (seconds, words) => {
  expect(waitInWords(seconds)).toBe(words)
})

it("finds a name with any apostrophe, or with none", () => {
  expect(["O'Neil", "O’Neil", "oneil"].map(searchKey)).toEqual(["oneil", "oneil", "oneil"])
})

it("isolates a right-to-left name, and leaves any other as it is", () => {
  expect(["שרה", "ليلى", "Zoë"].map(isolate)).toEqual([
    "\u2068שרה\u2069",
    "\u2068ليلى\u2069",
    "Zoë",
  ])
})
