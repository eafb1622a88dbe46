import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const path = (org, person) => `/orgs/${org.id}/members/${person.id}`
const summary = (org, person) => ok(org.manager.get(`${path(org, person)}/summary`))
const titles = async (org, person, show) =>
  (await ok(org.manager.get(`${path(org, person)}/shifts?show=${show}`))).items.map(
    ({ title }) => title,
  )
const texts = async (person, from) => (await ok(person.get(from))).items.map(({ text }) => text)
const submit = (person, { shift, bookingId }, breakMin) =>
  ok(
    person.post(`/bookings/${bookingId}/timesheet`, {
      start: shift.startsAt,
      end: shift.endsAt,
      breakMin,
    }),
  )

test("a person's shifts are sorted into coming, worked and missed, in this organisation alone", async () => {
  const [org, other] = [await world.org(), await world.org({ staff: 0 })]
  const [ada] = org.staff
  await ok(ada.post("/join", { joinCode: other.joinCode }))
  await ok(other.manager.patch(path(other, ada), { jobRoles: [other.jobRoleId] }))
  await other.book(ada, { title: "Elsewhere", date: "2027-03-20" })
  const book = (title, day) => org.book(ada, { title, date: `2027-03-${day}` })
  const [worked, recalled, replaced, excused] = [
    await book("Worked", "02"),
    await book("Recalled", "03"),
    await book("Replaced", "04"),
    await book("Excused", "05"),
  ]
  await book("Later", "12")
  await book("Sooner", "10")
  await org.offer({ date: "2027-03-15" })
  await ok(ada.patch(`/orgs/${org.id}/availability`, { weekly: [{ weekday: 6, available: true }] }))

  const takeOff = ({ shift }) =>
    ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id }))
  world.clock.set("2027-03-04T09:30:00Z")
  await submit(ada, worked, 30)
  await ok(ada.post(`/timesheets/${(await submit(ada, recalled, 0)).id}/recall`))
  await takeOff(replaced)
  await ok(ada.put(`/bookings/${excused.bookingId}/cannot-attend`, { reason: "Flu" }))
  world.clock.set("2027-03-05T09:30:00Z")
  await takeOff(excused)

  expect(await summary(org, ada)).toEqual({
    comingShifts: 2,
    recentMinutes: 450,
    noShows: 1,
    byJobRole: [{ jobRoleId: org.jobRoleId, offers: 1, bookings: 2 }],
    availability: { weekly: [{ weekday: 6, available: true }], exceptions: [] },
  })
  expect(await titles(org, ada, "missed")).toEqual(["Replaced"])
  expect((await ok(org.manager.get(`${path(org, ada)}/shifts?show=worked`))).items).toMatchObject([
    { title: "Recalled", timesheet: null },
    { title: "Worked", timesheet: { status: "submitted", paidMinutes: 450 } },
  ])
  const first = await ok(org.manager.get(`${path(org, ada)}/shifts?limit=1`))
  const second = await ok(org.manager.get(`${path(org, ada)}/shifts?cursor=${first.nextCursor}`))
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(["Sooner", "Later"])

  world.clock.set("2027-04-02T09:30:00Z")
  expect((await summary(org, ada)).recentMinutes).toBe(0)
  expect((await org.manager.get(`${path(org, other.manager)}/summary`)).status).toBe(404)
})

test("two managers' changes to one person's job roles are both kept, told and recorded", async () => {
  const org = await world.org({ staff: ["Ada"] })
  const [ada] = org.staff
  const bo = await org.hire({ name: "Bo", role: "manager" })
  const role = async (name) =>
    (await ok(org.manager.post(`/orgs/${org.id}/job-roles`, { name, defaultPayRate: 1500 }))).id
  const [chef, driver] = [await role("Chef"), await role("Driver")]
  await org.offer()

  await ok(org.manager.patch(path(org, ada), { addJobRoles: [chef] }))
  const change = { addJobRoles: [driver], removeJobRoles: [org.jobRoleId], payrollId: "E1" }
  await ok(bo.patch(path(org, ada), change))
  expect((await ok(bo.patch(path(org, ada), change))).jobRoles).toEqual([chef, driver])

  expect((await ok(ada.get(`/orgs/${org.id}/home/staff`))).offersToAnswer).toBe(0)
  expect(await texts(ada, "/notifications")).toContain(
    "You will no longer be offered Waiter shifts at Harbour Events. Removed by Bo",
  )
  const history = (await ok(ada.get(`${path(org, ada)}/history`))).items
  expect(history.filter(({ actorName }) => actorName === "Bo").map(({ text }) => text)).toEqual([
    "Gave Ada the job role Driver",
    "Took Ada out of the job role Waiter",
    "Set Ada's payroll ID to E1",
  ])
})

test("a job role given to many brings each of them the shifts already on offer", async () => {
  const org = await world.org()
  await org.offer()
  const nia = await org.hire({ jobRoles: [] })
  const body = { userIds: [nia.id, org.staff[0].id], jobRoles: [org.jobRoleId] }
  expect(await ok(org.manager.post(`/orgs/${org.id}/members/job-roles`, body))).toEqual({
    changed: 1,
  })
  expect((await ok(nia.get(`/orgs/${org.id}/home/staff`))).offersToAnswer).toBe(1)
})

test("someone deactivated can remove the organisation once their hours are approved", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const booking = await org.book(ada)
  world.clock.set(booking.shift.endsAt)
  await ok(org.manager.patch(path(org, ada), { active: false }))
  const hide = () => ada.post(`/orgs/${org.id}/hide`)
  expect((await hide()).body.error.code).toBe("hours_unsettled")
  const { id, version } = await submit(ada, booking, 0)
  expect((await hide()).body.error.code).toBe("hours_unsettled")

  await ok(org.manager.post(`/timesheets/${id}/approve`, { version }))
  await ok(hide())
  await ok(hide())
  expect((await ok(ada.get("/me"))).memberships).toEqual([])
  expect(await texts(ada, "/notifications")).toEqual([])
  expect((await ada.post("/join", { joinCode: org.joinCode })).body.error.code).toBe("deactivated")

  await ok(org.manager.patch(path(org, ada), { active: true }))
  expect((await ok(ada.get("/me"))).memberships).toMatchObject([{ orgId: org.id, active: true }])
})
