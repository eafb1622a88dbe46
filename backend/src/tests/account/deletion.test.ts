import { randomUUID } from "node:crypto"

import { signInSteps, newAddress, otherThan, tablesHolding } from "../signIn/signInSteps"
import type { TestOrg, Person } from "../support/builders"
import { DAY, MINUTE, TEST_EPOCH } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

const CONFIRM = { confirm: "DELETE" }
const uniqueName = () => `Zed${randomUUID().slice(0, 8)}`
const onDay = (day: number) => ({ date: `2027-03-${String(day).padStart(2, "0")}` })

async function alsoJoins(person: Person, org: TestOrg) {
  await ok(person.post("/join", { joinCode: org.joinCode }))
  const jobRoles = [org.jobRoleId]
  await ok(org.manager.patch(`/orgs/${org.id}/members/${person.id}`, { jobRoles }))
}

/** Approved, submitted, returned and unsubmitted hours, and a booking still to come. */
async function veteran() {
  const org = await world.org({ staff: [uniqueName()] })
  const [zed] = org.staff
  const booked = []
  for (const day of [2, 3, 4, 5, 20]) booked.push(await org.book(zed, onDay(day)))
  world.clock.advance(7 * DAY)
  const sheets = []
  for (const { bookingId, shift } of booked.slice(0, 3)) {
    const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 30 }
    sheets.push(await ok(zed.post(`/bookings/${bookingId}/timesheet`, hours)))
  }
  const [approved, , returned] = sheets
  await ok(org.manager.post(`/timesheets/${approved.id}/approve`, { version: approved.version }))
  const reason = { version: returned.version, reason: "Wrong end time" }
  await ok(org.manager.post(`/timesheets/${returned.id}/return`, reason))
  return { org, zed, booked }
}

describe("deleting an account", () => {
  it("takes the word DELETE", async () => {
    const ada = await world.person()
    for (const body of [undefined, {}, { confirm: "yes" }, { confirm: true }]) {
      expect((await ada.delete("/me", body)).body.error.message).toBe("Type DELETE to confirm")
    }
    expect((await ada.get("/me")).status).toBe(200)
  })

  it("ends every device, and the address then starts a fresh account", async () => {
    const { staff } = await world.org()
    const [ada] = staff
    const tablet = await world.device(ada)
    const socket = await tablet.socket()
    await ok(ada.delete("/me", CONFIRM))
    expect([(await ada.get("/me")).status, (await tablet.get("/me")).status]).toEqual([401, 401])
    expect(await socket.closed).toBe(4401)
    expect((await tablet.get("/me")).body.error.message).toBe("This account was deleted.")
    expect(world.mail.to(ada.email)).toMatchObject([{ subject: expect.stringMatching(/deleted/) }])

    const { token, user } = await signInSteps(world, ada.email).signIn()
    const fresh = world.withToken(token)
    expect(user.id).not.toBe(ada.id)
    expect(await ok(fresh.get("/me"))).toMatchObject({ user: { name: "" }, memberships: [] })
    for (const list of ["/bookings", "/notifications"]) {
      expect((await ok(fresh.get(list))).items).toEqual([])
    }
  })

  it("leaves no trace of someone without kept hours, and frees their bookings", async () => {
    const org = await world.org({ staff: [uniqueName()] })
    const [zed] = org.staff
    const earlierName = zed.name
    const { shift } = await org.book(zed, onDay(10))
    const [name, phone] = [uniqueName(), "+44 7700 900456"]
    await ok(zed.patch("/me", { name, phone }))
    await ok(zed.put("/me/push-token", { token: "push-of-zed" }))
    await world.db.availability.create({
      data: { userId: zed.id, orgId: org.id, weekday: 1, available: false },
    })
    await world.db.availabilityException.create({
      data: { userId: zed.id, date: "2027-04-01", available: false },
    })
    expect((await tablesHolding(world, earlierName)).sort()).toEqual(["Membership", "Notification"])

    await ok(zed.delete("/me", CONFIRM))
    for (const trace of [earlierName, name, phone, zed.email, "push-of-zed"]) {
      expect(await tablesHolding(world, trace)).toEqual([])
    }
    const own = { where: { userId: zed.id } }
    const { availability, availabilityException, notification } = world.db
    const left = [
      availability.count(own),
      availabilityException.count(own),
      notification.count(own),
    ]
    expect(await Promise.all(left)).toEqual([0, 0, 0])
    expect((await ok(org.manager.get(`/shifts/${shift.id}`))).status).toBe("offered")
    expect((await ok(org.manager.get("/notifications"))).items).toMatchObject([
      { shiftId: shift.id, text: expect.stringMatching(/deleted/i) },
    ])
  })

  it("says first what stays, what is lost and what is freed", async () => {
    const { org, zed } = await veteran()
    const affected = { orgId: org.id, orgName: org.name }
    expect((await ok(zed.get("/me/deletion"))).organisations).toEqual([
      {
        ...affected,
        keptSheets: 2,
        unsubmittedShifts: 2,
        futureBookings: 1,
        soleManager: false,
        successors: 0,
      },
    ])
    expect((await ok(org.manager.get("/me/deletion"))).organisations).toMatchObject([
      { ...affected, soleManager: true, successors: 1 },
    ])
  })

  it("keeps approved and waiting hours under the name alone, still payable", async () => {
    const { org, zed } = await veteran()
    await ok(zed.delete("/me", CONFIRM))
    expect((await tablesHolding(world, zed.name)).sort()).toEqual(["Membership", "User"])
    expect(await tablesHolding(world, zed.email)).toEqual([])

    const { items } = await ok(org.manager.get(`/orgs/${org.id}/timesheets`))
    expect(items.map(({ status }) => status).sort()).toEqual(["approved", "submitted"])
    const { id, version } = items.find(({ status }) => status === "submitted")
    await ok(org.manager.post(`/timesheets/${id}/approve`, { version }))
    const csv = await ok(org.manager.get(`/orgs/${org.id}/hours.csv?from=2027-03-01&to=2027-03-31`))
    expect(csv.split("\n").filter((line) => line.includes(zed.name))).toHaveLength(2)
  })

  it("shows a kept name on no shift, and at no organisation, without kept hours", async () => {
    const { org, zed, booked } = await veteran()
    world.clock.set(TEST_EPOCH)
    const other = await world.org({ staff: 0 })
    await alsoJoins(zed, other)
    const elsewhere = await other.book(zed, onDay(6))
    world.clock.advance(7 * DAY)
    await ok(zed.delete("/me", CONFIRM))

    const names = async ({ manager }: TestOrg, path: string) =>
      JSON.stringify(await ok(manager.get(path))).includes(zed.name)
    const trackers = booked.map(({ shift }) => names(org, `/shifts/${shift.id}/offers`))
    expect(await Promise.all(trackers)).toEqual([true, true, false, false, false])
    for (const path of [`/shifts/${elsewhere.shift.id}/offers`, `/orgs/${other.id}/members`]) {
      expect(await names(other, path)).toBe(false)
    }
  })

  it("does not show a kept name as the reviewer of other people's hours", async () => {
    const { org, zed } = await veteran()
    const ada = await org.hire()
    const { shift, bookingId } = await org.book(ada)
    await ok(org.manager.patch(`/orgs/${org.id}/members/${zed.id}`, { role: "manager" }))
    world.clock.advance(2 * DAY)
    const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 0 }
    const { id, version } = await ok(ada.post(`/bookings/${bookingId}/timesheet`, hours))
    expect((await ok(zed.post(`/timesheets/${id}/approve`, { version }))).reviewerName).toBe(
      zed.name,
    )
    await ok(zed.delete("/me", CONFIRM))
    expect((await ok(ada.get(`/timesheets/${id}`))).reviewerName).toBe("Deleted user")
  })

  it("is open to a last manager, whose name then leaves their team's alerts", async () => {
    const org = await world.org({ managerName: uniqueName() })
    const [ada] = org.staff
    const { shift, bookingId } = await org.book(ada)
    const cancelled = await org.book(ada, onDay(20))
    await ok(org.manager.post(`/shifts/${cancelled.shift.id}/cancel`, { reason: "Rain" }))
    world.clock.advance(2 * DAY)
    const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 0 }
    const { id, version } = await ok(ada.post(`/bookings/${bookingId}/timesheet`, hours))
    await ok(org.manager.post(`/timesheets/${id}/approve`, { version }))
    const alerts = await ok(ada.get("/notifications"))

    await ok(org.manager.delete("/me", CONFIRM))
    expect(await tablesHolding(world, org.manager.name)).toEqual([])
    const unnamed = JSON.stringify(alerts).replaceAll(org.manager.name, "A manager")
    expect(await ok(ada.get("/notifications"))).toEqual(JSON.parse(unnamed))
  })
})

describe("the public page", () => {
  const prove = (email: string, code: string) =>
    world.api.post("/account-deletion/proof", { email, code })
  async function proven(email: string) {
    await ok(world.api.post("/account-deletion/code", { email }))
    return (await ok(prove(email, world.mail.codeFor(email)))).account
  }

  it("needs only the code, previews first, and opens no session", async () => {
    const { zed } = await veteran()
    const { proof, ...preview } = await proven(zed.email)
    expect(world.mail.to(zed.email).at(-1)?.subject).toContain("delete your")
    expect(preview).toEqual(await ok(zed.get("/me/deletion")))
    expect(await world.db.session.count({ where: { userId: zed.id } })).toBe(1)
    expect((await world.withToken(proof).get("/me")).status).toBe(401)
    expect((await world.api.post("/account-deletion", { proof })).status).toBe(422)
    await ok(world.api.post("/account-deletion", { proof, ...CONFIRM }))
    expect((await zed.get("/me")).status).toBe(401)
  })

  it("never creates an account, and tells only the address's owner that there is none", async () => {
    const [unknown, known] = [newAddress(), (await world.person()).email]
    const probe = async (email: string) => [
      (await world.api.post("/account-deletion/code", { email })).body,
      (await prove(email, otherThan(world.mail.codeFor(email)))).body,
    ]
    expect(await probe(unknown)).toEqual(await probe(known))
    expect(await ok(prove(unknown, world.mail.codeFor(unknown)))).toEqual({ account: null })
    expect(await tablesHolding(world, unknown)).toEqual([])
  })

  it("does not delete the address's next account when a request is repeated", async () => {
    const { email } = await world.person()
    const request = { proof: (await proven(email)).proof, ...CONFIRM }
    await ok(world.api.post("/account-deletion", request))
    const { token } = await signInSteps(world, email).signIn()
    await ok(world.api.post("/account-deletion", request))
    expect((await world.withToken(token).get("/me")).status).toBe(200)
  })

  it("refuses a proof that is made up, another's or old", async () => {
    const [ada, bo] = [await world.person(), await world.person()]
    const { proof } = await proven(ada.email)
    const refusal = async (given: string) =>
      (await world.api.post("/account-deletion", { proof: given, ...CONFIRM })).body.error.code
    for (const given of ["", "\0", bo.id, proof.replace(ada.id, bo.id)]) {
      expect(await refusal(given)).toBe("proof_expired")
    }
    world.clock.advance(30 * MINUTE)
    expect(await refusal(proof)).toBe("proof_expired")
  })
})
