import { gone, press, see, type } from "@test/app/actions"
import { standInWorld } from "@test/app/world"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { barTeam, bringOnScreen, framesOf, shown } from "./chatWorld"

const world = standInWorld()
const numbered = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => `No. ${from + index}`)

async function send(phone: Parameters<typeof framesOf>[0], text: string) {
  await type("Message", text)
  await press("Send")
  await waitFor(() => expect(framesOf(phone, "message.send").at(-1)?.text).toBe(text.trim()))
  return framesOf(phone, "message.send").at(-1)
}

test("a message shows as sending until the server's copy takes its place", async () => {
  const { ada, conversationId, store, openThread } = await barTeam(world)
  const { phone } = await openThread()
  const { clientId, ...frame } = await send(phone, " On my way ")
  expect(frame).toEqual({ type: "message.send", conversationId, text: "On my way" })
  await see("Sending…")
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("")

  phone.socket.emit(...(await store(ada, { clientId, text: "On my way" })))
  await gone("Sending…")
  expect(shown(/On my way/)).toEqual(["On my way"])
})

test("a refused send shows the server's words, and its retry is the same message", async () => {
  const { openThread } = await barTeam(world)
  const { phone } = await openThread()
  const error = { code: "rate_limited", message: "You are sending messages too quickly." }
  phone.socket.answer = ({ clientId }) => (clientId ? [{ type: "error", error, clientId }] : [])
  const first = await send(phone, "Hello")
  await see("Not sent. You are sending messages too quickly.")

  phone.socket.answer = () => []
  await press("Retry")
  await waitFor(() => expect(framesOf(phone, "message.send")).toEqual([first, first]))
})

test("a send whose answer was lost is settled by the catch-up, once", async () => {
  const { ada, store, openThread } = await barTeam(world)
  const { phone } = await openThread()
  const { clientId } = await send(phone, "Hello")
  phone.socket.drop()
  await store(ada, { clientId, text: "Hello" })
  phone.socket.reconnect()
  await gone("Sending…")
  expect(shown(/Hello/)).toEqual(["Hello"])
  expect(framesOf(phone, "message.send").map((frame) => frame.clientId)).toEqual([
    clientId,
    clientId,
  ])
})

test("doubled, early and missed frames end up whole and in order", async () => {
  const { bo, store, openThread } = await barTeam(world)
  await store(bo, "No. 1")
  const { phone } = await openThread()
  const [second, third, , fifth] = await store(bo, ...numbered(2, 5))
  phone.socket.emit(second, second, fifth, third)
  await waitFor(() => expect(shown(/^No/)).toEqual(numbered(1, 5)))

  phone.socket.drop()
  await store(bo, ...numbered(6, 8))
  phone.socket.reconnect()
  await waitFor(() => expect(shown(/^No/)).toEqual(numbered(1, 8)))
  expect(phone.wire.requests.map(({ query }) => query?.after)).toContain(5)
})

test("a message that arrives while the first page is on its way is not lost", async () => {
  const { bo, conversationId, store, openThread } = await barTeam(world)
  await store(bo, "No. 1")
  const first = await openThread()
  first.kill()
  const release = first.phone.wire.hold(/\/messages$/)
  const app = await openThread({ phone: first.phone })
  await waitFor(() => expect(app.store.getState().threads[conversationId]?.syncing).toBe(true))
  app.phone.socket.emit(...(await store(bo, "No. 2")))
  release()
  await waitFor(() =>
    expect(app.store.getState().threads[conversationId]).toMatchObject({
      syncing: false,
      needs: null,
    }),
  )
  expect(shown(/^No/)).toEqual(numbered(1, 2))
})

test("10,000 messages open on the newest page, page back, and draw only a screenful", async () => {
  const { bo, conversationId, store, markAllRead, openThread } = await barTeam(world)
  await store(bo, ...numbered(1, 10_000))
  await markAllRead()
  const app = await openThread()
  const held = () => app.store.getState().threads[conversationId]!.messages!.map(({ text }) => text)
  expect(held()).toEqual(numbered(9951, 10_000))

  fireEvent(await screen.findByTestId("thread"), "endReached")
  await waitFor(() => expect(held()).toEqual(numbered(9851, 10_000)))
  expect(screen.getAllByTestId("message").length).toBeLessThan(50)
})

test("the server hears what has been read, and when the thread is left", async () => {
  const { bo, store, openThread } = await barTeam(world)
  await store(bo, "One")
  const { phone } = await openThread()
  const lastReport = () => framesOf(phone, "conversation.read").at(-1)
  await see("New messages")
  expect(lastReport()).toMatchObject({ seq: 0, open: true })
  bringOnScreen(1)
  await waitFor(() => expect(lastReport()).toMatchObject({ seq: 1, open: true }))
  phone.socket.emit(...(await store(bo, "Two")))
  await see("Two")
  expect(lastReport()).toMatchObject({ seq: 1 })
  bringOnScreen(1, 2)
  await waitFor(() => expect(lastReport()).toMatchObject({ seq: 2, open: true }))
  phone.lifecycle.set(false)
  expect(lastReport().open).toBeFalsy()
  phone.lifecycle.set(true)
  await waitFor(() => expect(lastReport().open).toBe(true))
  await press("Back")
  await waitFor(() => expect(lastReport()).toMatchObject({ open: false }))
})

test("offline after a restart, the thread, the draft and an unsent message are all there", async () => {
  const { bo, store, openThread } = await barTeam(world)
  await store(bo, "Doors at six")
  const { phone, kill } = await openThread()
  await send(phone, "Unanswered")
  await type("Message", "Half a thought")
  kill()

  phone.network.set(false)
  await openThread({ phone })
  await see("Doors at six")
  await see("Sending needs a connection. Your draft is kept.")
  expect(screen.getByText("Unanswered")).toBeOnTheScreen()
  expect(screen.getByText(/^Not confirmed. It may have arrived/)).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull()
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought")
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  expect(screen.getByRole("button", { name: "Retry" })).toBeDisabled()

  phone.network.set(true)
  await waitFor(() => expect(screen.getByRole("button", { name: "Send" })).toBeEnabled())
  await waitFor(() => expect(framesOf(phone, "message.send")).toHaveLength(2))
})

test("text past the limit is kept, and cannot be sent", async () => {
  await (await barTeam(world)).openThread()
  await type("Message", "😀".repeat(4001))
  await see("A message can have at most 4000 characters")
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  await type("Message", "😀".repeat(4000))
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled()
})

test("a link or a phone number in a message opens in another app", async () => {
  const { bo, store, openThread } = await barTeam(world)
  await store(bo, "Ring 07700 900123 or see https://example.com/plan.")
  const { phone } = await openThread()
  for (const name of ["07700 900123", "https://example.com/plan"]) await press(name, "link")
  expect(phone.links.open.mock.calls).toEqual([["tel:07700900123"], ["https://example.com/plan"]])
})
