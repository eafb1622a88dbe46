import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"
import {
  alertsOf,
  conversationsOf,
  markRead,
  messageAlerts,
  messagesOf,
  say,
  team,
  textsOf,
} from "./helpers"

const world = sharedWorld()
const idsOf = (...people: { id: string }[]) => people.map(({ id }) => id).sort()

test("anyone can leave a team conversation, but not their own with the managers", async () => {
  const { org, manager, ada, bo, id } = await team(world)
  await say(bo, id, "Hello")
  await ok(ada.post(`/conversations/${id}/leave`))
  expect([await conversationsOf(ada, org.id), await messageAlerts(ada)]).toEqual([[], []])
  await ok(manager.post(`/conversations/${id}/leave`))
  expect(await ok(bo.get(`/conversations/${id}`))).toMatchObject({
    memberIds: [bo.id],
    absence: { reason: "alone" },
  })

  const own = await ok(ada.post(`/orgs/${org.id}/conversations/managers`))
  expect((await ada.post(`/conversations/${own.id}/leave`)).body.error.code).toBe("fixed_members")
})

test("someone who is removed is told once, and by whom", async () => {
  const { manager, ada, cy, id } = await team(world)
  for (const _ of ["first", "repeat"])
    await ok(manager.patch(`/conversations/${id}`, { remove: [ada.id, cy.id] }))
  expect(await alertsOf(ada, "removedFromConversation")).toMatchObject([
    { text: "Morgan Manager removed you from the conversation Bar team" },
  ])
  expect(await alertsOf(cy, "removedFromConversation")).toEqual([])
})

test("a conversation whose only manager is demoted can be taken over, in its members' sight", async () => {
  const { org, manager, ada, id } = await team(world)
  const [nia, omar] = [
    await org.hire({ name: "Nia", role: "manager" }),
    await org.hire({ role: "manager" }),
  ]
  const unmanaged = async () => (await ok(nia.get(`/orgs/${org.id}/conversations/unmanaged`))).items
  const takeOver = (who) => who.post(`/conversations/${id}/take-over`)
  expect([await unmanaged(), (await takeOver(nia)).status]).toEqual([[], 409])

  await ok(nia.patch(`/orgs/${org.id}/members/${manager.id}`, { role: "staff" }))
  expect(await unmanaged()).toEqual([{ id, title: "Bar team", members: 3 }])
  await ok(ada.put(`/orgs/${org.id}/hidden-senders/${nia.id}`, { hidden: true }))
  await ok(takeOver(nia))
  await ok(takeOver(nia))
  const messages = await messagesOf(ada, id)
  expect(messages).toMatchObject([{ kind: "takeover", senderName: "Nia" }])
  expect((await nia.delete(`/conversations/${id}/messages/${messages[0].id}`)).status).toBe(409)
  expect([await unmanaged(), (await takeOver(omar)).status]).toEqual([[], 409])
  await ok(nia.patch(`/conversations/${id}`, { title: "Bar" }))
})

test("a muted conversation raises no alert for that member alone, and still counts", async () => {
  const { org, manager, ada, bo, id } = await team(world)
  await say(manager, id, "One")
  expect(await ok(ada.put(`/conversations/${id}/mute`, { muted: true }))).toMatchObject({
    muted: true,
  })
  await say(manager, id, "Two")
  expect([(await messageAlerts(ada)).length, (await messageAlerts(bo)).length]).toEqual([0, 1])
  expect(await conversationsOf(ada, org.id)).toMatchObject([{ muted: true, unread: 2 }])
  await ok(ada.put(`/conversations/${id}/mute`, { muted: false }))
  await say(manager, id, "Three")
  expect(await messageAlerts(ada)).toHaveLength(1)
})

test("the newest page names the first unread message, as reading moves down", async () => {
  const { ada, bo, id } = await team(world)
  for (const who of [bo, ada, bo, bo]) await say(who, id, "Hello")
  const state = async () => [
    (await ok(ada.get(`/conversations/${id}/messages?before=2147483647&limit=1`))).firstUnreadSeq,
    (await ok(ada.get(`/conversations/${id}`))).unread,
  ]
  expect(await state()).toEqual([1, 3])
  for (const [seq, expected] of [
    [0, [1, 3]],
    [1, [3, 2]],
    [3, [4, 1]],
    [1, [4, 1]],
    [4, [null, 0]],
  ] as const) {
    await markRead(ada, id, seq)
    expect([seq, await state()]).toEqual([seq, expected])
  }
})

test("a right-to-left name is isolated from the text of its alert", async () => {
  const { org, manager } = await team(world)
  const layla = await org.hire({ name: "ليلى" })
  await say(
    layla,
    (await ok(layla.post(`/orgs/${org.id}/conversations/managers`))).id,
    "10 minutes late",
  )
  expect(await messageAlerts(manager)).toMatchObject([
    { text: "\u2068ليلى\u2069: 10 minutes late" },
  ])
})

describe("a crew conversation", () => {
  async function crew() {
    const made = await team(world)
    const { shift, offerId } = await made.org.offer({ places: 3, date: "2027-03-20" })
    await ok(made.ada.post(`/offers/${offerId(made.ada)}/accept`))
    const open = (who = made.manager) => ok(who.post(`/shifts/${shift.id}/conversation`))
    const { id } = await open()
    const members = async () =>
      (await ok(made.manager.get(`/conversations/${id}`))).memberIds.sort()
    return { ...made, shift, offerId, open, id, members }
  }

  test("is one for the shift, and follows its bookings and its title", async () => {
    const { manager, ada, bo, shift, offerId, open, id, members } = await crew()
    expect(await open()).toMatchObject({ id, title: "Gala dinner, Sat 20 Mar", shiftId: shift.id })
    expect(await members()).toEqual(idsOf(manager, ada))
    await say(manager, id, "Use the north door")

    await ok(bo.post(`/offers/${offerId(bo)}/accept`))
    expect(await textsOf(bo, id)).toEqual(["Use the north door"])
    await ok(ada.post(`/offers/${offerId(ada)}/decline`))
    expect(await members()).toEqual(idsOf(manager, bo))
    expect(await messageAlerts(ada)).toEqual([])
    await ok(manager.patch(`/shifts/${shift.id}`, { title: "Wedding" }))
    expect((await ok(bo.get(`/conversations/${id}`))).title).toBe("Wedding, Sat 20 Mar")
    await ok(manager.post(`/shifts/${shift.id}/take-off`, { userId: bo.id }))
    expect(await members()).toEqual([manager.id])
  })

  test("cannot be edited or left by the crew, and holds a manager only while they manage", async () => {
    const { org, manager, ada, cy, change, open, id, members } = await crew()
    expect((await manager.patch(`/conversations/${id}`, { add: [cy.id] })).status).toBe(409)
    expect((await ada.post(`/conversations/${id}/leave`)).status).toBe(409)
    const nia = await org.hire({ role: "manager" })
    await open(nia)
    expect(await members()).toEqual(idsOf(manager, ada, nia))
    await change(nia, { role: "staff" })
    expect(await members()).toEqual(idsOf(manager, ada))
  })
})

describeOnPostgres("at the same moment", () => {
  test("a crew conversation that is opened as people accept holds them all", async () => {
    const org = await world.org({ staff: 6 })
    for (const date of ["2027-03-20", "2027-03-21", "2027-03-22"]) {
      const { shift, offerId } = await org.offer({ places: 6, date })
      const accepts = org.staff.map((who) => ok(who.post(`/offers/${offerId(who)}/accept`)))
      const [{ id }] = await Promise.all([
        ok(org.manager.post(`/shifts/${shift.id}/conversation`)),
        ...accepts,
      ])
      const { memberIds } = await ok(org.manager.get(`/conversations/${id}`))
      expect(memberIds.sort()).toEqual(idsOf(org.manager, ...org.staff))
    }
  })

  test("only one of two managers takes a conversation over", async () => {
    const { org, manager, id } = await team(world)
    const others = [await org.hire({ role: "manager" }), await org.hire({ role: "manager" })]
    await ok(manager.post(`/conversations/${id}/leave`))
    const replies = await Promise.all(
      others.map((who) => who.post(`/conversations/${id}/take-over`)),
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
  })
})
