import { z } from "zod"

import { ROUTE_AREAS } from "@core/contract"
import { errorReply } from "@core/contract/errors"
import type { Access, Route } from "@core/contract/route"
import { PERMISSIONS } from "@core/rules/permissions"

function schemaOf(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.JSONSchema {
  return z.toJSONSchema(schema, { io, target: "openapi-3.0" })
}

function json(schema: z.ZodType, io: "input" | "output"): object {
  return { content: { "application/json": { schema: schemaOf(schema, io) } } }
}

function whoMayCall(access: Access): string {
  if (access === "public") return "Anyone may call this."
  if (access === "signedIn") return "Anyone who is signed in may call this."
  const { manager, staff, former } = PERMISSIONS[access.action]
  return `Records within reach: managers ${manager}, staff ${staff}, former members ${former}.`
}

function parametersOf({ path, query, creates }: Route): object[] {
  const text = { type: "string" }
  const { properties = {}, required = [] } = query ? schemaOf(query, "input") : {}
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: "path",
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...(creates ? [{ name: "Idempotency-Key", in: "header", schema: text }] : []),
  ]
}

const FILE = { type: "string", format: "binary" }
const MULTIPART = {
  content: { "multipart/form-data": { schema: { type: "object", properties: { file: FILE } } } },
}

function operationOf(route: Route, operationId: string, area: string): object {
  const reply = route.download
    ? { content: { [route.download]: { schema: FILE } } }
    : json(route.reply, "output")
  return {
    operationId,
    tags: [area],
    summary: route.summary,
    description: whoMayCall(route.access),
    security: route.access === "public" ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: route.multipart ? MULTIPART : route.body && json(route.body, "input"),
    responses: {
      200: { description: "Done", ...reply },
      default: { $ref: "#/components/responses/Refusal" },
    },
  }
}

export function openApiDocument(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {}
  for (const [area, routes] of Object.entries(ROUTE_AREAS)) {
    for (const [name, route] of Object.entries(routes)) {
      const operations = (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})
      operations[route.method.toLowerCase()] = operationOf(route, name, area)
    }
  }
  return {
    openapi: "3.0.3",
    info: { title: "Shift Timesheet API", version: "1" },
    servers: [{ url: "/api" }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: { Refusal: { description: "Refused", ...json(errorReply, "output") } },
    },
    paths,
  }
}
