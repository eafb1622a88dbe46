import { ALL_ROUTES } from "@core/contract"
import type { Route } from "@core/contract/route"
import { clientFrame } from "@core/contract/socket"

import type { Reply } from "../../backend/src/tests/support/http"
import { sharedWorld } from "../../backend/src/tests/support/suite"
import { sceneFor } from "./support/scene"
import { exampleOf, nested, partsOf, poisonsFor, spoilt } from "./support/spoil"

const world = sharedWorld()

/** These need a proof that only a mailed code gives, so their examples stop at that check. */
const NEEDS_PROOF = /^\/(me\/email|account-deletion|me\/push-subscription|unsubscribe)/

const BROKEN_BODIES = ["{", "7", '"text"', "[1]", '{"a":"\0"}', nested(100_000), " ".repeat(3e6)]
const BROKEN_IDS = ["x", "%00", "%ED%A0%80", "%", "..%2F..", "9".repeat(5000)]
const BROKEN_QUERY_VALUES = ["a%00", "x".repeat(5000)]
const ODD_QUERY_VALUES = [
  ...["", "%", "%ED%A0%80", "-1", "0.5", "1e99", "2147483648", "%25_%5C", "null"],
  ...[
    "2027-02-30",
    "0000-01-01",
    "9999-12-31",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:00",
  ],
]

/** Cursors of the right outward form, holding what no page ever gave. */
const ID = "00000000-0000-4000-8000-000000000000"
const FORGED_CURSORS = [null, "\0", "\ud800", -1, 1e30, "9".repeat(30), "2027-02-30", {}]
  .concat(["0000-01-01T00:00:00.000Z", "+275760-09-13T00:00:00.000Z", 8.64e15, -8.64e15])
  .flatMap((key) => [
    key,
    [key],
    [key, ID],
    [key, key],
    [1, key, ID],
    [key, "a", ID],
    ["2027-03-01", key, ID],
  ])
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString("base64url"))

interface Request {
  params: Record<string, string>
  query: Record<string, string>
  body: any
  rawBody?: string
  headers?: Record<string, string>
}

interface Case {
  label: string
  mustRefuse: boolean
  /** The field that a refusal by the schema has to name. */
  field?: string
  change(good: Request): Partial<Request>
}

const brief = (text: string) => (text.length > 60 ? `${text.slice(0, 40)}… (${text.length})` : text)

function* casesFor(route: Route, sample: Request): Generator<Case> {
  for (const [, name] of route.path.matchAll(/:(\w+)/g)) {
    for (const value of BROKEN_IDS) {
      const change = ({ params }: Request) => ({ params: { ...params, [name]: value } })
      yield { label: `:${name} = ${brief(value)}`, mustRefuse: true, change }
    }
  }
  for (const name of Object.keys(route.query?.shape ?? {})) {
    const broken = [...BROKEN_QUERY_VALUES, `1&${name}=2`]
    for (const value of [
      ...broken,
      ...ODD_QUERY_VALUES,
      ...(name === "cursor" ? FORGED_CURSORS : []),
    ]) {
      const change = ({ query }: Request) => ({ query: { ...query, [name]: value } })
      yield {
        label: `?${name}=${brief(value)}`,
        mustRefuse: broken.includes(value),
        field: name,
        change,
      }
    }
  }
  for (const rawBody of route.body || route.multipart ? BROKEN_BODIES : []) {
    yield { label: `body ${brief(rawBody)}`, mustRefuse: true, change: () => ({ rawBody }) }
  }
  for (const { path, value } of partsOf(sample.body)) {
    for (const [n, { json, bad }] of poisonsFor(value).entries()) {
      // The poison is made again from each scene's own value, so that its ids stay real.
      const change = ({ body }: Request) => {
        const own = path.reduce((part, key) => part[key], body)
        return { rawBody: spoilt(body, path, poisonsFor(own)[n].json) }
      }
      yield {
        label: `${path.join(".")} = ${brief(json)}`,
        mustRefuse: bad,
        field: `${path[0]}`,
        change,
      }
    }
  }
  if (route.creates) {
    const headers = { "Idempotency-Key": "k".repeat(5000) }
    yield { label: "a long Idempotency-Key", mustRefuse: true, change: () => ({ headers }) }
  }
}

async function callerOf(route: Route) {
  const { caller, params, known } = await sceneFor(world, route)
  const good: Request = {
    params,
    query: route.query ? (exampleOf(route.query, known) as Request["query"]) : {},
    body: route.body && exampleOf(route.body, known),
  }
  function call(change: Partial<Request> = {}) {
    const { params: ids, query, body, rawBody, headers } = { ...good, ...change }
    const path = route.path.replace(/:(\w+)/g, (_, name) => ids[name])
    const search = Object.entries(query).map(([name, value]) => `${name}=${value}`)
    const sent = rawBody === undefined ? body : Buffer.from(rawBody)
    return caller.send(route.method, `${path}?${search.join("&")}`, sent, headers)
  }
  return { good, call }
}

function faultIn(
  { status, body }: Reply,
  { mustRefuse, field }: Pick<Case, "mustRefuse" | "field">,
) {
  if (status >= 500) return `${status}`
  if (status < 400) return mustRefuse ? "accepted" : undefined
  const { code, message, fields } = body.error ?? {}
  if (!code || !message || status === 401) return `${status} ${JSON.stringify(body)}`
  const named = Object.keys(fields ?? {})
  const blamesAnother = mustRefuse && field && fields && !named.some((n) => n.startsWith(field))
  return blamesAnother ? `blamed ${named}` : undefined
}

test.each(ALL_ROUTES.map((route) => [route.method, route.path, route] as const))(
  "%s %s refuses bad input by its cause, and nothing makes it fail",
  async (_method, _path, route) => {
    let target = await callerOf(route)
    const faults: string[] = []
    for (const one of casesFor(route, target.good)) {
      const reply = await target.call(one.change(target.good))
      const fault = faultIn(reply, one)
      if (fault) faults.push(`${one.label}: ${fault}`)
      // A write that went through, or a code that was tried, would get in the next case's way.
      const passedChecks = reply.status < 400 || reply.body.error?.attemptsLeft !== undefined
      if (passedChecks && route.method !== "GET") target = await callerOf(route)
    }
    expect(faults).toEqual([])

    // The cases prove little unless the request that they spoil is a good one.
    if (route.body || route.query) {
      const { status, body } = await target.call()
      if (NEEDS_PROOF.test(route.path)) expect(body.error?.code).not.toBe("invalid")
      else expect({ status, error: body.error }).toEqual({ status: 200 })
    }
  },
  600_000,
)

test("an upload that is not one whole file in the right field is refused", async () => {
  const ada = await world.person()
  const part = (head: string) => `--b\r\nContent-Disposition: form-data; ${head}\r\n\r\nsome text`
  const file = (name: string) => `${part(`name="file"; ${name}`)}\r\n--b--\r\n`
  const send = (text: string, type = "multipart/form-data; boundary=b") =>
    ada.post("/uploads", Buffer.from(text), { "content-type": type })

  for (const reply of [
    await send("--b--\r\n"),
    await send(part('name="file"; filename="cut-short.txt"')),
    await send(`${part('name="other"; filename="a.txt"')}\r\n--b--\r\n`),
    await send(`${part('name="file"')}\r\n--b--\r\n`),
    await send(file('filename="a.txt"'), "multipart/form-data"),
    await send("--b\r\nno header\r\n\r\n--b--\r\n"),
  ]) {
    expect(faultIn(reply, { mustRefuse: true })).toBeUndefined()
  }
  for (const name of ["a%00.txt", "%ED%A0%80", "..%2F..%2Fa", "x".repeat(5000), ""]) {
    const reply = await send(file(`filename*=UTF-8''${name}`))
    expect(faultIn(reply, { mustRefuse: false })).toBeUndefined()
  }
})

describe("the socket", () => {
  async function talker() {
    const { caller, params } = await sceneFor(world, { method: "GET", path: "/conversations/:id" })
    const form = new FormData()
    form.set("file", new Blob(["Menu"]), "menu.txt")
    const { path } = (await caller.post("/uploads", form)).body
    return { caller, conversationId: params.id, path }
  }

  /** Sends a frame, and gives its refusal if there was one. */
  async function refusalOf(socket: Awaited<ReturnType<typeof world.socket>>, json: string) {
    const before = socket.frames.length
    socket.send(json)
    socket.send({ type: "ping" })
    await socket.next("pong")
    return socket.frames.slice(before).find((frame) => frame.type === "error")?.error
  }

  const frameSchemas = clientFrame.options.filter(
    ({ shape }) => !["hello", "ping"].includes(shape.type.value),
  )
  const none = { text: undefined, attachment: undefined, liveLocation: undefined }
  const without = (kept: string, also = {}) => {
    const { [kept as keyof typeof none]: _kept, ...others } = none
    return { ...others, ...also }
  }
  const CONTENTS = [
    without("text"),
    without("attachment"),
    without("liveLocation", { expiresAt: undefined, minutes: 15 }),
    without("liveLocation", { expiresAt: "2027-03-01T08:15:00.000Z", minutes: undefined }),
  ]

  test.each(frameSchemas.map((schema) => [schema.shape.type.value, schema] as const))(
    "%s refuses bad input by its cause, and stays open",
    async (_type, schema) => {
      const { caller, conversationId, path } = await talker()
      const socket = await caller.socket()
      const faults: string[] = []
      let sent = 0
      for (const content of "text" in schema.shape ? CONTENTS : [{}]) {
        const good = () =>
          exampleOf(schema, { conversationId, path, clientId: `c${sent++}`, ...content })
        expect(await refusalOf(socket, JSON.stringify(good()))).toBeUndefined()
        for (const part of partsOf(good())) {
          for (const { json, bad } of poisonsFor(part.value)) {
            const error = await refusalOf(socket, spoilt(good(), part.path, json))
            const failed = error ? !error.message || error.code === "server_error" : bad
            if (failed)
              faults.push(`${part.path.join(".")} = ${brief(json)}: ${error?.code ?? "accepted"}`)
          }
        }
      }
      expect(faults).toEqual([])
      await socket.close()
    },
  )

  test("what is no frame is refused, and an oversized one closes only its own socket", async () => {
    const ada = await world.person()
    const [socket, other] = [await ada.socket(), await ada.socket()]
    for (const text of ["", "{", "null", "7", "[]", "{}", '{"type":"__proto__"}', nested(30_000)]) {
      expect((await refusalOf(socket, text)).code).toMatch(/^(invalid|bad_json)$/)
    }
    socket.send("x".repeat(3e6))
    expect(await socket.closed).toBe(1009)
    expect(await refusalOf(other, '{"type":"hello","token":"a"}')).toMatchObject({
      code: "hello_twice",
    })
    await other.close()
  })

  test("a bad hello is told why, and closed", async () => {
    for (const { json } of poisonsFor("token")) {
      const socket = await world.socket()
      socket.send(`{"type":"hello","token":${json}}`)
      expect((await socket.next("error")).error.code).not.toBe("server_error")
      expect([1008, 4401]).toContain(await socket.closed)
    }
  })
})
