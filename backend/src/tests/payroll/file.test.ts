import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { MARCH, reports, work } from "./steps"

const world = sharedWorld()

const HEADINGS =
  "Name,Role,Job,Date,Start,End,Break minutes,Paid minutes,Hours,Driving minutes,Rate,Pay,Currency,Approver,Person ID,Timesheet ID"

describe("the payroll file", () => {
  test("has a byte-order mark, a row per sheet and no totals row", async () => {
    const firm = await world.firm({ staff: ["Ada Byrne"] })
    const [ada] = firm.staff
    const { sheet } = await work(world, firm, ada, { breakMin: 30, drivingMin: 20 })
    const { body, headers } = await firm.manager.get(`/orgs/${firm.id}/hours.csv?${MARCH}`)
    expect(body).toBe(
      `\uFEFF${HEADINGS}\r\n` +
        "Ada Byrne,Waiter,Gala dinner,2027-03-02,2027-03-02 09:00,2027-03-02 17:00,30,450,7.5000,20," +
        `12.50,93.75,GBP,Morgan Manager,${ada.id},${sheet.id}\r\n`,
    )
    expect(headers.get("content-type")).toBe("text/csv; charset=utf-8")
    expect(headers.get("content-disposition")).toContain("hours-2027-03-01-to-2027-03-31.csv")
  })

  test("holds only this organisation's approved sheets", async () => {
    const [firm, other] = [await world.firm({ staff: 4 }), await world.firm()]
    await work(world, other, other.staff[0])
    const stages = ["booked", "submitted", "recalled", "returned"] as const
    for (const [n, until] of stages.entries()) await work(world, firm, firm.staff[n], { until })
    expect(await reports(firm).text()).toBe(`\uFEFF${HEADINGS}\r\n`)
  })

  test("includes both ends of the range, and puts a night shift on its start date", async () => {
    const firm = await world.firm({ timezone: "Pacific/Auckland" })
    const shifts = [
      { date: "2027-03-07", start: "22:00", end: "00:15" },
      { date: "2027-03-08", start: "00:30", end: "04:00" },
      { date: "2027-03-14", start: "23:00", end: "07:00" },
      { date: "2027-03-15", start: "08:00", end: "09:00" },
    ]
    for (const shift of shifts) await work(world, firm, firm.staff[0], { shift })
    const dates = async (from: string, to: string) =>
      (await reports(firm, `from=2027-03-${from}&to=2027-03-${to}`).rows()).map((row) => row.Date)
    expect(await dates("01", "07")).toEqual(["2027-03-07"])
    expect(await dates("08", "14")).toEqual(["2027-03-08", "2027-03-14"])
    expect(await dates("15", "15")).toEqual(["2027-03-15"])
  })

  test("pays elapsed time on the night that the clocks go forward", async () => {
    const firm = await world.firm()
    const shift = { date: "2027-03-27", start: "22:00", end: "06:00" }
    await work(world, firm, firm.staff[0], { shift, breakMin: 30 })
    expect(await reports(firm).rows()).toMatchObject([
      { Start: "2027-03-27 22:00", End: "2027-03-28 06:00", "Paid minutes": "390", Pay: "81.25" },
    ])
  })

  test("keeps people who have left, been deactivated or deleted their account", async () => {
    const firm = await world.firm({ staff: ["Ada", "Bo", "Cy"] })
    const [ada, bo, cy] = firm.staff
    for (const who of firm.staff) await work(world, firm, who)
    world.clock.set("2027-03-04T08:00:00Z")
    await ok(ada.post(`/orgs/${firm.id}/leave`))
    await ok(firm.manager.patch(`/orgs/${firm.id}/members/${bo.id}`, { active: false }))
    await ok(cy.delete("/me", { confirm: "DELETE" }))

    const rows = (await reports(firm).rows()).map((row) => [row.Name, row["Person ID"], row.Pay])
    expect(rows.sort()).toEqual(firm.staff.map(({ name, id }) => [name, id, "100.00"]))
    expect(await reports(firm).people(1)).toMatchObject([
      { name: "Ada", standing: "former", pay: 10000 },
      { name: "Bo", standing: "former", pay: 10000 },
      { name: "Cy", standing: "deleted", pay: 10000 },
    ])
  })

  test("keeps approved hours on a shift that is then cancelled", async () => {
    const firm = await world.firm()
    const { shift } = await work(world, firm, firm.staff[0])
    world.clock.set("2027-03-04T08:00:00Z")
    await ok(firm.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rained off" }))
    expect(await reports(firm).rows()).toMatchObject([{ Pay: "100.00" }])
    expect(await reports(firm).totals()).toMatchObject({ pay: 10000, charge: 16000 })
  })

  test.each([
    ["GBP", 6000, 10, "60.00", "10.00"],
    ["GBP", 1001, 30, "10.01", "5.01"],
    ["GBP", 1001, 29, "10.01", "4.84"],
    ["JPY", 1225, 90, "1225", "1838"],
    ["KWD", 2505, 30, "2.505", "1.253"],
    ["GBP", 100_000_000, 480, "1000000.00", "8000000.00"],
  ])("in %s at %i, %i minutes at %s are %s", async (currency, payRate, minutes, Rate, Pay) => {
    const firm = await world.firm({ currency })
    await work(world, firm, firm.staff[0], { shift: { payRate }, minutes })
    expect(await reports(firm).rows()).toMatchObject([{ Rate, Pay, Currency: currency }])
    expect((await reports(firm).totals()).pay).toBe(Number(Pay.replace(".", "")))
  })

  test("keeps names in any script, and formulas as text", async () => {
    const plain = ["山田 太郎", "محمد علي", "Zoë 🙂", 'O"Neil, Jr; Sean']
    const formulas = ["=1+1", "+SUM(A1)", "-2+3", "@cmd", "＝1+1"]
    const firm = await world.firm({ staff: [...plain, ...formulas], managerName: "=Boss" })
    await ok(firm.manager.patch(`/job-roles/${firm.jobRoleId}`, { name: "=Role" }))
    for (const who of firm.staff) await work(world, firm, who, { shift: { title: "=A1;=B1" } })

    const rows = await reports(firm).rows()
    expect(rows.map((row) => row.Name).sort()).toEqual(
      [...plain, ...formulas.map((text) => `'${text}`)].sort(),
    )
    expect(rows[0]).toMatchObject({ Role: "'=Role", Job: "'=A1;=B1", Approver: "'=Boss" })
    expect(await reports(firm).text()).toContain(`,"'=A1;=B1",`)
  })

  test("comes with semicolons and decimal commas on request", async () => {
    const firm = await world.firm({ staff: ["J. Müller"], currency: "EUR" })
    await work(world, firm, firm.staff[0], { breakMin: 30 })
    const [headings, row] = (await reports(firm).text("&dialect=semicolon")).split("\r\n")
    expect(headings).toBe(`\uFEFF${HEADINGS.replaceAll(",", ";")}`)
    expect(row).toMatch(/^J\. Müller;Waiter;.*;30;450;"7,5000";0;"12,50";"93,75";EUR;/)
  })

  test.each([
    ["to=2027-03-31", "from must be a real date"],
    ["from=2027-02-30&to=2027-03-31", "from must be a real date"],
    ["from=2027-03-02&to=2027-03-01", "ends before it starts"],
    [`${MARCH}&dialect=tab`, "dialect"],
  ])("refuses %s", async (query, message) => {
    const { id, manager } = await world.firm({ staff: 0 })
    const { status, body } = await manager.get(`/orgs/${id}/hours.csv?${query}`)
    expect([status, body.error.message]).toEqual([422, expect.stringContaining(message)])
  })
})
