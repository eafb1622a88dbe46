import type { Page } from "@playwright/test"

import type { World } from "../../../backend/src/tests/support/world"
import { screenshot } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { press, see } from "../support/steps"

const NOW = "2027-03-03T17:10:00Z"

/** A sample organisation in the middle of its week. */
async function busyFirm(world: World) {
  const org = await world.org({
    name: "Sample Events",
    managerName: "Morgan Sample",
    staff: ["Ada Sample", "Ben Example", "Zoë Demo", "Maria-Fernanda de Exemplo Musterfrauenname"],
  })
  const [ada, ben, zoe] = org.staff as [any, any, any]
  await org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Bartender", defaultPayRate: 1400 })
  await org.manager.patch(`/orgs/${org.id}/members/${org.manager.id}`, {
    jobRoles: [org.jobRoleId],
  })
  await org.hire({ name: "Nia Example", jobRoles: [] })
  await ada.patch("/me", { phone: "+44 7700 900123" })
  await ben.patch("/me", { phone: "+44 7700 900456" })
  await world.db.user.update({ where: { id: ada.id }, data: { email: "ada@example.com" } })

  await org.book(ada, { title: "Conference lunch" })
  const worked = await org.book(ben, { title: "Trade fair" })
  await org.book(ada, {
    title: "Awards night",
    date: "2027-03-04",
    start: "18:00",
    end: "23:30",
    address: "The Old Market Hall, Bristol",
  })
  const tonight = await org.offer({ date: "2027-03-03", start: "17:00", end: "23:00", places: 3 }, [
    ben,
    zoe,
  ])
  for (const person of [ben, zoe])
    await person.post(`/offers/${tonight.offerId(person)}/accept`, {})
  const wedding = await org.offer({
    title: "Garden wedding",
    date: "2027-03-06",
    start: "12:00",
    end: "20:00",
    places: 2,
    mode: "confirm",
  })
  await zoe.post(`/offers/${wedding.offerId(zoe)}/available`, {})

  world.clock.set(NOW)
  await ben.post(`/bookings/${worked.bookingId}/timesheet`, {
    start: "2027-03-02T09:00:00Z",
    end: "2027-03-02T17:00:00Z",
    breakMin: 30,
  })
  const { id } = await world.db.booking.findFirstOrThrow({
    where: { shiftId: tonight.shift.id, userId: zoe.id },
  })
  await zoe.post(`/bookings/${id}/check-in`, { at: "2027-03-03T16:52:00Z" })
  return { ...org, ada }
}

async function check(page: Page, name: string, text: string | RegExp) {
  await see(page, text)
  await inspectFully(page, name)
}

test("the staff screens are accessible and fit", async ({ world, open }) => {
  const org = await busyFirm(world)
  const page = await open(org.ada)
  await expect(page.getByText("Garden wedding")).toBeVisible()
  await check(page, "staff-home", "Awards night")
  await press(page, /^Submit your hours/)
  await check(page, "timesheet", /^Unpaid break/)
  await press(page, "Back")
  await press(page, /Switch organisation/)
  await check(page, "organisations", "Your organisations")
  await page.keyboard.press("Escape")
  await press(page, /^Alerts/)
  await check(page, "alerts", /^Offer$/)
  await page.goto("/profile")
  await check(page, "staff-profile", "Job roles")
  await press(page, "Edit your details")
  await check(page, "details", /Only managers see it/)

  await page.goto("/offers")
  await expect(page.getByText("Awards night")).toBeVisible()
  await page.context().setOffline(true)
  await check(page, "staff-offline", "Offline")
  await page.context().setOffline(false)
  await org.manager.patch(`/orgs/${org.id}/members/${org.ada.id}`, { active: false })
  await check(page, "deactivated", /has deactivated you/)
})

test("the manager screens are accessible and fit", async ({ world, open }) => {
  const page = await open((await busyFirm(world)).manager)
  await expect(page.getByText("Needs you")).toBeVisible()
  await check(page, "manager-today", "Checked in 16:52")
  await press(page, "1 timesheet to review")
  await check(page, "review", "Approve")
  await press(page, "Back")
  await press(page, "Team")
  await check(page, "team", "Nia Example")
  await press(page, "Join link and QR code")
  await check(page, "join-code", "Copy code")
  await expect(page.getByRole("button", { name: "Close" })).toBeFocused()
  await page.mouse.click(200, 20)
  await press(page, "Filter")
  await check(page, "team-filter", "Filter the team")
  await press(page, "Done")
  await press(page, "Select")
  await page.getByRole("checkbox", { name: "Nia Example" }).click()
  await check(page, "team-select", "Give job roles (1)")
  await press(page, "Cancel")
  await press(page, /^Maria-Fernanda/)
  await check(page, "member", "Bartender")
  await press(page, "Back")
  await press(page, /^Ada Sample/)
  await see(page, "Awards night · Waiter")
  await screenshot(page, "member-ada")
  await press(page, "Deactivate")
  await check(page, "member-deactivate", /Future bookings are freed/)
})

test("the first screens of a new organisation and a newcomer are accessible and fit", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 0, name: "Sample Events", managerName: "Morgan Sample" })
  await check(await open(org.manager), "first-steps", "Fill your first shift")

  const page = await open(await world.person({ name: "", email: "ada@example.com" }))
  await check(page, "join", "Join your team")
  await page.getByLabel("Join code").fill(org.joinCode)
  await press(page, "Continue")
  await page.getByLabel("Your name").fill("Ada Sample")
  await check(page, "join-confirm", "You are joining")
  await press(page, "Join")
  await check(page, "no-offers", "No offers right now")
})
