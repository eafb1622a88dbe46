import { fakeGateways } from "@test/app/fakeGateways"
import { startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"

import { callRoute } from "@/services/api/client"
import { accountRoutes } from "@core/contract/account"
import { timeIn } from "@core/rules/time"
import { adoptOffsetChanges } from "@core/rules/timeZones"

const world = standInWorld()

const RULES = /time-zones/
const JULY = "2027-07-01T12:00:00Z"
const readMe = ({ store }) => store.dispatch(callRoute(accountRoutes.readMe, {}))
const asked = (phone) => phone.wire.requests.filter(({ line }) => RULES.test(line)).length

afterEach(() => adoptOffsetChanges("Europe/London", []))

test("times follow the server's rules and not the device's, also after an offline start", async () => {
  const { manager } = await world.org()
  const phone = fakeGateways()
  phone.wire.fail({ status: 200, body: { changes: [[0, 180]] } }, RULES)
  const first = startRuntime({ as: manager, phone })
  await readMe(first)
  expect(timeIn(JULY, "Europe/London")).toBe("15:00")

  first.stop()
  adoptOffsetChanges("Europe/London", [])
  phone.network.set(false)
  startRuntime({ phone })
  expect(timeIn(JULY, "Europe/London")).toBe("15:00")
})

test("a read waits for its zone's rules, which are then asked for once a day", async () => {
  const { manager } = await world.org()
  const phone = fakeGateways()
  const mend = phone.wire.fail("timeout", RULES)
  const app = startRuntime({ as: manager, phone })
  expect((await readMe(app)).error.kind).toBe("timeout")

  mend()
  await readMe(app)
  const before = asked(phone)
  await readMe(app)
  expect(asked(phone)).toBe(before)

  await world.travel(25 * 60 * 60_000)
  phone.wire.fail("timeout", RULES)
  expect((await readMe(app)).data.user.id).toBe(manager.id)
  expect(asked(phone)).toBeGreaterThan(before)
  expect(timeIn(JULY, "Europe/London")).toBe("13:00")
})
