import { accountRoutes } from "@core/contract/account"
import type { Route } from "@core/contract/route"

import type { Context } from "../context"
import { perNode } from "../perNode"
import { Refusal } from "../refusal"

/** Fewer than the pool's connections, so that a write never waits behind more than these. */
const READS_AT_ONCE = { embedded: 2, postgres: 6 }
export const MAX_WAITING_READS = 300
/** Well under the app's 15 s, so that it hears the refusal before it gives up. */
const MAX_WAIT_MS = 5000
const RETRY_AFTER_SECONDS = 2

/**
 * Signing in ends by reading the profile, and a download goes at its client's pace, so neither
 * queues. Public reads, such as the health check, cost next to nothing.
 */
export function yieldsToWrites(route: Route): boolean {
  const isExempt = route === accountRoutes.readMe || route.download || route.access === "public"
  return route.method === "GET" && !isExempt
}

function busy(): Refusal {
  return new Refusal(503, "busy", "The server is busy. Try again in a moment.", {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  })
}

/** Lets a few reads run at once, holds some more in order, and refuses the rest. */
export class ReadQueue {
  private running = 0
  private readonly waiting = new Set<() => void>()

  constructor(private readonly atOnce: number) {}

  async run(read: () => Promise<void> | undefined): Promise<void> {
    if (this.running < this.atOnce) this.running += 1
    else await this.waitForPlace()
    try {
      await read()
    } finally {
      const [next] = this.waiting
      // The embedded database answers without a pause, so new requests are let in first.
      if (next && this.waiting.delete(next)) setImmediate(next)
      else this.running -= 1
    }
  }

  private waitForPlace(): Promise<void> {
    if (this.waiting.size >= MAX_WAITING_READS) return Promise.reject(busy())
    return new Promise((resolve, reject) => {
      const start = (): void => {
        clearTimeout(timer)
        resolve()
      }
      const timer = setTimeout(() => this.waiting.delete(start) && reject(busy()), MAX_WAIT_MS)
      this.waiting.add(start)
    })
  }
}

export const readQueueOf = perNode(
  ({ config }: Context) =>
    new ReadQueue(READS_AT_ONCE[config.databaseUrl ? "postgres" : "embedded"]),
)
