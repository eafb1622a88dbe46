import { timeZoneRoutes } from "@core/contract/timeZones"

import { offsetChangesOf } from "../services/timeZones/timeZones.service"
import { type Endpoint, handle } from "./handle"

export const timeZoneEndpoints: Endpoint[] = [
  handle(timeZoneRoutes.readOffsetChanges, async ({ query }) => ({
    changes: await offsetChangesOf(query.name),
  })),
]
