import { homeRoutes } from "@core/contract/home"

import { readManagerHome, readStaffHome } from "../services/home/home.service"
import { listToday } from "../services/home/today.service"
import { type Endpoint, handle } from "./handle"

export const homeEndpoints: Endpoint[] = [
  handle(homeRoutes.readStaffHome, ({ ctx, caller, orgId }) =>
    readStaffHome(ctx, { orgId, userId: caller.userId }),
  ),
  handle(homeRoutes.readManagerHome, ({ ctx, caller, membership }) =>
    readManagerHome(ctx, { ...membership, userId: caller.userId }),
  ),
  handle(homeRoutes.listToday, ({ ctx, membership, query }) => listToday(ctx, membership, query)),
]
