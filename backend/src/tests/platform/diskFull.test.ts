import fs from "node:fs/promises"
import { join } from "node:path"

import { backUpDaily } from "../../backup/automatic"
import { asRefusal } from "../../middleware/errors"
import { troublesOf } from "../../services/shared/troubles"
import { POSTGRES_URL, testDatabase } from "../support/databases"
import { ok } from "../support/http"
import { afterTest, contentsOf, scratchFolder } from "../support/scratch"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const DISK_FULL = {
  status: 503,
  body: { error: { code: "disk_full", message: expect.stringContaining("disk full") } },
}

function fillDisk() {
  const full = jest.spyOn(fs, "statfs").mockResolvedValue({ bavail: 10, bsize: 4096 } as never)
  afterTest(() => full.mockRestore())
  return full
}

test("a write that the database has no room for says so in one line, and fails the health check", async () => {
  const ada = await world.person()
  await world.db.$executeRawUnsafe(`
    CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS
      $$ BEGIN RAISE 'could not extend file' USING ERRCODE = 'disk_full'; END $$`)
  await world.db.$executeRawUnsafe(
    `CREATE TRIGGER no_room BEFORE UPDATE ON "User" EXECUTE FUNCTION no_room()`,
  )
  expect(await ada.patch("/me", { name: "Ada" })).toMatchObject(DISK_FULL)
  expect(await world.api.get("/health")).toMatchObject(DISK_FULL)
  expect(world.logs.filter(({ level }) => level === "error")).toEqual([
    { level: "error", time: expect.any(String), msg: "A request could not be saved: disk full" },
  ])
  await ok(ada.get("/me"))

  await world.db.$executeRawUnsafe("DROP FUNCTION no_room CASCADE")
  troublesOf(world.ctx).diskFullAt! -= 30_000
  await ok(world.api.get("/health"))
})

test("a file that there is no room for is refused in the same words", () => {
  const error = Object.assign(new Error("no space left on device"), { code: "ENOSPC" })
  const { status, detail } = asRefusal(error, { error: () => {} } as never)
  expect({ status, body: { error: detail } }).toMatchObject(DISK_FULL)
})

const testEmbedded = POSTGRES_URL ? test.skip : test

testEmbedded("health fails before the embedded database runs out of room", async () => {
  const full = fillDisk()
  expect(await world.api.get("/health")).toMatchObject(DISK_FULL)
  full.mockRestore()
  await ok(world.api.get("/health"))
})

test("a backup stops before it takes the last room, and leaves nothing behind", async () => {
  const database = await testDatabase()
  afterTest(database.close)
  await database.db.user.create({ data: { email: "ada@example.com", createdAt: new Date() } })
  const backupDir = join(scratchFolder(), "backups")
  fillDisk()
  await expect(backUpDaily(database, { backupDir, secret: "s" }, new Date())).rejects.toMatchObject(
    {
      name: "OperatorError",
      message: `Cannot write in ${backupDir}: disk full. Free some room, and try again.`,
    },
  )
  expect(contentsOf(backupDir)).toEqual({})
})
