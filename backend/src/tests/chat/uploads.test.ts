import { randomBytes } from "node:crypto"
import { existsSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import sharp from "sharp"

import { MAX_FILE_BYTES } from "@core/rules/chat"

import { cleanImage } from "../../gateways/images.gateway"
import { DAY } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import {
  answerTo,
  conversationsOf,
  download,
  formWith,
  messageAlerts,
  messagesOf,
  say,
  team,
} from "./helpers"

const world = sharedWorld()
const onDisk = (path: string) => existsSync(join(world.ctx.files.folder, path))
const leftovers = () => readdirSync(join(world.ctx.files.folder, "incoming"))
const picture = () =>
  sharp(randomBytes(60 * 40 * 3), { raw: { width: 60, height: 40, channels: 3 } })

const member = async () => (await world.org({ staff: 0 })).manager

async function roundTrip(content: Buffer | string, name: string, type?: string) {
  const person = await member()
  const upload = await ok(person.post("/uploads", formWith(content, name, type)))
  return { upload, ...(await download(world, person, upload.path)) }
}

test("a file keeps its name and bytes, and the server's word on its size and kind", async () => {
  const { ada, bo, id } = await team(world)
  const bytes = randomBytes(3000)
  const name = 'График "смен" 勤務表 50%.pdf'
  const upload = await ok(ada.post("/uploads", formWith(bytes, name, "image/png")))
  expect(upload).toMatchObject({ name, sizeBytes: 3000, path: expect.stringMatching(/^\w{32}$/) })

  const claimed = { ...upload, kind: "image", name: "other", sizeBytes: 1 }
  expect((await say(ada, id, { attachment: claimed })).attachment).toEqual({
    ...upload,
    kind: "file",
  })
  const got = await download(world, bo, upload.path)
  expect(got.bytes.equals(bytes)).toBe(true)
  const [, encoded] = /^attachment;.*UTF-8''(.*)$/.exec(got.headers.get("content-disposition")!)!
  expect(decodeURIComponent(encoded!)).toBe(name)
})

test("a name field outranks the part's own name", async () => {
  const form = formWith("a", "%E5%8B%A4.txt")
  form.append("name", "勤.txt")
  expect((await ok((await member()).post("/uploads", form))).name).toBe("勤.txt")
})

test("only the uploader attaches it, and only current members fetch it", async () => {
  const { org, manager, ada, bo, cy, id, change } = await team(world)
  const attachment = await ok(ada.post("/uploads", formWith("Rota", "rota.txt")))
  const statuses = (...people: any[]) =>
    Promise.all(people.map(async (who) => (await download(world, who, attachment.path)).status))
  expect(await statuses(ada, bo)).toEqual([200, 404])
  expect((await answerTo(await bo.socket(), id, { attachment })).error.code).toBe("not_found")

  await say(ada, id, { attachment })
  const outsiders = [cy, await org.hire({ role: "manager" }), await world.person()]
  expect(await statuses(bo, manager, ...outsiders)).toEqual([200, 200, 404, 404, 404])
  expect((await answerTo(await bo.socket(), id, { attachment })).error.code).toBe("not_found")
  expect((await world.api.get(`/uploads/${attachment.path}`)).status).toBe(401)

  await change(ada, { active: false })
  await ok(manager.patch(`/conversations/${id}`, { remove: [bo.id] }))
  expect(await statuses(ada, bo)).toEqual([404, 404])
})

describe("images", () => {
  test.each(["jpeg", "png", "webp", "gif"] as const)(
    "a real %s is shown inline, untouched, whatever it is called",
    async (format) => {
      const sent = await picture().toFormat(format).toBuffer()
      const { upload, headers, bytes } = await roundTrip(sent, "page.html", "text/html")
      expect(upload).toMatchObject({ kind: "image", width: 60, height: 40 })
      expect(headers.get("content-type")).toBe(`image/${format}`)
      expect(headers.get("content-disposition")).toMatch(/^inline/)
      expect(bytes.equals(sent)).toBe(true)
    },
  )

  test.each(["jpeg", "png", "webp"] as const)(
    "a %s loses its place, and stays the right way up",
    async (format) => {
      const sent = await picture()
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 16/1" } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 51,27N</x:xmpmeta>')
        .toFormat(format)
        .toBuffer()
      expect((await sharp(sent).metadata()).exif).toBeDefined()
      const { upload, bytes } = await roundTrip(sent, `photo.${format}`)
      expect(upload).toMatchObject({
        kind: "image",
        width: 40,
        height: 60,
        sizeBytes: bytes.length,
      })
      const { exif, xmp } = await sharp(bytes).metadata()
      expect([exif, xmp]).toEqual([undefined, undefined])
    },
  )

  const plain = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: "teal" } })

  test("a small photo does not queue behind large ones, which are scaled as they lose their place", async () => {
    const large = await plain(6000, 4000)
      .withMetadata({ orientation: 6 })
      .jpeg({ optimiseCoding: false })
      .toBuffer()
    const small = await picture().jpeg().toBuffer()
    const folder = await world.ctx.files.incoming()
    const files = [large, large, large, small].map((bytes, index) => {
      writeFileSync(join(folder, `${index}`), bytes)
      return join(folder, `${index}`)
    })
    const done: unknown[] = []
    await Promise.all(files.map(async (file) => done.push(await cleanImage(file))))
    expect((await sharp(files[0]).metadata()).exif).toBeUndefined()
    files.forEach((file) => rmSync(file))
    // One queue would finish the small one last.
    expect(done.at(-1)).toEqual({ imageType: "image/jpeg", width: 3265, height: 4898 })
  })

  test("one that would take too much memory to decode is a download, or is refused if it has a place", async () => {
    const progressive = () =>
      plain(4200, 4200).jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    expect((await roundTrip(await progressive().toBuffer(), "plan.jpg")).upload.kind).toBe("file")
    const placed = await progressive()
      .withExif({ IFD3: { GPSLatitudeRef: "N" } })
      .toBuffer()
    expect((await (await member()).post("/uploads", formWith(placed, "plan.jpg"))).status).toBe(413)
    expect(leftovers()).toEqual([])
  })

  test("a video after a photo's pixels is dropped", async () => {
    const video = Buffer.from("\0\0\0\x18ftypmp42 xyz +51.4545-002.5879/")
    const sent = Buffer.concat([await picture().jpeg().toBuffer(), video])
    const { upload, bytes } = await roundTrip(sent, "motion.jpg")
    expect(upload.kind).toBe("image")
    expect(bytes.includes("+51.4545")).toBe(false)
  })

  test.each<[string, () => Promise<Buffer> | string]>([
    ["a page", () => "<!doctype html><p>Hello</p>"],
    ["an SVG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a page after a GIF's first bytes", () => "GIF89a<!doctype html><p>Hello</p>"],
    ["half a PNG", async () => (await picture().png().toBuffer()).subarray(0, 3000)],
    ["a TIFF", () => picture().tiff().toBuffer()],
  ])("%s named as an image is a download", async (_, make) => {
    const { upload, headers } = await roundTrip(await make(), "photo.png", "image/png")
    expect(upload.kind).toBe("file")
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/octet-stream",
      "content-disposition": expect.stringMatching(/^attachment;/),
      "x-content-type-options": "nosniff",
    })
  })
})

describe("refusals", () => {
  test("20 MB is taken, and anything more is refused and leaves nothing", async () => {
    const ada = await member()
    const send = (size: number) => ada.post("/uploads", formWith(Buffer.alloc(size), "big.bin"))
    expect((await send(MAX_FILE_BYTES)).body.sizeBytes).toBe(MAX_FILE_BYTES)
    for (const size of [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 1.5]) {
      expect(await send(size)).toMatchObject({
        status: 413,
        body: { error: { message: "A file can be at most 20 MB" } },
      })
    }
    expect(await world.db.upload.count({ where: { userId: ada.id } })).toBe(1)
    expect(leftovers()).toEqual([])
  })

  test("a stream of undeclared length is refused too", async () => {
    const ada = await member()
    const form = new Response(formWith(Buffer.alloc(MAX_FILE_BYTES * 1.5), "big.bin"))
    const reply = await fetch(`${world.url}/api/uploads`, {
      method: "POST",
      headers: { ...Object.fromEntries(form.headers), authorization: `Bearer ${ada.token}` },
      body: form.body,
      duplex: "half",
    })
    expect(reply.status).toBe(413)
    expect(leftovers()).toEqual([])
  })

  test("a form that is not one file is a 422", async () => {
    const ada = await member()
    const two = formWith("a", "a.txt")
    two.append("file", new Blob(["b"]), "b.txt")
    const cutOff = Buffer.from(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
    )
    const replies = [
      await ada.post("/uploads", {}),
      await ada.post("/uploads", new FormData()),
      await ada.post("/uploads", two),
      await ada.post("/uploads", formWith("", "empty.txt")),
      await ada.post("/uploads", cutOff, { "content-type": "multipart/form-data; boundary=x" }),
      await ada.post("/uploads", cutOff, { "content-type": "multipart/form-data" }),
    ]
    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(422))
    expect(leftovers()).toEqual([])
  })

  test.each(["..%2Fsecret", "incoming", "a%00b"])("the path %s finds nothing", async (path) => {
    expect((await (await world.person()).get(`/uploads/${path}`)).status).toBe(404)
  })
})

test("a repeat under one Idempotency-Key stores one file", async () => {
  const ada = await member()
  const send = (headers = {}) => ok(ada.post("/uploads", formWith("a", "a.txt"), headers))
  const first = await send({ "Idempotency-Key": "k" })
  expect(await send({ "Idempotency-Key": "k" })).toEqual(first)
  expect((await send()).path).not.toBe(first.path)
})

test("the sweep takes what was never attached within a day, and what a crash left", async () => {
  const { ada, id } = await team(world)
  const kept = await ok(ada.post("/uploads", formWith("a", "a.txt")))
  const dropped = await ok(ada.post("/uploads", formWith("b", "b.txt")))
  await say(ada, id, { attachment: kept })
  await world.runJobs("discarded-uploads")
  expect(onDisk(dropped.path)).toBe(true)
  world.clock.advance(DAY)
  await world.runJobs("discarded-uploads")
  expect([onDisk(kept.path), onDisk(dropped.path)]).toEqual([true, false])

  const stray = join(await world.ctx.files.incoming(), "stray")
  writeFileSync(stray, "half")
  await world.runJobs("cut-off-uploads")
  expect(leftovers()).toEqual(["stray"])
  utimesSync(stray, 0, 0)
  await world.runJobs("cut-off-uploads")
  expect(leftovers()).toEqual([])
})

test("a deleted account's words stay under Deleted user, and its name, files and alerts go", async () => {
  const { org, manager, ada, bo, id } = await team(world)
  const attachment = await ok(ada.post("/uploads", formWith("CV", "Ada's CV.pdf")))
  const line = await ok(ada.post(`/orgs/${org.id}/conversations/managers`))
  await say(ada, line.id, "Hello")
  await say(ada, id, "Goodbye")
  await say(ada, id, { attachment })
  await ok(ada.delete("/me", { confirm: "DELETE" }))

  const messages = await messagesOf(bo, id)
  expect(messages).toMatchObject([
    { senderName: "Deleted user", text: "Goodbye" },
    { senderName: "Deleted user", kind: "attachment", attachment: null },
  ])
  const seen = [
    messages,
    await conversationsOf(manager, org.id),
    await ok(manager.get("/notifications")),
  ]
  expect(JSON.stringify(seen)).not.toContain("Ada")
  expect(await messageAlerts(bo)).toEqual([])
  expect((await ok(bo.get(`/conversations/${id}`))).revision).toBe(1)
  expect((await download(world, bo, attachment.path)).status).toBe(404)
  await world.runJobs("discarded-uploads")
  expect(onDisk(attachment.path)).toBe(false)
})
