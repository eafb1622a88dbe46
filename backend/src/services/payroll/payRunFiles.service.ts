import type { Tx } from "../../database/client"
import { csvFile, type FileFormat, HOURS_COLUMNS, type HoursLine, PEOPLE_COLUMNS } from "./csvFiles"
import { BATCH_ROWS } from "./hoursFile.queries"
import { selectPeopleOfRun } from "./payRuns.queries"
import { readClosedRun } from "./payRuns.service"

// Each read is followed by a check that the run is still closed. A run that is reopened during a
// download loses its rows, and the file must then fail and not come out short.

async function* linesOfRun(db: Tx, payRunId: string): AsyncGenerator<HoursLine[]> {
  for (let taken = 0; ; taken += BATCH_ROWS) {
    const lines = await db.payRunRow.findMany({
      where: { payRunId, position: { gt: taken, lte: taken + BATCH_ROWS } },
      orderBy: { position: "asc" },
    })
    await readClosedRun(db, payRunId)
    yield lines
    if (lines.length < BATCH_ROWS) return
  }
}

export function payRunHoursFile(
  db: Tx,
  payRunId: string,
  format: FileFormat,
): AsyncGenerator<string, void> {
  return csvFile(HOURS_COLUMNS, linesOfRun(db, payRunId), format)
}

export async function* payRunPeopleFile(
  db: Tx,
  payRunId: string,
  format: FileFormat,
): AsyncGenerator<string, void> {
  const people = await selectPeopleOfRun(db, payRunId)
  await readClosedRun(db, payRunId)
  yield* csvFile(PEOPLE_COLUMNS, [people], format)
}
