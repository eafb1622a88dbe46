import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { gzipSync } from "node:zlib"

import { sharedWorld } from "../support/suite"

const SCRIPT = `/_expo/static/js/web/index-${"0a".repeat(16)}.js`
const WEB_DIR = mkdtempSync(join(tmpdir(), "web-"))
const files = {
  "app/index.html": "the app",
  "console/index.html": "the console",
  [`app${SCRIPT}`]: "the script",
  [`app${SCRIPT}.gz`]: gzipSync("the script"),
  "outside.txt": "private",
}
for (const [name, content] of Object.entries(files)) {
  mkdirSync(dirname(join(WEB_DIR, name)), { recursive: true })
  writeFileSync(join(WEB_DIR, name), content)
}
afterAll(() => rmSync(WEB_DIR, { recursive: true }))

const world = sharedWorld({ env: { WEB_DIR } })
const get = (path: string, headers = {}) => fetch(world.url + path, { headers })

test.each([
  ["/", "the app"],
  ["/shifts/123?tab=a.b", "the app"],
  ["/console", "the console"],
  ["/console/", "the console"],
  ["/console/payroll?from=2027-03-01", "the console"],
])("%s serves %s, to be checked again on each visit", async (path, page) => {
  const response = await get(path)
  expect(await response.text()).toBe(page)
  expect(response.headers.get("cache-control")).toBe("no-cache")
})

test("a script is sent compressed to those who take that, and is cached for good", async () => {
  const response = await get(SCRIPT)
  expect(await response.text()).toBe("the script")
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": "gzip",
    "content-type": expect.stringContaining("javascript"),
    "cache-control": "public, max-age=31536000, immutable",
    vary: "Accept-Encoding",
  })
  const plain = await get(SCRIPT, { "accept-encoding": "identity" })
  expect(plain.headers.get("content-encoding")).toBeNull()
})

test.each([
  "/gone.js",
  "/console/gone.js",
  "/..%2foutside.txt",
  "/%E0%A4%A.js",
  "/a%00.js",
  "/api/x",
])("%s is refused, and never answered with a page", async (path) => {
  const response = await get(path)
  expect([400, 403, 404]).toContain(response.status)
  expect(await response.text()).not.toMatch(/the app|the console|private|node_modules/)
})

test("pages may run only our own scripts, and may not be framed", async () => {
  const { headers } = await get("/")
  const policy = headers.get("content-security-policy")!.split(";")
  expect(policy).toEqual(expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]))
  expect(policy).not.toContain("upgrade-insecure-requests")
  expect(headers.get("x-content-type-options")).toBe("nosniff")
})

test("the log holds no address, code, token or search", async () => {
  const email = "private.person@example.com"
  await world.api.post("/auth/code", { email })
  const code = world.mail.codeFor(email)
  const { body } = await world.api.post("/auth/verify", { email, code })
  await world.withToken(body.token).get("/notifications?cursor=sought-after")
  const log = JSON.stringify(world.logs)
  expect(log).toContain("/auth/verify")
  for (const secret of [email, code, body.token, "sought-after"]) expect(log).not.toContain(secret)
})
