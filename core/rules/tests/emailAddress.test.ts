import fc from "fast-check"

import { suggestAddress } from "../addressTypos"
import { addressFault, tidyAddress } from "../emailAddress"

const SETTINGS = { seed: 3, numRuns: 500 }

it.each([
  [" Name@Example.com ", "name@example.com"],
  ["first.last+tag@example.com", "first.last+tag@example.com"],
  ["\u200ename@example.com\u00a0", "name@example.com"],
  ["ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ", "name@example.com"],
  ["O’Neil@example.com", "o'neil@example.com"],
  ["Zoe\u0308@example.com", "zoë@example.com"],
  ["Sample Name <Name@example.com>", "name@example.com"],
  ['"Name, Sample" <name@example.com>;', "name@example.com"],
  ["name@example.com <name@example.com>", "name@example.com"],
  ["<name@example.com>", "name@example.com"],
  ["mailto:name@example.com", "name@example.com"],
  ["MAILTO:name@example.com?subject=Hi", "name@example.com"],
  ["name@example.com<mailto:name@example.com>", "name@example.com"],
  ["ada@Bücher.example", "ada@xn--bcher-kva.example"],
])("reads %j as %s", (typed, address) => {
  expect([tidyAddress(typed), addressFault(address)]).toEqual([address, null])
})

it.each([
  ["", /Enter your email/],
  ["a@example.com\nb", /line break/],
  ["a@example.com, b@example.com", /just one/],
  ["A <a@example.com>, B <b@example.com>", /just one/],
  ["b@example.com, A <a@example.com>", /just one/],
  ["mailto:a@example.com,b@example.com", /just one/],
  ["first last@example.com", /space/],
  [`${"a".repeat(65)}@example.com`, /too long/],
  ["a@example,com", /like name@/],
  ["a..b@example.com", /like name@/],
  ["a@example.com.", /like name@/],
  ["a@192.0.2.1", /like name@/],
  ["a@bücher.example/b", /like name@/],
  ['"a"@example.com', /like name@/],
])("names what is wrong with %j", (typed, cause) => {
  expect(addressFault(tidyAddress(typed))).toMatch(cause)
})

it("gives every way of typing an address one spelling", () => {
  const padding = fc.constantFrom("", " ", "\t", "\u00a0", "\u200b")
  fc.assert(
    fc.property(fc.mixedCase(fc.emailAddress()), padding, padding, (email, before, after) => {
      expect(tidyAddress(before + email + after)).toBe(email.toLowerCase())
    }),
    SETTINGS,
  )
})

it("accepts only what is stable when tidied again, and is one plain recipient", () => {
  const part = fc.string({
    unit: fc.oneof(
      fc.constantFrom(..."ab.İß<,"),
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    ),
    maxLength: 4,
  })
  fc.assert(
    fc.property(part, part, (mailbox, label) => {
      const address = tidyAddress(`a${mailbox}@a${label}.example`)
      if (addressFault(address)) return
      expect(tidyAddress(address)).toBe(address)
      expect(address).toMatch(/^[^\s\p{Cc}<>,;:"()@]+@[a-z0-9.-]+$/u)
    }),
    { ...SETTINGS, numRuns: 5000 },
  )
})

it.each([
  ["Ada@gmial.com", "ada@gmail.com"],
  ["ada@hotmail.con", "ada@hotmail.com"],
  ["ada@outlok.com", "ada@outlook.com"],
  ["ada@yahooo.co.uk", "ada@yahoo.co.uk"],
  ["ada@gmail.com", null],
  ["ada@ymail.com", null],
  ["ada@hotmail.fr", null],
  ["ada@example.com", null],
  ["gmial.com", null],
])("for %s suggests %s", (typed, meant) => {
  expect(suggestAddress(typed)).toBe(meant)
})
