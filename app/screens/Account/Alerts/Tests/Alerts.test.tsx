import { press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

test("a tapped notification from another organisation opens its shift, with the list behind it", async () => {
  const [org, other] = [await world.org(), await world.org({ name: "Clifton Catering", staff: 0 })]
  const [ada] = org.staff
  await ada.post("/join", { joinCode: other.joinCode })
  await other.manager.patch(`/orgs/${other.id}/members/${ada.id}`, { jobRoles: [other.jobRoleId] })
  await other.offer({ notes: "Use the side door" })
  const [notification] = (await ada.get("/notifications")).body.items
  const { phone, store } = renderApp({ as: ada, at: "/profile" })

  await see("Only while the app is open. When it is closed, they come by email.")
  expect(screen.queryByText("Install the app")).toBeNull()
  await press("Messages", "switch")
  await waitFor(async () => expect((await ada.get("/me/alert-settings")).body.messages).toBe(false))

  act(() => phone.push.open({ ...notification, userId: org.manager.id }))
  expect(store.getState().workspace.orgId).toBe(org.id)
  act(() => phone.push.open(notification))
  await see("Use the side door")
  await press("Back")
  await see(notification.text)
  expect(store.getState().workspace.orgId).toBe(other.id)
})
