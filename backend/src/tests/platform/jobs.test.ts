import type { Context } from "../../context"
import { schedule } from "../../jobs/schedule"
import { POSTGRES_URL } from "../support/databases"
import { DAY } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { until } from "../support/until"

const world = sharedWorld()

test("a job runs at once and again after a failure, and stopping waits for it", async () => {
  const log = { error: jest.fn() }
  let runs = 0
  let finish = () => {}
  const run = async () => {
    if (++runs === 1) throw new Error("planted")
    await new Promise<void>((resolve) => (finish = resolve))
  }
  const jobs = schedule({ log } as unknown as Context, [{ name: "trial", everyMs: 1, run }])
  expect(runs).toBe(1)
  await until(() => runs === 2)
  expect(log.error).toHaveBeenCalledTimes(1)

  const stopped = jest.fn()
  const stopping = jobs.stop().then(stopped)
  await new Promise((resolve) => setTimeout(resolve, 20))
  expect(stopped).not.toHaveBeenCalled()
  finish()
  await stopping
  await new Promise((resolve) => setTimeout(resolve, 20))
  expect(runs).toBe(2)
})

test("alerts are swept after 90 days, and not before", async () => {
  const org = await world.org()
  const alerts = async () => (await ok(org.staff[0].get("/notifications"))).items.length
  await org.offer()
  const raised = await alerts()
  expect(raised).toBeGreaterThan(0)

  world.clock.advance(89 * DAY)
  await world.runJobs("sweep-alerts")
  expect(await alerts()).toBe(raised)
  world.clock.advance(2 * DAY)
  await world.runJobs("sweep-alerts")
  expect(await alerts()).toBe(0)
})

test("the embedded database is vacuumed, and a PostgreSQL server is left to its own", async () => {
  await world.db.rateWindow.createMany({
    data: Array.from({ length: 2000 }, (_, n) => ({ key: `dead ${n}` })),
  })
  await world.db.rateWindow.deleteMany()
  const size = async () =>
    (await world.db.$queryRaw<any[]>`SELECT pg_relation_size('"RateWindow"')::int AS n`)[0].n
  const before = await size()
  expect(before).toBeGreaterThan(0)
  await world.runJobs("vacuum")
  expect(await size()).toBe(world.ctx.config.databaseUrl ? before : 0)
})

const testEmbedded = POSTGRES_URL ? test.skip : test

testEmbedded("a table of the embedded database is analysed once it has grown", async () => {
  await world.db.user.createMany({
    data: Array.from({ length: 3000 }, (_, n) => ({
      email: `${n}@example.com`,
      createdAt: new Date(),
    })),
  })
  const estimate = async () =>
    (await world.db.$queryRaw<any[]>`SELECT reltuples AS n FROM pg_class WHERE relname = 'User'`)[0]
      .n
  await world.runJobs("analyse")
  expect(await estimate()).toBe(await world.db.user.count())
})
