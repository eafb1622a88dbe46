import { allJobs } from "../../jobs/allJobs"
import { schedule } from "../../jobs/schedule"
import { HOLD_MS, recordClock, watchClock } from "../../services/shared/clockWatch"
import { type Limit, spend } from "../../services/shared/limits"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const YEAR = 366 * DAY
/** The time that has really passed, whatever the clock says. */
let elapsed = 0

beforeEach(async () => {
  await world.restart()
  await recordClock(world.ctx)
  await watchClock(world.ctx, () => elapsed)
})
afterEach(() => jest.restoreAllMocks())

function pass(ms: number) {
  elapsed += ms
  world.clock.advance(ms)
}

/** Each job gets the one run that the scheduler gives it at a start. */
const runScheduledJobs = () => schedule(world.ctx, allJobs).stop()
const problems = async () => (await ok(world.api.get("/health"))).problems
const statusOf = async (id: string) => (await world.db.offer.findUnique({ where: { id } }))!.status

test("half a minute a year ahead closes no offer, ends no sign-in and sweeps nothing", async () => {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const { offerId } = await org.offer()
  await org.book(bo, { start: "18:00", end: "22:00" })
  const alerts = await world.db.notification.count()

  world.clock.advance(YEAR)
  await runScheduledJobs()
  pass(MINUTE / 2)
  await ok(ada.get("/me"))
  await ok(world.api.post("/auth/code", { email: ada.email }))
  await runScheduledJobs()
  expect(await problems()).toEqual([expect.stringMatching(/clock has leapt/)])
  expect(world.logs.filter(({ msg }) => /leapt ahead/.test(msg))).toHaveLength(1)

  world.clock.advance(-YEAR)
  expect(await problems()).toEqual([])
  await runScheduledJobs()
  expect(await world.db.notification.count()).toBe(alerts)
  await ok(ada.post(`/offers/${offerId(ada)}/accept`))
  const { body } = await world.api.post("/auth/code", { email: ada.email })
  expect(body.error?.retryAfterSeconds ?? 0).toBeLessThanOrEqual(60)
})

test("after a real outage of months, the jobs wait ten minutes and then catch up", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { offerId } = await org.offer()
  await world.restart(() => world.clock.advance(YEAR))
  await watchClock(world.ctx, () => elapsed)

  await runScheduledJobs()
  expect(await statusOf(offerId(ada))).toBe("pending")
  pass(HOLD_MS)
  await runScheduledJobs()
  expect(await statusOf(offerId(ada))).toBe("withdrawn")
  expect((await ada.get("/me")).status).toBe(401)
  expect(await problems()).toEqual([])
})

test("a request limit that was reached a year ahead does not last a year", async () => {
  const limit: Limit = {
    name: "trial",
    points: 2,
    seconds: 60,
    scaled: false,
    message: "Slow down.",
  }
  const use = () => spend(world.ctx, limit, "key").catch((error) => error.detail.retryAfterSeconds)
  const ahead = jest.spyOn(Date, "now").mockReturnValue(Date.now() + YEAR)
  await use()
  await use()
  ahead.mockRestore()
  const waits = [await use(), await use(), await use()]
  expect(waits.slice(0, 2)).toEqual([undefined, undefined])
  expect(waits[2]).toBeLessThanOrEqual(60)
})
