import fc from "fast-check"

import { placeOffer } from "../offerLists"

const offerOf = (id: number, hour: number): any => ({
  id: `offer ${id}`,
  shift: { id: `shift ${id}`, startsAt: `2027-03-02T0${hour}:00:00.000Z` },
})
const keyOf = ({ shift }: any) => shift.startsAt + shift.id
const inOrder = (offers: any[]) => [...offers].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))

test("patched pages, and the pages that follow them, hold what the server would list", () => {
  const hour = fc.integer({ min: 0, max: 3 })
  const change = fc.record({ id: fc.integer({ min: 0, max: 9 }), hour, belongs: fc.boolean() })
  const property = fc.property(
    fc.array(hour, { maxLength: 8 }),
    fc.integer({ min: 1, max: 3 }),
    fc.array(change, { maxLength: 12 }),
    (hours, pagesRead, changes) => {
      let onServer = inOrder(hours.map((at, id) => offerOf(id, at)))
      const pages = []
      do {
        const items = onServer.slice(pages.length * 2, pages.length * 2 + 2)
        const hasMore = onServer.length > pages.length * 2 + 2
        pages.push({ items, nextCursor: hasMore ? keyOf(items.at(-1)) : null })
      } while (pages.length < pagesRead && pages.at(-1)!.nextCursor)
      const { nextCursor } = pages.at(-1)!

      for (const { id, hour: at, belongs } of changes) {
        const offer = offerOf(id, at)
        onServer = inOrder([
          ...onServer.filter((one) => one.id !== offer.id),
          ...(belongs ? [offer] : []),
        ])
        // It has asked for the list to be read again.
        if (!placeOffer(pages, offer, belongs)) return expect(nextCursor).not.toBeNull()
        const unread = nextCursor ? onServer.filter((one) => keyOf(one) > nextCursor) : []
        expect([...pages.flatMap(({ items }) => items), ...unread]).toEqual(onServer)
      }
    },
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})
