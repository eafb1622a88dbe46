import { TRANSIENT_TABLES } from "../../database/tables"
import { DAY } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

// At the real limits, so that requests are counted in the database.
const world = sharedWorld({ env: { RATE_LIMIT_SCALE: "1" } })

afterEach(() => jest.restoreAllMocks())

async function tablesHolding(text: string) {
  const tables = await world.db.$queryRaw<any[]>`
    SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`
  const found = []
  for (const { name } of tables) {
    const rows = await world.db.$queryRawUnsafe<any[]>(
      `SELECT 1 FROM "${name}" t WHERE strpos(lower(to_jsonb(t.*)::text), lower($1)) > 0`,
      text,
    )
    if (rows.length > 0) found.push(name)
  }
  return found
}

test("a day after an account is deleted, no table holds a trace of the person", async () => {
  const org = await world.org({ staff: 0 })
  const email = "quillon@example.com"
  await ok(world.api.post("/auth/code", { email }))
  const code = world.mail.codeFor(email)
  const { token, user } = await ok(
    world.api.post("/auth/verify", { email, code, deviceName: "Quillon's phone" }),
  )
  const her = world.withToken(token)
  await ok(her.patch("/me", { name: "Quillon Vasquez", phone: "07700 900461" }))
  expect((await her.post("/join", { joinCode: "ZZZZZZZZ" })).status).toBeGreaterThan(400)
  await ok(her.post("/join", { joinCode: org.joinCode }))
  await ok(org.manager.patch(`/orgs/${org.id}/members/${user.id}`, { jobRoles: [org.jobRoleId] }))
  await org.book({ ...her, id: user.id } as never)
  const socket = await world.socket(token)
  const talk = { title: "Kitchen", memberIds: [user.id] }
  const { id: conversationId } = await ok(org.manager.post(`/orgs/${org.id}/conversations`, talk))
  socket.send({ type: "message.send", clientId: "one", conversationId, text: "Hello" })
  await socket.next("message.new")
  for (let count = 0; count < 30; count++)
    await Promise.all([her.get("/me"), world.api.get("/health")])
  const [session] = await world.db.session.findMany({ where: { userId: user.id } })

  const traces = ["quillon", "vasquez", "900461", "127.0.0.1", session.id]
  for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([])
  expect(await tablesHolding(user.id)).toContain("RateWindow")

  await ok(her.delete("/me", { confirm: "DELETE" }))
  world.clock.advance(DAY)
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + DAY)
  await world.db.$executeRaw`UPDATE "SignalLog" SET "loggedAt" = now() - interval '1 day'`
  await world.runJobs()

  for (const trace of traces) expect([trace, await tablesHolding(trace)]).toEqual([trace, []])
  // The bare id stays where other people's records point at it, and names nobody.
  expect((await tablesHolding(user.id)).filter((name) => TRANSIENT_TABLES.includes(name))).toEqual(
    [],
  )

  // A token's hash stays until the token would have expired, to tell her other devices why it ended.
  expect(await tablesHolding(session.tokenHash)).toEqual(["DeletedSession"])
  world.clock.advance(400 * DAY)
  await world.runJobs()
  expect(await tablesHolding(session.tokenHash)).toEqual([])
})
