import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"

import { ok, type Reply } from "../../backend/src/tests/support/http"
import { startInbox } from "../../backend/src/tests/support/inbox"
import { afterTest, scratchFolder } from "../../backend/src/tests/support/scratch"
import { socketClient } from "../../backend/src/tests/support/socket"
import { until } from "../../backend/src/tests/support/until"
import { startCluster } from "./support/cluster"
import { serve } from "./support/program"
import { seed } from "./support/stores"

const UNAVAILABLE = { status: 503, body: { error: { message: expect.stringMatching(/again/i) } } }

async function firmOnPostgres() {
  const cluster = await startCluster()
  afterTest(cluster.remove)
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: cluster.url }
  const made = await seed(
    env,
    async (world) => {
      const org = await world.org()
      return { org, ...(await org.offer()) }
    },
    0,
  )
  const [ada] = made.org.staff
  return { ...made, cluster, env, ada, accept: `/offers/${made.offerId(ada)}/accept` }
}

const recovers = (call: () => Promise<Reply>) => until(async () => (await call()).status === 200)

/** A network between the server and its database that can stop carrying anything, with no word. */
async function cuttableLine(port: number) {
  const sockets = new Set<Socket>()
  const line = { port: 0, isCut: false, listenerHungUp: false }
  const relay = createServer((near) => {
    const far = connect(port, "127.0.0.1")
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from)
      from.on("data", (data) => {
        if (data.includes("LISTEN")) near.once("close", () => (line.listenerHungUp = true))
        if (!line.isCut) to.write(data)
      })
      from.on("close", () => to.destroy()).on("error", () => {})
    }
  }).listen(0, "127.0.0.1")
  await once(relay, "listening")
  afterTest(() => {
    sockets.forEach((socket) => socket.destroy())
    relay.close()
  })
  line.port = (relay.address() as AddressInfo).port
  return line
}

test.each(["fast", "immediate"] as const)(
  "through a %s stop of the database, both nodes answer 503, then act as one again",
  async (mode) => {
    const { cluster, env, org, ada, accept } = await firmOnPostgres()
    const [one, two] = [await serve(env), await serve(env)]
    const before = await org.manager.socket(two.url)

    // Requests are in flight as it goes down.
    let busy = true
    const seen = new Set<number>()
    const traffic = Array.from({ length: 8 }, async (_, n) => {
      while (busy) seen.add((await ada.on(one).patch("/me", { name: `Ada ${n}` })).status)
    })
    await until(() => seen.has(200))
    cluster.stop(mode)
    await until(() => seen.has(503))
    busy = false
    await Promise.all(traffic)
    expect([...seen].sort()).toEqual([200, 503])

    for (const node of [one, two]) {
      expect(await node.api.get("/health")).toMatchObject(UNAVAILABLE)
      expect(await node.api.post("/auth/code", { email: ada.email })).toMatchObject(UNAVAILABLE)
      expect(await ada.on(node).get("/me")).toMatchObject(UNAVAILABLE)
      expect(await ada.on(node).post(accept)).toMatchObject(UNAVAILABLE)
    }
    const during = await socketClient(one.url)
    during.send({ type: "hello", token: ada.token })
    expect(await during.closed).toBe(1012)

    cluster.start()
    for (const node of [one, two]) await recovers(() => ada.on(node).get("/me"))
    expect(await before.closed).toBe(1012)
    await ok(ada.on(one).post(accept))
    // Until a node listens again, it owes a socket either the news or a call to reconnect.
    await until(async () => {
      const after = await org.manager.socket(two.url)
      await ok(org.manager.on(one).patch("/me", { name: `Morgan ${performance.now()}` }))
      const heard = () => after.frames.some(({ type }) => type === "data.changed")
      await until(() => heard() || after.ws.readyState === after.ws.CLOSED)
      return heard()
    })
    expect(one.output + two.output).not.toContain("unexpected error")
  },
)

test("a database that falls silent gets 503s, not a hang, and is found again", async () => {
  const { cluster, env, org, ada, accept } = await firmOnPostgres()
  const line = await cuttableLine(cluster.port)
  const DATABASE_URL = Object.assign(new URL(cluster.url), { port: line.port }).href
  const server = await serve({ ...env, DATABASE_URL })
  const before = await org.manager.socket(server.url)

  line.isCut = true
  const burst = Array.from({ length: 30 }, () => ada.on(server).post(accept))
  for (const reply of await Promise.all(burst)) expect(reply).toMatchObject(UNAVAILABLE)
  await until(() => line.listenerHungUp, undefined, 60_000)

  line.isCut = false
  expect(await before.closed).toBe(1012)
  await recovers(() => ada.on(server).get("/me"))
  const after = await org.manager.socket(server.url)
  await ok(ada.on(server).post(accept))
  await after.next("notification.new")
})

test("with the mail server down, only codes are refused, and asking again then works", async () => {
  const inbox = await startInbox()
  afterTest(inbox.stop)
  const env = { DATA_DIR: scratchFolder() }
  const ada = await seed(env, (world) => world.person())
  const server = await serve({ ...env, SMTP_URL: inbox.url })
  await ok(server.api.post("/auth/code", { email: "first@example.com" }))

  const email = "newcomer@example.com"
  await inbox.stop()
  expect(await server.api.post("/auth/code", { email })).toMatchObject(UNAVAILABLE)
  await ok(ada.on(server).get("/me"))

  await inbox.resume()
  await ok(server.api.post("/auth/code", { email }))
  const code = await inbox.nextCode(email)
  await ok(server.api.post("/auth/verify", { email, code }))
  expect(server.output).not.toContain(code)
})
