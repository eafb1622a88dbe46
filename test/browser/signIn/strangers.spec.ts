import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import {
  button,
  codeField,
  emailField,
  openTab,
  press,
  see,
  sendCodeTo,
  signInAs,
} from "../support/steps"

// At this scale a network may leave 40 addresses with an unused code.
test.use({ settings: { RATE_LIMIT_SCALE: "0.2" } })

test("a stranger spends every allowance while the owner signs in", async ({
  world,
  open,
  inbox,
}) => {
  const [{ email }] = (await world.org({ staff: ["Ada Okafor"] })).staff
  const phone = await open(null)
  await signInAs(phone, inbox, email)
  await openTab(phone, "Profile")
  await press(phone, /^Sign out/)
  await expect(emailField(phone)).toBeVisible()

  const ask = async (to = email) => (await world.api.post("/auth/code", { email: to })).body.error
  for (let sent = 1; sent < 10; sent++) {
    await ask()
    const code = (await inbox.nextCode(email)) === "111111" ? "222222" : "111111"
    for (let tries = 0; sent > 5 && tries < 5; tries++) {
      await world.api.post("/auth/verify", { email, code })
    }
    world.clock.advance(61_000)
  }
  expect((await ask()).code).toBe("sign_in_paused")
  let refusal
  for (let sent = 0; !refusal; sent++) refusal = await ask(`stranger-${sent}@example.com`)
  expect(refusal.message).toContain("from this network")

  await signInAs(phone, inbox, email)
  await see(phone, "Hello, Ada")

  const laptop = await open(null)
  await sendCodeTo(laptop, email)
  await expect(laptop.getByRole("alert")).toContainText(/Sign-in paused.*can lift the pause/)
  await inspect(laptop, "email-paused")
  await phone.goto("/profile/devices")
  await expect(button(phone, "Lift the pause")).toBeVisible()
  await inspect(phone, "devices-paused")
  await press(phone, "Lift the pause")
  await see(phone, /Pause lifted/)

  await button(laptop, "Send code").click()
  await codeField(laptop).fill(await inbox.nextCode(email))
  await see(laptop, "Hello, Ada")
  await expect(button(phone, /^Sign out Chrome on /)).toBeVisible()
  await phone.goto("/alerts")
  await see(phone, /New sign-in on Chrome/)
  await inspect(phone, "new-device-alert")
})
