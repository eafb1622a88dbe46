import { rereadRequested, rereads, rereadsStopped } from "../rereads"

function start() {
  const read: string[][] = []
  const dispatch = ({ payload }: any) =>
    read.push(payload.map(({ type, id }: any) => (id ? `${type} ${id}` : type)))
  const send = rereads({ dispatch } as never)(() => {})
  return { read, send, ask: (reread: any) => send(rereadRequested(reread)) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test("the first change is read at once, and those that follow together, as widely as the widest", () => {
  const { read, ask } = start()
  ask({ topics: ["shifts"], shiftIds: ["a"] })
  ask({ topics: ["shifts", "offers"], shiftIds: ["b"] })
  ask({ topics: ["shifts"], shiftIds: ["c"] })
  ask({ topics: ["offers"] })
  expect(read).toEqual([["shifts any", "shifts a"]])
  jest.runAllTimers()
  expect(read[1]).toEqual(["shifts any", "shifts b", "shifts c", "offers"])
  expect(read).toHaveLength(2)
})

test("a read that can wait does, unless its topic is read sooner, and none outlives the app", () => {
  const { read, ask, send } = start()
  ask({ topics: ["me", "bookings"], afterMs: 5000 })
  jest.advanceTimersByTime(4000)
  expect(read).toEqual([])
  ask({ topics: ["bookings"], shiftIds: ["a"] })
  jest.runAllTimers()
  expect(read).toEqual([["bookings"], ["me"]])

  ask({ topics: ["me"], afterMs: 5000 })
  send(rereadsStopped())
  expect(jest.getTimerCount()).toBe(0)
})
