import { gone, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

test("staff see their job roles, and nothing of the team", async () => {
  renderApp({ as: (await world.org()).staff[0], at: "/profile" })
  await see("Waiter")
  expect(screen.queryByRole("button", { name: /Waiter/ })).toBeNull()
  expect(screen.queryByText("Team")).toBeNull()
})

test("details are checked, survive a failed save, and show on return", async () => {
  const { phone } = renderApp({ as: (await world.org()).staff[0], at: "/profile" })
  await press("Edit your details")
  await type("Phone", "call me")
  await press("Save")
  await see(/Enter a phone number/)

  await type("Phone", "07700 900123")
  const mend = phone.wire.fail("server", /^PATCH/)
  await press("Save")
  await see(/The server has a problem/)
  mend()
  await press("Save")
  expect(await see("07700 900123")).toBeOnTheScreen()
  expect(screen.queryByText("Discard changes?")).toBeNull()
})

test("the notification switch saves, and falls back when it cannot", async () => {
  const [ada] = (await world.org()).staff
  const { phone } = renderApp({ as: ada, at: "/profile" })
  const mend = phone.wire.fail("timeout", /^PATCH/)
  await press("Notifications", "switch")
  await see(/took too long/)
  expect(screen.getByRole("switch", { name: "Notifications" })).toBeChecked()

  mend()
  await press("Notifications", "switch")
  await waitFor(async () => expect((await ada.get("/me")).body.user.notificationsOn).toBe(false))
})

test("the last manager is told why they cannot leave, and is led to Team", async () => {
  const org = await world.org({ staff: ["Ada"] })
  renderApp({ as: org.manager, at: "/profile" })
  await press("Leave organisation")
  await see("You are the only manager")
  await press("Open Team")
  expect(await see("Ada")).toBeOnTheScreen()
})

test("marking all alerts read clears the bell", async () => {
  const org = await world.org()
  await org.offer()
  renderApp({ as: org.staff[0] })
  await press(/^Alerts, \d+ unread/)
  await press("Mark all read")
  await press("Back")
  await gone("Alerts")
  expect(await screen.findByLabelText("Alerts")).toBeOnTheScreen()
})

test("a manager's profile leads to the web app", async () => {
  const { phone } = renderApp({ as: (await world.org()).manager, at: "/profile" })
  await press(/^Web app/)
  expect(phone.links.open).toHaveBeenCalledWith(expect.stringMatching(/\/console$/))
})
