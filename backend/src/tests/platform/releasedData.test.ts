import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { extract } from "tar"

import { restore } from "../../backup/restore"
import { PACKAGE_ROOT } from "../../paths"
import { AWKWARD_TEXT, FILE_TEXT } from "../support/history"
import { ok } from "../support/http"
import { afterTest, scratchFolder } from "../support/scratch"
import { startWorld } from "../support/world"

const FIXTURES = join(PACKAGE_ROOT, "test", "fixtures")
/** By table, the models whose name differs from it. */
const RENAMED_MODELS: Record<string, string> = { CodeLedger: "CodeAttempts" }
/** By table, columns that held only the server's own working state. Mail now counts tries per person. */
const DROPPED_COLUMNS: Record<string, string[]> = { Notification: ["emailTries"] }
const names = readdirSync(FIXTURES).filter((name) => name.endsWith(".tar.br"))

describe.each(names)("what %s holds", (name) => {
  test.each(["data folder", "backup"])("opens whole from its %s", async (source) => {
    const cwd = scratchFolder()
    await extract({ file: join(FIXTURES, name), cwd })
    const sample = JSON.parse(readFileSync(join(cwd, "sample.json"), "utf8"))
    const env = { DATA_DIR: join(cwd, source === "backup" ? "restored" : "data") }
    if (source === "backup") await restore(env, join(cwd, "backup.tar.gz"), false)
    const world = await startWorld({ env, onDisk: true, now: sample.now })
    afterTest(world.close)

    // Later columns may be added to a row. Reading through Prisma also finds any that are missing.
    for (const [table, rows] of Object.entries<string[]>(sample.rows)) {
      const stored = await world.db.$queryRawUnsafe<any[]>(
        `SELECT to_jsonb(t.*) AS row FROM "${table}" t`,
      )
      const before = rows.map((text) => {
        const row = JSON.parse(text)
        for (const column of DROPPED_COLUMNS[table] ?? []) delete row[column]
        return { row: expect.objectContaining(row) }
      })
      expect(stored).toEqual(expect.arrayContaining(before))
      const modelName = RENAMED_MODELS[table] ?? table
      const model = (world.db as any)[modelName[0].toLowerCase() + modelName.slice(1)]
      expect(await model.findMany()).toHaveLength(rows.length)
    }

    for (const [path, file] of Object.entries(sample.frozenFiles ?? {})) {
      expect(await ok(world.withToken(sample.managerToken).get(path))).toBe(file)
    }

    const zoe = world.withToken(sample.token)
    expect((await ok(zoe.get(`/orgs/${sample.orgId}/timesheets`))).items).toMatchObject([
      { status: "approved", paidMinutes: 450, drivingMin: 20, pay: 9375 },
    ])
    const messages = await ok(zoe.get(`/conversations/${sample.conversationId}/messages?after=0`))
    expect(messages.items[0].text).toBe(AWKWARD_TEXT)
    expect(await ok(zoe.get(`/uploads/${sample.uploadPath}`))).toBe(FILE_TEXT)
    const [offer] = (await ok(zoe.get(`/orgs/${sample.orgId}/offers`))).items
    expect(await ok(zoe.post(`/offers/${offer.id}/accept`))).toMatchObject({ status: "accepted" })
  })
})
