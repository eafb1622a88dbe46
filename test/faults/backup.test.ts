import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { isDeepStrictEqual } from "node:util"

import { create, extract } from "tar"

import { runSql } from "../../backend/src/tests/support/databases"
import { everyRow, FILE_TEXT, orgWithHistory } from "../../backend/src/tests/support/history"
import { ok } from "../../backend/src/tests/support/http"
import { contentsOf, scratchFolder } from "../../backend/src/tests/support/scratch"
import { command, type Env, serve } from "./support/program"
import { lookInto, seed, STORES, stores } from "./support/stores"

const newStore = stores()
const refusal = (pattern: RegExp) => ({ code: 1, output: expect.stringMatching(pattern) })
const secretOf = (env: Env) => readFileSync(join(env.DATA_DIR!, "secret"), "utf8")

async function backUp(env: Env) {
  const file = join(scratchFolder(), "backup.tar.gz")
  expect(await command(["backup", file], env)).toMatchObject({ code: 0 })
  return file
}

/** A backup with the rows that it must hold. A running server's jobs may change those meanwhile. */
async function backUpUnchanged(env: Env) {
  const original = await lookInto(env, everyRow)
  const file = await backUp(env)
  const isUnchanged = isDeepStrictEqual(await lookInto(env, everyRow), original)
  return isUnchanged ? { file, original } : backUpUnchanged(env)
}

async function restore(env: Env, ...args: string[]) {
  expect(await command(["restore", ...args], env)).toEqual({
    code: 0,
    output: expect.stringMatching(/^Restored/),
  })
}

/** The same backup, with its contents changed by `edit`. */
async function tampered(file: string, edit: (folder: string) => void) {
  const cwd = scratchFolder()
  await extract({ file, cwd })
  edit(cwd)
  const changed = join(scratchFolder(), "changed.tar.gz")
  await create({ file: changed, cwd, gzip: true }, readdirSync(cwd))
  return changed
}

function editJson(path: string, change: (value: any) => unknown) {
  writeFileSync(path, JSON.stringify(change(JSON.parse(readFileSync(path, "utf8")))))
}

test.each(STORES.flatMap((from) => STORES.map((to) => [from, to] as const)))(
  "a backup of a running server on %s restores whole onto %s",
  async (fromKind, toKind) => {
    const [from, to] = [await newStore(fromKind), await newStore(toKind)]
    const org = await seed(from, async (world) => {
      const made = await orgWithHistory(world)
      // More than one batch, and no work left for the jobs to do during the comparison.
      const users = Array.from({ length: 4500 }, (_, n) => ({ email: `${n}@example.com` }))
      await world.db.user.createMany({ data: users.map((u) => ({ ...u, createdAt: new Date() })) })
      world.clock.set(new Date())
      await world.runJobs()
      return made
    })
    const [zoe] = org.staff
    const running = await serve(from)
    const { file, original } = await backUpUnchanged(from)
    expect(statSync(file).mode & 0o777).toBe(0o600)
    await ok(zoe.on(running).get("/me"))

    await restore(to, file)
    expect(await lookInto(to, everyRow)).toEqual(original)
    expect(secretOf(to)).toBe(secretOf(from))

    const restored = await serve(to)
    expect(await ok(zoe.on(restored).get(`/uploads/${org.uploadPath}`))).toBe(FILE_TEXT)
    // New alerts are numbered after the old ones, and approved hours are still locked.
    const [offer] = (await ok(zoe.on(restored).get(`/orgs/${org.id}/offers`))).items
    await ok(zoe.on(restored).post(`/offers/${offer.id}/accept`))
    const [latest] = (await ok(org.manager.on(restored).get("/notifications"))).items
    expect(latest).toMatchObject({ type: "accept", shiftId: offer.shiftId })
    await expect(lookInto(to, (pool) => pool.query('DELETE FROM "Timesheet"'))).rejects.toThrow()
  },
)

test.each(STORES)(
  "a restore on %s overwrites only when asked, and all or nothing",
  async (kind) => {
    const env = await newStore(kind)
    await seed(env, orgWithHistory)
    const [earlier, file] = [await lookInto(env, everyRow), await backUp(env)]
    await seed(env, (world) => world.org({ name: "Added since" }))

    const server = await serve(env)
    expect(await command(["restore", file, "--replace"], env)).toEqual(refusal(/Stop (it|that)/))
    await server.stop()
    const later = await lookInto(env, everyRow)
    const uploads = contentsOf(join(env.DATA_DIR, "uploads"))

    const cut = join(scratchFolder(), "cut.tar.gz")
    writeFileSync(cut, readFileSync(file).subarray(0, -4))
    const text = join(scratchFolder(), "notes.txt")
    writeFileSync(text, "not a backup")
    const short = await tampered(file, (folder) =>
      editJson(join(folder, "rows/User/000000000000.json"), (rows) => rows.slice(1)),
    )
    const newer = await tampered(file, (folder) =>
      editJson(join(folder, "manifest.json"), (was) => ({ ...was, migrations: ["9999_later"] })),
    )
    for (const [args, reason] of [
      [[file], /holds data already\. Add --replace/],
      [[cut, "--replace"], /is not a whole Shift Timesheet backup/],
      [[text, "--replace"], /is not a whole Shift Timesheet backup/],
      [[short, "--replace"], /should have 3 rows of User and gave 2/],
      [[newer, "--replace"], /newer release/],
    ] as const) {
      expect(await command(["restore", ...args], env)).toEqual(refusal(reason))
    }
    expect(await lookInto(env, everyRow)).toEqual(later)
    expect(contentsOf(join(env.DATA_DIR, "uploads"))).toEqual(uploads)

    await restore(env, file, "--replace")
    expect(await lookInto(env, everyRow)).toEqual(earlier)
  },
)

test("an organisation moves to PostgreSQL in place, keeping its folder and its uploads", async () => {
  const embedded = await newStore("embedded")
  const org = await seed(embedded, orgWithHistory)
  const grown = { ...(await newStore("PostgreSQL")), ...embedded }
  await (await serve(grown)).stop()
  await restore(grown, await backUp(embedded))
  const zoe = org.staff[0].on(await serve(grown))
  expect(await ok(zoe.get(`/uploads/${org.uploadPath}`))).toBe(FILE_TEXT)
})

test("neither command harms what is not its own, or passes off nothing as a backup", async () => {
  const env = await newStore("PostgreSQL")
  await seed(env, (world) => world.person())
  const file = await backUp(env)
  expect(await command(["backup", file], env)).toEqual(refusal(/exists already/))

  const mistyped = join(scratchFolder(), "dtaa")
  expect(await command(["backup"], { DATA_DIR: mistyped })).toEqual(refusal(/There is no .* data/))
  expect(existsSync(mistyped)).toBe(false)

  const other = await newStore("PostgreSQL")
  await runSql(other.DATABASE_URL!, "CREATE TABLE invoices AS SELECT 1 AS id")
  expect(await command(["restore", file, "--replace"], other)).toEqual(refusal(/another program/))
})
