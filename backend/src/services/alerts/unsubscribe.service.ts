import { timingSafeEqual } from "node:crypto"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import { keyedHash } from "../shared/keyedHash"
import { saveAlertSettings } from "./alertSettings.service"

function tokenFor(ctx: Context, userId: string): string {
  return `${userId}.${keyedHash(ctx, "unsubscribe", userId)}`
}

/** The link works with no sign-in, so it can do nothing but turn that person's alert mail off. */
export function unsubscribeUrl(ctx: Context, userId: string): string {
  return `${ctx.config.publicUrl}/api/unsubscribe?token=${tokenFor(ctx, userId)}`
}

function holderOf(ctx: Context, token: string): string {
  const [userId = ""] = token.split(".")
  const [given, expected] = [Buffer.from(token), Buffer.from(tokenFor(ctx, userId))]
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound()
  return userId
}

function page(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title} · Shift Timesheet</title>
<style>
main { max-width: 28rem; margin: 2rem auto; padding: 0 1rem; color: #1E1F1F; font: 16px/1.5 Arial, sans-serif }
h1 { color: #26567B; font-size: 1.25rem }
a { display: inline-block; padding: 10px 0; color: #376E89 }
button { width: 100%; min-height: 48px; border: 0; border-radius: 24px; background: #3373A4; color: #FFF;
  font: bold 16px Arial, sans-serif }
</style>
<main><h1>${title}</h1>${body}<p><a href="/profile">Open your Profile</a></p></main></html>`
}

/** Mail scanners open every link, so opening this one changes nothing. */
export function unsubscribePage(ctx: Context, token: string): string {
  holderOf(ctx, token)
  return page(
    "Stop alerts by email?",
    `<p>You will no longer be emailed about offers, changes, cancellations, hours or messages. Profile has a switch for each kind.</p>
<form method="post"><button>Stop these emails</button></form>`,
  )
}

export async function unsubscribe(ctx: Context, token: string): Promise<string> {
  const id = holderOf(ctx, token)
  const hasAccount = await ctx.db.user.count({ where: { id, deletedAt: null } })
  if (hasAccount) await saveAlertSettings(ctx, id, { email: false })
  return page(
    "Alerts by email are off",
    "<p>Your alerts are still under the bell in the app, and sign-in codes still come by email. You can turn email back on in Profile.</p>",
  )
}
