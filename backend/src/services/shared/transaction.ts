import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { isDeadlock } from "../../database/errors"

const MAX_TRIES = 4

/**
 * Runs `work` in one transaction, and again if PostgreSQL picks it to break a deadlock, so `work`
 * must touch nothing but `tx`. Take row locks in this order: organisation, membership, shift.
 */
export async function transact<Result>(
  { db, clock }: Context,
  work: (tx: Tx, now: Date) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.$transaction((tx) => work(tx, clock.now()))
    } catch (error) {
      if (tries === MAX_TRIES || !isDeadlock(error)) throw error
    }
  }
}
