import { z } from "zod"

import { user } from "./account"
import { nothing, typedLine } from "./common"
import { defineRoute } from "./route"
import { codeRequest, codeSent, emailedCode } from "./signInFields"

export const signInRoutes = {
  sendSignInCode: defineRoute({
    method: "POST",
    path: "/auth/code",
    summary: "Email a six-digit sign-in code to any address",
    access: "public",
    body: codeRequest,
    reply: codeSent,
  }),
  verifySignInCode: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Trade a code for a token; the first right code makes the account",
    access: "public",
    creates: true,
    body: codeRequest.extend({
      code: emailedCode,
      deviceName: typedLine("The device's name", 100).optional(),
    }),
    reply: z.object({ token: z.string(), user, deviceKey: z.string() }),
  }),
  readSignInPause: defineRoute({
    method: "GET",
    path: "/me/sign-in-pause",
    summary: "How long codes for the caller's address are held back, or 0",
    access: "signedIn",
    reply: z.object({ pausedSeconds: z.number() }),
  }),
  liftSignInPause: defineRoute({
    method: "DELETE",
    path: "/me/sign-in-pause",
    summary: "Let the caller's address ask for a code again now",
    access: "signedIn",
    reply: nothing,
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
