import { PAGE_SIZE } from "@/store/threadsSlice"

/** More than this many at once may not fit on the screen, so the list goes to the first of them. */
const FEW = 3

/** Where a reader is in a thread. Every number but `jumps` is a message's `seq`. */
export interface ReadPosition {
  /** How often the list has been drawn afresh to show another place. */
  jumps: number
  /** The message that the list is on its way to. Nothing counts as seen until it is on screen. */
  goingTo: number | null
  /** Later messages are left out, since drawing hundreds in order to skip them would be slow. */
  drawnUpTo: number
  seenUpTo: number
  /** The last message as it was when the reader had last seen them all. */
  caughtUpAt: number
  /** The message under the "New messages" marker. */
  marker: number | null
}

export interface ThreadView {
  /** The messages from other people, oldest first. */
  news: number[]
  /** The messages on screen. It is empty while the app or the screen is out of sight. */
  onScreen: number[]
  atBottom: boolean
}

/** Shows the thread from `first`, its first unseen message. */
export function openAt(first: number, news: number[], jumps: number): ReadPosition {
  const drawnUpTo = news.filter((seq) => seq >= first)[PAGE_SIZE] ?? Infinity
  const before = first - 1
  return { jumps, goingTo: first, drawnUpTo, seenUpTo: before, caughtUpAt: before, marker: first }
}

export function openAtEnd(lastSeq: number, jumps: number): ReadPosition {
  return {
    jumps,
    goingTo: null,
    drawnUpTo: Infinity,
    seenUpTo: lastSeq,
    caughtUpAt: lastSeq,
    marker: null,
  }
}

/** The position that follows from what is on screen. It is the same object if nothing changes. */
export function advance(
  position: ReadPosition,
  { news, onScreen, atBottom }: ThreadView,
): ReadPosition {
  const { goingTo, drawnUpTo, jumps } = position
  if (goingTo !== null && !onScreen.includes(goingTo)) return position

  const seenUpTo = Math.max(position.seenUpTo, ...onScreen)
  const unseen = news.filter((seq) => seq > seenUpTo)
  const wasCaughtUp = position.caughtUpAt === position.seenUpTo && goingTo === null
  if (atBottom && wasCaughtUp && drawnUpTo === Infinity && unseen[0] && unseen.length > FEW) {
    return openAt(unseen[0], news, jumps + 1)
  }
  const caughtUpAt = unseen.length === 0 ? seenUpTo : position.caughtUpAt
  const marker = (!atBottom && news.find((seq) => seq > caughtUpAt)) || position.marker
  const next = { ...position, goingTo: null, seenUpTo, caughtUpAt, marker }
  const keys = Object.keys(next) as (keyof ReadPosition)[]
  return keys.some((key) => next[key] !== position[key]) ? next : position
}
