import type { Context } from "../../context"
import { diskFull, hasRoom } from "../../disk"
import { mailProblem } from "../alerts/mailHealth"
import { clockIsInDoubt } from "../shared/clockWatch"
import { troublesOf } from "../shared/troubles"
import { reachDatabase } from "./health.queries"

/** A PostgreSQL server's disk cannot be measured from here, so its last refusal counts this long. */
const DISK_FULL_FOR_MS = 30_000

/** Refuses while nothing can be saved. Otherwise it lists the lesser problems, which anyone may see. */
export async function checkHealth(ctx: Context): Promise<{ problems: string[] }> {
  const { diskFullAt = -Infinity, backupFailed } = troublesOf(ctx)
  const { databaseUrl, dataDir } = ctx.config
  const lacksRoom = !databaseUrl && !(await hasRoom(dataDir))
  if (lacksRoom || performance.now() - diskFullAt < DISK_FULL_FOR_MS) throw diskFull()
  await reachDatabase(ctx.db)

  const problems = [
    mailProblem(ctx),
    backupFailed && "The daily backup is failing.",
    clockIsInDoubt(ctx) && "The clock has leapt ahead, so jobs that cannot be undone are waiting.",
  ]
  return { problems: problems.filter((problem) => typeof problem === "string") }
}
