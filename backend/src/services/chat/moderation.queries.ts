import { Prisma, type Tx } from "../../database/client"
import { noOtherManager } from "../members/managers.queries"
import type { Actor } from "../shared/actor"
import { nextRows, type PageRequest } from "../shared/paging"
import { memberName } from "./chat.queries"

interface ReportRow {
  id: string
  messageId: string
  reporterName: string | null
  createdAt: Date
}

/** A manager sees reports of their own messages only when no other manager could. */
export function findOpenReportPage(
  db: Tx,
  { orgId, userId }: Actor,
  page: PageRequest,
): Promise<ReportRow[]> {
  return db.$queryRaw`
    SELECT r.id, r."messageId", r."createdAt",
      ${memberName(orgId, Prisma.sql`r."reporterId"`)} AS "reporterName"
    FROM "MessageReport" r JOIN "Message" g ON g.id = r."messageId"
    WHERE r."orgId" = ${orgId}::uuid AND r."resolvedAt" IS NULL
      AND (g."senderId" <> ${userId}::uuid OR ${noOtherManager(orgId, userId)})
      ${nextRows(page, { 'r."createdAt"': "instant", "r.id": "id" })}`
}
