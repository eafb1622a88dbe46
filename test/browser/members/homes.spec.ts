import { ok } from "../../../backend/src/tests/support/http"
import { screenshot } from "../support/checks"
import { expect, PHONE, test } from "../support/fixtures"
import { button, press, see, tab } from "../support/steps"
import { dialog, inspectOnce, PHONES, topsOf } from "./phones"

for (const viewport of PHONES) {
  test(`Today follows the day, and staff act from their home, at ${viewport.width}`, async ({
    world,
    open,
    travel,
  }) => {
    const org = await world.org({
      name: "Sample Events",
      managerName: "Dr. Morgan Sample",
      staff: ["Ada Sample", "Ben Example", "Zoë Demo", "Kit Sample"],
    })
    const [ada, ben, zoe, kit] = org.staff as [any, any, any, any]
    await ok(ben.patch("/me", { phone: "07700 900456" }))
    const today = (title: string, start: string, end: string) => ({
      title,
      date: "2027-03-02",
      start,
      end,
    })
    await org.book(ada, today("Breakfast", "06:00", "09:00"))
    await org.book(ben, today("Brunch", "09:00", "12:00"))
    const tea = await org.offer({ ...today("Afternoon tea", "14:40", "18:00"), places: 3 }, [
      ada,
      ben,
      zoe,
    ])
    for (const person of [ada, ben, zoe])
      await ok(person.post(`/offers/${tea.offerId(person)}/accept`, {}))
    const tonight = await org.book(kit, today("Awards night", "19:00", "23:00"))
    await travel("2027-03-02T15:00:00Z")

    const manager = await open(org.manager, "/", { viewport })
    await see(manager, "Hello, Morgan")
    const tops = await topsOf(manager, ["On now", "Afternoon tea", "Next today", "Awards night"])
    expect(tops).toEqual(tops.toSorted((a, b) => a - b))
    expect(tops[3]).toBeLessThan(PHONE.height - 100)
    await see(manager, "3/3 filled · 3 late")
    await expect(manager.getByText("Breakfast")).toHaveCount(0)

    const staff = await open(ada, "/", { viewport })
    await press(staff, "Check in")
    await see(staff, /^Checked in 15:0\d$/)
    await see(manager, /^Checked in 15:0\d · 2\d min late$/)
    await ok(org.manager.patch(`/orgs/${org.id}/members/${zoe.id}`, { active: false }))
    await see(manager, /^Deactivated$/)
    await expect(button(manager, "Call Ben Example")).toBeVisible()
    await inspectOnce(manager, "today")

    await ok(
      kit.put(`/bookings/${tonight.bookingId}/cannot-attend`, { reason: "My train is cancelled" }),
    )
    const [absence, running] = await topsOf(manager, ["Kit Sample can't make it", "On now"])
    expect(absence).toBeLessThan(running!)
    const absent = await open(kit, "/", { viewport })
    await expect(absent.getByTestId("next-booking")).toContainText("Can't make it")
    await inspectOnce(manager, "today-cannot-attend")
    await press(manager, "Release Kit Sample")
    await ok(kit.delete(`/bookings/${tonight.bookingId}/cannot-attend`))
    await expect(manager.getByRole("dialog")).toHaveCount(0)
    await ok(kit.put(`/bookings/${tonight.bookingId}/cannot-attend`, { reason: "No taxi either" }))
    await press(manager, "Release Kit Sample")
    await dialog(manager).getByRole("button", { name: "Release" }).click()
    await expect(absent.getByTestId("next-booking")).toHaveCount(0)

    await press(manager, "Send to all in Waiter")
    await expect(button(manager, "Send to all in Waiter")).toHaveCount(0)
    await see(staff, "Awards night")
    await press(manager, "Show 2 ended shifts")
    await see(manager, "Breakfast")
    await inspectOnce(manager, "today-ended")
  })
}

test("the first offer's Accept is in view on a busy home, and the greeting scrolls away", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ name: "Sample Events", staff: ["Maria-Fernanda de Exemplo"] })
  const person = org.staff[0]!
  for (const date of ["2027-03-02", "2027-03-03", "2027-03-04"]) await org.book(person, { date })
  await org.book(person, {
    title: "Annual awards dinner of the Sample Society",
    address: "The Old Market Hall, 12 Example Street, Clifton, Bristol",
    date: "2027-03-05",
  })
  for (const date of ["2027-03-08", "2027-03-09"])
    await org.offer({ title: "Garden wedding", date })
  await travel("2027-03-05T08:00:00Z")

  const page = await open(person)
  await expect(button(page, "Check in")).toBeVisible()
  await expect(button(page, "Open in Maps")).toBeVisible()
  const accept = (await button(page, /^Accept/)
    .first()
    .boundingBox())!
  // A phone's status bar and home bar take about 80 more than a browser's window does.
  expect(accept.y + accept.height).toBeLessThan((await tab(page, "Offers").boundingBox())!.y - 60)
  await inspectOnce(page, "staff-home-busy")

  await page.setViewportSize(PHONES[1]!)
  const date = page.getByText("Friday 5 March")
  await expect.poll(async () => (await date.boundingBox())!.y + 30).toBeLessThan(568 / 4)
  await screenshot(page, "staff-home-small")
  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, 200)
  await expect(date).not.toBeInViewport()
  await expect(button(page, /Switch organisation/)).toBeInViewport()
  await screenshot(page, "staff-home-scrolled")
})
