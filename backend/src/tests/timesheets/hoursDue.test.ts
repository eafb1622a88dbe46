import { mayHaveWorked } from "@core/rules/timesheets"

import { mayHaveHours } from "../../services/timesheets/hoursDue.queries"
import { at, worked } from "../shifts/shiftSteps"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

const CANCELLED_AT = [null, "08:59", "09:00", "12:00", "16:59", "17:00", "17:01"]
const MARKS = [null, at("08:50")].flatMap((checkInAt) =>
  [null, at("18:00")].map((didNotWorkAt) => ({ checkInAt, didNotWorkAt })),
)

test("SQL and TypeScript agree on whether a booking may have been worked", async () => {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const without = await org.book(org.staff[0])
  const withTimesheet = await worked(world, org, org.staff[1])
  const verdicts = new Set()
  for (const { bookingId: id } of [without, withTimesheet]) {
    for (const time of CANCELLED_AT) {
      for (const marks of MARKS) {
        const booking = await world.db.booking.update({
          where: { id },
          data: { cancelledAt: time && at(time), ...marks },
          include: { timesheet: true },
        })
        const found = await world.db.$queryRaw<unknown[]>`
          SELECT id FROM "Booking" b WHERE id = ${id}::uuid AND ${mayHaveHours()}`
        expect([booking, found.length === 1]).toEqual([booking, mayHaveWorked(booking)])
        verdicts.add(found.length)
      }
    }
  }
  expect(verdicts.size).toBe(2)
})
