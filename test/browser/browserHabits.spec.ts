import { expect, test } from "./support/fixtures"
import { button, expectOn, field, openTab, press, see } from "./support/steps"

test("a double click on a row does not press what opens under it", async ({ world, open }) => {
  const org = await world.org()
  await org.offer()
  const page = await open(org.manager, "/shifts")
  const row = button(page, /Gala dinner/)
  await row.click()
  const cancel = (await button(page, "Cancel shift").boundingBox())!
  const [x, y] = [cancel.x + cancel.width / 2, cancel.y + cancel.height / 2]

  // The browser's count says that this is the second click of the one on the row.
  await page.mouse.move(x, y)
  await page.mouse.down({ clickCount: 2 })
  await page.mouse.up({ clickCount: 2 })
  await press(page, "Back")
  await expectOn(page, "Shifts", "/shifts")

  await openTab(page, "Profile")
  await button(page, /^Organisation/).dblclick()
  await see(page, "Your organisations")
})

test("Back can be clicked twice in a row", async ({ world, open }) => {
  const page = await open((await world.org()).manager)
  await openTab(page, "Profile")
  await press(page, "Devices")
  await see(page, "This device")
  await button(page, "Back").dblclick({ delay: 150 })
  await expectOn(page, "Today", "/today")
})

test("the browser's back takes a tab's sheet away with it", async ({ world, open }) => {
  const page = await open((await world.org()).staff[0]!)
  await openTab(page, "Profile")
  await press(page, "Leave organisation")
  await expect(page.getByRole("dialog")).toBeVisible()
  await page.goBack()
  await expectOn(page, "Offers", "/offers")
  await page.goForward()
  await expectOn(page, "Profile", "/profile")
  await expect(page.getByRole("dialog")).toHaveCount(0)
})

test("back returns the keyboard to its row, and after a reload to its tab", async ({
  world,
  open,
}) => {
  const org = await world.org()
  await org.offer()
  const page = await open(org.manager, "/shifts")
  await button(page, /Gala dinner/).press("Enter")
  await see(page, "Replies")
  await button(page, "Back").press("Enter")
  await expect(button(page, /Gala dinner/)).toBeFocused()

  await page.keyboard.press("Enter")
  await see(page, "Replies")
  await page.reload()
  await press(page, "Back")
  await expectOn(page, "Shifts", "/shifts")
})

test("a small screen scrolls a refused field's error into view", async ({ world, open }) => {
  const viewport = { width: 320, height: 568 }
  const page = await open((await world.org()).manager, "/shifts/edit", { viewport })
  await field(page, "Title").fill("Gala dinner")
  await field(page, "Venue address").fill("1 Quay Street")
  await field(page, "Date").fill("2027-03-02")
  await press(page, "Save and choose staff")
  await expect(field(page, "Start")).toBeFocused()
  await expect(page.getByRole("alert").first()).toBeInViewport({ ratio: 1 })
})

test("a check-in made while the server is down is sent once it is back", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  const { shift } = await org.book(org.staff[0]!)
  await travel("2027-03-02T08:50:00Z")
  const page = await open(org.staff[0]!, `/shift/${shift.id}`)
  await see(page, "Check in")
  await world.restart(async () => {
    await see(page, "Offline")
    await press(page, "Check in")
    await see(page, "Saved on this device")
  })
  await expect(page.getByText("Saved on this device")).toHaveCount(0)
  expect(await world.db.booking.count({ where: { checkInAt: { not: null } } })).toBe(1)
})

test("a reload asks before it discards typing", async ({ world, open }) => {
  const page = await open((await world.org()).manager, "/profile/details")
  await field(page, "Name").click()
  await page.keyboard.type("x")
  const asked = page.waitForEvent("dialog").then((question) => question.dismiss())
  await page.evaluate(() => void setTimeout(() => location.reload()))
  await asked
  await expect(field(page, "Name")).toHaveValue(/x/)
})

test("the page is not blank while its script is on the way", async ({ open }) => {
  const page = await open(null)
  await expect(field(page, "Email")).toBeVisible()
  await expect(page.getByText(/^Opening/)).toHaveCount(0)
  await page.route("**/*.js", () => {})
  await page.reload({ waitUntil: "commit" })
  await see(page, "Opening Shift Timesheet")
})
