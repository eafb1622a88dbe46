import { hasOwnWork } from "@core/rules/permissions"

import { appointManager } from "../../services/members/successor.service"
import { alerts, at, DATE, HOURS, items, outcome, statuses, worked } from "../shifts/shiftSteps"
import type { TestOrg, Person } from "../support/builders"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

// What a change of standing or job role does to the offers and hours that it finds half done.

const world = sharedWorld()

const edit = (org: TestOrg, person: Person, change: object) =>
  ok(org.manager.patch(`/orgs/${org.id}/members/${person.id}`, change))
const leave = (org: TestOrg, person: Person) => ok(person.post(`/orgs/${org.id}/leave`))
const deleteAccount = (person: Person) => ok(person.delete("/me", { confirm: "DELETE" }))
const memberships = async (person: Person) => (await ok(person.get("/me"))).memberships
const review = (by: Person, { id, version }, verb: string, reason?: string) =>
  by.post(`/timesheets/${id}/${verb}`, { version, reason })

describe("losing a job role", () => {
  it("withdraws its open offers, and leaves bookings and other roles' offers alone", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const [ada] = org.staff
    const chef = await ok(
      org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1500 }),
    )
    await edit(org, ada, { jobRoles: [org.jobRoleId, chef.id] })
    const booked = await org.book(ada, { date: "2027-03-10" })
    const first = await org.offer()
    const picked = await org.offer({ mode: "confirm" })
    const kitchen = await org.offer({ jobRoleId: chef.id })
    await ok(ada.post(`/offers/${picked.offerId(ada)}/available`))

    await edit(org, ada, { jobRoles: [chef.id] })

    expect(await items(ada, `/orgs/${org.id}/offers`)).toMatchObject([
      { shiftId: kitchen.shift.id },
    ])
    expect(await outcome(ada.post(`/offers/${first.offerId(ada)}/accept`))).toBe("409 offer_closed")
    const confirm = org.manager.post(`/shifts/${picked.shift.id}/confirm`, { userIds: [ada.id] })
    expect(await outcome(confirm)).toBe("409 cannot_book")
    expect(await statuses(org, booked.shift.id)).toEqual({ Ada: "accepted" })

    await edit(org, ada, { jobRoles: [org.jobRoleId] })
    await ok(org.manager.post(`/shifts/${first.shift.id}/offers`))
    expect(await outcome(ada.post(`/offers/${first.offerId(ada)}/accept`))).toBe("200")
  })

  it.each([
    ["first", "accept"],
    ["confirm", "available"],
  ])("by leaving and rejoining ends the right to undo a decline (%s)", async (mode, yes) => {
    const org = await world.org()
    const [ada] = org.staff
    const offer = `/offers/${(await org.offer({ mode })).offerId(ada)}`
    await ok(ada.post(`${offer}/decline`))
    await leave(org, ada)
    await ok(ada.post("/join", { joinCode: org.joinCode }))

    expect(await items(ada, `/orgs/${org.id}/offers?show=declined`)).toEqual([])
    expect(await outcome(ada.post(`${offer}/${yes}`))).toBe("409 offer_closed")
  })
})

describe("hours to settle", () => {
  it("keep a leaver's organisation listed, even when the booking was cancelled", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift, bookingId } = await org.book(ada)
    world.clock.set(at("12:00"))
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    world.clock.set(at("17:30"))
    const submit = () => ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
    const timesheet = await submit()
    await leave(org, ada)
    expect(await memberships(ada)).toHaveLength(1)

    await ok(review(org.manager, timesheet, "return", "You went home at noon"))
    expect(await memberships(ada)).toHaveLength(1)
    await ok(review(org.manager, await submit(), "approve"))
    expect(await memberships(ada)).toEqual([])
  })

  it("keep the staff tabs for someone promoted out of their job roles", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { bookingId } = await org.book(ada)
    await edit(org, ada, { role: "manager", jobRoles: [] })
    const hasTabs = async (person: Person) => hasOwnWork((await memberships(person))[0])
    expect([await hasTabs(ada), await hasTabs(org.manager)]).toEqual([true, false])

    world.clock.set(at("17:30"))
    const timesheet = await ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
    expect(await hasTabs(ada)).toBe(true)
    await ok(review(org.manager, timesheet, "approve"))
    expect(await hasTabs(ada)).toBe(false)
  })

  it("can still be approved once returned to a deleted account, which cannot resubmit", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const [ada] = org.staff
    const { sheet: timesheet } = await worked(world, org, ada)
    await deleteAccount(ada)

    const returned = await ok(review(org.manager, timesheet, "return", "Wrong end time"))
    expect(returned).toMatchObject({ status: "returned", canReview: true })
    expect(await ok(review(org.manager, timesheet, "approve"))).toMatchObject({
      status: "approved",
      returnReason: null,
    })
    const file = await ok(org.manager.get(`/orgs/${org.id}/hours.csv?from=${DATE}&to=${DATE}`))
    expect(file).toMatch(/^Ada,.*,450,/m)
    const move = org.manager.patch(`/shifts/${timesheet.shiftId}`, { date: "2027-02-27" })
    expect(await outcome(move)).toBe("409 hours_submitted")
  })

  it("are warned of before deletion, when the shift was called off part way", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift } = await org.book(ada)
    world.clock.set(at("12:00"))
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    expect(await alerts(ada, "cancelled")).toEqual([expect.stringContaining("submit those hours")])

    const { organisations } = await ok(ada.get("/me/deletion"))
    expect(organisations).toMatchObject([{ unsubmittedShifts: 1 }])
    await leave(org, ada)
    expect(await memberships(ada)).toHaveLength(1)
  })
})

test("a deleted approver's name stays on their own hours alone", async () => {
  const [org, other] = [await world.org(), await world.org()]
  const zed = await org.hire({ name: "Zed", role: "manager" })
  await ok(zed.post("/join", { joinCode: other.joinCode }))
  await edit(other, zed, { jobRoles: [other.jobRoleId] })
  const { bookingId } = await other.book(zed)
  const { sheet: timesheet } = await worked(world, org, org.staff[0])
  await ok(zed.post(`/bookings/${bookingId}/timesheet`, HOURS))
  await ok(review(zed, timesheet, "approve"))
  await deleteAccount(zed)

  const file = await ok(org.manager.get(`/orgs/${org.id}/hours.csv?from=${DATE}&to=${DATE}`))
  expect(file).toContain(",Deleted user,")
  expect(file).not.toContain("Zed")
})

test("a founder who is no longer a manager gets no join code by repeating the creation", async () => {
  const [founder, heir] = [await world.person(), await world.person()]
  const fields = { name: "Harbour Events", timezone: "Europe/London", currency: "GBP" }
  const create = () => founder.post("/orgs", fields, { "Idempotency-Key": "first" })
  const { id, joinCode } = await ok(create())
  await ok(heir.post("/join", { joinCode }))
  await ok(founder.patch(`/orgs/${id}/members/${heir.id}`, { role: "manager" }))
  await ok(heir.patch(`/orgs/${id}/members/${founder.id}`, { role: "staff" }))

  expect(await outcome(create())).toBe("403 managers_only")
})

test("the operator can name a successor by any spelling that signs them in", async () => {
  const org = await world.org()
  const heir = await world.person({ email: "heir@xn--bcher-kva.example" })
  await appointManager(world.ctx, org.id, " Heir@Bücher.example ")
  expect(await memberships(heir)).toMatchObject([{ role: "manager" }])
  const found = await items(org.manager, `/orgs/${org.id}/members?search=Heir@Bücher.example`)
  expect(found).toMatchObject([{ userId: heir.id }])
})
