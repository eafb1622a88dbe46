import fc from "fast-check"

import { previewOf, safeFileName, shareEnd } from "../chat"
import { isStorable } from "../text"

const SEEDED = { seed: 6, numRuns: 300 }
const anyText = fc.string({ unit: "binary", maxLength: 300, size: "max" })

test("a share never outlasts an hour, or what was asked", () => {
  const now = new Date("2027-03-01T08:00:00Z")
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (expiresAt) => {
      const end = shareEnd(now, { expiresAt }).getTime()
      expect(end).toBe(Math.min(expiresAt.getTime(), Date.parse("2027-03-01T09:00:00Z")))
    }),
    SEEDED,
  )
})

test("any name becomes one short, storable part of a path", () => {
  fc.assert(
    fc.property(anyText, (given) => {
      const name = safeFileName(given, 60)
      expect(isStorable(name)).toBe(true)
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
      expect(name).not.toMatch(/[/\\\n]|^\.*$/)
    }),
    SEEDED,
  )
})

test.each([
  ["جدول المناوبات.pdf", "جدول المناوبات.pdf"],
  ["👩‍🍳 menu.txt", "👩‍🍳 menu.txt"],
  ["../../etc/hosts", ".._.._etc_hosts"],
  ["photo\u202egpj.exe", "photogpj.exe"],
  [`${"字".repeat(300)}.xlsx`, `${"字".repeat(195)}.xlsx`],
  ["..", "file"],
])("the name %j is kept as %j", (given, kept) => {
  expect(safeFileName(given)).toBe(kept)
})

test("a preview is one short line, with no character cut in half", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const preview = previewOf({ kind: "text", text: `a${text}`, attachment: null })
      expect([...preview].length).toBeLessThanOrEqual(81)
      expect(preview).not.toMatch(/\n|\p{Cs}/u)
    }),
    SEEDED,
  )
})
