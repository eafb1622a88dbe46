import { MAX_DEVICE_KEYS } from "@core/rules/account"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { hashToken } from "./session.service"

/** Twice as long as a token can last, so that the key is still good when the token runs out. */
const KEY_LIFE_MS = 730 * DAY_MS

export function hashDeviceKey(email: string, key: string): string {
  return hashToken(JSON.stringify([email, key]))
}

/** Which of the keys that a device sent, if any, is one for this address. */
export async function findDeviceKey(
  db: Tx,
  { email, deviceKey }: { email: string; deviceKey?: string | null | undefined },
): Promise<{ id: string; key: string } | undefined> {
  if (!deviceKey) return undefined
  const keys = deviceKey.split(",", MAX_DEVICE_KEYS)
  const hashes = keys.map((key) => hashDeviceKey(email, key))
  const found = await db.deviceKey.findFirst({ where: { keyHash: { in: hashes } } })
  const key = found && keys[hashes.indexOf(found.keyHash)]
  return key ? { id: found.id, key } : undefined
}

export async function sweepDeviceKeys({ db, clock }: Context): Promise<void> {
  const lte = new Date(clock.now().getTime() - KEY_LIFE_MS)
  await db.deviceKey.deleteMany({ where: { lastUsedAt: { lte } } })
}
