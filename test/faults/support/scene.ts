import { randomUUID } from "node:crypto"

import type { Route } from "@core/contract/route"

import { DAY, TEST_EPOCH } from "../../../backend/src/tests/support/fakes"
import { ok } from "../../../backend/src/tests/support/http"
import type { World } from "../../../backend/src/tests/support/world"

/** Routes that the staff member calls. The manager calls the rest. */
const STAFF_PATHS =
  /^\/(offers|bookings|me|join|invitations)|report$|recall|mine|leave|availability|my-pay/
const MANAGERS_BOOKING_PATHS = /^\/bookings\/:id\/(hours|remind|enter-hours|did-not-work)/

/** A new organisation, with just the records that `route` needs in order to succeed. */
export async function sceneFor(world: World, { method, path }: Pick<Route, "method" | "path">) {
  world.clock.set(TEST_EPOCH)
  const org = await world.org()
  const { manager } = org
  const [ada] = org.staff
  const params: Record<string, string> = { id: org.id, userId: ada.id, path: "unknown" }
  const known: Record<string, unknown> = {
    ...{ userId: ada.id, userIds: [ada.id], memberIds: [ada.id], ids: [randomUUID()] },
    ...{ add: [ada.id], remove: [ada.id], cursor: undefined },
    ...{ jobRoleId: org.jobRoleId, jobRoles: [org.jobRoleId], joinCode: org.joinCode },
    ...{ date: "2027-03-05", start: "09:00", end: "17:00", from: "2027-03-01", to: "2027-03-31" },
    ...{ timezone: "Europe/London", currency: "GBP", phone: "+44 7700 900123" },
    ...{ email: `${randomUUID()}@example.com`, code: "123456", confirm: "DELETE" },
    people: [{ email: `${randomUUID()}@example.com` }],
    ...{ token: "a.b", refId: randomUUID(), year: 2027, sheets: [] },
    ...{ addJobRoles: [org.jobRoleId], removeJobRoles: [] },
    // A garbled device key is ignored and not refused, so that it can never keep its owner out.
    deviceKey: undefined,
    tokenDigest: "0".repeat(64),
  }

  if (path === "/time-zones") known.name = "Europe/London"
  if (path.endsWith("alert-settings")) known.email = true
  if (path.endsWith("booked-hours")) known.shiftId = (await org.shift()).id
  if (path.startsWith("/job-roles")) params.id = org.jobRoleId
  if (/^\/(shifts|offers)/.test(path)) {
    const mode = /confirm|available/.test(path) ? "confirm" : "first"
    const { shift, offerId } = await org.offer({ mode })
    if (/confirm/.test(path)) await ok(ada.post(`/offers/${offerId(ada)}/available`))
    if (/take-off/.test(path)) await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    if (/charge-rate/.test(path)) {
      await world.db.shift.update({ where: { id: shift.id }, data: { chargeRate: null } })
    }
    params.id = path.startsWith("/shifts") ? shift.id : offerId(ada)
  }
  if (/^\/(bookings\/|timesheets)/.test(path)) {
    const { shift, bookingId } = await org.book(ada)
    world.clock.advance(/cannot-attend/.test(path) ? DAY : 2 * DAY)
    const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 30 }
    Object.assign(known, hours, { at: shift.startsAt, unseenSince: shift.startsAt })
    params.id = path.startsWith("/bookings")
      ? bookingId
      : (await ok(ada.post(`/bookings/${bookingId}/timesheet`, hours))).id
  }
  if (/^\/timesheets.*corrections/.test(path)) {
    await ok(manager.post(`/timesheets/${params.id}/approve`, { version: 1 }))
    known.payRate = 1300
  }
  if (/shifts\/(copy|send|delete)/.test(path)) {
    Object.assign(known, { shiftIds: [(await org.shift()).id], days: 7, dates: undefined })
  }
  if (path.startsWith("/pay-runs")) {
    const february = { from: "2027-02-01", to: "2027-02-28" }
    params.id = (await ok(manager.post(`/orgs/${org.id}/pay-runs`, february))).id
  }
  const isReport = path.includes(":reportId")
  if (path.startsWith("/conversations") || isReport) {
    const talk = { title: "Kitchen", memberIds: [ada.id] }
    params.id = (await ok(manager.post(`/orgs/${org.id}/conversations`, talk))).id
  }
  if (path.includes(":messageId") || isReport) {
    const socket = await manager.socket()
    const liveLocation = { lat: 51, lng: -2, minutes: 15 }
    socket.send({ type: "message.send", clientId: "a", conversationId: params.id, liveLocation })
    params.messageId = (await socket.next("message.new")).message.id
    await socket.close()
  }
  if (isReport) {
    await ok(ada.post(`/conversations/${params.id}/messages/${params.messageId}/report`))
    params.reportId = (await ok(manager.get(`/orgs/${org.id}/message-reports`))).items[0].id
    params.id = org.id
  }
  if (path.includes("invitations/:")) {
    const person = await world.person()
    const people = [{ email: person.email }]
    const [{ id }] = (await ok(manager.post(`/orgs/${org.id}/invitations`, { people }))).items
    if (!path.startsWith("/orgs")) return { caller: person, params: { id }, known }
    params.invitationId = id
  }
  if (method === "POST" && /^\/(auth\/verify|account-deletion\/proof)/.test(path)) {
    const email = known.email as string
    await ok(world.api.post(path.replace(/\w+$/, "code"), { email }))
    if (world.mail.to(email).length > 0) known.code = world.mail.codeFor(email)
  }
  const isForStaff = STAFF_PATHS.test(path) && !MANAGERS_BOOKING_PATHS.test(path)
  return { caller: isForStaff ? ada : manager, params, known }
}
