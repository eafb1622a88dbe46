import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { button, openTab, see } from "../support/steps"

test("check 10: a check-in made in airplane mode is synced with its time unchanged", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  await org.book(org.staff[0], { notes: "Black shirt. Use the side door on Prince Street." })
  await travel("2027-03-02T08:50:00Z")
  const phone = await open(org.staff[0])
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain("side door")

  await phone.context().setOffline(true)
  await see(phone, /^Offline$/)
  await openTab(phone, "Rota")
  await button(phone, /Gala dinner/).click()
  await see(phone, "Use the side door")
  await inspectFully(phone, "shift-detail")
  const tappedAt = new Date("2027-03-02T08:55:12.345Z")
  await phone.clock.setFixedTime(tappedAt)
  await button(phone, "Check in").click()
  await see(phone, "Checked in at 08:55")
  await see(phone, "Saved on this device")
  await inspectFully(phone, "checked-in-offline")
  expect(await world.db.booking.findMany()).toMatchObject([{ checkInAt: null }])

  await travel("2027-03-02T11:20:00Z")
  await phone.context().setOffline(false)
  await see(phone, "Your manager can see it")
  expect(await world.db.booking.findMany()).toMatchObject([{ checkInAt: tappedAt }])
})

for (const timezoneId of ["Europe/London", "Pacific/Honolulu", "Pacific/Kiritimati"]) {
  test(`the rota shows two organisations' shifts on their own days, on a phone in ${timezoneId}`, async ({
    world,
    open,
  }) => {
    const org = await world.org()
    const [ada] = org.staff
    const other = await world.org({ name: "Clifton Catering", staff: 0 })
    await ok(ada.post("/join", { joinCode: other.joinCode }))
    await ok(
      other.manager.patch(`/orgs/${other.id}/members/${ada.id}`, { jobRoles: [other.jobRoleId] }),
    )
    await org.book(ada)
    await org.book(ada, {
      title: "Early set-up",
      date: "2027-03-06",
      start: "06:00",
      end: "10:00",
    })
    await other.book(ada, {
      title: "Wedding bar",
      date: "2027-03-06",
      start: "19:00",
      end: "02:00",
    })
    await other.book(ada, {
      title: "Spring fair",
      date: "2027-04-01",
      start: "13:00",
      end: "18:00",
    })
    const phone = await open(ada, "/rota", { timezoneId })

    await button(phone, "Saturday 6 March 2027, 2 shifts").waitFor()
    const monday = await button(phone, "Monday 1 March 2027, today").boundingBox()
    const sunday = await button(phone, "Sunday 7 March 2027").boundingBox()
    expect(sunday!.y).toBe(monday!.y)
    expect(sunday!.x).toBeGreaterThan(monday!.x)
    await expect(button(phone, "Wednesday 31 March 2027")).toBeVisible()
    await see(phone, "Waiter at Clifton Catering")
    await see(phone, "19:00–02:00 next day")
    if (timezoneId === "Europe/London") await inspectFully(phone, "rota-calendar")

    await button(phone, "Next month").click()
    await expect(button(phone, "Thursday 1 April 2027, 1 shift")).toBeVisible()
    await openTab(phone, "List")
    for (const title of ["Gala dinner", "Wedding bar", "Spring fair"]) await see(phone, title)
    if (timezoneId === "Europe/London") await inspectFully(phone, "rota-list")
  })
}
