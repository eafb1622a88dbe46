import { gone, openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

import { selectHasUnsentText } from "@/store/draftsSlice"

import { barTeam } from "./chatWorld"

const world = standInWorld()

test("the list shows the last message and the unread count, and follows new ones", async () => {
  const { ada, bo, store } = await barTeam(world)
  await store(bo, "One", "Two")
  const { phone } = renderApp({ as: ada })
  await openTab("Messages")
  await screen.findByLabelText("Bar team, 2 unread, Bo: Two, 08:00")

  // With every read held, only the frame itself can change the row and the badge.
  const frames = await store(bo, "Three")
  const release = phone.wire.hold(/^GET/)
  phone.socket.emit(...frames, ...frames)
  await screen.findByLabelText(/^Bar team, 3 unread, Bo: Three/)
  await screen.findByRole("tab", { name: /^Messages, 3 unread/ })
  release()
  await press(/^Bar team, 3 unread/)
  expect(await see("One")).toBeOnTheScreen()
})

test("a newcomer sees nobody, and can message the managers", async () => {
  const { org, cy } = await barTeam(world)
  renderApp({ as: cy, live: true })
  await openTab("Messages")
  await see("No conversations yet")
  expect(screen.queryByRole("button", { name: "New conversation" })).toBeNull()

  await press("Message the managers")
  await see("Everyone who manages Harbour Events can read this.")
  await type("Message", "When do I start?")
  await press("Send")
  await see("08:00")
  const { body } = await org.manager.get(`/orgs/${org.id}/conversations`)
  expect(body.items[0]).toMatchObject({ title: "Cy", lastMessage: { preview: "When do I start?" } })
})

test("a manager starts a conversation with the people they tick", async () => {
  const { org, ada, cy } = await barTeam(world)
  renderApp({ as: org.manager })
  await openTab("Messages")
  await press("New conversation")
  await press("Cy", "checkbox")
  await press("Start conversation (1)")
  await see("Give the conversation a title")

  await type("Title", "Kitchen")
  await press("Start conversation (1)")
  await see("No messages yet")
  const titles = async (who: any) =>
    (await who.get(`/orgs/${org.id}/conversations`)).body.items.map((one: any) => one.title)
  expect([await titles(cy), await titles(ada)]).toEqual([["Kitchen"], ["Bar team"]])
})

test("a manager renames, adds and removes", async () => {
  const { org, ada, cy, conversationId, openThread } = await barTeam(world)
  await openThread({ as: org.manager })
  await press("Members")
  await press(/^Rename/)
  await type("Title", "Bar crew")
  await press("Save")
  await see("Bar crew")

  await press("Remove Bo")
  await press("Remove")
  await gone("Bo")
  await press("Add people")
  await press("Cy", "checkbox")
  await press("Add (1)")
  await screen.findByRole("button", { name: "Remove Cy" })
  const { body } = await ada.get(`/conversations/${conversationId}`)
  expect(body.memberIds.sort()).toEqual([org.manager.id, ada.id, cy.id].sort())
})

test("staff see who is in a conversation, and cannot change it", async () => {
  const { openThread } = await barTeam(world)
  await openThread()
  await press("Members")
  await see("Morgan Manager")
  expect(screen.queryByRole("button", { name: /Remove|Rename|Add people/ })).toBeNull()
})

test("a removal closes the open thread and takes it off the device", async () => {
  const { org, ada, bo, conversationId, store, openThread } = await barTeam(world)
  await store(bo, "For members only")
  const { phone, kill } = await openThread()
  await org.manager.patch(`/conversations/${conversationId}`, { remove: [ada.id] })
  phone.socket.emit({ type: "data.changed", topics: ["conversations"] })

  await see("That could not be found. It may have been removed.")
  expect(screen.queryByLabelText("Message")).toBeNull()
  kill()
  expect(JSON.stringify(phone.storage.keys().map(phone.storage.read))).not.toContain("members only")
  expect(phone.media.forgetDownloads).toHaveBeenCalled()
})

test("a deleted account's name leaves an open thread", async () => {
  const { bo, store, openThread } = await barTeam(world)
  await store(bo, "Goodbye")
  const { phone } = await openThread()
  await see("Bar team")
  await bo.delete("/me", { confirm: "DELETE" })
  phone.socket.emit({ type: "data.changed", topics: ["conversations"] })
  await see("Deleted user")
  expect(screen.queryByText("Bo")).toBeNull()
})

test("a member mutes a conversation, and then leaves it with its draft", async () => {
  const { ada, conversationId, openThread } = await barTeam(world)
  const { store } = await openThread()
  await type("Message", "Half a thought")
  expect(selectHasUnsentText(store.getState())).toBe(true)
  await press("Members")
  await press("Mute", "switch")
  await screen.findByRole("switch", { name: "Mute", checked: true })
  await press("Leave conversation")
  await press("Leave")
  await waitFor(() => expect(selectHasUnsentText(store.getState())).toBe(false))
  expect((await ada.get(`/conversations/${conversationId}`)).status).toBe(404)
})

test("the composer says when the person cannot read it, and stops when they can", async () => {
  const { org, ada } = await barTeam(world)
  const setActive = (active: boolean) =>
    org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active })
  const { body } = await org.manager.post(`/orgs/${org.id}/members/${ada.id}/conversation`)
  await setActive(false)
  renderApp({ as: org.manager, at: `/messages/${body.id}`, live: true })
  await see("Ada is deactivated, and cannot read this unless they are reactivated.")
  await setActive(true)
  await gone(/cannot read this/)
})
