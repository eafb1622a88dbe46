import { availabilityRoutes } from "@core/contract/availability"

import { editAvailability, readAvailability } from "../services/availability/availability.service"
import { type Endpoint, handle } from "./handle"

export const availabilityEndpoints: Endpoint[] = [
  handle(availabilityRoutes.readAvailability, ({ ctx, caller, membership }) =>
    readAvailability(ctx.db, ctx.clock.now(), { ...membership, userId: caller.userId }),
  ),
  handle(availabilityRoutes.editAvailability, ({ ctx, caller, membership, body }) =>
    editAvailability(ctx, { ...membership, userId: caller.userId }, body),
  ),
]
