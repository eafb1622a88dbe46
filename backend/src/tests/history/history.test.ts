import { recordHistory } from "../../services/history/history.service"
import { inPairs, items, outcome, worked } from "../shifts/shiftSteps"
import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

/** Oldest first, as "Who: what". */
async function lines(who, path) {
  return (await inPairs(who, path)).map(({ actorName, text }) => `${actorName}: ${text}`).reverse()
}

/** A shift that is edited before and after Ada is booked, and that Bo declines. */
async function eventfulShift() {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const [ada, bo] = org.staff
  const { shift, offerId } = await org.offer({ places: 2, payRate: 1500 })
  const edit = (body) => ok(org.manager.patch(`/shifts/${shift.id}`, body))
  await edit({ payRate: 1250 })
  world.clock.advance(MINUTE)
  await ok(bo.post(`/offers/${offerId(bo)}/decline`))
  await ok(org.manager.post(`/shifts/${shift.id}/bookings`, { userId: ada.id }))
  await edit({ start: "10:00", places: 3 })
  await edit({ start: "10:00" })
  await ok(
    org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id, reason: "Ada is ill" }),
  )
  world.clock.advance(MINUTE)
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  return { org, ada, bo, shift, path: `/shifts/${shift.id}/history` }
}

const MOVE =
  "Morgan Manager: Edited the shift. Time: was Tue 2 Mar 09:00–17:00, now Tue 2 Mar 10:00–17:00. Places: was 2, now 3"

test("a manager sees who changed what, from and to; staff see only their own part", async () => {
  const { org, ada, bo, path } = await eventfulShift()
  const aboutAda = [
    "Morgan Manager: Booked Ada",
    MOVE,
    "Morgan Manager: Took Ada off the shift. Reason: “Ada is ill”",
  ]
  expect(await lines(org.manager, path)).toEqual([
    "Morgan Manager: Created the shift",
    "Morgan Manager: Offered it to all in Waiter: 2 people",
    "Morgan Manager: Edited the shift. Pay: was £15.00/h, now £12.50/h",
    "Bo: Declined the offer",
    ...aboutAda,
    "Morgan Manager: Cancelled the shift. Reason: “Rain”",
  ])
  expect((await items(org.manager, path))[0].at).toBe(world.clock.now().toISOString())
  expect(await lines(ada, path)).toEqual(aboutAda)
  expect(await lines(bo, path)).toEqual(["Bo: Declined the offer"])
  expect((await items(bo, `/orgs/${org.id}/members/${bo.id}/history`))[0]).toMatchObject({
    text: "Declined the offer",
    shiftLabel: "Gala dinner, Tue 2 Mar 10:00–17:00",
  })
})

test("a refused change leaves no entry, and no entry can be altered", async () => {
  const org = await world.org()
  const { shift } = await org.book(org.staff[0])
  const where = { shiftId: shift.id }
  const before = await world.db.historyEntry.count({ where })
  await org.book(org.staff[0], { start: "17:00", end: "20:00" })
  expect(await outcome(org.manager.patch(`/shifts/${shift.id}`, { end: "18:00" }))).toBe(
    "409 overlap",
  )
  expect(await world.db.historyEntry.count({ where })).toBe(before)
  await expect(
    world.db.historyEntry.updateMany({ where, data: { text: "Forged" } }),
  ).rejects.toThrow(/append-only/)
  await expect(world.db.historyEntry.deleteMany({ where })).rejects.toThrow(/append-only/)
})

test("a charge rate reaches only a manager in the web app", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { shift } = await org.book(ada)
  await ok(org.manager.put(`/shifts/${shift.id}/charge-rate`, { chargeRate: 4321 }))
  const shows = async (who, query) =>
    (await lines(who, `/shifts/${shift.id}/history${query}`)).join().includes("43.21")
  expect([
    await shows(org.manager, ""),
    await shows(ada, "?app=web"),
    await shows(org.manager, "?app=web"),
  ]).toEqual([false, false, true])
})

test("typed text and names stay as they were typed", async () => {
  const org = await world.org({ staff: ["$& Ada"] })
  const [ada] = org.staff
  const entry = { orgId: org.id, actorId: null, aboutUserId: ada.id }
  await recordHistory(world.db, world.clock.now(), [
    { ...entry, text: "Told {person} “{person}”", reason: "{person}" },
  ])
  expect((await lines(ada, `/orgs/${org.id}/members/${ada.id}/history`)).at(-1)).toBe(
    "Automatic: Told $& Ada “{person}”. Reason: “{person}”",
  )
})

test("a deleted account leaves no name or reason behind, even where its hours are kept", async () => {
  const { org, ada, path } = await eventfulShift()
  await ok(
    org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { name: "Ada King", payrollId: "P-77" }),
  )
  const { sheet } = await worked(world, org, ada)
  await ok(ada.delete("/me", { confirm: "DELETE" }))
  expect(await lines(org.manager, path)).toContain(
    "Morgan Manager: Took Deleted user off the shift",
  )
  expect(await lines(org.manager, `/timesheets/${sheet.id}/history`)).toEqual([
    expect.stringMatching(/^Deleted user: /),
  ])
  const stored = await world.db.historyEntry.findMany({
    where: { orgId: org.id },
    select: { text: true, reason: true },
  })
  expect(JSON.stringify(stored)).not.toMatch(/Ada|P-77/)
})
