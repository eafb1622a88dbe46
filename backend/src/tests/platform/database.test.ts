import type { Database } from "../../database/database"
import {
  isDatabaseDown,
  isDeadlock,
  isExclusionViolation,
  isUniqueViolation,
} from "../../database/errors"
import { testDatabase } from "../support/databases"
import { describeOnPostgres } from "../support/suite"
import { until } from "../support/until"

let database: Database
beforeAll(async () => {
  database = await testDatabase()
})
afterAll(() => database.close())

const newUser = (email: string) => ({ data: { email, createdAt: new Date() } })

async function kindsOf(failing: PromiseLike<unknown>) {
  const error = await failing.then(
    () => Promise.reject(new Error("It did not fail")),
    (thrown) => thrown,
  )
  const checks = { isDatabaseDown, isDeadlock, isExclusionViolation, isUniqueViolation }
  return Object.entries(checks).flatMap(([name, check]) => (check(error) ? [name] : []))
}

describe.each([
  ["23505", ["isUniqueViolation"]],
  ["23P01", ["isExclusionViolation"]],
  ["40P01", ["isDeadlock"]],
  ["40001", ["isDeadlock"]],
  ["53100", ["isDatabaseDown"]],
  ["57P01", ["isDatabaseDown"]],
  ["23514", []],
  ["22003", []],
])("SQLSTATE %s", (state, kinds) => {
  beforeAll(() =>
    database.pool.query(`
      CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION 'planted' USING ERRCODE = '${state}'; END $$;
      CREATE TRIGGER fail BEFORE INSERT ON "RateWindow" EXECUTE FUNCTION fail()`),
  )
  afterAll(() => database.pool.query("DROP FUNCTION fail CASCADE"))

  test("is told apart in model calls, raw queries and transactions", async () => {
    const { db } = database
    const data = { key: "a" }
    expect(await kindsOf(db.rateWindow.create({ data }))).toEqual(kinds)
    expect(await kindsOf(db.$queryRaw`INSERT INTO "RateWindow" VALUES (${"a"})`)).toEqual(kinds)
    expect(await kindsOf(db.$transaction((tx) => tx.rateWindow.create({ data })))).toEqual(kinds)
  })
})

test("sessions are in UTC", async () => {
  const zone = await database.db.$queryRaw`SELECT current_setting('TimeZone') AS zone`
  expect(zone).toEqual([{ zone: "UTC" }])
})

test("a statement is prepared once, survives a broken constraint, and their number is bounded", async () => {
  const { db } = database
  await db.user.create(newUser("twice@example.com"))
  expect(await kindsOf(db.user.create(newUser("twice@example.com")))).toEqual(["isUniqueViolation"])
  await db.user.create(newUser("once@example.com"))
  const prepared = async () =>
    (await database.pool.query("SELECT statement FROM pg_prepared_statements")).rows
  const inserts = (await prepared()).filter((row) => /INSERT INTO .*"User"/.test(row.statement))
  expect(inserts).toHaveLength(1)

  for (let n = 0; n < 450; n++) await db.$queryRawUnsafe(`SELECT $1::int + ${n}`, 1)
  expect(await prepared()).toHaveLength(400)
})

test("a notice arrives at commit, once, and never from a transaction that rolled back", async () => {
  const heard: string[] = []
  await database.listen("trial", (payload) => heard.push(payload))
  const notify = (text: string, fail: boolean) =>
    database.db.$transaction(async (tx) => {
      await tx.$executeRaw`SELECT pg_notify('trial', ${text})`
      if (fail) throw new Error("undone")
    })
  await expect(notify("lost", true)).rejects.toThrow("undone")
  await notify("kept", false)
  await database.db.$executeRaw`SELECT pg_notify('trial', ${"last"})`
  await until(() => heard.includes("last"))
  expect(heard).toEqual(["kept", "last"])
})

test("200 simultaneous transactions on one row all commit", async () => {
  const { db } = database
  const where = { key: "counter" }
  await db.rateWindow.create({ data: where })
  const add = () =>
    db.$transaction((tx) => tx.rateWindow.update({ where, data: { points: { increment: 1 } } }))
  await Promise.all(Array.from({ length: 200 }, add))
  expect(await db.rateWindow.findUnique({ where })).toMatchObject({ points: 200 })
})

const MORE_THAN_THE_POOL = 12

test("a transaction that swallowed a failure is not reported as committed, nor its connection lost", async () => {
  const { db } = database
  const data = { key: "swallowed" }
  for (let n = 0; n < MORE_THAN_THE_POOL; n++) {
    const work = db.$transaction(async (tx) => {
      await tx.rateWindow.create({ data })
      await tx.rateWindow.create({ data }).catch(() => {})
    })
    await expect(work).rejects.toThrow(/rolled back/)
  }
  expect(await db.rateWindow.count({ where: data })).toBe(0)
})

describeOnPostgres("connections that die in mid-transaction", () => {
  test("read as an outage, and the pool makes up for every one", async () => {
    const { db } = database
    for (let n = 0; n < MORE_THAN_THE_POOL; n++) {
      const work = db.$transaction(
        (tx) => tx.$queryRaw`SELECT pg_terminate_backend(pg_backend_pid())`,
      )
      expect(await kindsOf(work)).toEqual(["isDatabaseDown"])
    }
    expect(await db.$queryRaw`SELECT 1 AS one`).toEqual([{ one: 1 }])
  })
})
