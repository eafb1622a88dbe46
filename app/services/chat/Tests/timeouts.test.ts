import { localFile } from "@test/app/fakeDevices"
import { fakeGateways } from "@test/app/fakeGateways"
import { startRuntime } from "@test/app/renderApp"

import { beginSession } from "@/store/sessionThunks"

import { dropOutgoing, sendContent } from "../outbox"

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

/** An app whose requests are never answered, unless they are aborted. */
async function unanswered(content: Parameters<typeof sendContent>[1]) {
  const phone = fakeGateways()
  const requests: any[] = []
  phone.location.current.mockReturnValue(new Promise(() => {}))
  phone.http.any = (config: any) =>
    new Promise((resolve) => {
      requests.push(config)
      config.signal?.addEventListener("abort", () => resolve({ problem: "CANCEL_ERROR" } as never))
    })
  const { store } = startRuntime({ phone })
  store.dispatch(beginSession({ token: "token", userId: "ada" }))
  store.dispatch(sendContent("bar", content))
  await jest.advanceTimersByTimeAsync(0)
  const upload = requests.find(({ url }) => url === "/uploads")
  return { phone, store, upload, entry: () => store.getState().outbox[0]! }
}

const file = localFile("Rota.pdf", "application/pdf", 1000)

test("an upload may take any time while it moves, and fails after 15 s without progress", async () => {
  const { upload, entry } = await unanswered({ file })
  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(14_000)
    upload.onUploadProgress({ progress })
    expect(entry()).toMatchObject({ status: "preparing", progress })
  }
  await jest.advanceTimersByTimeAsync(15_000)
  expect(entry()).toMatchObject({ status: "failed", problem: "The upload stalled." })
})

test("cancelling calls the upload off", async () => {
  const { store, upload, entry } = await unanswered({ file })
  store.dispatch(dropOutgoing(entry()))
  await jest.advanceTimersByTimeAsync(0)
  expect([upload.signal.aborted, entry()]).toEqual([true, undefined])
})

test("a position that is not found in 15 s fails the share", async () => {
  const { entry } = await unanswered({ minutes: 15 })
  await jest.advanceTimersByTimeAsync(14_999)
  expect(entry().status).toBe("preparing")
  await jest.advanceTimersByTimeAsync(1)
  expect(entry()).toMatchObject({ status: "failed", problem: "Your position could not be found." })
})

test("an unanswered message is unconfirmed after 15 s, and is sent again on each reconnection", async () => {
  const { phone, entry } = await unanswered({ text: "Hello" })
  await jest.advanceTimersByTimeAsync(14_999)
  expect(entry().status).toBe("sending")
  await jest.advanceTimersByTimeAsync(1)
  expect(entry().status).toBe("unconfirmed")

  // Being told to slow down says nothing about the first try.
  const error = { code: "rate_limited", message: "Too many requests." }
  phone.socket.reconnect()
  phone.socket.emit({ type: "error", error, clientId: entry().clientId })
  expect(entry().status).toBe("unconfirmed")
  phone.socket.reconnect()
  expect(phone.socket.sent.map(({ clientId }) => clientId)).toEqual(Array(3).fill(entry().clientId))
})

test("a message that never left the device is not sent, and stays so", async () => {
  const { phone, store, entry } = await unanswered({ text: "Hello" })
  store.dispatch(dropOutgoing(entry()))
  phone.socket.drop()
  store.dispatch(sendContent("bar", { text: "Later" }))
  await jest.advanceTimersByTimeAsync(15_000)
  phone.socket.reconnect()
  expect(entry()).toMatchObject({ status: "failed", problem: "The server could not be reached." })
  expect(phone.socket.sent.map(({ text }) => text)).toEqual(["Hello"])
})

test("an unconfirmed share is asked about without its position, so that it cannot start late", async () => {
  const { phone, store, entry } = await unanswered({ text: "Hello" })
  store.dispatch(dropOutgoing(entry()))
  phone.location.current.mockResolvedValue({ lat: 1, lng: 2 })
  store.dispatch(sendContent("bar", { minutes: 15 }))
  await jest.advanceTimersByTimeAsync(15_000)
  phone.socket.reconnect()
  expect(phone.socket.sent.slice(1).map(({ liveLocation }) => liveLocation?.lat)).toEqual([
    1,
    undefined,
  ])
  phone.socket.emit({
    type: "error",
    error: { code: "empty_message", message: "Empty" },
    clientId: entry().clientId,
  })
  expect(entry()).toMatchObject({ status: "failed", problem: "" })
})

test("text waits behind its conversation's upload, a failed one too, until that is discarded", async () => {
  const { phone, store, entry } = await unanswered({ file })
  for (const [id, text] of [
    ["bar", "See above"],
    ["bar", "Thanks"],
    ["kitchen", "Elsewhere"],
  ])
    store.dispatch(sendContent(id!, { text }))
  await jest.advanceTimersByTimeAsync(15_000)
  const sent = () => phone.socket.sent.map(({ text }) => text)
  expect([entry().status, sent()]).toEqual(["failed", ["Elsewhere"]])
  store.dispatch(dropOutgoing(entry()))
  expect(sent()).toEqual(["Elsewhere", "See above", "Thanks"])
})
