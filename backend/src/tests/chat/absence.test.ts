import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import {
  conversationsOf,
  download,
  formWith,
  markRead,
  messageAlerts,
  messagesOf,
  say,
  team,
  textsOf,
} from "./helpers"

const world = sharedWorld()

const WAYS = {
  "their conversation with the managers": ({ org, manager, ada }) =>
    ok(manager.post(`/orgs/${org.id}/members/${ada.id}/conversation`)),
  "a conversation of the two of them": ({ org, manager, ada }) =>
    ok(manager.post(`/orgs/${org.id}/conversations`, { title: "Ada", memberIds: [ada.id] })),
}

describe.each(Object.entries(WAYS))("writing to someone in %s", (_, open) => {
  async function pair() {
    const made = await team(world)
    const { id } = await open(made)
    const absence = async () => (await ok(made.manager.get(`/conversations/${id}`))).absence
    return { ...made, id, absence }
  }

  test("reaches them after they rejoin, without what was said while they were away", async () => {
    const { org, manager, ada, id, absence } = await pair()
    await say(manager, id, "Before")
    await ok(ada.post(`/orgs/${org.id}/leave`))
    expect(await absence()).toEqual({ reason: "left", name: "Ada" })
    const attachment = await ok(manager.post("/uploads", formWith("Notes", "notes.txt")))
    const away = await say(manager, id, { text: "While away", attachment })
    await ok(ada.post("/join", { joinCode: org.joinCode }))

    expect(await absence()).toBeNull()
    const row = async () => (await conversationsOf(ada, org.id)).find((one) => one.id === id)
    expect(await row()).toMatchObject({ unread: 1, lastMessage: { preview: "Before" } })
    expect((await download(world, ada, attachment.path)).status).toBe(404)
    expect((await ada.post(`/conversations/${id}/messages/${away.id}/report`)).status).toBe(404)
    await markRead(ada, id, 1)
    expect(await row()).toMatchObject({ unread: 0 })

    const socket = await ada.socket()
    await say(manager, id, "Welcome back")
    expect((await socket.next("message.new")).message.text).toBe("Welcome back")
    expect(await textsOf(ada, id)).toEqual(["Before", "Welcome back"])
    expect(await messageAlerts(ada)).toHaveLength(1)
    expect(await messagesOf(manager, id)).toHaveLength(3)
  })

  test("says so when they are deactivated, and when their account has gone", async () => {
    const { ada, change, absence } = await pair()
    expect(await absence()).toBeNull()
    await change(ada, { active: false })
    expect(await absence()).toEqual({ reason: "deactivated", name: "Ada" })
    await ok(ada.delete("/me", { confirm: "DELETE" }))
    expect(await absence()).toEqual({
      reason: expect.stringMatching(/^(deleted|alone)$/),
      name: null,
    })
  })
})

test("a manager who leaves and rejoins as staff gets back none of the managers' conversations", async () => {
  const { org, manager, ada, cy, change } = await team(world)
  await change(ada, { role: "manager" })
  await ok(manager.post(`/orgs/${org.id}/conversations`, { title: "Pay", memberIds: [ada.id] }))
  await say(cy, (await ok(cy.post(`/orgs/${org.id}/conversations/managers`))).id, "In private")
  await ok(ada.post(`/orgs/${org.id}/leave`))
  await ok(ada.post("/join", { joinCode: org.joinCode }))
  expect(await conversationsOf(ada, org.id)).toEqual([])
})

test("a manager's message to a person is that person's one conversation with the managers", async () => {
  const { org, manager, ada } = await team(world)
  const open = (userId: string) => manager.post(`/orgs/${org.id}/members/${userId}/conversation`)
  const opened = await ok(open(ada.id))
  expect(opened).toMatchObject({ title: "Ada", staffId: ada.id })
  expect(await ok(ada.post(`/orgs/${org.id}/conversations/managers`))).toMatchObject({
    id: opened.id,
    title: "Managers",
  })
  expect((await open((await world.person()).id)).status).toBe(404)
})

test("a conversation that others joined while its person was away is no longer theirs", async () => {
  const { org, manager, ada, bo } = await team(world)
  const { id } = await ok(
    manager.post(`/orgs/${org.id}/conversations`, { title: "Keys", memberIds: [ada.id] }),
  )
  await ok(ada.post(`/orgs/${org.id}/leave`))
  await ok(manager.patch(`/conversations/${id}`, { add: [bo.id] }))
  await ok(ada.post("/join", { joinCode: org.joinCode }))
  expect((await ada.get(`/conversations/${id}`)).status).toBe(404)
})
