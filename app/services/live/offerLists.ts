import type { Page } from "@core/contract/common"
import type { OwnOffer } from "@core/contract/offers"

export type OfferList = "open" | "declined"

/** Which of the person's lists the server would put this offer in, if any. */
export function listOf({ status, shift }: OwnOffer, jobRoles: string[]): OfferList | null {
  if (shift.status !== "offered") return null
  if (status === "pending" || status === "available") return "open"
  return status === "declined" && jobRoles.includes(shift.jobRoleId) ? "declined" : null
}

/** The server's order: soonest first, then by the shift's id. */
function comesAfter({ shift: a }: OwnOffer, { shift: b }: OwnOffer): boolean {
  return a.startsAt === b.startsAt ? a.id > b.id : a.startsAt > b.startsAt
}

/**
 * Puts an offer in its place in the pages that are held, or takes it out of them. Returns false
 * when the pages no longer show where the next one starts, and so must be read again.
 */
export function placeOffer(pages: Page<OwnOffer>[], offer: OwnOffer, belongs: boolean): boolean {
  const lastPage = pages.at(-1)
  if (!lastPage) return true
  const boundary = lastPage.nextCursor ? lastPage.items.at(-1) : undefined
  const isHeld = belongs && !(boundary && comesAfter(offer, boundary))
  const keepsBoundary =
    boundary?.id !== offer.id || (belongs && !comesAfter(boundary, offer) && isHeld)

  for (const page of pages) {
    const index = page.items.findIndex(({ id }) => id === offer.id)
    if (index >= 0) page.items.splice(index, 1)
  }
  if (isHeld) {
    const isLater = (row: OwnOffer): boolean => comesAfter(row, offer)
    const { items } = pages.find((page) => page.items.some(isLater)) ?? lastPage
    const index = items.findIndex(isLater)
    items.splice(index >= 0 ? index : items.length, 0, offer)
  }
  return keepsBoundary
}
