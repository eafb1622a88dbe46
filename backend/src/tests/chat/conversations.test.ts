import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { conversationsOf, messageAlerts, messagesOf, say, team } from "./helpers"

const world = sharedWorld()

test("a manager's conversation holds them and the people they chose, once however often it is sent", async () => {
  const { org, manager, ada, cy } = await team(world)
  const create = () =>
    ok(
      manager.post(
        `/orgs/${org.id}/conversations`,
        { title: "  厨房   team ", memberIds: [ada.id, ada.id] },
        { "Idempotency-Key": "one" },
      ),
    )
  const made = await create()
  expect(made).toMatchObject({ orgId: org.id, title: "厨房 team", unread: 0 })
  expect(made.memberIds.sort()).toEqual([manager.id, ada.id].sort())
  expect((await create()).id).toBe(made.id)
  expect(await conversationsOf(ada, org.id)).toHaveLength(2)
  expect(await conversationsOf(cy, org.id)).toEqual([])
})

test("members must be active people of the same organisation", async () => {
  const { org, manager, cy, change } = await team(world)
  const stranger = (await world.org({ staff: 0 })).manager
  await change(cy, { active: false })
  const create = (id: string) =>
    manager.post(`/orgs/${org.id}/conversations`, { title: "New", memberIds: [id] })
  expect((await create(stranger.id)).status).toBe(404)
  expect((await create(cy.id)).body.error).toMatchObject({ code: "not_active", userIds: [cy.id] })
  expect(await conversationsOf(manager, org.id)).toHaveLength(1)
})

test("staff can name managers and nobody else, and a colleague looks like a stranger", async () => {
  const { org, manager, ada, bo } = await team(world)
  const stranger = await world.person()
  const create = (memberIds: string[]) =>
    ada.post(`/orgs/${org.id}/conversations`, { title: "A question", memberIds })
  expect((await create([manager.id])).status).toBe(200)
  const refused = await create([manager.id, bo.id])
  expect(refused.status).toBe(403)
  expect((await create([stranger.id])).body).toEqual(refused.body)
  expect((await create([])).status).toBe(403)
})

test("the list is newest first, with the last message and what others wrote that is unread", async () => {
  const { org, manager, ada, bo, id } = await team(world)
  world.clock.advance(MINUTE)
  await ok(manager.post(`/orgs/${org.id}/conversations`, { title: "Later", memberIds: [ada.id] }))
  world.clock.advance(MINUTE)
  await say(bo, id, "One")
  await say(ada, id, "Two")
  await say(bo, id, "Three,\n on two lines")

  const first = await ok(ada.get(`/orgs/${org.id}/conversations?limit=1`))
  expect(first.items).toMatchObject([
    { id, unread: 2, lastMessage: { senderName: "Bo", preview: "Three, on two lines" } },
  ])
  const rest = await ok(ada.get(`/orgs/${org.id}/conversations?cursor=${first.nextCursor}`))
  expect(rest).toMatchObject({ items: [{ title: "Later", lastMessage: null }], nextCursor: null })
})

test("members see one another's names and roles, and nothing more", async () => {
  const { manager, ada, bo, id, change } = await team(world)
  await change(bo, { active: false })
  const first = await ok(ada.get(`/conversations/${id}/members?limit=1`))
  const rest = await ok(ada.get(`/conversations/${id}/members?cursor=${first.nextCursor}`))
  expect([...first.items, ...rest.items]).toEqual([
    { userId: ada.id, name: "Ada", role: "staff" },
    { userId: manager.id, name: "Morgan Manager", role: "manager" },
  ])
})

test("someone added reads the history with none of it unread, and someone removed loses it and its alert", async () => {
  const { org, manager, ada, bo, cy, id } = await team(world)
  await say(ada, id, "Before")
  const edited = await ok(
    manager.patch(`/conversations/${id}`, { title: "Bar", add: [cy.id], remove: [bo.id] }),
  )
  expect(edited.memberIds.sort()).toEqual([manager.id, ada.id, cy.id].sort())
  expect(await conversationsOf(cy, org.id)).toMatchObject([{ title: "Bar", unread: 0 }])
  expect(await messagesOf(cy, id)).toMatchObject([{ text: "Before" }])
  expect((await bo.get(`/conversations/${id}/messages`)).status).toBe(404)
  expect(await messageAlerts(bo)).toEqual([])
  expect((await manager.patch(`/conversations/${id}`, { remove: [manager.id] })).status).toBe(422)
})

test("reactivation reopens a group conversation, but leaving and rejoining does not", async () => {
  const { org, ada, bo, id, change } = await team(world)
  await change(ada, { active: false })
  expect((await ada.get(`/conversations/${id}/messages`)).status).toBe(403)
  await change(ada, { active: true })
  expect(await conversationsOf(ada, org.id)).toHaveLength(1)

  await ok(bo.post(`/orgs/${org.id}/leave`))
  await ok(bo.post("/join", { joinCode: org.joinCode }))
  expect(await conversationsOf(bo, org.id)).toEqual([])
})

describe("a person's conversation with the managers", () => {
  async function line() {
    const made = await team(world)
    const newcomer = await made.org.hire({ name: "Nia", jobRoles: [] })
    const open = () => ok(newcomer.post(`/orgs/${made.org.id}/conversations/managers`))
    return { ...made, newcomer, open, lineId: (await open()).id }
  }

  test("is one conversation, named after its other end, that managers see from its first message", async () => {
    const { org, manager, newcomer, open, lineId } = await line()
    expect(await open()).toMatchObject({ id: lineId, title: "Managers" })
    expect(await conversationsOf(manager, org.id)).toHaveLength(1)
    await say(newcomer, lineId, "Hello")
    expect(await conversationsOf(manager, org.id)).toContainEqual(
      expect.objectContaining({ id: lineId, title: "Nia", unread: 1 }),
    )
  })

  test("follows promotion and demotion, and cannot be edited", async () => {
    const { manager, ada, bo, newcomer, lineId, change } = await line()
    await change(ada, { role: "manager" })
    await say(newcomer, lineId, "In private")
    expect(await messageAlerts(ada)).toMatchObject([{ text: "Nia: In private" }])

    await change(ada, { role: "staff" })
    expect((await ada.get(`/conversations/${lineId}/messages`)).status).toBe(404)
    expect(await messageAlerts(ada)).toEqual([])
    expect((await manager.patch(`/conversations/${lineId}`, { add: [bo.id] })).status).toBe(409)
  })
})
