import {
  clearWaits,
  type CodeAttempts,
  pausedSeconds,
  withoutFutureTimes,
} from "@core/rules/codeAttempts"
import { tidyAddress } from "@core/rules/emailAddress"

import type { Context } from "../../context"
import type { Caller } from "../shared/caller.service"
import { type Limit, spend } from "../shared/limits"
import { attemptsKey, type CodeAttemptsContext, updateCodeAttempts } from "./codeAttempts.service"

/** Each lift gives a guesser 20 more tries, and a stolen token must not buy them without end. */
const LIFTS_PER_DAY: Limit = {
  name: "lift",
  points: 3,
  seconds: 86_400,
  scaled: false,
  message: "The pause has been lifted three times today.",
}

/** The keys of the attempts at signing in to an address: everyone's, and each known device's. */
async function signInKeys(
  ctx: CodeAttemptsContext,
  email: string,
  userId: string | undefined,
): Promise<string[]> {
  const devices = userId ? await ctx.db.deviceKey.findMany({ where: { userId } }) : []
  return [
    attemptsKey(ctx, "address", email),
    ...devices.map(({ id }) => attemptsKey(ctx, "device", id)),
  ]
}

async function findPauses(
  ctx: Context,
  { user }: Caller,
): Promise<{ key: string; seconds: number }[]> {
  const rows = await ctx.db.codeAttempts.findMany({
    where: { addressKey: { in: await signInKeys(ctx, user.email, user.id) } },
  })
  const now = ctx.clock.now().getTime()
  return rows
    .map(({ addressKey: key, state }) => {
      const attempts = JSON.parse(state) as CodeAttempts
      return { key, seconds: pausedSeconds(withoutFutureTimes(attempts, now) ?? attempts, now) }
    })
    .filter(({ seconds }) => seconds > 0)
}

export async function readSignInPause(
  ctx: Context,
  caller: Caller,
): Promise<{ pausedSeconds: number }> {
  const pauses = await findPauses(ctx, caller)
  return { pausedSeconds: Math.max(0, ...pauses.map(({ seconds }) => seconds)) }
}

export async function liftSignInPause(ctx: Context, caller: Caller): Promise<void> {
  const pauses = await findPauses(ctx, caller)
  if (pauses.length > 0) await spend(ctx, LIFTS_PER_DAY, caller.userId)
  for (const { key } of pauses) await updateCodeAttempts(ctx, key, clearWaits)
}

/** For the operator: lets an address ask for a code at once. False if it already could. */
export async function clearSignInWait(ctx: CodeAttemptsContext, typed: string): Promise<boolean> {
  const email = tidyAddress(typed)
  const user = await ctx.db.user.findUnique({ where: { email } })
  const keys = await signInKeys(ctx, email, user?.id)
  if (user) keys.push(attemptsKey(ctx, "account", user.id))
  let hadWait = false
  for (const key of keys) {
    if ((await updateCodeAttempts(ctx, key, clearWaits)).outcome) hadWait = true
  }
  return hadWait
}
