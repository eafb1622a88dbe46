import { sha256 } from "@noble/hashes/sha2"
import { bytesToHex } from "@noble/hashes/utils"

import { readReply } from "@/services/api/readReply"
import type { Gateways } from "@/services/gateways/gateways"
import { saveOrForget } from "@/services/offline/saving"
import { signInRoutes } from "@core/contract/signIn"

const KEY_PREFIX = "owedSignOut."

async function settle({ http, storage }: Gateways, tokenDigest: string): Promise<void> {
  const reply = await http.post(signInRoutes.finishSignOut.path, { tokenDigest })
  if (!readReply(reply).error) storage.remove(KEY_PREFIX + tokenDigest)
}

/** Only the token's digest is kept meanwhile: it can end the token, but cannot stand in for it. */
export function oweSignOut(gateways: Gateways, token: string): void {
  const tokenDigest = bytesToHex(sha256(token))
  void settle(gateways, tokenDigest)
  // With no room for this note, the request above is the only try.
  saveOrForget(gateways.storage, KEY_PREFIX + tokenDigest, true)
}

export function settleOwedSignOuts(gateways: Gateways): void {
  for (const key of gateways.storage.keys()) {
    if (key.startsWith(KEY_PREFIX)) void settle(gateways, key.slice(KEY_PREFIX.length))
  }
}
