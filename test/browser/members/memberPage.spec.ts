import type { Page } from "@playwright/test"

import { ok } from "../../../backend/src/tests/support/http"
import { look, openPage } from "../console/steps"
import { DESK, expect, test } from "../support/fixtures"
import { button, field, openTab, press, see } from "../support/steps"
import { dialog, inspectOnce, PHONES } from "./phones"

const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true })

for (const viewport of PHONES) {
  test(`a person's page shows their work and keeps their name, at ${viewport.width}`, async ({
    world,
    open,
    travel,
  }) => {
    const org = await world.org({ name: "Sample Events", staff: ["Sam O'Demo", "Sam O'Demo"] })
    const sam = org.staff[1]!
    const worked = await org.book(sam, { title: "Trade fair" })
    const missed = await org.book(sam, { title: "Book launch", date: "2027-03-03" })
    await org.book(sam, { title: "Spring ball", date: "2027-03-12" })
    await travel("2027-03-04T10:00:00Z")
    const hours = { start: worked.shift.startsAt, end: worked.shift.endsAt, breakMin: 0 }
    const { id, version } = await ok(sam.post(`/bookings/${worked.bookingId}/timesheet`, hours))
    await ok(org.manager.post(`/timesheets/${id}/approve`, { version }))
    await ok(org.manager.post(`/timesheets/${id}/corrections`, { reason: "Lunch", breakMin: 30 }))
    await ok(org.manager.post(`/bookings/${missed.bookingId}/did-not-work`))
    await ok(
      sam.patch(`/orgs/${org.id}/availability`, {
        weekly: [1, 5, 6, 0].map((weekday) => ({ weekday, available: weekday !== 1 })),
        exceptions: [{ date: "2027-03-20", available: false }],
      }),
    )

    const manager = await open(org.manager, "/team", { viewport })
    await field(manager, "Search the team").fill("odemo")
    await expect(manager.getByText("Morgan Manager")).toHaveCount(0)
    await see(manager, "Sam O'Demo (1)")
    await press(manager, /^Sam O'Demo \(2\)/)
    await see(manager, "Spring ball · Waiter")
    await inspectOnce(manager, "member-top")
    await manager.getByRole("tab", { name: "Hours, last 30 days: 7.5" }).click()
    await see(manager, "Trade fair · 7 h 30 min")
    await manager.getByRole("tab", { name: "No-show, 12 months: 1" }).click()
    await see(manager, "Book launch · Waiter")
    await manager.getByRole("img", { name: "Monday: unavailable" }).scrollIntoViewIfNeeded()
    await see(manager, "Sat 20 Mar, unavailable")
    await inspectOnce(manager, "member-work")

    await org.offer({ title: "Quiz night", date: "2027-03-06" }, [org.staff[0]!])
    await press(manager, "Book on a shift")
    await dialog(manager).getByText("Quiz night").click()
    await press(manager, "Book them")
    await expect(manager.getByRole("tab", { name: "Shifts, to come: 2" })).toBeVisible()
    await press(manager, "Message")
    await expect(field(manager, "Message")).toBeVisible()
    await press(manager, "Back")

    await press(manager, "Edit name and payroll ID")
    await field(manager, "Name").fill("Samuel O'Demo")
    await field(manager, "Payroll ID").fill("E-017")
    await press(manager, "Close")
    await press(manager, "Keep editing")
    await inspectOnce(manager, "member-details")
    await press(manager, "Save")
    await see(manager, "Goes by Sam O'Demo")

    // His other device changes the phone number while this one is changing the name.
    const staff = await open(sam, "/profile/details", { viewport })
    await see(staff, /lists and pays you as Samuel O'Demo/)
    await field(staff, "Name").fill("Sammy")
    await ok(sam.patch("/me", { phone: "07700 900123" }))
    await press(staff, "Save")
    await see(staff, "Samuel O'Demo at Sample Events")
    await see(staff, "07700 900123")
    await press(staff, "Show history")
    await see(staff, /name from Sam O'Demo to Samuel O'Demo/)
    await openTab(staff, "Offers")
    await expect(staff.getByTestId("next-booking")).toContainText("Quiz night")
    await see(manager, "Goes by Sammy")
    const file = await org.manager.get(`/orgs/${org.id}/hours.csv?from=2027-03-01&to=2027-03-31`)
    expect(file.body).toMatch(/Samuel O'Demo.*E-017/)
  })

  test(`changes to a member are explained first, and none is lost, at ${viewport.width}`, async ({
    world,
    open,
  }) => {
    const org = await world.org({ staff: ["Ada Sample"] })
    const ada = org.staff[0]!
    const bo = await org.hire({ name: "Bo Example", role: "manager" })
    const addRole = (name: string) =>
      ok(org.manager.post(`/orgs/${org.id}/job-roles`, { name, defaultPayRate: 1500 }))
    const [chef] = [await addRole("Chef"), await addRole("Driver")]
    await org.offer({ title: "Garden wedding" }, [ada])
    const staff = await open(ada, "/", { viewport })
    await see(staff, "Garden wedding")

    const manager = await open(org.manager, `/team/${ada.id}`, { viewport })
    await chip(manager, "Driver").click()
    await ok(bo.patch(`/orgs/${org.id}/members/${ada.id}`, { addJobRoles: [chef.id] }))
    await chip(manager, "Waiter").click()
    await press(manager, "Save job roles")
    await see(manager, "This withdraws 1 open offer. They will be told.")
    await inspectOnce(manager, "member-remove-role")
    await press(manager, "Remove")
    await press(staff, /^Alerts/)
    await see(staff, /no longer be offered Waiter shifts/)
    await press(staff, "Back")
    await openTab(staff, "Profile")
    await see(staff, "Chef, Driver")

    const former = await open(bo, "/", { viewport })
    await manager.goto(`/team/${bo.id}`)
    await press(manager, "Deactivate")
    await dialog(manager).getByRole("button", { name: "Deactivate" }).click()
    await press(former, "Remove this organisation")
    await press(former, "Remove")
    await see(former, "Join your team")
    await press(manager, "Reactivate")
    await see(manager, /They were a manager/)
    await inspectOnce(manager, "member-reactivate")
    await press(manager, "Reactivate as staff")
    await expect(button(former, /^Harbour Events, Staff/)).toBeVisible()

    await manager.goto("/profile")
    await press(manager, "Leave organisation")
    await see(manager, "You are the only manager")
    await press(manager, "Open Team")
    await press(manager, /^Morgan Manager/)
    await press(manager, "Make staff")
    await see(manager, "You are the only manager")
  })
}

test("the web app's Team page finds people, gives job roles and opens a person", async ({
  world,
  open,
}) => {
  const org = await world.org({ name: "Sample Events", staff: ["Ada Sample", "Ben Example"] })
  const nia = await org.hire({ name: "Nia Demo", jobRoles: [] })
  await org.book(org.staff[0]!, { title: "Spring ball" })
  const page = await open(org.manager, "/console", { viewport: DESK })
  await openPage(page, "Team")
  await page.getByLabel("Show").selectOption("newcomers")
  await expect(button(page, "Ada Sample")).toHaveCount(0)
  await chip(page, "Select Nia Demo").click()
  await press(page, "Give job roles (1)")
  await chip(page, "Waiter").click()
  await press(page, "Give to 1 person")
  await press(page, "Show everyone")
  expect((await ok(nia.get("/me"))).memberships[0].jobRoleNames).toEqual(["Waiter"])

  await press(page, "Ada Sample")
  await press(page, /^Payroll ID/)
  await field(page, "Payroll ID").fill("E-001")
  await press(page, "Save")
  await press(page, /Spring ball/)
  await expect(dialog(page)).toContainText("1 Quay Street")
  await press(page, "Back")
  await look(page, "team-member")
  await press(page, "Back")
  await expect(page.getByRole("row", { name: /Ada Sample/ })).toContainText("E-001")
  await look(page, "team")
  await page.setViewportSize(PHONES[1]!)
  await look(page, "team-320")
})
