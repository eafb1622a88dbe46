import { JOIN_CODE_ALPHABET } from "@core/rules/joinCode"

import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()
const fields = { name: "Quay Catering", timezone: "Europe/London", currency: "GBP" }

describe("creating an organisation", () => {
  it("makes the caller its manager and gives a code with no look-alike characters", async () => {
    const owner = await world.person()
    const org = await ok(owner.post("/orgs", fields))
    expect(org.joinCode).toMatch(new RegExp(`^[${JOIN_CODE_ALPHABET}]{8}$`))
    expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8B]/)
    expect((await ok(owner.get("/me"))).memberships).toMatchObject([
      { orgId: org.id, orgName: "Quay Catering", role: "manager", jobRoles: [], active: true },
    ])
  })

  it("reads a zone and a currency as people type them", async () => {
    const owner = await world.person()
    const typed = { name: "  Quay   Catering ", timezone: " america/new york", currency: "usd " }
    expect(await ok(owner.post("/orgs", typed))).toMatchObject({
      name: "Quay Catering",
      timezone: "America/New_York",
      currency: "USD",
    })
  })

  it.each([
    ["timezone", "Mars/Olympus"],
    ["timezone", "+01:00"],
    ["timezone", "BST"],
    ["timezone", "EST"],
    ["currency", "POUNDS"],
    ["name", "   "],
  ])("refuses the %s %j beside its field", async (field, value) => {
    const { status, body } = await (
      await world.person()
    ).post("/orgs", { ...fields, [field]: value })
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]])
  })

  it("makes one when a request is repeated with its key", async () => {
    const owner = await world.person()
    const send = () => ok(owner.post("/orgs", fields, { "Idempotency-Key": "once" }))
    const [first, second] = await Promise.all([send(), send()])
    expect(second).toEqual(first)
    expect((await ok(owner.get("/me"))).memberships).toHaveLength(1)
  })

  it("keeps two people's identical keys apart", async () => {
    const send = async () =>
      ok((await world.person()).post("/orgs", fields, { "Idempotency-Key": "same" }))
    expect((await send()).id).not.toBe((await send()).id)
  })
})

describe("joining", () => {
  it("shows the name first, then makes staff, whatever the body asks for", async () => {
    const org = await world.org({ staff: 0 })
    const ada = await world.person({ name: "" })
    const joinCode = ` ${org.joinCode.slice(0, 4).toLowerCase()} - ${org.joinCode.slice(4)}\n`
    expect(await ok(ada.post("/join/preview", { joinCode }))).toEqual({ orgName: org.name })
    expect((await ok(ada.get("/me"))).memberships).toEqual([])

    const joined = await ok(ada.post("/join", { joinCode, name: "Ada", role: "manager" }))
    expect(joined).toMatchObject({ orgId: org.id, role: "staff", jobRoles: [], active: true })
    expect((await ok(ada.get("/me"))).user.name).toBe("Ada")
    expect((await ok(org.manager.get("/notifications"))).items).toMatchObject([
      { type: "joined", refId: ada.id, text: "Ada joined and needs a job role" },
    ])
  })

  it("takes the code from a pasted invitation, and saves a phone number", async () => {
    const org = await world.org({ staff: 0 })
    const ada = await world.person()
    const joinCode = `Join us: https://shifts.example.com/join/${org.joinCode.toLowerCase()} (thanks!)`
    await ok(ada.post("/join", { joinCode, phone: " 07700 900123 " }))
    expect((await ok(ada.get("/me"))).user.phone).toBe("07700 900123")
  })

  it("says when the code is one's own organisation's, or its manager has gone", async () => {
    const { id, name, joinCode, manager, staff } = await world.org()
    await ok(manager.delete("/me", { confirm: "DELETE" }))
    expect(await ok(staff[0].post("/join/preview", { joinCode }))).toEqual({
      orgName: name,
      joinedOrgId: id,
    })
    const stranger = await world.person()
    for (const route of ["/join/preview", "/join"]) {
      const { status, body } = await stranger.post(route, { joinCode })
      expect([status, body.error.code]).toEqual([409, "no_manager"])
    }
  })

  it("changes nothing the second time, for staff or a manager", async () => {
    const org = await world.org()
    const { joinCode, jobRoleId } = org
    const alerts = await ok(org.manager.get("/notifications"))
    expect((await ok(org.staff[0].post("/join", { joinCode }))).jobRoles).toEqual([jobRoleId])
    expect((await ok(org.manager.post("/join", { joinCode }))).role).toBe("manager")
    expect(await ok(org.manager.get("/notifications"))).toEqual(alerts)
  })

  it("does not let a deactivated person back in, even by leaving first", async () => {
    const { id, joinCode, manager, staff } = await world.org()
    await ok(manager.patch(`/orgs/${id}/members/${staff[0].id}`, { active: false }))
    expect((await staff[0].post(`/orgs/${id}/leave`)).status).toBe(403)
    const { status, body } = await staff[0].post("/join", { joinCode })
    expect([status, body.error.code]).toEqual([403, "deactivated"])
    expect((await ok(staff[0].get("/me"))).memberships[0].active).toBe(false)
  })

  it("lets a manager who left come back only as staff with no job role", async () => {
    const org = await world.org({ staff: 0 })
    const bo = await org.hire({ role: "manager" })
    await ok(bo.post(`/orgs/${org.id}/leave`))
    // The app repeats a request whose reply was lost.
    await ok(bo.post(`/orgs/${org.id}/leave`))
    expect((await ok(bo.get("/me"))).memberships).toEqual([])
    expect(await ok(bo.post("/join", { joinCode: org.joinCode }))).toMatchObject({
      role: "staff",
      jobRoles: [],
      active: true,
    })
  })

  it("stops taking a code once it is replaced", async () => {
    const org = await world.org({ staff: 0 })
    const replace = () =>
      ok(org.manager.post(`/orgs/${org.id}/join-code`, {}, { "Idempotency-Key": "swap" }))
    const { joinCode } = await replace()
    expect((await replace()).joinCode).toBe(joinCode)

    const ada = await world.person()
    const { status, body } = await ada.post("/join", { joinCode: org.joinCode })
    expect([status, body.error.message]).toEqual([422, "Code not recognised"])
    expect((await ada.post("/join", { joinCode })).status).toBe(200)
  })

  it("allows ten misses per account, and hits cost nothing", async () => {
    const { joinCode } = await world.org({ staff: 0 })
    const ada = await world.person()
    for (let hit = 0; hit < 12; hit++) await ok(ada.post("/join/preview", { joinCode }))
    const guesses = await Promise.all(
      Array.from({ length: 30 }, () => ada.post("/join/preview", { joinCode: "AAAAAAAA" })),
    )
    expect(guesses.filter(({ status }) => status === 422)).toHaveLength(10)

    const tablet = await world.device(ada)
    const { status, body, headers } = await tablet.post("/join", { joinCode })
    expect(status).toBe(429)
    expect(body.error.message).toBe("Too many codes were not recognised. Try again in 15 minutes.")
    expect(Number(headers.get("retry-after"))).toBeGreaterThan(800)
    expect((await (await world.person()).post("/join", { joinCode })).status).toBe(200)
  })
})

describeOnPostgres("joining on two nodes", () => {
  it("shares the count of misses", async () => {
    const node = await world.secondNode()
    const ada = await world.person()
    const guesses = await Promise.all(
      Array.from({ length: 20 }, (_, turn) =>
        (turn % 2 ? ada : ada.on(node)).post("/join", { joinCode: "AAAAAAAA" }),
      ),
    )
    expect(guesses.filter(({ status }) => status === 422)).toHaveLength(10)
  })

  it("makes one membership and one alert from simultaneous joins", async () => {
    const { joinCode, manager } = await world.org({ staff: 0 })
    const ada = await world.person()
    await Promise.all(Array.from({ length: 6 }, () => ok(ada.post("/join", { joinCode }))))
    expect((await ok(manager.get("/notifications"))).items).toHaveLength(1)
  })
})
