import {
  type Availability,
  type AvailabilityChanges,
  MAX_EXCEPTIONS,
} from "@core/contract/availability"
import { addDays, dateIn } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { invalid } from "../../refusal"
import { holdMembers } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { wrongRole } from "../shared/roleCheck"
import { transact } from "../shared/transaction"

interface Owner extends Actor {
  timezone: string
}

export async function readAvailability(
  db: Tx,
  now: Date,
  { orgId, userId, timezone }: Owner,
): Promise<Availability> {
  return {
    weekly: await db.availability.findMany({
      where: { userId, orgId },
      orderBy: { weekday: "asc" },
    }),
    exceptions: await db.availabilityException.findMany({
      where: { userId, date: { gte: dateIn(now, timezone) } },
      orderBy: { date: "asc" },
    }),
  }
}

/** The entries to store: of several for one day the last counts, and null stores nothing. */
function chosen<Entry extends { available: boolean | null }>(
  entries: Entry[],
  day: keyof Entry,
): (Entry & { available: boolean })[] {
  return [...new Map(entries.map((entry) => [entry[day], entry])).values()].filter(
    (entry): entry is Entry & { available: boolean } => entry.available !== null,
  )
}

export function editAvailability(
  ctx: Context,
  owner: Owner,
  { weekly, exceptions }: AvailabilityChanges,
): Promise<Availability> {
  const { orgId, userId, timezone } = owner
  return transact(ctx, async (tx, now) => {
    const member = only(await holdMembers(tx, orgId, [userId]))
    if (!member.active) throw wrongRole(member)
    const today = dateIn(now, timezone)
    const dates = chosen(exceptions, "date")
    if (dates.some(({ date }) => date < today)) {
      throw invalid("past_date", "That date has passed. Choose today or later.", "date")
    }

    await tx.availability.deleteMany({
      where: { userId, orgId, weekday: { in: weekly.map(({ weekday }) => weekday) } },
    })
    await tx.availability.createMany({
      data: chosen(weekly, "weekday").map((entry) => ({ ...entry, userId, orgId })),
    })
    // Two days back is past in every zone, so no other organisation still needs those dates.
    const unset = [
      { date: { in: exceptions.map(({ date }) => date) } },
      { date: { lt: addDays(today, -2) } },
    ]
    await tx.availabilityException.deleteMany({ where: { userId, OR: unset } })
    await tx.availabilityException.createMany({
      data: dates.map((entry) => ({ ...entry, userId })),
    })

    const saved = await readAvailability(tx, now, owner)
    if (saved.exceptions.length > MAX_EXCEPTIONS) {
      throw invalid("too_many", `You can have at most ${MAX_EXCEPTIONS} date exceptions`)
    }
    await announce(tx, { topics: ["availability"], managersOf: orgId, userIds: [userId] })
    return saved
  })
}
