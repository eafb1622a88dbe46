import { clearWaits } from "@core/rules/codeAttempts"
import { tidyAddress } from "@core/rules/emailAddress"

import { updateCodeAttempts, type CodeAttemptsContext } from "./codeAttempts.service"

/** Lets an address ask for a code at once. False if it already could. */
export async function clearSignInWait(ctx: CodeAttemptsContext, email: string): Promise<boolean> {
  return (await updateCodeAttempts(ctx, tidyAddress(email), clearWaits)).outcome
}
