import { recordId } from "@core/contract/common"
import type { Membership } from "@core/contract/members"
import type { Guard, Subject } from "@core/contract/route"
import { judge } from "@core/rules/permissions"

import { Prisma, type Tx } from "../database/client"
import { notFound } from "../refusal"
import type { Caller } from "../services/shared/caller.service"
import { wrongRole } from "../services/shared/roleCheck"

type Lookup = (id: string, userId: string) => Prisma.Sql

function ownedRow(table: "Offer" | "Booking" | "Timesheet"): Lookup {
  return (id, userId) => Prisma.sql`
    SELECT "orgId", "userId" = ${userId}::uuid AS own FROM ${Prisma.raw(`"${table}"`)}
    WHERE id = ${id}::uuid`
}

/** For each kind of record: whose organisation it is in, and whether it is the caller's own. */
const LOOKUPS: Record<Exclude<Subject, "org"> | "payRun", Lookup> = {
  jobRole: (id) => Prisma.sql`SELECT "orgId", false AS own FROM "JobRole" WHERE id = ${id}::uuid`,
  shift: (id, userId) => Prisma.sql`
    SELECT "orgId", EXISTS (
      SELECT FROM "Offer" WHERE "shiftId" = s.id AND "userId" = ${userId}::uuid) AS own
    FROM "Shift" s WHERE id = ${id}::uuid`,
  payRun: (id) => Prisma.sql`SELECT "orgId", false AS own FROM "PayRun" WHERE id = ${id}::uuid`,
  offer: ownedRow("Offer"),
  booking: ownedRow("Booking"),
  timesheet: ownedRow("Timesheet"),
  conversation: (id, userId) => Prisma.sql`
    SELECT "orgId", EXISTS (
      SELECT FROM "ConversationMember"
      WHERE "conversationId" = c.id AND "userId" = ${userId}::uuid) AS own
    FROM "Conversation" c WHERE id = ${id}::uuid`,
}

/** An id from a path. A malformed one names nothing. */
export function pathId(text: unknown): string {
  const { data } = recordId.safeParse(text)
  if (!data) throw notFound()
  return data
}

/** The caller's membership in the record's own organisation, if the table lets them act on it. */
export async function authorise(
  db: Tx,
  caller: Caller,
  { action, on }: Guard,
  id: string,
): Promise<Membership> {
  const [record] =
    on === "org"
      ? [{ orgId: id, own: true }]
      : await db.$queryRaw<{ orgId: string; own: boolean }[]>(LOOKUPS[on](id, caller.userId))
  const membership = caller.memberships.find(({ orgId }) => orgId === record?.orgId)
  const verdict = judge(membership, action, record?.own ?? false)
  if (!membership || verdict === "hidden") throw notFound()
  if (verdict === "forbidden") throw wrongRole(membership)
  return membership
}
