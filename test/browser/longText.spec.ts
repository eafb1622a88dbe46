import { ok } from "../../backend/src/tests/support/http"
import { test } from "./support/fixtures"
import { inspectFully } from "./support/largeText"
import { button, openTab, see } from "./support/steps"

const LINK = `https://example.com/${"venue-guide-".repeat(3)}${"x".repeat(60)}`
const SHIFT = {
  title: "Donaudampfschifffahrtsgesellschaftskapitänsball und Abendveranstaltung",
  address: "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, 東京都千代田区丸の内一丁目",
  notes: `<b>Read this first</b>\n${LINK}`,
  payRate: 1_250_000,
  start: "22:15",
  end: "06:00",
}

test("long names, words and figures clip nothing for either role", async ({
  world,
  open,
  travel,
}) => {
  const name = "Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff"
  const org = await world.org({ staff: [name], currency: "IDR" })
  const [maria] = org.staff
  const { shift, bookingId } = await org.book(maria, SHIFT)
  await org.offer({ ...SHIFT, date: "2028-01-05", mode: "confirm", places: 50 })
  await travel("2027-03-03T09:00:00Z")
  const hours = { start: "2027-03-02T22:00:00Z", end: "2027-03-03T07:10:00Z", breakMin: 25 }
  await ok(maria.post(`/bookings/${bookingId}/timesheet`, { ...hours, note: LINK }))

  const phone = await open(maria)
  await see(phone, "Wed 5 Jan 2028")
  await inspectFully(phone, "long-offer")
  await openTab(phone, "Timesheets")
  await see(phone, "8 h 45 min paid")
  await inspectFully(phone, "long-timesheets")
  await phone.goto(`/shift/${shift.id}`)
  await see(phone, "<b>Read this first</b>")
  await inspectFully(phone, "long-detail")

  const manager = await open(org.manager)
  await openTab(manager, "Timesheets")
  await button(manager, /^Approve/).waitFor()
  await inspectFully(manager, "long-review")
  await manager.goto(`/shifts/${shift.id}`)
  await see(manager, "Hours submitted")
  await inspectFully(manager, "long-tracker")
})
