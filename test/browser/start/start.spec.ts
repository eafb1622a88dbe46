import { inspect } from "../support/checks"
import { expect, test } from "../support/fixtures"
import { emailField, openTab, press, see } from "../support/steps"

const LATER_SCREENS = "**/static/screens-*.js"

test("home needs only the first script, and a screen whose script is lost can be tried again", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada"] })
  const page = await open(org.staff[0], "/api/health")
  await page.route("**/static/{screens,signIn,chunk}-*.js", (route) => route.abort())
  await page.goto("/")
  await see(page, "No offers right now")

  await openTab(page, "Messages")
  await see(page, "This did not load")
  await inspect(page, "screen-not-loaded")
  await page.unrouteAll()
  await press(page, "Try again")
  await see(page, "No conversations yet")
})

test("signing in needs none of the later screens, and links to the privacy page", async ({
  open,
}) => {
  const page = await open(null, "/api/health")
  await page.route(LATER_SCREENS, (route) => route.abort())
  await page.goto("/")
  await expect(emailField(page)).toBeVisible()

  const opened = page.context().waitForEvent("page")
  await page.getByRole("link", { name: "Privacy" }).click()
  const privacy = await opened
  await see(privacy, "What is stored, and for how long")
  await inspect(privacy, "privacy")
})

test("times follow the server's zone rules, whatever the browser's own say", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada"], timezone: "America/Havana" })
  await org.book(org.staff[0], { date: "2027-03-02", start: "09:00", end: "17:00" })
  const page = await open(org.staff[0], "/api/health")
  await page.addInitScript(() => {
    const Own = Intl.DateTimeFormat
    Intl.DateTimeFormat = function (locale, options) {
      return new Own(locale, { ...options, timeZone: "Asia/Tokyo" })
    } as never
  })
  await page.goto("/")
  await see(page, /09:00–17:00/)
})
