import type { Context } from "../context"
import { isDiskFull } from "../disk"
import { clockIsInDoubt } from "../services/shared/clockWatch"
import { noteFailure } from "../services/shared/troubles"

export interface Job {
  name: string
  everyMs: number
  /** What it does cannot be undone, so it holds off while the clock is in doubt. */
  irreversible?: boolean
  /** Every node runs it, so work that must happen once has to be claimed in the database. */
  run(ctx: Context): Promise<unknown>
}

/** A job that failed, say during an outage, does not wait out a long interval. */
const RETRY_MS = 30_000

/** Runs each job now, and again `everyMs` after it ends. `stop` waits for those under way. */
export function schedule(ctx: Context, jobs: Job[]): { stop(): Promise<void> } {
  const timers = new Map<Job, NodeJS.Timeout>()
  const running = new Map<Job, Promise<void>>()
  let stopped = false

  async function runOnce(job: Job): Promise<void> {
    let wait = job.everyMs
    try {
      if (job.irreversible && clockIsInDoubt(ctx)) wait = Math.min(wait, RETRY_MS)
      else await job.run(ctx)
    } catch (err) {
      noteFailure(ctx, err)
      if (isDiskFull(err)) ctx.log.error({ job: job.name }, "A job could not run: disk full")
      else ctx.log.error({ err, job: job.name }, "A job failed and will run again")
      wait = Math.min(wait, RETRY_MS)
    }
    if (!stopped) timers.set(job, setTimeout(begin, wait, job))
  }

  function begin(job: Job): void {
    running.set(job, runOnce(job))
  }

  jobs.forEach(begin)
  return {
    async stop() {
      stopped = true
      timers.forEach(clearTimeout)
      await Promise.all(running.values())
    },
  }
}
