import type { Page } from "@playwright/test"

import { expect, test } from "./support/fixtures"
import { button, field, openTab, press, see } from "./support/steps"

const UNCONFIRMED = /may or may not have gone through/

/** Lets the next `times` matching writes reach the server, and cuts each one's reply. */
async function cutReplies(page: Page, path: RegExp, times: number) {
  let left = times
  await page.route(path, async (route) => {
    if (route.request().method() === "GET" || left === 0) return route.fallback()
    await route.fetch()
    left -= 1
    await route.abort("connectionreset")
  })
  return () => expect.poll(() => left).toBeLessThan(times)
}

async function expectNoAlarm(page: Page) {
  await expect(page.getByText(/cannot be reached|^Offline$/).filter({ visible: true })).toHaveCount(
    0,
  )
}

// The app asks once more by itself, so a second cut is what leaves a write unconfirmed.
for (const cuts of [1, 2]) {
  test(`the main path, with each write's reply cut ${cuts} time(s), matches the server`, async ({
    world,
    open,
    travel,
  }) => {
    const org = await world.org({ staff: ["Sam Sample"] })
    const [staff, manager] = [await open(org.staff[0]), await open(org.manager, "/shifts")]
    const statuses = async () => (await world.db.timesheet.findMany()).map(({ status }) => status)

    await test.step("save a shift, and again from the kept form after a reload", async () => {
      await press(manager, "New shift")
      await field(manager, "Title").fill("Gala dinner")
      await field(manager, "Venue address").fill("1 Quay Street, Bristol")
      await field(manager, "Date").fill("2027-03-02")
      await field(manager, "Start").fill("09:00")
      await field(manager, "End").fill("17:00")
      const wasCut = await cutReplies(manager, /\/orgs\/[^/]+\/shifts$/, cuts)
      await press(manager, "Save and choose staff")
      await wasCut()
      await see(manager, cuts === 2 ? UNCONFIRMED : /1 person in Waiter|may or may not/)
      if (await manager.getByText(UNCONFIRMED).isVisible()) {
        await manager.reload()
        await see(manager, "it may have gone through")
        await press(manager, "Save and choose staff")
      }
      await see(manager, "1 person in Waiter")
      expect(await world.db.shift.count()).toBe(1)
    })

    await test.step("send the offer", async () => {
      const wasCut = await cutReplies(manager, /\/shifts\/[^/]+\/offers$/, cuts)
      await press(manager, "Send offer")
      await wasCut()
      await see(staff, "1 place left")
      expect(await world.db.notification.count({ where: { type: "offer" } })).toBe(1)
    })

    await test.step("accept", async () => {
      const wasCut = await cutReplies(staff, /\/accept$/, cuts)
      await press(staff, /^Accept/)
      await wasCut()
      await see(staff, "You're booked on Gala dinner, Tue 2 Mar")
      await expectNoAlarm(staff)
      expect(await world.db.booking.count()).toBe(1)
    })

    await test.step("check in", async () => {
      await travel("2027-03-02T08:55:00Z")
      await staff.goto(`/shift/${(await world.db.shift.findFirstOrThrow()).id}`)
      const wasCut = await cutReplies(staff, /\/check-in$/, cuts)
      await press(staff, "Check in")
      await wasCut()
      await see(staff, "Your manager can see it")
      expect((await world.db.booking.findFirstOrThrow()).checkInAt?.toISOString()).toMatch("T08:55")
    })

    await test.step("submit, recall, and submit the same hours", async () => {
      await travel("2027-03-02T17:10:00Z")
      await press(staff, "Submit timesheet")
      await field(staff, "Unpaid break").fill("30")
      const submitWasCut = await cutReplies(staff, /\/timesheet$/, cuts)
      await press(staff, "Submit")
      await submitWasCut()
      await expect(button(staff, "Recall")).toBeEnabled()
      expect(await statuses()).toEqual(["submitted"])

      const recallWasCut = await cutReplies(staff, /\/recall$/, cuts)
      await press(staff, "Recall")
      await recallWasCut()
      await expect(field(staff, "Unpaid break")).toHaveValue("30")
      expect(await statuses()).toEqual(["draft"])

      await staff.unroute(/\/timesheet$/)
      await press(staff, "Submit")
      await expect(button(staff, "Recall")).toBeEnabled()
      await expectNoAlarm(staff)
      expect(await statuses()).toEqual(["submitted"])
    })

    await test.step("approve", async () => {
      await manager.goto("/today")
      await openTab(manager, "Timesheets")
      const wasCut = await cutReplies(manager, /\/approve$/, cuts)
      await press(manager, /^Approve(?! all)/)
      await wasCut()
      await see(manager, "Nothing to review")
      await expectNoAlarm(manager)
      await see(staff, "Approved by Morgan Manager")
      expect(await statuses()).toEqual(["approved"])
    })
  })
}
