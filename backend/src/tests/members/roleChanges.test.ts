import { appointManager } from "../../services/members/successor.service"
import { ok } from "../support/http"
import { isNewsSinceSetUp } from "../support/socket"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()
const change = (org, by, person, body) => by.patch(`/orgs/${org.id}/members/${person.id}`, body)
const managersOf = (org) =>
  world.db.membership.count({ where: { orgId: org.id, role: "manager", active: true } })

describe("a change of role", () => {
  it("applies to the next request, tells the open app, and signs nobody out", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const socket = await ada.socket()
    expect((await ada.get(`/orgs/${org.id}/members`)).status).toBe(403)

    await ok(change(org, org.manager, ada, { role: "manager" }))
    await socket.next("data.changed", ({ topics }) => topics.includes("me"))
    const { notification } = await socket.next("notification.new", isNewsSinceSetUp)
    expect(notification.text).toBe(
      "You have been made a manager at Harbour Events by Morgan Manager",
    )
    expect((await ada.get(`/orgs/${org.id}/members`)).status).toBe(200)

    await ok(change(org, org.manager, ada, { role: "staff" }))
    expect((await ada.get(`/orgs/${org.id}/members`)).status).toBe(403)
    expect(socket.ws.readyState).toBe(socket.ws.OPEN)
  })

  it("takes a demoted manager's alerts about the team away, old and new", async () => {
    const org = await world.org({ staff: 0 })
    const bo = await org.hire({ role: "manager" })
    const [socket, bossSocket] = [await bo.socket(), await org.manager.socket()]
    const joinedAlerts = async () =>
      (await ok(bo.get("/notifications"))).items.filter(({ type }) => type === "joined")
    await org.hire({ name: "Earlier" })
    expect(await joinedAlerts()).toHaveLength(1)

    await ok(change(org, org.manager, bo, { role: "staff" }))
    await org.hire({ name: "Later" })
    await bossSocket.next("notification.new", ({ notification }) => /Later/.test(notification.text))
    expect(await joinedAlerts()).toEqual([])
    expect(JSON.stringify(socket.frames)).not.toContain("Later")
  })

  it("belongs to one membership: manager in one organisation is staff in another", async () => {
    const [own, other] = [await world.org({ staff: 0 }), await world.org({ staff: 0 })]
    await ok(own.manager.post("/join", { joinCode: other.joinCode }))
    expect((await own.manager.get(`/orgs/${own.id}/members`)).status).toBe(200)
    expect((await own.manager.get(`/orgs/${other.id}/members`)).status).toBe(403)
    expect(JSON.stringify(await ok(other.manager.get(`/orgs/${other.id}/members`)))).not.toContain(
      own.id,
    )
  })
})

describe("the last manager", () => {
  it("cannot be demoted, be deactivated or leave, even beside a deactivated manager", async () => {
    const org = await world.org()
    const { manager } = org
    await ok(change(org, manager, org.staff[0], { role: "manager", active: false }))
    for (const attempt of [
      () => change(org, manager, manager, { role: "staff" }),
      () => change(org, manager, manager, { active: false }),
      () => manager.post(`/orgs/${org.id}/leave`),
    ]) {
      const { status, body } = await attempt()
      expect([status, body.error.code]).toEqual([409, "last_manager"])
    }
    expect(await managersOf(org)).toBe(1)
  })

  it("can delete their account, and the operator then appoints a successor", async () => {
    const org = await world.org()
    const [ada] = org.staff
    await ok(org.manager.delete("/me", { confirm: "DELETE" }))
    expect(await managersOf(org)).toBe(0)
    await expect(appointManager(world.ctx, org.id, "nobody@example.com")).rejects.toThrow(
      "has no account",
    )
    await appointManager(world.ctx, org.joinCode.toLowerCase(), ` ${ada.email.toUpperCase()}`)
    expect((await ok(ada.get(`/orgs/${org.id}/members`))).items).toMatchObject([
      { userId: ada.id, role: "manager" },
    ])
  })
})

describe.each([
  ["deactivation", (org, ada) => change(org, org.manager, ada, { active: false })],
  ["leaving", (org, ada) => ada.post(`/orgs/${org.id}/leave`)],
])("%s", (_name, end) => {
  it("frees future work, and keeps hours already worked", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const worked = await org.book(ada, { date: "2027-03-02" })
    const future = await org.book(ada, { date: "2027-03-09" })
    const open = await org.offer({ date: "2027-03-10" })
    world.clock.set("2027-03-02T18:00:00Z")
    await ok(end(org, ada))

    const statusOf = async ({ shift }) => (await ok(org.manager.get(`/shifts/${shift.id}`))).status
    expect(await statusOf(future)).toBe("offered")
    expect((await ok(ada.get("/bookings"))).items.map(({ id }) => id)).toEqual([worked.bookingId])
    const offer = await world.db.offer.findUnique({ where: { id: open.offerId(ada) } })
    expect(offer.status).toBe("withdrawn")
    expect((await ada.post(`/offers/${offer.id}/accept`)).status).toBe(403)
    expect((await ok(ada.get("/me"))).memberships).toMatchObject([{ active: false }])

    const hours = { start: "2027-03-02T09:00:00Z", end: "2027-03-02T17:00:00Z", breakMin: 30 }
    const timesheet = await ok(ada.post(`/bookings/${worked.bookingId}/timesheet`, hours))
    await ok(
      org.manager.post(`/timesheets/${timesheet.id}/approve`, { version: timesheet.version }),
    )
    expect((await ok(ada.get(`/orgs/${org.id}/timesheets`))).items).toMatchObject([
      { status: "approved", paidMinutes: 450 },
    ])
  })
})

describeOnPostgres("managers acting at the same moment", () => {
  it.each([
    ["demote each other", (org, by, other) => change(org, by, other, { role: "staff" })],
    ["deactivate each other", (org, by, other) => change(org, by, other, { active: false })],
    ["both leave", (org, by) => by.post(`/orgs/${org.id}/leave`)],
  ])("leave exactly one when they %s", async (_name, act) => {
    for (let round = 0; round < 8; round++) {
      const org = await world.org({ staff: 0 })
      const bo = await org.hire({ role: "manager" })
      const replies = await Promise.all([act(org, org.manager, bo), act(org, bo, org.manager)])
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(1)
      expect(await managersOf(org)).toBe(1)
    }
  })
})
