import type { Page } from "@playwright/test"

import { ok } from "../../../backend/src/tests/support/http"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { button, field, openTab, press, see } from "../support/steps"

const STAFF = ["Ada Lovelace", "Bo Nguyen", "Cy Okafor-Fitzgerald"]

const recipient = (page: Page, { id }: { id: string }) => page.getByTestId(`recipient-${id}`)

test("a manager books someone who phoned, and sees when they have seen it and its move", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo, cy] = org.staff
  await ok(cy.patch("/me", { phone: "07700 900123" }))
  const notes = "Black shoes, and bring a waiter's friend.\n".repeat(60)
  const { shift, offerId } = await org.offer({ date: "2027-03-06", places: 2, notes }, [bo, cy])
  await ok(bo.post(`/offers/${offerId(bo)}/decline`))
  const manager = await open(org.manager, `/shifts/${shift.id}`)
  await expect(recipient(manager, cy)).toBeInViewport()
  await expect(button(manager, `Call ${cy.name}`)).toBeVisible()

  await press(manager, "Show notes")
  await see(manager, "bring a waiter's friend")
  await press(manager, "Hide notes")

  await press(manager, "Book someone")
  await inspectFully(manager, "book-someone")
  await press(manager, /Ada Lovelace/)
  await see(
    manager,
    "Book Ada Lovelace on Gala dinner, Sat 6 Mar, 09:00–17:00, as Waiter at £12.50/h?",
  )
  await inspectFully(manager, "book-confirm")
  await press(manager, "Book them")
  await expect(recipient(manager, ada)).toContainText("Not seen yet")
  await expect(recipient(manager, bo)).toContainText("Declined")
  await inspectFully(manager, "tracker-booked")

  const phone = await open(ada, "/alerts")
  await press(phone, /Morgan Manager booked you on Gala dinner/)
  await see(phone, /^Booked$/)
  await expect(recipient(manager, ada)).toContainText("Seen")
  await phone.goto("/profile")

  await press(manager, "Edit")
  await field(manager, "Start").fill("10:00")
  await press(manager, "Save changes")
  await expect(recipient(manager, ada)).toContainText("Not seen yet")
  await phone.goto(`/shift/${shift.id}`)
  await expect(recipient(manager, ada)).toContainText("Seen")

  await press(phone, "Show history")
  await expect(phone.getByTestId("history-entry")).toHaveText([
    /was Sat 6 Mar 09:00–17:00, now Sat 6 Mar 10:00–17:00Morgan Manager/,
    /Booked Ada LovelaceMorgan Manager/,
  ])
  await press(manager, "History")
  await see(manager, "Declined the offer")
  await inspectFully(manager, "history")
  await press(manager, "Close")

  await press(manager, "Message this crew")
  await manager.getByRole("textbox", { name: /^Message/ }).fill("Use the north door")
  await press(manager, "Send")
  await phone.goto("/")
  await openTab(phone, "Messages")
  await see(phone, /Use the north door/)
})

test("a walk-in replaces a no-show, and is booked from their own page", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo] = org.staff
  const walkIn = await org.hire({ name: "Wyn Evans", jobRoles: [] })
  const { shift, offerId } = await org.offer()
  await ok(ada.post(`/offers/${offerId(ada)}/accept`))
  await travel("2027-03-02T09:30:00Z")
  const manager = await open(org.manager, `/shifts/${shift.id}`)
  await expect(recipient(manager, bo)).toContainText("Never replied")
  await press(manager, "Book someone")
  await see(manager, "Every place is taken")
  await manager.goBack()
  await press(manager, `Take ${ada.name} off this shift`)
  await press(manager, "Take off shift")
  await expect(recipient(manager, ada)).toContainText("Taken off")

  await manager.goto(`/team/${walkIn.id}`)
  await press(manager, "Book on a shift")
  await button(manager, /Gala dinner/)
    .last()
    .waitFor()
  await inspectFully(manager, "book-on-shift")
  await press(manager, /Gala dinner/)
  await see(manager, "Wyn Evans does not have the Waiter role.")
  await press(manager, "Book them")
  await see(manager, "Wyn Evans is booked on Gala dinner")

  const phone = await open(walkIn)
  await press(phone, /^Check in/)
  await manager.goto(`/shifts/${shift.id}`)
  await expect(recipient(manager, walkIn)).toContainText("Checked in 09:3")
  await press(manager, `Message ${walkIn.name}`)
  await expect(manager).toHaveURL(/\/messages\/./)
})

test("a place that nobody holds an offer for is sent in one tap", async ({ world, open }) => {
  const org = await world.org({ staff: STAFF })
  const [ada, bo, cy] = org.staff
  const { shift, offerId } = await org.book(ada, { date: "2027-03-06" })
  const [manager, phone] = [await open(org.manager, `/shifts/${shift.id}`), await open(bo)]
  await ok(ada.post(`/offers/${offerId}/decline`))
  await expect(recipient(manager, ada)).toContainText("Gave up their place")
  await inspectFully(manager, "tracker-unoffered")
  await press(manager, "Send to all in Waiter")
  await press(phone, /^Decline/)
  await expect(recipient(manager, bo)).toContainText("Declined")

  const [last] = (await ok(cy.get("/offers"))).items
  await ok(cy.post(`/offers/${last.id}/decline`))
  await press(manager, "Send to all in Waiter")
  await see(manager, "Everyone in Waiter has had this offer already")
  await press(manager, `Book ${cy.name}`)
  await press(manager, "Book them")
  await see(manager, "1 of 1 place filled")
})

test("a shift is copied to chosen dates, a draft is deleted and the rest are sent", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: STAFF })
  const { shift } = await org.book(org.staff[0])
  const [manager, phone] = [
    await open(org.manager, `/shifts/${shift.id}`),
    await open(org.staff[1]),
  ]
  await press(manager, "Copy")
  for (const day of ["Friday 5", "Saturday 6", "Sunday 7"])
    await press(manager, `${day} March 2027`)
  await inspectFully(manager, "copy-dates")
  await press(manager, "Copy to 3 dates")
  await see(manager, "3 drafts made")
  await inspectFully(manager, "copy-done")
  await press(manager, "Keep as drafts")

  await manager.goto("/")
  await openTab(manager, "Shifts")
  await openTab(manager, "Drafts")
  await see(manager, "3 drafts")
  await inspectFully(manager, "drafts")
  await press(manager, /Gala dinner/)
  await press(manager, "Delete draft")
  await press(manager, "Delete 1 draft")
  await see(manager, "2 drafts")
  await press(manager, "Send all")
  await inspectFully(manager, "send-all")
  await press(manager, "Send 2 shifts")
  await see(manager, "No drafts")
  await expect(button(phone, /^Accept/)).toHaveCount(2)

  await press(manager, "New shift")
  await field(manager, "Title").fill("GALA")
  await inspect(manager, "suggestions")
  await press(manager, "Use Gala dinner")
  await press(manager, "Use 1 Quay Street, Bristol")
  await expect(field(manager, "Title")).toHaveValue("Gala dinner")
  await expect(field(manager, "Venue address")).toHaveValue("1 Quay Street, Bristol")
})
