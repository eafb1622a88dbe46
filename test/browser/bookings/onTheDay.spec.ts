import { DAY } from "../../../backend/src/tests/support/fakes"
import { ok } from "../../../backend/src/tests/support/http"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, field, press, see } from "../support/steps"

test("a check-in follows its shift: dropped or cleared by a move, and passed on after a take-off", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Sam Sample"] })
  const [sam] = org.staff
  const { shift } = await org.book(sam)
  const edit = (changes) => ok(org.manager.patch(`/shifts/${shift.id}`, changes))
  await travel("2027-03-02T08:50:00Z")
  const phone = await open(sam, `/shift/${shift.id}`)
  const checkInOffline = async (meanwhile) => {
    await expect(button(phone, "Check in")).toBeVisible()
    await phone.context().setOffline(true)
    await press(phone, "Check in")
    await see(phone, "Saved on this device")
    await meanwhile()
    await phone.context().setOffline(false)
  }

  await press(phone, "Check in")
  await see(phone, "Your manager can see it")
  await edit({ start: "22:00", end: "23:00" })
  await see(phone, "Check-in opens")
  await expect(phone.getByText(/^Checked in/)).toHaveCount(0)

  await edit({ start: "09:00", end: "17:00" })
  await checkInOffline(() => edit({ date: "2027-03-09" }))
  await see(phone, "Your check-in was for the old time")
  await expect(button(phone, "Decline shift")).toBeVisible()
  await inspect(phone, "check-in-dropped")

  await travel("2027-03-09T08:50:00Z")
  await checkInOffline(() =>
    ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: sam.id })),
  )
  await see(phone, "your managers know that you came")
  const manager = await open(org.manager, "/alerts")
  await see(manager, /Sam Sample checked in at 08:5\d .* no longer booked/)
})

test("a wrong clock is pointed out, changes no button, and is shown to the manager", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Sam Sample"] })
  const [sam] = org.staff
  const { shift } = await org.book(sam)
  await org.offer({ title: "Breakfast", date: "2027-03-03" })
  await travel("2027-03-02T08:50:00Z")
  const phone = await open(sam)
  const skew = (days) => phone.clock.setSystemTime(world.clock.now().getTime() + days * DAY)

  await skew(2)
  await phone.reload()
  await see(phone, "This device's clock is 2 days fast")
  await expect(button(phone, /^Accept: Breakfast/)).toBeEnabled()
  await inspect(phone, "wrong-clock")

  await skew(-2)
  await phone.goto(`/shift/${shift.id}`)
  await see(phone, "This device's clock is 2 days slow")
  await press(phone, "Check in")
  await see(phone, "Your manager can see it")
  expect((await world.db.booking.findFirstOrThrow()).checkInAt?.toISOString()).toMatch("02-28T08:5")
  await see(await open(org.manager, `/shifts/${shift.id}`), "clock was 2 days slow")
})

test("I can't make it heads the manager's Today, and the booking stands until it is released", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Sam Sample"] })
  const [sam] = org.staff
  const { shift } = await org.book(sam)
  await travel("2027-03-01T20:00:00Z")
  const [phone, manager] = [await open(sam, `/shift/${shift.id}`), await open(org.manager)]
  const report = async (reason) => {
    await press(phone, "I can't make it")
    await field(phone, "Reason").fill(reason)
    await press(phone, "Tell my managers")
    await see(manager, reason)
  }

  await report("No bus")
  await press(phone, "I can come after all")
  await expect(manager.getByText("No bus")).toHaveCount(0)
  await report("Off sick")
  await see(phone, "You are still booked")
  await inspect(phone, "cannot-attend")
  await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: sam.id }))
  await see(phone, "A manager took you off this shift.")
})
