interface Waiting<Item, Result> {
  item: Item
  resolve(result: Result): void
  reject(error: unknown): void
}

/**
 * Runs one batch at a time for each key. An item that finds its key idle starts at once; those
 * that arrive meanwhile form the next batch, in the order in which they came.
 */
export class KeyedBatcher<Item, Result> {
  private readonly queues = new Map<string, Waiting<Item, Result>[]>()

  constructor(
    private readonly maxBatch: number,
    /** Returns a result for each item, in order. */
    private readonly run: (key: string, items: Item[]) => Promise<Result[]>,
  ) {}

  take(key: string, item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queues.get(key)
      if (queue) queue.push({ item, resolve, reject })
      else void this.serve(key, [{ item, resolve, reject }])
    })
  }

  private async serve(key: string, queue: Waiting<Item, Result>[]): Promise<void> {
    this.queues.set(key, queue)
    while (queue.length > 0) {
      const batch = queue.splice(0, this.maxBatch)
      try {
        const results = await this.run(
          key,
          batch.map(({ item }) => item),
        )
        results.forEach((result, index) => batch[index]?.resolve(result))
      } catch (error) {
        batch.forEach(({ reject }) => reject(error))
      }
    }
    this.queues.delete(key)
  }
}
