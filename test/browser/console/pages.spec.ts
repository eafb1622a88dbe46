import { ok } from "../../../backend/src/tests/support/http"
import { DESK, expect, test } from "../support/fixtures"
import { button, signInAs } from "../support/steps"
import { addRole, cellsOf, createOrganisation, look, openPage } from "./steps"

const desk = { viewport: DESK }

test("staff get a plain explanation, and so does a manager who is demoted", async ({
  world,
  open,
}) => {
  const org = await world.org()
  const staffPage = await open(org.staff[0], "/console/profit", desk)
  await expect(
    staffPage.getByRole("heading", { name: "This web app is for managers" }),
  ).toBeVisible()
  await expect(staffPage.getByRole("link", { name: "Profit per shift" })).toHaveCount(0)
  await expect(staffPage.getByRole("link", { name: "Open the app" })).toHaveAttribute("href", "/")
  await look(staffPage, "staff")

  const deputy = await org.hire({ role: "manager" })
  const page = await open(deputy, "/console/roles", desk)
  await expect(page.getByText("£20.00/h")).toBeVisible()
  await ok(org.manager.patch(`/orgs/${org.id}/members/${deputy.id}`, { role: "staff" }))
  await expect(page.getByRole("heading", { name: "This web app is for managers" })).toBeVisible()
  await expect(page.getByText("£20.00/h")).toHaveCount(0)
})

test("a bookmark survives signing in, and opens its own organisation", async ({
  world,
  open,
  inbox,
}) => {
  const org = await world.org({ staff: 0 })
  const page = await open(org.manager, "/console/new", desk)
  await createOrganisation(page, { name: "Tokyo Crew", timezone: "Asia/Tokyo", currency: "JPY" })
  await addRole(page, "Rigger", "1,800")
  const bookmark = page.url()
  await page.getByLabel("Switch organisation").selectOption({ label: org.name })
  await expect(page.getByRole("rowheader")).toHaveText(["Waiter"])
  await button(page, "Back").click()
  await expect(page.getByRole("rowheader")).toHaveText(["Rigger"])

  await button(page, /^Sign out/).click()
  await expect(page).toHaveURL(/\/console$/)
  await page.goto(bookmark)
  await signInAs(page, inbox, org.manager.email)
  await expect(cellsOf(page, "Rigger")).toContainText(["¥1,800/h", "Not set"])

  const stranger = await open((await world.org({ staff: 0 })).manager, bookmark, desk)
  await expect(stranger.getByText("You do not manage this organisation")).toBeVisible()
})

test("settings and roles are edited by keyboard, and a refusal loses nothing", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 0 })
  const page = await open(org.manager, "/console/organisation", desk)
  await page.getByLabel("Currency").selectOption("JPY")
  await page.getByLabel("Organisation name").fill("Quay Events")
  await page.keyboard.press("Enter")
  await expect(page.getByRole("alert")).toContainText("Waiter has a rate of 12.50")
  page.once("dialog", (question) => question.dismiss())
  await openPage(page, "Schedule")
  await expect(page.getByLabel("Organisation name")).toHaveValue("Quay Events")
  await page.getByLabel("Currency").selectOption("EUR")
  await button(page, "Save changes").click()
  await expect(page.getByRole("navigation")).toContainText("Quay Events")

  await page.getByRole("link", { name: "Roles and rates" }).press("Enter")
  await expect(cellsOf(page, "Waiter")).toContainText(["€12.50/h"])
  await page.keyboard.press("Tab")
  await page.keyboard.press("Tab")
  await page.keyboard.press("Enter")
  await expect(page.getByLabel("Role name")).toBeFocused()
  await page.keyboard.type("waiter")
  await page.keyboard.press("Tab")
  await page.keyboard.type("14\n")
  await expect(page.getByRole("alert")).toHaveText("There is already a role called Waiter")
  await look(page, "role-form")
  await page.keyboard.press("Escape")
  await button(page, "Keep editing").click()
  await page.getByLabel("Role name").fill("Head waiter")
  await page.keyboard.press("Enter")
  await expect(cellsOf(page, "Head waiter")).toContainText(["€14.00/h", "Not set"])
  await expect(button(page, "Add role")).toBeFocused()

  await button(page, "Edit Head waiter").click()
  await page.getByRole("textbox", { name: /^Charge rate/ }).fill("22,5")
  await page.keyboard.press("Enter")
  await button(page, "Archive Waiter").click()
  await expect(button(page, "Restore Waiter")).toBeVisible()
  await expect(cellsOf(page, "Head waiter")).toContainText(["€14.00/h", "€22.50/h"])
  await look(page, "roles")

  await openPage(page, "Organisation")
  await page.getByLabel("Currency").selectOption("USD")
  const { id } = await world.db.jobRole.findFirstOrThrow({ where: { archived: false } })
  await org.shift({ jobRoleId: id })
  await expect(page.getByLabel("Currency")).toBeDisabled()
  await expect(page.getByLabel("Currency")).toHaveValue("EUR")
})

test("the schedule shows a week or a month for a role, all in the address", async ({
  world,
  open,
}) => {
  const org = await world.org({
    staff: ["Ada Byrne", "Bo Lindqvist", "Cy Okafor", "Maximiliana Featherstonehaugh"],
  })
  const chef = await ok(
    org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1800 }),
  )
  const { offerId } = await org.offer({ places: 6 })
  for (const who of org.staff) await ok(who.post(`/offers/${offerId(who)}/accept`, {}))
  await org.book(org.staff[0], { title: "Wedding lunch", date: "2027-03-05" })
  await org.shift({
    title: "Kitchen prep",
    date: "2027-03-05",
    start: "06:00",
    jobRoleId: chef.id,
  })
  const { id } = await org.shift({ title: "Spring fair", date: "2027-03-20" })

  const page = await open(org.manager, "/console/schedule", desk)
  const titles = page.getByRole("table").locator("b")
  await expect(titles).toHaveText(["Gala dinner", "Kitchen prep", "Wedding lunch"])
  await expect(button(page, /Gala dinner/)).toContainText(/4\/6 filled.*Featherstonehaugh/)
  await look(page, "week")
  await page.getByRole("radio", { name: "Month" }).click()
  await expect(titles).toHaveCount(4)
  await look(page, "month")

  await button(page, /Spring fair/).press("Enter")
  await expect(button(page, /^Edit/)).toBeVisible()
  await page.keyboard.press("Escape")
  await expect(button(page, /Spring fair/)).toBeFocused()
  await page.keyboard.press("Enter")
  await button(page, /^Edit/).click()
  await page.getByRole("textbox", { name: /^Title/ }).fill("Spring fete")
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^(Save|Next|Continue)/ })
    .click()
  await expect(page.locator("table b").last()).toHaveText("Spring fete")

  await page.reload()
  await page.getByLabel("Filter by role").selectOption("Chef")
  await page.reload()
  await expect(page.getByRole("heading", { name: "March 2027" })).toBeVisible()
  await expect(titles).toHaveText(["Kitchen prep"])

  const draft = await world.db.shift.findUniqueOrThrow({ where: { id } })
  await world.db.shift.createMany({ data: Array(450).fill({ ...draft, id: undefined }) })
  await page.goBack()
  await expect(titles).toHaveCount(454)
})

test("the browser's back and signing out ask before they discard a form", async ({
  world,
  open,
}) => {
  const page = await open((await world.org()).manager, "/console/schedule", desk)
  async function answer(choice: "accept" | "dismiss", leave: () => Promise<unknown>) {
    await Promise.all([page.waitForEvent("dialog").then((question) => question[choice]()), leave()])
  }
  const back = () => page.evaluate(() => history.back())

  await openPage(page, "Organisation")
  await openPage(page, "Roles and rates")
  await button(page, "Add role").click()
  await page.getByLabel("Role name").fill("Rigger")
  await answer("dismiss", back)
  await expect(page).toHaveURL(/\/roles/)
  await expect(page.getByLabel("Role name")).toHaveValue("Rigger")
  await answer("accept", back)

  await page.getByLabel("Organisation name").fill("Quay Events")
  await answer("dismiss", () => page.evaluate(() => history.forward()))
  await expect(page).toHaveURL(/\/organisation/)
  await answer("dismiss", () => button(page, /^Sign out/).click())
  await expect(page.getByLabel("Organisation name")).toHaveValue("Quay Events")
  await answer("accept", () => button(page, "Back").click())
  await expect(page.getByRole("heading", { name: "Schedule" })).toBeVisible()
})

test("the schedule ignores a garbled filter, and Back closes its drawer", async ({
  world,
  open,
}) => {
  const org = await world.org()
  await org.shift({ date: "2027-03-09" })
  const page = await open(org.manager, "/console/schedule?role=abc", desk)
  await button(page, "Next week").click()
  await button(page, /Gala dinner/).dblclick()
  await expect(page.getByRole("dialog")).toBeVisible()
  await page.goBack()
  await expect(page.getByRole("dialog")).toHaveCount(0)
})
