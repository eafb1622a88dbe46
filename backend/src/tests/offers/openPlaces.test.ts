import { isUnoffered } from "../../services/offers/roleOffers.queries"
import { alerts, alsoJoin, deactivate, items, statuses } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const setRoles = (org, who, jobRoles) =>
  ok(org.manager.patch(`/orgs/${org.id}/members/${who.id}`, { jobRoles }))

describe.each([
  ["declines", (org, who, { offerId }) => who.post(`/offers/${offerId(who)}/decline`)],
  [
    "is taken off",
    (org, who, { shift }) => org.manager.post(`/shifts/${shift.id}/take-off`, { userId: who.id }),
  ],
  ["is deactivated", deactivate],
])("when someone booked %s", (_, giveUp) => {
  test.each([1, 2])("those passed over for %i places are asked again", async (places) => {
    const org = await world.org({ staff: ["Ada", "Bo"] })
    const [ada, bo] = org.staff
    const sent = await org.offer({ mode: "confirm", places })
    for (const who of org.staff) await ok(who.post(`/offers/${sent.offerId(who)}/available`))
    await ok(org.manager.post(`/shifts/${sent.shift.id}/confirm`, { userIds: [ada.id] }))
    expect((await statuses(org, sent.shift.id)).Bo).toBe("notSelected")
    await ok(giveUp(org, ada, sent))
    expect((await statuses(org, sent.shift.id)).Bo).toBe("pending")
    expect((await alerts(bo, "offer"))[1]).toMatch(/^A place has opened/)
  })
})

describe("All in role", () => {
  test("reaches someone who gains the role later, and a shortlist does not", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const { shift } = await org.offer()
    await org.offer({ date: "2027-03-03" }, org.staff)
    const bo = await org.hire({ name: "Bo" })
    expect(await items(bo, "/offers")).toMatchObject([{ shiftId: shift.id }])
    expect(await alerts(bo, "offer")).toHaveLength(1)
    await setRoles(org, bo, [])
    expect(await items(bo, "/offers")).toEqual([])
    await setRoles(org, bo, [org.jobRoleId])
    expect(await items(bo, "/offers")).toMatchObject([{ shiftId: shift.id }])
  })

  test("reaches someone who gained the role while it was full, once a place opens", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const [ada] = org.staff
    const { shift, offerId } = await org.offer()
    await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    await org.hire({ name: "Bo" })
    expect(await statuses(org, shift.id)).toEqual({ Ada: "accepted" })
    await ok(ada.post(`/offers/${offerId(ada)}/decline`))
    expect(await statuses(org, shift.id)).toEqual({ Ada: "declined", Bo: "pending" })
  })
})

test("a place is unoffered only while nobody holds an offer for it", async () => {
  const org = await world.org({ staff: 2 })
  const unoffered = () =>
    world.db.shift.count({ where: { orgId: org.id, ...isUnoffered(world.clock.now()) } })
  const { shift, offerId } = await org.book(org.staff[0])
  expect(await unoffered()).toBe(0)
  await ok(org.staff[0].post(`/offers/${offerId}/decline`))
  expect(await unoffered()).toBe(1)
  expect((await ok(org.manager.post(`/shifts/${shift.id}/offers`, {}))).sent).toBe(1)
  expect(await unoffered()).toBe(0)
})

test("one list holds a person's offers from every organisation that they are active in", async () => {
  const [org, other] = [await world.org(), await world.org({ name: "Other Agency" })]
  const [ada] = org.staff
  await alsoJoin(other, ada)
  await org.offer({ date: "2027-03-04" })
  await other.offer({ date: "2027-03-03" })
  const names = async (path) => (await items(ada, path)).map(({ shift }) => shift.orgName)
  expect(await names("/offers")).toEqual(["Other Agency", "Harbour Events"])
  expect(await names(`/orgs/${org.id}/offers`)).toEqual(["Harbour Events"])
  await ok(deactivate(other, ada))
  expect(await names("/offers")).toEqual(["Harbour Events"])
})
