import { request } from "node:http"

import { MAX_FILE_BYTES } from "@core/rules/chat"

import { DAY } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { until } from "../support/until"
import { formWith, say, team } from "./helpers"

const world = sharedWorld({ env: { RATE_LIMIT_SCALE: "1" } })
const sendSmall = (who) => who.post("/uploads", formWith("a", "a.txt"))
const pendingCount = () => world.db.pendingUpload.count()

afterEach(() => void jest.restoreAllMocks())

/** Begins an upload of 20 MB that never finishes. `status` is set if it is answered. */
function begin({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=x",
    "content-length": MAX_FILE_BYTES,
  }
  const upload = { status: 0, cutOff: () => void sending.destroy() }
  const sending = request(`${world.url}/api/uploads`, { method: "POST", headers }, (reply) => {
    upload.status = reply.statusCode!
  })
  sending.on("error", () => {})
  sending.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab')
  return upload
}

async function beginMany(who, count: number) {
  const uploads = Array.from({ length: count }, () => begin(who))
  const refused = () => uploads.map(({ status }) => status).filter(Boolean)
  await until(async () => refused().length + (await pendingCount()) === count)
  async function cutOff() {
    uploads.forEach((upload) => upload.cutOff())
    await until(async () => (await pendingCount()) === 0)
  }
  return { refused: refused(), cutOff }
}

test("uploading needs an active membership", async () => {
  const { ada, change } = await team(world)
  await change(ada, { active: false })
  for (const who of [ada, await world.person()]) {
    expect(await sendSmall(who)).toMatchObject({
      status: 403,
      body: { error: { code: "not_active" } },
    })
  }
})

test("the daily allowance is 1 GB, and comes back", async () => {
  const { ada } = await team(world)
  const createdAt = world.clock.now()
  await world.db.upload.create({
    data: { path: "large", userId: ada.id, name: "a", sizeBytes: 1024 ** 3, createdAt },
  })
  expect((await sendSmall(ada)).body.error).toMatchObject({
    code: "upload_quota",
    retryAfterSeconds: 86_400,
  })
  world.clock.advance(DAY)
  expect((await sendSmall(ada)).status).toBe(200)
})

test("of 80 uploads of 20 MB at once, 51 fit in the allowance, and cutting them off frees it", async () => {
  const { ada, bo } = await team(world)
  jest.spyOn(world.ctx.files, "roomForUploads").mockResolvedValue(Infinity)
  const { refused, cutOff } = await beginMany(ada, 80)
  expect(refused).toEqual(Array(29).fill(429))
  await ok(sendSmall(bo))
  await cutOff()
  await ok(sendSmall(ada))
})

test("uploads stop while the database still has room, counting those under way", async () => {
  const { ada, bo, id } = await team(world)
  jest.spyOn(world.ctx.files, "roomForUploads").mockResolvedValue(2 * MAX_FILE_BYTES)
  const { refused, cutOff } = await beginMany(ada, 3)
  expect(refused).toEqual([503])
  expect((await sendSmall(bo)).body.error).toMatchObject({
    code: "disk_full",
    message: expect.stringMatching(/disk full/i),
  })
  await say(bo, id, "Text still goes")
  await cutOff()
  await ok(sendSmall(bo))
})
