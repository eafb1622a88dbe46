import { createAction, type Middleware } from "@reduxjs/toolkit"

import { api } from "@/services/api/api"
import { ANY_SHIFT } from "@/services/api/endpoints"
import type { Topic } from "@core/contract/socket"

/** Two hundred people answering one offer cost a manager's app a few reads, not two hundred. */
const GATHER_MS = 400

interface Reread {
  topics: readonly Topic[]
  /** When given, reads of any other single shift are left alone. */
  shiftIds?: string[] | undefined
  /** How long it can wait. It is dropped if its topic is read sooner for another reason. */
  afterMs?: number
}

export const rereadRequested = createAction<Reread>("live/rereadRequested")
export const rereadsStopped = createAction("live/rereadsStopped")

/** A random wait, so that a crowd that is told at once does not read at once. */
export function someTimeWithin(ms = 0): number {
  return Math.random() * ms
}

/** For each topic, the shifts that changed, or `all`. */
type Scopes = Map<Topic, string[] | "all">

function widen(scopes: Scopes, topic: Topic, shiftIds: string[] | "all"): void {
  const held = scopes.get(topic) ?? []
  scopes.set(
    topic,
    held === "all" || shiftIds === "all" ? "all" : [...new Set([...held, ...shiftIds])],
  )
}

/** Reads topics again: the first change at once, and any that follow it closely together. */
export const rereads: Middleware = ({ dispatch }) => {
  const due: Scopes = new Map()
  const delayed: Scopes = new Map()
  const timers = new Set<ReturnType<typeof setTimeout>>()
  let isGathering = false

  function after(ms: number, action: () => void): void {
    const timer = setTimeout(() => {
      timers.delete(timer)
      action()
    }, ms)
    timers.add(timer)
  }

  function bringForward(topic: Topic): void {
    const shiftIds = delayed.get(topic)
    if (shiftIds) widen(due, topic, shiftIds)
    delayed.delete(topic)
  }

  function flush(): void {
    if (isGathering || due.size === 0) return
    isGathering = true
    after(GATHER_MS, () => {
      isGathering = false
      flush()
    })
    for (const topic of due.keys()) bringForward(topic)
    const tags = [...due].flatMap(([type, shiftIds]) =>
      shiftIds === "all" ? [{ type }] : [ANY_SHIFT, ...shiftIds].map((id) => ({ type, id })),
    )
    due.clear()
    dispatch(api.util.invalidateTags(tags))
  }

  function request({ topics, shiftIds, afterMs = 0 }: Reread): void {
    for (const topic of topics) widen(afterMs > 0 ? delayed : due, topic, shiftIds ?? "all")
    if (afterMs === 0) return flush()
    after(afterMs, () => {
      topics.forEach(bringForward)
      flush()
    })
  }

  return (next) => (action) => {
    if (rereadRequested.match(action)) return request(action.payload)
    if (!rereadsStopped.match(action)) return next(action)
    timers.forEach(clearTimeout)
    return timers.clear()
  }
}
