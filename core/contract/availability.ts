import { z } from "zod"

import { defineRoute } from "./route"
import { typedDate } from "./workFields"

export const MAX_EXCEPTIONS = 1000

/** 0 is Sunday. */
const weekday = z.int().min(0).max(6)

export const availability = z.object({
  /** For this organisation. A day that is left out has not been set. */
  weekly: z.array(z.object({ weekday, available: z.boolean() })),
  /** From today on, by date. They hold in every organisation, and win over `weekly`. */
  exceptions: z.array(z.object({ date: z.string(), available: z.boolean() })),
})
export type Availability = z.output<typeof availability>

/** Null unsets. */
const choice = z.boolean().nullable()

const availabilityChanges = z.object({
  weekly: z
    .array(z.object({ weekday, available: choice }))
    .max(7)
    .default([]),
  exceptions: z
    .array(z.object({ date: typedDate, available: choice }))
    .max(MAX_EXCEPTIONS)
    .default([]),
})
export type AvailabilityChanges = z.output<typeof availabilityChanges>

const access = { action: "availability.set", on: "org" } as const

export const availabilityRoutes = {
  readAvailability: defineRoute({
    method: "GET",
    path: "/orgs/:id/availability",
    summary: "The caller's weekly availability and date exceptions",
    access,
    reply: availability,
  }),
  editAvailability: defineRoute({
    method: "PATCH",
    path: "/orgs/:id/availability",
    summary: "Set or unset the named weekdays and dates, leaving the others",
    access,
    body: availabilityChanges,
    reply: availability,
  }),
}
