import { once } from "node:events"
import { existsSync, readdirSync, utimesSync, writeFileSync } from "node:fs"
import { request } from "node:http"
import { join } from "node:path"

import { everyRow } from "../../backend/src/tests/support/history"
import { ok } from "../../backend/src/tests/support/http"
import { scratchFolder } from "../../backend/src/tests/support/scratch"
import { until } from "../../backend/src/tests/support/until"
import { freePort } from "./support/cluster"
import { command, launch, serve } from "./support/program"
import { lookInto, seed, STORES, stores } from "./support/stores"

const newStore = stores()
const oneLine = (pattern: string) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^[^\n]*${pattern}[^\n]*$`)),
})

test("a bad setting, a busy port, a missing database or a wrong command gets one line", async () => {
  const { url } = await serve({})
  const DATABASE_URL = `postgresql://me:hunter2@127.0.0.1:${await freePort()}/shifts`
  expect(await command(["serve"], { PORT: "x" })).toEqual(oneLine("PORT must be"))
  expect(await command(["serve"], { PORT: new URL(url).port })).toEqual(oneLine("is in use"))
  const unreachable = await command(["serve"], { DATABASE_URL })
  expect(unreachable).toEqual(oneLine("DATABASE_URL cannot be reached"))
  expect(unreachable.output).not.toContain("hunter2")
  expect(await command(["serv"], {})).toEqual(oneLine('no command "serv"'))
  expect(await command(["restore"], {})).toEqual(oneLine("Usage: shift-timesheet restore <file>"))
})

test("a live owner keeps its folder, even frozen and with its lock years old", async () => {
  const env = await newStore("embedded")
  const owner = await serve(env)
  const lock = join(env.DATA_DIR, "lock")
  for (const name of [...readdirSync(lock), "."]) utimesSync(join(lock, name), 0, 0)
  owner.signal("SIGSTOP")
  expect(await command(["serve"], env)).toEqual(oneLine("in use by another Shift Timesheet"))
  owner.signal("SIGCONT")
  await ok(owner.api.get("/health"))

  await owner.stop("SIGKILL")
  await ok((await serve(env)).api.get("/health"))
  expect(readdirSync(lock)).toHaveLength(1)
})

test("a first start that is killed while it sets up is no obstacle to the next", async () => {
  const DATA_DIR = scratchFolder()
  const first = launch(["serve"], { DATA_DIR })
  const hasBegun = () =>
    readdirSync(DATA_DIR, { recursive: true }).some((name) => String(name).endsWith("PG_VERSION"))
  await until(hasBegun, undefined, 90_000)
  await first.stop("SIGKILL")
  await ok((await serve({ DATA_DIR })).api.get("/health"))
})

test("when the disk fails a sync, the write is not acknowledged, and the server stops and says why", async () => {
  const env = await newStore("embedded")
  const ada = await seed(env, (world) => world.person())
  const [preload, broken] = ["preload.cjs", "broken"].map((name) => join(scratchFolder(), name))
  writeFileSync(
    preload,
    `const fs = require("node:fs"), { fsyncSync } = fs
     fs.fsyncSync = (file) => fsyncSync(fs.existsSync(${JSON.stringify(broken)}) ? -1 : file)`,
  )
  const server = await serve({ ...env, NODE_OPTIONS: `--require ${preload}` })
  await ok(ada.on(server).patch("/me", { phone: "+44 7700 900123" }))

  writeFileSync(broken, "")
  await expect(ada.on(server).patch("/me", { name: "Unsure" })).rejects.toThrow()
  expect(await server.ended).toBe(1)
  expect(server.output).toMatch(/The embedded database had to stop: could not fsync/)
  expect((await ok(ada.on(await serve(env)).get("/me"))).user.phone).toBe("+44 7700 900123")
})

describe.each(STORES)("on %s", (kind) => {
  test("SIGTERM finishes a request under way, tells sockets to reconnect, and exits 0", async () => {
    const env = await newStore(kind)
    const ada = await seed(env, (world) => world.person())
    const server = await serve(env)
    const socket = await ada.socket(server.url)
    const headers = { authorization: `Bearer ${ada.token}`, expect: "100-continue" }
    const slow = request(`${server.url}/api/me`, { method: "PATCH", headers })
    await once(slow, "continue")

    const stopped = server.stop("SIGTERM")
    expect(await socket.closed).toBe(1012)
    await expect(server.api.get("/health")).rejects.toThrow()
    server.signal("SIGTERM")
    const [reply] = await once(slow.end(JSON.stringify({ name: "Just in time" })), "response")
    expect(reply.resume().statusCode).toBe(200)
    expect(await stopped).toBe(0)
    expect(server.output).not.toMatch(/"level":"(warn|error)"/)
    const { rows } = await lookInto(env, (pool) => pool.query('SELECT name FROM "User"'))
    expect(rows).toEqual([{ name: "Just in time" }])
  })

  test("the operator's commands work beside a running server", async () => {
    const env = await newStore(kind)
    const { joinCode, staff } = await seed(env, (world) => world.org())
    const [ada] = staff
    const server = await serve(env)
    const socket = await ada.socket(server.url)

    expect(await command(["appoint-manager", joinCode, ada.email], env)).toEqual({
      code: 0,
      output: `${ada.email} is now a manager of Harbour Events.`,
    })
    expect((await ok(ada.on(server).get("/me"))).memberships[0].role).toBe("manager")
    // An open app learns of it either way: it fetches everything when it reconnects.
    if (kind === "embedded") expect(await socket.closed).toBe(1012)
    else await socket.next("data.changed", ({ topics }) => topics.includes("me"))
    expect(await command(["appoint-manager", "Nobody", ada.email], env)).toEqual(
      oneLine("No organisation"),
    )

    const askForCode = () => server.api.post("/auth/code", { email: ada.email })
    await ok(askForCode())
    expect((await askForCode()).status).toBe(429)
    expect(await command(["clear-wait", ada.email], env)).toMatchObject({ code: 0 })
    await ok(askForCode())

    const later = await ada.socket(server.url)
    await ok(ada.on(server).patch("/me", { name: "Ada" }))
    await later.next("data.changed")
  })
})

test("the demo signs its sample people in by printed code, and never touches real data", async () => {
  const real = await newStore("PostgreSQL")
  const demo = await serve(real, { name: "demo" })
  const email = await until(() => demo.output.match(/[\w.]+@example\.com/)?.[0])
  await ok(demo.api.post("/auth/code", { email }))
  const code = await until(() => demo.output.match(/Subject: (\d{6})/)?.[1])
  const { user } = await ok(demo.api.post("/auth/verify", { email, code }))
  expect(user.name).not.toBe("")

  const folder = demo.output.match(/embedded, in (\S+)/)![1]
  expect(await demo.stop("SIGINT")).toBe(0)
  expect(existsSync(folder)).toBe(false)
  expect(readdirSync(real.DATA_DIR)).toEqual([])
  await expect(lookInto(real, everyRow)).rejects.toThrow(/There is no Shift Timesheet data/)
})
