import { randomUUID } from "node:crypto"

import { gone, openTab, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

const STAFF_TABS = ["Offers", "Rota", "Timesheets", "Messages", "Profile"]
const MANAGER_TABS = ["Today", "Shifts", "Timesheets", "Messages", "Profile"]

function expectTabs(titles: string[]) {
  return waitFor(() => {
    const labels = screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)
    expect(labels.filter(Boolean).map((label) => label.split(",")[0])).toEqual(titles)
  })
}

const backButton = () => screen.getByRole("button", { name: "Back" })
const expectOn = (name: string) =>
  screen.findByRole("tab", { name: new RegExp(`^${name}`), selected: true })

test("staff get their five tabs, with a badge that follows the offers", async () => {
  const org = await world.org()
  renderApp({ as: org.staff[0], live: true })
  await expectTabs(STAFF_TABS)

  await org.offer()
  expect(await screen.findByLabelText("Offers, 1 to answer")).toBeOnTheScreen()
  expect(await screen.findByLabelText("Alerts, 2 unread")).toBeOnTheScreen()
})

test("managers get theirs, with a badge that follows the open places", async () => {
  const org = await world.org()
  renderApp({ as: org.manager, live: true })
  await expectTabs(MANAGER_TABS)
  expect(screen.queryByRole("switch", { name: "My work" })).toBeNull()

  await org.offer({ places: 3 })
  expect(await screen.findByLabelText("Shifts, 3 to fill")).toBeOnTheScreen()
})

test("back is disabled at first, then retraces every tab that was visited", async () => {
  renderApp({ as: (await world.org()).staff[0] })
  await expectOn("Offers")
  expect(backButton()).toBeDisabled()

  for (const tab of ["Profile", "Messages", "Profile"]) await openTab(tab)
  for (const tab of ["Messages", "Profile", "Offers"]) {
    await press("Back")
    await expectOn(tab)
  }
  expect(backButton()).toBeDisabled()
})

test("a link opens its screen over home, and the other role's link lands on home", async () => {
  const org = await world.org()
  const { kill } = renderApp({ as: org.manager, at: "/team" })
  await screen.findByLabelText("Search the team")
  await press("Back")
  await expectOn("Today")
  kill()

  const { phone } = renderApp({ as: org.staff[0], at: "/team" })
  await expectOn("Offers")
  expect(phone.wire.requests.filter(({ line }) => line.includes("/members"))).toEqual([])
})

test("a promotion swaps the tabs of an open app and says so", async () => {
  const org = await world.org()
  const [ada] = org.staff
  renderApp({ as: ada, live: true })
  await openTab("Profile")

  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { role: "manager" })
  await expectTabs(MANAGER_TABS)
  await see("You are now a manager")
  expect(backButton()).toBeDisabled()

  await press("Dismiss")
  await gone("You are now a manager")
})

test("a demotion takes the team out of memory and off the disk", async () => {
  const org = await world.org({ staff: ["Colleague Zed"] })
  const bo = await org.hire({ name: "Bo", role: "manager" })
  const { phone, store } = renderApp({ as: bo, at: "/team", live: true })
  const onDisk = () => JSON.stringify(phone.storage.keys().map(phone.storage.read))
  await waitFor(() => expect(onDisk()).toContain("Colleague Zed"))

  await org.manager.patch(`/orgs/${org.id}/members/${bo.id}`, { role: "staff" })
  await see("You are now staff")
  await expectTabs(STAFF_TABS)
  expect(JSON.stringify(store.getState())).not.toContain("Colleague Zed")
  expect(onDisk()).not.toContain("Colleague Zed")
})

test("someone deactivated is told, and keeps the way to hours already worked", async () => {
  const org = await world.org()
  const [ada] = org.staff
  await org.book(ada)
  await world.travel("2027-03-02T18:00:00Z")
  renderApp({ as: ada, live: true })
  await expectTabs(STAFF_TABS)

  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active: false })
  await see("Harbour Events has deactivated you")
  await expectTabs(["Home", "Timesheets", "Profile"])
  await see("Submit your hours")

  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active: true })
  await see("Welcome back")
})

test("a manager with a job role switches to the staff tabs, and the app remembers", async () => {
  const org = await world.org({ staff: 0 })
  const { phone, kill } = renderApp({ as: await org.hire({ role: "manager" }) })
  await press("My work", "switch")
  await expectTabs(STAFF_TABS)
  kill()

  renderApp({ phone })
  await expectTabs(STAFF_TABS)
  await press("My work", "switch")
  await expectTabs(MANAGER_TABS)
})

describe("a manager in one organisation who is staff in another", () => {
  async function twoOrgs() {
    const own = await world.org({ staff: 0 })
    const other = await world.org({ name: "Summit Bars", staff: 0 })
    const both = own.manager
    await both.post("/join", { joinCode: other.joinCode })
    await other.manager.patch(`/orgs/${other.id}/members/${both.id}`, {
      jobRoles: [other.jobRoleId],
    })
    return { own, other, both }
  }

  async function choose(orgName: string) {
    await press(/Switch organisation/)
    await press(new RegExp(orgName), "radio")
  }

  test("switches between them, and the app remembers", async () => {
    const { phone, kill } = renderApp({ as: (await twoOrgs()).both })
    await choose("Harbour Events")
    await expectTabs(MANAGER_TABS)
    await choose("Summit Bars")
    await expectTabs(STAFF_TABS)
    kill()

    renderApp({ phone })
    expect(await screen.findByLabelText(/^Summit Bars, Staff/)).toBeOnTheScreen()
  })

  test("opens an alert in the organisation that it came from, and marks it read", async () => {
    const { other, both } = await twoOrgs()
    await other.offer({ title: "Rooftop party", notes: "Use the side door" })
    renderApp({ as: both })
    await choose("Harbour Events")
    await press(/^Alerts/)
    await press(/^Unread.*Rooftop party.*Summit Bars/)

    await see("Use the side door")
    await press("Back")
    await see(/^New offer: Rooftop party/)
    await press("Back")
    await screen.findByLabelText(/^Summit Bars, Staff/)
    await waitFor(async () => {
      const { items } = (await both.get("/notifications")).body
      expect(items.find((alert: any) => alert.type === "offer").read).toBe(true)
    })
  })
})

test("with no socket, the first refused call brings a demotion to light", async () => {
  const org = await world.org()
  const bo = await org.hire({ role: "manager" })
  const { phone } = renderApp({ as: bo })
  await see("No shifts today")
  phone.socket.drop()
  await org.manager.patch(`/orgs/${org.id}/members/${bo.id}`, { role: "staff" })

  phone.socket.emit({ type: "data.changed", topics: ["shifts"] })
  expect(await see("You are now staff")).toBeOnTheScreen()
})

test("a manager with no job role left can still open their own shift, and get back", async () => {
  const org = await world.org()
  const [ada] = org.staff
  await org.book(ada, { notes: "Use the side door" })
  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { role: "manager", jobRoles: [] })
  renderApp({ as: ada, live: true })
  await press(/^Alerts/)
  await press(/Gala dinner/)
  await see("Use the side door")
  await press("Back")
  await see(/^New offer: Gala dinner/)
  await press("Back")

  await ada.patch("/me", { name: "Renamed" })
  await see("Hello, Renamed")
  await expectTabs(STAFF_TABS)
  await press("My work", "switch")
  await expectTabs(MANAGER_TABS)
})

test("a screen that breaks leaves the tabs working, and recovers on a retry", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {})
  const { phone } = renderApp({ as: (await world.org()).manager })
  const mend = phone.wire.fail({ status: 200, body: { items: [{ shiftId: "x" }] } }, /today/)
  await see("Something went wrong")
  await expectTabs(MANAGER_TABS)

  mend()
  await press("Try again")
  await see("No shifts today")
  quiet.mockRestore()
})

test("a link to a new conversation opens for a manager in My work, and not for staff", async () => {
  const org = await world.org()
  const staff = renderApp({ as: org.staff[0], at: "/new-conversation" })
  await expectOn("Offers")
  staff.kill()

  const { phone, kill } = renderApp({ as: await org.hire({ role: "manager" }) })
  await press("My work", "switch")
  await expectTabs(STAFF_TABS)
  kill()
  renderApp({ phone, at: "/new-conversation" })
  await screen.findByLabelText("Search the team")
  await press("Back")
  await expectTabs(STAFF_TABS)
})

test("a link to something that is not there offers the way back, not a retry", async () => {
  renderApp({ as: (await world.org()).manager, at: `/shifts/${randomUUID()}` })
  await see("Not available")
  expect(screen.queryByText("Try again")).toBeNull()
  await press("Go back")
  await expectOn("Shifts")
})
