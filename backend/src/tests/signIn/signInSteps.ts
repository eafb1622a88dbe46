import { randomUUID } from "node:crypto"

import { type HttpClient, ok } from "../support/http"
import type { World } from "../support/world"

export const newAddress = () => `user-${randomUUID().slice(0, 8)}@example.com`

/** Six digits that are none of `codes`. */
export const otherThan = (...codes: string[]) =>
  ["111111", "222222", "333333", "444444"].find((guess) => !codes.includes(guess))!

/** The sign-in routes, for one address. */
export function signInSteps(
  world: World,
  email = newAddress(),
  api: HttpClient = world.api,
  deviceKey?: string,
) {
  const ask = () => api.post("/auth/code", { email, deviceKey })
  const verify = (code: unknown, key?: string) =>
    api.post("/auth/verify", { email, code, deviceKey }, key ? { "Idempotency-Key": key } : {})
  async function code() {
    await ok(ask())
    return world.mail.codeFor(email)
  }
  /** Gives wrong codes one after another, and returns each refusal. */
  async function miss(times: number, ...rightCodes: string[]) {
    const errors = []
    for (let done = 0; done < times; done++) {
      errors.push((await verify(otherThan(...rightCodes))).body.error)
    }
    return errors
  }
  const signIn = async () => ok(verify(await code()))
  return { email, ask, verify, code, miss, signIn }
}

/** Every row of every table, as text. */
export async function everythingStored(world: World) {
  const tables = await world.db.$queryRaw<{ name: string }[]>`
    SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`
  const dump: Record<string, string> = {}
  for (const { name } of tables) {
    const rows = await world.db.$queryRawUnsafe<{ row: string }[]>(
      `SELECT t::text AS row FROM "${name}" t`,
    )
    dump[name] = rows.map(({ row }) => row).join("\n")
  }
  return dump
}

export async function tablesHolding(world: World, text: string) {
  return Object.entries(await everythingStored(world))
    .filter(([, rows]) => rows.toLowerCase().includes(text.toLowerCase()))
    .map(([name]) => name)
}
