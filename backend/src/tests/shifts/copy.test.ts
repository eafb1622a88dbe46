import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { alerts, items, outcome, statuses } from "./shiftSteps"

const world = sharedWorld()
const ids = (shifts) => shifts.map(({ id }) => id)
const copy = (org, shifts, body, headers?) =>
  org.manager.post(`/orgs/${org.id}/shifts/copy`, { shiftIds: ids(shifts), ...body }, headers)
const send = (org, shifts) =>
  org.manager.post(`/orgs/${org.id}/shifts/send`, { shiftIds: ids(shifts) })
const remove = (org, shifts) =>
  org.manager.post(`/orgs/${org.id}/shifts/delete`, { shiftIds: ids(shifts) })
const drafts = (org) => items(org.manager, `/orgs/${org.id}/shifts?show=drafts`)

describe("copying", () => {
  test("a copy is an unbooked draft at the same clock times, across a clock change", async () => {
    const org = await world.org()
    const fields = { date: "2027-03-22", places: 2, payRate: 1400, notes: "Black shoes" }
    const { shift } = await org.book(org.staff[0], fields)
    await world.db.shift.update({ where: { id: shift.id }, data: { chargeRate: 2500 } })
    const reply = await ok(copy(org, [shift], { days: 7 }))
    expect(reply.items).toMatchObject([
      {
        ...fields,
        date: "2027-03-29",
        start: "09:00",
        startsAt: "2027-03-29T08:00:00.000Z",
        status: "draft",
        filled: 0,
      },
    ])
    expect(JSON.stringify(reply)).not.toMatch(/chargeRate|2500/)
    expect((await world.db.shift.findUnique({ where: { id: reply.items[0].id } })).chargeRate).toBe(
      2500,
    )
    expect(await alerts(org.staff[0], "offer")).toHaveLength(1)
  })

  test("a repeat after a lost reply makes no more drafts", async () => {
    const org = await world.org()
    const shift = await org.shift()
    const request = () =>
      ok(
        copy(
          org,
          [shift],
          { dates: ["2027-03-09", "5 Mar 2027", "2027-03-09"], skipExisting: true },
          { "Idempotency-Key": "once" },
        ),
      )
    const first = await request()
    expect(first.items.map(({ date }) => date)).toEqual(["2027-03-05", "2027-03-09"])
    expect(await request()).toEqual(first)
    expect(await drafts(org)).toHaveLength(3)
    expect(await items(org.manager, `/shifts/${first.items[0].id}/history`)).toHaveLength(1)
  })

  test("copying a week again adds only what is missing, and keeps twins", async () => {
    const org = await world.org()
    const week = [await org.shift(), await org.shift()]
    const again = () => ok(copy(org, week, { days: 7, skipExisting: true }))
    expect((await again()).items).toHaveLength(2)
    week.push(await org.shift({ title: "Late bar" }))
    expect((await again()).items).toMatchObject([{ title: "Late bar" }])
  })

  test("a time that the clocks skip or repeat is named, and never guessed", async () => {
    const org = await world.org()
    const night = await org.shift({
      title: "Night",
      date: "2027-03-20",
      start: "20:00",
      end: "01:30",
    })
    const { items: made, skipped } = await ok(
      copy(org, [night], { dates: ["2027-03-26", "2027-03-27", "2027-10-30"] }),
    )
    expect(made).toMatchObject([{ date: "2027-03-26" }])
    expect(skipped.map(({ message }) => message)).toEqual([
      "Night was not copied to Sat 27 Mar. There is no 01:30 on Sun 28 Mar: the clocks go forward and skip it.",
      expect.stringContaining("Sat 30 Oct. 01:30 happens twice"),
    ])
    expect(await outcome(copy(org, [night], { days: 7 }))).toBe("422 cannot_copy")
  })

  test("bad requests copy nothing", async () => {
    const [org, other] = [await world.org(), await world.org()]
    const shift = await org.shift()
    expect(await outcome(copy(org, [shift, await other.shift()], { days: 7 }))).toBe(
      "404 not_found",
    )
    for (const body of [{}, { days: 7, dates: ["2027-03-09"] }, { days: -1 }, { days: 1.5 }]) {
      expect(await outcome(copy(org, [shift], body))).toBe("422 invalid")
    }
    await world.db.jobRole.update({ where: { id: org.jobRoleId }, data: { archived: true } })
    expect((await copy(org, [shift], { days: 7 })).body.error.message).toMatch(
      /Waiter role is archived/,
    )
    expect(await drafts(org)).toHaveLength(1)
  })
})

describe("drafts", () => {
  test("Send all offers each once, names what it left, and widens no shortlist", async () => {
    const [org, other] = [await world.org({ staff: ["Ada", "Bo"] }), await world.org()]
    const [ada, bo] = org.staff
    const chef = await world.db.jobRole.create({
      data: { orgId: org.id, name: "Chef", defaultPayRate: 1 },
    })
    const ready = await org.shift()
    const past = await org.shift({ title: "Past", date: "2027-02-01" })
    const unstaffed = await org.shift({ title: "Kitchen", date: "2027-03-04", jobRoleId: chef.id })
    const { shift: shortlisted } = await org.offer({ date: "2027-03-03" }, [ada])
    const foreign = await other.shift()
    const all = [ready, past, unstaffed, shortlisted, foreign]
    const reply = await ok(send(org, all))
    expect(reply.sent).toEqual([ready.id, shortlisted.id])
    expect(reply.skipped.map(({ message }) => message)).toEqual([
      "A draft was not sent, because it has been deleted.",
      "Past, Mon 1 Feb 09:00–17:00 was not sent. This shift has already ended.",
      "Kitchen, Thu 4 Mar 09:00–17:00 was not sent. Nobody has the Chef role yet. Give it to someone in Team first.",
    ])
    expect(await ok(send(org, all))).toEqual(reply)
    expect(await alerts(bo, "offer")).toHaveLength(1)
    expect(await statuses(org, shortlisted.id)).toEqual({ Ada: "pending" })
    expect(await drafts(other)).toHaveLength(1)
  })

  test("only an organisation's own drafts are deleted, and a repeat succeeds", async () => {
    const [org, other] = [await world.org(), await world.org()]
    const [draft, foreign, { shift: sent }] = [
      await org.shift(),
      await other.shift(),
      await org.offer(),
    ]
    expect(await outcome(remove(org, [draft, sent]))).toBe("409 not_draft")
    expect(await drafts(org)).toHaveLength(1)
    await ok(remove(org, [draft, foreign]))
    await ok(remove(org, [draft]))
    expect(await drafts(org)).toEqual([])
    expect(await drafts(other)).toHaveLength(1)
  })

  test("suggestions are this organisation's latest titles and venues, each once", async () => {
    const [org, other] = [await world.org(), await world.org()]
    await other.shift({ title: "Secret" })
    await org.shift()
    await org.shift({ title: "Late bar", date: "2027-03-09" })
    expect(await ok(org.manager.get(`/orgs/${org.id}/shifts/suggestions`))).toEqual({
      titles: ["Late bar", "Gala dinner"],
      addresses: ["1 Quay Street, Bristol"],
    })
  })
})
