import type { DateRange } from "@core/contract/payroll"

import type { Tx } from "../../database/client"
import { csvFile, type FileFormat, HOURS_COLUMNS, type HoursLine, PEOPLE_COLUMNS } from "./csvFiles"
import { BATCH_ROWS, type BatchRow, readBatch, selectPeopleInRange } from "./hoursFile.queries"

type FileRequest = DateRange & FileFormat & { orgId: string }

async function* linesInRange(db: Tx, orgId: string, range: DateRange): AsyncGenerator<HoursLine[]> {
  let last: BatchRow | undefined
  do {
    const rows = await readBatch(db, orgId, range, last)
    yield rows.filter((row) => row.timesheetId !== null)
    last = rows[BATCH_ROWS - 1]
  } while (last)
}

/** A date range's file, a batch at a time. No connection is held between batches. */
export function hoursFile(db: Tx, request: FileRequest): AsyncGenerator<string, void> {
  return csvFile(HOURS_COLUMNS, linesInRange(db, request.orgId, request), request)
}

export async function* peopleFile(db: Tx, request: FileRequest): AsyncGenerator<string, void> {
  yield* csvFile(PEOPLE_COLUMNS, [await selectPeopleInRange(db, request.orgId, request)], request)
}
