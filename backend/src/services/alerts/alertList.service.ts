import type { Page } from "@core/contract/common"

import type { Context } from "../../context"
import { type PageRequest, toPage } from "../shared/paging"
import { selectAlertPage } from "./alertList.queries"
import type { AlertRow } from "./alerts.queries"
import { summariseReplies } from "./replySummary.service"

export async function listAlerts(
  { db, clock }: Context,
  userId: string,
  { group, ...request }: PageRequest & { group?: "shift" | undefined },
): Promise<Page<AlertRow>> {
  const now = clock.now()
  const rows = await selectAlertPage(db, now, userId, request, group !== undefined)
  const { items, nextCursor } = toPage(rows, request.limit, ({ seq }) => [String(seq)])
  const groups = items.filter(({ standsForSeveral }) => standsForSeveral)
  const summaries = await summariseReplies(
    db,
    now,
    groups.map(({ refId }) => refId),
  )
  for (const row of groups) row.text = summaries.get(row.refId) ?? row.text
  return { items, nextCursor }
}
