import { ECDH } from "node:crypto"

import type { PushPayload, PushSubscriptionFields } from "@core/contract/alerts"

import type { Context } from "../../context"
import type { PushKeys } from "../../gateways/push.gateway"
import { endpointProblem } from "../../gateways/pushEndpoint"
import { announce } from "../../realtime/signals"
import { conflict, invalid, unavailable } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { type Limit, spend } from "../shared/limits"
import { transact } from "../shared/transaction"
import { saveSubscription } from "./push.queries"

const TEST_PUSHES: Limit = {
  name: "test-push",
  points: 10,
  seconds: 60,
  scaled: false,
  message: "That is enough tests for now.",
}

/** Made on first use and kept in the database, so that every node and every backup has the same. */
export async function pushKeys({ db, push }: Context): Promise<PushKeys> {
  const kept = await db.pushKeys.findFirst()
  if (kept) return kept
  await db.pushKeys.createMany({
    data: { id: 1, ...(await push.createKeys()) },
    skipDuplicates: true,
  })
  return db.pushKeys.findFirstOrThrow()
}

export async function publicPushKey(ctx: Context): Promise<string | null> {
  return ctx.config.pushContact ? (await pushKeys(ctx)).publicKey : null
}

function checkPushIsOn({ config }: Context): void {
  if (!config.pushContact)
    throw conflict("push_off", "This server does not send push notifications")
}

function isCurvePoint(key: Buffer): boolean {
  try {
    return key.length === 65 && ECDH.convertKey(key, "prime256v1").length === 65
  } catch {
    return false
  }
}

export async function subscribe(
  ctx: Context,
  caller: Caller,
  { endpoint, keys }: PushSubscriptionFields,
): Promise<void> {
  checkPushIsOn(ctx)
  const isAscii = /^[!-~]+$/.test(endpoint)
  const problem = endpointProblem(isAscii ? endpoint : "", ctx.config.pushAllowHosts)
  if (problem) throw invalid("bad_endpoint", problem, "endpoint")
  const [p256dh, auth] = [
    Buffer.from(keys.p256dh, "base64url"),
    Buffer.from(keys.auth, "base64url"),
  ]
  if (!isCurvePoint(p256dh) || auth.length !== 16) {
    throw invalid("bad_keys", "Those are not the keys of a push subscription", "keys")
  }
  const { userId, sessionId } = caller
  await transact(ctx, async (tx) => {
    // A browser has one endpoint, which belongs to whoever signed in there last.
    await tx.pushSubscription.deleteMany({ where: { OR: [{ endpoint }, { sessionId }] } })
    await saveSubscription(
      tx,
      sessionId,
      endpoint,
      p256dh.toString("base64url"),
      auth.toString("base64url"),
    )
    await announce(tx, { topics: ["alertSettings"], userIds: [userId] })
  })
}

export async function endSubscription(
  { db }: Context,
  { userId, sessionId }: Caller,
): Promise<void> {
  await db.pushSubscription.deleteMany({ where: { sessionId } })
  await announce(db, { topics: ["alertSettings"], userIds: [userId] })
}

const TEST: PushPayload = {
  title: "Shift Timesheet",
  body: "This is a test. Alerts will reach this device while the app is closed.",
  tag: "test",
  url: "/profile",
}

export async function sendTestPush(ctx: Context, caller: Caller): Promise<void> {
  checkPushIsOn(ctx)
  await spend(ctx, TEST_PUSHES, caller.userId)
  const notSubscribed = conflict(
    "not_subscribed",
    "This device is no longer set up for alerts. Turn them on again.",
  )
  const subscription = await ctx.db.pushSubscription.findUnique({
    where: { sessionId: caller.sessionId },
  })
  if (!subscription) throw notSubscribed
  const message = { payload: JSON.stringify(TEST), ttlSeconds: 60, urgent: true, topic: TEST.tag }
  const { outcome, detail } = await ctx.push.send(await pushKeys(ctx), {
    ...subscription,
    ...message,
  })
  if (outcome === "accepted") return
  if (outcome === "gone") {
    await endSubscription(ctx, caller)
    throw notSubscribed
  }
  // The detail stays in the log, or this route would report on any address that it was given.
  ctx.log.warn({ detail }, "A test push was not accepted")
  throw unavailable(
    "push_failed",
    "Your browser's push service did not take the test. Try again later.",
  )
}
