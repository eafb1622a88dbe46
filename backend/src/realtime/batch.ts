import type { Logger } from "pino"

/** Gathers items for a moment, then handles them together, one batch at a time. */
export class Batch<Item> {
  private items: Item[] = []
  private timer: NodeJS.Timeout | undefined
  private running: Promise<void> = Promise.resolve()

  constructor(
    private readonly waitMs: number,
    private readonly log: Logger,
    private readonly run: (items: Item[]) => Promise<void>,
  ) {}

  add(item: Item): void {
    this.items.push(item)
    this.timer ??= setTimeout(() => void this.flush(), this.waitMs)
  }

  flush(): Promise<void> {
    clearTimeout(this.timer)
    this.timer = undefined
    this.running = this.running
      .then(() => (this.items.length > 0 ? this.run(this.items.splice(0)) : undefined))
      .catch((error: unknown) => this.log.warn({ err: error }, "a live update was not completed"))
    return this.running
  }
}
