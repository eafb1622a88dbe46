import { Prisma, type Tx } from "../../database/client"
import { nextRows, type PageRequest } from "../shared/paging"

export type StoredInvitation = Prisma.InvitationGetPayload<object>

/** An organisation's open invitations, each with the state of its latest mail. */
function openInvitations(orgId: string): Prisma.Sql {
  return Prisma.sql`
    SELECT i.*, (
      SELECT state::text FROM "QueuedMail" WHERE "refId" = i.id
      ORDER BY "createdAt" DESC, id DESC LIMIT 1) AS mail
    FROM "Invitation" i WHERE "orgId" = ${orgId}::uuid AND status = 'open'`
}

/** Refused mail comes first, because it is what a manager must act on. */
export function openInvitationRows(
  db: Tx,
  orgId: string,
  page: PageRequest,
): Promise<(StoredInvitation & { rank: number })[]> {
  return db.$queryRaw`
    SELECT * FROM (
      SELECT *, (mail IS DISTINCT FROM 'refused')::int AS rank
      FROM (${openInvitations(orgId)}) open) ranked
    WHERE true ${nextRows(page, { rank: "number", email: "text" })}`
}

export interface InvitationCounts {
  total: number
  refused: number
  waiting: number
}

export async function countOpenInvitations(
  db: Tx,
  now: Date,
  orgId: string,
): Promise<InvitationCounts> {
  const [counts] = await db.$queryRaw<[InvitationCounts]>`
    SELECT count(*)::int AS total, count(*) FILTER (WHERE mail = 'refused')::int AS refused,
      count(*) FILTER (WHERE mail = 'waiting' AND "expiresAt" > ${now})::int AS waiting
    FROM (${openInvitations(orgId)} OFFSET 0) open`
  return counts
}
