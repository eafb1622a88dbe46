import { work } from "../../../backend/src/tests/payroll/steps"
import { ok } from "../../../backend/src/tests/support/http"
import {
  addRole,
  cellsOf,
  createOrganisation,
  downloadFile,
  look,
  openPage,
  totalsOf,
} from "../console/steps"
import { DESK, expect, test } from "../support/fixtures"
import { button, signInAs } from "../support/steps"

// Worked out on paper, at 12.35 pay and 19.99 charge an hour, each sheet rounded half up:
//   Zoë, 450 min:  pay 92.625 -> 92.63, charge 149.925 -> 149.93
//   李明, 470 min: pay 96.7416 -> 96.74, charge 156.5883 -> 156.59
//   Together, 15 h 20 min: pay 189.37, charge 306.52, margin 117.15
test("a manager sets rates, has a shift worked, reads its profit and downloads the file", async ({
  world,
  open,
  inbox,
  travel,
}) => {
  const page = await open(null, "/console", { viewport: DESK, timezoneId: "America/Los_Angeles" })
  await look(page, "sign-in")
  await signInAs(page, inbox, "morgan@example.com")
  await expect(page.getByRole("heading", { name: "Create an organisation" })).toBeVisible()
  await look(page, "new")
  const joinCode = await createOrganisation(page, { ownName: "Morgan Reed" })
  expect(joinCode).toMatch(/^[A-Z\d]{8}$/)
  await look(page, "organisation")
  await addRole(page, "Waiter", "12,35", "£19.99")
  await expect(cellsOf(page, "Waiter")).toContainText(["Waiter", "£12.35/h", "£19.99/h", "In use"])

  const { orgId, id: jobRoleId } = await world.db.jobRole.findFirstOrThrow()
  const { id } = await world.db.user.findFirstOrThrow()
  const phone = await world.device({ id, name: "Morgan Reed", email: "morgan@example.com" })
  const staff = [await world.person({ name: "Zoë Adeyemi" }), await world.person({ name: "李明" })]
  for (const who of staff) {
    await ok(who.post("/join", { joinCode }))
    await ok(phone.patch(`/orgs/${orgId}/members/${who.id}`, { jobRoles: [jobRoleId] }))
  }

  await openPage(page, "Schedule")
  await button(page, "Add a shift on Tue 2 Mar 2027").click()
  const field = (name: RegExp) => page.getByRole("dialog").getByRole("textbox", { name })
  await field(/^Title/).fill("Gala dinner")
  await field(/address/i).fill("1 Quay Street, Bristol")
  await field(/^Start/).fill("9am")
  await field(/^End/).fill("17:00")
  await page.getByRole("radio", { name: "Waiter" }).click()
  await field(/^Places/).fill("2")
  await expect(field(/^Pay rate/)).toHaveValue("12.35")
  await look(page, "shift-form")
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^(Save|Next|Continue|Create)/ })
    .click()
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Send / })
    .click()
  await expect(page.getByRole("heading", { name: "Offer tracker" })).toBeVisible()
  for (const who of staff) {
    const { items } = await ok(who.get(`/orgs/${orgId}/offers`))
    await ok(who.post(`/offers/${items[0].id}/accept`, {}))
  }
  await expect(page.getByRole("dialog").getByText("Accepted", { exact: true })).toHaveCount(2)
  await look(page, "tracker")
  await page.keyboard.press("Escape")
  await expect(button(page, /Gala dinner/)).toHaveText(
    "09:00–17:00Gala dinnerWaiter2/2 filledZoë Adeyemi李明",
  )

  await travel("2027-03-08T10:00:00Z")
  const sheets = []
  for (const [who, breakMin, drivingMin] of [
    [staff[0], 30, 20],
    [staff[1], 10, 0],
  ] as const) {
    const booking = await world.db.booking.findFirstOrThrow({ where: { userId: who.id } })
    const hours = {
      start: "2027-03-02T09:00:00Z",
      end: "2027-03-02T17:00:00Z",
      breakMin,
      drivingMin,
    }
    sheets.push(await ok(who.post(`/bookings/${booking.id}/timesheet`, hours)))
  }
  const approve = ({ id, version }: any) => ok(phone.post(`/timesheets/${id}/approve`, { version }))
  await approve(sheets[0])

  await openPage(page, "Profit per shift")
  await page.getByRole("radio", { name: "Last week" }).click()
  await expect(totalsOf(page)).toHaveText(["7 h 30 min", "£149.93", "£92.63", "£57.30"])
  await expect(page.getByText("1 timesheet is not counted.")).toBeVisible()
  await expect(cellsOf(page, "Gala dinner").last()).toHaveText("1 to approve")

  await approve(sheets[1])
  await expect(cellsOf(page, "Gala dinner")).toHaveText([
    "Tue 2 Mar 2027 09:00–17:00",
    "Gala dinner Waiter",
    "15 h 20 min",
    "£19.99/h",
    "£306.52",
    "£189.37",
    "£117.15",
    "Final",
  ])
  await expect(totalsOf(page)).toHaveText(["15 h 20 min", "£306.52", "£189.37", "£117.15"])
  await expect(page.getByText("Not final")).toHaveCount(0)

  await openPage(page, "Export")
  await expect(page).toHaveURL(/\/console\/export\?.*from=2027-03-01&to=2027-03-07/)
  await page.reload()
  await expect(totalsOf(page)).toHaveText(["2", "15 h 20 min", "20 min", "£189.37"])
  await expect(cellsOf(page, "李明")).toHaveText(["李明", "1", "7 h 50 min", "0 min", "£96.74"])
  await look(page, "export")
  const file = await downloadFile(page)
  const job = "Waiter,Gala dinner,2027-03-02,2027-03-02 09:00,2027-03-02 17:00"
  const [headings, ...rows] = file.text.split("\r\n")
  expect(file.name).toBe("hours-2027-03-01-to-2027-03-07.csv")
  expect(headings).toMatch(/^\uFEFFName,Role,Job,Date,/)
  expect(rows.sort()).toEqual([
    "",
    `Zoë Adeyemi,${job},30,450,7.5000,20,12.35,92.63,GBP,Morgan Reed,${staff[0].id},${sheets[0].id},${staff[0].email},`,
    `李明,${job},10,470,7.8333,0,12.35,96.74,GBP,Morgan Reed,${staff[1].id},${sheets[1].id},${staff[1].email},`,
  ])
  await page.getByLabel("File format").selectOption("semicolon")
  expect((await downloadFile(page)).text).toContain(';450;"7,5000";20;"12,35";"92,63";GBP;')
})

test("a shift with no charge rate or no hours never shows as zero, and its rate can be filled in", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ name: "Sample Events", staff: ["Ada Byrne", "Bo Lindqvist"] })
  const [ada, bo] = org.staff
  const porter = await ok(
    org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Porter", defaultPayRate: 1100 }),
  )
  await ok(
    org.manager.patch(`/orgs/${org.id}/members/${bo.id}`, {
      jobRoles: [org.jobRoleId, porter.id],
    }),
  )
  await work(world, org, ada, { breakMin: 30 })
  await work(world, org, bo, {
    shift: { title: "Stage build", date: "2027-03-03", jobRoleId: porter.id, payRate: 1100 },
  })
  await work(world, org, ada, {
    shift: { title: "Wedding lunch", date: "2027-03-05" },
    until: "submitted",
  })
  await work(world, org, bo, {
    shift: { title: "Awards night", date: "2027-03-06", start: "18:00", end: "01:00" },
  })
  await travel("2027-03-09T10:00:00Z")

  const page = await open(org.manager, "/console/profit?from=2027-03-01&to=2027-03-07", {
    viewport: DESK,
  })
  await expect(cellsOf(page, "Stage build")).toContainText([
    "8 h",
    "Set rate",
    "£88.00",
    "Unknown",
    "No charge rate",
  ])
  await expect(cellsOf(page, "Wedding lunch")).toHaveText([
    /5 Mar/,
    /Wedding/,
    "–",
    "£20.00/h",
    "–",
    "–",
    "–",
    "1 to approve",
  ])
  await expect(page.getByText("charge and margin leave out work that paid £88.00")).toBeVisible()
  await look(page, "profit")

  await button(page, "Set rate for Stage build").click()
  await expect(page.getByRole("textbox", { name: /^Charge rate/ })).toBeFocused()
  await page.keyboard.type("10")
  await look(page, "charge-rate")
  await page.keyboard.press("Enter")
  await expect(
    page.getByText("The pay of £11.00/h is more than the charge of £10.00/h"),
  ).toBeVisible()
  await button(page, "Yes, that is right").click()
  await expect(cellsOf(page, "Stage build")).toContainText(["£80.00", "£88.00", "-£8.00", "Final"])

  await page.getByLabel("To", { exact: true }).pressSequentially("03032027")
  await expect(
    page.getByRole("heading", { name: "Mon 1 Mar 2027 to Wed 3 Mar 2027" }),
  ).toBeVisible()
  await expect(page.getByRole("rowheader")).toHaveCount(2)
  await page.getByLabel("To", { exact: true }).fill("2027-02-01")
  await expect(page.getByText("The range ends before it starts")).toBeVisible()
  await expect(page.getByRole("table")).toHaveCount(0)
})

test("a download that fails saves nothing and says why", async ({ world, open }) => {
  const org = await world.org({ staff: 0 })
  const page = await open(org.manager, "/console/export", { viewport: DESK })
  let saved = 0
  page.on("download", () => saved++)
  await expect(page.getByText("No approved hours in this range")).toBeVisible()
  await look(page, "export-empty")

  const answers = {
    "Try again in a moment": {
      status: 503,
      json: { error: { code: "database_down", message: "Try again in a moment" } },
    },
    "Sign in to the Wi-Fi": { contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" },
    "cannot be reached": null,
  }
  for (const [message, answer] of Object.entries(answers)) {
    await page.route(
      /hours\.csv/,
      (route) => (answer ? route.fulfill(answer) : route.abort("connectionreset")),
      { times: 1 },
    )
    await button(page, "Download CSV").click()
    await expect(page.getByRole("alert")).toContainText(message)
  }
  await downloadFile(page)
  expect(saved).toBe(1)
})
