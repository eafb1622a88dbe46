import {
  ALERT_CATEGORIES,
  type AlertType,
  alertTypesWhere,
  MANAGER_ALERT_TYPES,
  REPLY_TYPES,
} from "@core/rules/alertKinds"

import { Prisma } from "../../database/client"

// Conditions on an alert `n`, shared by the bell, the socket, push and mail.

/** Written out, not sent as a parameter, so that PostgreSQL can match it to a partial index. */
export function typeList(types: readonly AlertType[]): Prisma.Sql {
  return Prisma.raw(`(${types.map((type) => `'${type}'`).join(", ")})`)
}

export const IS_REPLY = Prisma.sql`n.type IN ${typeList(REPLY_TYPES)}`

/** Whether what it opens is still there, and its recipient may still open it. */
const CAN_BE_OPENED = Prisma.sql`CASE
  WHEN n.type = 'message' THEN m.active AND EXISTS (
    SELECT FROM "ConversationMember" WHERE "conversationId" = n."refId" AND "userId" = n."userId")
  WHEN n.type = 'joined' THEN EXISTS (
    SELECT FROM "Membership" WHERE "orgId" = n."orgId" AND "userId" = n."refId" AND "leftAt" IS NULL)
  WHEN n.type = 'submit' THEN EXISTS (
    SELECT FROM "Timesheet" WHERE id = n."refId" AND status <> 'draft')
  ELSE true END`

/** Whether `m` is its recipient's membership, and lets them see and open it as what they now are. */
export const IS_VISIBLE = Prisma.sql`m."orgId" = n."orgId" AND m."userId" = n."userId"
  AND (n.type NOT IN ${typeList(MANAGER_ALERT_TYPES)} OR m.active AND m.role = 'manager')
  AND ${CAN_BE_OPENED}`

/** The visible alerts `n`, each with its organisation `o` and its recipient's membership `m`. */
export const VISIBLE_ALERTS = Prisma.sql`
  "Notification" n JOIN "Organisation" o ON o.id = n."orgId" JOIN "Membership" m ON ${IS_VISIBLE}`

/** Whether the user `u`, whose settings `prefs` may be absent, wants to be told of this type. */
export function wantsType(type: Prisma.Sql): Prisma.Sql {
  const cases = ALERT_CATEGORIES.map((name) => {
    const types = typeList(alertTypesWhere(({ category }) => category === name))
    return Prisma.sql`WHEN ${type} IN ${types} THEN prefs.${Prisma.raw(name)}`
  })
  return Prisma.sql`(u."notificationsOn" AND CASE ${Prisma.join(cases, " ")} END IS NOT FALSE)`
}

/** Follows `VISIBLE_ALERTS`, and brings in what `IS_WANTED` reads. */
export const WITH_RECIPIENT = Prisma.sql`
  JOIN "User" u ON u.id = n."userId" LEFT JOIN "AlertSettings" prefs ON prefs."userId" = u.id`

export const IS_WANTED = wantsType(Prisma.sql`n.type`)

/** False once the alert has been dealt with or overtaken. It then counts as read, and is not sent. */
export function stillMatters(now: Date): Prisma.Sql {
  const shift = Prisma.sql`SELECT FROM "Shift" WHERE id = n."shiftId"`
  const notEndedSince = Prisma.sql`
    NOT EXISTS (${shift} AND "endsAt" > n."createdAt" AND "endsAt" <= ${now})`
  const pendingOffer = Prisma.sql`
    SELECT FROM "Offer" WHERE "shiftId" = n."shiftId" AND "userId" = n."userId" AND status = 'pending'`
  const bookings = Prisma.sql`
    SELECT FROM "Booking" WHERE "shiftId" = n."shiftId" AND "cancelledAt" IS NULL`
  const ownBooking = Prisma.sql`${bookings} AND "userId" = n."userId"`
  const namedBooking = Prisma.sql`SELECT FROM "Booking" WHERE id = n."refId"`
  const timesheet = Prisma.sql`SELECT FROM "Timesheet" WHERE id = n."refId"`
  return Prisma.sql`CASE
    WHEN n.type IN ('offer', 'offerChanged') THEN EXISTS (${pendingOffer}) AND ${notEndedSince}
    WHEN n.type IN ('confirmed', 'booked') THEN EXISTS (${ownBooking}) AND ${notEndedSince}
    WHEN n.type = 'changed' THEN (EXISTS (${ownBooking}) OR EXISTS (${pendingOffer})) AND ${notEndedSince}
    WHEN n.type = 'notSelected'
      THEN NOT EXISTS (${ownBooking}) AND NOT EXISTS (${pendingOffer}) AND ${notEndedSince}
    WHEN n.type = 'cancelled' THEN NOT EXISTS (${ownBooking} AND id IS DISTINCT FROM n."bookingId")
    WHEN n.type = 'reminder' THEN EXISTS (${namedBooking} AND NOT "hoursIn" AND "didNotWorkAt" IS NULL
      AND ("cancelledAt" IS NULL OR "cancelledAt" < n."createdAt") AND "endsAt" <= n."createdAt")
      AND NOT EXISTS (
        SELECT FROM "Timesheet" WHERE "bookingId" = n."refId" AND "submittedAt" >= n."createdAt")
    WHEN n.type = 'didNotWork' THEN EXISTS (${namedBooking} AND "didNotWorkAt" IS NOT NULL)
    WHEN n.type = 'return'
      THEN EXISTS (${timesheet} AND status = 'returned' AND "reviewedAt" <= n."createdAt")
    WHEN n.type = 'submit'
      THEN EXISTS (${timesheet} AND status = 'submitted' AND "submittedAt" <= n."createdAt")
    WHEN ${IS_REPLY} THEN ${notEndedSince}
      AND NOT EXISTS (${shift} AND (status = 'cancelled' OR mode = 'confirm' AND status = 'filled'))
    WHEN n.type = 'dropped' THEN EXISTS (${shift} AND status = 'offered' AND "endsAt" > ${now})
    WHEN n.type = 'cannotAttend' THEN ${notEndedSince}
      AND EXISTS (${bookings} AND id = n."bookingId" AND "cannotAttendAt" IS NOT NULL)
    WHEN n.type = 'canAttend' THEN ${notEndedSince}
      AND EXISTS (${bookings} AND id = n."bookingId" AND "cannotAttendAt" IS NULL)
    WHEN n.type = 'joined' THEN EXISTS (
      SELECT FROM "Membership" WHERE "orgId" = n."orgId" AND "userId" = n."refId"
        AND active AND role = 'staff' AND cardinality("jobRoles") = 0)
    ELSE true END`
}
