import type { Page } from "@playwright/test"

import { expect, test } from "../support/fixtures"
import { button, expectOn, tab } from "../support/steps"

const STAFF_TABS = ["Offers", "Rota", "Timesheets", "Messages", "Profile"]
const MANAGER_TABS = ["Today", "Shifts", "Timesheets", "Messages", "Profile"]

async function expectTabs(page: Page, titles: string[]) {
  for (const title of titles) await expect(tab(page, title)).toBeVisible()
  const tabBar = page.getByRole("navigation", { name: "Main" })
  await expect(tabBar.getByRole("tab")).toHaveCount(titles.length)
}

async function confirm(page: Page, label: string) {
  await button(page, label).click()
  await page.getByRole("dialog").getByRole("button", { name: label }).click()
  await expect(page.getByRole("dialog")).toBeHidden()
}

test("acceptance 2: a valid join code makes a staff member with no offers", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 0 })
  const ada = await world.person({ name: "" })
  const page = await open(ada)

  await page.getByLabel("Join code").fill("AAAA AAAA")
  await page.keyboard.press("Enter")
  await expect(page.getByText("Code not recognised")).toBeVisible()
  await page.getByLabel("Join code").fill(org.joinCode.toLowerCase())
  await button(page, "Continue").click()
  await expect(page.getByRole("heading", { name: "Harbour Events" })).toBeVisible()
  await page.getByLabel("Your name").fill("Ada Okafor")
  await button(page, "Join").click()

  await expect(page.getByText("No offers right now")).toBeVisible()
  await expectTabs(page, STAFF_TABS)
  expect((await ada.get("/me")).body.memberships).toMatchObject([{ orgId: org.id, role: "staff" }])
})

test("a promotion reaches an open app, and back does not cross it", async ({ world, open }) => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const ada = await open(org.staff[0]!)
  await tab(ada, "Profile").click()
  await tab(ada, "Rota").click()

  const manager = await open(org.manager)
  await button(manager, "Team").click()
  await manager.getByRole("button", { name: "Ada Okafor" }).click()
  await confirm(manager, "Make manager")

  await expect(ada.getByText("You are now a manager")).toBeVisible()
  await expectTabs(ada, MANAGER_TABS)
  await expect(button(ada, "Back")).toBeDisabled()
  await ada.goBack()
  await expectOn(ada, "Today", "/today")

  await ada.getByRole("switch", { name: "My work" }).click()
  await expectTabs(ada, STAFF_TABS)
})

test("a deactivation frees the future and leaves the hours already worked", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const person = org.staff[0]!
  await org.book(person, { title: "Worked shift" })
  await org.book(person, { title: "Spring fair", date: "2027-03-09" })
  await travel("2027-03-02T18:00:00Z")
  const ada = await open(person)
  await expect(ada.getByText("Spring fair")).toBeVisible()

  await confirm(await open(org.manager, `/team/${person.id}`), "Deactivate")

  await expect(ada.getByText("Harbour Events has deactivated you")).toBeVisible()
  await expectTabs(ada, ["Home", "Timesheets", "Profile"])
  await expect(ada.getByText("Spring fair")).toHaveCount(0)
  await ada.getByRole("button", { name: "Submit your hours" }).click()
  await ada.getByRole("button", { name: /^Submit/ }).click()
  await expect.poll(() => world.db.timesheet.count({ where: { status: "submitted" } })).toBe(1)
})

test("one person manages one organisation and works for another", async ({ world, open }) => {
  const own = await world.org({ staff: 0 })
  const other = await world.org({ name: "Summit Bars", staff: 0 })
  const page = await open(own.manager)
  const switcher = page.getByRole("button", { name: "Switch organisation" })

  await switcher.click()
  await button(page, "Join another organisation").click()
  await page.getByLabel("Join code").fill(other.joinCode)
  await button(page, "Continue").click()
  await button(page, "Join").click()
  await expectTabs(page, STAFF_TABS)
  await page.reload()
  await expect(switcher).toContainText("Summit Bars")

  await switcher.click()
  await page.getByRole("radio", { name: "Harbour Events" }).click()
  await expectTabs(page, MANAGER_TABS)

  await other.manager.patch(`/orgs/${other.id}/members/${own.manager.id}`, {
    jobRoles: [other.jobRoleId],
  })
  const { shift } = await other.offer({ title: "Rooftop party" })
  await page.getByRole("button", { name: /^Alerts, \d+ unread/ }).click()
  await page.getByRole("button", { name: "Rooftop party" }).click()
  await expect(page).toHaveURL(new RegExp(shift.id))
  await button(page, "Back").click()
  await expect(page).toHaveURL(/alerts/)
  await button(page, "Back").click()
  await expect(switcher).toContainText("Summit Bars")
  await expectOn(page, "Offers", "/offers")
})

test("the header's back and the browser's walk the same history", async ({ world, open }) => {
  const page = await open((await world.org()).manager)
  await expect(button(page, "Back")).toBeDisabled()
  for (const name of ["Profile", "Shifts", "Profile"]) await tab(page, name).click()
  await page.getByRole("button", { name: /^Team/ }).click()
  await expect(page).toHaveURL("/team")

  await page.goBack()
  await expectOn(page, "Profile", "/profile")
  await button(page, "Back").click()
  await expectOn(page, "Shifts", "/shifts")
  await page.goBack()
  await expectOn(page, "Profile", "/profile")
  await page.goForward()
  await expectOn(page, "Shifts", "/shifts")
  await button(page, "Back").click()
  await expectOn(page, "Profile", "/profile")
  await button(page, "Back").click()
  await expectOn(page, "Today", "/today")
  await expect(button(page, "Back")).toBeDisabled()
})

test("a link to the other role's screen, or to nothing, lands on home", async ({ world, open }) => {
  const org = await world.org()
  for (const path of ["/team", "/today", "/no/such/page"]) {
    await expectOn(await open(org.staff[0]!, path), "Offers", "/offers")
  }
  await expectOn(await open(org.manager, "/rota"), "Today", "/today")
})

test("back after signing out shows nothing of the last person", async ({ world, open }) => {
  const page = await open((await world.org()).manager)
  for (const name of ["Shifts", "Profile"]) await tab(page, name).click()
  await button(page, "Sign out").click()
  await expect(page).toHaveURL("/sign-in")
  await page.goBack()
  await expect(page).toHaveURL("/sign-in")
  await expect(page.getByText("Harbour Events")).toHaveCount(0)
})

test("a keyboard reaches the showing tab's controls, and no hidden tab's", async ({
  world,
  open,
}) => {
  const org = await world.org()
  const page = await open(org.manager)
  await tab(page, "Profile").press("Space")
  await page.getByRole("switch", { name: "Notifications" }).press("Space")
  await expect
    .poll(async () => (await org.manager.get("/me")).body.user.notificationsOn)
    .toBe(false)
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press("Tab")
    await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0)
  }
})

test("a team of 2,000 draws a few rows at a time, and can all be given a role", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 0 })
  const createdAt = world.clock.now()
  const users = Array.from({ length: 2000 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: `Worker ${String(index).padStart(4, "0")}`,
    email: `worker-${index}@example.com`,
    createdAt,
  }))
  await world.db.user.createMany({ data: users })
  await world.db.membership.createMany({
    data: users.map(({ id, name }) => ({
      orgId: org.id,
      userId: id,
      role: "staff" as const,
      name,
      displayName: name,
      nameKey: name.toLowerCase(),
      joinedAt: createdAt,
    })),
  })
  const page = await open(org.manager, "/team?show=newcomers")
  await expect(page.getByText("Worker 0000")).toBeVisible()

  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    await expect(page.getByText(/^Worker 04/).first()).toBeAttached({ timeout: 200 })
  }).toPass({ intervals: [50] })
  expect(await page.getByText(/^Worker \d+$/).count()).toBeLessThan(300)

  await button(page, "Select").click()
  await button(page, "Select all").click()
  await button(page, "Give job roles (2000)").click()
  await page.getByRole("checkbox", { name: "Waiter" }).click()
  await button(page, "Give to 2000 people").click()
  await expect(page.getByText("Everyone has a job role")).toBeVisible()
})

test("a link that needs signing in opens once that is done", async ({ world, open, inbox }) => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const page = await open(null, "/team")
  await page.getByLabel("Email").fill(org.manager.email)
  await page.keyboard.press("Enter")
  await page.getByLabel(/code/i).fill(await inbox.nextCode(org.manager.email))
  await expect(page.getByText("Ada Okafor")).toBeVisible()
  await button(page, "Back").click()
  await expectOn(page, "Today", "/today")
})

test("the app and the web app share a browser's storage without harm", async ({ world, open }) => {
  const page = await open((await world.org()).manager)
  const saved = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(saved).toContain("managerHome")
  await page.goto("/console")
  await expect(page.getByText("Harbour Events").first()).toBeVisible()
  await page.goto("/")
  await expect(page.getByText("No shifts today")).toBeVisible()
  expect(await saved()).not.toContain("chargeRate")
})

test("an alert's toast covers neither the header nor the tabs", async ({ world, open }) => {
  const org = await world.org()
  const page = await open(org.staff[0]!, "/profile")
  await expect
    .poll(async () => (await org.staff[0]!.get("/me")).body.user.pushTokens)
    .toHaveLength(1)
  await org.offer()
  const toast = page.getByRole("status").getByText("Gala dinner")
  const tabs = (await tab(page, "Profile").boundingBox())!
  await expect
    .poll(async () => {
      const box = await toast.boundingBox()
      return box !== null && box.y > 56 && box.y + box.height <= tabs.y
    })
    .toBe(true)
})
