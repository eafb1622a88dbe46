import { createHash, randomUUID } from "node:crypto"
import { promisify } from "node:util"

import express, { type Request, type RequestHandler, type Response } from "express"

import { version } from "../../../package.json"
import type { Context } from "../context"
import { authorise, pathId } from "../middleware/authorise"
import { addressOf } from "../middleware/clientAddress"
import { MAX_BODY_KB } from "../middleware/errors"
import { readQueueOf, yieldsToWrites } from "../middleware/readQueue"
import { validate } from "../middleware/validate"
import { invalid, Refusal } from "../refusal"
import { type Caller, identify } from "../services/shared/caller.service"
import { PER_ADDRESS, PER_TOKEN, spend } from "../services/shared/limits"
import { noteFailure } from "../services/shared/troubles"
import { confineReviewer } from "../services/signIn/reviewerLimits"
import { hashToken } from "../services/signIn/session.service"
import type { Endpoint } from "./handle"

const MAX_KEY_LENGTH = 255

async function authenticate(ctx: Context, req: Request): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? "")?.[1] ?? ""
  const caller = await identify(ctx, hashToken(token)).catch(async (error: unknown) => {
    if (error instanceof Refusal) await spend(ctx, PER_ADDRESS, addressOf(req))
    throw error
  })
  await spend(ctx, PER_TOKEN, caller.sessionId)
  return caller
}

function readIdempotencyKey(req: Request): string | undefined {
  const key = req.get("Idempotency-Key")
  if (key && key.length > MAX_KEY_LENGTH) {
    throw invalid("invalid", `Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters`)
  }
  return key || undefined
}

/** A version 8 UUID that depends only on `parts`. */
function idFrom(parts: unknown[]): string {
  const hex = createHash("sha256").update(JSON.stringify(parts)).digest("hex")
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5")
}

/** Authenticates, authorises and validates, in that order, then runs the endpoint. */
export function serve(ctx: Context, { route, run }: Endpoint): RequestHandler {
  const { access, maxBodyKb = MAX_BODY_KB } = route
  // No route trusts a cookie, so a body is read as JSON whatever type the client gave it.
  const readJson = promisify(express.json({ limit: `${maxBodyKb}kb`, type: () => true }))

  async function respond(req: Request, res: Response): Promise<void> {
    if (access === "public") await spend(ctx, PER_ADDRESS, addressOf(req))
    const caller = access === "public" ? undefined : await authenticate(ctx, req)

    const params: Record<string, string> = {}
    for (const [name, value] of Object.entries(req.params)) {
      params[name] = name === "id" || name.endsWith("Id") ? pathId(value) : String(value)
    }
    const membership =
      caller && typeof access === "object"
        ? await authorise(ctx.db, caller, access, pathId(params.id))
        : undefined

    if (route.body) await readJson(req, res)
    const body = route.body && validate(route.body, req.body ?? {})
    const query = route.query && validate(route.query, req.query)
    if (caller) confineReviewer(caller, route, { params, body })
    const idempotencyKey = readIdempotencyKey(req)
    const newId = idempotencyKey
      ? idFrom([caller?.userId, route.path, params, body, idempotencyKey])
      : randomUUID()

    const orgId = membership?.orgId
    const call = { ctx, caller, membership, orgId, params, query, body, newId, idempotencyKey }
    const answer = await run({ ...call, req, res })
    if (route.download) return
    res.setHeader("Server-Time", ctx.clock.now().getTime())
    res.setHeader("Content-Type", "application/json; charset=utf-8")
    res.end(JSON.stringify(route.reply.parse(answer ?? {})))
  }

  return (req, res) => {
    res.setHeader("Cache-Control", "no-store")
    res.setHeader("Server-Release", version)
    res.setHeader("Server-Time", ctx.clock.now().getTime())
    const responding = yieldsToWrites(route)
      ? readQueueOf(ctx).run(() => (res.destroyed ? undefined : respond(req, res)))
      : respond(req, res)
    return responding.catch((error: unknown) => {
      noteFailure(ctx, error)
      throw error
    })
  }
}
