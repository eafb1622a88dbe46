import { z } from "zod"

import { user } from "./account"
import { nothing, typedLine } from "./common"
import { defineRoute } from "./route"
import { addressForm, codeSent, emailedCode } from "./signInFields"

export const signInRoutes = {
  sendSignInCode: defineRoute({
    method: "POST",
    path: "/auth/code",
    summary: "Email a six-digit sign-in code to any address",
    access: "public",
    body: addressForm,
    reply: codeSent,
  }),
  verifySignInCode: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Trade a code for a token; the first right code makes the account",
    access: "public",
    creates: true,
    body: addressForm.extend({
      code: emailedCode,
      deviceName: typedLine("The device's name", 100).optional(),
    }),
    reply: z.object({ token: z.string(), user }),
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End the caller's token and its sockets",
    access: "signedIn",
    reply: nothing,
  }),
  finishSignOut: defineRoute({
    method: "POST",
    path: "/auth/revoke",
    summary: "End a token that a device has already wiped, by its SHA-256 in hexadecimal",
    access: "public",
    body: z.object({
      tokenDigest: z.hash("sha256", { error: "tokenDigest must be a SHA-256 in hexadecimal" }),
    }),
    reply: nothing,
  }),
}
