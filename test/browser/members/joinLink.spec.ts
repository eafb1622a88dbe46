import type { Locator } from "@playwright/test"
import jsQR from "jsqr"
import sharp from "sharp"

import { ok } from "../../../backend/src/tests/support/http"
import { screenshot } from "../support/checks"
import { DESK, expect, test } from "../support/fixtures"
import { button, codeField, field, openTab, press, see, sendCodeTo } from "../support/steps"
import { inspectOnce, PHONES } from "./phones"

async function scan(code: Locator) {
  const image = sharp(await code.screenshot()).ensureAlpha()
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}

for (const viewport of PHONES) {
  test(`a scanned QR code carries the join code through sign-in, at ${viewport.width}`, async ({
    world,
    open,
    inbox,
    travel,
  }) => {
    const org = await world.org({ name: "Sample Events", staff: 0 })
    const manager = await open(org.manager, "/team", { viewport, deviceScaleFactor: 2 })
    await press(manager, "Join link and QR code")
    const link = (await scan(manager.getByRole("img", { name: "QR code of the join link" })))!
    expect(link).toBe(`${world.url}/join/${org.joinCode}`)
    await press(manager, "Close")

    const page = await open(null, link, { viewport })
    await sendCodeTo(page, "ada@example.com")
    await expect(codeField(page)).toBeVisible()
    await page.reload()
    await codeField(page).fill(await inbox.nextCode("ada@example.com"))
    await see(page, "You are joining")
    await press(page, "Back")
    await field(page, "Join code").fill(link)
    await press(page, "Continue")
    await see(page, "You are joining")
    await press(page, "Back")
    await expect(field(page, "Join code")).toHaveValue(link)
    await press(page, "Continue")

    await field(page, "Your name").fill("\u200b")
    await field(page, "Phone").fill("07700 900123")
    await press(page, "Join")
    await see(page, "Enter your name")
    await field(page, "Your name").fill("Dr. Ada Sample")
    await press(page, "Join")
    await see(page, "Hello, Ada")
    await press(manager, /^Dr. Ada Sample/)
    await see(manager, "07700 900123")

    await page.goto(link)
    await see(page, "You are already a member of")
    await inspectOnce(page, "join-already")
    await press(page, "Open Sample Events")

    // Hours that are still due keep the organisation in her app, so that rejoining is a return.
    const { id } = await world.db.user.findUniqueOrThrow({ where: { email: "ada@example.com" } })
    const ada = await world.device({ id, name: "Ada", email: "ada@example.com" })
    await ok(org.manager.patch(`/orgs/${org.id}/members/${id}`, { jobRoles: [org.jobRoleId] }))
    await travel((await org.book(ada)).shift.endsAt)
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { archived: true }))
    await see(page, /Sample Events no longer uses your job role/)
    await openTab(page, "Profile")
    await press(page, "Leave organisation")
    await press(page, "Leave")
    await press(page, "Join another organisation")
    await field(page, "Join code").fill(org.joinCode)
    await press(page, "Continue")
    await press(page, "Join")
    await expect(page.getByRole("status").filter({ hasText: "Welcome back" })).toContainText(
      "You have no job role yet",
    )

    await ok(org.manager.post(`/orgs/${org.id}/join-code`))
    await page.goto(link)
    await see(page, /It may have been replaced/)
  })
}

test.describe("on a server with the default settings", () => {
  test.use({ settings: { NEW_ORGANISATIONS: "managers" } })

  test("the manager prints a poster, and a stranger is told how to join", async ({
    world,
    open,
  }) => {
    const org = await world.org({ name: "Sample Events", staff: 0 })
    const page = await open(org.manager, "/console/organisation", { viewport: DESK })
    await expect(button(page, "Print a poster")).toBeVisible()
    await screenshot(page, "console-organisation")
    await page.emulateMedia({ media: "print" })
    await expect(page.getByRole("navigation")).toBeHidden()
    await screenshot(page, "poster")
    expect(await scan(page.getByRole("img", { name: "QR code on the poster" }))).toBe(
      `${world.url}/join/${org.joinCode}`,
    )

    const stranger = await open(await world.person(), "/console", { viewport: DESK })
    await see(stranger, /only an existing manager can create an organisation/)
    await press(stranger, "Enter a join code")
    await see(stranger, "Join your team")
    await expect(stranger.getByText("Setting up an organisation?")).toHaveCount(0)
  })
})
