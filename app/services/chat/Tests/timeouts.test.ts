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
  return { store, upload, entry: () => store.getState().outbox[0]! }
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

test.each([
  [{ text: "Hello" }, "The server did not answer."],
  [{ minutes: 15 }, "Your position could not be found."],
])("%j fails after 15 s of silence", async (content, problem) => {
  const { entry } = await unanswered(content)
  await jest.advanceTimersByTimeAsync(14_999)
  expect(entry().status).not.toBe("failed")
  await jest.advanceTimersByTimeAsync(1)
  expect(entry()).toMatchObject({ status: "failed", problem })
})
