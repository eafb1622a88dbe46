import type { Tx } from "../../database/client"
import { type HistoryDraft, recordHistory } from "../history/history.service"

type ShiftEntry = Omit<HistoryDraft, "orgId" | "shiftId">

export function recordOnShift(
  tx: Tx,
  now: Date,
  { id, orgId }: { id: string; orgId: string },
  ...entries: ShiftEntry[]
): Promise<void> {
  return recordHistory(
    tx,
    now,
    entries.map((entry) => ({ ...entry, orgId, shiftId: id })),
  )
}
