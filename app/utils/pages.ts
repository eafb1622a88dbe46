interface Pages<Item> {
  pages: { items: Item[] }[]
}

/** The rows of every page that has been read so far. */
export function rowsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}

/** A list's query with other rows in place of its own. It stays empty-handed until it has a reply. */
export function withRows<Query extends { currentData?: unknown }, Item>(
  query: Query,
  items: Item[],
): Omit<Query, "currentData"> & { currentData?: Pages<Item> } {
  return { ...query, currentData: query.currentData ? { pages: [{ items }] } : undefined }
}
