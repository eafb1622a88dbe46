import { clientFrame, serverFrame } from "@core/contract/socket"

import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { messagesOf, say, settled, team } from "./helpers"

const world = sharedWorld()

async function cast() {
  const { org, ada, bo, cy, id, change } = await team(world)
  const people = {
    outsider: await world.person(),
    otherManager: (await world.org({ staff: 0 })).manager,
    deactivated: bo,
    colleague: cy,
    member: ada,
    managerNotIn: await org.hire({ role: "manager" }),
  }
  await change(bo, { active: false })
  return { id, people, owner: org.manager }
}

type Who = "nobody" | keyof Awaited<ReturnType<typeof cast>>["people"]

const everyone = (answer: string) => ({
  outsider: answer,
  otherManager: answer,
  deactivated: answer,
  colleague: answer,
  member: answer,
  managerNotIn: answer,
})
const membersOnly = {
  nobody: "hello_first",
  ...everyone("not_found"),
  deactivated: "not_active",
  member: "accepted",
}

const SENT: Record<string, { fields(id: string): object; answers: Record<Who, string> }> = {
  hello: {
    fields: () => ({ token: "dead" }),
    answers: { nobody: "signed_out", ...everyone("hello_twice") },
  },
  ping: { fields: () => ({}), answers: { nobody: "hello_first", ...everyone("accepted") } },
  "message.send": {
    fields: (conversationId) => ({ conversationId, clientId: "c", text: "Hello" }),
    answers: membersOnly,
  },
  "conversation.read": {
    fields: (conversationId) => ({ conversationId, seq: 1 }),
    answers: membersOnly,
  },
}

/** Whether a conversation's activity may cause this frame on a socket of someone outside it. */
const RECEIVED: Record<string, "anyone" | "members"> = {
  ready: "anyone",
  pong: "anyone",
  error: "anyone",
  synced: "anyone",
  "shift.changed": "anyone",
  "shift.places": "anyone",
  "data.changed": "anyone",
  "notification.new": "members",
  "message.new": "members",
  "message.erased": "members",
  "location.update": "members",
}

const typesOf = (union: { options: readonly any[] }) =>
  union.options.map((frame) => frame.shape.type.value as string)

test.each(typesOf(clientFrame))("%s is answered as each person's role allows", async (type) => {
  const expected = SENT[type]
  if (!expected) throw new Error(`Say who may send ${type}`)
  const { id, people, owner } = await cast()
  const answers: Record<string, string> = {}
  for (const [who, person] of Object.entries({ nobody: undefined, ...people })) {
    const socket = await world.socket(person?.token)
    socket.send({ type, ...expected.fields(id) })
    await (person ? settled(socket) : socket.closed)
    answers[who] = socket.frames.find((frame) => frame.type === "error")?.error.code ?? "accepted"
  }
  expect(answers).toEqual(expected.answers)
  const senders = (await messagesOf(owner, id)).map((message: any) => message.senderId)
  expect(senders).toEqual(type === "message.send" ? [people.member.id] : [])
})

test("only a member's socket hears what happens in a conversation", async () => {
  expect(Object.keys(RECEIVED).sort()).toEqual(typesOf(serverFrame).sort())
  const { id, people, owner } = await cast()
  const { member, ...others } = people
  const inside = await member.socket()
  const outside = await Promise.all(Object.values(others).map((person) => person.socket()))
  const nobody = await world.socket()

  const share = await say(owner, id, { liveLocation: { lat: 1, lng: 2 } })
  await ok(owner.put(`/conversations/${id}/messages/${share.id}/location`, { lat: 3, lng: 4 }))
  await ok(owner.delete(`/conversations/${id}/messages/${share.id}`))

  const guarded = Object.keys(RECEIVED).filter((type) => RECEIVED[type] === "members")
  for (const type of guarded) await inside.next(type)
  for (const socket of outside) {
    await settled(socket)
    expect(JSON.stringify(socket.frames)).not.toContain(id)
  }
  expect(nobody.frames).toEqual([])
})
