import { hasOwnWork } from "@core/rules/permissions"

import { appointManager } from "../../services/successor.service"
import type { Firm, Person } from "../support/builders"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { alerts, at, DATE, HOURS, items, outcome, statuses, worked } from "../work/helpers"

// What a change of standing or job role does to the offers and hours that it finds half done.

const world = sharedWorld()

const edit = (firm: Firm, person: Person, change: object) =>
  ok(firm.manager.patch(`/orgs/${firm.id}/members/${person.id}`, change))
const leave = (firm: Firm, person: Person) => ok(person.post(`/orgs/${firm.id}/leave`))
const deleteAccount = (person: Person) => ok(person.delete("/me", { confirm: "DELETE" }))
const memberships = async (person: Person) => (await ok(person.get("/me"))).memberships
const review = (by: Person, { id, version }, verb: string, reason?: string) =>
  by.post(`/timesheets/${id}/${verb}`, { version, reason })

describe("losing a job role", () => {
  it("withdraws its open offers, and leaves bookings and other roles' offers alone", async () => {
    const firm = await world.firm({ staff: ["Ada"] })
    const [ada] = firm.staff
    const chef = await ok(
      firm.manager.post(`/orgs/${firm.id}/job-roles`, { name: "Chef", defaultPayRate: 1500 }),
    )
    await edit(firm, ada, { jobRoles: [firm.jobRoleId, chef.id] })
    const booked = await firm.book(ada, { date: "2027-03-10" })
    const first = await firm.offer()
    const picked = await firm.offer({ mode: "confirm" })
    const kitchen = await firm.offer({ jobRoleId: chef.id })
    await ok(ada.post(`/offers/${picked.offerId(ada)}/available`))

    await edit(firm, ada, { jobRoles: [chef.id] })

    expect(await items(ada, `/orgs/${firm.id}/offers`)).toMatchObject([
      { shiftId: kitchen.shift.id },
    ])
    expect(await outcome(ada.post(`/offers/${first.offerId(ada)}/accept`))).toBe("409 offer_closed")
    const confirm = firm.manager.post(`/shifts/${picked.shift.id}/confirm`, { userIds: [ada.id] })
    expect(await outcome(confirm)).toBe("409 cannot_book")
    expect(await statuses(firm, booked.shift.id)).toEqual({ Ada: "accepted" })

    await edit(firm, ada, { jobRoles: [firm.jobRoleId] })
    await ok(firm.manager.post(`/shifts/${first.shift.id}/offers`))
    expect(await outcome(ada.post(`/offers/${first.offerId(ada)}/accept`))).toBe("200")
  })

  it.each([
    ["first", "accept"],
    ["confirm", "available"],
  ])("by leaving and rejoining ends the right to undo a decline (%s)", async (mode, yes) => {
    const firm = await world.firm()
    const [ada] = firm.staff
    const offer = `/offers/${(await firm.offer({ mode })).offerId(ada)}`
    await ok(ada.post(`${offer}/decline`))
    await leave(firm, ada)
    await ok(ada.post("/join", { joinCode: firm.joinCode }))

    expect(await items(ada, `/orgs/${firm.id}/offers?show=declined`)).toEqual([])
    expect(await outcome(ada.post(`${offer}/${yes}`))).toBe("409 offer_closed")
  })
})

describe("hours to settle", () => {
  it("keep a leaver's organisation listed, even when the booking was cancelled", async () => {
    const firm = await world.firm()
    const [ada] = firm.staff
    const { shift, bookingId } = await firm.book(ada)
    world.clock.set(at("12:00"))
    await ok(firm.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    world.clock.set(at("17:30"))
    const submit = () => ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
    const sheet = await submit()
    await leave(firm, ada)
    expect(await memberships(ada)).toHaveLength(1)

    await ok(review(firm.manager, sheet, "return", "You went home at noon"))
    expect(await memberships(ada)).toHaveLength(1)
    await ok(review(firm.manager, await submit(), "approve"))
    expect(await memberships(ada)).toEqual([])
  })

  it("keep the staff tabs for someone promoted out of their job roles", async () => {
    const firm = await world.firm()
    const [ada] = firm.staff
    const { bookingId } = await firm.book(ada)
    await edit(firm, ada, { role: "manager", jobRoles: [] })
    const hasTabs = async (person: Person) => hasOwnWork((await memberships(person))[0])
    expect([await hasTabs(ada), await hasTabs(firm.manager)]).toEqual([true, false])

    world.clock.set(at("17:30"))
    const sheet = await ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
    expect(await hasTabs(ada)).toBe(true)
    await ok(review(firm.manager, sheet, "approve"))
    expect(await hasTabs(ada)).toBe(false)
  })

  it("can still be approved once returned to a deleted account, which cannot resubmit", async () => {
    const firm = await world.firm({ staff: ["Ada"] })
    const [ada] = firm.staff
    const { sheet } = await worked(world, firm, ada)
    await deleteAccount(ada)

    const returned = await ok(review(firm.manager, sheet, "return", "Wrong end time"))
    expect(returned).toMatchObject({ status: "returned", canReview: true })
    expect(await ok(review(firm.manager, sheet, "approve"))).toMatchObject({
      status: "approved",
      returnReason: null,
    })
    const file = await ok(firm.manager.get(`/orgs/${firm.id}/hours.csv?from=${DATE}&to=${DATE}`))
    expect(file).toMatch(/^Ada,.*,450,/m)
    const move = firm.manager.patch(`/shifts/${sheet.shiftId}`, { date: "2027-02-27" })
    expect(await outcome(move)).toBe("409 hours_submitted")
  })

  it("are warned of before deletion, when the shift was called off part way", async () => {
    const firm = await world.firm()
    const [ada] = firm.staff
    const { shift } = await firm.book(ada)
    world.clock.set(at("12:00"))
    await ok(firm.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    expect(await alerts(ada, "cancelled")).toEqual([expect.stringContaining("submit those hours")])

    const { organisations } = await ok(ada.get("/me/deletion"))
    expect(organisations).toMatchObject([{ unsubmittedShifts: 1 }])
    await leave(firm, ada)
    expect(await memberships(ada)).toHaveLength(1)
  })
})

test("a deleted approver's name stays on their own hours alone", async () => {
  const [firm, other] = [await world.firm(), await world.firm()]
  const zed = await firm.hire({ name: "Zed", role: "manager" })
  await ok(zed.post("/join", { joinCode: other.joinCode }))
  await edit(other, zed, { jobRoles: [other.jobRoleId] })
  const { bookingId } = await other.book(zed)
  const { sheet } = await worked(world, firm, firm.staff[0])
  await ok(zed.post(`/bookings/${bookingId}/timesheet`, HOURS))
  await ok(review(zed, sheet, "approve"))
  await deleteAccount(zed)

  const file = await ok(firm.manager.get(`/orgs/${firm.id}/hours.csv?from=${DATE}&to=${DATE}`))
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
  const firm = await world.firm()
  const heir = await world.person({ email: "heir@xn--bcher-kva.example" })
  await appointManager(world.ctx, firm.id, " Heir@Bücher.example ")
  expect(await memberships(heir)).toMatchObject([{ role: "manager" }])
  const found = await items(firm.manager, `/orgs/${firm.id}/members?search=Heir@Bücher.example`)
  expect(found).toMatchObject([{ userId: heir.id }])
})
