import type { Db } from "../../database/client"

const meet = (a: Date[], b: Date[]) => a[0] < b[1] && b[0] < a[1]
const pairs = (rows) => rows.flatMap((a, index) => rows.slice(index + 1).map((b) => [a, b]))

/** Returns a check, from the rows alone, of what must hold whatever people did and in any order. */
export function watchInvariants(db: Db, orgIds: string[]) {
  const where = { orgId: { in: orgIds } }
  const seenApproved = new Map()

  return async function check(now: Date) {
    const [shifts, offers, bookings, timesheets, members] = await Promise.all([
      db.shift.findMany({ where }),
      db.offer.findMany({ where }),
      db.booking.findMany({ where }),
      db.timesheet.findMany({ where }),
      db.membership.findMany({ where }),
    ])
    const faults = []
    const must = (holds: boolean, rule: string, about: unknown) =>
      holds || faults.push({ rule, about })
    const live = bookings.filter(({ cancelledAt }) => !cancelledAt)
    const isIn = (timesheet) => ["submitted", "approved"].includes(timesheet?.status)
    const isActive = (row) =>
      members.find((m) => m.orgId === row.orgId && m.userId === row.userId).active

    for (const shift of shifts) {
      const booked = live.filter(({ shiftId }) => shiftId === shift.id)
      must(booked.length <= shift.places, "no overbooking", shift)
      if (shift.status === "filled") must(booked.length === shift.places, "filled is full", shift)
      if (shift.status === "offered") must(booked.length < shift.places, "offered has room", shift)
      for (const { startsAt, endsAt } of booked) {
        must(
          +startsAt === +shift.startsAt && +endsAt === +shift.endsAt,
          "bookings follow the shift",
          shift,
        )
      }
      for (const offer of offers.filter(({ shiftId }) => shiftId === shift.id)) {
        const isBooked = booked.some(({ userId }) => userId === offer.userId)
        must(
          isBooked === ["accepted", "confirmed"].includes(offer.status),
          "offers match bookings",
          offer,
        )
        if (!["pending", "available"].includes(offer.status)) continue
        must(shift.status === "offered", "open offers are on open shifts", offer)
        must(isActive(offer), "open offers are to active members", offer)
      }
    }
    for (const [a, b] of pairs(live)) {
      must(
        a.userId !== b.userId || !meet([a.startsAt, a.endsAt], [b.startsAt, b.endsAt]),
        "no overlap",
        [a, b],
      )
    }
    for (const booking of bookings) {
      const timesheet = timesheets.find(({ bookingId }) => bookingId === booking.id)
      must(booking.hoursIn === isIn(timesheet), "hoursIn follows the timesheet", booking)
      const { payRate } = shifts.find(({ id }) => id === booking.shiftId)
      const isSettled = timesheet ? timesheet.status === "approved" : booking.cancelledAt
      must(
        isSettled || (timesheet ?? booking).payRate === payRate,
        "the rate shown is the rate paid",
        booking,
      )
      const isAhead = !booking.cancelledAt && !booking.hoursIn && booking.startsAt > now
      must(!isAhead || isActive(booking), "future bookings are of active members", booking)
    }
    for (const [a, b] of pairs(timesheets.filter(isIn))) {
      const isSamePayer = a.userId === b.userId && a.orgId === b.orgId
      must(!isSamePayer || !meet([a.start, a.end], [b.start, b.end]), "minutes are paid once", [
        a,
        b,
      ])
    }
    expect(faults).toEqual([])

    const withDates = timesheets.map((timesheet) => {
      const { shiftId } = bookings.find(({ id }) => id === timesheet.bookingId)
      return { ...timesheet, date: shifts.find(({ id }) => id === shiftId).date }
    })
    for (const seen of seenApproved.values()) {
      expect(withDates.find(({ id }) => id === seen.id)).toMatchObject(seen)
    }
    for (const timesheet of withDates)
      if (timesheet.status === "approved") seenApproved.set(timesheet.id, timesheet)
    return { shifts, offers, bookings, timesheets }
  }
}
