import { gone, openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

test("a code typed loosely makes a staff member, who is told why there are no offers", async () => {
  const org = await world.org({ staff: 0 })
  const ada = await world.person({ name: "" })
  renderApp({ as: ada })

  await type("Join code", ` ${org.joinCode.slice(0, 4)}-${org.joinCode.slice(4)} `.toLowerCase())
  await press("Continue")
  await see("Harbour Events")
  await press("Join")
  await see("Enter your name")
  await type("Your name", "  Ada   Okafor ")
  await press("Join")

  await see("Hello, Ada")
  await see("No offers right now")
  await see(/You have no job role yet/)
  const { user, memberships } = (await ada.get("/me")).body
  expect(user.name).toBe("Ada Okafor")
  expect(memberships).toMatchObject([{ orgId: org.id, role: "staff", active: true }])
})

test("a wrong code is refused beside the field until it is edited", async () => {
  renderApp({ as: await world.person() })
  await type("Join code", "AAAAAAAA")
  await press("Continue")
  await see("Code not recognised")
  expect(screen.getByLabelText("Join code")).toHaveDisplayValue("AAAAAAAA")

  await type("Join code", "AAAAAAA")
  await gone("Code not recognised")
})

test("a join whose reply is lost still ends in the organisation, once", async () => {
  const org = await world.org({ staff: 0 })
  const ada = await world.person({ name: "Ada" })
  const { phone } = renderApp({ as: ada })
  phone.wire.fail("lostReply", /^POST \/join$/)
  await type("Join code", org.joinCode)
  await press("Continue")
  await press("Join")

  await see("Hello, Ada")
  expect((await ada.get("/me")).body.memberships).toHaveLength(1)
})

test("someone with no organisation can reach the web app, and sign out", async () => {
  const { phone, store } = renderApp({ as: await world.person() })
  await press(/Setting up an organisation/)
  expect(phone.links.open).toHaveBeenCalledWith(expect.stringMatching(/\/console$/))
  expect(screen.getByRole("button", { name: "Delete account" })).toBeOnTheScreen()

  await press(/Sign out/)
  await waitFor(() => expect(store.getState().session.userId).toBeNull())
})

test("joining a second organisation opens it, and leaving it returns to the first", async () => {
  const [ada] = (await world.org({ staff: ["Ada"] })).staff
  const second = await world.org({ name: "Summit Bars", staff: 0 })
  renderApp({ as: ada })
  await press(/Switch organisation/)
  await press("Join another organisation")
  await type("Join code", second.joinCode)
  await press("Continue")
  await press("Join")
  await screen.findByLabelText(/^Summit Bars, Staff/)

  await openTab("Profile")
  await press("Leave organisation")
  await press("Leave")
  expect(await screen.findByLabelText(/^Harbour Events, Staff/)).toBeOnTheScreen()
})
