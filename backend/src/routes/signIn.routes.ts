import { signInRoutes as routes } from "@core/contract/signIn"

import { spendCodeRequest } from "../middleware/codeLimit"
import { sendCode } from "../services/signIn/codes.service"
import { endToken } from "../services/signIn/session.service"
import { signIn } from "../services/signIn/signIn.service"
import { type Endpoint, handle } from "./handle"

export const signInEndpoints: Endpoint[] = [
  handle(routes.sendSignInCode, async ({ ctx, req, body }) => {
    await spendCodeRequest(ctx, req)
    return sendCode(ctx, { purpose: "signIn", email: body.email })
  }),
  handle(routes.verifySignInCode, ({ ctx, body, idempotencyKey }) =>
    signIn(ctx, body, idempotencyKey),
  ),
  handle(routes.signOut, ({ ctx, caller }) => endToken(ctx, caller.tokenHash)),
  handle(routes.finishSignOut, ({ ctx, body }) => endToken(ctx, body.tokenDigest.toLowerCase())),
]
