import { createSocket } from "@/services/gateways/socket"

function setUp() {
  const links: any[] = []
  const socket = createSocket(() => {
    const link: any = { sent: [], close: jest.fn() }
    link.send = (text: string) => link.sent.push(JSON.parse(text))
    link.receive = (frame: object) => link.onmessage({ data: JSON.stringify(frame) })
    link.accept = () => {
      link.onopen()
      link.receive({ type: "ready" })
    }
    links.push(link)
    return link
  })
  socket.connectAs("token-1")
  return { socket, links }
}

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

test("it says hello first, and sends nothing else until the server is ready", () => {
  const { socket, links } = setUp()
  expect(socket.send({ type: "ping" })).toBe(false)
  links[0].accept()
  expect(socket.send({ type: "ping" })).toBe(true)
  expect(links[0].sent).toEqual([
    { type: "hello", token: "token-1", since: null },
    { type: "ping" },
  ])
})

test("a reconnect resumes from the last cursor, but never from another sign-in's", () => {
  const { socket, links } = setUp()
  links[0].accept()
  links[0].receive({ type: "synced", cursor: "seen" })
  for (const token of ["token-1", "token-2"]) {
    socket.connectAs(null)
    socket.connectAs(token)
    links.at(-1).accept()
  }
  expect(links.map(({ sent }) => sent[0].since)).toEqual([null, "seen", null])
})

test("the wait between tries doubles up to 20 s, and starts again after a success", () => {
  const { links } = setUp()
  function waitAfterDrop() {
    const start = Date.now()
    links.at(-1).onclose({ code: 1006 })
    jest.advanceTimersToNextTimer()
    return Date.now() - start
  }
  for (const longest of [500, 1000, 2000, 4000, 8000, 16_000, 20_000, 20_000]) {
    const wait = waitAfterDrop()
    expect(wait).toBeGreaterThanOrEqual(longest / 2)
    expect(wait).toBeLessThanOrEqual(longest)
  }
  links.at(-1).accept()
  expect(waitAfterDrop()).toBeLessThanOrEqual(500)
})

test("a quiet link is pinged, and replaced when it does not answer", () => {
  const { socket, links } = setUp()
  links[0].accept()
  jest.advanceTimersByTime(25_000)
  expect(links[0].sent.at(-1)).toEqual({ type: "ping" })
  links[0].receive({ type: "pong" })
  jest.advanceTimersByTime(34_000)
  expect(socket.isReady()).toBe(true)

  jest.advanceTimersByTime(2000)
  expect(links[0].close).toHaveBeenCalled()
  expect(links).toHaveLength(2)
})

test("close code 4401 names the dead token and ends the retries", () => {
  const { socket, links } = setUp()
  const onDrop = jest.fn()
  socket.onDrop(onDrop)
  links[0].onclose({ code: 4401 })
  jest.advanceTimersByTime(120_000)
  expect(onDrop.mock.calls).toEqual([[{ deadToken: "token-1" }]])
  expect(links).toHaveLength(1)
})

test("a new token closes the old link, which is heard no more", () => {
  const { socket, links } = setUp()
  links[0].accept()
  socket.connectAs("token-2")
  links[1].accept()
  expect(links[0].close).toHaveBeenCalled()
  expect(links[0].onmessage).toBeNull()
  expect(links[1].sent).toEqual([{ type: "hello", token: "token-2", since: null }])
})
