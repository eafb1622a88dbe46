import { alsoJoin, at, inPairs, items, outcome } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

test("the rota spans organisations, and dates bound it by each shift's own date", async () => {
  const org = await world.org()
  const far = await world.org({ staff: 0, name: "Far Agency", timezone: "Pacific/Kiritimati" })
  const [ada] = org.staff
  await alsoJoin(far, ada)
  await org.book(ada, { title: "a", date: "2027-03-09", start: "01:00", end: "02:00" })
  await far.book(ada, { title: "b", date: "2027-03-10", start: "00:00", end: "04:00" })
  await org.book(ada, { title: "c", date: "2027-03-11", start: "23:00", end: "04:00" })
  await org.book(ada, { title: "d", date: "2027-03-12" })
  const titles = async (query) =>
    (await inPairs(ada, `/bookings${query}`)).map(({ shift }) => shift.title).join("")
  expect(await titles("")).toBe("abcd")
  expect(await titles("?from=2027-03-10&to=2027-03-11")).toBe("bc")
  expect(await titles(`?from=${at("03:00", "2027-03-12")}`)).toBe("cd")
  expect(await titles(`?to=${at("12:00", "2027-03-09")}`)).toBe("ab")
  expect(await outcome(ada.get("/bookings?from=soon"))).toBe("422 invalid")
  expect((await items(ada, "/bookings"))[1]).toMatchObject({
    shift: {
      orgName: "Far Agency",
      address: "1 Quay Street, Bristol",
      timezone: "Pacific/Kiritimati",
    },
    offer: { status: "accepted" },
    timesheet: null,
  })
})

describe("availability", () => {
  test("days are set and unset one at a time; dates hold in every organisation", async () => {
    const [org, other] = [await world.org(), await world.org()]
    const [ada] = org.staff
    await alsoJoin(other, ada)
    const change = (body) => ada.patch(`/orgs/${org.id}/availability`, body)
    await ok(
      change({
        weekly: [
          { weekday: 0, available: true },
          { weekday: 2, available: true },
        ],
      }),
    )
    const exceptions = [{ date: "2027-03-02", available: false }]
    expect(await ok(change({ weekly: [{ weekday: 0, available: null }], exceptions }))).toEqual({
      weekly: [{ weekday: 2, available: true }],
      exceptions,
    })
    expect(await ok(ada.get(`/orgs/${other.id}/availability`))).toEqual({ weekly: [], exceptions })
    expect(await outcome(change({ exceptions: [{ date: "2027-02-28", available: true }] }))).toBe(
      "422 past_date",
    )
    expect(await outcome(change({ weekly: [{ weekday: 7, available: true }] }))).toBe("422 invalid")
  })

  test("it advises the manager, exceptions win, and it blocks nothing", async () => {
    const org = await world.org({ staff: ["Ada", "Bo", "Cy", "Di", "Éd", "Flo"] })
    const other = await world.org({ staff: 0 })
    const [ada, bo, cy, di, ed] = org.staff
    const set = (who, available, exceptions = []) =>
      ok(
        who.patch(`/orgs/${org.id}/availability`, {
          weekly: [{ weekday: 2, available }],
          exceptions,
        }),
      )
    await set(ada, true)
    await set(bo, false)
    await set(cy, false, [{ date: "2027-03-02", available: true }])
    await org.book(di)
    await set(ed, true)
    await alsoJoin(other, ed)
    await other.book(ed)

    const { shift } = await org.book(bo)
    const path = `/shifts/${shift.id}/candidates`
    const listed = await inPairs(org.manager, path)
    expect(listed.map(({ availability }) => availability)).toEqual([
      "available",
      "unavailable",
      "available",
      "booked",
      "unavailable",
      "unknown",
    ])
    expect(listed[1]).toMatchObject({ offerStatus: "accepted", canBeOffered: false })
    expect(await ok(org.manager.get(`${path}?search=ED`))).toMatchObject({
      items: [{ name: "Éd", offerStatus: null, canBeOffered: true }],
      total: 6,
    })
    expect(await items(org.manager, `${path}?search=%25`)).toEqual([])
  })
})
