import { MailError } from "../../gateways/mail.gateway"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { alerts, at, HOURS, items, statuses, worked } from "./shiftSteps"

const world = sharedWorld()

async function jobsAt(time: string) {
  world.clock.set(time)
  await world.runJobs()
}

async function mailAfter(ms: number) {
  world.clock.advance(ms)
  await world.runJobs("alert-mail")
}

const subjects = (person) => world.mail.to(person.email).map(({ subject }) => subject)

test("a sent shift completes when it ends, and its offers close; a draft stays a draft", async () => {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const { shift, offerId } = await org.offer({ mode: "confirm" })
  const draft = await org.shift()
  await ok(org.staff[0].post(`/offers/${offerId(org.staff[0])}/available`))
  await jobsAt(at("17:00"))
  const stored = async ({ id }) => (await world.db.shift.findUnique({ where: { id } })).status
  expect([await stored(shift), await stored(draft)]).toEqual(["completed", "draft"])
  expect(await statuses(org, shift.id)).toEqual({ Ada: "notSelected", Bo: "withdrawn" })
})

describe("reminders", () => {
  test("they come at 2 h and at 24 h, once each, across a restart", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { bookingId } = await org.book(ada)
    const counts = []
    for (const time of [
      at("18:59"),
      at("19:00"),
      at("16:59", "2027-03-03"),
      at("17:00", "2027-03-03"),
      at("17:00", "2027-03-09"),
    ]) {
      await jobsAt(time)
      if (counts.length === 1) await world.restart()
      await world.runJobs()
      counts.push((await alerts(ada, "reminder")).length)
    }
    expect(counts).toEqual([0, 1, 1, 2, 2])
    expect((await items(ada, "/notifications"))[0]).toMatchObject({
      type: "reminder",
      refId: bookingId,
    })
  })

  test("none comes for submitted hours or a cancelled booking, and one after a long outage", async () => {
    const org = await world.org({ staff: 3 })
    const [ada, bo, cy] = org.staff
    const { shift } = await org.book(bo)
    await org.book(cy)
    await worked(world, org, ada)
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Did not run" }))
    await jobsAt(at("12:00", "2027-03-05"))
    const counts = await Promise.all(
      org.staff.map(async (who) => (await alerts(who, "reminder")).length),
    )
    expect(counts).toEqual([0, 0, 1])
  })

  test("a recall brings no reminder at once, but leaves the later one due", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { sheet } = await worked(world, org, ada)
    world.clock.set(at("22:00"))
    await ok(ada.post(`/timesheets/${sheet.id}/recall`))
    await jobsAt(at("22:01"))
    expect(await alerts(ada, "reminder")).toHaveLength(0)
    await jobsAt(at("17:00", "2027-03-03"))
    expect(await alerts(ada, "reminder")).toHaveLength(1)
  })

  test("a shift that is put off is reminded of again after its new end", async () => {
    const org = await world.org()
    const { shift } = await org.book(org.staff[0])
    await jobsAt(at("19:00"))
    await ok(org.manager.patch(`/shifts/${shift.id}`, { date: "2027-03-04" }))
    await jobsAt(at("19:00", "2027-03-04"))
    expect(await alerts(org.staff[0], "reminder")).toHaveLength(2)
  })
})

describe("mail", () => {
  test("an offer that no app received is mailed once, as text, unless notifications are off", async () => {
    const org = await world.org({ staff: 6 })
    const [quiet, ...others] = org.staff
    await ok(quiet.patch("/me", { notificationsOn: false }))
    await org.offer({ title: "<b>Gala</b>" })
    await mailAfter(MINUTE)
    await mailAfter(60 * MINUTE)
    expect(others.map(subjects)).toEqual(
      Array(5).fill(["Shift offer: <b>Gala</b> (Harbour Events)"]),
    )
    expect(world.mail.to(others[0].email)[0].html).not.toContain("<b>")
    expect(subjects(quiet)).toEqual([])
  })

  test("confirmations, changes, reminders, returns and cancellations are mailed", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift, offerId } = await org.offer({ mode: "confirm" })
    const asManager = async (path, body, method = "post") => {
      await ok(org.manager[method](path, body))
      await mailAfter(MINUTE)
    }
    await ok(ada.post(`/offers/${offerId(ada)}/available`))
    await asManager(`/shifts/${shift.id}/confirm`, { userIds: [ada.id] })
    await asManager(`/shifts/${shift.id}`, { address: "2 Mill Lane" }, "patch")
    await jobsAt(at("19:00"))
    await mailAfter(MINUTE)
    const [booking] = await items(ada, "/bookings")
    const sheet = await ok(ada.post(`/bookings/${booking.id}/timesheet`, HOURS))
    await asManager(`/timesheets/${sheet.id}/return`, { version: 1, reason: "Check" })
    await asManager(`/shifts/${shift.id}/cancel`, { reason: "Mistake" })
    expect(subjects(ada).map((subject) => subject.split(":")[0])).toEqual([
      "You are booked",
      "Shift changed",
      "Reminder to submit your hours",
      "Timesheet returned",
      "Booking cancelled",
    ])
    expect(subjects(org.manager)).toEqual([])
  })

  test("mail is retried after an outage, but not after a final refusal", async () => {
    for (const [reason, sent] of [
      ["down", 1],
      ["refused", 0],
    ] as const) {
      const org = await world.org()
      await org.offer({ date: "2027-03-20" })
      world.mail.failure = new MailError(reason, "test")
      for (const _ of [1, 2, 3]) await mailAfter(20 * MINUTE)
      world.mail.failure = undefined
      for (const _ of [1, 2]) await mailAfter(20 * MINUTE)
      expect(subjects(org.staff[0])).toHaveLength(sent)
    }
  })

  test("an offer that has filled, ended or grown old meanwhile is not mailed", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    const { offerId } = await org.offer()
    await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    await mailAfter(MINUTE)
    await org.offer()
    await mailAfter(2 * DAY)
    await org.offer({ date: "2027-04-01" })
    await mailAfter(4 * DAY)
    expect([subjects(ada), subjects(bo)]).toEqual([[], []])
  })
})
