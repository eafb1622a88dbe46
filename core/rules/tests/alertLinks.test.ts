import fc from "fast-check"

import { ALERT_TYPES } from "../alertKinds"
import { alertPath, alertSubject, readAlertLink } from "../alertLinks"

const queryOf = (path: string) =>
  Object.fromEntries(new URL(path, "https://example.com").searchParams)

test("a link gives back the alert's organisation, type and subject", () => {
  const link = fc.record({
    orgId: fc.uuid(),
    type: fc.constantFrom(...ALERT_TYPES),
    refId: fc.uuid(),
  })
  fc.assert(
    fc.property(link, (given) => {
      expect(readAlertLink(queryOf(alertPath(given)))).toEqual(given)
    }),
    { seed: 13 },
  )
})

test("a link that was cut short or made up opens nothing", () => {
  const id = "00000000-0000-4000-8000-000000000000"
  const good = { orgId: id, type: "offer", refId: id }
  for (const change of [{ refId: id.slice(0, 20) }, { type: "constructor" }, { orgId: [id] }]) {
    expect(readAlertLink({ ...good, ...change })).toBeUndefined()
  }
  expect(readAlertLink(undefined)).toBeUndefined()
})

test("news of one thing shares a subject, and separate news does not", () => {
  let alerts = 0
  const subject = (type, refId, bookingId?) =>
    alertSubject({ id: `${++alerts}`, orgId: "org", type, refId, bookingId })
  expect(subject("offer", "shift")).toBe(subject("cancelled", "shift"))
  expect(subject("reminder", "booking", "booking")).toBe(subject("return", "timesheet", "booking"))
  expect(subject("cannotAttend", "shift", "booking")).toBe(subject("canAttend", "shift", "booking"))
  const separate = [
    subject("offer", "shift"),
    subject("accept", "shift"),
    subject("dropped", "shift"),
    subject("dropped", "shift"),
    subject("cannotAttend", "shift", "a"),
    subject("cannotAttend", "shift", "b"),
  ]
  expect(new Set(separate).size).toBe(separate.length)
})
