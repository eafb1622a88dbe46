import { reports, work } from "../payroll/steps"
import type { TestOrg } from "../support/builders"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()

const edit = (org: TestOrg, change: object) => org.manager.patch(`/orgs/${org.id}`, change)

async function rates({ id, manager }: TestOrg) {
  const [{ defaultPayRate, chargeRate }] = (await ok(manager.get(`/orgs/${id}/rates`))).items
  return [defaultPayRate, chargeRate]
}

describe("an organisation's settings", () => {
  test("a new name reaches a member's open app", async () => {
    const org = await world.org()
    const socket = await org.staff[0].socket()
    await ok(edit(org, { name: "Quay Events" }))
    await socket.next("data.changed", (frame) => frame.topics.includes("org"))
    expect((await ok(org.staff[0].get("/me"))).memberships[0].orgName).toBe("Quay Events")
    socket.close()
  })

  test.each([{ name: " " }, { timezone: "Mars/Olympus" }, { currency: "pounds" }])(
    "%j is refused",
    async (change) => {
      const { status, body } = await edit(await world.org({ staff: 0 }), change)
      expect([status, Object.keys(body.error.fields)]).toEqual([422, Object.keys(change)])
    },
  )

  test("a new zone moves no shift into another pay period", async () => {
    const org = await world.org()
    await work(world, org, org.staff[0], {
      shift: { date: "2027-03-07", start: "22:00", end: "23:30" },
    })
    await ok(edit(org, { timezone: "Pacific/Auckland" }))
    expect(await reports(org, "from=2027-03-01&to=2027-03-07").rows()).toMatchObject([
      { Date: "2027-03-07", Start: "2027-03-07 22:00", End: "2027-03-07 23:30" },
    ])
    expect(await reports(org, "from=2027-03-08&to=2027-03-14").rows()).toEqual([])
  })

  test("the currency is fixed by the first shift, even a draft", async () => {
    const org = await world.org({ staff: 0 })
    const settings = () => ok(org.manager.get(`/orgs/${org.id}/settings`))
    await ok(edit(org, { currency: "eur" }))
    expect(await settings()).toMatchObject({ currency: "EUR", currencyFixed: false })
    await org.shift()
    expect((await edit(org, { name: "Other", currency: "USD" })).body.error.code).toBe(
      "currency_fixed",
    )
    expect(await settings()).toMatchObject({
      name: org.name,
      currency: "EUR",
      currencyFixed: true,
    })
    expect((await edit(org, { name: "Other", currency: "EUR" })).status).toBe(200)
  })

  test("rates keep their figures in a currency with other decimals, or the change is refused", async () => {
    const org = await world.org({ staff: 0 })
    await ok(edit(org, { currency: "KWD" }))
    expect(await rates(org)).toEqual([12_500, 20_000])

    const { status, body } = await edit(org, { currency: "JPY" })
    expect([status, body.error.message]).toEqual([
      409,
      expect.stringContaining("Waiter has a rate of 12.500"),
    ])
    expect(await rates(org)).toEqual([12_500, 20_000])

    await ok(
      org.manager.patch(`/job-roles/${org.jobRoleId}`, {
        defaultPayRate: 1_200_000,
        chargeRate: null,
      }),
    )
    await ok(edit(org, { currency: "JPY" }))
    expect(await rates(org)).toEqual([1200, null])
  })
})

describeOnPostgres("a first shift and a new currency at the same moment", () => {
  test("leave the shift's charge rate in the currency that stands", async () => {
    for (let round = 0; round < 25; round++) {
      const org = await world.org({ staff: 0 })
      const [{ id }, { status }] = await Promise.all([org.shift(), edit(org, { currency: "KWD" })])
      const { chargeRate, org: stored } = await world.db.shift.findUniqueOrThrow({
        where: { id },
        include: { org: true },
      })
      expect([
        [200, "KWD", 20_000],
        [409, "GBP", 2000],
      ]).toContainEqual([status, stored.currency, chargeRate])
    }
  })
})
