import { ok } from "../../../backend/src/tests/support/http"
import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, openTab, press, see } from "../support/steps"

test("an offer that fills says so in its place, and the next one stays where it was", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const top = await org.offer()
  await org.offer({ title: "Early set-up", date: "2027-03-03", start: "05:00", end: "08:00" })
  const phone = await open(ada)
  const next = button(phone, /^Accept: Early/)
  await next.click({ trial: true })
  const finger = (await button(phone, /^Accept: Gala/).boundingBox())!
  const before = await next.boundingBox()

  await ok(bo.post(`/offers/${top.offerId(bo)}/accept`))
  await see(phone, "Every place has been taken")
  expect(await next.boundingBox()).toEqual(before)
  await phone.mouse.click(finger.x + 20, finger.y + 20)
  await inspect(phone, "offer-closed-in-place")
  expect(await world.db.booking.count({ where: { userId: ada.id } })).toBe(0)

  await openTab(phone, "Rota")
  await openTab(phone, "Offers")
  await expect(phone.getByText("Every place has been taken")).toHaveCount(0)

  await next.click()
  const toast = phone.getByText("You're booked on Early set-up, Wed 3 Mar")
  await expect(toast).toBeVisible()
  const scroller = (await phone.getByRole("main").locator("[tabindex='0']").first().boundingBox())!
  expect((await toast.boundingBox())!.y).toBeGreaterThan(scroller.y + scroller.height)
})

test("a card that a new offer has just pushed down takes no tap", async ({ world, open }) => {
  const org = await world.org()
  await org.offer({ title: "Later", date: "2027-03-05" })
  const phone = await open(org.staff[0])
  await button(phone, /^Accept: Later/).click({ trial: true })
  // It looks in the very frame that shows the new card, so the machine's speed does not matter.
  const tappable = phone.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const buttons = [...document.querySelectorAll("[aria-label^='Accept']")]
          if (buttons.length === 2)
            resolve(buttons.map((one) => getComputedStyle(one).pointerEvents))
        }).observe(document.body, { childList: true, subtree: true })
      }),
  )
  await org.offer({ title: "Sooner" })
  expect(await tappable).toEqual(["none", "none"])
  await press(phone, /^Accept: Later/)
  await see(phone, "You're booked on Later")
})

test("offers from two organisations share one list and one badge, each named", async ({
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
  await org.offer()
  const phone = await open(ada)
  await other.offer({ title: "Wedding bar", date: "2027-03-06" })
  await see(phone, "Waiter at Harbour Events")
  await see(phone, "Waiter at Clifton Catering")
  await expect(phone.getByRole("tab", { name: /Offers.*2 to answer/ })).toBeVisible()
  await inspect(phone, "offers-two-organisations")
  await press(phone, /^Accept: Wedding/)
  await see(phone, "You're booked on Wedding bar")
})
