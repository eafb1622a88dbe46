import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function names(org, query) {
  const { items } = await ok(
    org.manager.get(`/orgs/${org.id}/members?${new URLSearchParams(query)}`),
  )
  return items.map(({ name }) => name)
}

describe("the team list", () => {
  let org
  beforeAll(async () => {
    const staff = ["Zoë O’Neil", "émile Żak", "Łukasz Groß", "Ольга Иванова", "100% Al_"]
    org = await world.org({ staff, managerName: "Morgan" })
  })

  it.each([
    ["ZOE", ["Zoë O’Neil"]],
    ["o'neil", ["Zoë O’Neil"]],
    ["  zak   EMILE ", ["émile Żak"]],
    ["lukasz gross", ["Łukasz Groß"]],
    ["ОЛЬГА", ["Ольга Иванова"]],
    ["%", ["100% Al_"]],
    ["_", ["100% Al_"]],
    ["nobody", []],
  ])("finds %j", async (search, found) => {
    expect(await names(org, { search })).toEqual(found)
  })

  it("finds a person by their address", async () => {
    expect(await names(org, { search: org.staff[0].email.toUpperCase() })).toEqual(["Zoë O’Neil"])
  })

  it("pages by name, whatever its case or accents", async () => {
    const seen = []
    for (let cursor = ""; cursor !== null;) {
      const page = await ok(org.manager.get(`/orgs/${org.id}/members?limit=2&cursor=${cursor}`))
      seen.push(...page.items.map(({ name }) => name))
      cursor = page.nextCursor
    }
    expect(seen).toEqual([
      "100% Al_",
      "émile Żak",
      "Łukasz Groß",
      "Morgan",
      "Zoë O’Neil",
      "Ольга Иванова",
    ])
  })

  it("follows a manager's change of name", async () => {
    const other = await world.org({ staff: ["Before"] })
    await ok(
      other.manager.patch(`/orgs/${other.id}/members/${other.staff[0].id}`, { name: "Añon After" }),
    )
    expect(await names(other, { search: "anon" })).toEqual(["Añon After"])
  })

  it("filters by role and job role, and leaves out leavers", async () => {
    const other = await world.org({ staff: ["Gone", "Off", "Waits"], managerName: "Boss" })
    await other.hire({ name: "New", jobRoles: [] })
    await ok(other.staff[0].post(`/orgs/${other.id}/leave`))
    await ok(
      other.manager.patch(`/orgs/${other.id}/members/${other.staff[1].id}`, { active: false }),
    )
    expect(await names(other, {})).toEqual(["Boss", "New", "Off", "Waits"])
    expect(await names(other, { show: "managers" })).toEqual(["Boss"])
    expect(await names(other, { show: "newcomers" })).toEqual(["New"])
    expect(await names(other, { show: "deactivated" })).toEqual(["Off"])
    expect(await names(other, { show: "active", jobRoleId: other.jobRoleId })).toEqual(["Waits"])
  })
})

describe("giving job roles", () => {
  const addRole = (org, name) =>
    ok(org.manager.post(`/orgs/${org.id}/job-roles`, { name, defaultPayRate: 1400 }))
  const give = (org, people, jobRoles) =>
    org.manager.post(`/orgs/${org.id}/members/job-roles`, {
      userIds: people.map(({ id }) => id),
      jobRoles,
    })

  it("adds to what each person holds, tells them, and does it once", async () => {
    const org = await world.org({ staff: 3 })
    const chef = await addRole(org, "Chef")
    expect(await ok(give(org, org.staff, [chef.id]))).toEqual({ changed: 3 })
    expect(await ok(give(org, org.staff, [chef.id]))).toEqual({ changed: 0 })
    expect((await ok(org.staff[2].get("/me"))).memberships[0].jobRoleNames).toEqual([
      "Chef",
      "Waiter",
    ])
    const { items } = await ok(org.staff[2].get("/notifications"))
    expect(items.filter(({ text }) => text.includes("offered Chef shifts"))).toHaveLength(1)
  })

  it("changes nobody when one person or role is another organisation's", async () => {
    const [org, rival] = [await world.org(), await world.org()]
    const chef = await addRole(org, "Chef")
    expect((await give(org, [...org.staff, ...rival.staff], [chef.id])).status).toBe(404)
    expect((await give(org, org.staff, [chef.id, rival.jobRoleId])).status).toBe(404)
    const path = `/orgs/${org.id}/members/${org.staff[0].id}`
    expect((await org.manager.patch(path, { jobRoles: [rival.jobRoleId] })).status).toBe(404)
    expect((await ok(org.manager.get(path))).jobRoles).toEqual([org.jobRoleId])
  })

  it("lets a holder keep an archived role, but gives it to nobody new", async () => {
    const org = await world.org()
    await world.db.jobRole.update({ where: { id: org.jobRoleId }, data: { archived: true } })
    const edit = ({ id }) =>
      org.manager.patch(`/orgs/${org.id}/members/${id}`, { jobRoles: [org.jobRoleId] })
    expect((await edit(org.staff[0])).status).toBe(200)
    expect((await edit(org.manager)).body.error.code).toBe("role_archived")
  })
})
