import { randomBytes } from "node:crypto"

import sharp from "sharp"

import { say, team, textsOf } from "../../../backend/src/tests/chat/helpers"
import { ok } from "../../../backend/src/tests/support/http"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, field, openTab, press, see, tab } from "../support/steps"
import { attach, fillThread, thread, write } from "./steps"

test("a thread opens at its first unread message, and only what has been on screen is read", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  await fillThread(world, id, bo, 140, 20)
  const unread = async () => (await ok(ada.get(`/conversations/${id}`))).unread
  const page = await open(ada, `/messages/${id}`)
  const message = (text: string) => thread(page).getByText(text, { exact: true })

  await expect(message("New messages")).toBeInViewport()
  await expect(message("No. 21")).toBeInViewport()
  await expect.poll(unread).toBeLessThan(120)
  const left = await unread()
  expect(left).toBeGreaterThan(100)
  await inspect(page, "chat-unread")
  await press(page, /^\d+ new messages$/)
  await expect.poll(unread).toBeLessThan(left - 5)
  expect(await unread()).toBeGreaterThan(90)
  await press(page, "Go to the newest message")
  await expect(message("No. 140")).toBeInViewport()
  await expect.poll(unread).toBe(0)

  await say(bo, id, "At the bottom")
  await expect(message("At the bottom")).toBeInViewport()
  await expect.poll(unread).toBe(0)

  await page.mouse.move(195, 400)
  await page.mouse.wheel(0, -900)
  await expect(message("No. 138")).not.toBeInViewport()
  for (const number of [1, 2, 3, 4, 5]) await say(bo, id, `Late ${number}`)
  await expect(button(page, "5 new messages")).toBeVisible()
  expect(await unread()).toBe(5)
  await press(page, "5 new messages")
  await expect(message("New messages")).toBeInViewport()
  await expect(message("Late 5")).toBeInViewport()
  await expect.poll(unread).toBe(0)
})

test("a message with no acknowledgement is unconfirmed, marked on its row and tab, and settles", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  const page = await open(ada, "/profile")
  let losesReplies = false
  let cut = () => {}
  await page.routeWebSocket("**/api/socket", (socket) => {
    const server = socket.connectToServer()
    server.onMessage((frame) => losesReplies || socket.send(frame))
    cut = () => void socket.close()
  })
  await page.goto("/messages")
  await press(page, /^Bar team/)
  await write(page, "First")
  await expect(button(page, /^Options for your message/)).toBeVisible()

  losesReplies = true
  await write(page, "Running late")
  await expect.poll(() => textsOf(bo, id)).toEqual(["First", "Running late"])
  await page.clock.fastForward(15_000)
  await see(page, /^Not confirmed. It may have arrived/)
  await expect(button(page, "Discard")).toHaveCount(0)
  await inspect(page, "chat-unconfirmed")
  await press(page, "Back")
  await expect(button(page, /^Bar team, Not confirmed/)).toBeVisible()
  await expect(tab(page, "Messages")).toHaveAccessibleName(/has not gone/)
  await inspect(page, "chat-list-unconfirmed")

  losesReplies = false
  cut()
  await expect(button(page, /^Bar team, You: Running late/)).toBeVisible()
  await expect(tab(page, "Messages")).toHaveAccessibleName("Messages")
  expect(await textsOf(bo, id)).toEqual(["First", "Running late"])
})

test("a share shows on every tab, and tells the truth offline and without permission", async ({
  world,
  open,
}) => {
  const { ada, id } = await team(world)
  const page = await open(ada, "/messages", {
    permissions: ["geolocation"],
    geolocation: { latitude: 51.45, longitude: -2.58 },
  })
  const shares = () => world.db.liveShare.count({ where: { conversationId: id } })
  async function share() {
    await openTab(page, "Messages")
    for (const name of [/^Bar team/, "Attach", "Location", "Start sharing"]) await press(page, name)
    await see(page, /^Sharing your location until/)
    await press(page, "Back")
    await openTab(page, "Rota")
    await see(page, /^Sharing your location until/)
  }

  await share()
  await inspect(page, "chat-sharing-on-rota")
  await page.context().setOffline(true)
  await see(page, /^Your location is not updating/)
  await press(page, "Stop sharing")
  await see(page, /Others may see your last one/)
  await inspect(page, "chat-stopping")
  expect(await shares()).toBe(1)
  await page.context().setOffline(false)
  await expect(page.getByText(/Others may see your last one/)).toHaveCount(0)
  expect(await shares()).toBe(0)

  await share()
  await page.context().clearPermissions()
  await see(page, /^Your live location stopped/)
  await expect.poll(shares).toBe(0)
})

test("a long screenshot stays readable and zooms, and attachments survive Back and keep their order", async ({
  world,
  open,
}) => {
  const { ada, bo, id } = await team(world)
  const page = await open(ada, "/messages", { hasTouch: true })
  const tall = await sharp(randomBytes(9 * 100 * 3), {
    raw: { width: 9, height: 100, channels: 3 },
  })
    .resize(1080, 12_000, { kernel: "nearest" })
    .png({ compressionLevel: 1 })
    .toBuffer()
  await press(page, /^Bar team/)
  await attach(page, "Photo", "Rota.png", "image/png", tall)
  await expect(button(page, "Remove Rota.jpg")).toBeVisible()
  await attach(page, "File", "IMG_1.heic", "image/heic", randomBytes(2000))
  await see(page, /with its metadata/)
  await inspect(page, "chat-undecoded")
  await press(page, "Attach as a file")
  await press(page, "Back")
  await press(page, /^Bar team/)
  await expect(button(page, "Remove IMG_1.heic")).toBeVisible()
  await inspect(page, "chat-two-attached")

  let release = () => {}
  const held = new Promise<void>((done) => (release = done))
  await page.route("**/api/uploads", (route) => held.then(() => route.continue()))
  await press(page, "Send")
  await write(page, "See https://example.com/rota or ring 07700 900123")
  await see(page, "Waiting for the file above")
  await inspect(page, "chat-waiting")
  release()
  await expect(page.getByRole("link", { name: "07700 900123" })).toHaveAttribute(
    "href",
    "tel:07700900123",
  )
  await expect(page.getByRole("link", { name: "https://example.com/rota" })).toHaveAttribute(
    "rel",
    /noopener/,
  )
  await expect
    .poll(async () => (await ok(bo.get(`/conversations/${id}/messages`))).items)
    .toMatchObject([
      { attachment: { kind: "image", width: 1080, height: 12_000 } },
      { attachment: { kind: "file", name: "IMG_1.heic" } },
      { kind: "text" },
    ])
  await inspect(page, "chat-links")

  await press(page, "View photo Rota.jpg")
  const width = async () => (await page.getByRole("dialog").locator("img").boundingBox())?.width
  await expect.poll(width).toBe(390)
  await inspect(page, "chat-viewer")
  await press(page, "Zoom in")
  await expect.poll(width).toBe(780)

  const touchScreen = await page.context().newCDPSession(page)
  const fingers = (type: "touchStart" | "touchMove", apart: number) =>
    touchScreen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-1, 1].map((side) => ({ x: 195 + (side * apart) / 2, y: 400 })),
    })
  await fingers("touchStart", 80)
  for (const apart of [120, 160, 200, 240, 280]) await fingers("touchMove", apart)
  await expect.poll(width).toBeGreaterThan(1000)
})

test("a message is reported, hidden and removed, and a sender deletes their own", async ({
  world,
  open,
}) => {
  const { org, ada, bo, id } = await team(world)
  const nia = await org.hire({ name: "Nia", role: "manager", jobRoles: [] })
  await say(bo, id, "Something rude")
  const [adas, nias] = [await open(ada, `/messages/${id}`), await open(nia, "/messages")]
  async function choose(message: RegExp, choice: string, confirm: string) {
    for (const name of [message, choice, confirm]) await press(adas, name)
    await expect(adas.getByRole("dialog")).toHaveCount(0)
  }

  await press(adas, /^Options for the message from Bo/)
  await inspect(adas, "chat-message-menu")
  await press(adas, "Close")
  await choose(/from Bo/, "Report to the managers", "Report")
  await choose(/from Bo/, "Hide messages from Bo", "Hide")
  await expect(thread(adas).getByText("Message hidden")).toBeVisible()
  await choose(/^Options for the message from Bo/, "Show messages from Bo", "Show")
  await expect(thread(adas).getByText("Something rude")).toBeVisible()

  await press(nias, "Reported messages")
  await see(nias, "Something rude")
  await inspect(nias, "chat-reported")
  await press(nias, "Remove message")
  await press(nias, "Remove")
  await see(nias, "No reported messages")
  await expect(thread(adas).getByText("Message removed by a manager")).toBeVisible()

  await write(adas, "Wrong chat")
  await choose(/^Options for your message/, "Delete message", "Delete")
  await expect(thread(adas).getByText("Message deleted")).toBeVisible()
  expect(await textsOf(bo, id)).toEqual([null, null])
})

test("a manager takes over a conversation, and a member sees it and leaves", async ({
  world,
  open,
}) => {
  const { org, manager, ada, id } = await team(world)
  const nia = await org.hire({ name: "Nia", role: "manager", jobRoles: [] })
  const layla = await org.hire({ name: "ليلى" })
  await say(
    layla,
    (await ok(layla.post(`/orgs/${org.id}/conversations/managers`))).id,
    "10 minutes late",
  )
  const [adas, nias] = [await open(ada, `/messages/${id}`), await open(nia, "/messages")]
  await see(nias, "\u2068ليلى\u2069: 10 minutes late")
  await ok(nia.patch(`/orgs/${org.id}/members/${manager.id}`, { role: "staff" }))

  await expect(button(nias, "Conversations with no manager")).toBeVisible()
  await inspect(nias, "chat-list-manager")
  await press(nias, "Conversations with no manager")
  await press(nias, "Take over Bar team")
  await press(nias, "Take over")
  await expect(field(nias, "Message")).toBeVisible()
  await see(adas, /^Nia took over this conversation/)

  await press(adas, "Members")
  await adas.getByRole("switch", { name: "Mute" }).click()
  await expect(adas.getByRole("switch", { name: "Mute" })).toBeChecked()
  await inspect(adas, "chat-members-staff")
  await press(adas, "Leave conversation")
  await press(adas, "Leave")
  await expect(tab(adas, "Messages")).toBeVisible()
  expect((await ada.get(`/conversations/${id}`)).status).toBe(404)

  await press(nias, "Back")
  await press(nias, /^ليلى/)
  await ok(layla.post(`/orgs/${org.id}/leave`))
  await see(nias, /has left the organisation, and cannot read this/)
  await inspect(nias, "chat-absent")
})
