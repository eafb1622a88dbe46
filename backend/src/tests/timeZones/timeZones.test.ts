import fc from "fast-check"

import { DAY_MS, lookUpOffset, MINUTE_MS } from "@core/rules/time"
import { adoptOffsetChanges, sentOffsetMs } from "@core/rules/timeZones"

import { findOffsetChanges } from "../../services/timeZones/timeZones.service"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

const startOf = (year: number) => Date.UTC(year, 0)

/** Holds what an app works out from `changes` equal to the server's own rules. */
function expectAgreement(zone: string, changes, from: number, to: number, numRuns: number) {
  // Under another name, so that the server in this process does not adopt them too.
  adoptOffsetChanges("As sent", changes)
  const instants = [
    ...changes.slice(1).flatMap(([minute]) => [minute * MINUTE_MS - 1, minute * MINUTE_MS]),
    ...fc.sample(fc.noBias(fc.integer({ min: from, max: to })), { seed: from, numRuns }),
  ]
  const wrong = instants.filter((at) => sentOffsetMs("As sent", at) !== lookUpOffset(zone, at))
  expect(wrong.map((at) => `${zone} ${new Date(at).toISOString()}`)).toEqual([])
}

test("the apps and the server agree in every zone, in this year and in a random one", async () => {
  const zones = Intl.supportedValuesOf("timeZone")
  const years = fc.sample(fc.noBias(fc.integer({ min: 2000, max: 2099 })), {
    seed: 1,
    numRuns: zones.length,
  })
  expect(zones.length).toBeGreaterThan(400)
  for (const [index, zone] of zones.entries()) {
    for (const year of [2027, years[index]]) {
      const [from, to] = [startOf(year), startOf(year + 1)]
      expectAgreement(zone, await findOffsetChanges(zone, from, to), from, to, 15)
    }
  }
})

test("no zone keeps an offset so briefly that the search could step over it", () => {
  const rules: Record<string, number[][]> = (Intl.DateTimeFormat as any).tzData
  const brief = Object.entries(rules).filter(([, rows]) => {
    const changes = rows.filter(
      ([at, , offset], index) => at > startOf(2000) / 1000 && offset !== rows[index - 1][2],
    )
    return changes.some(
      ([at], index) => index > 0 && at - changes[index - 1][0] <= (6 * DAY_MS) / 1000,
    )
  })
  expect(Object.keys(rules).length).toBeGreaterThan(400)
  expect(brief.map(([zone]) => zone)).toEqual([])
})

test.each(["America/Havana", "asia/gaza", "UTC"])(
  "%s is sent for the whole century",
  async (name) => {
    const { manager } = await world.org()
    const { changes } = await ok(manager.get(`/time-zones?name=${name}`))
    expectAgreement(name, changes, startOf(2000), startOf(2100), 500)
  },
)

test.each(["Mars/Olympus", "EST", ""])("the zone %j is refused", async (name) => {
  const { manager } = await world.org()
  expect((await manager.get(`/time-zones?name=${name}`)).status).toBe(422)
})
