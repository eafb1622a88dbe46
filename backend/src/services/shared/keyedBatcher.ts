interface Waiting<Item, Result> {
  item: Item
  resolve(result: Result): void
  reject(error: unknown): void
}

interface BatchLimits {
  /** The most items in one batch. */
  size: number
  /** The most batches that run at once. Past it, the keys take turns. */
  atOnce?: number
}

/**
 * Runs one batch at a time for each key. An item that finds its key idle starts at once; those
 * that arrive meanwhile form the next batch, in the order in which they came.
 */
export class KeyedBatcher<Item, Result> {
  /** The keys that have items waiting, in the order of their turns. */
  private readonly queues = new Map<string, Waiting<Item, Result>[]>()
  private readonly running = new Set<string>()

  constructor(
    private readonly limits: BatchLimits,
    /** Returns a result for each item, in order. */
    private readonly run: (key: string, items: Item[]) => Promise<Result[]>,
  ) {}

  take(key: string, item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queues.get(key) ?? []
      queue.push({ item, resolve, reject })
      this.queues.set(key, queue)
      this.startBatches()
    })
  }

  private startBatches(): void {
    const { size, atOnce = Infinity } = this.limits
    for (const [key, queue] of this.queues) {
      if (this.running.size >= atOnce) return
      if (this.running.has(key)) continue
      const batch = queue.splice(0, size)
      this.queues.delete(key)
      if (queue.length > 0) this.queues.set(key, queue)
      void this.serve(key, batch)
    }
  }

  private async serve(key: string, batch: Waiting<Item, Result>[]): Promise<void> {
    this.running.add(key)
    try {
      const results = await this.run(
        key,
        batch.map(({ item }) => item),
      )
      results.forEach((result, index) => batch[index]?.resolve(result))
    } catch (error) {
      batch.forEach(({ reject }) => reject(error))
    }
    this.running.delete(key)
    this.startBatches()
  }
}
