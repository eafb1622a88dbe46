import { clearWaits } from "@core/rules/codeLedger"
import { tidyAddress } from "@core/rules/emailAddress"

import { amendLedger, type LedgerContext } from "./codeLedger.service"

/** Lets an address ask for a code at once. False if it already could. */
export async function clearSignInWait(ctx: LedgerContext, email: string): Promise<boolean> {
  return (await amendLedger(ctx, tidyAddress(email), clearWaits)).outcome
}
