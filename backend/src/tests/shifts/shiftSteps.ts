import type { TestOrg, Person } from "../support/builders"
import { ok, type Reply } from "../support/http"
import type { World } from "../support/world"

/** The builders' shifts are on this date, from 09:00 to 17:00 UTC, 25 hours after a test starts. */
export const DATE = "2027-03-02"
export const at = (time: string, date = DATE) => `${date}T${time}:00.000Z`
export const HOURS = { start: at("09:00"), end: at("17:00"), breakMin: 30 }

/** A reply as "200", or as "409 overlap". */
export async function outcome(pending: Reply | Promise<Reply>) {
  const { status, body } = await pending
  return status === 200 ? "200" : `${status} ${body.error.code}`
}

export async function items(person: Person, path: string) {
  return (await ok(person.get(path))).items
}

/** The texts of a person's alerts of one type, oldest first. */
export async function alerts(person: Person, type: string) {
  const all = await items(person, "/notifications")
  return all
    .filter((alert) => alert.type === type)
    .map((alert) => alert.text)
    .reverse()
}

/** Each recipient's status, by name. */
export async function statuses(org: TestOrg, shiftId: string) {
  const offers = await items(org.manager, `/shifts/${shiftId}/offers`)
  return Object.fromEntries(offers.map((offer) => [offer.name, offer.status]))
}

export async function alsoJoin(org: TestOrg, person: Person) {
  await ok(person.post("/join", { joinCode: org.joinCode }))
  await ok(org.manager.patch(`/orgs/${org.id}/members/${person.id}`, { jobRoles: [org.jobRoleId] }))
}

export function deactivate(org: TestOrg, person: Person) {
  return org.manager.patch(`/orgs/${org.id}/members/${person.id}`, { active: false })
}

/** Books the usual shift, lets it end and submits its hours. */
export async function worked(world: World, org: TestOrg, person: Person, fields = {}) {
  const booked = await org.book(person, fields)
  world.clock.set(at("17:30"))
  const sheet = await ok(person.post(`/bookings/${booked.bookingId}/timesheet`, HOURS))
  return { ...booked, sheet }
}

/** Every item of a list, read two at a time. */
export async function inPairs(person: Person, path: string) {
  const all = []
  let cursor = ""
  do {
    const page = await ok(
      person.get(`${path}${path.includes("?") ? "&" : "?"}limit=2&cursor=${cursor}`),
    )
    all.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return all
}
