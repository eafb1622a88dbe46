import { OPEN_FOR_MS } from "@core/rules/chat"

import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"
import { until } from "../support/until"
import { answerTo, conversationsOf, messageAlerts, messagesOf, say, settled, team } from "./helpers"

const world = sharedWorld()
const seqs = (messages: any[]) => messages.map(({ seq }) => seq)
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index)
const delivered = (socket: { frames: any[] }) =>
  socket.frames.filter(({ type }) => type === "message.new").map(({ message }) => message)

test("a message reaches each member's sockets, and the sender's copy acknowledges it", async () => {
  const { ada, bo, id } = await team(world)
  const [adas, bos] = [await ada.socket(), await bo.socket()]
  adas.send({ type: "message.send", clientId: "c1", conversationId: id, text: " <b>Hi</b> " })
  const { message } = await adas.next("message.new")
  expect(message).toEqual({
    id: expect.any(String),
    conversationId: id,
    orgId: expect.any(String),
    seq: 1,
    clientId: "c1",
    senderId: ada.id,
    senderName: "Ada",
    kind: "text",
    text: "<b>Hi</b>",
    attachment: null,
    liveLocation: null,
    sentAt: world.clock.now().toISOString(),
  })
  expect((await bos.next("message.new")).message).toEqual(message)
  expect(await messagesOf(bo, id)).toEqual([message])
})

test("a retry is acknowledged again and posts nothing, while another sender may use the same id", async () => {
  const { ada, bo, id } = await team(world)
  const bos = await bo.socket()
  const first = await say(ada, id, { clientId: "same", text: "Once" })
  expect(await say(ada, id, { clientId: "same", text: "Once" })).toEqual(first)
  await say(bo, id, { clientId: "same", text: "Mine" })
  await bos.next("message.new", ({ message }) => message.seq === 2)
  expect(delivered(bos).map(({ text }) => text)).toEqual(["Once", "Mine"])
})

test.each(["a", "é", "字", "😀"])("4,000 of %s fit, and 4,001 are refused", async (character) => {
  const { ada, id } = await team(world)
  const socket = await ada.socket()
  const text = character.repeat(4000)
  expect((await answerTo(socket, id, { text })).message.text).toBe(text)
  expect((await answerTo(socket, id, { text: text + character })).error.message).toBe(
    "A message can have at most 4000 characters",
  )
})

test.each([
  [{}, "empty_message"],
  [{ text: " \n " }, "empty_message"],
  [{ text: "a\0b" }, "invalid"],
  [{ text: "\ud83d" }, "invalid"],
  [{ text: 7 }, "invalid"],
  [{ attachment: { path: "../secret" } }, "invalid"],
  [{ attachment: { path: "missing" } }, "not_found"],
  [{ liveLocation: { lat: 91, lng: 0 } }, "invalid"],
  [{ liveLocation: { lat: 0, lng: 0, expiresAt: "2027-02-30T00:00:00Z" } }, "invalid"],
  [{ liveLocation: { lat: 0, lng: 0, expiresAt: "2020-01-01T00:00:00Z" } }, "share_over"],
  [{ liveLocation: { lat: 0, lng: 0 }, attachment: { path: "x" } }, "invalid"],
])("%j is refused as %s and uses up no number", async (fields, code) => {
  const { ada, id } = await team(world)
  const socket = await ada.socket()
  expect((await answerTo(socket, id, fields)).error.code).toBe(code)
  expect((await answerTo(socket, id, { text: "Fine" })).message.seq).toBe(1)
})

test("pages run forwards from `after` and backwards from `before`", async () => {
  const { ada, id } = await team(world)
  const socket = await ada.socket()
  for (const n of range(1, 7)) await answerTo(socket, id, { text: `No. ${n}` })
  async function walk(query: string) {
    const pages = []
    for (let next = query; ;) {
      const page = await ok(ada.get(`/conversations/${id}/messages?limit=3&${next}`))
      pages.push(seqs(page.items))
      if (!page.nextCursor) return pages
      next = `cursor=${page.nextCursor}`
    }
  }
  expect(await walk("")).toEqual([[1, 2, 3], [4, 5, 6], [7]])
  expect(await walk("after=3")).toEqual([[4, 5, 6], [7]])
  expect(await walk("after=7")).toEqual([[]])
  expect(await walk("before=2147483647")).toEqual([[5, 6, 7], [2, 3, 4], [1]])
  expect(await walk("after=1&before=6")).toEqual([[3, 4, 5], [2]])
})

test("an open socket gets nothing more once its person is deactivated or removed", async () => {
  const { manager, ada, bo, id, change } = await team(world)
  const sockets = [await ada.socket(), await bo.socket()]
  await change(ada, { active: false })
  await ok(manager.patch(`/conversations/${id}`, { remove: [bo.id] }))
  await say(manager, id, "Secret")
  for (const socket of sockets) {
    await settled(socket)
    expect(JSON.stringify(socket.frames)).not.toContain("Secret")
  }
})

describe("alerts", () => {
  test("each message alerts the others, who keep only the latest", async () => {
    const { ada, bo, id } = await team(world)
    const bos = await bo.socket()
    await say(ada, id, "First")
    await bos.next("notification.new", (f) => f.notification.text === "Ada in Bar team: First")
    await say(ada, id, "Second")
    expect(await messageAlerts(bo)).toMatchObject([
      { refId: id, text: "Ada in Bar team: Second", read: false },
    ])
    expect(await messageAlerts(ada)).toEqual([])
  })

  test("an open thread raises none, until it is closed or the app goes quiet", async () => {
    const { ada, bo, id } = await team(world)
    const bos = await bo.socket()
    async function view(open: boolean) {
      bos.send({ type: "conversation.read", conversationId: id, seq: 0, open })
      await settled(bos)
    }
    await view(true)
    await say(ada, id, "Seen")
    expect(await messageAlerts(bo)).toEqual([])

    world.clock.advance(OPEN_FOR_MS)
    await say(ada, id, "Gone quiet")
    expect(await messageAlerts(bo)).toMatchObject([{ text: "Ada in Bar team: Gone quiet" }])

    await view(true)
    await view(false)
    await say(ada, id, "Closed")
    expect(await messageAlerts(bo)).toMatchObject([{ text: "Ada in Bar team: Closed" }])
  })

  test("reading clears the count and the alert, and never runs backwards or ahead", async () => {
    const { org, ada, bo, id } = await team(world)
    const bos = await bo.socket()
    async function unreadAfter(seq: number) {
      bos.send({ type: "conversation.read", conversationId: id, seq })
      await settled(bos)
      return (await conversationsOf(bo, org.id))[0].unread
    }
    for (const text of ["One", "Two"]) await say(ada, id, text)
    expect(await unreadAfter(1)).toBe(1)
    expect(await unreadAfter(0)).toBe(1)
    expect(await unreadAfter(99)).toBe(0)
    expect(await messageAlerts(bo)).toMatchObject([{ read: true }])
    await say(ada, id, "Three")
    expect(await unreadAfter(0)).toBe(1)
  })
})

describeOnPostgres("on two nodes", () => {
  test("racing senders and retries give everyone one order with no gap and no double", async () => {
    const { manager, ada, bo, id } = await team(world)
    const node = await world.secondNode()
    const senders = [await ada.socket(), await ada.socket(node.url), await bo.socket(node.url)]
    const readers = [await manager.socket(), await manager.socket(node.url)]
    for (const n of range(1, 25)) {
      for (const socket of senders) {
        socket.send({ type: "message.send", clientId: `c${n}`, conversationId: id, text: `${n}` })
      }
    }
    await Promise.all(senders.map(settled))
    await until(() => readers.every((reader) => delivered(reader).length >= 50))
    for (const reader of readers) expect(seqs(delivered(reader))).toEqual(range(1, 50))
    expect(await messagesOf(manager, id, "?limit=200")).toEqual(delivered(readers[0]!))
  })

  test("a share's moves and its end by sign-out cross nodes", async () => {
    const { ada, bo, id } = await team(world)
    const bos = await bo.socket((await world.secondNode()).url)
    const share = await say(ada, id, { liveLocation: { lat: 1, lng: 2 } })
    await ok(ada.put(`/conversations/${id}/messages/${share.id}/location`, { lat: 3, lng: 4 }))
    expect((await bos.next("location.update")).liveLocation).toMatchObject({ lat: 3, lng: 4 })
    await ok(ada.post("/auth/sign-out"))
    expect((await bos.next("location.update")).liveLocation).toBeNull()
  })
})

describe("limits", () => {
  const limited = sharedWorld({ env: { RATE_LIMIT_SCALE: "0.05" } })

  test("a flood of messages is refused with the wait", async () => {
    const { ada, id } = await team(limited)
    const socket = await ada.socket()
    for (const n of range(1, 30)) await answerTo(socket, id, { text: `${n}` })
    expect((await answerTo(socket, id, { text: "One too many" })).error).toMatchObject({
      message: expect.stringContaining("You are sending messages too quickly."),
      retryAfterSeconds: expect.any(Number),
    })
    expect(await messagesOf(ada, id)).toHaveLength(30)
  })
})
