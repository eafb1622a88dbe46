import { randomUUID } from "node:crypto"

import { MailError } from "../../gateways/mail.gateway"
import { cancelMail, mailStatesOf, queueMail } from "../../services/alerts/mailQueue.service"
import { messageAlerts, say } from "../chat/helpers"
import { DAY, HOUR, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

beforeEach(async () => {
  await world.db.notification.deleteMany()
  await world.db.mailPace.deleteMany()
})

/** Waits, and gives the mails that each of these people was then sent. */
async function mailsAfter(ms: number, ...people: { email: string }[]) {
  await world.runJobs("offer-updates")
  world.mail.sent.length = 0
  world.clock.advance(ms)
  await world.runJobs("alert-mail")
  return people.flatMap(({ email }) => world.mail.to(email))
}
const subjectsAfter = async (ms: number, ...people) =>
  (await mailsAfter(ms, ...people)).map(({ subject }) => subject)

test("one mail gathers what waits, most pressing first, as things stand, with a link to each", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { shift: offered } = await org.offer({ title: "Fair", date: "2027-03-10" })
  const { shift: booked } = await org.book(ada)
  await ok(org.manager.patch(`/shifts/${offered.id}`, { date: "2027-03-11", payRate: 1400 }))
  await ok(org.manager.post(`/shifts/${booked.id}/cancel`, { reason: "Rain" }))

  const [mail, ...others] = await mailsAfter(MINUTE, ada)
  expect([mail.subject, others]).toEqual([
    "Booking cancelled: Gala dinner, and 1 more update (Harbour Events)",
    [],
  ])
  expect(mail.text).toMatch(
    /Rain[^]*New offer: Fair, Thu 11 Mar 09:00–17:00, at 1 Quay Street, Bristol. Waiter, £14.00/,
  )
  expect(mail.text).not.toMatch(/10 Mar|12\.50/)
  for (const { id } of [offered, booked])
    expect(mail.text).toMatch(
      new RegExp(`${world.url}/alerts\\?orgId=${org.id}&type=\\w+&refId=${id}`),
    )
  expect(await mailsAfter(HOUR, ada)).toEqual([])
})

test("changes that waited through an outage arrive as one mail, of the last terms", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { shift } = await org.book(ada)
  world.mail.failure = new MailError("down", "test")
  for (const start of ["10:00", "11:00"]) {
    await ok(org.manager.patch(`/shifts/${shift.id}`, { start }))
    await mailsAfter(MINUTE)
  }
  world.mail.failure = undefined
  const mails = await mailsAfter(10 * MINUTE, ada)
  expect(mails.map(({ text }) => text.match(/\d\d:00–17:00/g))).toEqual([["11:00–17:00"]])
})

test("someone who was mailed an offer hears when it moves or is cancelled, once, and nobody else does", async () => {
  const org = await world.org({ staff: 3 })
  const [mailed, declined, online] = org.staff
  const { shift, offerId } = await org.offer()
  await ok(online.post("/notifications/read", {}))
  await mailsAfter(MINUTE)
  await ok(declined.post(`/offers/${offerId(declined)}/decline`, {}))
  await ok(org.manager.patch(`/shifts/${shift.id}`, { notes: "Black shoes" }))
  expect(await mailsAfter(MINUTE, ...org.staff)).toEqual([])

  await ok(org.manager.patch(`/shifts/${shift.id}`, { date: "2027-03-09" }))
  expect(await mailsAfter(MINUTE, ...org.staff)).toMatchObject([
    {
      to: mailed.email,
      subject: "Offer changed: Gala dinner (Harbour Events)",
      text: expect.stringContaining("Tue 9 Mar"),
    },
  ])
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  expect(await subjectsAfter(MINUTE, ...org.staff)).toEqual([
    "Offer cancelled: Gala dinner (Harbour Events)",
  ])
  expect(await mailsAfter(HOUR, ...org.staff)).toEqual([])
})

test("a manager hears of a dropped booking at once, and of the rest in a summary", async () => {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const {
    manager,
    staff: [ada, bo, cy],
  } = org
  const { offerId } = await org.offer({ places: 3, date: "2027-03-10" })
  for (const who of [ada, bo]) await ok(who.post(`/offers/${offerId(who)}/accept`, {}))
  await ok(cy.post(`/offers/${offerId(cy)}/decline`, {}))
  await ok((await world.person({ name: "Di" })).post("/join", { joinCode: org.joinCode }))
  expect(await mailsAfter(10 * MINUTE, manager)).toEqual([])
  const summaries = await mailsAfter(20 * MINUTE, manager)
  expect(summaries.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Ada and Bo are booked. Cy declined. 2 of 3 places filled.[^]*Di joined/),
  ])

  await ok(ada.post(`/offers/${offerId(ada)}/decline`, {}))
  expect(await subjectsAfter(5000, manager)).toEqual([
    "A place is open again: Gala dinner (Harbour Events)",
  ])
})

test("unread messages are mailed after a few minutes however lively the talk, unless muted", async () => {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const [ada, muted, choosy] = org.staff
  const memberIds = org.staff.map(({ id }) => id)
  const { id } = await ok(
    org.manager.post(`/orgs/${org.id}/conversations`, { title: "Crew", memberIds }),
  )
  await world.db.conversationMember.updateMany({
    where: { userId: muted.id },
    data: { muted: true },
  })
  await ok(choosy.patch("/me/alert-settings", { messages: false }))
  await say(org.manager, id, "Use the north door")
  expect(await mailsAfter(2 * MINUTE, ...org.staff)).toEqual([])
  await say(org.manager, id, "Thanks")
  expect(await mailsAfter(MINUTE, ...org.staff)).toMatchObject([
    {
      to: ada.email,
      subject: "Unread messages: Crew (Harbour Events)",
      text: expect.stringMatching(/north door\n.*Thanks/),
    },
  ])
  await say(org.manager, id, "One more")
  expect(await mailsAfter(10 * MINUTE, ada)).toEqual([])
  expect(await mailsAfter(5 * MINUTE, ada)).toHaveLength(1)
  expect(await messageAlerts(muted)).toEqual([])
})

test("the same people are not always last", async () => {
  const org = await world.org({ staff: 10 })
  const lastOnes = new Set<string>()
  for (let round = 0; round < 10; round++) {
    await org.offer({ date: "2027-03-20" })
    await mailsAfter(15 * MINUTE)
    world.mail.sent.slice(-2).forEach(({ to }) => lastOnes.add(to))
  }
  // A fair draw fails this less than once in a billion runs.
  expect(lastOnes.size).toBeGreaterThan(3)
})

test("a wait that was written while the clock was a year ahead ends", async () => {
  const org = await world.org()
  await org.offer()
  await world.db.notification.updateMany({
    where: { type: "offer" },
    data: { emailDueAt: new Date("2028-03-01") },
  })
  await world.runJobs("alert-waits")
  expect(await mailsAfter(0, org.staff[0])).toHaveLength(1)
})

test("queued mail goes behind alerts, and each one's fate can be read", async () => {
  const [sent, cancelled, expired, refused] = [1, 2, 3, 4].map(() => randomUUID())
  const mail = (refId: string, extra = {}) => ({
    kind: "invitation" as const,
    to: `${refId}@example.com`,
    subject: "Join",
    paragraphs: ["Hello"],
    refId,
    link: { label: "Open", url: "/join" },
    ...extra,
  })
  const now = world.clock.now()
  await queueMail(world.db, now, [
    mail(sent),
    mail(cancelled),
    mail(expired, { expiresAt: new Date(+now + 1000) }),
  ])
  await cancelMail(world.db, [cancelled])
  const org = await world.org({ staff: 4 })
  await org.offer()
  const [invitation] = await mailsAfter(MINUTE, { email: mail(sent).to })
  expect(invitation.text).toBe(`Hello\n\nOpen: ${world.url}/join`)
  expect(world.mail.sent).toHaveLength(5)
  // Two go at a time, so the last alert and the invitation may finish in either order.
  expect(world.mail.sent.indexOf(invitation)).toBeGreaterThan(1)

  await queueMail(world.db, now, mail(refused))
  const states = async () =>
    Object.fromEntries(await mailStatesOf(world.db, [sent, cancelled, expired, refused]))
  world.mail.failure = new MailError("down", "test")
  await mailsAfter(MINUTE)
  expect((await states())[refused]).toBe("waiting")
  world.mail.failure = new MailError("refused", "test")
  await mailsAfter(DAY)
  await world.runJobs("sweep-alerts")
  expect(await states()).toEqual({ [sent]: "sent", [refused]: "refused" })
  expect(await world.db.queuedMail.count({ where: { to: { not: null } } })).toBe(0)
})
