import { join } from "node:path"

import { restore } from "../../backup/restore"
import { ok } from "../support/http"
import { afterTest, scratchFolder } from "../support/scratch"
import { startWorld } from "../support/world"
import released from "./release-0.1.0.json"
import { closeRun, reports, rowsOfRun } from "./steps"

// The backup was written by version 0.1.0, from sample data, and the JSON holds that version's own
// replies about it. It has rounding, a clock change, every status, a cancelled shift, a shift with
// no charge rate, rates that were changed too late to count, a former member and a deleted account.
test("data from 0.1.0 opens with every figure unchanged, and can be paid and corrected", async () => {
  const env = { DATA_DIR: join(scratchFolder(), "data") }
  await restore(env, join(__dirname, "release-0.1.0.tar.gz"), false)
  const world = await startWorld({ env, onDisk: true, now: released.now })
  afterTest(world.close)
  const signIn = async (id) =>
    world.device(await world.db.user.findUniqueOrThrow({ where: { id } }))
  const org = { id: released.orgId, manager: await signIn(released.managerId) }
  const read = reports(org)

  expect(await read.totals()).toEqual(released.totals)
  expect(await read.people()).toEqual(released.people)
  expect(await read.jobs()).toMatchObject(released.profit)
  expect((await ok(org.manager.get(`/orgs/${org.id}/timesheets`))).items).toMatchObject(
    released.timesheets,
  )
  expect((await read.text()).replace(/,[^,]*,[^,]*\r\n/g, "\r\n")).toBe(released.csv)

  // Its shift shows 15.00, which 0.1.0 never gave to someone who was already booked.
  const hours = { start: "2027-03-09T09:00:00Z", end: "2027-03-09T17:00:00Z", breakMin: 0 }
  const worker = await signIn(released.workerId)
  const sent = await ok(worker.post(`/bookings/${released.frozenBookingId}/timesheet`, hours))
  expect([sent.payRate, sent.shift.payRate]).toEqual([1250, 1500])

  const first = await closeRun(org, { from: "2027-03-01", to: "2027-03-31" })
  expect(first).toMatchObject({ timesheets: released.totals.sheets, pay: released.totals.pay })
  const { id } = released.timesheets.find(({ paidMinutes }) => paidMinutes === 200)
  await ok(org.manager.post(`/timesheets/${id}/corrections`, { breakMin: 20, reason: "Lunch" }))
  expect(await rowsOfRun(org, await closeRun(org, { to: "2027-04-30" }))).toMatchObject([
    { "Paid minutes": "-20", Pay: "-4.17" },
  ])
})
