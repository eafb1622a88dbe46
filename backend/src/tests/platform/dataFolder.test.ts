import fs from "node:fs"
import { join } from "node:path"

import { readConfig } from "../../config"
import { openDatabase, toDatabase } from "../../database/database"
import { takeLock } from "../../database/folderLock"
import { stampFolder } from "../../dataFolder"
import { memoryDatabase } from "../support/databases"
import { afterTest, contentsOf, scratchFolder } from "../support/scratch"

test("a folder, however long its path, has one owner, who syncs the log at each commit", async () => {
  const dataDir = join(scratchFolder(), " deep".repeat(30))
  const config = readConfig({ DATA_DIR: dataDir })
  const first = await openDatabase(config)
  await expect(openDatabase(config)).rejects.toThrow(/is in use by another/)

  const walFolder = join(dataDir, "database", "pg_wal")
  const walFiles = fs.readdirSync(walFolder).map((name) => fs.statSync(join(walFolder, name)).ino)
  const synced: number[] = []
  const { fsyncSync } = fs
  const spy = jest.spyOn(fs, "fsyncSync").mockImplementation((file) => {
    synced.push(fs.fstatSync(file).ino)
    fsyncSync(file)
  })
  afterTest(() => spy.mockRestore())
  for (let n = 0; n < 5; n++) {
    synced.length = 0
    await first.db.rateWindow.create({ data: { key: `row ${n}` } })
    expect(synced.filter((inode) => walFiles.includes(inode))).not.toEqual([])
  }
  await first.close()

  const second = await openDatabase(config)
  afterTest(second.close)
  expect(await second.db.rateWindow.count()).toBe(5)
})

test("of many who reach for the lock together, never more than one gets it", async () => {
  const folder = scratchFolder()
  let wins = 0
  for (let round = 0; round < 10; round++) {
    const results = await Promise.all(Array.from({ length: 6 }, () => takeLock(folder, () => {})))
    const locks = results.flatMap((result) => ("lock" in result ? [result.lock] : []))
    for (const lock of locks) lock.close()
    expect(locks.length).toBeLessThanOrEqual(1)
    wins += locks.length
  }
  expect(wins).toBeGreaterThan(0)
})

test.each([
  ["a newer format", { format: 2 }, /newer release \(folder format 2/],
  ["another PGlite", { pglite: "0.1.0" }, /written by PGlite 0\.1\.0.*Make a backup/],
  ["a later migration", { migrations: ["9999_later"] }, /newer release.*9999_later/],
  ["an unreadable stamp", { format: "?" }, /cannot be read by this release/],
])("a folder with %s is refused untouched, with the reason", async (_, change, reason) => {
  const dataDir = scratchFolder()
  stampFolder(dataDir)
  const stamp = join(dataDir, "format.json")
  const ours = JSON.parse(fs.readFileSync(stamp, "utf8"))
  fs.writeFileSync(stamp, JSON.stringify({ ...ours, ...change }))
  const before = contentsOf(dataDir)

  expect(() => readConfig({ DATA_DIR: dataDir })).toThrow(reason)
  await expect(openDatabase({ dataDir })).rejects.toThrow(reason)
  expect(fs.readdirSync(dataDir)).toEqual(["format.json"])
  expect(contentsOf(dataDir)).toEqual(before)
})

test("a database that a newer release migrated is refused", async () => {
  const database = await memoryDatabase()
  await database.pool.query("INSERT INTO applied_migrations VALUES (99, '9999_later', now())")
  await expect(toDatabase(database)).rejects.toThrow(/newer release.*9999_later/)
})
