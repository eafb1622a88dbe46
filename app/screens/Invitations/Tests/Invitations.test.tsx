import { gone, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"

import { newAddress, signIn } from "@/screens/SignIn/Tests/signingIn"

const world = standInWorld()

const invite = async (org, person) =>
  (await org.manager.post(`/orgs/${org.id}/invitations`, { people: [person] })).body.items[0]

test("a manager invites one person, is asked before losing the form, and is told of a member", async () => {
  const org = await world.org()
  const email = newAddress()
  renderApp({ as: org.manager, at: "/team" })
  await press("Invite by email")
  await type("Email", org.staff[0].email)
  await press("Close")
  await see("This invitation has not been sent.")
  await press("Send invitation")
  await see(/already in the team/)
  await type("Email", `Bo Chen <${email}>`)
  await press("Waiter", "checkbox")
  await press("Send invitation")
  await see("Not joined yet (1)")
  const { items } = (await org.manager.get(`/orgs/${org.id}/invitations`)).body
  expect(items).toMatchObject([{ email, jobRoles: [org.jobRoleId] }])
})

test("an invitation with no name asks for one, and one that was withdrawn meanwhile says so", async () => {
  const [org, other] = [await world.org({ staff: 0 }), await world.org({ staff: 0, name: "Quay" })]
  const bo = await world.person({ name: "" })
  const withdrawn = await invite(other, { email: bo.email, name: "Bo" })
  await invite(org, { email: bo.email })
  renderApp({ as: bo })
  await see("Quay")
  await other.manager.delete(`/orgs/${other.id}/invitations/${withdrawn.id}`)
  await press("Join Quay")
  await see(/That invitation was withdrawn/)
  await gone("Quay")

  await press("Join Harbour Events")
  await see("Enter your name")
  await type("Your name", "Bo Chen")
  await press("Join Harbour Events")
  await see("Hello, Bo")
})

test("someone who works elsewhere is shown their invitation after signing in", async () => {
  const [ada] = (await world.org()).staff
  await invite(await world.org({ staff: 0, name: "Quay" }), { email: ada.email })
  const { store } = renderApp()
  await signIn(world, ada.email)
  await press("Join Quay")
  await gone("You are invited to join")
  expect(store.getState().workspace.me.memberships).toHaveLength(2)
})

test("a link whose invitation has gone says so after the code", async () => {
  const email = newAddress()
  renderApp({ at: `/invitation?email=${encodeURIComponent(email)}` })
  await see(/To open your invitation/)
  await signIn(world, email)
  await see("No invitation is waiting")
})
