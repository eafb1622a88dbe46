import { z } from "zod"

import { addressFault, tidyAddress } from "../rules/emailAddress"
import { bareCode } from "../rules/text"
import { nothing, typedLine } from "./common"
import { user } from "./me"
import { defineRoute } from "./route"

export const emailAddress = z
  .string("Enter your email address")
  .max(500, { error: "That email address is too long", abort: true })
  .overwrite(tidyAddress)
  .check(({ value, issues }) => {
    const message = addressFault(value)
    if (message) issues.push({ code: "custom", message, input: value })
  })

const SIX_DIGITS = "Enter the six digits from the email"

/** A string, so that leading zeros survive. */
export const emailedCode = z
  .string(SIX_DIGITS)
  .max(100, { error: SIX_DIGITS, abort: true })
  .overwrite(bareCode)
  .regex(/^\d{6}$/, SIX_DIGITS)

export const addressForm = z.object({ email: emailAddress })

export const codeSent = z.object({ resendInSeconds: z.number(), expiresInSeconds: z.number() })
export type CodeSent = z.output<typeof codeSent>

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
