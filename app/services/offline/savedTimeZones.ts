import type { ApiResponse } from "apisauce"

import { USER_KEY_PREFIX } from "@/services/gateways/storage"
import { onSessionEnd } from "@/store/onSessionEnd"
import type { Service } from "@/store/types"
import { stopAll } from "@/store/watch"
import { timeZoneRoutes } from "@core/contract/timeZones"
import { DAY_MS } from "@core/rules/time"
import { adoptOffsetChanges, type OffsetChange } from "@core/rules/timeZones"

import { saveOrForget } from "./saving"

const KEY = `${USER_KEY_PREFIX}timeZones`

interface SavedZone {
  changes: OffsetChange[]
  /** The server's release when it sent them. */
  release: string | undefined
  fetchedAt: number
}

type Reply = ApiResponse<unknown>

function bearerOf({ config }: Reply): string {
  return String(config?.headers?.Authorization)
}

/** The value of every `timezone` field, however deep. */
function zonesIn(value: unknown, found = new Set<string>()): Set<string> {
  if (typeof value !== "object" || value === null) return found
  for (const [key, inner] of Object.entries(value)) {
    if (key === "timezone" && typeof inner === "string") found.add(inner)
    else zonesIn(inner, found)
  }
  return found
}

/**
 * Keeps the server's rules for every time zone that its replies name. A reply is held until those
 * rules are here, so no screen ever draws a time without them, and they are saved for offline use.
 */
export const savedTimeZones: Service = (store, { http, storage }) => {
  let zones = storage.read<Record<string, SavedZone>>(KEY) ?? {}
  for (const [name, { changes }] of Object.entries(zones)) adoptOffsetChanges(name, changes)
  const fetching = new Map<string, Promise<Reply | undefined>>()

  /** Resolves to the failed reply, if it fails. */
  async function fetchZone(name: string, named: Reply): Promise<Reply | undefined> {
    const reply = await http.get<{ changes?: OffsetChange[] }>(
      timeZoneRoutes.readOffsetChanges.path,
      { name },
      { headers: { Authorization: bearerOf(named) } },
    )
    const changes = reply.data?.changes
    if (!changes) return reply
    adoptOffsetChanges(name, changes)
    // A reply can outlive its session, and must then leave nothing on the device.
    if (bearerOf(named) === `Bearer ${store.getState().session.token}`) {
      zones[name] = { changes, release: named.headers?.["server-release"], fetchedAt: Date.now() }
      saveOrForget(storage, KEY, zones)
    }
    return undefined
  }

  async function awaitZone(name: string, reply: Reply): Promise<void> {
    const saved = zones[name]
    const sameRelease = saved?.release === reply.headers?.["server-release"]
    if (saved && sameRelease && Math.abs(Date.now() - saved.fetchedAt) < DAY_MS) return
    // Each session asks for itself, so that one's dead token cannot fail the next one's read.
    const key = `${name} ${bearerOf(reply)}`
    const request = fetching.get(key) ?? fetchZone(name, reply).finally(() => fetching.delete(key))
    fetching.set(key, request)
    if (saved && sameRelease) return
    const failure = await request
    // A read that cannot be shown fails as the rules did. A write has happened, so it must not.
    if (failure && !saved && reply.config?.method === "get") Object.assign(reply, failure)
  }

  async function awaitZones(reply: Reply): Promise<void> {
    if (reply.ok) await Promise.all([...zonesIn(reply.data)].map((name) => awaitZone(name, reply)))
  }

  const transforms = http.asyncResponseTransforms
  transforms.push(awaitZones)
  return stopAll(
    () => void transforms.splice(transforms.indexOf(awaitZones), 1),
    onSessionEnd(store, () => (zones = {})),
  )
}
