import type { Request, Response } from "express"
import type { z } from "zod"

import type { Membership } from "@core/contract/members"
import type { Guard, ParamsOf, Route } from "@core/contract/route"

import type { Context } from "../context"
import type { Caller } from "../services/shared/caller.service"

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined

/** What a handler may rely on once the route's declared access has been checked. */
type Granted<Access> = Access extends Guard
  ? { caller: Caller; membership: Membership; orgId: string }
  : Access extends "signedIn"
    ? { caller: Caller }
    : unknown

export type Call<R extends Route> = Granted<R["access"]> & {
  ctx: Context
  params: ParamsOf<R>
  query: Parsed<R["query"]>
  body: Parsed<R["body"]>
  /**
   * On a route that `creates`, the id for its new record. A repeat with the same
   * `Idempotency-Key` gets the same id, so the primary key stops it from being made twice.
   */
  newId: string
  idempotencyKey: string | undefined
  req: Request
  res: Response
}

export interface Endpoint {
  route: Route
  run: (call: unknown) => unknown
}

type HandlerResult<R extends Route> = keyof z.input<R["reply"]> extends never
  ? void
  : string extends keyof z.input<R["reply"]>
    ? void
    : z.input<R["reply"]>

/** Pairs a route of the contract with the code that serves it. */
export function handle<R extends Route>(
  route: R,
  run: (call: Call<R>) => HandlerResult<R> | Promise<HandlerResult<R>>,
): Endpoint {
  return { route, run: run as Endpoint["run"] }
}
