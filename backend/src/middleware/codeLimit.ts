import type { Request } from "express"

import type { Context } from "../context"
import { type Limit, spend } from "../services/shared/limits"
import { addressOf } from "./clientAddress"

/** Room for a venue of 150 to ask four times each, and little for mailing strangers. */
const CODES_PER_NETWORK: Limit = {
  name: "codes",
  points: 600,
  seconds: 600,
  scaled: true,
  message: "Too many codes were asked for from this network.",
}

export function spendCodeRequest(ctx: Context, req: Request): Promise<void> {
  return spend(ctx, CODES_PER_NETWORK, addressOf(req))
}
