import { signInRoutes as routes } from "@core/contract/signIn"

import { addressOf } from "../middleware/clientAddress"
import { endToken } from "../services/signIn/session.service"
import { sendPublicCode, signIn } from "../services/signIn/signIn.service"
import { liftSignInPause, readSignInPause } from "../services/signIn/signInWait.service"
import { type Endpoint, handle } from "./handle"

export const signInEndpoints: Endpoint[] = [
  handle(routes.sendSignInCode, ({ ctx, req, body }) =>
    sendPublicCode(ctx, "signIn", body, addressOf(req)),
  ),
  handle(routes.verifySignInCode, ({ ctx, body, idempotencyKey }) =>
    signIn(ctx, body, idempotencyKey),
  ),
  handle(routes.readSignInPause, ({ ctx, caller }) => readSignInPause(ctx, caller)),
  handle(routes.liftSignInPause, ({ ctx, caller }) => liftSignInPause(ctx, caller)),
  handle(routes.signOut, ({ ctx, caller }) => endToken(ctx, caller.tokenHash)),
  handle(routes.finishSignOut, ({ ctx, body }) => endToken(ctx, body.tokenDigest.toLowerCase())),
]
