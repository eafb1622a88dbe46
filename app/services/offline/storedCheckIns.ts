import type { StorageGateway } from "@/services/gateways/storage"

// Each check-in has a key of its own, `checkIn.<user id>.<booking id>`, outside the keys that
// signing out wipes. Every later release must go on reading this format.

const FORMAT = 1

export interface CheckIn {
  bookingId: string
  /** By the device's own clock. */
  at: string
  /** How far ahead of the server that clock was known to be. Absent when it was right. */
  clockErrorSec?: number
}

type Stored = Omit<CheckIn, "bookingId"> & { version: number }

function keyOf(userId: string, bookingId: string): string {
  return `checkIn.${userId}.${bookingId}`
}

/** One user's unsent check-ins. Any in a newer release's format are left as they are. */
export function readCheckIns(storage: StorageGateway, userId: string): CheckIn[] {
  const prefix = keyOf(userId, "")
  return storage
    .keys()
    .filter((key) => key.startsWith(prefix))
    .flatMap((key) => {
      const stored = storage.read<Stored>(key)
      return stored?.version === FORMAT
        ? [
            {
              bookingId: key.slice(prefix.length),
              at: stored.at,
              clockErrorSec: stored.clockErrorSec,
            },
          ]
        : []
    })
}

/** Stores a check-in unless an earlier one is waiting, and returns the one that stands. */
export function storeCheckIn(storage: StorageGateway, userId: string, checkIn: CheckIn): CheckIn {
  const { bookingId, at, clockErrorSec } = checkIn
  const waiting = readCheckIns(storage, userId).find((other) => other.bookingId === bookingId)
  if (waiting && waiting.at <= at) return waiting
  storage.write(keyOf(userId, bookingId), { version: FORMAT, at, clockErrorSec } satisfies Stored)
  return checkIn
}

export function removeCheckIn(storage: StorageGateway, userId: string, bookingId: string): void {
  storage.remove(keyOf(userId, bookingId))
}
