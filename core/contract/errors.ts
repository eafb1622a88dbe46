import { z } from "zod"

export const errorDetail = z.object({
  code: z.string(),
  /** Fit to show as it is. */
  message: z.string(),
  /** A message for each field of the request that was refused. */
  fields: z.record(z.string(), z.string()).optional(),
  attemptsLeft: z.number().optional(),
  /** The same figure as the `Retry-After` header. */
  retryAfterSeconds: z.number().optional(),
  /** When no new code was sent, or its mail was not confirmed: how long a code that still works has left, or 0. */
  codeLiveSeconds: z.number().optional(),
  /** The people whom the refusal is about. */
  userIds: z.array(z.string()).optional(),
})
export type ErrorDetail = z.output<typeof errorDetail>

export const errorReply = z.object({ error: errorDetail })
