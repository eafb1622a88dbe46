import type { Tx } from "../../database/client"
import { holdPayRuns } from "./payRuns.queries"

interface ApprovedChange {
  timesheetId: string
  /** Its shift's. */
  date: string
  /** The revision before this correction, or null for an approval. */
  paidRevision: number | null
}

/**
 * A pay run finds its own period's timesheets by date. Those that are approved or corrected after
 * their date was covered are queued here for the next run. Call it with every such change.
 */
export async function noteLateHours(
  tx: Tx,
  orgId: string,
  changes: ApprovedChange[],
): Promise<void> {
  await holdPayRuns(tx, orgId)
  // Reopened runs count too, or hours approved while the first is reopened could pass as paid.
  const { _max } = await tx.payRun.aggregate({ where: { orgId }, _max: { to: true } })
  const late = changes.filter(({ date }) => _max.to !== null && date <= _max.to)
  if (late.length === 0) return
  // An entry that is already queued says that less was paid, so it stands.
  await tx.lateHours.createMany({
    data: late.map(({ timesheetId, paidRevision }) => ({ orgId, timesheetId, paidRevision })),
    skipDuplicates: true,
  })
}
