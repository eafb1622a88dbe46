import { MAX_JOB_ROLES } from "@core/contract/members"

import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"
import { reports, work } from "./steps"

const world = sharedWorld()
const CHEF = { name: "Chef", defaultPayRate: 1800, chargeRate: 3000 }

describe("job roles", () => {
  test("only the web app's list carries charge rates", async () => {
    const { id, manager } = await world.org({ staff: 0 })
    const chef = await ok(manager.post(`/orgs/${id}/job-roles`, CHEF))
    expect(chef).toMatchObject({ ...CHEF, orgId: id, archived: false })
    expect((await ok(manager.get(`/orgs/${id}/rates`))).items[0]).toEqual(chef)
    expect((await ok(manager.get(`/orgs/${id}/job-roles`))).items[0]).not.toHaveProperty(
      "chargeRate",
    )
  })

  test("a charge rate may be left out, and cleared", async () => {
    const { id, manager, jobRoleId } = await world.org({ staff: 0 })
    const porter = await ok(
      manager.post(`/orgs/${id}/job-roles`, { name: "Porter", defaultPayRate: 0 }),
    )
    expect(porter.chargeRate).toBeNull()
    const waiter = await ok(manager.patch(`/job-roles/${jobRoleId}`, { chargeRate: null }))
    expect(waiter).toMatchObject({ name: "Waiter", defaultPayRate: 1250, chargeRate: null })
  })

  test("a repeated request makes one role", async () => {
    const { id, manager } = await world.org({ staff: 0 })
    const send = () => ok(manager.post(`/orgs/${id}/job-roles`, CHEF, { "Idempotency-Key": "k" }))
    expect(await send()).toEqual(await send())
  })

  test("names are unique in an organisation, whatever their case or spacing", async () => {
    const { id, manager, jobRoleId } = await world.org({ staff: 0 })
    const create = (name: string) => manager.post(`/orgs/${id}/job-roles`, { ...CHEF, name })
    const cook = await ok(create("Повар"))
    for (const name of [" wAITER ", "ПОВАР"]) {
      expect(await create(name)).toMatchObject({
        status: 409,
        body: { error: { code: "role_name_taken" } },
      })
    }
    expect((await manager.patch(`/job-roles/${cook.id}`, { name: "waiter" })).status).toBe(409)
    expect((await ok(manager.patch(`/job-roles/${jobRoleId}`, { name: "WAITER" }))).name).toBe(
      "WAITER",
    )
  })

  test.each([-1, 12.5, "1250", 2 ** 31])("%p is not a rate", async (defaultPayRate) => {
    const { id, manager } = await world.org({ staff: 0 })
    const { status, body } = await manager.post(`/orgs/${id}/job-roles`, {
      ...CHEF,
      defaultPayRate,
    })
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ["defaultPayRate"]])
  })

  test("there is a most that an organisation can have", async () => {
    const { id, manager } = await world.org({ staff: 0 })
    const data = Array.from({ length: MAX_JOB_ROLES - 2 }, (_, n) => ({
      ...CHEF,
      orgId: id,
      name: `R${n}`,
    }))
    await world.db.jobRole.createMany({ data })
    await ok(manager.post(`/orgs/${id}/job-roles`, CHEF))
    const { body } = await manager.post(`/orgs/${id}/job-roles`, { ...CHEF, name: "One more" })
    expect(body.error.code).toBe("too_many_roles")
    const { items, nextCursor } = await ok(manager.get(`/orgs/${id}/rates?limit=${MAX_JOB_ROLES}`))
    expect([items.length, nextCursor]).toEqual([MAX_JOB_ROLES, null])
  })

  test("an archived role keeps its past work, takes no new shift, and can be restored", async () => {
    const org = await world.org()
    await work(world, org, org.staff[0])
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { archived: true }))
    expect(await reports(org).rows()).toMatchObject([{ Role: "Waiter", Pay: "100.00" }])
    await expect(org.shift()).rejects.toThrow(/archived/)
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { archived: false }))
    expect((await org.shift()).status).toBe("draft")
  })

  test("a shift keeps the rates that it was made with", async () => {
    const org = await world.org()
    await work(world, org, org.staff[0])
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { defaultPayRate: 1, chargeRate: 2 }))
    expect(await reports(org).jobs()).toMatchObject([{ pay: 10000, charge: 16000, margin: 6000 }])
  })

  test("a missing charge rate can be filled in, and then changed", async () => {
    const org = await world.org()
    await ok(org.manager.patch(`/job-roles/${org.jobRoleId}`, { chargeRate: null }))
    const { shift } = await work(world, org, org.staff[0])
    const fill = async (chargeRate: number) =>
      (await org.manager.put(`/shifts/${shift.id}/charge-rate`, { chargeRate })).status
    expect([await fill(1000), await fill(1000), await fill(3000)]).toEqual([200, 200, 200])
    expect(await reports(org).jobs()).toMatchObject([{ charge: 24000, margin: 14000 }])
  })
})

describeOnPostgres("job roles made at the same moment", () => {
  test("get a name once", async () => {
    const { id, manager } = await world.org({ staff: 0 })
    const names = ["chef", "Chef", "CHEF", "cHef", "chEf", "cheF"]
    const replies = await Promise.all(
      names.map((name) => manager.post(`/orgs/${id}/job-roles`, { ...CHEF, name })),
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409])
  })
})
