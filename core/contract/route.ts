import type { z } from "zod"

import type { Action } from "../rules/permissions"

/** The kind of record that a route's `:id` names. Its organisation decides the caller's role. */
export type Subject =
  "org" | "jobRole" | "shift" | "offer" | "booking" | "timesheet" | "conversation" | "payRun"

export interface Guard {
  action: Action
  on: Subject
}

export type Access = "public" | "signedIn" | Guard

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  /** Under `/api`. A parameter named `id`, or ending in `Id`, is a record's id. */
  path: string
  summary: string
  access: Access
  query?: z.ZodObject
  body?: z.ZodType
  /** Only the fields named here leave the server. */
  reply: z.ZodType
  /** Honours an `Idempotency-Key` header. */
  creates?: boolean
  /** For a body that may be larger than the usual limit. */
  maxBodyKb?: number
  /** Takes a multipart `file` in place of JSON. */
  multipart?: boolean
  /** The media type of a reply that is a file, which the handler writes itself. */
  download?: string
}

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never

export type ParamsOf<R extends Route> = Record<ParamNames<R["path"]>, string>

/** What a client sends. */
export type QueryOf<R extends Route> = R["query"] extends z.ZodType
  ? z.input<R["query"]>
  : undefined
export type BodyOf<R extends Route> = R["body"] extends z.ZodType ? z.input<R["body"]> : undefined

/** What a client receives. */
export type ReplyOf<R extends Route> = z.output<R["reply"]>

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""))
}
