import type { Context } from "../context"

export interface Job {
  name: string
  everyMs: number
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
      await job.run(ctx)
    } catch (err) {
      ctx.log.error({ err, job: job.name }, "A job failed and will run again")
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
