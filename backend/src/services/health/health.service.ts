import type { Context } from "../../context"
import { diskFull, hasRoom } from "../../disk"
import { perNode } from "../../perNode"
import { mailProblem } from "../alerts/mailHealth"
import { clockIsInDoubt } from "../shared/clockWatch"
import { KeyedBatcher } from "../shared/keyedBatcher"
import { troublesOf } from "../shared/troubles"
import { reachDatabase } from "./health.queries"

/** A PostgreSQL server's disk cannot be measured from here, so its last refusal counts this long. */
const DISK_FULL_FOR_MS = 30_000

/** After an outage every open app asks at once, so the checks that are waiting share one query. */
const checksOf = perNode(
  ({ db }: Context) =>
    new KeyedBatcher<null, null>({ size: Infinity }, (_, checks) =>
      reachDatabase(db).then(() => checks),
    ),
)

/** Refuses while nothing can be saved. Otherwise it lists the lesser problems, which anyone may see. */
export async function checkHealth(ctx: Context): Promise<{ problems: string[] }> {
  const { diskFullAt = -Infinity, backupFailed } = troublesOf(ctx)
  const { databaseUrl, dataDir } = ctx.config
  const lacksRoom = !databaseUrl && !(await hasRoom(dataDir))
  if (lacksRoom || performance.now() - diskFullAt < DISK_FULL_FOR_MS) throw diskFull()
  await checksOf(ctx).take("database", null)

  const problems = [
    mailProblem(ctx),
    backupFailed && "The daily backup is failing.",
    clockIsInDoubt(ctx) && "The clock has leapt ahead, so jobs that cannot be undone are waiting.",
  ]
  return { problems: problems.filter((problem) => typeof problem === "string") }
}
