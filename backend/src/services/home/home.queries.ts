import type { z } from "zod"

import { type managerHome, MAX_UNREAD_ALERTS, type staffHome } from "@core/contract/home"
import { dateIn, DAY_MS, dayBounds, type Span } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { unreadAlertCount } from "../alerts/alertList.queries"
import { CURRENT_MEMBERS } from "../chat/chat.queries"
import { noOtherManager } from "../members/managers.queries"
import { IS_NEWCOMER } from "../members/members.queries"
import { UNOFFERED } from "../offers/roleOffers.queries"
import type { Actor } from "../shared/actor"
import { plannedOnce } from "../shared/stablePlans"
import { hoursAreDue } from "../timesheets/hoursDue.queries"

// Every open app reads its home after each change, so the counts share one statement.

export type StaffHome = z.input<typeof staffHome>
export type ManagerHome = z.input<typeof managerHome>

/** How many things a home screen lists before its badge takes over. */
const THINGS_LISTED = 5

export const SHIFT_BRIEF = Prisma.sql`
  s.id AS "shiftId", s.title, s.address, s.date, s.start, s."end", s."startsAt", s."endsAt"`

export const JOB_ROLE_NAME = Prisma.sql`
  (SELECT name FROM "JobRole" WHERE id = s."jobRoleId") AS "jobRoleName"`

const OPEN_PLACES = Prisma.sql`s.places - (
  SELECT count(*) FROM "Booking" WHERE "shiftId" = s.id AND "cancelledAt" IS NULL)`

function countOf(rows: Prisma.Sql): Prisma.Sql {
  return Prisma.sql`(SELECT count(*)::int FROM ${rows})`
}

/** How many offers a person has yet to answer, in every organisation. */
export function offersToAnswer(userId: Prisma.Sql, now: Date): Prisma.Sql {
  return countOf(Prisma.sql`"Offer" waiting JOIN "Shift" offered ON offered.id = waiting."shiftId"
    WHERE waiting."userId" = ${userId} AND waiting.status = 'pending' AND offered."endsAt" > ${now}`)
}

function owingHours({ orgId, userId }: Actor, now: Date): Prisma.Sql {
  return Prisma.sql`"Booking" b JOIN "Shift" s ON s.id = b."shiftId"
    WHERE b."userId" = ${userId}::uuid AND b."orgId" = ${orgId}::uuid AND ${hoursAreDue(now)}`
}

function unreadCounts({ orgId, userId }: Actor, now: Date): Prisma.Sql {
  return Prisma.sql`
    (SELECT coalesce(sum(c."lastSeq" - cm."readSeq"), 0)::int
      FROM ${CURRENT_MEMBERS}
      WHERE cm."userId" = ${userId}::uuid AND c."orgId" = ${orgId}::uuid) AS "unreadMessages",
    LEAST(${unreadAlertCount(now, userId)}, ${MAX_UNREAD_ALERTS}::int) AS "unreadAlerts"`
}

async function selectOne<Row>(db: Tx, columns: Prisma.Sql): Promise<Row> {
  const [row] = await db.$queryRaw<[Row]>(plannedOnce(Prisma.sql`SELECT ${columns}`))
  return row
}

/** Rows as a JSON array, so that a short list costs no statement of its own. */
function listOf(select: Prisma.Sql): Prisma.Sql {
  return Prisma.sql`(SELECT coalesce(json_agg(listed), '[]') FROM (${select}) listed)`
}

/** JSON holds instants as text, which the reply's schema wants as dates. */
function withDates<Shift extends Span>(shift: Shift): Shift & Span<Date> {
  return { ...shift, startsAt: new Date(shift.startsAt), endsAt: new Date(shift.endsAt) }
}

export async function selectStaffHome(db: Tx, now: Date, viewer: Actor): Promise<StaffHome> {
  const userId = Prisma.sql`${viewer.userId}::uuid`
  const hoursDue = Prisma.sql`
    SELECT ${SHIFT_BRIEF}, b.id AS "bookingId",
      (SELECT status = 'returned' FROM "Timesheet" WHERE "bookingId" = b.id) IS TRUE AS returned
    FROM ${owingHours(viewer, now)} ORDER BY b."endsAt" LIMIT ${THINGS_LISTED}`

  const [summary, [nextShift = null]] = await Promise.all([
    selectOne<Omit<StaffHome, "nextShift">>(
      db,
      Prisma.sql`${unreadCounts(viewer, now)}, ${offersToAnswer(userId, now)} AS "offersToAnswer",
        ${countOf(owingHours(viewer, now))} AS "hoursToSend", ${listOf(hoursDue)} AS "hoursDue"`,
    ),
    db.$queryRaw<StaffHome["nextShift"][]>`
      SELECT ${SHIFT_BRIEF}, s.timezone, s."orgId", b.id AS "bookingId", b."checkInAt",
        b."cannotAttendAt" IS NOT NULL AS "cannotAttend",
        (SELECT name FROM "Organisation" WHERE id = s."orgId") AS "orgName"
      FROM "Booking" b JOIN "Shift" s ON s.id = b."shiftId"
      WHERE b."userId" = ${userId} AND NOT b."hoursIn" AND b."endsAt" > ${now}
        AND b."cancelledAt" IS NULL
      ORDER BY b."endsAt" LIMIT 1`,
  ])
  return { ...summary, hoursDue: summary.hoursDue.map(withDates), nextShift }
}

function firstSteps({ orgId, userId }: Actor): Prisma.Sql {
  const inOrg = Prisma.sql`"orgId" = ${orgId}::uuid`
  return Prisma.sql`
    CASE WHEN NOT EXISTS (
      SELECT FROM "Shift" s WHERE ${inOrg} AND status IN ('filled', 'completed')
        AND EXISTS (SELECT FROM "Booking" WHERE "shiftId" = s.id)
    ) THEN json_build_object(
      'jobRoleAdded', EXISTS (SELECT FROM "JobRole" WHERE ${inOrg} AND NOT archived),
      'staffJoined', EXISTS (
        SELECT FROM "Membership" WHERE ${inOrg} AND active AND "userId" <> ${userId}::uuid),
      'jobRoleGiven', EXISTS (
        SELECT FROM "Membership" WHERE ${inOrg} AND active AND cardinality("jobRoles") > 0),
      'offerSent', EXISTS (SELECT FROM "Shift" WHERE ${inOrg} AND status = 'offered')
    ) END`
}

export async function selectManagerHome(
  db: Tx,
  now: Date,
  viewer: Actor & { timezone: string },
): Promise<ManagerHome> {
  const { orgId, userId, timezone } = viewer
  const inOrg = Prisma.sql`"orgId" = ${orgId}::uuid`
  const onOffer = Prisma.sql`s.${inOrg} AND s.status = 'offered' AND s."endsAt" > ${now}`
  const sent = Prisma.sql`s.${inOrg} AND s.status IN ('offered', 'filled')`
  const soonestFew = Prisma.sql`ORDER BY s."startsAt", s.id LIMIT ${THINGS_LISTED}`
  const afterToday = Prisma.sql`s."startsAt" >= ${dayBounds(dateIn(now, timezone), timezone).endsAt}`
  const unoffered = Prisma.sql`"Shift" s WHERE ${onOffer} AND ${afterToday} AND ${UNOFFERED}`
  const toReview = Prisma.sql`
    "Timesheet" WHERE ${inOrg} AND status = 'submitted'
      AND ("userId" <> ${userId}::uuid OR ${noOtherManager(orgId, userId)})`
  const toConfirm = Prisma.sql`
    "Shift" s, LATERAL (
      SELECT count(*)::int AS available FROM "Offer"
      WHERE "shiftId" = s.id AND status = 'available') replies
    WHERE ${onOffer} AND s.mode = 'confirm' AND replies.available > 0`
  // People say so only once it is too late to decline, so the shift is at most a day away.
  const cannotAttend = Prisma.sql`
    SELECT ${SHIFT_BRIEF}, b."userId", m."displayName" AS name, u.phone,
      coalesce(b."cannotAttendReason", '') AS reason
    FROM "Shift" s, LATERAL (
      SELECT * FROM "Booking" WHERE "shiftId" = s.id AND "cancelledAt" IS NULL
        AND "cannotAttendAt" IS NOT NULL AND "checkInAt" IS NULL OFFSET 0) b
    JOIN "Membership" m ON m."orgId" = b."orgId" AND m."userId" = b."userId" AND m."leftAt" IS NULL
    JOIN "User" u ON u.id = b."userId"
    WHERE ${sent} AND s."endsAt" > ${now} AND s."startsAt" <= ${new Date(now.getTime() + DAY_MS)}
    ORDER BY s."startsAt", s.id, b."cannotAttendAt"`
  const nextStart = Prisma.sql`
    SELECT json_build_object('date', s.date, 'start', s.start) FROM "Shift" s
    WHERE ${sent} AND ${afterToday}
    ORDER BY s."startsAt" LIMIT 1`

  const home = await selectOne<ManagerHome>(
    db,
    Prisma.sql`${unreadCounts(viewer, now)},
      (SELECT coalesce(sum(${OPEN_PLACES}), 0)::int FROM "Shift" s WHERE ${onOffer}) AS "openPlaces",
      ${countOf(toReview)} AS "sheetsToReview",
      ${countOf(Prisma.sql`"Membership" m WHERE ${inOrg} AND ${IS_NEWCOMER}`)} AS newcomers,
      ${listOf(cannotAttend)} AS "cannotAttend",
      ${listOf(Prisma.sql`SELECT ${SHIFT_BRIEF}, replies.available FROM ${toConfirm} ${soonestFew}`)}
        AS "teamsToConfirm",
      ${countOf(toConfirm)} AS "teamsToConfirmCount",
      ${listOf(Prisma.sql`SELECT ${SHIFT_BRIEF}, ${JOB_ROLE_NAME} FROM ${unoffered} ${soonestFew}`)}
        AS unoffered,
      ${countOf(unoffered)} AS "unofferedCount",
      ${offersToAnswer(Prisma.sql`${userId}::uuid`, now)} AS "ownOffers",
      ${countOf(owingHours(viewer, now))} AS "ownHoursDue",
      (${nextStart}) AS "nextStart",
      ${firstSteps(viewer)} AS "firstSteps"`,
  )
  return {
    ...home,
    cannotAttend: home.cannotAttend.map(withDates),
    unoffered: home.unoffered.map(withDates),
    teamsToConfirm: home.teamsToConfirm.map(withDates),
  }
}
