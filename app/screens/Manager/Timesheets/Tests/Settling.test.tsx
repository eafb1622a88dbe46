import { gone, openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"

const world = standInWorld()
const HOURS = { start: "2027-03-02T09:00:00Z", end: "2027-03-02T17:00:00Z", breakMin: 30 }

async function crew(...names) {
  const org = await world.org({ staff: names })
  const bookings = []
  for (const who of org.staff) bookings.push((await org.book(who)).bookingId)
  await world.travel("2027-03-02T21:00:00Z")
  const submit = async (at) =>
    (await org.staff[at].post(`/bookings/${bookings[at]}/timesheet`, HOURS)).body
  return { org, submit, stored: () => world.db.timesheet.findMany({ where: { orgId: org.id } }) }
}

test("Approve all names a timesheet that changed after its question was asked", async () => {
  const { org, submit, stored } = await crew("Ada", "Bo")
  await submit(0)
  const { id } = await submit(1)
  renderApp({ as: org.manager })
  await openTab("Timesheets")
  await press("Approve all")
  await see("They come to 15 h and £187.50.")
  await org.staff[1].post(`/timesheets/${id}/recall`, {})
  await submit(1)
  await press("Approve 2 timesheets")
  await see("Bo, Gala dinner, Tue 2 Mar: Changed since you saw it")
  expect((await stored()).map(({ status }) => status).sort()).toEqual(["approved", "submitted"])
})

test("missing hours are entered, and then corrected", async () => {
  const { org, stored } = await crew("Ada")
  renderApp({ as: org.manager })
  await openTab("Timesheets")
  await openTab("Missing")
  await press(/^Enter hours/)
  await type("End", "5:30")
  await press(/^09:00–17:30/, "radio")
  await press("Save and approve")
  await gone("Save and approve")

  await openTab("Approved")
  await press(/Gala dinner/)
  await press("Add a correction")
  await type("Unpaid break", "0,5")
  await type("Reason", "Lunch")
  await press("Save correction")
  await see("Changed the break from 0 min to 30 min")
  expect(await stored()).toMatchObject([
    { paidMinutes: 480, enteredByManager: true, correctionCount: 1 },
  ])
})
