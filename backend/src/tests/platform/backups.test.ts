import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import { extract } from "tar"

import { backUpDaily } from "../../backup/automatic"
import { readConfig } from "../../config"
import { openDatabase } from "../../database/database"
import { dailyBackupJob } from "../../jobs/backup.jobs"
import { PACKAGE_ROOT } from "../../paths"
import { checkHealth } from "../../services/health/health.service"
import { memoryDatabase } from "../support/databases"
import { DAY, fakeClock, HOUR, TEST_EPOCH } from "../support/fakes"
import { afterTest, scratchFolder } from "../support/scratch"

let database: Awaited<ReturnType<typeof memoryDatabase>>
beforeAll(async () => {
  database = await memoryDatabase()
  await database.db.user.create({
    data: { name: "First", email: "first@example.com", createdAt: new Date() },
  })
})
afterAll(() => database.close())

async function unpack(file: string) {
  const cwd = scratchFolder()
  await extract({ file, cwd })
  const read = (name: string) => readFileSync(join(cwd, name), "utf8")
  return { manifest: JSON.parse(read("manifest.json")), secret: read("secret") }
}

const after = (ms: number) => new Date(Date.parse(TEST_EPOCH) + ms)

test("one backup is made a day and the last seven are kept, whatever else is in the folder", async () => {
  const place = { backupDir: scratchFolder(), secret: "the secret" }
  const [mine, ahead] = ["daily-mine.tar.gz", "daily-20990101T000000Z.tar.gz"]
  for (const name of [mine, ahead, "before-upgrade-20270301T070000Z.tar.gz"]) {
    writeFileSync(join(place.backupDir, name), "")
  }
  const first = (await backUpDaily(database, place, after(0)))!
  expect(statSync(first).mode & 0o777).toBe(0o600)
  expect(await unpack(first)).toMatchObject({
    secret: "the secret",
    manifest: { tables: { User: 1 }, uploads: 0 },
  })
  expect(await backUpDaily(database, place, after(23 * HOUR))).toBeUndefined()

  for (let day = 1; day <= 5; day++) await backUpDaily(database, place, after(day * DAY))
  expect(readdirSync(place.backupDir)).toHaveLength(9)
  for (let day = 6; day <= 7; day++) await backUpDaily(database, place, after(day * DAY))
  expect(readdirSync(place.backupDir).sort()).toEqual([
    ...[2, 3, 4, 5, 6, 7, 8].map((day) => `daily-2027030${day}T080000Z.tar.gz`),
    mine,
  ])
})

test("a daily backup that fails shows in the health check until one is made", async () => {
  const blocked = join(scratchFolder(), "a file")
  writeFileSync(blocked, "")
  const config = { backupDir: blocked, dataDir: scratchFolder(), secret: "s" }
  const log = { info: jest.fn(), error: jest.fn() }
  const ctx: any = { config, db: database.db, clock: fakeClock(), log, mail: {} }
  await dailyBackupJob(database).run(ctx)
  expect(await checkHealth(ctx)).toEqual({ problems: ["The daily backup is failing."] })
  config.backupDir = scratchFolder()
  await dailyBackupJob(database).run(ctx)
  expect(await checkHealth(ctx)).toEqual({ problems: [] })
  expect(readdirSync(config.backupDir)).toHaveLength(1)
})

test("a dump of the embedded database is of one instant, while writes carry on", async () => {
  const users = Array.from({ length: 3000 }, (_, n) => ({
    name: `${n}`,
    email: `${n}@example.com`,
    createdAt: new Date(),
  }))
  await database.db.user.createMany({ data: users })
  const names: string[] = []
  let batches = 0
  await database.dump(async (part) => {
    await database.db.user.updateMany({ data: { name: "Changed since" } })
    if (part.kind !== "rows" || part.table !== "User") return
    batches += 1
    names.push(...JSON.parse(part.json).map(({ name }) => name))
  })
  expect(batches).toBeGreaterThan(1)
  expect(names.sort()).toEqual(["First", ...users.map(({ name }) => name)].sort())
  const copies = await database.pool.query("SELECT FROM pg_class WHERE relpersistence = 't'")
  expect(copies.rowCount).toBe(0)
})

test("an upgrade backs the old rows up first, and does not go ahead if it cannot", async () => {
  const cwd = scratchFolder()
  await extract({ file: join(PACKAGE_ROOT, "test/fixtures/format-1.tar.br"), cwd })
  const stamp = () => readFileSync(join(cwd, "data/format.json"), "utf8")
  const [before, config] = [stamp(), readConfig({ DATA_DIR: join(cwd, "data") })]

  await expect(openDatabase({ ...config, backupDir: join(cwd, "sample.json") })).rejects.toThrow(
    /^The database was not upgraded, because it could not be backed up/,
  )
  expect(stamp()).toBe(before)

  afterTest((await openDatabase(config)).close)
  const [name, ...others] = readdirSync(join(cwd, "data/backups"))
  expect([name, others]).toEqual([expect.stringMatching(/^before-upgrade-/), []])
  const { manifest, secret } = await unpack(join(config.backupDir, name))
  expect(manifest.migrations).toEqual(JSON.parse(before).migrations)
  expect([manifest.tables.Timesheet, secret]).toEqual([1, config.secret])
})
