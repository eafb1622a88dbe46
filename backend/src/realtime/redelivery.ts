import type { Context } from "../context"
import { type Reread, selectAudiences } from "./changes"
import { CLOSE_RECONNECT, type Hub } from "./hub"
import type { Signal } from "./signals"

const RETRY_MS = 1000
/** With this many waiting, the database has been away for long, and nearly everyone is behind. */
const MAX_WAITING = 5000

function audienceOf(signal: Signal): Reread[] {
  if (signal.kind === "alerts") return [{ topics: [], alerted: signal.batchId }]
  if ("messageId" in signal) return [{ topics: [], readersOf: signal.messageId }]
  if (signal.kind === "sessionsEnded") return [{ topics: [], userIds: [signal.userId] }]
  if (signal.kind !== "shift") return []
  return [{ topics: [], offeredShift: signal.shiftId, managersOfShift: signal.shiftId }]
}

/**
 * Deals with deliveries that failed. Only their own recipients are asked to reconnect, and each
 * then catches up by itself. Until they can be looked up, no cursor may pass the failed signals.
 */
export class Redelivery {
  private waiting: Reread[] = []
  private timer: NodeJS.Timeout | undefined
  private running: Promise<void> = Promise.resolve()
  private stopped = false

  constructor(
    private readonly ctx: Context,
    private readonly hub: Hub,
  ) {}

  get isEmpty(): boolean {
    return this.waiting.length === 0
  }

  add(error: unknown, signal: Signal): void {
    this.addRereads(error, audienceOf(signal))
  }

  addRereads(error: unknown, rereads: Reread[]): void {
    this.ctx.log.warn({ err: error }, "a signal was not delivered")
    this.waiting.push(...rereads)
    this.tryAfter(0)
  }

  stop(): Promise<void> {
    this.stopped = true
    clearTimeout(this.timer)
    return this.running
  }

  private tryAfter(ms: number): void {
    if (this.stopped) return
    this.timer ??= setTimeout(() => (this.running = this.reconnectRecipients()), ms)
  }

  private async reconnectRecipients(): Promise<void> {
    const failed = [...this.waiting]
    const connections =
      failed.length > MAX_WAITING
        ? this.hub.all()
        : await selectAudiences(this.ctx.db, failed).then(
            (audiences) => [...new Set(audiences.flat())].flatMap((userId) => this.hub.of(userId)),
            () => undefined,
          )
    if (connections) {
      connections.forEach(({ socket }) => socket.close(CLOSE_RECONNECT))
      this.waiting = this.waiting.slice(failed.length)
    }
    this.timer = undefined
    if (!this.isEmpty) this.tryAfter(RETRY_MS)
  }
}
