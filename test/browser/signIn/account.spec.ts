import type { Page } from "@playwright/test"

import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, codeField, emailField, sendCodeTo, signInAs } from "../support/steps"

const HOUR = 3_600_000

async function confirmDeletion(page: Page) {
  await page.getByLabel("Type DELETE to confirm").fill("DELETE")
  await button(page, "Delete my account").click()
}

test("acceptance 12: deleting signs out, and the address then starts afresh", async ({
  world,
  open,
  inbox,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const [ada] = org.staff
  const { shift, bookingId } = await org.book(ada)
  for (const date of ["2027-03-03", "2027-03-20"]) await org.book(ada, { date })
  await travel("2027-03-05T08:00:00Z")
  const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 30 }
  await ada.post(`/bookings/${bookingId}/timesheet`, hours)

  const tablet = await open(ada)
  const page = await open(null)
  await signInAs(page, inbox, ada.email)
  await page.getByRole("tab", { name: /^Profile/ }).click()
  await button(page, "Delete account").click()
  await expect(page.getByText("Harbour Events keeps 1 timesheet")).toBeVisible()
  await expect(page.getByText("You have hours to submit")).toBeVisible()
  await expect(button(page, "Delete my account")).toBeDisabled()
  await inspect(page, "delete")
  await confirmDeletion(page)
  await expect(page.getByText("Your account has been deleted.")).toBeVisible()
  await inspect(page, "deleted")
  await expect(tablet.getByText("This account was deleted.")).toBeVisible()
  await inbox.next(ada.email, ({ subject }) => subject.includes("was deleted"))

  await signInAs(page, inbox, ada.email)
  await expect(page.getByLabel("Join code")).toBeVisible()
  const fresh = await world.db.user.findUniqueOrThrow({ where: { email: ada.email } })
  expect([fresh.id === ada.id, fresh.name]).toEqual([false, ""])
})

test("a last manager hands over before deleting", async ({ world, open }) => {
  const org = await world.org({ staff: ["Ada Okafor", "Bo Chen"] })
  const page = await open(org.manager, "/profile/delete")
  await expect(button(page, "Choose a new manager")).toBeVisible()
  await inspect(page, "delete-sole-manager")
  await button(page, "Choose a new manager").click()
  await expect(button(page, /Bo Chen/)).toBeVisible()
  await inspect(page, "hand-over")
  await button(page, /Bo Chen/).click()
  await button(page, "Make manager").click()
  await expect(page.getByText("You are the only manager")).toBeHidden()
  await confirmDeletion(page)
  await expect(emailField(page)).toBeVisible()
  expect((await org.staff[1].get("/me")).body.memberships[0].role).toBe("manager")
})

test("the public page deletes with only a code, and makes no account", async ({
  world,
  open,
  inbox,
}) => {
  const { manager } = await world.org()
  const page = await open(null, "/delete-account")
  await expect(page.getByText("Delete your account")).toBeVisible()
  await inspect(page, "public")
  await signInAs(page, inbox, "nobody@example.com")
  await expect(page.getByText("There is no account to delete")).toBeVisible()
  await inspect(page, "public-none")
  await button(page, "Try another email").click()
  await sendCodeTo(page, manager.email)
  await expect(codeField(page)).toBeVisible()
  await page.reload()
  await expect(codeField(page)).toBeVisible()
  await page.goBack()
  await expect(emailField(page)).toHaveValue(manager.email)
  await button(page, "Send code").click()
  await codeField(page).fill(await inbox.nextCode(manager.email))
  expect(inbox.received.filter(({ to }) => to === manager.email)).toHaveLength(1)
  await expect(button(page, "Sign in to hand over")).toBeVisible()
  await inspect(page, "public-confirm")
  await confirmDeletion(page)
  await expect(page.getByText("Your account has been deleted")).toBeVisible()
  await inspect(page, "public-done")
  const emails = { in: [manager.email, "nobody@example.com"] }
  expect(await world.db.user.count({ where: { email: emails } })).toBe(0)
})

test("signing another device out reaches it at once, and it is told why", async ({
  world,
  open,
  inbox,
  travel,
}) => {
  const [ada] = (await world.org()).staff
  await world.device(ada, "iPad Air")
  await travel(50 * HOUR)
  const lost = await open(null)
  await signInAs(lost, inbox, ada.email)
  await expect(lost.getByText("No offers right now")).toBeVisible()

  const page = await open(ada, "/profile/devices")
  await expect(page.getByText("Last used 2 days ago")).toBeVisible()
  await inspect(page, "devices")
  await button(page, /^Sign out Chrome on /).click()
  await inspect(page, "devices-confirm")
  await button(page, "Sign out").click()
  await expect(emailField(lost)).toBeVisible()
  await expect(lost.getByText(/signed out/)).toBeVisible()
  await lost.setViewportSize({ width: 320, height: 568 })
  await expect(button(lost, "Send code")).toBeInViewport({ ratio: 1 })
  await inspect(lost, "signed-out")
})

test("the address changes after a code to each, through a reload and Back", async ({
  world,
  open,
  inbox,
}) => {
  const [ada] = (await world.org()).staff
  const page = await open(ada)
  await page.getByRole("tab", { name: /^Profile/ }).click()
  await button(page, /^Email/).click()
  await expect(emailField(page)).toBeVisible()
  await inspect(page, "change-email")
  await sendCodeTo(page, "ada.new@example.com")
  await expect(codeField(page)).toBeVisible()
  await page.reload()
  await codeField(page).fill(await inbox.nextCode(ada.email))
  await expect(page.getByText("Now check your new email")).toBeVisible()
  await page.reload()
  await button(page, "Back").click()
  await expect(emailField(page)).toHaveValue("ada.new@example.com")
  await button(page, "Send code").click()
  await expect(page.getByText("Now check your new email")).toBeVisible()
  expect(inbox.received).toHaveLength(2)
  await inspect(page, "change-email-code")
  await codeField(page).fill(await inbox.nextCode("ada.new@example.com"))
  await expect(button(page, /^Email.*ada\.new@example\.com/)).toBeVisible()
})
