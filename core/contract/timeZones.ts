import { z } from "zod"

import { defineRoute } from "./route"

export const timeZoneRoutes = {
  readOffsetChanges: defineRoute({
    method: "GET",
    path: "/time-zones",
    summary: "A time zone's offsets from UTC, by the rules that the server itself follows",
    access: "signedIn",
    query: z.object({ name: z.string().max(64).default("UTC") }),
    reply: z.object({
      changes: z
        .array(z.tuple([z.number(), z.number()]))
        .describe(
          "In order: the minute since 1970 from which an offset holds, and that offset in minutes",
        ),
    }),
  }),
}
