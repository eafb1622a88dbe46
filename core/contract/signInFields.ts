import { z } from "zod"

import { MAX_DEVICE_KEYS } from "../rules/account"
import { addressFault, tidyAddress } from "../rules/emailAddress"
import { bareCode } from "../rules/text"
import { typedText } from "./common"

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

/**
 * The key from an earlier sign-in on this device. A shared device sends all of its keys, joined by
 * commas, so that it need not store which address each is for. An unknown key is ignored.
 */
export const codeRequest = addressForm.extend({
  deviceKey: typedText("The device key", MAX_DEVICE_KEYS * 50).nullish(),
})

export const codeSent = z.object({ resendInSeconds: z.number(), expiresInSeconds: z.number() })
export type CodeSent = z.output<typeof codeSent>
