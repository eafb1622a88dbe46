import type { Topic } from "@core/contract/socket"

import type { Tx } from "../database/client"
import { GROUP_KINDS, type GroupKind, selectGroups } from "./audiences.queries"
import { type Hub, spreadFor } from "./hub"

/** A `Change`, or one that delivery has worked out from another kind of signal. */
export interface Reread extends Partial<Record<GroupKind, string>> {
  topics: Topic[]
  userIds?: string[]
  /** Of the records that belong to one shift, only this shift's have changed. */
  shiftId?: string
}

interface Gathered {
  userId: string
  topics: Set<Topic>
  shiftIds: Set<string> | undefined
  isSpread: boolean
}

/** The ids of the people that each change is for, in one query. */
export async function selectAudiences(db: Tx, rereads: Reread[]): Promise<string[][]> {
  const named = GROUP_KINDS.map((kind) => [
    kind,
    [...new Set(rereads.flatMap((reread) => reread[kind] ?? []))],
  ])
  const groups = await selectGroups(db, Object.fromEntries(named))
  return rereads.map((reread) => [
    ...(reread.userIds ?? []),
    ...GROUP_KINDS.flatMap((kind) => groups.get(`${kind}:${reread[kind]}`) ?? []),
  ])
}

/** Sends each affected person a few `data.changed` frames, however many changes touched them. */
export async function deliverRereads(db: Tx, hub: Hub, rereads: Reread[]): Promise<void> {
  const audiences = await selectAudiences(db, rereads)
  const frames = new Map<string, Gathered>()
  for (const [index, { topics, shiftId }] of rereads.entries()) {
    const audience = audiences[index]?.filter((userId) => hub.has(userId)) ?? []
    const isSpread = spreadFor(audience.length, topics) !== undefined
    for (const userId of audience) {
      const key = `${userId} ${isSpread} ${shiftId !== undefined}`
      const frame = frames.get(key) ?? {
        userId,
        topics: new Set(),
        shiftIds: shiftId ? new Set() : undefined,
        isSpread,
      }
      topics.forEach((topic) => frame.topics.add(topic))
      if (shiftId) frame.shiftIds?.add(shiftId)
      frames.set(key, frame)
    }
  }

  // A long list of people arrives as several signals, so the spread is set by all of them together.
  const crowd = [...frames.values()].filter(({ isSpread }) => isSpread).length
  for (const { userId, topics, shiftIds, isSpread } of frames.values()) {
    hub.send([userId], {
      type: "data.changed",
      topics: [...topics],
      shiftIds: shiftIds && [...shiftIds],
      withinMs: isSpread ? spreadFor(crowd, [...topics]) : undefined,
    })
  }
}
