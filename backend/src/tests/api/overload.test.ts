import { MAX_WAITING_READS, ReadQueue, readQueueOf } from "../../middleware/readQueue"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

function gate() {
  let open = () => {}
  return { opened: new Promise<void>((resolve) => (open = resolve)), open: () => open() }
}

test("with the reads' queue full, a read is turned away while writes and sign-in go ahead", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { offerId } = await org.offer()
  const { opened, open } = gate()
  const queue = readQueueOf(world.ctx)
  const held = []
  // It is filled again before each look, since those that have waited too long drop out.
  const fill = () => {
    for (let count = 0; count < MAX_WAITING_READS + 10; count++) {
      held.push(queue.run(() => opened).catch(() => {}))
    }
  }

  fill()
  const refused = await ada.get("/offers")
  expect([refused.status, refused.body.error.code]).toEqual([503, "busy"])
  expect(refused.headers.get("retry-after")).toBe("2")

  fill()
  await ok(ada.post(`/offers/${offerId(ada)}/accept`))
  await ok(world.api.post("/auth/code", { email: ada.email }))
  const code = world.mail.codeFor(ada.email)
  const { token } = await ok(world.api.post("/auth/verify", { email: ada.email, code }))
  await ok(world.withToken(token).get("/me"))
  await ok(world.api.get("/health"))

  open()
  await Promise.all(held)
  await ok(ada.get("/offers"))
})

test("reads run a few at a time and in order, a failure frees its place, and a long wait is refused", async () => {
  jest.useFakeTimers()
  const queue = new ReadQueue(1)
  const [first, third] = [gate(), gate()]
  const began: string[] = []
  const read = (name: string, work: () => Promise<void>) =>
    queue.run(() => (began.push(name), work())).catch((error) => error.message)
  const outcomes = Promise.all([
    read("first", () => first.opened),
    read("second", () => Promise.reject(new Error("planted"))),
    read("third", () => third.opened),
    read("fourth", async () => {}),
  ])
  await jest.advanceTimersByTimeAsync(10)
  expect(began).toEqual(["first"])
  first.open()
  await jest.advanceTimersByTimeAsync(5000)
  third.open()
  expect(await outcomes).toEqual([undefined, "planted", undefined, expect.stringMatching(/busy/)])
  await read("later", async () => {})
  expect(began).toEqual(["first", "second", "third", "later"])
  jest.useRealTimers()
})
