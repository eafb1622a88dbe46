import type { z } from "zod"

import { type managerHome, MAX_BADGE_COUNT, type staffHome } from "@core/contract/home"

import { Prisma, type Tx } from "../../database/client"
import { VISIBLE_ALERTS } from "../alerts/alerts.service"
import { CURRENT_MEMBERS } from "../chat/chat.service"
import { noOtherManager } from "../members/managers.queries"
import { IS_NEWCOMER } from "../members/members.queries"
import type { Actor } from "../shared/actor"
import { hoursAreDue } from "../timesheets/hoursDue.queries"

// Every open app reads its home after each change, so the counts share one statement.

export type StaffHome = z.input<typeof staffHome>
export type ManagerHome = z.input<typeof managerHome>
type Counts<Home> = { [Key in keyof Home as Home[Key] extends number ? Key : never]: number }

/** How many things a home screen lists before its badge takes over. */
const THINGS_LISTED = 5

export const SHIFT_BRIEF = Prisma.sql`
  s.id AS "shiftId", s.title, s.address, s.date, s.start, s."end", s."startsAt", s."endsAt"`

const OPEN_PLACES = Prisma.sql`s.places - (
  SELECT count(*) FROM "Booking" WHERE "shiftId" = s.id AND "cancelledAt" IS NULL)`

function badge(rows: Prisma.Sql): Prisma.Sql {
  const most = Prisma.raw(String(MAX_BADGE_COUNT))
  return Prisma.sql`(SELECT count(*)::int FROM (SELECT FROM ${rows} LIMIT ${most}) counted)`
}

function unreadCounts({ orgId, userId }: Actor): Prisma.Sql {
  return Prisma.sql`
    (SELECT coalesce(sum(c."lastSeq" - cm."readSeq"), 0)::int
      FROM ${CURRENT_MEMBERS}
      WHERE cm."userId" = ${userId}::uuid AND c."orgId" = ${orgId}::uuid) AS "unreadMessages",
    ${badge(Prisma.sql`${VISIBLE_ALERTS} WHERE n."userId" = ${userId}::uuid AND NOT n.read`)}
      AS "unreadAlerts"`
}

async function selectOne<Row>(db: Tx, columns: Prisma.Sql): Promise<Row> {
  const [row] = await db.$queryRaw<[Row]>`SELECT ${columns}`
  return row
}

export async function selectStaffHome(db: Tx, now: Date, viewer: Actor): Promise<StaffHome> {
  const { orgId, userId } = viewer
  const ownBookings = Prisma.sql`
    "Booking" b JOIN "Shift" s ON s.id = b."shiftId"
    LEFT JOIN "Timesheet" t ON t."bookingId" = b.id
    WHERE b."userId" = ${userId}::uuid AND b."orgId" = ${orgId}::uuid`
  const owingHours = Prisma.sql`${ownBookings} AND ${hoursAreDue(now)}`
  const unanswered = Prisma.sql`
    "Offer" f JOIN "Shift" s ON s.id = f."shiftId"
    WHERE f."userId" = ${userId}::uuid AND f."orgId" = ${orgId}::uuid AND f.status = 'pending'
      AND s."endsAt" > ${now}`

  const [counts, hoursDue, [nextShift = null]] = await Promise.all([
    selectOne<Counts<StaffHome>>(
      db,
      Prisma.sql`${unreadCounts(viewer)},
        ${badge(unanswered)} AS "offersToAnswer", ${badge(owingHours)} AS "hoursToSend"`,
    ),
    db.$queryRaw<StaffHome["hoursDue"]>`
      SELECT ${SHIFT_BRIEF}, b.id AS "bookingId", (t.status = 'returned') IS TRUE AS returned
      FROM ${owingHours} ORDER BY b."endsAt" LIMIT ${THINGS_LISTED}`,
    db.$queryRaw<StaffHome["nextShift"][]>`
      SELECT ${SHIFT_BRIEF}, b.id AS "bookingId"
      FROM ${ownBookings} AND NOT b."hoursIn" AND b."endsAt" > ${now} AND b."cancelledAt" IS NULL
      ORDER BY b."endsAt" LIMIT 1`,
  ])
  return { ...counts, hoursDue, nextShift }
}

export async function selectManagerHome(db: Tx, now: Date, viewer: Actor): Promise<ManagerHome> {
  const { orgId, userId } = viewer
  const inOrg = Prisma.sql`"orgId" = ${orgId}::uuid`
  const onOffer = Prisma.sql`s.${inOrg} AND s.status = 'offered' AND s."endsAt" > ${now}`
  const toReview = Prisma.sql`
    "Timesheet" WHERE ${inOrg} AND status = 'submitted'
      AND ("userId" <> ${userId}::uuid OR ${noOtherManager(orgId, userId)})`
  const firstSteps = Prisma.sql`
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

  const [summary, teamsToConfirm] = await Promise.all([
    selectOne<Omit<ManagerHome, "teamsToConfirm">>(
      db,
      Prisma.sql`${unreadCounts(viewer)},
        (SELECT coalesce(sum(${OPEN_PLACES}), 0)::int FROM "Shift" s WHERE ${onOffer}) AS "openPlaces",
        ${badge(toReview)} AS "sheetsToReview",
        ${badge(Prisma.sql`"Membership" m WHERE ${inOrg} AND ${IS_NEWCOMER}`)} AS newcomers,
        ${firstSteps} AS "firstSteps"`,
    ),
    db.$queryRaw<ManagerHome["teamsToConfirm"]>`
      SELECT ${SHIFT_BRIEF}, replies.available FROM "Shift" s, LATERAL (
        SELECT count(*)::int AS available FROM "Offer"
        WHERE "shiftId" = s.id AND status = 'available') replies
      WHERE ${onOffer} AND s.mode = 'confirm' AND replies.available > 0
      ORDER BY s."startsAt", s.id LIMIT ${THINGS_LISTED}`,
  ])
  return { ...summary, teamsToConfirm }
}
