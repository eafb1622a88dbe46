import { inspect, screenshot } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { button, codeField, emailField, sendCodeTo, signInAs } from "../support/steps"

const EMAIL = "ada@example.com"

const wrongFor = (code: string) => (code === "111111" ? "222222" : "111111")

test("acceptance 1: the emailed code signs in, and five wrong ones call for a new code", async ({
  world,
  open,
  inbox,
  travel,
}) => {
  const [{ email }] = (await world.org({ staff: ["Ada Okafor"] })).staff
  const page = await open(null)
  await expect(emailField(page)).toBeVisible()
  await inspect(page, "email")
  await emailField(page).fill(email)
  await page.keyboard.press("Enter")
  const code = await inbox.nextCode(email)
  await expect(codeField(page)).toBeFocused()
  await page.keyboard.type("123")
  await inspect(page, "code")
  for (let left = 3; left > 0; left--) await page.keyboard.press("Backspace")

  for (const left of [4, 3, 2, 1]) {
    await page.keyboard.type(wrongFor(code))
    await expect(page.getByRole("alert")).toContainText(`${left} tr`)
    await expect(codeField(page)).toHaveValue("")
    await expect(codeField(page)).toBeFocused()
  }
  await inspect(page, "code-wrong")
  for (const typed of [wrongFor(code), code]) {
    await Promise.all([page.waitForResponse("**/auth/verify"), page.keyboard.type(typed)])
    await expect(page.getByRole("alert")).toContainText("Code locked")
  }
  await inspect(page, "code-locked")
  await page.reload()
  await expect(page.getByRole("alert")).toContainText("Code locked")
  await button(page, "Use a different email").click()
  await button(page, "Send code").click()
  await expect(page.getByRole("alert")).toContainText("No code works now")
  await inspect(page, "code-none-live")

  await travel(61_000)
  await button(page, "Send a new code").click()
  await expect(page.getByText("A new code is on its way.")).toBeVisible()
  await page.keyboard.type(await inbox.nextCode(email))
  await expect(page.getByText("No offers right now")).toBeVisible()
  await page.goBack()
  await expect(codeField(page)).toBeHidden()
})

test("a real paste over half a code signs in with one request", async ({ open, inbox }) => {
  const page = await open(null, "/", { permissions: ["clipboard-read", "clipboard-write"] })
  const requests: string[] = []
  page.on("request", (request) => requests.push(request.url()))
  await sendCodeTo(page, EMAIL)
  const code = await inbox.nextCode(EMAIL)
  await codeField(page).pressSequentially("99")
  const copied = ` ${code.slice(0, 3)}-${code.slice(3)}\n`
  await page.evaluate((text) => navigator.clipboard.writeText(text), copied)
  await page.keyboard.press("ControlOrMeta+V")
  await expect(page.getByLabel("Join code")).toBeVisible()
  expect(requests.filter((url) => url.endsWith("/auth/verify"))).toHaveLength(1)
})

test("the cells run left to right on a right-to-left page, and take taps anywhere", async ({
  open,
}) => {
  const page = await open(null)
  await sendCodeTo(page, EMAIL)
  await codeField(page).pressSequentially("١٢")
  await page.evaluate(() => (document.documentElement.dir = "rtl"))
  await codeField(page).click({ position: { x: 2, y: 20 } })
  await page.keyboard.type("3")
  await expect(codeField(page)).toHaveValue("123")
  const leftOf = async (digit: string) =>
    (await page.getByTestId("code-cells").getByText(digit).boundingBox())!.x
  expect(await leftOf("1")).toBeLessThan(await leftOf("3"))
})

test("a reload stays on the code, too soon leads there, and an old code has expired", async ({
  open,
  inbox,
  travel,
}) => {
  const email = "alexandra.featherstonehaugh-okonkwo+weekend.work@events.example.com"
  const page = await open(null)
  await sendCodeTo(page, email)
  const code = await inbox.nextCode(email)
  await expect(codeField(page)).toBeVisible()
  await page.reload()
  await expect(page.getByText(email)).toBeVisible()
  await button(page, "Use a different email").click()
  await expect(emailField(page)).toHaveValue(email)
  await button(page, "Send code").click()
  await expect(page.getByText("We sent a code a moment ago")).toBeVisible()
  await inspect(page, "code-too-soon")
  await travel(601_000)
  await codeField(page).fill(code)
  await expect(page.getByRole("alert")).toContainText("Code expired")
  await expect(button(page, "Send a new code")).toBeEnabled()
  await inspect(page, "code-expired")
})

test("a bad address, failed mail, no connection and no answer each have their words", async ({
  open,
  inbox,
}) => {
  const page = await open(null)
  const alert = page.getByRole("alert")
  await sendCodeTo(page, "ada@example")
  await expect(alert).toContainText("like name@example.com")
  await inspect(page, "email-invalid")
  await inbox.stop()
  await sendCodeTo(page, EMAIL)
  await expect(alert).toContainText("Email not sent")
  await inspect(page, "email-mail-down")
  await inbox.resume()
  await button(page, "Send code").click()
  const code = await inbox.nextCode(EMAIL)

  await expect(codeField(page)).toBeVisible()
  await page.context().setOffline(true)
  await codeField(page).fill(code)
  await expect(alert).toContainText("No connection")
  await inspect(page, "code-offline")
  await page.context().setOffline(false)

  // The server takes the code, and its reply never arrives.
  await page.route("**/auth/verify", (route) => void route.fetch(), { times: 1 })
  await button(page, "Try again").click()
  await expect(page.getByText("Checking your code…")).toBeVisible()
  await screenshot(page, "code-checking")
  await expect(alert).toContainText("No answer", { timeout: 30_000 })
  await inspect(page, "code-timed-out")
  await button(page, "Try again").click()
  await expect(page.getByLabel("Join code")).toBeVisible()
})

test("tabs sign in and out together, and an offline sign-out reaches the server later", async ({
  world,
  open,
  inbox,
}) => {
  const page = await open(null)
  const other = await page.context().newPage()
  await other.goto("/")
  await expect(emailField(other)).toBeVisible()
  await signInAs(page, inbox, EMAIL)
  await expect(other.getByLabel("Join code")).toBeVisible()
  const token = await page.evaluate(() => localStorage.getItem("shift-timesheet.token"))

  await page.context().setOffline(true)
  await page.getByRole("button", { name: /^Sign out/ }).click()
  await expect(page.getByText(/You are offline. Your saved shifts/)).toBeVisible()
  await inspect(page, "sign-out-offline")
  await button(page, "Sign out anyway").click()
  await expect(emailField(other)).toBeVisible()
  const stored = await page.evaluate(() => JSON.stringify(localStorage))
  for (const trace of [token!, EMAIL]) expect(stored).not.toContain(trace)
  const status = async () => (await world.withToken(token!).get("/me")).status
  expect(await status()).toBe(200)
  await page.context().setOffline(false)
  await expect.poll(status).toBe(401)
})

test("a signed-in start never shows sign-in, under a strict content security policy", async ({
  world,
  open,
}) => {
  const page = await open((await world.org()).staff[0])
  await expect(page.getByText("No offers right now")).toBeVisible()
  await page.route("**/api/**", (route) => route.abort())
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent?.includes("Send code")) sessionStorage.flashed = "yes"
    }).observe(document, { childList: true, subtree: true })
  })
  const policy = (await page.reload())!.headers()["content-security-policy"]
  await expect(page.getByText(/^Hello/)).toBeVisible()
  expect(await page.evaluate(() => sessionStorage.flashed)).toBeUndefined()
  expect(policy).toMatch(/script-src 'self'(;|$)/)
})

test("both steps fit at double text size, in the web app too", async ({ world, open, inbox }) => {
  const { manager } = await world.org()
  const page = await open(null, "/console")
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"))
  await emailField(page).fill(manager.email)
  await inspect(page, "email-large")
  await button(page, "Send code").click()
  const code = await inbox.nextCode(manager.email)
  await codeField(page).fill(wrongFor(code))
  await expect(page.getByRole("alert")).toContainText("4 tries left")
  await inspect(page, "code-large")
  await codeField(page).fill(code)
  await expect(codeField(page)).toBeHidden()
  await page.goto("/")
  await expect(page.getByRole("tab", { name: /^Today/ })).toBeVisible()
})

test("the next manager to sign in to the web app gets their own organisation", async ({
  world,
  open,
  inbox,
}) => {
  const [first, next] = [await world.org(), await world.org({ name: "Quay Catering" })]
  const page = await open(first.manager, "/console/schedule")
  await expect(page).toHaveURL(new RegExp(first.id))
  await first.manager.post("/auth/sign-out")
  await signInAs(page, inbox, next.manager.email)
  await expect(page).toHaveURL(new RegExp(next.id))
})
