import { randomBytes } from "node:crypto"
import { readFileSync } from "node:fs"

import type { Page } from "@playwright/test"
import sharp from "sharp"

import { say, team } from "../../../backend/src/tests/chat/helpers"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, field } from "../support/steps"
import { attach, fillThread, thread, write } from "./steps"

const MB = 1024 * 1024
const BRISTOL = { latitude: 51.4545, longitude: -2.5879 }

/** The messages that match, from the top of the screen to the bottom. */
function readDown(page: Page, pattern: RegExp) {
  return thread(page)
    .getByText(pattern)
    .evaluateAll((texts) =>
      texts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((text) => text.textContent),
    )
}

/** A 12-megapixel JPEG with a sensor's grain, taken on its side, that says where it was taken. */
async function cameraPhoto() {
  const size = { width: 4000, height: 3000 }
  const noise = { type: "gaussian", mean: 128, sigma: 12 } as const
  const grain = await sharp({ create: { ...size, channels: 3, background: "grey", noise } })
    .raw()
    .toBuffer()
  return sharp(randomBytes(36), { raw: { width: 4, height: 3, channels: 3 } })
    .resize(size)
    .composite([{ input: grain, raw: { ...size, channels: 3 }, blend: "hard-light" }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 16/1" } })
    .jpeg({ quality: 94 })
    .toBuffer()
}

test("acceptance 11: a 5 MB photo uploads compressed and appears for other members", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  const photo = await cameraPhoto()
  expect(photo.length).toBeGreaterThan(5 * MB)
  const [adas, bos] = [await open(ada, `/messages/${id}`), await open(bo, `/messages/${id}`)]
  const addresses: string[] = []
  bos.on("request", (request) => addresses.push(request.url()))

  await attach(adas, "Photo", "Бар 写真.jpeg", "image/jpeg", photo)
  await expect(button(adas, "Remove Бар 写真.jpg")).toBeVisible()
  await field(adas, "Message").fill("The bar is set up")
  await inspect(adas, "chat-photo-chosen")
  const sending = adas.waitForRequest("**/api/uploads")
  await button(adas, "Send").click()

  await button(bos, "View photo Бар 写真.jpg").click()
  const picture = bos.getByRole("dialog").locator("img")
  await expect(picture).toHaveJSProperty("naturalWidth", 1536)
  await expect(picture).toHaveJSProperty("naturalHeight", 2048)
  await inspect(bos, "chat-photo-enlarged")
  const [saved] = await Promise.all([
    bos.waitForEvent("download"),
    button(bos, "Save or share").click(),
  ])
  await button(bos, "Close").click()
  await inspect(bos, "chat-photo-received")

  const sentBytes = Number(await (await sending).headerValue("content-length"))
  expect(sentBytes).toBeLessThan(photo.length / 4)
  expect((await sharp(await saved.path()).metadata()).exif).toBeUndefined()
  expect(addresses.join()).not.toContain(bo.token)
})

test("a file keeps its name and bytes, survives a failed upload, and is refused past 20 MB", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  const [adas, bos] = [await open(ada, `/messages/${id}`), await open(bo, `/messages/${id}`)]
  await attach(adas, "File", "film.mp4", "video/mp4", Buffer.alloc(20 * MB + 1))
  await expect(adas.getByText("A file can be at most 20 MB")).toBeVisible()

  const [name, bytes] = ["勤務表 جدول.pdf", randomBytes(50_000)]
  await adas.route("**/api/uploads", (route) => route.fulfill({ status: 502 }), { times: 1 })
  await attach(adas, "File", name, "application/pdf", bytes)
  await button(adas, "Send").click()
  await expect(thread(adas).getByText(/^Not sent/)).toBeVisible()
  await button(adas, "Attach").click()
  await inspect(adas, "chat-upload-failed")
  await button(adas, "Retry").click()

  const [saved] = await Promise.all([
    bos.waitForEvent("download"),
    button(bos, `Open ${name}, 49 KB`).click(),
  ])
  expect(saved.suggestedFilename()).toBe(name)
  expect(readFileSync(await saved.path()).equals(bytes)).toBe(true)
  expect(await world.db.upload.count()).toBe(1)
})

test("the camera takes a photo", async ({ world, open }) => {
  const { ada, id } = await team(world)
  const page = await open(ada, `/messages/${id}`, { permissions: ["camera"] })
  await button(page, "Attach").click()
  await button(page, "Camera").click()
  await expect(button(page, "Take photo")).toBeEnabled()
  await inspect(page, "chat-camera")
  await button(page, "Take photo").click()
  await button(page, "Send").click()
  await expect(button(page, "View photo Photo.jpg")).toBeVisible()
})

test("after a drop, what was missed arrives once and in order, and the draft is kept", async ({
  world,
  open,
}) => {
  const { manager, ada, bo, id } = await team(world)
  await say(manager, id, "No. 1")
  const page = await open(ada, `/messages/${id}`)
  await expect(thread(page).getByText("No. 1")).toBeVisible()

  await page.context().setOffline(true)
  await field(page, "Message").fill("No. 5")
  await expect(page.getByText("Sending needs a connection. Your draft is kept.")).toBeVisible()
  await expect(button(page, "Send")).toBeDisabled()
  await inspect(page, "chat-offline")
  for (const text of ["No. 2", "No. 3"]) await say(bo, id, text)
  await page.context().setOffline(false)
  await expect(thread(page).getByText("No. 3")).toBeVisible()

  await world.restart()
  await say(bo, id, "No. 4")
  await button(page, "Send").click()
  await expect(page.getByText("Sending…")).toBeHidden()
  await expect.poll(() => readDown(page, /^No\./)).toEqual([1, 2, 3, 4, 5].map((n) => `No. ${n}`))
  expect(await world.db.message.count()).toBe(5)
})

test("a live location moves for its viewer, and expires for both", async ({
  world,
  open,
  travel,
}) => {
  const { ada, bo, id } = await team(world)
  const adas = await open(ada, `/messages/${id}`, { permissions: [] })
  const bos = await open(bo, `/messages/${id}`)
  await button(adas, "Attach").click()
  await button(adas, "Location").click()
  await button(adas, "Start sharing").click()
  await expect(adas.getByText("Location access is off")).toBeVisible()
  await inspect(adas, "chat-location-off")

  await adas.context().grantPermissions(["geolocation"])
  await adas.context().setGeolocation(BRISTOL)
  await button(adas, "Start sharing").click()
  await expect(adas.getByRole("main").getByText(/^Sharing your location until/)).toBeVisible()
  await expect(bos.getByText("51.45450, -2.58790")).toBeVisible()
  await adas.context().setGeolocation({ ...BRISTOL, latitude: 51.46 })
  await expect(bos.getByText("51.46000, -2.58790")).toBeVisible()
  await inspect(adas, "chat-location-sharing")

  await travel(15 * 60_000)
  for (const page of [adas, bos])
    await expect(thread(page).getByText("Live location ended")).toBeVisible()
  await expect(adas.getByText(/^Sharing your location/)).toHaveCount(0)
  await world.runJobs("expired-shares")
  expect(await world.db.liveShare.count()).toBe(0)
})

test("a manager starts a conversation, and its member reads it from the list", async ({
  world,
  open,
}) => {
  const { org, manager, bo, cy, id } = await team(world)
  await org.hire({ name: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff" })
  await say(bo, id, "Who has the key to the cellar?")
  const [managers, cys] = [await open(manager, "/messages"), await open(cy, "/messages")]
  await expect(cys.getByText("No conversations yet")).toBeVisible()
  await inspect(cys, "chat-list-empty")

  await button(managers, "New conversation").click()
  await managers
    .getByRole("textbox", { name: "Title" })
    .fill("Saturday's wedding at the Old Customs House")
  await button(managers, "Select all").click()
  await expect(button(managers, "Start conversation (4)")).toBeVisible()
  await inspect(managers, "chat-new")
  await button(managers, "Start conversation (4)").click()
  await write(managers, `Black shirts, please.\nThe plan: https://example.com/${"x".repeat(60)}`)
  await write(managers, "الاجتماع الساعة السادسة 🙂")

  const row = button(cys, /^Saturday's wedding.*2 unread/)
  await expect(row).toBeVisible()
  await inspect(cys, "chat-list")
  await row.click()
  const arabic = thread(cys).getByText("الاجتماع")
  await expect(arabic).toHaveCSS("direction", "rtl")
  await write(cys, "<b>See you there</b>")
  await expect(thread(managers).getByText("<b>See you there</b>")).toBeVisible()
  await field(cys, "Message").fill(
    "A draft that is long enough to need more than one line of the field, or even three",
  )
  await inspect(cys, "chat-thread")
  await button(cys, "Back").click()
  await expect(button(cys, /^Saturday's wedding at the Old Customs House, You:/)).toBeVisible()

  await button(managers, "Members").click()
  await expect(button(managers, "Remove Cy")).toBeVisible()
  await inspect(managers, "chat-members")
})

test("a thread of 10,000 pages back, draws a window of it, and holds still for a new message", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  await fillThread(world, id, bo, 10_000, 10_000)
  const page = await open(ada, `/messages/${id}`)
  await expect(thread(page).getByText("No. 10000")).toBeInViewport()

  const numbers = async () => (await readDown(page, /^No\./)).map((text) => Number(text!.slice(4)))
  await page.mouse.move(195, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -2500)
    expect((await numbers())[0]).toBeLessThan(9700)
  }).toPass({ intervals: [100] })
  const drawn = (await numbers()).filter((number) => number < 9950)
  expect(drawn).toEqual(drawn.map((_, index) => drawn[0]! + index))
  expect(drawn.length).toBeLessThan(200)

  const inTheMiddle = () =>
    page.evaluate(
      () => document.elementFromPoint(50, 400)?.closest("[tabindex] > * > *")?.textContent,
    )
  await page.waitForTimeout(1000)
  const reading = await inTheMiddle()
  await say(bo, id, "New")
  await expect(thread(page).getByText("New", { exact: true })).toBeAttached()
  expect([reading, await inTheMiddle()]).toEqual([
    expect.stringMatching(/^No\. \d+\d\d:\d\d$/),
    reading,
  ])
})
