import { execFile } from "node:child_process"
import { existsSync } from "node:fs"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { promisify } from "node:util"

import { PACKAGE_ROOT } from "../../backend/src/paths"
import { DAY } from "../../backend/src/tests/support/fakes"
import { httpClient, ok } from "../../backend/src/tests/support/http"
import { startInbox } from "../../backend/src/tests/support/inbox"
import { afterTest, scratchFolder } from "../../backend/src/tests/support/scratch"
import { name, version } from "../../package.json"
import { command, serve } from "../faults/support/program"
import { seed } from "../faults/support/stores"

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
)

/** Installs as an operator would: outside the checkout, and without the checkout's npm settings. */
async function install(source: string, global: boolean) {
  const prefix = scratchFolder()
  const fromCheckout = /^npm_config_(ignore_scripts|local_prefix|loglevel|omit_lockfile)/
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([key]) => !fromCheckout.test(key)),
  )
  const args = ["install", `--global=${global}`, "--prefix", prefix, "--loglevel=error", source]
  await promisify(execFile)("npm", args, { cwd: prefix, env, maxBuffer: 2 ** 26 })
  const packages = join(prefix, global ? `lib/node_modules/${name}/node_modules` : "node_modules")
  const has = (dependency: string) => existsSync(join(packages, dependency))
  expect(["express", "prisma", "expo"].filter(has)).toEqual(["express"])
  return join(prefix, global ? "bin" : "node_modules/.bin", name)
}

async function expectPage(url: string, path: string) {
  const html = await (await fetch(url + path)).text()
  const scripts = [...html.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => source)
  expect(scripts).not.toEqual([])
  for (const source of scripts) {
    const response = await fetch(new URL(source, url + path))
    expect(response.headers.get("content-type")).toContain("javascript")
    expect((await response.text()).length).toBeGreaterThan(0)
  }
}

const GIT_URL = `git+${pathToFileURL(PACKAGE_ROOT)}`
const SOURCES: [string, string, boolean][] = [
  ["the package file", join(PACKAGE_ROOT, `${name}-${version}.tgz`), true],
  ["a git URL, at the last commit", GIT_URL, false],
]
// On request only: npm races with itself here (see scripts/prepare.mjs), and it is a third build.
if (process.env.TEST_GLOBAL_GIT) SOURCES.push(["a git URL, with --global", GIT_URL, true])

test.each(SOURCES)(
  "installed from %s, it serves its pages and takes a shift from offer to approved hours",
  async (_, source, global) => {
    const program = await install(source, global)
    const inbox = await startInbox()
    afterTest(inbox.stop)
    // The installed server runs on the real clock, so the ended shift is booked beforehand.
    const env = { DATA_DIR: scratchFolder() }
    const { org, worked } = await seed(
      env,
      async (world) => {
        const made = await world.org()
        return { org: made, worked: await made.book(made.staff[0]) }
      },
      3,
    )
    const server = await serve({ ...env, SMTP_URL: inbox.url }, { program })
    for (const path of ["/", "/console", "/api/docs/"]) await expectPage(server.url, path)

    async function signIn(email: string) {
      await ok(server.api.post("/auth/code", { email }))
      const code = await inbox.nextCode(email)
      const { token } = await ok(server.api.post("/auth/verify", { email, code }))
      return httpClient(() => server.url, token)
    }
    const [manager, ada] = [await signIn(org.manager.email), await signIn(org.staff[0].email)]

    const { title, address, start, end, jobRoleId, places, mode } = worked.shift
    const date = new Date(Date.now() + 3 * DAY).toISOString().slice(0, 10)
    const fields = { title, address, date, start, end, jobRoleId, places, mode }
    const shift = await ok(manager.post(`/orgs/${org.id}/shifts`, fields))
    const [offer] = (await ok(manager.post(`/shifts/${shift.id}/offers`))).items
    expect(await ok(ada.post(`/offers/${offer.id}/accept`))).toMatchObject({ status: "accepted" })

    const hours = { start: worked.shift.startsAt, end: worked.shift.endsAt, breakMin: 30 }
    const sheet = await ok(ada.post(`/bookings/${worked.bookingId}/timesheet`, hours))
    expect(await ok(manager.post(`/timesheets/${sheet.id}/approve`, sheet))).toMatchObject({
      status: "approved",
      paidMinutes: 450,
    })

    const form = new FormData()
    form.set("file", new Blob([ONE_PIXEL_PNG]), "dot.png")
    expect(await ok(ada.post("/uploads", form))).toMatchObject({ kind: "image", width: 1 })
    expect(await command(["backup"], env, program)).toMatchObject({ code: 0 })
    expect(await server.stop()).toBe(0)

    const fresh = await serve({}, { program })
    await ok(fresh.api.get("/health"))
  },
  1_500_000,
)
