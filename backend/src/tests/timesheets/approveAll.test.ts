import { randomUUID } from "node:crypto"

import { work } from "../payroll/steps"
import { alerts, at, HOURS, items } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

test("Approve all takes the unflagged at the versions seen, and says why it skipped the rest", async () => {
  const claims = {
    Plain: {},
    Quarter: { end: at("17:15") },
    Longer: { start: at("08:52"), end: at("17:08") },
    Outside: { start: at("06:00"), end: at("12:00") },
    Noted: { note: "Stayed on" },
    Deleted: {},
    Changed: {},
    Recalled: {},
    Own: {},
  }
  const org = await world.org({ staff: Object.keys(claims) })
  const person = (name) => org.staff.find((one) => one.name === name)
  const rival = await world.org()
  const { sheet: foreign } = await work(world, rival, rival.staff[0], { until: "submitted" })
  const bookings = {}
  for (const who of org.staff) bookings[who.name] = (await org.book(who)).bookingId
  await ok(org.manager.patch(`/orgs/${org.id}/members/${person("Own").id}`, { role: "manager" }))
  world.clock.set(at("18:00"))
  const submit = (name) =>
    ok(person(name).post(`/bookings/${bookings[name]}/timesheet`, { ...HOURS, ...claims[name] }))
  const sent = {}
  for (const name of Object.keys(claims)) sent[name] = await submit(name)

  await ok(person("Deleted").delete("/me", { confirm: "DELETE" }))
  for (const name of ["Changed", "Recalled"])
    await ok(person(name).post(`/timesheets/${sent[name].id}/recall`))
  await submit("Changed")
  const queue = await items(org.manager, `/orgs/${org.id}/timesheets?status=submitted`)
  expect(
    Object.fromEntries(
      queue.filter(({ flags }) => flags.length > 0).map(({ userName, flags }) => [userName, flags]),
    ),
  ).toEqual({
    Longer: ["longer"],
    Outside: ["outside"],
    Noted: ["note"],
    Deleted: ["deleted"],
  })

  const unknown = { id: randomUUID(), version: 1 }
  const sheets = [...Object.values(sent), foreign, unknown].map(({ id, version }) => ({
    id,
    version,
  }))
  const causes = {
    ...Object.fromEntries(
      ["Longer", "Outside", "Noted", "Deleted"].map((name) => [sent[name].id, "flagged"]),
    ),
    [sent.Changed.id]: "changed",
    [sent.Recalled.id]: "changed",
    [sent.Own.id]: "ownHours",
    [foreign.id]: "notFound",
    [unknown.id]: "notFound",
  }
  const approved = [sent.Plain.id, sent.Quarter.id]
  for (const _ of [1, 2]) {
    expect(await ok(person("Own").post(`/orgs/${org.id}/timesheets/approve`, { sheets }))).toEqual({
      approved,
      skipped: Object.keys(causes),
      causes,
    })
  }
  const stored = await world.db.timesheet.findMany({
    where: { orgId: { in: [org.id, rival.id] }, status: "approved" },
  })
  expect(stored.map(({ id }) => id).sort()).toEqual(approved.sort())
  expect(await alerts(person("Plain"), "approve")).toEqual([
    "Own approved 7 h 30 min for Gala dinner, Tue 2 Mar 09:00–17:00",
  ])
})
