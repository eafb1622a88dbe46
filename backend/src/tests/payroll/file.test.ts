import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { MARCH, reports, work } from "./steps"

const world = sharedWorld()

const HEADINGS =
  "Name,Role,Job,Date,Start,End,Break minutes,Paid minutes,Hours,Driving minutes,Rate,Pay,Currency,Approver,Person ID,Timesheet ID,Email,Payroll ID"

describe("the payroll file", () => {
  test("has a byte-order mark, a row per timesheet and no totals row", async () => {
    const org = await world.org({ staff: ["Ada Byrne"] })
    const [ada] = org.staff
    const { sheet } = await work(world, org, ada, { breakMin: 30, drivingMin: 20 })
    const { body, headers } = await org.manager.get(`/orgs/${org.id}/hours.csv?${MARCH}`)
    expect(body).toBe(
      `\uFEFF${HEADINGS}\r\n` +
        "Ada Byrne,Waiter,Gala dinner,2027-03-02,2027-03-02 09:00,2027-03-02 17:00,30,450,7.5000,20," +
        `12.50,93.75,GBP,Morgan Manager,${ada.id},${sheet.id},${ada.email},\r\n`,
    )
    expect(headers.get("content-type")).toBe("text/csv; charset=utf-8")
    expect(headers.get("content-disposition")).toContain("hours-2027-03-01-to-2027-03-31.csv")
  })

  test("holds only this organisation's approved sheets", async () => {
    const [org, other] = [await world.org({ staff: 4 }), await world.org()]
    await work(world, other, other.staff[0])
    const stages = ["booked", "submitted", "recalled", "returned"] as const
    for (const [n, until] of stages.entries()) await work(world, org, org.staff[n], { until })
    expect(await reports(org).text()).toBe(`\uFEFF${HEADINGS}\r\n`)
  })

  test("includes both ends of the range, and puts a night shift on its start date", async () => {
    const org = await world.org({ timezone: "Pacific/Auckland" })
    const shifts = [
      { date: "2027-03-07", start: "22:00", end: "00:15" },
      { date: "2027-03-08", start: "00:30", end: "04:00" },
      { date: "2027-03-14", start: "23:00", end: "07:00" },
      { date: "2027-03-15", start: "08:00", end: "09:00" },
    ]
    for (const shift of shifts) await work(world, org, org.staff[0], { shift })
    const dates = async (from: string, to: string) =>
      (await reports(org, `from=2027-03-${from}&to=2027-03-${to}`).rows()).map((row) => row.Date)
    expect(await dates("01", "07")).toEqual(["2027-03-07"])
    expect(await dates("08", "14")).toEqual(["2027-03-08", "2027-03-14"])
    expect(await dates("15", "15")).toEqual(["2027-03-15"])
  })

  test("pays elapsed time on the night that the clocks go forward", async () => {
    const org = await world.org()
    const shift = { date: "2027-03-27", start: "22:00", end: "06:00" }
    await work(world, org, org.staff[0], { shift, breakMin: 30 })
    expect(await reports(org).rows()).toMatchObject([
      { Start: "2027-03-27 22:00", End: "2027-03-28 06:00", "Paid minutes": "390", Pay: "81.25" },
    ])
  })

  test("keeps people who have left, been deactivated or deleted their account", async () => {
    const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
    const [ada, bo, cy] = org.staff
    for (const who of org.staff) await work(world, org, who)
    world.clock.set("2027-03-04T08:00:00Z")
    await ok(ada.post(`/orgs/${org.id}/leave`))
    await ok(org.manager.patch(`/orgs/${org.id}/members/${bo.id}`, { active: false }))
    await ok(cy.delete("/me", { confirm: "DELETE" }))

    const rows = (await reports(org).rows()).map((row) => [row.Name, row["Person ID"], row.Pay])
    expect(rows.sort()).toEqual(org.staff.map(({ name, id }) => [name, id, "100.00"]))
    expect(await reports(org).people(1)).toMatchObject([
      { name: "Ada", standing: "former", pay: 10000 },
      { name: "Bo", standing: "former", pay: 10000 },
      { name: "Cy", standing: "deleted", pay: 10000 },
    ])
  })

  test("keeps approved hours on a shift that is then cancelled", async () => {
    const org = await world.org()
    const { shift } = await work(world, org, org.staff[0])
    world.clock.set("2027-03-04T08:00:00Z")
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rained off" }))
    expect(await reports(org).rows()).toMatchObject([{ Pay: "100.00" }])
    expect(await reports(org).totals()).toMatchObject({ pay: 10000, charge: 16000 })
  })

  test.each([
    ["GBP", 6000, 10, "60.00", "10.00"],
    ["GBP", 1001, 30, "10.01", "5.01"],
    ["GBP", 1001, 29, "10.01", "4.84"],
    ["JPY", 1225, 90, "1225", "1838"],
    ["KWD", 2505, 30, "2.505", "1.253"],
    ["GBP", 100_000_000, 480, "1000000.00", "8000000.00"],
  ])("in %s at %i, %i minutes at %s are %s", async (currency, payRate, minutes, Rate, Pay) => {
    const org = await world.org({ currency })
    await work(world, org, org.staff[0], { shift: { payRate }, minutes })
    expect(await reports(org).rows()).toMatchObject([{ Rate, Pay, Currency: currency }])
    expect((await reports(org).totals()).pay).toBe(Number(Pay.replace(".", "")))
  })

  test("keeps names in any script, and formulas as text", async () => {
    const plain = ["山田 太郎", "محمد علي", "Zoë 🙂", 'O"Neil, Jr; Sean']
    const formulas = ["=1+1", "+SUM(A1)", "-2+3", "@cmd", "＝1+1"]
    const org = await world.org({ staff: [...plain, ...formulas], managerName: "=Boss" })
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { name: "=Role" }))
    for (const who of org.staff) await work(world, org, who, { shift: { title: "=A1;=B1" } })

    const rows = await reports(org).rows()
    expect(rows.map((row) => row.Name).sort()).toEqual(
      [...plain, ...formulas.map((text) => `'${text}`)].sort(),
    )
    expect(rows[0]).toMatchObject({ Role: "'=Role", Job: "'=A1;=B1", Approver: "'=Boss" })
    expect(await reports(org).text()).toContain(`,"'=A1;=B1",`)
  })

  test("comes with semicolons and decimal commas on request", async () => {
    const org = await world.org({ staff: ["J. Müller"], currency: "EUR" })
    await work(world, org, org.staff[0], { breakMin: 30 })
    const [headings, row] = (await reports(org).text("&dialect=semicolon")).split("\r\n")
    expect(headings).toBe(`\uFEFF${HEADINGS.replaceAll(",", ";")}`)
    expect(row).toMatch(/^J\. Müller;Waiter;.*;30;450;"7,5000";0;"12,50";"93,75";EUR;/)
  })

  test.each([
    ["to=2027-03-31", "from must be a real date"],
    ["from=2027-02-30&to=2027-03-31", "from must be a real date"],
    ["from=2027-03-02&to=2027-03-01", "ends before it starts"],
    [`${MARCH}&dialect=tab`, "dialect"],
  ])("refuses %s", async (query, message) => {
    const { id, manager } = await world.org({ staff: 0 })
    const { status, body } = await manager.get(`/orgs/${id}/hours.csv?${query}`)
    expect([status, body.error.message]).toEqual([422, expect.stringContaining(message)])
  })
})
