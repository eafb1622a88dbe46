import { MINUTE_MS } from "@core/rules/time"

import { backUpDaily } from "../backup/automatic"
import type { Engine } from "../database/engine"
import { reasonOf } from "../operatorError"
import { troublesOf } from "../services/shared/troubles"
import type { Job } from "./schedule"

/** A PostgreSQL server is backed up by its own tools, so only the embedded one has this job. */
export function dailyBackupJob(engine: Engine): Job {
  return {
    name: "daily-backup",
    everyMs: 10 * MINUTE_MS,
    // It deletes the oldest backup.
    irreversible: true,
    async run(ctx) {
      const { config, db, clock, log } = ctx
      if (!(await db.user.findFirst({ select: { id: true } }))) return
      try {
        const file = await backUpDaily(engine, config, clock.now())
        if (file) log.info({ file }, "The daily backup was made")
        troublesOf(ctx).backupFailed = false
      } catch (error) {
        troublesOf(ctx).backupFailed = true
        log.error(`The daily backup failed, and will be tried again: ${reasonOf(error)}`)
      }
    },
  }
}
