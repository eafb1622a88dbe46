import { MINUTE } from "../../../backend/src/tests/support/fakes"
import { ok } from "../../../backend/src/tests/support/http"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, openTab, see, signInAs } from "../support/steps"

const shown = (page, name) => button(page, name).filter({ visible: true }).last()

test("an alert from another organisation says that it switched, and Back returns to the list", async ({
  world,
  open,
}) => {
  const [org, other] = [await world.org(), await world.org({ name: "Clifton Catering", staff: 0 })]
  const [ada] = org.staff
  await ok(ada.post("/join", { joinCode: other.joinCode }))
  await ok(
    other.manager.patch(`/orgs/${other.id}/members/${ada.id}`, { jobRoles: [other.jobRoleId] }),
  )
  const { shift } = await other.offer({ title: "Wedding lunch" })
  const page = await open(ada, "/alerts")

  await shown(page, /^Unread.*Wedding lunch/).click()
  await expect(page).toHaveURL(`/shift/${shift.id}`)
  await see(page, "Switched to Clifton Catering")
  await page.goBack()
  await expect(page).toHaveURL("/alerts")
  await expect(shown(page, /Wedding lunch/)).not.toHaveAccessibleName(/^Unread/)
  await inspect(page, "alerts-staff")

  // News of the organisation itself opens its home, which also has the list behind it.
  await shown(page, /Waiter.*· Harbour Events$/)
    .and(page.getByRole("button", { name: /job role|offered/i }))
    .click()
  await see(page, "Switched to Harbour Events")
  await expect(page.getByRole("tab", { name: /^Offers/ })).toBeVisible()
  await shown(page, "Back").click()
  await expect(page).toHaveURL("/alerts")
})

test("a mail's link survives signing in, and its unsubscribe page turns the switch off", async ({
  world,
  open,
  inbox,
  travel,
}) => {
  const org = await world.org()
  const [ada] = org.staff
  const { shift } = await org.offer()
  await travel(MINUTE)
  await world.runJobs("alert-mail")
  const [link, unsubscribe] = (await inbox.next(ada.email)).text.match(/http\S+/g)

  const page = await open(null, link)
  await signInAs(page, inbox, ada.email)
  await expect(page).toHaveURL(`/shift/${shift.id}`)

  await page.goto(unsubscribe)
  await inspect(page, "unsubscribe")
  await button(page, "Stop these emails").click()
  await see(page, "Alerts by email are off")
  await page.getByRole("link", { name: "Open your Profile" }).click()
  await expect(page.getByRole("switch", { name: "Alerts by email" })).not.toBeChecked()
  await expect(page.getByRole("switch", { name: "Team activity" })).toHaveCount(0)
  await see(page, /no push set up. When it is closed, nothing reaches you/)
})

test("a manager's bell has one row for a shift's replies, and Profile has their switches", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada Byrne", "Bo Lindqvist", "Cy Okafor"] })
  const [ada, bo, cy] = org.staff
  const { shift, offerId } = await org.offer({ places: 3 })
  const page = await open(org.manager, "/alerts")
  await ok(ada.post(`/offers/${offerId(ada)}/accept`, {}))
  await see(page, "Ada Byrne accepted")
  await ok(bo.post(`/offers/${offerId(bo)}/accept`, {}))
  await ok(cy.post(`/offers/${offerId(cy)}/decline`, {}))
  const unread = page.getByRole("button", { name: /^Unread/ })
  await expect(unread).toHaveText([
    /Bo Lindqvist and Ada Byrne are booked. Cy Okafor declined. 2 of 3/,
  ])
  await inspect(page, "alerts-manager")
  await unread.click()
  await expect(page).toHaveURL(`/shifts/${shift.id}`)
  await shown(page, "Back").click()
  await expect(unread).toHaveCount(0)

  await shown(page, "Back").click()
  await openTab(page, "Profile")
  const team = page.getByRole("switch", { name: "Team activity" })
  await team.click()
  await expect.poll(async () => (await ok(org.manager.get("/me/alert-settings"))).team).toBe(false)
  await ok(org.manager.patch("/me/alert-settings", { team: true }))
  await expect(team).toBeChecked()
  await page.route("**/api/me/alert-settings", (route) => route.abort())
  await team.click()
  await expect(page.getByRole("alert").first()).toBeVisible()
  await expect(team).toBeChecked()
})
