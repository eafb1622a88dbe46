import { healthRoutes } from "@core/contract/health"

import { type Endpoint, handle } from "./handle"

export const healthEndpoints: Endpoint[] = [
  handle(healthRoutes.health, async ({ ctx }) => {
    await ctx.db.$queryRaw`SELECT 1`
  }),
]
