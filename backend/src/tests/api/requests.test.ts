import { ALL_ROUTES } from "@core/contract"
import { nothing } from "@core/contract/common"

import { addressOf } from "../../middleware/clientAddress"
import { apiRouter, ENDPOINTS } from "../../routes"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld({ env: { RATE_LIMIT_SCALE: "0.1" } })

describe("the route table", () => {
  it("has one handler for each route of the contract", () => {
    const name = ({ method, path }) => `${method} ${path}`
    expect(ENDPOINTS.map(({ route }) => name(route)).sort()).toEqual(
      [...new Set(ALL_ROUTES.map(name))].sort(),
    )
  })

  it("does not start with a route that says nothing of who may call it", () => {
    const route = { method: "GET", path: "/secret", summary: "", reply: nothing }
    expect(() => apiRouter(world.ctx, [{ route, run: () => ({}) }])).toThrow("does not declare")
  })

  it("describes every route on the API page", async () => {
    const { paths } = await ok(world.api.get("/openapi.json"))
    const operations = Object.values(paths).flatMap((methods) => Object.values(methods))
    expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(ALL_ROUTES.length)
    const { schema } = paths["/join"].post.requestBody.content["application/json"]
    expect(schema.required).toEqual(["joinCode"])
    expect(await (await fetch(`${world.url}/api/docs/`)).text()).toContain("swagger-ui")
  })
})

it("tells apart callers whose requests arrive together, live and dead", async () => {
  const people = await Promise.all(Array.from({ length: 20 }, () => world.person()))
  const callers = [...people, world.withToken("dead"), ...people]
  const replies = await Promise.all(callers.map((caller) => caller.get("/me")))
  expect(replies.map(({ status, body }) => body.user?.id ?? status)).toEqual(
    callers.map((caller) => caller.id ?? 401),
  )
})

describe("refusals", () => {
  it.each([
    ["broken JSON", "/orgs", Buffer.from("{"), 422, /JSON/],
    ["a huge body", "/orgs", { name: "x".repeat(300_000) }, 413, /256 KB/],
    ["a missing field", "/orgs", {}, 422, /^name is missing$/],
    ["a wrong type", "/orgs", { name: 5 }, 422, /^name: .*string/],
    ["a NUL", "/orgs", { name: "a\0b" }, 422, /cannot be saved/],
    ["half an emoji", "/orgs", { name: "a\ud83d" }, 422, /cannot be saved/],
    ["a malformed id", "/orgs/1/leave", {}, 404, /not be found/],
    ["a broken address", "/orgs/%E0/leave", {}, 422, /encoded/],
    ["an unknown route", "/nowhere", {}, 404, /no such route/],
  ])("names the cause of %s", async (_name, path, sent, status, message) => {
    const reply = await (await world.person()).post(path, sent)
    expect([reply.status, reply.body.error.message]).toEqual([
      status,
      expect.stringMatching(message),
    ])
  })

  it.each(["limit=0", "limit=201", "limit=x", "cursor=nonsense"])("refuses %s", async (query) => {
    expect((await (await world.person()).get(`/notifications?${query}`)).status).toBe(422)
  })
})

describe("request limits", () => {
  async function allowed(clients, tries) {
    let count = 0
    for (let turn = 0; turn < tries; turn++) {
      if ((await clients[turn % clients.length].get("/me")).status === 200) count++
    }
    return count
  }

  it("stop one device, with the wait, and nobody else", async () => {
    const ada = await world.person()
    expect(await allowed([ada], 125)).toBe(120)
    const { status, headers } = await ada.get("/me")
    expect([status, Number(headers.get("retry-after")) > 0]).toEqual([429, true])
    expect((await (await world.device(ada)).get("/me")).status).toBe(200)
  })

  describeOnPostgres("on two nodes", () => {
    it("count as one, to within a step per node", async () => {
      const ada = await world.person()
      const count = await allowed([ada, ada.on(await world.secondNode())], 200)
      expect(count).toBeGreaterThanOrEqual(120)
      expect(count).toBeLessThanOrEqual(126)
    })
  })

  it.each([
    ["203.0.113.9", "203.0.113.9"],
    ["::ffff:203.0.113.9", "::ffff:203.0.113.9"],
    ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2"],
    ["2001:db8::7", "2001:db8:0:0"],
  ])("count %s under %s", (ip, key) => {
    expect(addressOf({ ip })).toBe(key)
  })
})

describe("the profile", () => {
  it.each([
    [" +44 (0)7700  900-123 ", "+44 (0)7700 900-123"],
    ["٠٧٧٠٠٩٠٠١٢٣", "07700900123"],
    ["\u202a＋44 7700\u2011900123\u202c", "+44 7700-900123"],
    ["", null],
  ])("reads the phone number %j", async (phone, saved) => {
    const ada = await world.person({ phone: "123456" })
    expect((await ok(ada.patch("/me", { phone }))).user.phone).toBe(saved)
  })

  it("keeps everything when one field is refused", async () => {
    const ada = await world.person({ name: "Ada" })
    const { body } = await ada.patch("/me", { name: "Bo", phone: "call me" })
    expect(body.error.fields).toEqual({ phone: expect.stringContaining("Enter a phone number") })
    expect((await ok(ada.get("/me"))).user.name).toBe("Ada")
  })

  it("holds a push token until its device signs out", async () => {
    const ada = await world.person()
    const tablet = await world.device(ada)
    await ok(tablet.put("/me/push-token", { token: "push-1" }))
    expect((await ok(ada.get("/me"))).user.pushTokens).toEqual(["push-1"])
    await ok(tablet.post("/auth/sign-out"))
    expect((await ok(ada.get("/me"))).user.pushTokens).toEqual([])
  })
})
