import { createHmac } from "node:crypto"

import type { Context } from "../../context"

/** A hash of `parts` that nobody can make, or test a guess against, without the server's secret. */
export function keyedHash({ config }: Pick<Context, "config">, ...parts: string[]): string {
  return createHmac("sha256", config.secret).update(JSON.stringify(parts)).digest("base64url")
}
