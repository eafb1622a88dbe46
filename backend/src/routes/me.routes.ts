import { meRoutes } from "@core/contract/me"

import { describeCaller, editProfile, savePushToken } from "../services/me.service"
import { type Endpoint, handle } from "./handle"

export const meEndpoints: Endpoint[] = [
  handle(meRoutes.readMe, ({ caller }) => describeCaller(caller)),
  handle(meRoutes.editMe, ({ ctx, caller, body }) => editProfile(ctx, caller, body)),
  handle(meRoutes.setPushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx.db, caller.sessionId, body.token),
  ),
  handle(meRoutes.health, async ({ ctx }) => {
    await ctx.db.$queryRaw`SELECT 1`
  }),
]
