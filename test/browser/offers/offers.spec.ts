import type { Page } from "@playwright/test"

import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { button, field, openTab, see } from "../support/steps"

const STAFF = ["Ada Lovelace", "Bo Nguyen", "Cy Okafor-Fitzgerald"]

const recipient = (page: Page, { id }: { id: string }) => page.getByTestId(`recipient-${id}`)

test("check 3: two of three accept, the shift fills and the third offer is withdrawn", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo, cy] = org.staff
  const phones = [await open(ada), await open(bo), await open(cy)]
  const manager = await open(org.manager)

  await openTab(manager, "Shifts")
  await button(manager, "New shift").click()
  await field(manager, "Title").fill("Gala dinner")
  await field(manager, "Venue address").fill("1 Quay Street, Bristol")
  await button(manager, "Pick from a calendar").click()
  await inspectFully(manager, "date-picker")
  await button(manager, "Friday 5 March 2027").click()
  await field(manager, "Start").fill("9am")
  await field(manager, "End").fill("1700")
  await expect(field(manager, "Pay rate")).toHaveValue("12.50")
  await field(manager, "Pay rate").fill("13,50")
  await field(manager, "Places").fill("2")
  await see(manager, "Fri 5 Mar, 09:00–17:00 · 8 h")
  await inspectFully(manager, "shift-form")
  await button(manager, "Save and choose staff").click()
  await see(manager, "3 people in Waiter, for 2 places")
  await inspectFully(manager, "send-offer")
  await button(manager, "Send offer").click()
  await expect(recipient(manager, cy)).toContainText("Pending")

  for (const text of ["Fri 5 Mar, 09:00–17:00", "1 Quay Street", "2 places left", "£13.50/h"]) {
    await see(phones[0], text)
  }
  await inspectFully(phones[0], "offers")
  await button(phones[0], /^Accept/).click()
  await see(phones[1], "1 place left")
  await button(phones[1], /^Accept/).click()

  await see(manager, "2 of 2 places filled")
  await see(manager, /^Filled$/)
  await expect(recipient(manager, ada)).toContainText("Accepted")
  await expect(recipient(manager, bo)).toContainText("Accepted")
  await expect(recipient(manager, cy)).toContainText("Withdrawn")
  await see(phones[2], "No offers right now")
  await inspectFully(manager, "tracker-filled")
  await manager.goBack()
  await see(manager, "2/2 filled")
})

test("check 4: two accept the last place at once, and one is told that it has just filled", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 2 })
  await org.offer()
  const phones = await Promise.all(org.staff.map((person) => open(person)))
  const bothTapped = Promise.all(phones.map((page) => page.waitForRequest("**/accept")))
  for (const page of phones) {
    await page.route("**/accept", (route) => bothTapped.then(() => route.continue()))
  }
  await Promise.all(phones.map((page) => button(page, /^Accept/).click()))
  for (const page of phones) await see(page, "No offers right now")

  const bookings = await world.db.booking.findMany()
  expect(bookings).toHaveLength(1)
  const tooLate = phones[org.staff.findIndex(({ id }) => id !== bookings[0].userId)]
  await see(tooLate, "This shift has just filled")
  await inspectFully(tooLate, "just-filled")
  await button(tooLate, "Dismiss").click()
  await expect(tooLate.getByText("This shift has just filled")).toHaveCount(0)
})

test("check 5: the manager confirms two of three available, and the third is not selected", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo, cy] = org.staff
  const { shift, offerId } = await org.offer({ mode: "confirm", places: 2 })
  const manager = await open(org.manager, `/shifts/${shift.id}`)
  const phone = await open(cy)
  await button(phone, /^Available/).click()
  await see(phone, "Your manager will pick the team")
  await inspectFully(phone, "offers-waiting")
  for (const person of [ada, bo]) await ok(person.post(`/offers/${offerId(person)}/available`, {}))
  await see(manager, "3 available")
  expect(await world.db.booking.count()).toBe(0)

  await recipient(manager, ada).getByRole("checkbox").click()
  await recipient(manager, bo).getByRole("checkbox").click()
  await expect(recipient(manager, cy).getByRole("checkbox")).toBeDisabled()
  await inspectFully(manager, "tracker-confirm")
  await button(manager, "Confirm").click()

  await expect(recipient(manager, ada)).toContainText("Confirmed")
  await expect(recipient(manager, bo)).toContainText("Confirmed")
  await expect(recipient(manager, cy)).toContainText("Not selected")
  expect(await world.db.booking.count()).toBe(2)
  await see(phone, "No offers right now")
})

test("a double tap on Accept does not accept the offer beneath", async ({ world, open }) => {
  const org = await world.org()
  const { shift } = await org.offer()
  await org.offer({ title: "Book launch", date: "2027-03-03" })
  const phone = await open(org.staff[0])
  const accept = button(phone, /^Accept: Gala/)
  await accept.waitFor()
  await phone.clock.pauseAt(world.clock.now().getTime() + 5000)

  const { x, y } = (await accept.boundingBox())!
  const answered = phone.waitForResponse("**/accept")
  await phone.mouse.click(x + 30, y + 20)
  await answered
  await phone.clock.runFor(200)
  await phone.mouse.click(x + 30, y + 20)
  await phone.clock.resume()

  await expect(accept).toHaveCount(0)
  await expect(button(phone, /^Accept: Book launch/)).toBeEnabled()
  expect(await world.db.booking.findMany()).toMatchObject([{ shiftId: shift.id }])
})

test("a double tap on the way to Send offer does not send it", async ({ world, open }) => {
  const org = await world.org()
  const shift = await org.shift()
  const manager = await open(org.manager, `/shifts/${shift.id}`)
  await button(manager, "Choose staff").waitFor()
  await manager.clock.pauseAt(world.clock.now().getTime() + 5000)
  await button(manager, "Choose staff").click()
  await expect(button(manager, "Send offer")).toBeDisabled()
  await manager.clock.resume()
  await expect(button(manager, "Send offer")).toBeEnabled()
})

test("a shortlist shows what staff said of their availability, and a cancellation reaches them", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo] = org.staff
  const phone = await open(ada, "/profile/availability")
  await phone.getByRole("checkbox", { name: "Friday: Available" }).click()
  await phone.getByRole("checkbox", { name: "Sunday: Unavailable" }).click()
  await button(phone, "Add dates").click()
  await button(phone, "Friday 5 March 2027").click()
  await button(phone, "Saturday 6 March 2027").click()
  await inspectFully(phone, "exception-sheet")
  await button(phone, "Save 2 dates").click()
  await button(phone, "Remove Sat 6 Mar").waitFor()
  await inspectFully(phone, "availability")

  await org.book(bo, { title: "Market stall", date: "2027-03-05", start: "07:00", end: "13:00" })
  await org.offer({ title: "Night porter", start: "22:00", end: "06:00", places: 3 }, [bo])
  const shift = await org.shift({ date: "2027-03-05", start: "12:00", end: "20:00" })
  const manager = await open(org.manager)
  await openTab(manager, "Shifts")
  await see(manager, "Market stall")
  await inspectFully(manager, "shifts")
  await openTab(manager, "Drafts")
  await button(manager, /Gala dinner/).click()
  await see(manager, "Not offered to anyone")
  await inspectFully(manager, "tracker-draft")
  await button(manager, "Choose staff").click()
  await manager.getByRole("radio", { name: "Shortlist" }).click()
  await expect(manager.getByRole("checkbox", { name: /Ada/ })).toContainText("Unavailable")
  await expect(manager.getByRole("checkbox", { name: /Bo/ })).toContainText("Already booked")
  await manager.getByRole("checkbox", { name: /Ada/ }).click()
  await inspectFully(manager, "shortlist")
  await button(manager, "Send offer").click()
  await see(manager, "1 pending")

  await phone.goto(`/shift/${shift.id}`)
  await see(phone, "1 place left")
  await inspectFully(phone, "offer-detail")
  await button(phone, /^Accept/).click()
  await see(phone, /^Booked$/)
  await button(manager, "Cancel shift").click()
  await field(manager, "Reason").fill("The venue has flooded")
  await inspectFully(manager, "cancel-sheet")
  await button(manager, "Yes, cancel shift").click()
  await see(phone, "Cancelled: The venue has flooded")
})
