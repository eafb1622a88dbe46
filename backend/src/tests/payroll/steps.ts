import { parse } from "csv-parse/sync"

import type { TestOrg, Person } from "../support/builders"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import type { World } from "../support/world"

export const MARCH = "from=2027-03-01&to=2027-03-31"

interface Work {
  shift?: object
  /** Paid minutes from the shift's start. Without it, the whole shift less the break. */
  minutes?: number
  breakMin?: number
  drivingMin?: number
  until?: "booked" | "submitted" | "recalled" | "returned" | "approved"
}

/** Takes one person through one shift, by the API, and leaves the clock where it was. */
export async function work(world: World, org: TestOrg, who: Person, options: Work = {}) {
  const { minutes, breakMin = 0, drivingMin, until = "approved" } = options
  const { shift, bookingId } = await org.book(who, options.shift)
  if (until === "booked") return { shift, bookingId }

  const before = world.clock.now()
  world.clock.set(new Date(Date.parse(shift.startsAt) + DAY))
  const start = shift.startsAt
  const end = minutes ? new Date(Date.parse(start) + (minutes + breakMin) * MINUTE) : shift.endsAt
  const sheet = await ok(
    who.post(`/bookings/${bookingId}/timesheet`, { start, end, breakMin, drivingMin }),
  )
  const path = `/timesheets/${sheet.id}`
  const { version } = sheet
  if (until === "recalled") await ok(who.post(`${path}/recall`))
  if (until === "returned") await ok(org.manager.post(`${path}/return`, { version, reason: "No" }))
  if (until === "approved") await ok(org.manager.post(`${path}/approve`, { version }))
  world.clock.set(before)
  return { shift, bookingId, sheet }
}

/** What the manager of an organisation reads for a range. */
export function reports({ id, manager }: Managed, range = MARCH) {
  async function everyPage(list: string, limit: number) {
    const items = []
    let cursor = ""
    do {
      const page = await ok(
        manager.get(`/orgs/${id}/${list}?${range}&limit=${limit}&cursor=${cursor}`),
      )
      items.push(...page.items)
      cursor = page.nextCursor
    } while (cursor)
    return items
  }
  const text = (more = "") => ok(manager.get(`/orgs/${id}/hours.csv?${range}${more}`))
  return {
    text,
    rows: async () => csvRows(await text()),
    totals: () => ok(manager.get(`/orgs/${id}/payroll/totals?${range}`)),
    people: (limit = 200) => everyPage("payroll", limit),
    jobs: (limit = 200) => everyPage("profit", limit),
    schedule: (limit = 200) => everyPage("schedule", limit),
  }
}

type Managed = Pick<TestOrg, "id" | "manager">

export function closeRun({ id, manager }: Managed, dates: { from?: string; to: string }) {
  return ok(manager.post(`/orgs/${id}/pay-runs`, dates))
}

export function csvRows(text: string): any[] {
  return parse(text, { bom: true, columns: true })
}

export async function rowsOfRun({ manager }: Managed, run: { id: string }, file = "hours") {
  return csvRows(await ok(manager.get(`/pay-runs/${run.id}/${file}.csv`)))
}
