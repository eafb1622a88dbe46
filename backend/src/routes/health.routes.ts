import { healthRoutes } from "@core/contract/health"

import { checkHealth } from "../services/health/health.service"
import { type Endpoint, handle } from "./handle"

export const healthEndpoints: Endpoint[] = [
  handle(healthRoutes.health, ({ ctx }) => checkHealth(ctx)),
]
