import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const staffHome = (org, person) => ok(person.get(`/orgs/${org.id}/home/staff`))
const managerHome = (org, person = org.manager) => ok(person.get(`/orgs/${org.id}/home/manager`))
const submit = (person, { bookingId, shift }) =>
  ok(
    person.post(`/bookings/${bookingId}/timesheet`, {
      start: shift.startsAt,
      end: shift.endsAt,
      breakMin: 0,
    }),
  )

describe("the staff home", () => {
  it("counts offers to answer, and shows the next shift and hours due", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const first = await org.book(ada, { date: "2027-03-02" })
    const second = await org.book(ada, { date: "2027-03-04" })
    await org.offer({ date: "2027-03-01" })
    await org.offer({ date: "2027-03-05" })
    expect(await staffHome(org, ada)).toMatchObject({
      offersToAnswer: 2,
      hoursToSend: 0,
      nextShift: { bookingId: first.bookingId },
    })

    world.clock.set("2027-03-02T17:00:00Z")
    expect(await staffHome(org, ada)).toMatchObject({
      offersToAnswer: 1,
      hoursToSend: 1,
      hoursDue: [{ bookingId: first.bookingId, returned: false }],
      nextShift: { bookingId: second.bookingId },
    })

    const { id, version } = await submit(ada, first)
    expect(await staffHome(org, ada)).toMatchObject({ hoursToSend: 0, hoursDue: [] })
    await ok(org.manager.post(`/timesheets/${id}/return`, { version, reason: "Wrong end time" }))
    expect(await staffHome(org, ada)).toMatchObject({
      hoursToSend: 1,
      hoursDue: [{ returned: true }],
    })
  })

  it("takes the offers badge and the next shift from every organisation", async () => {
    const [org, other] = [await world.org(), await world.org({ name: "Summit Bars", staff: 0 })]
    const [ada] = org.staff
    await ok(ada.post("/join", { joinCode: other.joinCode }))
    await ok(
      other.manager.patch(`/orgs/${other.id}/members/${ada.id}`, { jobRoles: [other.jobRoleId] }),
    )
    await org.book(ada, { date: "2027-03-09" })
    await other.book(ada)
    for (const each of [org, other]) await each.offer({ date: "2027-03-05" })
    expect(await staffHome(org, ada)).toMatchObject({
      offersToAnswer: 2,
      nextShift: { orgName: "Summit Bars", timezone: "Europe/London", checkInAt: null },
    })
  })

  it("counts others' unread messages, and none once deactivated", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { id: conversationId } = await ok(
      org.manager.post(`/orgs/${org.id}/conversations`, { title: "Bar", memberIds: [ada.id] }),
    )
    const socket = await org.manager.socket()
    for (const clientId of ["a", "b"]) {
      socket.send({ type: "message.send", clientId, conversationId, text: "Hello" })
      await socket.next("message.new")
    }
    expect((await staffHome(org, ada)).unreadMessages).toBe(2)
    expect((await managerHome(org)).unreadMessages).toBe(0)
    await ok(org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active: false }))
    expect((await staffHome(org, ada)).unreadMessages).toBe(0)
  })
})

describe("the manager home", () => {
  it("walks a new organisation to its first filled shift", async () => {
    const org = await world.org({ staff: 0 })
    const done = async () => Object.values((await managerHome(org)).firstSteps)
    expect(await done()).toEqual([true, false, false, false])
    const ada = await org.hire({ jobRoles: [] })
    expect(await done()).toEqual([true, true, false, false])
    expect((await managerHome(org)).newcomers).toBe(1)
    await ok(org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { jobRoles: [org.jobRoleId] }))
    const { offerId } = await org.offer()
    expect(await done()).toEqual([true, true, true, true])
    await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    expect(await managerHome(org)).toMatchObject({ firstSteps: null, newcomers: 0, openPlaces: 0 })
  })

  it("counts open places and lists teams to confirm", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    await org.book(ada, { places: 3 })
    await org.shift({ places: 9 })
    const { shift, offerId } = await org.offer({ mode: "confirm", places: 2, date: "2027-03-05" })
    expect(await managerHome(org)).toMatchObject({ openPlaces: 4, teamsToConfirm: [] })
    await ok(bo.post(`/offers/${offerId(bo)}/available`))
    expect((await managerHome(org)).teamsToConfirm).toMatchObject([
      { shiftId: shift.id, available: 1 },
    ])
  })

  it("lists who cannot make it until they are released, and then the place nobody is offered", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const [ada] = org.staff
    const { shift, bookingId } = await org.book(ada, { start: "07:00" })
    await ok(ada.put(`/bookings/${bookingId}/cannot-attend`, { reason: "Flu" }))
    expect(await managerHome(org)).toMatchObject({
      cannotAttend: [{ shiftId: shift.id, name: "Ada", reason: "Flu", startsAt: shift.startsAt }],
      unoffered: [],
      nextStart: { date: "2027-03-02", start: "07:00" },
    })
    await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id }))
    expect(await managerHome(org)).toMatchObject({
      cannotAttend: [],
      unoffered: [{ shiftId: shift.id, jobRoleName: "Waiter" }],
      unofferedCount: 1,
    })
  })

  it("gives real numbers past 99, and counts the manager's own offers and hours", async () => {
    const org = await world.org({ staff: 0 })
    const { manager } = org
    await ok(manager.patch(`/orgs/${org.id}/members/${manager.id}`, { jobRoles: [org.jobRoleId] }))
    await org.book(manager)
    await org.offer({ date: "2027-03-09" })
    const joinedAt = world.clock.now()
    const users = await world.db.user.createManyAndReturn({
      data: Array.from({ length: 150 }, (_, at) => ({
        email: `${org.id}-${at}@example.com`,
        createdAt: joinedAt,
      })),
    })
    await world.db.membership.createMany({
      data: users.map(({ id }) => ({ orgId: org.id, userId: id, role: "staff", joinedAt })),
    })
    world.clock.set("2027-03-02T18:00:00Z")
    expect(await managerHome(org)).toMatchObject({ newcomers: 150, ownOffers: 1, ownHoursDue: 1 })
  })

  it("counts a manager's own timesheet for them only while they are the sole manager", async () => {
    const org = await world.org({ staff: 0 })
    const { manager } = org
    await ok(manager.patch(`/orgs/${org.id}/members/${manager.id}`, { jobRoles: [org.jobRoleId] }))
    const booking = await org.book(manager)
    world.clock.set("2027-03-02T18:00:00Z")
    await submit(manager, booking)
    expect((await managerHome(org)).sheetsToReview).toBe(1)
    const bo = await org.hire({ role: "manager" })
    expect((await managerHome(org)).sheetsToReview).toBe(0)
    expect((await managerHome(org, bo)).sheetsToReview).toBe(1)
  })
})

describe("Today", () => {
  it("holds every sent shift that touches the organisation's day, and no other", async () => {
    const org = await world.org({ timezone: "Pacific/Auckland" })
    const offer = (title, date, start, end) => org.offer({ title, date, start, end })
    await offer("Ended at midnight", "2027-03-03", "16:00", "00:00")
    await offer("Last night", "2027-03-03", "22:00", "06:00")
    await offer("Lunch", "2027-03-04", "11:00", "15:00")
    await offer("Tonight", "2027-03-04", "23:00", "03:00")
    await offer("Tomorrow", "2027-03-05", "00:00", "04:00")
    await org.shift({ title: "Draft", date: "2027-03-04" })
    const { shift } = await offer("Cancelled", "2027-03-04", "09:00", "10:00")
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))

    world.clock.set("2027-03-03T19:00:00Z")
    const first = await ok(org.manager.get(`/orgs/${org.id}/today?limit=2`))
    const rest = await ok(org.manager.get(`/orgs/${org.id}/today?cursor=${first.nextCursor}`))
    expect([...first.items, ...rest.items].map((one) => [one.title, one.openPlaces])).toEqual([
      ["Last night", 0],
      ["Lunch", 1],
      ["Tonight", 1],
    ])
  })

  it("names who is booked, with their phone and check-in, and updates by itself", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const [ada] = org.staff
    await ok(ada.patch("/me", { phone: "07700 900123" }))
    const { bookingId } = await org.book(ada, { date: "2027-03-01", places: 3 })
    const socket = await org.manager.socket()
    const at = "2027-03-01T07:55:00.000Z"
    await ok(ada.post(`/bookings/${bookingId}/check-in`, { at }))
    await socket.next("data.changed", ({ topics }) => topics.includes("bookings"))
    expect((await ok(org.manager.get(`/orgs/${org.id}/today`))).items).toMatchObject([
      {
        filled: 1,
        places: 3,
        openPlaces: 2,
        booked: [{ name: "Ada", phone: "07700 900123", checkInAt: at }],
      },
    ])
  })
})
