import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { at, deactivate, inPairs, items, outcome, statuses } from "./shiftSteps"

const world = sharedWorld()

function create(org, fields, headers?) {
  const usual = {
    title: "Gala",
    address: "1 Quay St",
    date: "2027-03-02",
    start: "09:00",
    end: "17:00",
  }
  const body = { ...usual, jobRoleId: org.jobRoleId, places: 1, mode: "first", ...fields }
  return org.manager.post(`/orgs/${org.id}/shifts`, body, headers)
}

test("a shift takes typed times, the organisation's zone and its role's rates", async () => {
  const org = await world.org({ timezone: "America/New_York" })
  const shift = await ok(create(org, { date: "2 Mar 2027", start: "9pm", end: "0530" }))
  expect(shift).toMatchObject({
    status: "draft",
    date: "2027-03-02",
    start: "21:00",
    end: "05:30",
    payRate: 1250,
    startsAt: at("02:00", "2027-03-03"),
    endsAt: at("10:30", "2027-03-03"),
    jobRoleName: "Waiter",
    placesLeft: 1,
    version: 1,
    notes: "",
  })
  expect(shift).not.toHaveProperty("chargeRate")
  const stored = await world.db.shift.findUnique({ where: { id: shift.id } })
  expect(stored).toMatchObject({ chargeRate: 2000, timezone: "America/New_York" })
})

test.each([
  [{ places: 0 }, "places", /1 to 50/],
  [{ places: 51 }, "places", /1 to 50/],
  [{ payRate: 12.5 }, "payRate", /minor units/],
  [{ payRate: -1 }, "payRate", /negative/],
  [{ title: "  " }, "title", /Enter a title/],
  [{ date: "2027-02-30" }, "date", /not in the calendar/],
  [{ start: "25:00" }, "start", /Enter a time/],
  [{ date: "2027-03-28", start: "01:30" }, "start", /clocks go forward/],
  [{ date: "2027-10-30", start: "20:00", end: "01:30" }, "end", /happens twice/],
  [{ date: "2027-10-30", start: "09:00", end: "09:00" }, "end", /24 hours/],
])("%j is refused beside its field", async (fields, field, message) => {
  const { status, body } = await create(await world.org({ staff: 0 }), fields)
  expect(status).toBe(422)
  expect(body.error.fields[field]).toMatch(message)
})

test("a time that happens twice takes the one chosen, which later edits keep", async () => {
  const org = await world.org()
  const shift = await ok(
    create(org, { date: "2027-10-30", start: "20:00", end: "01:30", endOccurrence: "second" }),
  )
  expect(shift.endsAt).toBe(at("01:30", "2027-10-31"))
  const edit = (body) => ok(org.manager.patch(`/shifts/${shift.id}`, body))
  expect((await edit({ start: "21:00" })).endsAt).toBe(shift.endsAt)
  expect((await edit({ endOccurrence: "first" })).endsAt).toBe(at("00:30", "2027-10-31"))
})

test("an archived role, or another organisation's, takes no new shift", async () => {
  const [org, other] = [await world.org(), await world.org()]
  const shift = await org.shift()
  expect(await outcome(create(org, { jobRoleId: other.jobRoleId }))).toBe("404 not_found")
  const edit = (body) => outcome(org.manager.patch(`/shifts/${shift.id}`, body))
  expect(await edit({ jobRoleId: other.jobRoleId })).toBe("404 not_found")
  await world.db.jobRole.update({ where: { id: org.jobRoleId }, data: { archived: true } })
  expect(await outcome(create(org, {}))).toBe("422 role_archived")
  expect(await edit({ jobRoleId: org.jobRoleId, places: 2 })).toBe("200")
})

test("a repeated create with one key makes one shift", async () => {
  const org = await world.org()
  const made = await Promise.all(
    [1, 2, 3].map(() => ok(create(org, {}, { "Idempotency-Key": "k" }))),
  )
  expect(new Set(made.map(({ id }) => id)).size).toBe(1)
  expect(await items(org.manager, `/orgs/${org.id}/shifts?show=drafts`)).toHaveLength(1)
})

test("the list splits into upcoming, drafts and past, and pages through ties", async () => {
  const org = await world.org()
  await org.shift({ title: "draft" })
  await org.offer({ title: "ended", date: "2027-03-01" })
  for (const date of ["2027-03-05", "2027-03-04", "2027-03-04", "2027-03-04"]) {
    await org.offer({ title: date, date })
  }
  const { shift } = await org.offer({ title: "cancelled" })
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  world.clock.set(at("08:00"))
  const titles = async (show) =>
    (await inPairs(org.manager, `/orgs/${org.id}/shifts?show=${show}`)).map(({ title }) => title)
  expect(await titles("upcoming")).toEqual(["2027-03-04", "2027-03-04", "2027-03-04", "2027-03-05"])
  expect(await titles("drafts")).toEqual(["draft"])
  expect(await titles("past")).toEqual(["cancelled", "ended"])
})

describe("sending", () => {
  test("all in role reaches its active holders once, however often it is sent", async () => {
    const org = await world.org({ staff: ["Ada", "Bo", "Gone"] })
    await org.hire({ name: "No role", jobRoles: [] })
    await ok(deactivate(org, org.staff[2]))
    const shift = await org.shift()
    const send = () => ok(org.manager.post(`/shifts/${shift.id}/offers`, {}))
    expect(await send()).toMatchObject({
      sent: 2,
      items: [{ status: "pending" }, { status: "pending" }],
    })
    expect((await send()).sent).toBe(0)
    expect(await statuses(org, shift.id)).toEqual({ Ada: "pending", Bo: "pending" })
    expect(await world.db.notification.count({ where: { shiftId: shift.id } })).toBe(2)
    const [offer] = await items(org.staff[0], `/orgs/${org.id}/offers`)
    expect(offer.shift).toMatchObject({
      status: "offered",
      payRate: 1250,
      placesLeft: 1,
      currency: "GBP",
    })
  })

  test("a shortlist with an outsider or someone without the role sends nothing", async () => {
    const org = await world.org()
    const cook = await org.hire({ name: "Cook", jobRoles: [] })
    const shift = await org.shift()
    const send = (other) =>
      org.manager.post(`/shifts/${shift.id}/offers`, { userIds: [org.staff[0].id, other.id] })
    expect(await outcome(send(await world.person()))).toBe("404 not_found")
    expect((await send(cook)).body.error).toMatchObject({
      code: "not_eligible",
      userIds: [cook.id],
    })
    expect(await statuses(org, shift.id)).toEqual({})
  })

  test("an empty role, an ended shift and a full one are refused", async () => {
    const org = await world.org({ staff: 0 })
    const send = (shift) => outcome(org.manager.post(`/shifts/${shift.id}/offers`, {}))
    expect(await send(await org.shift())).toBe("422 nobody_in_role")
    const { shift } = await org.book(await org.hire())
    expect(await send(shift)).toBe("200")
    await org.hire()
    expect(await send(shift)).toBe("409 shift_filled")
    expect(await send(await org.shift({ date: "2027-02-01" }))).toBe("409 too_late")
  })

  test("the tracker pages with the booked first, and counts every status", async () => {
    const org = await world.org({ staff: ["Ada", "Bo", "Cy", "Di", "Ed"] })
    const { shift, offerId } = await org.offer({ places: 2 })
    await ok(org.staff[0].post(`/offers/${offerId(org.staff[0])}/decline`))
    await ok(org.staff[4].post(`/offers/${offerId(org.staff[4])}/accept`))
    const path = `/shifts/${shift.id}/offers`
    expect((await inPairs(org.manager, path)).map(({ name }) => name)).toEqual([
      "Ed",
      "Bo",
      "Cy",
      "Di",
      "Ada",
    ])
    expect((await ok(org.manager.get(path))).counts).toMatchObject({
      accepted: 1,
      pending: 3,
      declined: 1,
      confirmed: 0,
    })
  })

  test("an offer and its answer reach the other person's open app", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const [hers, managers] = [await ada.socket(), await org.manager.socket()]
    await org.book(ada)
    expect(
      (await hers.next("notification.new", (f) => f.notification.type === "offer")).notification
        .text,
    ).toBe(
      "New offer: Gala dinner, Tue 2 Mar 09:00–17:00, at 1 Quay Street, Bristol. Waiter, £12.50/h",
    )
    await managers.next("notification.new", (frame) => frame.notification.type === "accept")
    await managers.next("data.changed", (frame) => frame.topics.includes("offers"))
    hers.close()
    managers.close()
  })
})
