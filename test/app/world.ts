import { randomUUID } from "node:crypto"

import { exchange } from "./standIn/exchange"

const EPOCH = "2027-03-01T08:00:00.000Z"
const ALL_BUT_DATE = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "requestIdleCallback",
  "cancelIdleCallback",
  "setImmediate",
  "clearImmediate",
  "setInterval",
  "clearInterval",
  "setTimeout",
  "clearTimeout",
] as const

let apiOrigin: string | undefined

export function standInOrigin() {
  if (!apiOrigin) throw new Error("Call standInWorld() at the top of the test file")
  return apiOrigin
}

/** It turns back into its handle when it is sent, so a person can be passed as an argument. */
function remoteFunction(handle: { remoteFunction: number }) {
  const call = (...args: unknown[]) => ask({ fn: handle.remoteFunction, args })
  return Object.assign(call, { toJSON: () => handle })
}

async function ask(message: object): Promise<any> {
  const { text } = await exchange(process.env.STAND_IN_URL!, "POST", {}, JSON.stringify(message))
  const { value, error } = JSON.parse(text, (_, part) =>
    part?.remoteFunction === undefined ? part : remoteFunction(part),
  )
  if (error) throw new Error(error)
  return value
}

/**
 * The backend's test world for this file, with every call made asynchronous: `await
 * world.mail.codeFor(email)`. Each test starts on Monday 1 March 2027 at 08:00 UTC, on the server
 * and in the app, and `await world.travel(instant or milliseconds)` moves both.
 */
export function standInWorld(options: object = {}): any {
  const world = randomUUID()

  async function travel(to: string | number) {
    const instant = new Date(typeof to === "number" ? Date.now() + to : to)
    jest.setSystemTime(instant)
    await ask({ world, path: ["clock", "set"], args: [instant] })
  }

  function remote(path: string[]): any {
    return new Proxy(() => undefined, {
      get: (_, key: string) => (key === "travel" ? travel : remote([...path, key])),
      apply: (_, __, args) => ask({ world, path, args }),
    })
  }

  beforeAll(async () => {
    apiOrigin = await ask({ world, path: ["start"], args: [{ ticks: true, ...options }] })
  })
  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: [...ALL_BUT_DATE], advanceTimers: true })
    await travel(EPOCH)
  })
  afterEach(() => void jest.useRealTimers())
  afterAll(() => ask({ world, path: ["close"], args: [] }))
  return remote([])
}
