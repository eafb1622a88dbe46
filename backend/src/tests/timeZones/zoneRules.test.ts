import { sharedWorld } from "../support/suite"

const world = sharedWorld()

// These changed in 2026, after the rules that Node 20 was built with.
it.each([
  ["America/Vancouver", "2027-12-15T16:00:00.000Z"],
  ["America/Edmonton", "2027-12-15T15:00:00.000Z"],
  ["Africa/Casablanca", "2027-12-15T09:00:00.000Z"],
])("starts 09:00 in %s when a phone would", async (timezone, startsAt) => {
  const org = await world.org({ timezone, staff: 0 })
  expect(await org.shift({ date: "2027-12-15" })).toMatchObject({ startsAt })
})
