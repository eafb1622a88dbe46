import { admitMember } from "../../services/members/admission.service"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()
const path = (org, person) => `/orgs/${org.id}/members/${person.id}`
const read = (org, person) => ok(org.manager.get(path(org, person)))
const edit = (org, person, change) => org.manager.patch(path(org, person), change)
const found = async (org, search) =>
  (
    await ok(org.manager.get(`/orgs/${org.id}/members?search=${encodeURIComponent(search)}`))
  ).items.map(({ displayName }) => displayName)

describe("the organisation's name for a member", () => {
  it("outlasts a nickname, and leaving and rejoining under one", async () => {
    const org = await world.org({ staff: ["Ada Okafor"] })
    const [ada] = org.staff
    await ok(edit(org, ada, { payrollId: " E-017 " }))
    await ok(ada.patch("/me", { name: "Addy" }))
    const kept = { name: "Ada Okafor", displayName: "Ada Okafor", payrollId: "E-017" }
    expect(await read(org, ada)).toMatchObject({ ...kept, ownName: "Addy" })
    expect(await found(org, "okafor")).toEqual(["Ada Okafor"])

    await ok(ada.post(`/orgs/${org.id}/leave`))
    await ok(ada.post("/join", { joinCode: org.joinCode, name: "A" }))
    expect(await read(org, ada)).toMatchObject(kept)
  })

  it("is taken from the account by someone who joined without one", async () => {
    const org = await world.org({ staff: [""] })
    await ok(org.staff[0].patch("/me", { name: "Ada" }))
    expect(await read(org, org.staff[0])).toMatchObject({ name: "Ada", displayName: "Ada" })
  })

  it("is changed by a manager in that organisation alone, and the member is told", async () => {
    const [org, other] = [await world.org({ staff: ["Ada"] }), await world.org({ staff: 0 })]
    const [ada] = org.staff
    await ok(ada.post("/join", { joinCode: other.joinCode }))
    await ok(edit(org, ada, { name: "Adaeze O'Brien" }))
    expect((await read(other, ada)).name).toBe("Ada")
    expect((await ok(ada.get("/notifications"))).items[0].text).toBe(
      "Your name at Harbour Events was changed to Adaeze O'Brien by Morgan Manager",
    )
    for (const typed of ["obrien", "O’Brien", "o'brien adaeze"]) {
      expect(await found(org, typed)).toEqual(["Adaeze O'Brien"])
    }
  })

  it.each(["\u200b", "\u3164", " \u2060\u200d "])("cannot be the invisible %j", async (name) => {
    const org = await world.org()
    expect((await edit(org, org.staff[0], { name })).status).toBe(422)
    expect((await org.staff[0].patch("/me", { name })).status).toBe(422)
  })
})

describe("namesakes", () => {
  it("are numbered until a manager renames one, and cannot borrow a number", async () => {
    const org = await world.org({ staff: ["Sam Lee", "sam lee"] })
    expect((await found(org, "sam")).sort()).toEqual(["Sam Lee (1)", "sam lee (2)"])
    const third = await org.hire({ name: "Sam Lee (2)" })
    expect((await read(org, third)).displayName).toBe("Sam Lee (3)")

    await ok(edit(org, org.staff[0], { name: "Sam A. Lee" }))
    expect((await ok(edit(org, org.staff[1], { name: "Sam Lee" }))).displayName).toBe("Sam Lee (2)")
    await ok(third.delete("/me", { confirm: "DELETE" }))
    expect(await found(org, "sam")).toEqual(["Sam A. Lee", "Sam Lee"])
  })
})

describe("a payroll ID", () => {
  it("belongs to one active member, can be searched for and can be cleared", async () => {
    const org = await world.org({ staff: ["Ada", "Bo"] })
    const [ada, bo] = org.staff
    await ok(edit(org, ada, { payrollId: "E17" }))
    expect(await found(org, "e17")).toEqual(["Ada"])
    const { status, body } = await edit(org, bo, { payrollId: "E17", name: "Bob" })
    expect([status, body.error.fields.payrollId]).toEqual([409, expect.stringContaining("Ada")])
    expect((await read(org, bo)).name).toBe("Bo")

    await ok(edit(org, ada, { active: false }))
    await ok(edit(org, bo, { payrollId: "E17" }))
    expect((await edit(org, ada, { active: true })).body.error.code).toBe("payroll_id_taken")
    expect((await ok(edit(org, ada, { active: true, payrollId: "" }))).payrollId).toBeNull()
  })

  it("goes with a deleted account's name, except where its hours are kept", async () => {
    const [org, other] = [await world.org({ staff: ["Ada"] }), await world.org({ staff: 0 })]
    const [ada] = org.staff
    await ok(ada.post("/join", { joinCode: other.joinCode }))
    for (const each of [org, other]) await ok(edit(each, ada, { name: "Ada Z", payrollId: "Z9" }))
    const { shift, bookingId } = await org.book(ada)
    world.clock.set(shift.endsAt)
    const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 0 }
    await ok(ada.post(`/bookings/${bookingId}/timesheet`, hours))
    await ok(ada.delete("/me", { confirm: "DELETE" }))

    const rows = await world.db.membership.findMany({
      where: { orgId: { in: [org.id, other.id] } },
    })
    expect(rows.filter((row) => /ada z|Z9/i.test(JSON.stringify(row)))).toMatchObject([
      { orgId: org.id, userId: ada.id, name: "Ada Z", payrollId: "Z9" },
    ])
  })
})

test("admitting someone fills in only what their account lacks", async () => {
  const org = await world.org({ staff: 0 })
  const ada = await world.person({ name: "Addy" })
  const details = {
    name: "Ada Okafor",
    phone: "07700 900123",
    jobRoles: [org.jobRoleId],
    payrollId: "7",
  }
  await world.db.$transaction((tx) =>
    admitMember(tx, world.clock.now(), { orgId: org.id, userId: ada.id, ...details }),
  )
  expect(await read(org, ada)).toMatchObject({ ...details, ownName: "Addy", role: "staff" })
})

describeOnPostgres("namesakes who join at once", () => {
  it("each get a number of their own", async () => {
    const org = await world.org({ staff: 0 })
    const people = await Promise.all([1, 2, 3, 4].map(() => world.person({ name: "Sam Lee" })))
    await Promise.all(people.map((sam) => ok(sam.post("/join", { joinCode: org.joinCode }))))
    expect((await found(org, "sam")).sort()).toEqual([1, 2, 3, 4].map((n) => `Sam Lee (${n})`))
  })
})
