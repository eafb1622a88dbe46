import { ALERT_KINDS } from "@core/rules/alertKinds"

import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { isNewsSinceSetUp } from "../support/socket"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

const rows = async (who, query = "") =>
  (await ok(who.get(`/notifications?group=shift${query}`))).items

/** The unread rows' types, having checked that the home screen counts the same number. */
async function unread(who, org) {
  const types = (await rows(who)).filter(({ read }) => !read).map(({ type }) => type)
  const home = await ok(
    who.get(`/orgs/${org.id}/home/${who === org.manager ? "manager" : "staff"}`),
  )
  expect(home.unreadAlerts).toBe(types.length)
  return types
}

async function submit(who, { bookingId, shift }) {
  world.clock.set(shift.endsAt)
  const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 0 }
  return ok(who.post(`/bookings/${bookingId}/timesheet`, hours))
}

test("a shift's replies are one row, counted once and read together", async () => {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy", "Di", "Ed", "Flo"] })
  const { manager } = org
  const [decliner, ...takers] = org.staff
  const { shift, offerId } = await org.offer({ places: 6 })
  await org.book(decliner, { title: "Fair", date: "2027-03-09" })
  await ok(decliner.post(`/offers/${offerId(decliner)}/decline`, {}))
  for (const who of takers) {
    world.clock.advance(MINUTE)
    await ok(who.post(`/offers/${offerId(who)}/accept`, {}))
  }
  expect((await rows(manager, "&limit=2")).map(({ text }) => text)).toEqual([
    "Gala dinner, Tue 2 Mar 09:00–17:00: Flo, Ed, Di and 2 others are booked. Ada declined. 5 of 6 places filled.",
    "Ada accepted Fair, Tue 9 Mar 09:00–17:00",
  ])
  expect(await unread(manager, org)).toEqual(["accept", "accept"])

  await ok(manager.post("/notifications/read", { about: { type: "accept", refId: shift.id } }))
  expect(await unread(manager, org)).toEqual(["accept"])
  const each = (await ok(manager.get("/notifications"))).items.filter(
    ({ refId }) => refId === shift.id,
  )
  expect(each.map(({ read }) => read)).toEqual(Array(6).fill(true))
})

test("an alert that has been dealt with stops counting as unread, for everyone it went to", async () => {
  const org = await world.org({ staff: 2 })
  const {
    manager,
    staff: [ada, bo],
  } = org
  for (const who of [manager, ada, bo]) await ok(who.post("/notifications/read", {}))
  const { shift, offerId } = await org.offer()
  expect(await unread(bo, org)).toEqual(["offer"])
  const { bookingId } = await ok(ada.post(`/offers/${offerId(ada)}/accept`, {}))
  expect([await unread(ada, org), await unread(bo, org)]).toEqual([[], []])

  world.clock.set("2027-03-02T19:00:00Z")
  await world.runJobs("reminders")
  expect(await unread(ada, org)).toEqual(["reminder"])
  const { id, version } = await ok(
    ada.post(`/bookings/${bookingId}/timesheet`, {
      start: shift.startsAt,
      end: shift.endsAt,
      breakMin: 0,
    }),
  )
  expect([await unread(ada, org), await unread(manager, org)]).toEqual([[], ["submit"]])
  await ok(manager.post(`/timesheets/${id}/return`, { version, reason: "Break?" }))
  expect([await unread(ada, org), await unread(manager, org)]).toEqual([["return"], []])

  await world.runJobs("sweep-alerts")
  expect(await world.db.notification.count({ where: { orgId: org.id, read: false } })).toBe(1)
})

test("no row leads to an organisation, person or record that has gone", async () => {
  const org = await world.org({ staff: ["Leaver", "Deleter", "Recaller", "Former"] })
  const {
    manager,
    staff: [leaver, deleter, recaller, former],
  } = org
  await org.offer({ date: "2027-03-20" })
  const timesheet = await submit(recaller, await org.book(recaller))
  await ok(recaller.post(`/timesheets/${timesheet.id}/recall`))
  await ok(leaver.post(`/orgs/${org.id}/leave`))
  await ok(deleter.delete("/me", { confirm: "DELETE" }))
  await ok(manager.patch(`/orgs/${org.id}/members/${former.id}`, { active: false }))

  expect(await rows(leaver)).toEqual([])
  for (const who of [manager, recaller, former]) {
    const listed = await rows(who)
    expect(listed).not.toEqual([])
    for (const { type, refId, text } of listed) {
      const { ref } = ALERT_KINDS[type]
      const path = { user: `/orgs/${org.id}/members/${refId}`, org: `/orgs/${refId}/home/staff` }[
        ref
      ]
      expect([text, (await who.get(path ?? `/${ref}s/${refId}`)).status]).toEqual([text, 200])
    }
  }
})

test("a switch that is off leaves the alert under the bell, and two devices' changes both hold", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const laptop = await world.device(ada)
  await Promise.all([
    ok(ada.patch("/me/alert-settings", { offers: false })),
    ok(laptop.patch("/me/alert-settings", { team: false })),
  ])
  expect(await ok(ada.get("/me/alert-settings"))).toEqual({
    offers: false,
    shifts: true,
    messages: true,
    team: false,
    email: true,
    pushEndpoint: null,
  })
  const socket = await ada.socket()
  const { shift } = await org.book(ada)
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  expect((await socket.next("notification.new", isNewsSinceSetUp)).notification.type).toBe(
    "cancelled",
  )
  await socket.close()
  expect((await rows(ada)).slice(0, 2).map(({ type }) => type)).toEqual(["cancelled", "offer"])
  expect(await ok(ada.get("/push/key"))).toEqual({ publicKey: null })
})

test("a manager who deletes their account leaves their news behind, without their name", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const deputy = await org.hire({ name: "Mo (A+)", role: "manager" })
  const { shift } = await org.book(ada)
  await ok(deputy.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  expect((await rows(ada))[0].text).toContain("Mo (A+)")
  await ok(deputy.delete("/me", { confirm: "DELETE" }))
  const [{ text }] = await rows(ada)
  expect(text).toMatch(/A manager.*Rain/)
  expect(text).not.toContain("Mo (A+)")
})
